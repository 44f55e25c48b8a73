from pathlib import Path

from koupe.operations.migration import migrate_database
from koupe.operations.startup import lock_data_directory
from tests.support.places import write_address_file


def test_import_runs_while_the_server_holds_the_data_directory(run_command, settings, tmp_path):
    with lock_data_directory(settings):
        result = run_command("import-addresses", write_address_file(tmp_path))

    assert "Imported 17 addresses" in result.stdout


def test_invalid_file_fails_with_its_cause(run_command, tmp_path):
    result = run_command("import-addresses", write_address_file(tmp_path, "Schaarweg;7\n"))

    assert (result.exit_code, result.stderr) == (1, "Error: Line 2: expected 10 fields, found 2.\n")


def test_backup_omits_the_register(run_command, settings, tmp_path):
    migrate_database(settings)
    run_command("import-addresses", write_address_file(tmp_path))

    backup_path = Path(run_command("create-backup", tmp_path / "backups").stdout.strip())

    assert list(backup_path.rglob("addresses*")) == []
