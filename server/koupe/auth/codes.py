"""Six-digit email codes as they are stored.

A challenge is one sign-in or email change with its resends. Only its caller knows its id, so nobody
else can supersede its code or exhaust its attempts.
"""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import ColumnElement, select

from koupe.auth.models import SignInCode
from koupe.auth.tokens import compute_keyed_hash
from koupe.db.transaction import Transaction
from koupe.settings import Settings

CODE_LIFETIME_MINUTES = 10
CODE_HISTORY_WINDOW = timedelta(hours=1)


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


def compute_key_hash(transaction: Transaction, email: str, idempotency_key: str) -> str | None:
    if not idempotency_key:
        return None
    return compute_keyed_hash(transaction.settings, f"key {email} {idempotency_key}")


def compute_code_hash(settings: Settings, recipient: Recipient, code: str) -> str:
    return compute_keyed_hash(settings, f"{recipient.scoped_email} {code}")


def is_expired(transaction: Transaction, row: SignInCode) -> bool:
    return transaction.now >= row.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)


def has_attempts_left(transaction: Transaction, challenge_codes: list[SignInCode]) -> bool:
    wrong_attempt_count = sum(row.wrong_attempt_count for row in challenge_codes)
    return wrong_attempt_count < transaction.settings.wrong_codes_per_hour


def list_challenge_codes(
    transaction: Transaction, challenge_id: str, recipient: Recipient
) -> list[SignInCode]:
    return list_recent_codes(
        transaction,
        SignInCode.challenge_id == challenge_id,
        SignInCode.email_hash == compute_keyed_hash(transaction.settings, recipient.scoped_email),
    )


def list_recent_codes(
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
