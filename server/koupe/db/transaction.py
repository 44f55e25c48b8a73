"""The unit of work that every service function receives."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal, TypeVar

from sqlalchemy.orm import Session

from koupe.db.base import Base
from koupe.db.events import EventName, SocketEvent
from koupe.settings import Settings

Model = TypeVar("Model", bound=Base)


OutboxKind = Literal["broadcast", "push", "email", "deactivation"]


@dataclass
class Transaction:
    """A database transaction plus the side effects that happen only if it commits."""

    session: Session
    now: datetime
    settings: Settings
    events: list[SocketEvent] = field(default_factory=list)
    revoked_session_ids: list[str] = field(default_factory=list)
    # The outbox jobs to wake.
    outbox_kinds: set[OutboxKind] = field(default_factory=set)
    # Called on the writer thread after the commit.
    commit_callbacks: list[Callable[[], None]] = field(default_factory=list)

    def insert(self, row: Model) -> Model:
        """Insert `row` now, so that its id is set and later rows can refer to it."""
        self.session.add(row)
        self.session.flush()
        return row

    def emit(self, name: EventName, user_ids: Iterable[str], payload: dict[str, str]) -> None:
        self.events.append(SocketEvent(name, list(user_ids), payload))
