"""Which items and people a user may see or report."""

from contextlib import suppress
from dataclasses import replace

from koupe.appointments.models import OTHER_PARTY, Appointment
from koupe.appointments.queries import get_own_appointment
from koupe.conversations.access import find_state, get_visible_message
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import NotFoundError, RequestClosedError
from koupe.moderation.items import Item, find_item
from koupe.moderation.models import ReportTargetType
from koupe.offers.queries import get_visible_offer
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.queries import get_visible_professional
from koupe.requests.matching import get_open_request, get_visible_request
from koupe.reviews.models import Review
from koupe.users.models import User


def get_visible_item(
    transaction: Transaction, user: User, target_type: ReportTargetType, target_id: str
) -> Item:
    item = _get_unhidden_item(transaction, target_type, target_id)
    match target_type:
        case ReportTargetType.REQUEST:
            get_visible_request(transaction, user, target_id)
        case ReportTargetType.OFFER:
            get_visible_offer(transaction, user, target_id)
        case ReportTargetType.MESSAGE:
            get_visible_message(transaction, user, target_id)
        case ReportTargetType.PORTFOLIO:
            get_visible_professional(transaction, user, item.author_id)
        case ReportTargetType.REVIEW | ReportTargetType.REPLY:
            review = transaction.session.get_one(Review, target_id)
            if review.hidden:
                raise NotFoundError
            get_visible_professional(transaction, user, review.professional_id)
    return item


def get_reportable_item(
    transaction: Transaction, user: User, target_type: ReportTargetType, target_id: str
) -> Item:
    """Also accept a request in the professional's area that closed while the report was typed."""
    if target_type is ReportTargetType.PERSON:
        person_id = _resolve_person_id(transaction, user, target_id)
        return _get_unhidden_item(transaction, target_type, person_id)
    if target_type is ReportTargetType.APPOINTMENT:
        other_party_id = _get_other_party_id(transaction, user, target_id)
        item = _get_unhidden_item(transaction, target_type, target_id)
        return replace(item, author_id=other_party_id)
    if target_type is ReportTargetType.REQUEST and user.role is Role.PROFESSIONAL:
        item = _get_unhidden_item(transaction, target_type, target_id)
        profile = transaction.session.get_one(ProfessionalProfile, user.id)
        with suppress(RequestClosedError):
            get_open_request(transaction, profile, target_id)
        return item
    return get_visible_item(transaction, user, target_type, target_id)


def _get_unhidden_item(
    transaction: Transaction, target_type: ReportTargetType, target_id: str
) -> Item:
    item = find_item(transaction, target_type, target_id)
    if item is None or item.is_hidden:
        raise NotFoundError
    return item


def _resolve_person_id(transaction: Transaction, user: User, target_id: str) -> str:
    """`target_id` is a professional's id, or that of a conversation or appointment of `user`."""
    if conversation_state := find_state(transaction, user, target_id):
        return conversation_state.other_user.id
    if transaction.session.get(Appointment, target_id):
        return _get_other_party_id(transaction, user, target_id)
    professional, _ = get_visible_professional(transaction, user, target_id)
    return professional.id


def _get_other_party_id(transaction: Transaction, user: User, appointment_id: str) -> str:
    appointment = get_own_appointment(transaction, user, appointment_id)
    return appointment.get_party_id(OTHER_PARTY[user.role])
