import io

from alembic import command
from alembic.script import ScriptDirectory

from dev.settings import build_dev_settings
from koupe.migration import MIGRATION_DIRECTORY, build_alembic_config, migrate_database
from koupe.startup import SCHEMA_REVISION


def test_migrations_match_the_models(tmp_path):
    settings = build_dev_settings(tmp_path)
    migrate_database(settings)
    config = build_alembic_config(settings)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_schema_revision_is_the_newest_migration():
    assert ScriptDirectory(MIGRATION_DIRECTORY).get_current_head() == SCHEMA_REVISION
