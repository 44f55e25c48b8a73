"""Fills an empty database with demo data, dated from today."""

from datetime import datetime

from sqlalchemy import delete

from dev.clock import FakeClock
from dev.demo.appointment_changes import seed_appointment_changes
from dev.demo.content import REQUESTS
from dev.demo.conversations import seed_conversations
from dev.demo.history import generate_past_requests
from dev.demo.market import create_market
from dev.demo.moderation import seed_moderation
from dev.demo.outbox import drain_outbox
from dev.demo.rebooking import seed_rebooking
from dev.demo.requests import seed_request
from dev.demo.schedules import seed_schedule
from koupe.db.database import Database
from koupe.db.transaction import Transaction
from koupe.enums import Country, Language
from koupe.moderation.moderators import create_moderator
from koupe.quotas.models import QuotaUsage

MODERATOR_EMAIL = "moderator@example.com"

DEMO_LOGINS = (
    "client.gr@example.com",
    "client.nl@example.com",
    "professional.gr@example.com",
    "professional.nl@example.com",
    "professional.pending@example.com",
    MODERATOR_EMAIL,
)


async def seed_demo_data(database: Database, clock: FakeClock, language: Language) -> None:
    """Write everything in one transaction. Past rows set `transaction.now`, not `clock`."""
    await database.run_write_transaction(_seed_markets, present=clock(), language=language)


def _seed_markets(transaction: Transaction, *, present: datetime, language: Language) -> None:
    moderator = create_moderator(
        transaction,
        email=MODERATOR_EMAIL,
        country=Country.GR,
        language=language,
        display_name="Alex Marinos",
    )
    for country in Country:
        market = create_market(transaction, country, present=present, language=language)
        for request in (*generate_past_requests(), *REQUESTS):
            seed_request(market, request)
        seed_conversations(market)
        seed_appointment_changes(market)
        seed_rebooking(market)
        seed_schedule(market)
        seed_moderation(market, moderator)
    transaction.now = present
    drain_outbox(transaction)
    transaction.session.execute(delete(QuotaUsage))
