"""Reads the moderators' queue of disputes."""

from sqlalchemy import ScalarSelect, func, select

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.appointments.models import Appointment
from koupe.conversations.queries import list_appointment_messages
from koupe.conversations.schemas import MessageDetail
from koupe.db.aliases import create_shared_alias
from koupe.db.transaction import Transaction
from koupe.disputes.models import Dispute
from koupe.disputes.schemas import DisputeParty, OpenDispute
from koupe.enums import Language, Role
from koupe.errors import NotFoundError
from koupe.users.models import User

Client = create_shared_alias(User)
Professional = create_shared_alias(User)
NoShow = create_shared_alias(Appointment)


def list_open_disputes(
    transaction: Transaction, moderator: User, *, page: PageParameters
) -> Page[OpenDispute]:
    """List the disputes without an outcome, oldest first."""
    statement = (
        select(
            Dispute,
            Appointment,
            Client,
            Professional,
            _count_no_shows(Role.CLIENT),
            _count_no_shows(Role.PROFESSIONAL),
        )
        .join_from(Dispute, Appointment, Appointment.id == Dispute.appointment_id)
        .join(Client, Client.id == Appointment.client_id)
        .join(Professional, Professional.id == Appointment.professional_id)
        .where(Dispute.outcome.is_(None))
    )
    rows, next_cursor = fetch_page(
        transaction, statement, page, sort_key=(Dispute.created_at, Dispute.id), is_descending=False
    )
    items = [_build_dispute(moderator.language, *row) for row in rows]
    return Page[OpenDispute](items=items, next_cursor=next_cursor)


def list_dispute_messages(
    transaction: Transaction, _moderator: User, *, dispute_id: str, page: PageParameters
) -> Page[MessageDetail]:
    dispute = transaction.session.get(Dispute, dispute_id)
    if dispute is None or dispute.outcome:
        raise NotFoundError
    appointment = transaction.session.get_one(Appointment, dispute.appointment_id)
    return list_appointment_messages(transaction, appointment, page)


def _count_no_shows(role: Role) -> ScalarSelect[int]:
    is_same_party = (
        NoShow.client_id == Appointment.client_id
        if role is Role.CLIENT
        else NoShow.professional_id == Appointment.professional_id
    )
    return select(func.count()).where(is_same_party, NoShow.absent_role == role).scalar_subquery()


def _build_dispute(
    language: Language,
    dispute: Dispute,
    appointment: Appointment,
    client: User,
    professional: User,
    client_no_show_count: int,
    professional_no_show_count: int,
) -> OpenDispute:
    return OpenDispute(
        id=dispute.id,
        appointment_id=appointment.id,
        service_type=appointment.service_type,
        price_cents=appointment.price_cents,
        start=appointment.start,
        place_type=appointment.place_type,
        country=appointment.country,
        client=_build_party(client, client_no_show_count, language),
        professional=_build_party(professional, professional_no_show_count, language),
        cancelled_at=appointment.cancelled_at,
        cancellation_reason_code=appointment.cancellation_reason_code,
        cancellation_reason=appointment.cancellation_reason or appointment.withheld_reason,
        opened_by=dispute.opened_by,
        text=dispute.text,
        created_at=dispute.created_at,
    )


def _build_party(user: User, no_show_count: int, language: Language) -> DisputeParty:
    return DisputeParty(
        id=user.id, display_name=user.get_full_name(language), no_show_count=no_show_count
    )
