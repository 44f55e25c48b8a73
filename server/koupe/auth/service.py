"""Device sessions: signing in, signing up, authenticating and revoking."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select

from koupe.auth import tokens
from koupe.auth.models import DeletedEmail, DeviceSession
from koupe.auth.schemas import SignedIn, SignUpInput, SignUpRequired
from koupe.db.base import generate_id
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.errors import (
    AccountDeletedError,
    AccountExistsError,
    AccountSuspendedError,
    DeletedAccountTokenError,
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


def sign_up(transaction: Transaction, *, body: SignUpInput, idempotency_key: str) -> SignedIn:
    """A retry with the same token and key returns the first call's session, unless it has ended."""
    claims = tokens.decode_sign_up_token(transaction.settings, body.sign_up_token)
    email = claims.verified_email
    session_id = _derive_session_id(transaction, body.sign_up_token, idempotency_key)
    if user := find_user_by_email(transaction, email):
        if _find_session_user(transaction, session_id) is None:
            raise AccountExistsError
        return _build_signed_in(transaction, user, session_id)
    if claims.expires_at <= transaction.now:
        raise SignUpExpiredError
    # The deletion record outlives the token, so a token creates at most one account.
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
    return create_session(transaction, user, session_id=session_id)


def create_session(
    transaction: Transaction, user: User, *, session_id: str | None = None
) -> SignedIn:
    device_session = DeviceSession(
        id=session_id or generate_id(),
        user_id=user.id,
        created_at=transaction.now,
        expires_at=transaction.now + SESSION_LIFETIME,
    )
    return _build_signed_in(transaction, user, transaction.insert(device_session).id)


def authenticate_session(
    transaction: Transaction, *, session_id: str, user_id: str | None = None
) -> User:
    """Given the token's `user_id`, the error states whether that account was deleted."""
    if user := _find_session_user(transaction, session_id):
        return user
    owner = transaction.session.get(User, user_id) if user_id else None
    if owner and owner.deletion_requested_at:
        raise DeletedAccountTokenError
    raise UnauthenticatedError


def sign_out(transaction: Transaction, user: User, *, session_id: str) -> None:
    revoke_sessions(transaction, DeviceSession.user_id == user.id, DeviceSession.id == session_id)


def revoke_sessions(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions with their push tokens; their sockets close after the commit."""
    transaction.revoked_session_ids += transaction.session.scalars(
        delete(DeviceSession).where(*conditions).returning(DeviceSession.id)
    )


def find_user_by_email(transaction: Transaction, email: str) -> User | None:
    return transaction.session.scalar(select(User).where(User.email == email))


def is_email_deleted(transaction: Transaction, email: str) -> bool:
    email_hash = tokens.compute_keyed_hash(transaction.settings, email)
    record = transaction.session.get(DeletedEmail, email_hash)
    return record is not None and record.expires_at > transaction.now


def _find_session_user(transaction: Transaction, session_id: str) -> User | None:
    now = transaction.now
    return transaction.session.scalar(
        select(User).where(
            lambda: and_(
                DeviceSession.id == session_id,
                DeviceSession.expires_at > now,
                User.id == DeviceSession.user_id,
            )
        )
    )


def _derive_session_id(transaction: Transaction, sign_up_token: str, idempotency_key: str) -> str:
    if not idempotency_key:
        return generate_id()
    digest = tokens.compute_keyed_hash(transaction.settings, f"{sign_up_token} {idempotency_key}")
    return str(UUID(digest[:32]))


def _build_signed_in(transaction: Transaction, user: User, session_id: str) -> SignedIn:
    claims = tokens.SessionClaims(session_id, user.role, user.id)
    return SignedIn(
        token=tokens.encode_session_token(transaction.settings, claims),
        user=users.get_account(transaction, user),
    )


def _reject_deleted_email(transaction: Transaction, email: str) -> None:
    if is_email_deleted(transaction, email):
        raise AccountDeletedError
