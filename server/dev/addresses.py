"""`koupe import-addresses` for the development server: `python -m dev.addresses FILE`."""

from pathlib import Path

import typer

from dev.settings import build_dev_settings
from koupe.cli import report_operator_errors
from koupe.places.register.importer import import_addresses


def import_dev_addresses(file: Path, data_directory: Path = Path(".data")) -> None:
    """Load the Dutch address register. The development server may be running."""
    register_path = build_dev_settings(data_directory).address_register_path
    with report_operator_errors():
        typer.echo(f"Imported {import_addresses(file, register_path):,} addresses.")


if __name__ == "__main__":
    typer.run(import_dev_addresses)
