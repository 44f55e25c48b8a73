"""The pages that a browser opens: terms, privacy notice, contact and account deletion."""

from functools import partial
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from pydantic_core import PydanticCustomError

from koupe.api.dependencies import AppContext, Context
from koupe.api.error_handlers import FIELD_ERROR_CODES
from koupe.api.schemas import Id
from koupe.auth import code_sending, code_verification
from koupe.auth.dependencies import check_sign_in_call, get_caller_network
from koupe.auth.schemas import CodeInput, normalize_code
from koupe.auth.service import is_email_deleted
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.errors import ApiError, InvalidInputError, NotFoundError
from koupe.legal.pages import PageLanguage, render_page
from koupe.privacy.deletion import delete_account_by_email
from koupe.users.schemas import normalize_email

DOCUMENT_NAMES = ("terms", "privacy", "contact")
# A form that the browser submits again is a retry of the same deletion.
DELETION_IDEMPOTENCY_KEY = "web-deletion"

FormField = Annotated[str, Form()]
ChallengeField = Annotated[Id, Form()]
DeletionStep = Literal["email", "code", "done"]

router = APIRouter(include_in_schema=False)


@router.get("/legal/{document_name}")
async def show_document(
    context: Context, language: PageLanguage, document_name: str
) -> HTMLResponse:
    if document_name not in DOCUMENT_NAMES:
        raise NotFoundError
    return render_page(
        context.settings, language, template_name="document.html", page_name=document_name
    )


@router.get("/account/delete")
async def show_deletion_form(context: Context, language: PageLanguage) -> HTMLResponse:
    return _render_deletion_step(context, language, "email")


@router.post("/account/delete")
async def send_deletion_code(
    request: Request,
    context: Context,
    language: PageLanguage,
    email: FormField = "",
    challenge_id: ChallengeField = "",
) -> HTMLResponse:
    render_step = partial(_render_deletion_step, context, language, email=email)
    try:
        await check_sign_in_call(request, context)
        body = CodeInput(email=_parse_email(email), language=language, challenge_id=challenge_id)
        challenge_id = await code_sending.send_code(
            context, body, network=get_caller_network(request)
        )
    except ApiError as error:
        # After a failed resend, the challenge's previous code is still valid.
        step: DeletionStep = "code" if challenge_id else "email"
        return render_step(step, challenge_id=challenge_id, error=error)
    return render_step("code", email=body.email, challenge_id=challenge_id)


@router.post("/account/delete/confirm")
async def confirm_deletion(
    request: Request,
    context: Context,
    language: PageLanguage,
    email: FormField = "",
    code: FormField = "",
    challenge_id: ChallengeField = "",
) -> HTMLResponse:
    render_step = partial(_render_deletion_step, context, language, email=email)
    try:
        await check_sign_in_call(request, context)
        email = _parse_email(email)
        await code_verification.verify_code(
            context,
            challenge_id=challenge_id,
            email=email,
            code=normalize_code(code),
            idempotency_key=DELETION_IDEMPOTENCY_KEY,
        )
        await context.database.run_write_transaction(_delete_account_once, verified_email=email)
    except ApiError as error:
        step: DeletionStep = "email" if isinstance(error, NotFoundError) else "code"
        return render_step(step, challenge_id=challenge_id, error=error)
    await context.database.truncate_wal()
    return render_step("done")


def _delete_account_once(transaction: Transaction, *, verified_email: str) -> None:
    if not is_email_deleted(transaction, verified_email):
        delete_account_by_email(transaction, verified_email=verified_email)


def _parse_email(value: str) -> str:
    try:
        return normalize_email(value)
    except PydanticCustomError as error:
        raise InvalidInputError({"email": FIELD_ERROR_CODES[error.type]}) from error


def _render_deletion_step(
    context: AppContext,
    language: Language,
    step: DeletionStep,
    *,
    email: str = "",
    challenge_id: str = "",
    error: ApiError | None = None,
) -> HTMLResponse:
    return render_page(
        context.settings,
        language,
        template_name="deletion.html",
        page_name="deletion",
        status_code=error.status_code if error else 200,
        step=step,
        email=email,
        challenge_id=challenge_id,
        error_code=next(iter(error.fields.values()), error.code) if error else None,
    )
