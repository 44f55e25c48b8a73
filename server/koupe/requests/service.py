"""Posts a request."""

from datetime import datetime, timedelta

from sqlalchemy import func, select

from koupe.clock import is_skipped_time, to_instant, to_local_time
from koupe.db.base import generate_id
from koupe.db.transaction import Transaction
from koupe.enums import Country, ServiceType
from koupe.errors import FieldErrorCode, InvalidInputError, OpenRequestLimitError
from koupe.geometry import Position, snap_to_grid
from koupe.places import service as places
from koupe.quotas import service as quotas
from koupe.requests.models import Request
from koupe.requests.schemas import RequestInput
from koupe.uploads import service as uploads
from koupe.uploads.models import UploadPurpose
from koupe.users.models import User

MAX_LEAD_TIME = timedelta(days=60)


def create_request(transaction: Transaction, user: User, *, body: RequestInput) -> str:
    if body.draft_id and (
        posted_id := transaction.session.scalar(
            select(Request.id).filter_by(client_id=user.id, draft_id=body.draft_id)
        )
    ):
        return posted_id
    position = Position(body.lat, body.lng)
    country = resolve_country(position)
    if field_errors := _find_window_errors(body, country, transaction.now):
        raise InvalidInputError(field_errors)
    _check_open_request_limit(transaction, user)
    quotas.consume_quota(transaction, quotas.REQUESTS, user.id)
    request_id = generate_id()
    grid_position = snap_to_grid(position)
    request = Request(
        **body.model_dump(exclude={"photo_ids", "address_details", "color_history"}),
        id=request_id,
        client_id=user.id,
        photo_ids=_attach_photos(transaction, user, request_id, body.photo_ids),
        address_details=body.address_details or None,
        color_history=body.color_history if body.service_type is ServiceType.COLOUR else None,
        starts_at=to_instant(body.date, body.time_from, country),
        expires_at=to_instant(body.date, body.time_to, country),
        grid_lat=grid_position.lat,
        grid_lng=grid_position.lng,
        # In a cell that spans two localities, the exact pin's locality would leak its position.
        locality=places.find_locality(
            lat=grid_position.lat, lng=grid_position.lng, country=country
        ),
        country=country,
        created_at=transaction.now,
    )
    transaction.insert(request)
    transaction.outbox_kinds.add("broadcast")
    transaction.emit("request:changed", [user.id], {"requestId": request_id})
    return request_id


def resolve_country(position: Position) -> Country:
    country = places.find_country(lat=position.lat, lng=position.lng)
    if country is None:
        raise InvalidInputError({"lat": "outside_service_countries"})
    return country


def _find_window_errors(
    body: RequestInput, country: Country, now: datetime
) -> dict[str, FieldErrorCode]:
    today = to_local_time(now, country).date()
    if not today <= body.date <= today + MAX_LEAD_TIME:
        return {"date": "date_out_of_range"}
    if is_skipped_time(body.date, body.time_from, country):
        return {"timeFrom": "time_skipped"}
    if is_skipped_time(body.date, body.time_to, country):
        return {"timeTo": "time_skipped"}
    if body.time_from >= body.time_to:
        return {"timeTo": "window_reversed"}
    if to_instant(body.date, body.time_to, country) <= now:
        return {"timeTo": "time_passed"}
    return {}


def _check_open_request_limit(transaction: Transaction, user: User) -> None:
    limit = transaction.settings.max_open_requests
    open_count = transaction.session.scalars(
        select(func.count()).where(Request.client_id == user.id, Request.is_open(transaction.now))
    ).one()
    if open_count >= limit:
        raise OpenRequestLimitError(f"The limit max_open_requests={limit} is reached.")


def _attach_photos(
    transaction: Transaction, user: User, request_id: str, upload_ids: list[str]
) -> list[str]:
    # Attaching may copy files, which a rollback would leave behind, so every id is checked first.
    for upload_id in upload_ids:
        uploads.get_own_upload(
            transaction, user, upload_id, purpose=UploadPurpose.REQUEST, field_name="photoIds"
        )
    return [
        uploads.attach_upload(
            transaction,
            user,
            upload_id=upload_id,
            purpose=UploadPurpose.REQUEST,
            parent_id=request_id,
            field_name="photoIds",
        ).id
        for upload_id in dict.fromkeys(upload_ids)
    ]
