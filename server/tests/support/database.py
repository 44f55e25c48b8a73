"""Reads and writes the database directly, for what no route returns."""

import sqlite3
from contextlib import closing

from sqlalchemy import func, select


def list_rows(api, model, **filters):
    return api.run_transaction(
        lambda transaction: transaction.session.scalars(select(model).filter_by(**filters)).all()
    )


def count_rows(api, model):
    statement = select(func.count()).select_from(model)
    return api.run_transaction(lambda transaction: transaction.session.scalar(statement))


def load_row(api, model, row_id):
    return api.run_transaction(lambda transaction: transaction.session.get(model, row_id))


def execute_sql(settings, statement, *parameters):
    with closing(sqlite3.connect(settings.database_path)) as connection, connection:
        return connection.execute(statement, parameters).fetchall()
