"""Bounds what a caller can make the server read."""

from fastapi import Request
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from koupe.api.error_handlers import build_error_response
from koupe.auth.dependencies import RoleBearer
from koupe.enums import Role
from koupe.errors import ApiError, BodyTooLargeError
from koupe.uploads.router import MAX_UPLOAD_BYTES
from koupe.uploads.service import check_upload_quota

UPLOAD_PATH = "/v1/uploads"
MAX_BODY_BYTES = 64 * 1024
# Leaves room for the multipart framing; the route checks the file's exact size.
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_BYTES + MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text, which the app cannot translate."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
        elif scope["method"] == "POST" and scope["path"] == UPLOAD_PATH:
            await self._handle_upload(scope, receive, send)
        else:
            await self._app(scope, _limit_body(scope, receive, MAX_BODY_BYTES), send)

    async def _handle_upload(self, scope: Scope, receive: Receive, send: Send) -> None:
        """Authorise the caller here, because FastAPI reads a body before any dependency runs."""
        try:
            await _authorize_upload(Request(scope))
        except ApiError as error:
            await build_error_response(error)(scope, receive, send)
        else:
            await self._app(scope, _limit_body(scope, receive, MAX_UPLOAD_BODY_BYTES), send)


async def _authorize_upload(request: Request) -> None:
    caller = await RoleBearer(Role.CLIENT, Role.PROFESSIONAL)(request)
    await caller.run_read_transaction(check_upload_quota)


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
