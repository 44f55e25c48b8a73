"""A restore must not undo a sign-out, a suspension or a deletion."""

from contextlib import contextmanager
from dataclasses import replace
from datetime import timedelta

import pytest

from koupe.operations import backups
from koupe.operations.migration import migrate_database
from koupe.privacy import account_log
from koupe.users.models import User
from tests.support.accounts import suspend_account
from tests.support.api import START_TIME, build_test_settings, start_test_api
from tests.support.database import load_row
from tests.support.factories import (
    create_client,
    create_moderator,
    create_professional,
    create_upload,
)
from tests.support.moderation import apply_decision


@pytest.fixture(scope="module")
def api(tmp_path_factory):
    """Each test has its own accounts, and restores into its own directory."""
    settings = build_test_settings(tmp_path_factory.mktemp("data"))
    migrate_database(settings)
    with start_test_api(settings.data_directory, is_in_memory=False) as test_api:
        yield test_api


@pytest.fixture
def create_backup(api, tmp_path):
    def create_backup_on_day(day=0):
        now = START_TIME + timedelta(days=day)
        return backups.create_backup(api.context.settings, tmp_path / "backups", now=now)

    return create_backup_on_day


@pytest.fixture
def restore_backup(api, run_command, settings):
    @contextmanager
    def start_restored_api(backup_path, *, is_log_lost=False):
        settings.data_directory.mkdir()
        if not is_log_lost:
            entries = account_log.read_latest_entries([api.context.settings.data_directory])
            account_log.append_entries(settings.data_directory, entries)
        assert run_command("restore-backup", backup_path).exit_code == 0
        with start_test_api(settings.data_directory, is_in_memory=False) as restored_api:
            yield restored_api

    return start_restored_api


def test_restore_ends_all_sessions(api, create_backup, restore_backup):
    client = create_client(api)

    with restore_backup(create_backup()) as restored_api:
        assert replace(client, api=restored_api).get("/me").status_code == 401


def test_restore_revokes_calendar_feeds(api, create_backup, restore_backup):
    url = create_professional(api).put("/me/calendar-feed").json()["url"]

    with restore_backup(create_backup()) as restored_api:
        assert restored_api.client.get(url).status_code == 404


def test_restore_erases_an_account_deleted_after_the_backup(
    api, create_backup, restore_backup, settings
):
    client = create_client(api)
    upload_id = create_upload(client)["id"]
    backup_path = create_backup()
    client.delete("/me")

    with restore_backup(backup_path):
        assert client.email.encode() not in settings.database_path.read_bytes()
        assert list(settings.upload_directory.glob(f"*/{upload_id}*")) == []


def test_restore_lists_a_later_suspension_for_moderators(api, create_backup, restore_backup):
    client = create_client(api)
    backup_path = create_backup()
    suspend_account(client)

    with restore_backup(backup_path) as restored_api:
        items = create_moderator(restored_api).list_items("/moderation/suspended-accounts")

    assert client.email in [item["email"] for item in items]


def test_restore_lifts_a_suspension_that_was_lifted_later(api, create_backup, restore_backup):
    client = create_client(api)
    suspend_account(client)
    backup_path = create_backup()
    apply_decision(create_moderator(api), f"accounts/{client.id}/lift")

    with restore_backup(backup_path) as restored_api:
        assert load_row(restored_api, User, client.id).suspended_at is None


def test_restore_without_the_log_reads_it_from_a_later_backup(api, create_backup, restore_backup):
    client = create_client(api)
    backup_path = create_backup()
    client.delete("/me")
    create_backup(day=1)

    with restore_backup(backup_path, is_log_lost=True) as restored_api:
        assert load_row(restored_api, User, client.id).email is None


def test_entry_after_a_truncated_line_is_read(api):
    data_directory, client = api.context.settings.data_directory, create_client(api)
    with (data_directory / account_log.FILE_NAME).open("a") as file:
        file.write('\n{"user_id": "trunc')

    client.delete("/me")

    assert account_log.read_latest_entries([data_directory])[-1].user_id == client.id
