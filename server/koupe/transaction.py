"""The unit of work that every service function receives."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from typing import Any, Literal, TypeVar, TypeVarTuple

from sqlalchemy import (
    JSON,
    ColumnElement,
    Connection,
    Delete,
    Insert,
    Select,
    SQLColumnExpression,
    String,
    Update,
    bindparam,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.orm import Session

from koupe.models import Base, UtcDateTime
from koupe.records import Model, build_record, compute_defaults, list_column_names
from koupe.settings import Settings
from koupe.statements import prepare_query, prepare_statement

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
    """A database transaction plus the side effects that happen only if it commits.

    The `fetch` methods bind NOW to `now`, and return a model as a read-only record. Frequent paths
    use them with `insert_row` and `update_row`; the rest may use the slower ORM through `session`.
    Each sees the other's changes.
    """

    connection: Connection
    now: datetime
    settings: Settings
    events: list[SocketEvent] = field(default_factory=list)
    revoked_session_ids: list[str] = field(default_factory=list)
    # The outbox jobs to wake.
    outbox_kinds: set[OutboxKind] = field(default_factory=set)
    # Called on the writer thread after the commit.
    commit_callbacks: list[Callable[[], None]] = field(default_factory=list)
    _session: Session | None = None

    def __post_init__(self) -> None:
        self._cursor = self.connection.connection.cursor()

    @property
    def session(self) -> Session:
        """Created on first use, since most reads need none."""
        if self._session is None:
            # The savepoint keeps a failed flush from rolling back the other writes of the group.
            self._session = Session(
                self.connection, join_transaction_mode="create_savepoint", expire_on_commit=False
            )
        return self._session

    def _flush_session(self) -> None:
        if self._session:
            self._session.flush()

    def save_session(self) -> None:
        """Flush the session and release its savepoint, which `close` would roll back."""
        if self._session:
            self._session.commit()

    def close(self) -> None:
        self._cursor.close()
        if self._session:
            self._session.close()

    def fetch_rows(
        self, statement: Select[*Columns], **parameters: object
    ) -> list[tuple[*Columns]]:
        self._flush_session()
        query = prepare_query(statement, self.connection.dialect)
        return query.fetch_rows(self._cursor, {"now": self.now, **parameters})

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
        self._flush_session()
        prepare_statement(statement, self.connection.dialect).execute(self._cursor, parameters)
        if self._session and not isinstance(statement, Insert):
            self._session.expire_all()
        return self._cursor.rowcount

    def insert_row(self, model: type[Model], /, **values: object) -> Model:
        """Return the new row as a record."""
        values = compute_defaults(model) | values
        record = build_record(model, values)
        self.execute(_build_insert(model), **values)
        return record

    def update_row(self, model: type[Base], row_id: str, /, **values: object) -> None:
        """Records of the row that were fetched earlier keep their old values."""
        self.execute(_build_update(model, *values), row_id=row_id, **values)

    def insert(self, row: Model) -> Model:
        """Insert `row` now, so that its id is set and later rows can refer to it."""
        self.session.add(row)
        self.session.flush()
        return row

    def emit(self, name: EventName, user_ids: Iterable[str], payload: dict[str, str]) -> None:
        self.events.append(SocketEvent(name, list(user_ids), payload))


@cache
def _build_insert(model: type[Base]) -> Insert:
    return insert(model).values({name: bindparam(name) for name in list_column_names(model)})


@cache
def _build_update(model: type[Base], *column_names: str) -> Update:
    [primary_key] = model.__table__.primary_key
    values: dict[str, object] = {name: bindparam(name) for name in column_names}
    return update(model).where(primary_key == bindparam("row_id")).values(values)
