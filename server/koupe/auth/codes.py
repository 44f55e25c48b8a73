"""Six-digit email codes: issuing, sending and checking them.

A challenge is one sign-in attempt with its resends. Only its caller knows its id, so nobody else
can supersede its code or exhaust its attempts.
"""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from koupe.api.dependencies import AppContext
from koupe.auth.models import SignInCode
from koupe.auth.schemas import CodeInput
from koupe.auth.send_limits import check_send_limits, compute_mailbox_hash, compute_network_tag
from koupe.auth.tokens import compute_keyed_hash
from koupe.db.transaction import Transaction
from koupe.errors import (
    EmailUnavailableError,
    FieldErrorCode,
    InvalidInputError,
    WrongCodeLimitError,
)
from koupe.mailer import Email, RecipientRejectedError
from koupe.translations import MessageCatalog

CODE_LIFETIME_MINUTES = 10
CODE_HISTORY_WINDOW = timedelta(hours=1)
MESSAGES = MessageCatalog("koupe.auth")


async def send_code(
    context: AppContext, body: CodeInput, *, network: str, idempotency_key: str = ""
) -> str:
    """Email a code and return its challenge's id. A repeated `idempotency_key` sends nothing."""
    code = f"{secrets.randbelow(1_000_000):06}"
    row, is_new = await context.database.run_write_transaction(
        _store_code, body=body, code=code, network=network, idempotency_key=idempotency_key
    )
    if is_new:
        try:
            await context.mailer.send(_build_email(body, code))
        except (EmailUnavailableError, RecipientRejectedError) as error:
            # An unsent code must neither count against the limits nor supersede an earlier one.
            await context.database.run_write_transaction(_delete_code, code_id=row.id)
            if isinstance(error, RecipientRejectedError):
                raise InvalidInputError({"email": "undeliverable_email"}) from error
            raise
    return row.challenge_id


async def verify_code(
    context: AppContext, *, challenge_id: str, email: str, code: str, idempotency_key: str
) -> None:
    """Consume `code`, or raise a field error. A wrong attempt is committed before raising.

    Until it expires, a consumed code is accepted again with the same non-empty `idempotency_key`.
    """
    error_code = await context.database.run_write_transaction(
        _consume_code,
        challenge_id=challenge_id,
        email=email,
        code=code,
        idempotency_key=idempotency_key,
    )
    if error_code:
        raise InvalidInputError({"code": error_code})


def _build_email(body: CodeInput, code: str) -> Email:
    subject = MESSAGES.translate("code_subject", body.language, code=code)
    text = MESSAGES.translate("code_text", body.language, code=code, minutes=CODE_LIFETIME_MINUTES)
    return Email(body.email, subject, text)


def _store_code(
    transaction: Transaction, *, body: CodeInput, code: str, network: str, idempotency_key: str
) -> tuple[SignInCode, bool]:
    """Return the code's row, and False if an earlier call with `idempotency_key` stored it."""
    settings = transaction.settings
    mailbox_hash = compute_mailbox_hash(settings, body.email)
    mailbox_codes = _list_recent_codes(transaction, SignInCode.mailbox_hash == mailbox_hash)
    key_hash = _compute_key_hash(transaction, body.email, idempotency_key)
    for row in mailbox_codes:
        if key_hash and row.send_key_hash == key_hash and not _is_expired(transaction, row):
            return row, False
    network_tag = compute_network_tag(settings, mailbox_hash, network)
    check_send_limits(transaction, mailbox_codes, network_tag=network_tag)
    row = SignInCode(
        challenge_id=_select_challenge_id(transaction, body),
        email_hash=compute_keyed_hash(settings, body.email),
        mailbox_hash=mailbox_hash,
        network_tag=network_tag,
        code_hash=compute_keyed_hash(settings, f"{body.email} {code}"),
        send_key_hash=key_hash,
        created_at=transaction.now,
    )
    return transaction.insert(row), True


def _select_challenge_id(transaction: Transaction, body: CodeInput) -> str:
    """Continue the caller's challenge if it has attempts left, or else start one."""
    if body.challenge_id:
        rows = _list_challenge_codes(transaction, body.challenge_id, body.email)
        if rows and _has_attempts_left(transaction, rows):
            return body.challenge_id
    return secrets.token_hex(16)


def _delete_code(transaction: Transaction, *, code_id: int) -> None:
    transaction.session.execute(delete(SignInCode).where(SignInCode.id == code_id))


def _consume_code(
    transaction: Transaction, *, challenge_id: str, email: str, code: str, idempotency_key: str
) -> FieldErrorCode | None:
    rows = _list_challenge_codes(transaction, challenge_id, email)
    if not rows:
        return "expired_code"
    if not _has_attempts_left(transaction, rows):
        limit = transaction.settings.wrong_codes_per_hour
        raise WrongCodeLimitError(f"The limit wrong_codes_per_hour={limit} is reached.")
    code_hash = compute_keyed_hash(transaction.settings, f"{email} {code}")
    match = next((row for row in rows if hmac.compare_digest(row.code_hash, code_hash)), None)
    if match is None:
        rows[0].wrong_attempt_count += 1
        return "wrong_code"
    if match is not rows[0]:
        return "superseded_code"
    key_hash = _compute_key_hash(transaction, email, idempotency_key)
    is_retry = key_hash is not None and match.use_key_hash == key_hash
    if _is_expired(transaction, match) or (match.is_used and not is_retry):
        return "expired_code"
    match.is_used, match.use_key_hash = True, key_hash
    return None


def _compute_key_hash(transaction: Transaction, email: str, idempotency_key: str) -> str | None:
    if not idempotency_key:
        return None
    return compute_keyed_hash(transaction.settings, f"key {email} {idempotency_key}")


def _is_expired(transaction: Transaction, row: SignInCode) -> bool:
    return transaction.now >= row.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)


def _has_attempts_left(transaction: Transaction, challenge_codes: list[SignInCode]) -> bool:
    wrong_attempt_count = sum(row.wrong_attempt_count for row in challenge_codes)
    return wrong_attempt_count < transaction.settings.wrong_codes_per_hour


def _list_challenge_codes(
    transaction: Transaction, challenge_id: str, email: str
) -> list[SignInCode]:
    return _list_recent_codes(
        transaction,
        SignInCode.challenge_id == challenge_id,
        SignInCode.email_hash == compute_keyed_hash(transaction.settings, email),
    )


def _list_recent_codes(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> list[SignInCode]:
    """Return the matching codes within CODE_HISTORY_WINDOW, newest first."""
    return list(
        transaction.session.scalars(
            select(SignInCode)
            .where(*conditions, SignInCode.created_at > transaction.now - CODE_HISTORY_WINDOW)
            .order_by(SignInCode.id.desc())
        )
    )
