"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, TypeVarTuple

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, tuple_

from koupe.api.schemas import Id, Instant
from koupe.db.transaction import Transaction
from koupe.errors import InvalidInputError

Columns = TypeVarTuple("Columns")

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

KEY_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(Instant),
    str: TypeAdapter(Id),
    int: TypeAdapter(Annotated[int, Field(ge=0, le=2**31)]),
}


@dataclass(frozen=True)
class PageParameters:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def _parse_page_parameters(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageParameters:
    return PageParameters(cursor, limit)


PageQuery = Annotated[PageParameters, Depends(_parse_page_parameters)]


def fetch_page(
    transaction: Transaction,
    statement: Select[*Columns],
    page: PageParameters,
    *,
    sort_key: Sequence[SQLColumnExpression[Any]],
    is_descending: bool = True,
) -> tuple[list[tuple[*Columns]], str | None]:
    """Return one page of rows and the next cursor. `sort_key` must end in a unique column."""
    statement = statement.where(
        *list_cursor_conditions(page, sort_key, is_descending=is_descending)
    )
    ordering = [column.desc() if is_descending else column.asc() for column in sort_key]
    rows = transaction.session.execute(
        statement.add_columns(*sort_key).order_by(*ordering).limit(page.limit + 1)
    ).all()
    key_length = len(sort_key)
    has_next_page = len(rows) > page.limit
    next_cursor = _encode_cursor(rows[page.limit - 1][-key_length:]) if has_next_page else None
    return [row[:-key_length] for row in rows[: page.limit]], next_cursor


def list_cursor_conditions(
    page: PageParameters,
    sort_key: Sequence[SQLColumnExpression[Any]],
    *,
    is_descending: bool = True,
) -> list[ColumnElement[bool]]:
    """Return the condition that a row follows `page.cursor`, or none for the first page."""
    if not page.cursor:
        return []
    key = tuple_(*sort_key)
    last_key = _decode_cursor(page.cursor, [column.type.python_type for column in key.clauses])
    return [key < last_key if is_descending else key > last_key]


def _decode_cursor(cursor: str, key_types: Sequence[type]) -> tuple[object, ...]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            KEY_ADAPTERS[key_type].validate_python(value)
            for key_type, value in zip(key_types, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidInputError({"cursor": "invalid"}) from error


def _encode_cursor(key: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(key))).decode()
