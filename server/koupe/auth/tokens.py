"""Signed tokens and keyed hashes, all derived from `secret_key`."""

import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import Any

import jwt
from pydantic import SecretStr

from koupe.enums import Role
from koupe.errors import ApiError, SignUpExpiredError, UnauthenticatedError
from koupe.settings import Settings

ALGORITHM = "HS256"
SIGN_UP_TOKEN_LIFETIME = timedelta(minutes=30)


@dataclass(frozen=True, slots=True)
class SessionClaims:
    session_id: str
    role: Role
    # None in the tokens of version 1.0.0.
    user_id: str | None


@dataclass(frozen=True)
class SignUpClaims:
    verified_email: str
    expires_at: datetime


def compute_keyed_hash(settings: Settings, value: str) -> str:
    return hmac.digest(
        settings.secret_key.get_secret_value().encode(), value.encode(), "sha256"
    ).hex()


def encode_session_token(settings: Settings, claims: SessionClaims) -> str:
    """The token has no `exp` claim, because the session row that it names holds the expiry."""
    payload = {"sid": claims.session_id, "role": claims.role, "uid": claims.user_id}
    return _encode_token(settings, {"aud": "session", **payload})


def decode_session_token(settings: Settings, token: str) -> SessionClaims:
    return _decode_session_token(settings.secret_key, token)


def encode_sign_up_token(settings: Settings, *, email: str, now: datetime) -> str:
    payload = {"aud": "sign-up", "sub": email, "exp": now + SIGN_UP_TOKEN_LIFETIME}
    return _encode_token(settings, payload)


def decode_sign_up_token(settings: Settings, token: str) -> SignUpClaims:
    """The caller checks `expires_at`."""
    payload = _decode_token(
        settings.secret_key, token, audience="sign-up", error=SignUpExpiredError
    )
    return SignUpClaims(payload["sub"], datetime.fromtimestamp(payload["exp"], UTC))


# Safe to cache: the claims never change, and every transaction still looks up the session's row.
@lru_cache(maxsize=5000)
def _decode_session_token(secret_key: SecretStr, token: str) -> SessionClaims:
    payload = _decode_token(secret_key, token, audience="session", error=UnauthenticatedError)
    return SessionClaims(payload["sid"], Role(payload["role"]), payload.get("uid"))


@lru_cache(maxsize=1)
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def _encode_token(settings: Settings, payload: dict[str, Any]) -> str:
    return jwt.encode(payload, _load_key(settings.secret_key), ALGORITHM)


def _decode_token(
    secret_key: SecretStr, token: str, *, audience: str, error: type[ApiError]
) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            _load_key(secret_key),
            [ALGORITHM],
            audience=audience,
            # PyJWT would compare `exp` with the system clock instead of the injected one.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as cause:
        raise error from cause
