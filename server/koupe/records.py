"""Read-only records, which are much cheaper to load and read than the ORM's objects.

A record is a named tuple with a model's columns, methods and properties. It is typed as the model,
so that one function serves both, but assigning to it raises AttributeError.
"""

from collections import namedtuple
from collections.abc import Callable, Mapping, Sequence
from functools import cache
from types import FunctionType
from typing import Any, TypeVar, cast

from sqlalchemy.ext.hybrid import hybrid_method

from koupe.models import Base

Model = TypeVar("Model", bound=Base)

# mypy accepts only literal field names in a direct call.
_create_tuple_class: Callable[[str, list[str]], type] = namedtuple


class RecordReader:
    """Builds a record of `model` from the columns of a row that begin at `start_index`."""

    def __init__(self, model: type[Base], *, start_index: int) -> None:
        self._record_class = _build_record_class(model)
        self._columns = slice(start_index, start_index + len(list_column_names(model)))

    def __call__(self, row: Sequence[object]) -> object:
        values = row[self._columns]
        # A model's first column is its primary key, which is null after an unmatched outer join.
        return None if values[0] is None else tuple.__new__(self._record_class, values)


def build_record(model: type[Model], values: Mapping[str, object]) -> Model:
    record_class: Callable[..., object] = _build_record_class(model)
    return cast(Model, record_class(**values))


def compute_defaults(model: type[Base]) -> dict[str, object]:
    """Return each column's default, or None if it has none."""
    return {
        name: default and (default.arg(None) if default.is_callable else default.arg)
        for name, default in _get_column_defaults(model).items()
    }


@cache
def _get_column_defaults(model: type[Base]) -> dict[str, Any]:
    return {column.key: column.default for column in model.__table__.columns}


def list_column_names(model: type[Base]) -> list[str]:
    return model.__table__.columns.keys()


@cache
def _build_record_class(model: type[Base]) -> type[tuple[object, ...]]:
    methods = {
        name: member
        for name, member in vars(model).items()
        if isinstance(member, FunctionType | property | hybrid_method) and name != "__init__"
    }
    columns = _create_tuple_class(model.__name__, list_column_names(model))
    return type(f"{model.__name__}Record", (columns,), {**methods, "__slots__": ()})
