from fastapi import APIRouter

from koupe.api.pagination import PageQuery
from koupe.auth.dependencies import ModeratorCaller
from koupe.desk import history, lookups, overview
from koupe.desk.schemas import (
    HistoryKind,
    HistoryPage,
    LookupInput,
    LookupResult,
    ModeratedAccount,
    Overview,
)

router = APIRouter(tags=["moderation"])


@router.post("/moderation/lookups")
async def look_up_accounts(caller: ModeratorCaller, body: LookupInput) -> LookupResult:
    """A POST, which keeps the address or number out of URLs and logs. The lookup is recorded."""
    return await caller.run_write_transaction(lookups.look_up_accounts, body=body)


@router.post("/moderation/accounts/{user_id}/views")
async def view_account(caller: ModeratorCaller, user_id: str) -> ModeratedAccount:
    """A POST, because the view is recorded as a lookup."""
    return await caller.run_write_transaction(lookups.view_account, user_id=user_id)


@router.get("/moderation/accounts/{user_id}/history")
async def list_account_history(
    caller: ModeratorCaller,
    user_id: str,
    page: PageQuery,
    kind: HistoryKind = HistoryKind.APPOINTMENTS,
) -> HistoryPage:
    return await caller.run_read_transaction(
        history.list_history, user_id=user_id, kind=kind, page=page
    )


@router.get("/moderation/overview")
async def get_overview(caller: ModeratorCaller) -> Overview:
    async with caller.context.overview_limiter:
        return await caller.run_read_transaction(overview.get_overview)
