import pytest

from koupe.operations.startup import lock_data_directory
from tests.support.database import execute_sql

MODERATOR_OPTIONS = ("--email", "Anna@Example.com", "--name", "Anna de Vries")


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("KOUPE_SECRET_KEY", None),
        ("KOUPE_SECRET_KEY", "9f86d081884c7d659a2feaa0c55ad01"),
        ("KOUPE_SECRET_KEY", "x" * 64),
        ("KOUPE_SECRET_KEY", "0123456789abcdef" * 4),
        ("KOUPE_SMTP_HOST", None),
        ("KOUPE_SMTP_HOST", ""),
        ("KOUPE_SMTP_SENDER", None),
        ("KOUPE_SMTP_PASSWORD", "password-without-username"),
        ("KOUPE_TRUSTED_PROXY", "*"),
    ],
)
def test_invalid_setting_is_rejected_by_name(run_command, variable, value):
    result = run_command("serve", **{variable: value})

    assert result.exit_code == 1
    assert f"{variable}: " in result.stderr


def test_rejected_secret_is_not_printed(run_command):
    assert "hunter2" not in run_command("serve", KOUPE_SECRET_KEY="hunter2").output


def test_serve_rejects_a_missing_database(run_command):
    result = run_command("serve")

    assert result.exit_code == 1
    assert "Run `koupe migrate`" in result.stderr


def test_serve_rejects_another_schema_version(run_command, settings):
    run_command("migrate")
    execute_sql(settings, "UPDATE alembic_version SET version_num = 'other'")

    assert "Run `koupe migrate`" in run_command("serve").stderr


@pytest.mark.parametrize("arguments", [["serve"], ["migrate"], ["restore-backup", "backup"]])
def test_locked_data_directory_is_rejected(run_command, settings, arguments):
    with lock_data_directory(settings):
        result = run_command(*arguments)

    assert result.exit_code == 1
    assert "in use by another koupe process" in result.stderr


def test_migrate_creates_private_files(run_command, settings):
    run_command("migrate")

    paths = (settings.data_directory, settings.database_path)
    assert [path.stat().st_mode & 0o777 for path in paths] == [0o700, 0o600]


def test_moderator_is_created_while_the_directory_is_locked(run_command, settings):
    run_command("migrate")

    with lock_data_directory(settings):
        run_command("create-moderator", *MODERATOR_OPTIONS)

    users = execute_sql(settings, "SELECT email, role FROM users")
    assert users == [("anna@example.com", "moderator")]


def test_moderator_with_a_used_address_is_rejected(run_command):
    run_command("migrate")
    run_command("create-moderator", *MODERATOR_OPTIONS)

    result = run_command("create-moderator", *MODERATOR_OPTIONS)

    assert result.exit_code == 1
    assert "already has a moderator account" in result.stderr


@pytest.mark.parametrize(("email", "name"), [("anna", "Anna"), ("anna@example.com", " ")])
def test_malformed_moderator_option_is_a_usage_error(run_command, email, name):
    assert run_command("create-moderator", "--email", email, "--name", name).exit_code == 2
