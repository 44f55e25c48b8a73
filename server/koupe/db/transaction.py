"""The unit of work that every service function receives."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Literal, TypeVar, TypeVarTuple

from sqlalchemy import (
    JSON,
    ColumnElement,
    Delete,
    Insert,
    Select,
    SQLColumnExpression,
    String,
    Update,
    bindparam,
    func,
    select,
)
from sqlalchemy.orm import Session

from koupe.db.base import Base, UtcDateTime
from koupe.settings import Settings

Model = TypeVar("Model", bound=Base)
Value = TypeVar("Value")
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
OutboxKind = Literal["broadcast", "push", "email"]


def build_in_condition(
    column: SQLColumnExpression[str | None], parameter_name: str
) -> ColumnElement[bool]:
    """Unlike a plain IN, this is one statement for a list parameter of any length."""
    items = func.json_each(bindparam(parameter_name, type_=JSON)).table_valued("value")
    return column.in_(select(items.c.value))


@dataclass(frozen=True)
class SocketEvent:
    """Carries ids only: the app refetches, so authorisation stays in the HTTP routes."""

    name: EventName
    user_ids: list[str]
    payload: dict[str, str]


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

    def fetch_rows(
        self, statement: Select[*Columns], **parameters: object
    ) -> list[tuple[*Columns]]:
        return list(self.session.execute(statement, {"now": self.now, **parameters}))

    def fetch_first_row(
        self, statement: Select[*Columns], **parameters: object
    ) -> tuple[*Columns] | None:
        rows = self.fetch_rows(statement, **parameters)
        return rows[0] if rows else None

    def fetch_values(self, statement: Select[Value], **parameters: object) -> list[Value]:
        return [value for (value,) in self.fetch_rows(statement, **parameters)]

    def fetch_first_value(self, statement: Select[Value], **parameters: object) -> Value | None:
        rows = self.fetch_rows(statement, **parameters)
        return rows[0][0] if rows else None

    def fetch_only_value(self, statement: Select[Value], **parameters: object) -> Value:
        [(value,)] = self.fetch_rows(statement, **parameters)
        return value

    def execute(self, statement: Insert | Update | Delete, **parameters: object) -> int:
        """Return the changed row count."""
        self.session.flush()
        row_count = self.session.connection().execute(statement, parameters).rowcount
        if not isinstance(statement, Insert):
            self.session.expire_all()
        return row_count

    def insert_row(self, model: type[Model], /, **values: object) -> Model:
        return self.insert(model(**values))

    def update_row(self, model: type[Base], row_id: str, /, **values: object) -> None:
        row = self.session.get_one(model, row_id)
        for name, value in values.items():
            setattr(row, name, value)

    def insert(self, row: Model) -> Model:
        """Insert `row` now, so that its id is set and later rows can refer to it."""
        self.session.add(row)
        self.session.flush()
        return row

    def emit(self, name: EventName, user_ids: Iterable[str], payload: dict[str, str]) -> None:
        self.events.append(SocketEvent(name, list(user_ids), payload))
