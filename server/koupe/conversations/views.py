"""Builds the responses for one reader."""

from datetime import datetime

from koupe.conversations import rules
from koupe.conversations.models import Message
from koupe.conversations.rules import ConversationState
from koupe.conversations.schemas import (
    ConversationAction,
    ConversationAppointment,
    ConversationDetail,
    ConversationOffer,
    MessageDetail,
    MessageLine,
)
from koupe.enums import Language, Role
from koupe.offers.models import Offer
from koupe.uploads.schemas import FileLink


def build_message(message: Message, reader_role: Role) -> MessageDetail:
    photo_id = None if message.hidden else message.photo_id
    return MessageDetail(
        id=message.id,
        sequence=message.sequence,
        sender_role=message.sender_role,
        text=None if message.hidden else message.text,
        photo=FileLink.from_upload_id(photo_id) if photo_id else None,
        quick_reply=None if message.hidden else message.quick_reply,
        line=_build_line(message),
        is_hidden=message.hidden,
        idempotency_key=message.idempotency_key if message.sender_role is reader_role else None,
        created_at=message.created_at,
    )


def build_conversation(
    state: ConversationState,
    last_message: Message | None,
    last_written_message: Message | None,
    offer: Offer | None,
    language: Language,
    now: datetime,
) -> ConversationDetail:
    conversation, request, appointment = state.conversation, state.request, state.appointment
    role, actions = state.role, _list_actions(state, offer, now)
    quick_replies = rules.list_quick_replies(state, now, has_offer=offer is not None)
    image_id = _get_image_id(state, now)
    return ConversationDetail(
        id=conversation.id,
        request_id=request.id,
        professional_id=conversation.professional_id,
        party_name=_get_party_name(state, language),
        is_client_named=state.is_client_named,
        image=FileLink.from_upload_id(image_id) if image_id else None,
        service_type=request.service_type,
        date=request.date,
        locality=request.locality[language],
        country=request.country,
        offer=_build_offer(offer, conversation.previous_price_cents) if offer else None,
        appointment=ConversationAppointment.model_validate(appointment) if appointment else None,
        last_message=last_message and build_message(last_message, role),
        last_written_message=last_written_message and build_message(last_written_message, role),
        unread_count=state.own.unread_count,
        seen_sequence=state.other.read_sequence,
        seen_at=state.other.read_at,
        history_version=conversation.history_version,
        closed_reason=rules.get_closed_reason(state, now),
        remaining_message_count=rules.count_remaining_messages(state),
        quick_replies=quick_replies if "send" in actions else [],
        actions=actions,
    )


def _build_offer(offer: Offer, previous_price_cents: int | None) -> ConversationOffer:
    return ConversationOffer(
        id=offer.id,
        price_cents=offer.price_cents,
        previous_price_cents=previous_price_cents,
        duration_min=offer.duration_min,
        proposed_start=offer.proposed_start,
        place_type=offer.place_type,
    )


def _build_line(message: Message) -> MessageLine | None:
    if message.line_kind is None:
        return None
    return MessageLine(
        kind=message.line_kind,
        price_cents=message.price_cents,
        previous_price_cents=message.previous_price_cents,
        start=message.start,
    )


def _list_actions(
    state: ConversationState, offer: Offer | None, now: datetime
) -> list[ConversationAction]:
    if rules.get_closed_reason(state, now):
        return []
    is_professional = state.role is Role.PROFESSIONAL
    is_allowed: dict[ConversationAction, bool] = {
        "send": rules.count_remaining_messages(state) != 0,
        "offer": is_professional and offer is None and state.appointment is None,
        "edit_offer": is_professional and offer is not None,
        "accept_offer": not is_professional and offer is not None and offer.is_acceptable(now),
    }
    return [action for action in is_allowed if is_allowed[action]]


def _get_party_name(state: ConversationState, language: Language) -> str | None:
    if state.role is Role.CLIENT:
        return state.other_user.get_full_name(language)
    return state.other_user.get_short_name(language) if state.is_client_named else None


def _get_image_id(state: ConversationState, now: datetime) -> str | None:
    """Return only a file that the reader may download."""
    if state.role is Role.CLIENT:
        is_public = state.profile.is_verified and state.other_user.suspended_at is None
        return state.profile.avatar_id if is_public else None
    request = state.request
    is_visible = not request.hidden and (
        state.appointment or not rules.get_closed_reason(state, now)
    )
    return request.photo_ids[0] if is_visible and request.photo_ids else None
