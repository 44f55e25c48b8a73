"""Runs a statement that SQLAlchemy has compiled once directly on the driver's cursor.

`Connection.execute` spends more on its cache key, context and result than SQLite does on a query.
"""

from collections.abc import Callable, Mapping
from functools import cache, lru_cache
from operator import itemgetter
from typing import Any

from sqlalchemy import ClauseElement, Dialect, Enum, Select
from sqlalchemy.engine.interfaces import DBAPICursor
from sqlalchemy.sql.compiler import SQLCompiler
from sqlalchemy.types import TypeEngine

from koupe.records import RecordReader, list_column_names

# More than the server has statements, and a bound on those that a caller builds for one use.
CACHED_STATEMENT_COUNT = 512

AnySelect = Select[*tuple[Any, ...]]
Converter = Callable[[Any], object]


class PreparedStatement:
    """Does not apply a column's `default`, or expand an IN list: use `build_in_condition`."""

    def __init__(self, statement: ClauseElement, dialect: Dialect) -> None:
        compiled = statement.compile(dialect=dialect)
        assert isinstance(compiled, SQLCompiler)
        self._sql = str(compiled)
        self._constants: list[object] = []
        self._parameters: list[tuple[int, str, Converter]] = []
        for index, name in enumerate(compiled.positiontup or ()):
            parameter = compiled.binds[name]
            convert = parameter.type.dialect_impl(dialect).bind_processor(dialect) or _keep_value
            self._constants.append(None if parameter.required else convert(parameter.value))
            if parameter.required:
                self._parameters.append((index, name, convert))

    def execute(self, cursor: DBAPICursor, parameters: Mapping[str, object]) -> None:
        values = self._constants.copy()
        for index, name, convert in self._parameters:
            values[index] = convert(parameters[name])
        cursor.execute(self._sql, values)


class PreparedQuery:
    def __init__(self, statement: AnySelect, dialect: Dialect) -> None:
        columns: list[Any] = []
        self._readers: list[Converter] = []
        for item in statement.column_descriptions:
            if item["expr"] is item.get("entity"):
                self._readers.append(RecordReader(item["type"], start_index=len(columns)))
                columns += [getattr(item["expr"], name) for name in list_column_names(item["type"])]
            else:
                self._readers.append(itemgetter(len(columns)))
                columns.append(item["expr"])
        self._statement = PreparedStatement(statement.with_only_columns(*columns), dialect)
        self._converters = [
            (index, convert)
            for index, column in enumerate(columns)
            if (convert := _build_result_converter(column.type, dialect))
        ]

    def fetch_rows(self, cursor: DBAPICursor, parameters: Mapping[str, object]) -> list[Any]:
        """Return a tuple for each row, with a record for each model that the statement selects."""
        self._statement.execute(cursor, parameters)
        rows = [list(row) for row in cursor.fetchall()]
        for row in rows:
            for index, convert in self._converters:
                if row[index] is not None:
                    row[index] = convert(row[index])
        return list(zip(*[map(read, rows) for read in self._readers], strict=True))


prepare_statement = lru_cache(CACHED_STATEMENT_COUNT)(PreparedStatement)
prepare_query = lru_cache(CACHED_STATEMENT_COUNT)(PreparedQuery)


def _build_result_converter(column_type: TypeEngine[Any], dialect: Dialect) -> Converter | None:
    convert = column_type.dialect_impl(dialect).result_processor(dialect, None)
    return cache(convert) if convert and isinstance(column_type, Enum) else convert


def _keep_value(value: object) -> object:
    return value
