from contextlib import closing

from sqlalchemy import select

from dev.clock import FakeClock
from dev.demo.seed import MODERATOR_EMAIL, seed_demo_data
from koupe.database import Database
from koupe.enums import Country, Language, Role
from koupe.migration import migrate_database
from koupe.settings import Settings
from koupe.transaction import Transaction
from koupe.users.models import User
from koupe.users.service import create_user


async def prepare_database(settings: Settings, *, has_demo_data: bool) -> None:
    """Migrate the database, and seed it if it is empty."""
    migrate_database(settings)
    clock = FakeClock()
    with closing(Database(settings, clock)) as database:
        if await database.run_read_transaction(_has_users):
            return
        if has_demo_data:
            await seed_demo_data(database, clock)
        else:
            await database.run_write_transaction(_create_moderator)


def _has_users(transaction: Transaction) -> bool:
    return transaction.session.scalar(select(User.id).limit(1)) is not None


def _create_moderator(transaction: Transaction) -> None:
    create_user(
        transaction,
        email=MODERATOR_EMAIL,
        role=Role.MODERATOR,
        country=Country.GR,
        language=Language.EN,
        display_name="Moderator",
        phone=None,
    )
