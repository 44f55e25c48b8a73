"""Saves an application's state, so that many cases can start from data that is built once."""

import sqlite3
from contextlib import closing, contextmanager

from koupe.db.base import Base


class Snapshot:
    """The database, the uploaded files and the clock of `api` at the time of construction."""

    def __init__(self, api):
        self._api = api
        self._time = api.clock()
        self._rows = self._read_rows()
        self._files = {path: path.read_bytes() for path in self._list_file_paths()}
        self._database = sqlite3.connect(":memory:")
        with self._connect() as connection:
            connection.backup(self._database)

    def has_changes(self):
        return self._read_rows() != self._rows or self._list_file_paths() != set(self._files)

    def restore(self):
        self._api.clock.set_time(self._time)
        if not self.has_changes():
            return
        with self._connect() as connection:
            self._database.backup(connection)
        for path in self._list_file_paths() - set(self._files):
            path.unlink()
        for path, content in self._files.items():
            if not path.exists():
                path.write_bytes(content)

    def close(self):
        self._database.close()

    @contextmanager
    def _connect(self):
        with closing(self._api.context.database.write_engine.raw_connection()) as connection:
            yield connection.driver_connection

    def _read_rows(self):
        with self._connect() as connection:
            return {
                table_name: connection.execute(f"SELECT * FROM {table_name}").fetchall()
                for table_name in Base.metadata.tables
            }

    def _list_file_paths(self):
        return set(self._api.context.settings.upload_directory.glob("*/*"))
