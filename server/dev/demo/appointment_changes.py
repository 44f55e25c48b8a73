"""A proposal that awaits each demo login's answer, and a dispute in the moderators' queue."""

from datetime import time, timedelta

from sqlalchemy import select

from dev.demo.content import TEXTS, OfferContent, RequestContent
from dev.demo.market import Market
from dev.demo.requests import seed_request
from koupe.appointments.models import Appointment, CancellationReason
from koupe.appointments.schemas import CancellationInput
from koupe.appointments.service import cancel_appointment
from koupe.conversations import service as conversations
from koupe.conversations.schemas import ConversationInput, MessageInput
from koupe.disputes.schemas import DisputeInput
from koupe.disputes.service import create_dispute
from koupe.enums import ServiceType
from koupe.reschedules.schemas import ProposalInput
from koupe.reschedules.service import create_proposal


def seed_appointment_changes(market: Market) -> None:
    _seed_proposal(market, client="demo", professional="salon", is_from_client=False)
    _seed_proposal(market, client="student", professional="demo", is_from_client=True)
    _seed_dispute(market)


def _book_appointment(market: Market, *, client: str, professional: str, day: int) -> Appointment:
    offer = OfferContent(
        professional=professional,
        price=34,
        duration_min=45,
        start=time(11),
        message=TEXTS["included"],
    )
    request = RequestContent(
        client=client,
        service_type=ServiceType.CUT,
        posted_hours_ago=150,
        day=day,
        window=(time(10), time(14)),
        offers=[offer],
        outcome="booked",
    )
    seed_request(market, request)
    booked_now = select(Appointment).filter_by(
        client_id=market.clients[client].id, created_at=market.transaction.now
    )
    return market.transaction.session.scalars(booked_now).one()


def _seed_proposal(market: Market, *, client: str, professional: str, is_from_client: bool) -> None:
    appointment = _book_appointment(market, client=client, professional=professional, day=20)
    proposer = market.clients[client] if is_from_client else market.professionals[professional]
    market.transaction.now = market.present - timedelta(hours=3)
    body = ProposalInput(
        start=appointment.start + timedelta(days=1), message=TEXTS["proposal"][market.language]
    )
    create_proposal(market.transaction, proposer, appointment_id=appointment.id, body=body)


def _seed_dispute(market: Market) -> None:
    transaction, language = market.transaction, market.language
    client, professional = market.clients["suburb"], market.professionals["newcomer"]
    appointment = _book_appointment(market, client="suburb", professional="newcomer", day=-2)
    transaction.now = appointment.start - timedelta(hours=1)
    conversation = conversations.open_conversation(
        transaction, client, body=ConversationInput(request_id=appointment.request_id)
    )
    message = MessageInput(text=TEXTS["broken_bell"][language])
    conversations.send_message(transaction, client, conversation_id=conversation.id, body=message)
    transaction.now = appointment.start + timedelta(minutes=25)
    conversations.mark_read(
        transaction, professional, conversation_id=conversation.id, sequence=None
    )
    report = CancellationInput(
        reason_code=CancellationReason.NO_SHOW, reason=TEXTS["no_show"][language]
    )
    cancel_appointment(transaction, professional, appointment_id=appointment.id, body=report)
    transaction.now += timedelta(hours=2)
    body = DisputeInput(text=TEXTS["dispute"][language])
    create_dispute(transaction, client, appointment_id=appointment.id, body=body)
