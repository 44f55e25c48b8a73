"""Issues email codes and sends them."""

import secrets
from collections.abc import Sequence

from sqlalchemy import delete

from koupe.api.dependencies import AppContext
from koupe.auth.codes import (
    CODE_LIFETIME_MINUTES,
    Recipient,
    compute_code_hash,
    compute_key_hash,
    has_attempts_left,
    is_expired,
    list_challenge_codes,
    list_recent_codes,
)
from koupe.auth.models import SignInCode
from koupe.auth.schemas import CodeInput
from koupe.auth.send_limits import check_send_limits, compute_mailbox_hash, compute_network_tag
from koupe.auth.tokens import compute_keyed_hash
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.errors import (
    EmailUnavailableError,
    InvalidInputError,
)
from koupe.mailer import Email, RecipientRejectedError
from koupe.translations import MessageCatalog

MESSAGES = MessageCatalog("koupe.auth")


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
        mailbox_codes = list_recent_codes(transaction, SignInCode.mailbox_hash == mailbox_hash)
        key_hash = compute_key_hash(transaction, recipient.scoped_email, idempotency_key)
        for row in mailbox_codes:
            if key_hash and row.send_key_hash == key_hash and not is_expired(transaction, row):
                return row.challenge_id, []
        network_tag = compute_network_tag(settings, mailbox_hash, network)
        check_send_limits(transaction, mailbox_codes, network_tag=network_tag)
        rows.append(
            SignInCode(
                challenge_id=challenge_id,
                email_hash=compute_keyed_hash(settings, recipient.scoped_email),
                mailbox_hash=mailbox_hash,
                network_tag=network_tag,
                code_hash=compute_code_hash(settings, recipient, code),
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
        histories = (list_challenge_codes(transaction, challenge_id, item) for item in recipients)
        if all(rows and has_attempts_left(transaction, rows) for rows in histories):
            return challenge_id
    return secrets.token_hex(16)


def _delete_codes(transaction: Transaction, code_ids: list[int]) -> None:
    transaction.session.execute(delete(SignInCode).where(SignInCode.id.in_(code_ids)))
