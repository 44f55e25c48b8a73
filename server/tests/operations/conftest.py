import pytest
from typer.testing import CliRunner

from koupe.cli import app
from koupe.operations.migration import migrate_database
from tests.support.api import build_test_settings, start_test_api
from tests.support.server_process import build_environment


@pytest.fixture
def settings(tmp_path):
    return build_test_settings(tmp_path / "data")


@pytest.fixture
def migrated_api(settings):
    """A running application on the data directory of `settings`, with its commits in the WAL."""
    migrate_database(settings)
    with start_test_api(settings.data_directory, is_in_memory=False) as test_api:
        yield test_api


@pytest.fixture
def run_command(settings):
    """Run a `koupe` command in-process. Keywords override variables; None unsets one."""

    def invoke_command(*arguments, **variables):
        environment = build_environment(settings) | variables
        return CliRunner().invoke(
            app, [str(argument) for argument in arguments], env=environment, catch_exceptions=False
        )

    return invoke_command
