"""The `/dev` routes, which list the recorded emails and pushes, and set the clock."""

import asyncio
from ipaddress import ip_address
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from dev.clock import FakeClock
from dev.mailer import FakeMailer
from dev.push_gateway import FakePushGateway
from koupe.api.schemas import Instant, Schema
from koupe.errors import NotFoundError
from koupe.mailer import Email


class RecordedPush(Schema):
    id: str
    user_id: str
    title: str
    body: str
    data: dict[str, str]


class ClockSetting(Schema):
    now: Instant


async def require_loopback(request: Request) -> None:
    """The recorded emails hold sign-in codes, and the server also listens on the local network."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError


def build_dev_router(
    *, mailer: FakeMailer, push_gateway: FakePushGateway, clock: FakeClock
) -> APIRouter:
    router = APIRouter(
        prefix="/dev", dependencies=[Depends(require_loopback)], include_in_schema=False
    )

    clock_lock = asyncio.Lock()

    @router.get("/emails")
    async def list_emails(recipient: str) -> list[Email]:
        return mailer.list_emails(recipient.strip().lower())

    @router.get("/pushes")
    async def list_pushes(user_id: Annotated[str, Query(alias="userId")]) -> list[RecordedPush]:
        return [RecordedPush.model_validate(push) for push in push_gateway.list_pushes(user_id)]

    @router.put("/clock")
    async def set_clock(request: Request, body: ClockSetting) -> ClockSetting:
        async with clock_lock:
            clock.set_time(body.now)
            await request.app.state.scheduler.run_all_jobs()
        return ClockSetting(now=clock())

    return router
