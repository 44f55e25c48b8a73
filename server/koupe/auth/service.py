"""Device sessions: signing in, signing up, authenticating and revoking."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from koupe.auth import tokens
from koupe.auth.models import DeletedEmail, DeviceSession
from koupe.auth.schemas import SignedIn, SignUpInput, SignUpRequired
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.errors import (
    AccountDeletedError,
    AccountSuspendedError,
    SignUpExpiredError,
    UnauthenticatedError,
)
from koupe.users import service as users
from koupe.users.models import User

SESSION_LIFETIME = timedelta(days=90)


def sign_in(
    transaction: Transaction, *, verified_email: str, language: Language | None = None
) -> SignedIn | SignUpRequired:
    user = find_user_by_email(transaction, verified_email)
    if user is None:
        _reject_deleted_email(transaction, verified_email)
        return SignUpRequired(
            sign_up_token=tokens.encode_sign_up_token(
                transaction.settings, email=verified_email, now=transaction.now
            )
        )
    if user.suspended_at:
        raise AccountSuspendedError
    user.language = language or user.language
    return create_session(transaction, user)


def sign_up(transaction: Transaction, *, body: SignUpInput) -> SignedIn:
    email = tokens.decode_sign_up_token(
        transaction.settings, body.sign_up_token, now=transaction.now
    )
    # The account that a token created, or its deletion record, outlives the token.
    if find_user_by_email(transaction, email):
        raise SignUpExpiredError
    _reject_deleted_email(transaction, email)
    user = users.create_user(
        transaction,
        email=email,
        role=body.role,
        country=body.country,
        language=body.language,
        display_name=body.display_name,
        phone=body.phone,
    )
    return create_session(transaction, user)


def create_session(transaction: Transaction, user: User) -> SignedIn:
    now = transaction.now
    device_session = transaction.insert(
        DeviceSession(user_id=user.id, created_at=now, expires_at=now + SESSION_LIFETIME)
    )
    claims = tokens.SessionClaims(device_session.id, user.role)
    return SignedIn(
        token=tokens.encode_session_token(transaction.settings, claims),
        user=users.get_account(transaction, user),
    )


def authenticate_session(transaction: Transaction, *, session_id: str) -> User:
    user = transaction.session.scalar(
        select(User)
        .join(DeviceSession, DeviceSession.user_id == User.id)
        .where(DeviceSession.id == session_id, DeviceSession.expires_at > transaction.now)
    )
    if user is None:
        raise UnauthenticatedError
    return user


def sign_out(transaction: Transaction, user: User, *, session_id: str) -> None:
    revoke_sessions(transaction, DeviceSession.user_id == user.id, DeviceSession.id == session_id)


def revoke_sessions(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions with their push tokens; their sockets close after the commit."""
    transaction.revoked_session_ids += transaction.session.scalars(
        delete(DeviceSession).where(*conditions).returning(DeviceSession.id)
    )


def find_user_by_email(transaction: Transaction, email: str) -> User | None:
    return transaction.session.scalar(select(User).where(User.email == email))


def _reject_deleted_email(transaction: Transaction, email: str) -> None:
    email_hash = tokens.compute_keyed_hash(transaction.settings, email)
    record = transaction.session.get(DeletedEmail, email_hash)
    if record and record.expires_at > transaction.now:
        raise AccountDeletedError
