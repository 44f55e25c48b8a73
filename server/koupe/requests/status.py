from datetime import datetime

from koupe.errors import RequestChangedError, RequestClosedError
from koupe.requests.models import Request, RequestStatus


def require_open_request(request: Request, now: datetime) -> None:
    if not request.is_open(now):
        raise RequestClosedError(has_expired=request.get_status(now) is RequestStatus.EXPIRED)


def require_request_version(request: Request, version: int | None) -> None:
    if version not in (None, request.version):
        raise RequestChangedError
