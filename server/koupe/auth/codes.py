"""Six-digit email codes: issuing, sending and checking them.

A challenge is one sign-in or email change with its resends. Only its caller knows its id, so nobody
else can supersede its code or exhaust its attempts.
"""

import hmac
import secrets
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from koupe.api.dependencies import AppContext
from koupe.auth.models import SignInCode
from koupe.auth.schemas import CodeInput
from koupe.auth.send_limits import check_send_limits, compute_mailbox_hash, compute_network_tag
from koupe.auth.tokens import compute_keyed_hash
from koupe.db.transaction import Transaction
from koupe.enums import Language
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


@dataclass(frozen=True)
class Recipient:
    email: str
    # A code is accepted only for the purpose that it was sent for. Empty for signing in.
    purpose: str = ""
    # The input field that reports an undeliverable `email`.
    field_name: str = "email"
    # The prefix of the email's keys in messages.toml, and its parameters besides the code.
    message_name: str = "code"
    message_parameters: Mapping[str, str] = field(default_factory=dict)

    @property
    def scoped_email(self) -> str:
        return f"{self.purpose} {self.email}".lstrip()


async def send_code(
    context: AppContext, body: CodeInput, *, network: str, idempotency_key: str = ""
) -> str:
    return await send_codes(
        context,
        [Recipient(body.email)],
        language=body.language,
        challenge_id=body.challenge_id,
        network=network,
        idempotency_key=idempotency_key,
    )


async def send_codes(
    context: AppContext,
    recipients: Sequence[Recipient],
    *,
    language: Language,
    challenge_id: str | None,
    network: str,
    idempotency_key: str,
) -> str:
    """Email each recipient a code, and return their challenge's id.

    A repeated `idempotency_key` sends nothing.
    """
    deliveries = [(recipient, f"{secrets.randbelow(1_000_000):06}") for recipient in recipients]
    challenge_id, code_ids = await context.database.run_write_transaction(
        _store_codes, deliveries, challenge_id, network=network, idempotency_key=idempotency_key
    )
    if not code_ids:
        return challenge_id
    for recipient, code in deliveries:
        try:
            await context.mailer.send(_build_email(recipient, code, language))
        except (EmailUnavailableError, RecipientRejectedError) as error:
            # An unsent code must neither count against the limits nor supersede an earlier one.
            await context.database.run_write_transaction(_delete_codes, code_ids)
            if isinstance(error, RecipientRejectedError):
                raise InvalidInputError({recipient.field_name: "undeliverable_email"}) from error
            raise
    return challenge_id


async def verify_code(
    context: AppContext, *, challenge_id: str, email: str, code: str, idempotency_key: str
) -> None:
    """Consume `code`, or raise a field error. A wrong attempt is committed before raising.

    Until it expires, a consumed code is accepted again with the same non-empty `idempotency_key`.
    """
    errors = await context.database.run_write_transaction(
        consume_codes, challenge_id, {"code": (Recipient(email), code)}, idempotency_key
    )
    if errors:
        raise InvalidInputError(errors)


def consume_codes(
    transaction: Transaction,
    challenge_id: str,
    entries: Mapping[str, tuple[Recipient, str]],
    idempotency_key: str = "",
) -> dict[str, FieldErrorCode]:
    """Consume the code of every field in `entries`, or of none and return the fields' errors.

    The caller commits before it raises them, so that wrong attempts are counted.
    """
    matches: list[tuple[SignInCode, str | None]] = []
    errors: dict[str, FieldErrorCode] = {}
    for field_name, (recipient, code) in entries.items():
        key_hash = _compute_key_hash(transaction, recipient.scoped_email, idempotency_key)
        result = _match_code(transaction, challenge_id, recipient, code, key_hash)
        if isinstance(result, SignInCode):
            matches.append((result, key_hash))
        else:
            errors[field_name] = result
    if not errors:
        for row, key_hash in matches:
            row.is_used, row.use_key_hash = True, key_hash
    return errors


