"""Writes the demo's conversations on requests that already exist."""

from datetime import timedelta

from pydantic import Field
from sqlalchemy import select

from dev.demo.content import Content, LocalizedText, read_data_file
from dev.demo.files import upload_photo
from dev.demo.market import Market
from koupe.clock import to_local_time
from koupe.conversations import service
from koupe.conversations.models import Participant, QuickReply
from koupe.conversations.schemas import ConversationDetail, ConversationInput, MessageInput
from koupe.db.transaction import Transaction
from koupe.enums import Role, ServiceType
from koupe.offers.models import Offer
from koupe.offers.schemas import OfferInput
from koupe.offers.service import update_offer
from koupe.requests.models import Request
from koupe.uploads.models import UploadPurpose
from koupe.users.models import User

STEP_DELAY = timedelta(minutes=3)


class StepContent(Content):
    sender: Role
    text: LocalizedText = Field(default_factory=dict)
    photo: str | None = None
    quick_reply: QuickReply | None = None
    price: int | None = None


class ConversationContent(Content):
    client: str
    service_type: ServiceType
    day: int
    professional: str
    started_hours_ago: float
    # Whether the last sender's messages stay unread.
    is_unread: bool = False
    steps: list[StepContent]


CONVERSATIONS = [
    ConversationContent.model_validate(row)
    for row in read_data_file("conversations.toml")["conversations"]
]


def seed_conversations(market: Market) -> None:
    for content in CONVERSATIONS:
        _seed_conversation(market, content)


def _seed_conversation(market: Market, content: ConversationContent) -> None:
    transaction = market.transaction
    users = {
        Role.CLIENT: market.clients[content.client],
        Role.PROFESSIONAL: market.professionals[content.professional],
    }
    transaction.now = market.present - timedelta(hours=content.started_hours_ago)
    body = ConversationInput(request_id=_find_request_id(market, content))
    conversation = service.open_conversation(transaction, users[Role.PROFESSIONAL], body=body)
    for step in content.steps:
        transaction.now += STEP_DELAY
        sender = users[step.sender]
        service.mark_read(transaction, sender, conversation_id=conversation.id, sequence=None)
        if step.price:
            _change_price(transaction, sender, conversation, step.price)
        else:
            _send_message(market, sender, conversation, step)
    for user in users.values():
        if not content.is_unread:
            service.mark_read(transaction, user, conversation_id=conversation.id, sequence=None)
        participant = transaction.session.get_one(Participant, (conversation.id, user.id))
        participant.push_due_at = participant.email_due_at = None


def _find_request_id(market: Market, content: ConversationContent) -> str:
    today = to_local_time(market.present, market.country).date()
    statement = select(Request.id).filter_by(
        client_id=market.clients[content.client].id,
        service_type=content.service_type,
        date=today + timedelta(days=content.day),
    )
    return market.transaction.session.scalars(statement).one()


def _send_message(
    market: Market, sender: User, conversation: ConversationDetail, step: StepContent
) -> None:
    transaction = market.transaction
    body = MessageInput(
        text=step.text.get(market.language),
        photo_id=step.photo
        and upload_photo(transaction, sender, step.photo, UploadPurpose.MESSAGE),
        quick_reply=step.quick_reply,
    )
    service.send_message(transaction, sender, conversation_id=conversation.id, body=body)


def _change_price(
    transaction: Transaction, professional: User, conversation: ConversationDetail, price: int
) -> None:
    offer = transaction.session.scalars(
        select(Offer).filter_by(request_id=conversation.request_id, professional_id=professional.id)
    ).one()
    body = OfferInput.model_validate(offer).model_copy(update={"price_cents": price * 100})
    update_offer(transaction, professional, offer_id=offer.id, body=body)
