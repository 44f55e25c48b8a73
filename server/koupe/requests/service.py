"""Posts a request."""

from sqlalchemy import func, select

from koupe.db.base import generate_id
from koupe.db.transaction import Transaction
from koupe.errors import OpenRequestLimitError
from koupe.geometry import Position
from koupe.quotas import service as quotas
from koupe.requests import invitations, terms
from koupe.requests.models import Request
from koupe.requests.schemas import RequestInput
from koupe.users.models import User


def create_request(transaction: Transaction, user: User, *, body: RequestInput) -> str:
    if body.draft_id and (
        posted_id := transaction.session.scalar(
            select(Request.id).filter_by(client_id=user.id, draft_id=body.draft_id)
        )
    ):
        return posted_id
    request = Request(
        **body.model_dump(exclude={"photo_ids"}),
        id=generate_id(),
        client_id=user.id,
        photo_ids=[],
        created_at=transaction.now,
    )
    terms.set_pin(request, Position(body.lat, body.lng), transaction.now)
    terms.resolve_window(request, transaction.now)
    terms.clear_unused_details(request)
    invitations.validate_invitation(transaction, request)
    _check_open_request_limit(transaction, user)
    quotas.consume_quota(transaction, quotas.REQUESTS, user.id)
    terms.set_photos(transaction, user, request, body.photo_ids)
    transaction.insert(request)
    if body.invited_professional_id:
        invitations.send_invitation(transaction, request, body.invited_professional_id)
    transaction.outbox_kinds.add("broadcast")
    transaction.emit("request:changed", [user.id], request.event_payload)
    return request.id


def _check_open_request_limit(transaction: Transaction, user: User) -> None:
    limit = transaction.settings.max_open_requests
    open_count = transaction.session.scalars(
        select(func.count()).where(Request.client_id == user.id, Request.is_open(transaction.now))
    ).one()
    if open_count >= limit:
        raise OpenRequestLimitError(f"The limit max_open_requests={limit} is reached.")
