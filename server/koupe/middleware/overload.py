"""Returns 503 when a queue is full, and cancels reads whose client has disconnected."""

import asyncio

import anyio
from fastapi import Request
from fastapi.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from koupe.api.error_handlers import build_error_response
from koupe.db.database import Database
from koupe.errors import OverloadedError
from koupe.middleware.body_limits import is_upload
from koupe.middleware.keyed_queue import KeyedQueue

MAX_RUNNING_REQUESTS_PER_CALLER = 8
MAX_REQUESTS_PER_CALLER = 256
MAX_QUEUED_READS = 256
MAX_QUEUED_WRITES = 256
RETRY_AFTER_SECONDS = 2

# The event loop iterations from an end of stream that is already in the kernel to the cancellation.
# Without this delay, a connection that was closed in the listen backlog would still run its query.
DISCONNECT_LATENCY_ITERATIONS = 4

READ_METHODS = ("GET", "HEAD")


def build_overloaded_response() -> JSONResponse:
    return build_error_response(OverloadedError(), {"Retry-After": str(RETRY_AFTER_SECONDS)})


class OverloadMiddleware:
    """Rejects a request only before its route runs, so the client may repeat any method."""

    def __init__(self, app: ASGIApp, database: Database) -> None:
        self._app = app
        self._database = database
        self._caller_queue = KeyedQueue(
            max_running_count=MAX_RUNNING_REQUESTS_PER_CALLER, max_depth=MAX_REQUESTS_PER_CALLER
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # A long poll of Socket.IO is idle, and would hold its caller's slot for 25 s.
        if scope["type"] != "http" or scope["path"].startswith("/socket.io/"):
            await self._app(scope, receive, send)
            return
        try:
            if is_upload(scope):
                # UploadLimitMiddleware has queues of its own, since an upload is slow.
                await self._run_app(scope, receive, send)
            elif scope["method"] in READ_METHODS:
                await self._run_until_disconnect(scope, receive, send)
            else:
                await self._run_in_caller_queue(scope, receive, send)
        except OverloadedError:
            await build_overloaded_response()(scope, receive, send)

    async def _run_until_disconnect(self, scope: Scope, receive: Receive, send: Send) -> None:
        """Cancellation also removes a queued read transaction from the database's queue."""
        cancel_scope = anyio.CancelScope()

        async def cancel_on_disconnect() -> None:
            while (await receive())["type"] != "http.disconnect":
                pass
            cancel_scope.cancel()

        watcher = asyncio.create_task(cancel_on_disconnect())

        async def stop_watcher_and_send(message: Message) -> None:
            watcher.cancel()
            await send(message)

        try:
            with cancel_scope:
                for _ in range(DISCONNECT_LATENCY_ITERATIONS):
                    await asyncio.sleep(0)
                await self._run_in_caller_queue(scope, receive, stop_watcher_and_send)
        finally:
            watcher.cancel()

    async def _run_in_caller_queue(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with self._caller_queue.acquire_slot(_get_caller_key(Request(scope))):
            await self._run_app(scope, receive, send)

    async def _run_app(self, scope: Scope, receive: Receive, send: Send) -> None:
        if self._is_database_queue_full(scope["method"]):
            raise OverloadedError
        await self._app(scope, receive, send)

    def _is_database_queue_full(self, method: str) -> bool:
        if method in READ_METHODS:
            return self._database.pending_counts["read"] >= MAX_QUEUED_READS
        return self._database.pending_counts["write"] >= MAX_QUEUED_WRITES


def _get_caller_key(request: Request) -> str:
    """Return the bearer token, or else the IP address and path."""
    ip_address = request.client.host if request.client else ""
    return request.headers.get("Authorization") or f"{ip_address} {request.scope['path']}"
