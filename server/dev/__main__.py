"""The development server: `python -m dev --port 8000 --data-directory DIRECTORY`."""

import asyncio
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer

from dev.app import create_dev_app
from dev.clock import FakeClock, create_frozen_clock
from dev.database import prepare_database
from dev.demo.seed import DEMO_LOGINS, MODERATOR_EMAIL
from dev.settings import build_dev_settings
from koupe.clock import get_current_time
from koupe.enums import Language
from koupe.operations.server import run_server


def run_dev_server(
    port: int = 8000,
    host: str = "127.0.0.1",
    data_directory: Path = Path(".data"),
    demo_data: Annotated[
        bool, typer.Option(help="Seed an empty database with demo data, or only a moderator.")
    ] = True,
    demo_language: Annotated[
        Language,
        typer.Option(envvar="DEMO_LANGUAGE", help="The demo accounts' and Athens texts' language."),
    ] = Language.EN,
    start_time: Annotated[
        datetime | None,
        typer.Option(formats=["%Y-%m-%dT%H:%M:%S%z"], help="The clock's first instant."),
    ] = None,
    freeze_clock: Annotated[
        bool, typer.Option(help="Stop the clock at its first instant.")
    ] = False,
) -> None:
    """Serve the API with a mailer that prints sign-in codes and a recording push gateway."""
    settings = build_dev_settings(data_directory.resolve())
    clock = create_frozen_clock(get_current_time()) if freeze_clock else FakeClock()
    if start_time:
        clock.set_time(start_time)
    asyncio.run(
        prepare_database(
            settings, clock=clock, has_demo_data=demo_data, demo_language=demo_language
        )
    )
    print("Sign in with one of these addresses; its code is printed here.")
    for email in DEMO_LOGINS if demo_data else [MODERATOR_EMAIL]:
        print(f"  {email}")
    print(f"Serving the API on http://{host}:{port}", flush=True)
    run_server(create_dev_app(settings, clock), host=host, port=port)


if __name__ == "__main__":
    typer.run(run_dev_server)
