import io

from alembic import command

from dev.settings import build_dev_settings
from koupe.operations.migration import build_alembic_config, migrate_database


def test_migrations_match_the_models(tmp_path):
    settings = build_dev_settings(tmp_path)
    migrate_database(settings)
    config = build_alembic_config(settings)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()
