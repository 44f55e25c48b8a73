"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.orm import Session

from koupe.errors import InvalidInputError
from koupe.schemas import Id, Instant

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
    session: Session,
    statement: Select[*tuple[Any, ...]],
    *,
    page: PageParameters,
    sort_key: Sequence[SQLColumnExpression[Any]],
    is_descending: bool = True,
) -> tuple[list[tuple[Any, ...]], str | None]:
    """Return one page of rows and the next cursor. `sort_key` must end in a unique column."""
    key_length = len(sort_key)
    if page.cursor:
        key, last_key = tuple_(*sort_key), _decode_cursor(page.cursor, sort_key)
        statement = statement.where(key < last_key if is_descending else key > last_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_key]
    rows = session.execute(
        statement.add_columns(*sort_key).order_by(*ordering).limit(page.limit + 1)
    ).all()
    has_next_page = len(rows) > page.limit
    next_cursor = _encode_cursor(rows[page.limit - 1][-key_length:]) if has_next_page else None
    return [tuple(row[:-key_length]) for row in rows[: page.limit]], next_cursor


def _encode_cursor(key: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(key))).decode()


def _decode_cursor(cursor: str, sort_key: Sequence[SQLColumnExpression[Any]]) -> tuple[object, ...]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            KEY_ADAPTERS[column.type.python_type].validate_python(value)
            for column, value in zip(tuple_(*sort_key).clauses, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidInputError({"cursor": "invalid"}) from error
