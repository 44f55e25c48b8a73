"""Direct requests: inviting one professional, declining, and publishing to everyone nearby."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select

from koupe.clock import to_local_time
from koupe.db.transaction import Transaction
from koupe.errors import InvalidInputError, NotFoundError, OfferExistsError
from koupe.notifications.models import NotificationKind
from koupe.notifications.preferences import build_alert_condition
from koupe.notifications.service import create_notification
from koupe.offers.models import Offer, OfferStatus
from koupe.professionals.models import ProfessionalProfile, VerificationStatus
from koupe.professionals.visits import select_visits
from koupe.requests.announcements import schedule_broadcast
from koupe.requests.matching import get_visible_request, list_matching_professional_ids
from koupe.requests.models import Request
from koupe.requests.schemas import InvitationStatus
from koupe.requests.status import require_open_request
from koupe.requests.summaries import build_request_details
from koupe.users.models import NotificationPreferences, User, build_unblocked_condition

ANSWER_TIMEOUT = timedelta(hours=12)


def validate_invitation(transaction: Transaction, request: Request) -> None:
    invited_id = request.invited_professional_id
    if invited_id is not None and transaction.session.get(ProfessionalProfile, invited_id) is None:
        raise InvalidInputError({"invitedProfessionalId": "invalid"})


def send_invitation(transaction: Transaction, request: Request, professional_id: str) -> None:
    """Make a new request direct. An unavailable professional declines it without seeing it."""
    request.is_direct = True
    if not is_invitee_available(transaction, request):
        mark_declined(transaction, request)
        return
    visits = select_visits(
        client_id=request.client_id, professional_id=professional_id, now=transaction.now
    )
    request.is_returning_client = transaction.session.scalars(select(visits.exists())).one()
    request.prompt_due_at = transaction.now + ANSWER_TIMEOUT
    create_notification(
        transaction,
        user_id=professional_id,
        sender_id=request.client_id,
        kind=NotificationKind.INVITATION,
        details=build_request_details(request),
        is_pushed=request.is_returning_client or _accepts_alert(transaction, request),
    )
    transaction.emit("request:new", [professional_id], request.event_payload)


def _accepts_alert(transaction: Transaction, request: Request) -> bool:
    """Apply the invited professional's settings for new requests, which a stranger cannot skip."""
    local_now = to_local_time(transaction.now, request.country)
    statement = (
        select(build_alert_condition(request.service_type, local_now))
        .join_from(
            ProfessionalProfile,
            NotificationPreferences,
            NotificationPreferences.user_id == ProfessionalProfile.user_id,
        )
        .where(ProfessionalProfile.user_id == request.invited_professional_id)
    )
    return transaction.session.scalars(statement).one()


def is_invitee_available(transaction: Transaction, request: Request) -> bool:
    statement = (
        select(User.id)
        .join(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
        .where(
            User.id == request.invited_professional_id,
            User.suspended_at.is_(None),
            ProfessionalProfile.verification == VerificationStatus.VERIFIED,
            ProfessionalProfile.country == request.country,
            build_unblocked_condition(request.client_id, User.id),
        )
    )
    return transaction.session.scalar(statement) is not None


def get_invitation_status(request: Request, now: datetime) -> InvitationStatus:
    if request.is_invitation_declined:
        return InvitationStatus.DECLINED
    if request.offer_count:
        return InvitationStatus.OFFERED
    is_overdue = now >= request.created_at + ANSWER_TIMEOUT
    return InvitationStatus.UNANSWERED if is_overdue else InvitationStatus.PENDING


def decline_request(transaction: Transaction, user: User, *, request_id: str) -> None:
    request = transaction.session.get(Request, request_id)
    if request is None or request.hidden or request.invited_professional_id != user.id:
        raise NotFoundError
    if request.is_invitation_declined:
        return
    require_open_request(request, transaction.now)
    pending_offer = select(Offer.id).filter_by(
        request_id=request_id, professional_id=user.id, status=OfferStatus.PENDING
    )
    if transaction.session.scalar(pending_offer):
        raise OfferExistsError
    mark_declined(transaction, request)
    transaction.emit("request:changed", [user.id], request.event_payload)


def decline_open_invitations(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Decline on behalf of a professional who has become unavailable."""
    requests = transaction.session.scalars(
        select(Request).where(
            Request.is_open(transaction.now), ~Request.is_invitation_declined, *conditions
        )
    ).all()
    for request in requests:
        mark_declined(transaction, request)


def mark_declined(transaction: Transaction, request: Request) -> None:
    request.is_invitation_declined = True
    request.prompt_due_at = None
    if request.is_direct:
        prompt_publishing(transaction, request)


def prompt_publishing(transaction: Transaction, request: Request) -> None:
    """Tell the client that the invitation is declined or unanswered."""
    status = get_invitation_status(request, transaction.now)
    create_notification(
        transaction,
        user_id=request.client_id,
        # With a sender it would be dropped across a block, and its absence would reveal that.
        sender_id=None,
        kind=NotificationKind.PUBLISH_PROMPT,
        details=build_request_details(request).model_copy(update={"variant": status}),
    )
    transaction.emit("request:changed", [request.client_id], request.event_payload)


def publish_request(transaction: Transaction, user: User, *, request_id: str) -> str:
    request = get_visible_request(transaction, user, request_id)
    require_open_request(request, transaction.now)
    if request.is_direct:
        user_ids = [user.id, *list_matching_professional_ids(transaction, request)]
        transaction.emit("request:changed", user_ids, request.event_payload)
        request.is_direct = False
        request.prompt_due_at = None
        schedule_broadcast(transaction, request)
    return request.id
