"""Applies and checks the Alembic migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from alembic.util import CommandError

from koupe.db.database import create_sqlite_engine
from koupe.operations.startup import StartupError
from koupe.settings import Settings

# The wheel installs `migrations` beside `koupe`, as in the checkout.
MIGRATION_DIRECTORY = Path(__file__).parents[2] / "migrations"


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


def require_migrated_database(settings: Settings) -> None:
    if _read_schema_revision(settings) != ScriptDirectory(MIGRATION_DIRECTORY).get_current_head():
        raise StartupError(
            f"KOUPE_DATA_DIRECTORY={settings.data_directory} has no database with this version's "
            "schema. Run `koupe migrate`."
        )


def _read_schema_revision(settings: Settings) -> str | None:
    # Connecting would create the file.
    if not settings.database_path.exists():
        return None
    engine = create_sqlite_engine(settings.database_url, begin_mode="DEFERRED")
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    engine.dispose()
    return revision
