from fastapi import APIRouter

from koupe.auth.dependencies import AnyCaller
from koupe.users import service
from koupe.users.schemas import Account, AccountUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_account(caller: AnyCaller) -> Account:
    return await caller.run_read_transaction(service.get_account)


@router.patch("/me")
async def update_account(caller: AnyCaller, body: AccountUpdate) -> Account:
    return await caller.run_write_transaction(service.update_account, body=body)
