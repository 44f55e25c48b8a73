"""The `Idempotency-Key` header: a repeated write changes nothing and returns the same resource."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Header, Request

from koupe.db.transaction import Transaction
from koupe.errors import IdempotencyKeyReusedError
from koupe.idempotency.models import IdempotencyRecord

KEY_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class IdempotencyKey:
    value: str
    body_hash: str


IdempotencyHeader = Annotated[str, Header(alias="Idempotency-Key", max_length=100)]


def build_idempotency_key(value: str, *, scope: str, body: bytes) -> IdempotencyKey | None:
    if not value:
        return None
    return IdempotencyKey(value, hashlib.sha256(scope.encode() + b"\n" + body).hexdigest())


async def _parse_idempotency_key(
    request: Request, value: IdempotencyHeader = ""
) -> IdempotencyKey | None:
    return build_idempotency_key(value, scope=request.scope["path"], body=await request.body())


OptionalIdempotencyKey = Annotated[IdempotencyKey | None, Depends(_parse_idempotency_key)]


def create_resource_once(
    transaction: Transaction, *, user_id: str, key: IdempotencyKey | None, create: Callable[[], str]
) -> str:
    """Return the resource id stored for `key`, or call `create` and store the id it returns."""
    if key is None:
        return create()
    record = transaction.session.get(IdempotencyRecord, (user_id, key.value))
    if record and record.expires_at > transaction.now:
        if record.body_hash != key.body_hash:
            raise IdempotencyKeyReusedError
        return record.resource_id
    resource_id = create()
    # An expired record that the retention job has not erased yet is overwritten.
    record = record or IdempotencyRecord(user_id=user_id, key=key.value)
    record.body_hash = key.body_hash
    record.resource_id = resource_id
    record.expires_at = transaction.now + KEY_LIFETIME
    transaction.session.add(record)
    return resource_id
