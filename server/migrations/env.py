"""Alembic's entry point. From the command line, pass `-x database_url=sqlite:///PATH`."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import create_engine, event

import koupe.app  # noqa: F401 (registers every model)
from koupe.db.base import Base, UtcDateTime


def render_item(kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Keep migrations free of imports from the application, which changes after them."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


def run_migrations() -> None:
    options = context.config.attributes | context.get_x_argument(as_dictionary=True)
    # Foreign keys stay off, because batch mode drops and recreates referenced tables.
    engine = create_engine(options["database_url"], connect_args={"isolation_level": None})
    event.listen(engine, "begin", lambda connection: connection.exec_driver_sql("BEGIN IMMEDIATE"))
    with engine.begin() as connection:
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            render_item=render_item,
        )
        context.run_migrations()
    engine.dispose()


run_migrations()
