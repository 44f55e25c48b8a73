import shutil
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest

from koupe.operations import backups
from koupe.uploads.models import Upload
from koupe.uploads.service import delete_uploads
from koupe.uploads.storage import get_file_path
from tests.support.api import start_test_api
from tests.support.factories import create_client, create_request, create_upload
from tests.support.notifications import create_second_session


@pytest.fixture
def create_backup(run_command, tmp_path):
    return lambda: Path(run_command("create-backup", tmp_path / "backups").stdout.strip())


def list_file_ids(data_directory):
    return {path.stem for path in data_directory.glob("uploads/*/*")}


def create_old_directory(output_directory, *, days, suffix=""):
    name = (datetime.now(UTC) - timedelta(days=days)).strftime(backups.NAME_FORMAT)
    path = output_directory / f"{name}{suffix}"
    path.mkdir()
    return path


def test_restored_backup_serves_the_request_and_its_photo(
    migrated_api, create_backup, run_command, tmp_path
):
    client = create_client(migrated_api)
    photo_id = create_upload(client)["id"]
    request = create_request(client, photoIds=[photo_id])
    paths = (f"/requests/{request['id']}", f"/uploads/{photo_id}", f"/uploads/{photo_id}/thumbnail")
    expected = [(200, client.get(path).content) for path in paths]

    run_command("restore-backup", create_backup(), KOUPE_DATA_DIRECTORY=str(tmp_path / "restored"))

    with start_test_api(tmp_path / "restored", is_in_memory=False) as restored_api:
        restored_client = create_second_session(replace(client, api=restored_api))
        responses = [restored_client.get(path) for path in paths]
    assert [(response.status_code, response.content) for response in responses] == expected


def test_uploads_that_change_during_a_backup_stay_consistent(
    migrated_api, create_backup, settings, monkeypatch
):
    client, copy_file = create_client(migrated_api), shutil.copyfile
    erased_ids, added_ids = [create_upload(client)["id"] for _ in range(2)], set()

    def copy_file_and_change_uploads(source_path, target_path):
        copy_file(source_path, target_path)
        if not added_ids:
            migrated_api.run_transaction(delete_uploads, Upload.id.in_(erased_ids))
            added_ids.add(create_upload(client)["id"])

    monkeypatch.setattr(shutil, "copyfile", copy_file_and_change_uploads)

    backup_path = create_backup()

    assert list_file_ids(backup_path) == added_ids
    assert backups.count_missing_files(settings, backup_path) == 0


def test_lost_upload_is_reported_without_failing_the_backup(
    migrated_api, run_command, settings, tmp_path
):
    get_file_path(settings, create_upload(create_client(migrated_api))["id"]).unlink()

    result = run_command("create-backup", tmp_path / "backups")

    assert result.exit_code == 0
    assert "lacks 1 uploaded files" in result.stderr


def test_backup_is_private(migrated_api, create_backup):
    create_upload(create_client(migrated_api))

    backup_path = create_backup()

    assert {path.stat().st_mode & 0o077 for path in [backup_path, *backup_path.rglob("*")]} == {0}


def test_only_expired_backups_are_pruned_even_if_the_backup_fails(run_command, tmp_path):
    create_old_directory(tmp_path, days=14)
    create_old_directory(tmp_path, days=15, suffix="abcd.partial")
    recent_path = create_old_directory(tmp_path, days=13)
    (tmp_path / "koupe-notes").mkdir()

    result = run_command("create-backup", tmp_path)

    assert result.exit_code == 1
    assert set(tmp_path.iterdir()) == {recent_path, tmp_path / "koupe-notes"}


@pytest.mark.parametrize(("days", "is_kept"), [(27, True), (28, False)])
def test_newest_backup_is_kept_for_28_days_while_backups_fail(run_command, tmp_path, days, is_kept):
    newest_path = create_old_directory(tmp_path, days=days)
    create_old_directory(tmp_path, days=1, suffix="abcd.partial")

    run_command("create-backup", tmp_path)

    assert newest_path.exists() is is_kept


def test_expired_newest_backup_is_pruned_after_a_successful_backup(
    migrated_api, run_command, tmp_path
):
    expired_path = create_old_directory(tmp_path, days=20)

    run_command("create-backup", tmp_path)

    assert not expired_path.exists()


def test_retention_that_could_reach_30_days_is_rejected(run_command, tmp_path):
    assert run_command("create-backup", tmp_path, "--retention-days", 29).exit_code == 2


def test_restore_without_replace_keeps_existing_data(
    migrated_api, create_backup, run_command, settings
):
    backup_path = create_backup()
    upload = create_upload(create_client(migrated_api))

    result = run_command("restore-backup", backup_path)

    assert "--replace" in result.stderr
    assert list_file_ids(settings.data_directory) == {upload["id"]}


def test_restore_with_replace_discards_newer_data(create_backup, run_command, settings):
    run_command("migrate")
    backup_path = create_backup()
    with start_test_api(settings.data_directory, is_in_memory=False) as api:
        client = create_client(api)
        create_upload(client)

    run_command("restore-backup", backup_path, "--replace")

    with start_test_api(settings.data_directory, is_in_memory=False) as api:
        assert replace(client, api=api).get("/me").status_code == 401
    assert list_file_ids(settings.data_directory) == set()


@pytest.mark.parametrize("size", [0, 100, 8192])
def test_truncated_backup_replaces_nothing(create_backup, run_command, settings, size):
    run_command("migrate")
    backup_path, expected = create_backup(), settings.database_path.read_bytes()
    (backup_path / settings.database_path.name).write_bytes(expected[:size])

    result = run_command("restore-backup", backup_path, "--replace")

    assert result.exit_code == 1
    assert settings.database_path.read_bytes() == expected
