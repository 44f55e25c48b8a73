"""The `koupe` command, which is the production entry point."""

import asyncio
import os
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter
from sqlalchemy.exc import DatabaseError
from starlette.types import ASGIApp

from koupe.app import create_app, create_read_app
from koupe.clock import get_current_time
from koupe.db.database import Database
from koupe.enums import Country, Language
from koupe.errors import ApiError
from koupe.mailer import SmtpMailer
from koupe.moderation import moderators
from koupe.notifications.relay import create_push_gateway
from koupe.operations import backups, recovery
from koupe.operations.logs import RequestLogMiddleware, configure_logging
from koupe.operations.migration import migrate_database, require_migrated_database
from koupe.operations.read_workers import run_read_workers
from koupe.operations.server import run_server
from koupe.operations.startup import (
    StartupError,
    load_settings,
    lock_data_directory,
    lock_schema,
)
from koupe.places.register import importer
from koupe.places.register.csv_rows import AddressFileError
from koupe.realtime.sockets import create_socket_server
from koupe.settings import Settings
from koupe.users.schemas import DisplayName, normalize_email

OPERATOR_ERRORS = (
    StartupError,
    backups.BackupError,
    AddressFileError,
    ApiError,
    OSError,
    DatabaseError,
    sqlite3.DatabaseError,
)

Port = Annotated[int, typer.Option(min=0, max=65535)]

app = typer.Typer(
    help="Koupé's API server. Its settings are KOUPE_* environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@contextmanager
def report_operator_errors() -> Iterator[None]:
    """Print OPERATOR_ERRORS without a traceback, and exit with status 1."""
    try:
        yield
    except OPERATOR_ERRORS as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error


@contextmanager
def prepare_command() -> Iterator[Settings]:
    """Load the settings, make new files private, and report errors."""
    previous_umask = os.umask(0o077)
    try:
        with report_operator_errors():
            yield load_settings()
    finally:
        os.umask(previous_umask)


@contextmanager
def prepare_exclusive_command() -> Iterator[Settings]:
    with prepare_command() as settings, lock_data_directory(settings):
        recovery.delete_restore_directories(settings)
        yield settings


def parse_display_name(value: str) -> str:
    return TypeAdapter(DisplayName).validate_python(value)


def warn_about_missing_files(settings: Settings, backup_path: Path) -> None:
    if missing_count := backups.count_missing_files(settings, backup_path):
        typer.echo(f"Warning: {backup_path} lacks {missing_count} uploaded files.", err=True)


@app.command("migrate")
def apply_migrations() -> None:
    """Create the database, or migrate its schema. All server processes must be stopped."""
    with prepare_exclusive_command() as settings, lock_schema(settings, is_exclusive=True):
        migrate_database(settings)
        typer.echo(f"{settings.database_path} is up to date.")


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: Port = 8000) -> None:
    """Serve the API over plain HTTP, for a proxy that terminates TLS."""
    with prepare_exclusive_command() as settings:
        require_migrated_database(settings)
        configure_logging(settings.log_level)
        asyncio.run(recovery.finish_interrupted_erasures(settings))
        socket_server = create_socket_server()
        api = create_app(
            settings=settings,
            mailer=SmtpMailer(settings),
            socket_server=socket_server,
            push_gateway=create_push_gateway(settings, socket_server),
            clock=get_current_time,
        )
        proxies = [str(settings.trusted_proxy)]
        run_server(RequestLogMiddleware(api), host=host, port=port, trusted_proxies=proxies)


@app.command()
def serve_reads(
    worker_count: Annotated[int, typer.Option("--workers", min=1)] = 3,
    host: str = "127.0.0.1",
    port: Port = 8001,
) -> None:
    """Serve the API's GET requests from read-only processes, beside `koupe serve`."""

    def build_app() -> ASGIApp:
        api = create_read_app(
            settings=settings,
            mailer=SmtpMailer(settings),
            push_gateway=create_push_gateway(settings, create_socket_server()),
            clock=get_current_time,
        )
        return RequestLogMiddleware(api)

    with prepare_command() as settings:
        require_migrated_database(settings)
        configure_logging(settings.log_level)
        exit_code = run_read_workers(
            settings, build_app, worker_count=worker_count, host=host, port=port
        )
    raise typer.Exit(exit_code)


@app.command()
def create_moderator(
    email: Annotated[str, typer.Option(parser=normalize_email, metavar="ADDRESS")],
    name: Annotated[str, typer.Option(parser=parse_display_name, metavar="TEXT")],
    country: Country = Country.GR,
    language: Language = Language.EN,
) -> None:
    """Create a moderator, who then signs in to the app with an email code."""
    with prepare_command() as settings:
        require_migrated_database(settings)
        with closing(Database(settings, get_current_time)) as database:
            asyncio.run(
                database.run_write_transaction(
                    moderators.create_moderator,
                    email=email,
                    display_name=name,
                    country=country,
                    language=language,
                )
            )
        typer.echo(f"Created the moderator {email}.")


@app.command()
def import_addresses(file: Path) -> None:
    """Load the Dutch address register from a CSV or .csv.zst file. The server may be running."""
    with prepare_command() as settings:
        address_count = importer.import_addresses(file, settings.address_register_path)
        typer.echo(f"Imported {address_count:,} addresses into {settings.address_register_path}.")


@app.command()
def create_backup(
    output_directory: Path,
    retention_days: Annotated[int, typer.Option(min=1, max=backups.MAX_RETENTION_DAYS)] = 14,
) -> None:
    """Delete expired backups, then back up the database and uploads. The server may be running."""
    with prepare_command() as settings:
        now = get_current_time()
        # First, so that expired backups are deleted even when the new one fails.
        backups.prune_backups(output_directory, retention_days=retention_days, now=now)
        if not settings.database_path.exists():
            raise StartupError(f"KOUPE_DATA_DIRECTORY={settings.data_directory} has no database.")
        backup_path = backups.create_backup(settings, output_directory, now=now)
        # Again, since the first call kept the previous backup even if it had expired.
        backups.prune_backups(output_directory, retention_days=retention_days, now=now)
        warn_about_missing_files(settings, backup_path)
        typer.echo(backup_path)


@app.command()
def restore_backup(
    backup_path: Path,
    is_replacing: Annotated[
        bool, typer.Option("--replace", help="Delete the existing database and uploads.")
    ] = False,
) -> None:
    """Restore a backup into the data directory. All server processes must be stopped."""
    with prepare_exclusive_command() as settings, lock_schema(settings, is_exclusive=True):
        backups.restore_backup(settings, backup_path, is_replacing=is_replacing)
        warn_about_missing_files(settings, backup_path)
        typer.echo(f"Restored {backup_path} into {settings.data_directory}.")
