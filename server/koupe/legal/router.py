"""The pages that a browser opens: terms, privacy notice, contact and account deletion."""

from typing import Annotated, Literal

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse

from koupe.api.dependencies import AppContext, Context
from koupe.auth import codes
from koupe.auth.dependencies import limit_sign_in_calls
from koupe.auth.schemas import normalize_code
from koupe.enums import Language
from koupe.errors import ApiError, InvalidInputError, NotFoundError, ResendTooSoonError
from koupe.legal.pages import PageLanguage, render_page
from koupe.privacy.deletion import delete_account_by_email
from koupe.users.schemas import normalize_email

DOCUMENT_NAMES = ("terms", "privacy", "contact")

FormField = Annotated[str, Form()]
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
    request: Request, context: Context, language: PageLanguage, email: FormField = ""
) -> HTMLResponse:
    try:
        await limit_sign_in_calls(request, context)
        email = _parse_email(email)
        await codes.send_code(context, email=email, language=language)
    except ApiError as error:
        # The code that was sent moments ago still works.
        step: DeletionStep = "code" if isinstance(error, ResendTooSoonError) else "email"
        return _render_deletion_step(context, language, step, email=email, error=error)
    return _render_deletion_step(context, language, "code", email=email)


@router.post("/account/delete/confirm")
async def confirm_deletion(
    request: Request,
    context: Context,
    language: PageLanguage,
    email: FormField = "",
    code: FormField = "",
) -> HTMLResponse:
    try:
        await limit_sign_in_calls(request, context)
        email = _parse_email(email)
        await codes.verify_code(context, email=email, code=normalize_code(code))
        await context.database.run_write_transaction(delete_account_by_email, verified_email=email)
    except ApiError as error:
        step: DeletionStep = "email" if isinstance(error, NotFoundError) else "code"
        return _render_deletion_step(context, language, step, email=email, error=error)
    await context.database.truncate_wal()
    return _render_deletion_step(context, language, "done")


def _parse_email(value: str) -> str:
    try:
        return normalize_email(value)
    except ValueError as error:
        raise InvalidInputError({"email": "invalid_email"}) from error


def _render_deletion_step(
    context: AppContext,
    language: Language,
    step: DeletionStep,
    *,
    email: str = "",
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
        error_code=next(iter(error.fields.values()), error.code) if error else None,
    )
