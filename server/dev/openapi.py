"""Writes `openapi.json`, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.mailer import FakeMailer
from dev.settings import build_dev_settings
from koupe.app import create_app
from koupe.clock import get_current_time

SERVER_DIRECTORY = Path(__file__).parent.parent


def write_openapi_file() -> None:
    settings = build_dev_settings(SERVER_DIRECTORY / ".data")
    app = create_app(settings=settings, mailer=FakeMailer(), clock=get_current_time)
    document = json.dumps(app.openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi_file()
