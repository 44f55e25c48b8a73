from fastapi import APIRouter, Depends, Request

from koupe.api.dependencies import Context
from koupe.auth import code_sending, code_verification, email_change, service
from koupe.auth.dependencies import AnyCaller, check_sign_in_call, get_caller_network
from koupe.auth.schemas import (
    CodeInput,
    CodeReceipt,
    EmailChangeCodesInput,
    EmailChangeInput,
    SignedIn,
    SignInInput,
    SignUpInput,
    SignUpRequired,
)
from koupe.errors import InvalidInputError
from koupe.idempotency.service import IdempotencyHeader
from koupe.users.schemas import Account

router = APIRouter(tags=["auth"])


@router.post("/auth/codes", dependencies=[Depends(check_sign_in_call)])
async def send_code(
    request: Request, context: Context, body: CodeInput, key: IdempotencyHeader = ""
) -> CodeReceipt:
    challenge_id = await code_sending.send_code(
        context, body, network=get_caller_network(request), idempotency_key=key
    )
    return CodeReceipt(
        challenge_id=challenge_id, resend_after_seconds=context.settings.code_resend_seconds
    )


@router.post("/auth/sessions", dependencies=[Depends(check_sign_in_call)])
async def sign_in(
    context: Context, body: SignInInput, key: IdempotencyHeader = ""
) -> SignedIn | SignUpRequired:
    await code_verification.verify_code(
        context,
        challenge_id=body.challenge_id,
        email=body.email,
        code=body.code,
        idempotency_key=key,
    )
    return await context.database.run_write_transaction(
        service.sign_in, verified_email=body.email, language=body.language
    )


@router.post("/users", status_code=201)
async def sign_up(context: Context, body: SignUpInput, key: IdempotencyHeader = "") -> SignedIn:
    return await context.database.run_write_transaction(
        service.sign_up, body=body, idempotency_key=key
    )


@router.delete("/auth/sessions/current", status_code=204)
async def sign_out(caller: AnyCaller) -> None:
    await caller.run_write_transaction(service.sign_out, session_id=caller.session_id)


@router.post("/me/email/codes", dependencies=[Depends(check_sign_in_call)])
async def send_email_change_codes(
    request: Request, caller: AnyCaller, body: EmailChangeCodesInput, key: IdempotencyHeader = ""
) -> CodeReceipt:
    """Sends one code to the current address and one to the new, whether or not that is in use."""
    recipients, language = await caller.run_read_transaction(
        email_change.list_recipients, new_email=body.email
    )
    challenge_id = await code_sending.send_codes(
        caller.context,
        recipients,
        language=language,
        challenge_id=body.challenge_id,
        network=get_caller_network(request),
        idempotency_key=key,
    )
    return CodeReceipt(
        challenge_id=challenge_id, resend_after_seconds=caller.context.settings.code_resend_seconds
    )


@router.put("/me/email", dependencies=[Depends(check_sign_in_call)])
async def change_email(caller: AnyCaller, body: EmailChangeInput) -> Account:
    """Ends the account's other sessions."""
    result = await caller.run_write_transaction(
        email_change.change_email, body=body, session_id=caller.session_id
    )
    if isinstance(result, InvalidInputError):
        raise result
    return result
