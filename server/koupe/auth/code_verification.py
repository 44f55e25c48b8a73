"""Verifies and consumes email codes, and counts wrong attempts."""

import hmac
from collections.abc import Mapping

from koupe.api.dependencies import AppContext
from koupe.auth.codes import (
    Recipient,
    compute_code_hash,
    compute_key_hash,
    has_attempts_left,
    is_expired,
    list_challenge_codes,
)
from koupe.auth.models import SignInCode
from koupe.db.transaction import Transaction
from koupe.errors import (
    FieldErrorCode,
    InvalidInputError,
    WrongCodeLimitError,
)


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
        key_hash = compute_key_hash(transaction, recipient.scoped_email, idempotency_key)
        result = _match_code(transaction, challenge_id, recipient, code, key_hash)
        if isinstance(result, SignInCode):
            matches.append((result, key_hash))
        else:
            errors[field_name] = result
    if not errors:
        for row, key_hash in matches:
            row.is_used, row.use_key_hash = True, key_hash
    return errors


def _match_code(
    transaction: Transaction,
    challenge_id: str,
    recipient: Recipient,
    code: str,
    key_hash: str | None,
) -> SignInCode | FieldErrorCode:
    rows = list_challenge_codes(transaction, challenge_id, recipient)
    if not rows:
        return "expired_code"
    if not has_attempts_left(transaction, rows):
        limit = transaction.settings.wrong_codes_per_hour
        raise WrongCodeLimitError(f"The limit wrong_codes_per_hour={limit} is reached.")
    code_hash = compute_code_hash(transaction.settings, recipient, code)
    match = next((row for row in rows if hmac.compare_digest(row.code_hash, code_hash)), None)
    if match is None:
        rows[0].wrong_attempt_count += 1
        return "wrong_code"
    if match is not rows[0]:
        return "superseded_code"
    is_retry = key_hash is not None and match.use_key_hash == key_hash
    if is_expired(transaction, match) or (match.is_used and not is_retry):
        return "expired_code"
    return match
