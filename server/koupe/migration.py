"""Applies the Alembic migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.util import CommandError

from koupe.settings import Settings
from koupe.startup import StartupError

# The wheel installs `migrations` beside `koupe`, as in the checkout.
MIGRATION_DIRECTORY = Path(__file__).parent.parent / "migrations"


def build_alembic_config(settings: Settings) -> Config:
    config = Config(attributes={"database_url": settings.database_url})
    config.set_main_option("script_location", str(MIGRATION_DIRECTORY).replace("%", "%%"))
    return config


def migrate_database(settings: Settings) -> None:
    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    try:
        command.upgrade(build_alembic_config(settings), "head")
    except CommandError as error:
        raise StartupError(str(error)) from error
