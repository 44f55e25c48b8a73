"""User-facing text. Each feature keeps a `messages.toml` with one table for each key."""

import tomllib
from importlib import resources

from koupe.enums import Language


class MessageCatalog:
    def __init__(self, package: str) -> None:
        source = resources.files(package).joinpath("messages.toml").read_text(encoding="utf-8")
        self._messages: dict[str, dict[str, str]] = tomllib.loads(source)

    def __contains__(self, key: str) -> bool:
        return key in self._messages

    def translate(self, key: str, language: Language, /, **values: object) -> str:
        return self._messages[key][language].format(**values)
