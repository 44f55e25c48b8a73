"""The unit of work that every service function receives."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Literal, TypeVar, TypeVarTuple

from sqlalchemy import Insert, Result, Select, String, bindparam
from sqlalchemy.orm import Session

from koupe.models import Base, UtcDateTime
from koupe.settings import Settings

Model = TypeVar("Model", bound=Base)
Columns = TypeVarTuple("Columns")

# Building a statement costs more than running it, so the frequent ones are built once, around
# parameters such as these. NOW is typed Any, so that a hybrid method accepts it as a datetime.
NOW: Any = bindparam("now", type_=UtcDateTime)
USER_ID = bindparam("user_id", type_=String)

EventName = Literal[
    "request:new",
    "request:changed",
    "offer:new",
    "offer:changed",
    "appointment:new",
    "appointment:changed",
    "appointment:cancelled",
    "profile:changed",
    "notification:new",
    "moderation:changed",
]


@dataclass(frozen=True)
class SocketEvent:
    """Carries ids only: the app refetches, so authorisation stays in the HTTP routes."""

    name: EventName
    user_ids: list[str]
    payload: dict[str, str]


@dataclass
class Transaction:
    """A database session plus the side effects that happen only if it commits."""

    session: Session
    now: datetime
    settings: Settings
    events: list[SocketEvent] = field(default_factory=list)
    revoked_session_ids: list[str] = field(default_factory=list)
    has_outbox_work: bool = False
    # Called on the writer thread after the commit.
    commit_callbacks: list[Callable[[], None]] = field(default_factory=list)

    def query(self, statement: Select[*Columns], **parameters: object) -> Result[*Columns]:
        """Run `statement` with `parameters`, and with this transaction's time as NOW."""
        return self.session.execute(statement, {"now": self.now, **parameters})

    def execute_insert(self, statement: Insert, **parameters: object) -> int:
        """Return the inserted row count. Unlike `insert`, this does not flush the session."""
        return self.session.connection().execute(statement, parameters).rowcount

    def insert(self, row: Model) -> Model:
        """Insert `row` now, so that its id is set and later rows can refer to it."""
        self.session.add(row)
        self.session.flush()
        return row

    def emit(self, name: EventName, user_ids: Iterable[str], payload: dict[str, str]) -> None:
        self.events.append(SocketEvent(name, list(user_ids), payload))
