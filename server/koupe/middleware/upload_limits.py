"""Authorises, counts and queues an upload before its body is read.

This is middleware because FastAPI reads a body before any dependency runs.
"""

import anyio
from fastapi import Request
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from koupe.api.error_handlers import build_error_response
from koupe.auth.dependencies import RoleBearer
from koupe.enums import Role
from koupe.errors import ApiError, OverloadedError, RequestTimeoutError
from koupe.middleware.body_limits import is_upload
from koupe.middleware.keyed_queue import KeyedQueue
from koupe.uploads import limits

MAX_RUNNING_UPLOADS = 24
MAX_RUNNING_UPLOADS_PER_ACCOUNT = 3
MAX_UPLOADS_PER_ACCOUNT = 24
# Frees the slot of a client that sends slowly or not at all.
BODY_TIMEOUT_SECONDS = 120


class UploadLimitMiddleware:
    """Raises OverloadedError, which the enclosing OverloadMiddleware turns into a response."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._account_queue = KeyedQueue(
            max_running_count=MAX_RUNNING_UPLOADS_PER_ACCOUNT, max_depth=MAX_UPLOADS_PER_ACCOUNT
        )
        self._total_queue = KeyedQueue(
            max_running_count=MAX_RUNNING_UPLOADS, max_depth=MAX_RUNNING_UPLOADS
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not is_upload(scope):
            await self._app(scope, receive, send)
            return
        request = Request(scope)
        try:
            await self._run_upload(request, receive, send)
        except OverloadedError:
            raise
        except ApiError as error:
            if error.status_code >= 500:
                # RequestLogMiddleware logs it with the request's id.
                request.state.failure = error
            await build_error_response(error)(scope, receive, send)

    async def _run_upload(self, request: Request, receive: Receive, send: Send) -> None:
        caller = await RoleBearer(Role.CLIENT, Role.PROFESSIONAL)(request)
        user_id = await caller.run_read_transaction(limits.authorize_upload)
        async with self._account_queue.acquire_slot(user_id), self._total_queue.acquire_slot("all"):
            await caller.run_write_transaction(limits.count_upload_attempt)
            await self._app(request.scope, _limit_body_duration(receive), send)


def _limit_body_duration(receive: Receive) -> Receive:
    deadline = anyio.current_time() + BODY_TIMEOUT_SECONDS
    has_more_body = True

    async def receive_before_deadline() -> Message:
        nonlocal has_more_body
        if not has_more_body:
            return await receive()
        with anyio.CancelScope(deadline=deadline):
            message = await receive()
            has_more_body = message.get("more_body", False)
            return message
        raise HTTPException(RequestTimeoutError.status_code, headers={"Connection": "close"})

    return receive_before_deadline
