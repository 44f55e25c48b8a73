"""JSON log lines on standard output, without codes, tokens or personal data.

Paths, query strings, addresses and exception messages can all hold those, so none is logged.
"""

import logging
import random
import sqlite3
import sys
import time
import traceback

import structlog
from aiosmtplib import SMTPResponseException
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

from koupe.api.error_handlers import CLIENT_CLOSED_STATUS

logger = structlog.get_logger()

# Each of these adds a plain-text handler of its own unless it already has a level.
SOCKET_LOGGER_NAMES = ("engineio.server", "socketio.server")
# For each line of a library's source, since a peer can trigger some of them with every packet.
LIBRARY_RECORD_LIMIT = RateLimitItemPerMinute(10)


def configure_logging(level: str) -> None:
    structlog.configure(
        processors=_build_processors(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(build_library_formatter())
    handler.addFilter(LibraryRateFilter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    for name in SOCKET_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.ERROR)


def build_library_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[_redact_library_record, *_build_processors()]
    )


class LibraryRateFilter(logging.Filter):
    def __init__(self) -> None:
        super().__init__()
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    def filter(self, record: logging.LogRecord) -> bool:
        return self._limiter.hit(LIBRARY_RECORD_LIMIT, record.pathname, str(record.lineno))


class RequestLogMiddleware:
    """Logs one line for each HTTP request, under the id that `X-Request-ID` returns."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id, start_time = _generate_request_id(), time.perf_counter()
        status = CLIENT_CLOSED_STATUS

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
            failure = scope["state"].get("failure")
        except Exception as error:
            # The application re-raises after it has sent its 500 response.
            failure = error
        log = logger.error if failure else logger.info
        log(
            "request",
            request_id=request_id,
            method=scope["method"],
            operation=getattr(scope.get("route"), "name", None),
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            exc_info=failure,
        )


def _generate_request_id() -> str:
    """The id is not a secret, so a non-cryptographic generator suffices."""
    return random.randbytes(8).hex()


def _build_processors() -> list[Processor]:
    return [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _replace_exception,
        structlog.processors.JSONRenderer(),
    ]


def _redact_library_record(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Keep the record's source location. Only uvicorn's templates are known to hold no input."""
    record: logging.LogRecord = event["_record"]
    is_uvicorn = record.name.startswith("uvicorn")
    return {
        "event": str(record.msg).partition("\n")[0] if is_uvicorn else "library_message",
        "logger": record.name,
        "source": f"{record.pathname}:{record.lineno}",
        "exc_info": event["exc_info"][1] if "exc_info" in event else None,
    }


def _replace_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Replace `exc_info`, an exception, with a description of it and of each of its causes."""
    error = event.pop("exc_info", None)
    while error:
        event.setdefault("exceptions", []).append(_describe_exception(error))
        error = error.__cause__
    return event


def _describe_exception(error: BaseException) -> dict[str, object]:
    frames = traceback.walk_tb(error.__traceback__)
    return {
        "type": type(error).__name__,
        "code": _get_error_code(error),
        "frames": [f"{frame.f_globals.get('__name__')}:{line}" for frame, line in frames],
    }


def _get_error_code(error: BaseException) -> object:
    if isinstance(error, sqlite3.OperationalError):
        return error.sqlite_errorname
    if isinstance(error, SMTPResponseException):
        return error.code
    return error.errno if isinstance(error, OSError) else None
