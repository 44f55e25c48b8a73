"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, SQLColumnExpression, bindparam, tuple_

from koupe.api.schemas import Id, Instant
from koupe.db.transaction import Transaction
from koupe.errors import InvalidInputError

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


class PagedQuery:
    """The statements for the first and the later pages. `sort_key` must end in a unique column."""

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        *,
        sort_key: Sequence[SQLColumnExpression[Any]],
        is_descending: bool = True,
    ) -> None:
        key = tuple_(*sort_key)
        self._key_parameters = [
            bindparam(f"key_{index}", type_=column.type) for index, column in enumerate(key.clauses)
        ]
        last_key = tuple_(*self._key_parameters)
        ordering = [column.desc() if is_descending else column.asc() for column in sort_key]
        self._first_page = (
            statement.add_columns(*sort_key).order_by(*ordering).limit(bindparam("row_limit"))
        )
        self._later_page = self._first_page.where(
            key < last_key if is_descending else key > last_key
        )

    def fetch_page(
        self, transaction: Transaction, page: PageParameters, **parameters: object
    ) -> tuple[list[tuple[Any, ...]], str | None]:
        """Return one page of rows and the next cursor."""
        statement, key_length = self._first_page, len(self._key_parameters)
        if page.cursor:
            statement = self._later_page
            parameters |= self._decode_cursor(page.cursor)
        rows = transaction.fetch_rows(statement, row_limit=page.limit + 1, **parameters)
        has_next_page = len(rows) > page.limit
        next_cursor = _encode_cursor(rows[page.limit - 1][-key_length:]) if has_next_page else None
        return [row[:-key_length] for row in rows[: page.limit]], next_cursor

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        try:
            values = from_json(base64.urlsafe_b64decode(cursor))
            return {
                parameter.key: KEY_ADAPTERS[parameter.type.python_type].validate_python(value)
                for parameter, value in zip(self._key_parameters, values, strict=True)
            }
        except (ValueError, TypeError) as error:
            raise InvalidInputError({"cursor": "invalid"}) from error


def _encode_cursor(key: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(key))).decode()
