"""Blocks between a client and a professional."""

from sqlalchemy import Select, select

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.appointments.models import OTHER_PARTY, Appointment
from koupe.appointments.queries import get_own_appointment
from koupe.conversations.access import get_state
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import ForbiddenError, NotFoundError
from koupe.notifications.inbox import delete_notifications_from
from koupe.notifications.models import Notification, NotificationKind
from koupe.offers.models import Offer
from koupe.privacy.deactivation import withdraw_pending_offers
from koupe.privacy.schemas import BlockedPerson, BlockedRequest, BlockInput, BlockTargetType
from koupe.professionals.queries import get_visible_professional
from koupe.requests.invitations import decline_open_invitations
from koupe.requests.matching import get_visible_request
from koupe.requests.models import Request
from koupe.users.models import Block, User


def create_block(transaction: Transaction, user: User, *, body: BlockInput) -> str:
    """Block the user that the target identifies. The pair's appointments stay."""
    blocked_id, request_id = _resolve_target(transaction, user, body)
    if transaction.session.get_one(User, blocked_id).role is user.role:
        raise ForbiddenError(f"targetId names a {user.role}, which is the caller's own role.")
    pair_ids = [user.id, blocked_id]
    withdraw_pending_offers(
        transaction,
        Offer.professional_id.in_(pair_ids),
        Request.client_id.in_(pair_ids),
        is_silent=True,
    )
    decline_open_invitations(
        transaction, Request.invited_professional_id.in_(pair_ids), Request.client_id.in_(pair_ids)
    )
    if _is_anonymous_client(transaction, user, request_id):
        # Deleting a review's notification would link the anonymous request to the review's author.
        is_anonymous_kind = Notification.kind != NotificationKind.NEW_REVIEW
        delete_notifications_from(transaction, user, blocked_id, is_anonymous_kind)
    else:
        delete_notifications_from(transaction, user, blocked_id)
    block = transaction.session.scalar(
        select(Block).filter_by(blocker_id=user.id, blocked_id=blocked_id)
    ) or Block(blocker_id=user.id, blocked_id=blocked_id, created_at=transaction.now)
    block.request_id = request_id
    return transaction.insert(block).id


def get_block(transaction: Transaction, user: User, block_id: str) -> BlockedPerson:
    row = transaction.session.execute(_select_own_blocks(user).where(Block.id == block_id)).first()
    if row is None:
        raise NotFoundError
    return _build_blocked_person(user, *row)


def list_blocks(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[BlockedPerson]:
    rows, next_cursor = fetch_page(
        transaction, _select_own_blocks(user), page, sort_key=(Block.created_at, Block.id)
    )
    items = [_build_blocked_person(user, *row) for row in rows]
    return Page[BlockedPerson](items=items, next_cursor=next_cursor)


def delete_block(transaction: Transaction, user: User, *, block_id: str) -> None:
    block = transaction.session.get(Block, block_id)
    if block is None or block.blocker_id != user.id:
        raise NotFoundError
    transaction.session.delete(block)


def _select_own_blocks(user: User) -> Select[Block, User, Request, str]:
    return (
        select(Block, User, Request, Appointment.professional_id)
        .join_from(Block, User, User.id == Block.blocked_id)
        .outerjoin(Request, Request.id == Block.request_id)
        .outerjoin(Appointment, Appointment.request_id == Block.request_id)
        .where(Block.blocker_id == user.id)
    )


def _resolve_target(
    transaction: Transaction, user: User, body: BlockInput
) -> tuple[str, str | None]:
    """Return the ids of the user to block and of the target's request, if it has one."""
    match body.target_type:
        case BlockTargetType.REQUEST:
            request = get_visible_request(transaction, user, body.target_id)
            return request.client_id, request.id
        case BlockTargetType.PROFESSIONAL:
            professional, _ = get_visible_professional(transaction, user, body.target_id)
            return professional.id, None
        case BlockTargetType.APPOINTMENT:
            appointment = get_own_appointment(transaction, user, body.target_id)
            return appointment.get_party_id(OTHER_PARTY[user.role]), appointment.request_id
        case BlockTargetType.CONVERSATION:
            state = get_state(transaction, user, body.target_id)
            return state.other_user.id, state.request.id


def _is_anonymous_client(transaction: Transaction, user: User, request_id: str | None) -> bool:
    booking = select(Appointment.id).filter_by(request_id=request_id, professional_id=user.id)
    return user.role is Role.PROFESSIONAL and transaction.session.scalar(booking) is None


def _build_blocked_person(
    user: User,
    block: Block,
    blocked_user: User,
    request: Request | None,
    booked_professional_id: str | None,
) -> BlockedPerson:
    # Only a booking of this request counts: an earlier one must not name an anonymous request.
    if request is None or user.role is Role.CLIENT or booked_professional_id == user.id:
        display_name, summary = blocked_user.get_full_name(user.language), None
    else:
        locality = request.locality[user.language]
        display_name = None
        summary = BlockedRequest(
            service_type=request.service_type, locality=locality, date=request.date
        )
    return BlockedPerson(
        id=block.id, display_name=display_name, request=summary, created_at=block.created_at
    )
