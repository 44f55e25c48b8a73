"""One country's blocks, open reports of each kind, hidden item and suspended account."""

from datetime import timedelta

from sqlalchemy import Select, select

from dev.demo.content import MODERATION_REASONS
from dev.demo.market import Market
from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.enums import DecisionReason
from koupe.moderation.models import ReportTargetType
from koupe.moderation.reports import create_report, hide_item
from koupe.moderation.schemas import DecisionInput, ReportInput
from koupe.moderation.suspensions import suspend_account
from koupe.offers.models import Offer
from koupe.privacy.blocks import create_block
from koupe.privacy.schemas import BlockInput, BlockTargetType
from koupe.professionals.models import PortfolioItem
from koupe.requests.models import Request
from koupe.reviews.models import Review
from koupe.users.models import User

REPORT_INTERVAL = timedelta(minutes=40)


def seed_moderation(market: Market, moderator: User) -> None:
    market.transaction.now = market.present - timedelta(hours=6)
    _suspend_spammer(market, moderator)
    _create_open_reports(market)
    _create_blocks(market)


def _suspend_spammer(market: Market, moderator: User) -> None:
    transaction, spammer = market.transaction, market.professionals["suspended"]
    offers = select(Offer.id).filter_by(professional_id=spammer.id)
    report_id = _report_item(
        market, market.clients["expat"], ReportTargetType.OFFER, offers, reason_key="spam"
    )
    hiding = DecisionInput(reason_code=DecisionReason.SPAM, reason=_get_reason(market, "hiding"))
    hide_item(transaction, moderator, report_id=report_id, body=hiding)
    suspension = DecisionInput(reason=_get_reason(market, "suspension"))
    suspend_account(transaction, moderator, user_id=spammer.id, body=suspension)


def _create_open_reports(market: Market) -> None:
    clients, professionals = market.clients, market.professionals
    requests = select(Request.id).filter_by(client_id=clients["blocked"].id)
    offers = select(Offer.id).where(
        Offer.professional_id == professionals["cutter"].id, Offer.message.is_not(None)
    )
    images = select(PortfolioItem.id).filter_by(professional_id=professionals["newcomer"].id)
    reviews = select(Review.id).filter_by(professional_id=professionals["stylist"].id, stars=3)
    replies = select(Review.id).where(
        Review.professional_id == professionals["cutter"].id, Review.reply_text.is_not(None)
    )
    people = select(User.id).filter_by(id=professionals["newcomer"].id)
    appointments = select(Appointment.id).filter_by(
        client_id=clients["centre"].id, status=AppointmentStatus.COMPLETED
    )
    for reporter, target_type, target_ids in (
        (professionals["stylist"], ReportTargetType.REQUEST, requests),
        (clients["parent"], ReportTargetType.OFFER, offers),
        (clients["centre"], ReportTargetType.PORTFOLIO, images),
        (professionals["stylist"], ReportTargetType.REVIEW, reviews),
        (clients["centre"], ReportTargetType.REPLY, replies),
        (clients["parent"], ReportTargetType.PERSON, people),
        (clients["centre"], ReportTargetType.APPOINTMENT, appointments),
    ):
        _report_item(market, reporter, target_type, target_ids, reason_key=target_type)


def _create_blocks(market: Market) -> None:
    transaction, clients, professionals = market.transaction, market.clients, market.professionals
    professional_block = BlockInput(
        target_type=BlockTargetType.PROFESSIONAL, target_id=professionals["blocked"].id
    )
    create_block(transaction, clients["demo"], body=professional_block)
    requests = select(Request.id).filter_by(client_id=clients["blocked"].id)
    request_block = BlockInput(
        target_type=BlockTargetType.REQUEST, target_id=transaction.session.scalars(requests).one()
    )
    create_block(transaction, professionals["demo"], body=request_block)


def _report_item(
    market: Market,
    reporter: User,
    target_type: ReportTargetType,
    target_ids: Select[str],
    *,
    reason_key: str,
) -> str:
    """Report the first of `target_ids`, and return the report's id."""
    transaction = market.transaction
    transaction.now += REPORT_INTERVAL
    body = ReportInput(
        target_type=target_type,
        target_id=transaction.session.scalars(target_ids.limit(1)).one(),
        reason=_get_reason(market, reason_key),
    )
    return create_report(transaction, reporter, body=body)


def _get_reason(market: Market, key: str) -> str:
    return MODERATION_REASONS[key][market.language]
