"""Six-digit email codes: issuing, sending and checking them."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from koupe.api.dependencies import AppContext
from koupe.auth.models import SignInCode
from koupe.auth.tokens import compute_keyed_hash
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.errors import (
    EmailUnavailableError,
    FieldErrorCode,
    InvalidInputError,
    ResendTooSoonError,
    SignInLimitError,
)
from koupe.mailer import Email
from koupe.quotas import service as quotas
from koupe.translations import MessageCatalog

CODE_LIFETIME_MINUTES = 10
CODE_HISTORY_WINDOW = timedelta(hours=1)
MESSAGES = MessageCatalog("koupe.auth")


async def send_code(context: AppContext, *, email: str, language: Language) -> None:
    code = f"{secrets.randbelow(1_000_000):06}"
    code_id = await context.database.run_write_transaction(_store_code, email=email, code=code)
    subject = MESSAGES.translate("code_subject", language, code=code)
    text = MESSAGES.translate("code_text", language, code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        await context.mailer.send(Email(email, subject, text))
    except EmailUnavailableError:
        # An unsent code must neither count against the limits nor supersede an earlier one.
        await context.database.run_write_transaction(_delete_code, code_id=code_id)
        raise


async def verify_code(context: AppContext, *, email: str, code: str) -> None:
    """Use up `code`, or raise a field error. The wrong attempt is committed before raising."""
    error_code = await context.database.run_write_transaction(_use_code, email=email, code=code)
    if error_code:
        raise InvalidInputError({"code": error_code})


def _store_code(transaction: Transaction, *, email: str, code: str) -> int:
    settings = transaction.settings
    email_hash = compute_keyed_hash(settings, email)
    recent_codes = _list_recent_codes(transaction, email_hash)
    if len(recent_codes) >= settings.codes_per_hour:
        raise SignInLimitError(f"The limit codes_per_hour={settings.codes_per_hour} is reached.")
    resend_threshold = transaction.now - timedelta(seconds=settings.code_resend_seconds)
    if any(row.created_at > resend_threshold for row in recent_codes):
        raise ResendTooSoonError(
            f"A code was sent less than code_resend_seconds={settings.code_resend_seconds} ago."
        )
    code_hash = compute_keyed_hash(settings, f"{email} {code}")
    row = SignInCode(email_hash=email_hash, code_hash=code_hash, created_at=transaction.now)
    return transaction.insert(row).id


def _delete_code(transaction: Transaction, *, code_id: int) -> None:
    transaction.session.execute(delete(SignInCode).where(SignInCode.id == code_id))


def _use_code(transaction: Transaction, *, email: str, code: str) -> FieldErrorCode | None:
    email_hash = compute_keyed_hash(transaction.settings, email)
    quotas.check_quota(transaction, quotas.WRONG_CODES, email_hash)
    code_hash = compute_keyed_hash(transaction.settings, f"{email} {code}")
    recent_codes = _list_recent_codes(transaction, email_hash)
    match = next(
        (row for row in recent_codes if hmac.compare_digest(row.code_hash, code_hash)), None
    )
    if match is None:
        quotas.record_quota_usage(transaction, quotas.WRONG_CODES, email_hash)
        return "wrong_code"
    if match is not recent_codes[0]:
        return "superseded_code"
    if match.is_used or transaction.now >= match.created_at + timedelta(
        minutes=CODE_LIFETIME_MINUTES
    ):
        return "expired_code"
    match.is_used = True
    return None


def _list_recent_codes(transaction: Transaction, email_hash: str) -> list[SignInCode]:
    """Return the address's codes of the last hour, newest first."""
    return list(
        transaction.session.scalars(
            select(SignInCode)
            .where(
                SignInCode.email_hash == email_hash,
                SignInCode.created_at > transaction.now - CODE_HISTORY_WINDOW,
            )
            .order_by(SignInCode.id.desc())
        )
    )
