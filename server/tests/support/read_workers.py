"""Runs `koupe serve-reads` as a child process."""

import json
import subprocess
import threading
from contextlib import contextmanager
from dataclasses import dataclass

import httpx

from tests.support.server_process import KOUPE_COMMAND, TIMEOUT_SECONDS, build_environment

WORKER_COUNT = 2


@dataclass
class ReadWorkers:
    process: subprocess.Popen
    client: httpx.Client

    def get(self, actor, path):
        return self.client.get(f"/v1{path}", headers={"Authorization": f"Bearer {actor.token}"})


def _wait_for_port(process):
    lines = []
    for line in process.stdout:
        lines.append(line)
        if sum("server_started" in entry for entry in lines) == WORKER_COUNT:
            return json.loads(line)["port"]
    raise AssertionError(f"The workers exited:\n{''.join(lines)}")


@contextmanager
def start_read_workers(settings):
    with subprocess.Popen(
        [KOUPE_COMMAND, "serve-reads", "--port", "0", "--workers", str(WORKER_COUNT)],
        env=build_environment(settings),
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        base_url = f"http://127.0.0.1:{_wait_for_port(process)}"
        # A full pipe would block the workers' request log.
        log_reader = threading.Thread(target=process.stdout.read)
        log_reader.start()
        try:
            with httpx.Client(
                base_url=base_url,
                timeout=TIMEOUT_SECONDS,
                trust_env=False,
                # Each request gets a new connection, and so either worker.
                limits=httpx.Limits(max_keepalive_connections=0),
            ) as client:
                yield ReadWorkers(process, client)
        finally:
            process.terminate()
            log_reader.join()
