import pytest

from koupe import cli
from koupe.privacy import account_log
from koupe.uploads import storage
from tests.support.factories import create_client, create_upload, list_stored_upload_ids


@pytest.fixture
def run_startup(run_command, monkeypatch):
    """Run `koupe serve` up to the point where it would listen."""
    monkeypatch.setattr(cli, "configure_logging", lambda _level: None)
    monkeypatch.setattr(cli, "run_server", lambda *_arguments, **_options: None)

    def run_serve_command():
        assert run_command("serve").exit_code == 0

    return run_serve_command


def delete_account_without_effects(actor):
    """Leave the state of a server that was killed right after the deletion's commit."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(storage, "delete_files", lambda *_arguments: None)
        patch.setattr(account_log, "append_entries", lambda *_arguments: None)
        actor.delete("/me")


def test_startup_erases_only_the_files_of_an_interrupted_deletion(migrated_api, run_startup):
    client, kept_upload = create_client(migrated_api), create_upload(create_client(migrated_api))
    create_upload(client)
    delete_account_without_effects(client)

    run_startup()

    assert list_stored_upload_ids(migrated_api) == {kept_upload["id"]}


def test_startup_logs_an_interrupted_deletion(migrated_api, run_startup, settings):
    client = create_client(migrated_api)
    delete_account_without_effects(client)

    run_startup()

    [entry] = account_log.read_latest_entries([settings.data_directory])
    assert (entry.user_id, entry.state) == (client.id, "deleted")


def test_startup_deletes_the_copy_of_an_interrupted_restore(migrated_api, run_startup, settings):
    staging_directory = settings.data_directory / "restore-ab12cd34"
    (staging_directory / "uploads").mkdir(parents=True)

    run_startup()

    assert not staging_directory.exists()
