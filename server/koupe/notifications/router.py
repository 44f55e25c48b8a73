from typing import Annotated

from fastapi import APIRouter, Header

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Page
from koupe.auth.dependencies import AnyCaller
from koupe.notifications import inbox
from koupe.notifications.push import PushDevice
from koupe.notifications.schemas import (
    InboxItem,
    MarkReadInput,
    PushTokenInput,
    TimeZoneInput,
    UnreadCount,
)
from koupe.notifications.time_zones import save_time_zone

# Not in the schema, because the app sends it with every call and not as an argument.
UtcOffsetHeader = Annotated[
    int | None, Header(alias="Koupe-Utc-Offset", ge=-1440, le=1440, include_in_schema=False)
]

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    caller: AnyCaller, page: PageQuery, utc_offset_min: UtcOffsetHeader = None
) -> Page[InboxItem]:
    return await caller.run_read_transaction(
        inbox.list_notifications, page=page, utc_offset_min=utc_offset_min
    )


@router.get("/notifications/unread-count")
async def get_unread_count(caller: AnyCaller) -> UnreadCount:
    return await caller.run_read_transaction(inbox.count_unread)


@router.post("/notifications/read")
async def mark_notifications_read(caller: AnyCaller, body: MarkReadInput) -> UnreadCount:
    return await caller.run_write_transaction(inbox.mark_read, body=body)


@router.put("/me/push-token", status_code=204)
async def register_push_token(caller: AnyCaller, body: PushTokenInput) -> None:
    await caller.run_write_transaction(
        lambda transaction, _user: caller.context.push_gateway.register(
            transaction, session_id=caller.session_id, device=PushDevice(body.token, body.platform)
        )
    )


@router.put("/me/time-zone", status_code=204)
async def register_time_zone(caller: AnyCaller, body: TimeZoneInput) -> None:
    """Pushes and emails name a time's zone unless every signed-in device is in it."""
    await caller.run_write_transaction(
        save_time_zone, session_id=caller.session_id, time_zone=body.time_zone
    )
