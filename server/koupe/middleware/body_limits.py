"""Limits the size of request bodies."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from koupe.errors import BodyTooLargeError
from koupe.uploads.router import MAX_UPLOAD_BYTES

UPLOAD_PATH = "/v1/uploads"
MAX_BODY_BYTES = 64 * 1024
# Leaves room for the multipart framing; the route checks the file's exact size.
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_BYTES + MAX_BODY_BYTES


def is_upload(scope: Scope) -> bool:
    return (scope.get("method"), scope.get("path")) == ("POST", UPLOAD_PATH)


class BodyLimitMiddleware:
    """Starlette's own limit responds in plain text, which the app cannot translate."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload(scope) else MAX_BODY_BYTES
            receive = _limit_body(scope, receive, max_bytes)
        await self._app(scope, receive, send)


def _limit_body(scope: Scope, receive: Receive, max_bytes: int) -> Receive:
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        _check_size(int(Headers(scope=scope).get("Content-Length", 0)), max_bytes)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        _check_size(received_bytes, max_bytes)
        return message

    return receive_within_limit


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI reports any other exception from reading a body as a parsing failure.
        raise HTTPException(
            BodyTooLargeError.status_code, f"The body exceeds the limit of {max_bytes} bytes."
        )
