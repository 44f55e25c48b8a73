"""Injects the application-scoped objects of `create_app` into routes."""

from dataclasses import dataclass
from typing import Annotated

from anyio import CapacityLimiter
from fastapi import Depends, Request
from limits.strategies import RateLimiter

from koupe.db.database import Database
from koupe.mailer import Mailer
from koupe.notifications.push import PushGateway
from koupe.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    mailer: Mailer
    push_gateway: PushGateway
    rate_limiter: RateLimiter
    # These bound the memory and cores that image decoding takes.
    small_image_limiter: CapacityLimiter
    large_image_limiter: CapacityLimiter
    # Keeps the moderators' overview from occupying every reader thread.
    overview_limiter: CapacityLimiter


async def get_app_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_app_context)]
