"""Runs `koupe serve` as a child process, with a loopback SMTP server and push relay."""

import asyncio
import json
import subprocess
import sys
import threading
from contextlib import closing, contextmanager
from pathlib import Path

import httpx

from koupe.clock import get_current_time
from koupe.db.database import Database
from koupe.operations.migration import migrate_database
from tests.support.api import build_test_settings
from tests.support.push_relay import start_push_relay
from tests.support.smtp_server import start_smtp_server

KOUPE_COMMAND = Path(sys.executable).with_name("koupe")
TIMEOUT_SECONDS = 60


def build_environment(settings):
    """Return the KOUPE_* variables that produce `settings`."""
    values = settings.model_dump(exclude_unset=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    return {f"KOUPE_{name.upper()}": str(value) for name, value in values.items()}


class ServerProcess:
    """Has the `client` and `run_transaction` that the factories need. It uses the real clock."""

    def __init__(self, settings, smtp_server, relay):
        self.settings = settings
        self.smtp_server = smtp_server
        self.relay = relay
        self.client = httpx.Client(timeout=TIMEOUT_SECONDS, trust_env=False)
        self.log_lines = []

    def start(self):
        self.process = subprocess.Popen(
            [KOUPE_COMMAND, "serve", "--port", "0"],
            env=build_environment(self.settings),
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
        for line in self.process.stdout:
            self.log_lines.append(line)
            if "server_started" in line:
                self.client.base_url = f"http://127.0.0.1:{json.loads(line)['port']}"
                self._log_reader = threading.Thread(target=self._read_log)
                self._log_reader.start()
                return
        raise AssertionError(f"The server exited:\n{''.join(self.log_lines)}")

    def kill(self):
        self.process.kill()
        self.process.wait()
        self._log_reader.join()

    def list_log_entries(self, **fields):
        entries = [json.loads(line) for line in self.log_lines]
        return [entry for entry in entries if fields.items() <= entry.items()]

    def run_transaction(self, function, *args, **kwargs):
        with closing(Database(self.settings, get_current_time)) as database:
            return asyncio.run(database.run_write_transaction(function, *args, **kwargs))

    def _read_log(self):
        with self.process.stdout as stream:
            for line in stream:
                self.log_lines.append(line)


@contextmanager
def start_server_process(data_directory, **setting_overrides):
    with start_smtp_server() as smtp_server, start_push_relay() as relay:
        settings = build_test_settings(
            data_directory,
            smtp_host="127.0.0.1",
            smtp_port=smtp_server.port,
            smtp_security="none",
            push_relay_url=relay.url,
            **setting_overrides,
        )
        migrate_database(settings)
        server = ServerProcess(settings, smtp_server, relay)
        server.start()
        with server.client:
            try:
                yield server
            finally:
                server.kill()
