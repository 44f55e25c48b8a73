"""Returns 405 for anything but a read, in a worker process that must not write."""

from starlette.types import ASGIApp, Receive, Scope, Send

from koupe.api.error_handlers import build_error_response
from koupe.errors import MethodNotAllowedError
from koupe.middleware.overload import READ_METHODS


class ReadOnlyMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["method"] not in READ_METHODS:
            error = MethodNotAllowedError(f"A read worker does not serve {scope['method']}.")
            await build_error_response(error, {"Allow": "GET"})(scope, receive, send)
        else:
            await self._app(scope, receive, send)
