from fastapi import APIRouter

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Page
from koupe.auth.dependencies import ClientCaller
from koupe.favourites import queries, service
from koupe.favourites.schemas import ReminderInput, Stylist, StylistDetail

router = APIRouter(prefix="/me/stylists", tags=["favourites"])


@router.get("")
async def list_stylists(caller: ClientCaller, page: PageQuery) -> Page[Stylist]:
    return await caller.run_read_transaction(queries.list_stylists, page=page)


@router.get("/{professional_id}")
async def get_stylist(caller: ClientCaller, professional_id: str) -> StylistDetail:
    return await caller.run_read_transaction(queries.get_stylist, professional_id)


@router.put("/{professional_id}/favourite", status_code=204)
async def add_favourite(caller: ClientCaller, professional_id: str) -> None:
    await caller.run_write_transaction(service.add_favourite, professional_id=professional_id)


@router.delete("/{professional_id}/favourite", status_code=204)
async def remove_favourite(caller: ClientCaller, professional_id: str) -> None:
    await caller.run_write_transaction(service.remove_favourite, professional_id=professional_id)


@router.put("/{professional_id}/reminder", status_code=204)
async def set_rebooking_reminder(
    caller: ClientCaller, professional_id: str, body: ReminderInput
) -> None:
    await caller.run_write_transaction(
        service.set_reminder, professional_id=professional_id, week_count=body.week_count
    )


@router.delete("/{professional_id}/reminder", status_code=204)
async def remove_rebooking_reminder(caller: ClientCaller, professional_id: str) -> None:
    await caller.run_write_transaction(service.remove_reminder, professional_id=professional_id)
