from fastapi import APIRouter, Depends

from koupe.api.dependencies import Context
from koupe.auth import codes, service
from koupe.auth.dependencies import AnyCaller, limit_sign_in_calls
from koupe.auth.schemas import (
    CodeInput,
    CodeReceipt,
    SignedIn,
    SignInInput,
    SignUpInput,
    SignUpRequired,
)

router = APIRouter(tags=["auth"])


@router.post("/auth/codes", dependencies=[Depends(limit_sign_in_calls)])
async def send_code(context: Context, body: CodeInput) -> CodeReceipt:
    await codes.send_code(context, email=body.email, language=body.language)
    return CodeReceipt(resend_after_seconds=context.settings.code_resend_seconds)


@router.post("/auth/sessions", dependencies=[Depends(limit_sign_in_calls)])
async def sign_in(context: Context, body: SignInInput) -> SignedIn | SignUpRequired:
    await codes.verify_code(context, email=body.email, code=body.code)
    return await context.database.run_write_transaction(
        service.sign_in, verified_email=body.email, language=body.language
    )


@router.post("/users", status_code=201)
async def sign_up(context: Context, body: SignUpInput) -> SignedIn:
    return await context.database.run_write_transaction(service.sign_up, body=body)


@router.delete("/auth/sessions/current", status_code=204)
async def sign_out(caller: AnyCaller) -> None:
    await caller.run_write_transaction(service.sign_out, session_id=caller.session_id)
