"""Rejects calls from an app that is older than the setting `min_app_version`."""

import re

from fastapi import Request

from koupe.errors import UpdateRequiredError
from koupe.settings import APP_VERSION_PATTERN, Settings

VERSION_HEADER = "Koupe-App-Version"


def parse_version(version: str) -> tuple[int, ...]:
    return tuple(map(int, version.split(".")))


def require_supported_version(request: Request, settings: Settings) -> None:
    """A caller that states no version, such as a script, is accepted."""
    min_version = settings.min_app_version
    version = request.headers.get(VERSION_HEADER, "")
    if (
        min_version
        and re.fullmatch(APP_VERSION_PATTERN, version)
        and parse_version(version) < parse_version(min_version)
    ):
        raise UpdateRequiredError(f"{VERSION_HEADER} {version} is below {min_version}.")
