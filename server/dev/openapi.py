"""Writes `openapi.json`, from which the app's API client is generated."""

import json
from pathlib import Path
from typing import get_args

from dev.app import create_dev_app
from dev.settings import build_dev_settings
from koupe.db.events import EventName, list_payload_keys

SERVER_DIRECTORY = Path(__file__).parent.parent


def write_openapi_file() -> None:
    app = create_dev_app(build_dev_settings(SERVER_DIRECTORY / ".data"))
    events = {name: list_payload_keys(name) for name in get_args(EventName)}
    document = app.openapi() | {"x-socket-events": events}
    text = json.dumps(document, indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(text + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi_file()
