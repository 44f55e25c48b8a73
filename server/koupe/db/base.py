"""The declarative base and the column types that every feature's models use."""

import enum
import uuid
from datetime import UTC, datetime
from typing import Annotated

from sqlalchemy import JSON, DateTime, Dialect, Enum, ForeignKey, MetaData, TypeDecorator
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

# A locality's name, keyed by language.
Locality = dict[str, str]


class UtcDateTime(TypeDecorator[datetime]):
    """Stores and returns UTC, because SQLite has no type that keeps an offset."""

    impl = DateTime
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        # Several times as fast as `replace(tzinfo=UTC)`; a page converts about 100 values.
        return value and datetime.combine(value, value.time(), UTC)


def generate_id() -> str:
    return str(uuid.uuid4())


PrimaryKey = Annotated[str, mapped_column(primary_key=True, default=generate_id)]
UserId = Annotated[str, mapped_column(ForeignKey("users.id"))]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            datetime: UtcDateTime,
            enum.Enum: Enum(
                enum.Enum,
                native_enum=False,
                length=40,
                values_callable=lambda members: [member.value for member in members],
            ),
            Locality: JSON(none_as_null=True),
            list[str]: JSON,
        },
    )
