from fastapi import APIRouter, Response

from koupe.api.dependencies import Context
from koupe.auth.dependencies import ProfessionalCaller
from koupe.calendars import service
from koupe.calendars.schemas import CalendarFeedLink

CALENDAR_CONTENT_TYPE = "text/calendar"

router = APIRouter(tags=["calendars"])


@router.get("/me/calendar-feed")
async def get_calendar_feed(caller: ProfessionalCaller) -> CalendarFeedLink:
    return await caller.run_read_transaction(service.get_feed_link)


@router.put("/me/calendar-feed")
async def create_calendar_feed(caller: ProfessionalCaller) -> CalendarFeedLink:
    return await caller.run_write_transaction(service.create_feed)


@router.delete("/me/calendar-feed", status_code=204)
async def delete_calendar_feed(caller: ProfessionalCaller) -> None:
    await caller.run_write_transaction(service.delete_feed)


@router.get(
    "/calendar-feeds/{token}.ics",
    response_class=Response,
    responses={200: {"content": {CALENDAR_CONTENT_TYPE: {}}}},
)
async def download_calendar_feed(context: Context, token: str) -> Response:
    """The token is the only credential, because calendar programs send no others."""
    return Response(
        await context.database.run_read_transaction(service.read_feed, token),
        media_type=CALENDAR_CONTENT_TYPE,
        headers={"Cache-Control": "private, no-store", "X-Robots-Tag": "noindex"},
    )
