"""A loopback HTTP server that answers `POST /api/push` as a gorush relay in sync mode does."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

MAX_NOTIFICATIONS_PER_CALL = 100


class RelayServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self, port):
        super().__init__(("127.0.0.1", port), RelayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.messages = []
        self.errors_by_token = {}
        self.enabled_platforms = {1, 2}
        # Replaces the usual (status, body).
        self.response_override = None

    def handle_push(self, messages):
        if len(messages) > MAX_NOTIFICATIONS_PER_CALL:
            return 400, {"code": 400, "message": "too many notifications"}
        accepted = [item for item in messages if item["platform"] in self.enabled_platforms]
        self.messages += accepted
        logs = [
            {"type": "failed-push", "notif_id": item["notif_id"], "token": "***", "error": error}
            for item in accepted
            if (error := self.errors_by_token.get(item["tokens"][0]))
        ]
        return 200, {"success": "ok", "counts": len(accepted), "logs": logs}


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.path != "/api/push":
            self.send_error(404)
            return
        relay = self.server
        status, body = relay.response_override or relay.handle_push(request_body["notifications"])
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_request(self, *_arguments):
        """The base class writes each request to standard error."""


@contextmanager
def start_push_relay(port=0):
    with RelayServer(port) as relay:
        threading.Thread(target=relay.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield relay
        finally:
            relay.shutdown()
