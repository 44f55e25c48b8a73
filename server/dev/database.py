from contextlib import closing

from sqlalchemy import select

from dev.clock import FakeClock
from dev.demo.seed import MODERATOR_EMAIL, seed_demo_data
from koupe.db.database import Database
from koupe.db.transaction import Transaction
from koupe.enums import Country, Language
from koupe.moderation.moderators import create_moderator
from koupe.operations.migration import migrate_database
from koupe.settings import Settings
from koupe.users.models import User


async def prepare_database(
    settings: Settings,
    *,
    has_demo_data: bool,
    demo_language: Language = Language.EN,
    clock: FakeClock | None = None,
) -> None:
    """Migrate the database, and seed it if it is empty."""
    migrate_database(settings)
    clock = clock or FakeClock()
    with closing(Database(settings, clock)) as database:
        if await database.run_read_transaction(_has_users):
            return
        if has_demo_data:
            await seed_demo_data(database, clock, demo_language)
        else:
            await database.run_write_transaction(
                create_moderator,
                email=MODERATOR_EMAIL,
                display_name="Moderator",
                country=Country.GR,
                language=Language.EN,
            )


def _has_users(transaction: Transaction) -> bool:
    return transaction.session.scalar(select(User.id).limit(1)) is not None