def _build_email(recipient: Recipient, code: str, language: Language) -> Email:
    name = recipient.message_name
    parameters = {"code": code, "minutes": CODE_LIFETIME_MINUTES, **recipient.message_parameters}
    subject = MESSAGES.translate(f"{name}_subject", language, **parameters)
    text = MESSAGES.translate(f"{name}_text", language, **parameters)
    return Email(recipient.email, subject, text)


def _store_codes(
    transaction: Transaction,
    deliveries: Sequence[tuple[Recipient, str]],
    challenge_id: str | None,
    *,
    network: str,
    idempotency_key: str,
) -> tuple[str, list[int]]:
    """Return the challenge's id and the new rows' ids: none if `idempotency_key` is a repeat."""
    settings = transaction.settings
    recipients = [recipient for recipient, _code in deliveries]
    challenge_id = _select_challenge_id(transaction, challenge_id, recipients)
    rows = []
    for recipient, code in deliveries:
        mailbox_hash = compute_mailbox_hash(settings, recipient.email)
        mailbox_codes = _list_recent_codes(transaction, SignInCode.mailbox_hash == mailbox_hash)
        key_hash = _compute_key_hash(transaction, recipient.scoped_email, idempotency_key)
        for row in mailbox_codes:
            if key_hash and row.send_key_hash == key_hash and not _is_expired(transaction, row):
                return row.challenge_id, []
        network_tag = compute_network_tag(settings, mailbox_hash, network)
        check_send_limits(transaction, mailbox_codes, network_tag=network_tag)
        rows.append(
            SignInCode(
                challenge_id=challenge_id,
                email_hash=compute_keyed_hash(settings, recipient.scoped_email),
                mailbox_hash=mailbox_hash,
                network_tag=network_tag,
                code_hash=compute_keyed_hash(settings, f"{recipient.scoped_email} {code}"),
                send_key_hash=key_hash,
                created_at=transaction.now,
            )
        )
    # Inserted after all checks, because two recipients can be aliases of one mailbox.
    return challenge_id, [transaction.insert(row).id for row in rows]


def _select_challenge_id(
    transaction: Transaction, challenge_id: str | None, recipients: Sequence[Recipient]
) -> str:
    """Continue the caller's challenge if each recipient has attempts left, or else start one."""
    if challenge_id:
        histories = (_list_challenge_codes(transaction, challenge_id, item) for item in recipients)
        if all(rows and _has_attempts_left(transaction, rows) for rows in histories):
            return challenge_id
    return secrets.token_hex(16)


def _delete_codes(transaction: Transaction, code_ids: list[int]) -> None:
    transaction.session.execute(delete(SignInCode).where(SignInCode.id.in_(code_ids)))


def _match_code(
    transaction: Transaction,
    challenge_id: str,
    recipient: Recipient,
    code: str,
    key_hash: str | None,
) -> SignInCode | FieldErrorCode:
    rows = _list_challenge_codes(transaction, challenge_id, recipient)
    if not rows:
        return "expired_code"
    if not _has_attempts_left(transaction, rows):
        limit = transaction.settings.wrong_codes_per_hour
        raise WrongCodeLimitError(f"The limit wrong_codes_per_hour={limit} is reached.")
    code_hash = compute_keyed_hash(transaction.settings, f"{recipient.scoped_email} {code}")
    match = next((row for row in rows if hmac.compare_digest(row.code_hash, code_hash)), None)
    if match is None:
        rows[0].wrong_attempt_count += 1
        return "wrong_code"
    if match is not rows[0]:
        return "superseded_code"
    is_retry = key_hash is not None and match.use_key_hash == key_hash
    if _is_expired(transaction, match) or (match.is_used and not is_retry):
        return "expired_code"
    return match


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
    transaction: Transaction, challenge_id: str, recipient: Recipient
) -> list[SignInCode]:
    return _list_recent_codes(
        transaction,
        SignInCode.challenge_id == challenge_id,
        SignInCode.email_hash == compute_keyed_hash(transaction.settings, recipient.scoped_email),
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
