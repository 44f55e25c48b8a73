"""A loopback stand-in for gorush in sync mode, with the limits of deploy/gorush.yml.

As in gorush, a fixed pool of workers sends one message each at a time, and an accepted message is
sent even if its caller has disconnected.
"""

import json
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path

import yaml

CONFIGURATION = yaml.safe_load((Path(__file__).parents[3] / "deploy/gorush.yml").read_text())


class RelayServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self, port, workers, provider_latency_seconds):
        super().__init__(("127.0.0.1", port), RelayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.workers = workers
        self.provider_latency_seconds = provider_latency_seconds
        # The messages that reached the provider.
        self.messages = []
        self.errors_by_token = {}
        self.enabled_platforms = {1, 2}
        # Replaces the usual (status, body).
        self.response_override = None
        # When set, the response's body is written one byte at a time.
        self.byte_delay_seconds = 0

    def handle_push(self, messages):
        if len(messages) > CONFIGURATION["core"]["max_notification"]:
            return 400, {"code": 400, "message": "too many notifications"}
        accepted = [item for item in messages if item["platform"] in self.enabled_platforms]
        logs = [entry for entry in self.workers.map(self._send_to_provider, accepted) if entry]
        # gorush counts a topic as a further target.
        target_count = sum(len(item["tokens"]) + ("topic" in item) for item in accepted)
        return 200, {"success": "ok", "counts": target_count, "logs": logs}

    def _send_to_provider(self, message):
        """Return the log entry of a failure, or None."""
        time.sleep(self.provider_latency_seconds)
        self.messages.append(message)
        error = self.errors_by_token.get(message["tokens"][0])
        entry = {"type": "failed-push", "notif_id": message["notif_id"], "token": "***"}
        return entry | {"error": error} if error else None


class RelayHandler(BaseHTTPRequestHandler):
    def handle(self):
        # The caller may time out, or be killed in the middle of its request's body.
        with suppress(ConnectionError, json.JSONDecodeError):
            super().handle()

    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.path != "/api/push":
            self.send_error(404)
            return
        relay = self.server
        status, body = relay.response_override or relay.handle_push(request_body["notifications"])
        self.send_response(status)
        self.end_headers()
        content = json.dumps(body).encode()
        chunk_size = 1 if relay.byte_delay_seconds else len(content)
        for start in range(0, len(content), chunk_size):
            time.sleep(relay.byte_delay_seconds)
            self.wfile.write(content[start : start + chunk_size])

    def log_request(self, *_arguments):
        """The base class writes each request to standard error."""


@contextmanager
def start_push_relay(port=0, *, provider_latency_seconds=0.001):
    with (
        ThreadPoolExecutor(CONFIGURATION["core"]["worker_num"]) as workers,
        RelayServer(port, workers, provider_latency_seconds) as relay,
    ):
        threading.Thread(target=relay.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield relay
        finally:
            relay.shutdown()
