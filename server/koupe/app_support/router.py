"""Routes that an app of any version can call, signed in or not."""

import structlog
from fastapi import APIRouter, Request
from limits import RateLimitItemPerHour

from koupe.api.dependencies import Context
from koupe.app_support.schemas import AppErrorInput, AppSupport
from koupe.auth.dependencies import get_caller_network

ERROR_LIMIT_PER_NETWORK = RateLimitItemPerHour(30, namespace="app-errors")
TOTAL_ERROR_LIMIT = RateLimitItemPerHour(1000, namespace="app-errors")

logger = structlog.get_logger()
router = APIRouter(tags=["app"])


@router.get("/app/support")
async def get_app_support(context: Context) -> AppSupport:
    settings = context.settings
    return AppSupport(
        contact_email=settings.operator_email,
        app_store_url=str(settings.app_store_url) if settings.app_store_url else None,
        play_store_url=str(settings.play_store_url) if settings.play_store_url else None,
    )


@router.post("/app/errors", status_code=204)
async def report_app_error(request: Request, context: Context, body: AppErrorInput) -> None:
    """Logs an uncaught error of the app. Reports above the hourly limits are discarded."""
    limiter, network = context.rate_limiter, get_caller_network(request)
    if limiter.hit(ERROR_LIMIT_PER_NETWORK, network) and limiter.hit(TOTAL_ERROR_LIMIT):
        logger.error("app_error", **body.model_dump(by_alias=False))
