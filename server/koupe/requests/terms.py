"""Validates what the client asks for and derives its columns, for posting and for editing."""

from datetime import datetime, timedelta

from koupe.clock import is_skipped_time, to_instant, to_local_time
from koupe.db.transaction import Transaction
from koupe.enums import Country, ServiceType
from koupe.errors import FieldErrorCode, InvalidInputError
from koupe.geometry import Position, snap_to_grid
from koupe.places import service as places
from koupe.requests.models import Request
from koupe.uploads import service as uploads
from koupe.uploads.models import Upload, UploadPurpose
from koupe.users.models import User

MAX_LEAD_TIME = timedelta(days=60)


def resolve_country(position: Position) -> Country:
    country = places.find_country(lat=position.lat, lng=position.lng)
    if country is None:
        raise InvalidInputError({"lat": "outside_service_countries"})
    return country


def set_pin(request: Request, position: Position, now: datetime) -> None:
    cell = snap_to_grid(position)
    request.lat, request.lng = position
    request.pin_saved_at = now
    request.country = resolve_country(position)
    request.grid_lat, request.grid_lng = cell
    # In a cell that spans two localities, the exact pin's locality would leak its position.
    request.locality = places.find_locality(lat=cell.lat, lng=cell.lng, country=request.country)


def resolve_window(request: Request, now: datetime) -> None:
    """Convert the wall-clock window to instants, or raise its field error."""
    if field_errors := _find_window_errors(request, now):
        raise InvalidInputError(field_errors)
    request.starts_at = to_instant(request.date, request.time_from, request.country)
    request.expires_at = to_instant(request.date, request.time_to, request.country)


def clear_unused_details(request: Request) -> None:
    request.address_details = request.address_details or None
    if request.service_type is not ServiceType.COLOUR:
        request.color_history = None


def set_photos(
    transaction: Transaction, user: User, request: Request, upload_ids: list[str]
) -> None:
    """Attach the new uploads, and delete the request's photos that `upload_ids` omits."""
    added_ids = [
        upload_id for upload_id in dict.fromkeys(upload_ids) if upload_id not in request.photo_ids
    ]
    # Attaching may copy files, which a rollback would leave behind, so every id is checked first.
    for upload_id in added_ids:
        uploads.get_own_upload(
            transaction, user, upload_id, purpose=UploadPurpose.REQUEST, field_name="photoIds"
        )
    attached_ids = {
        upload_id: uploads.attach_upload(
            transaction,
            user,
            upload_id=upload_id,
            purpose=UploadPurpose.REQUEST,
            parent_id=request.id,
            field_name="photoIds",
        ).id
        for upload_id in added_ids
    }
    if removed_ids := set(request.photo_ids) - set(upload_ids):
        uploads.delete_uploads(transaction, Upload.id.in_(removed_ids))
    request.photo_ids = [
        attached_ids.get(upload_id, upload_id) for upload_id in dict.fromkeys(upload_ids)
    ]


def _find_window_errors(request: Request, now: datetime) -> dict[str, FieldErrorCode]:
    date, country = request.date, request.country
    today = to_local_time(now, country).date()
    if not today <= date <= today + MAX_LEAD_TIME:
        return {"date": "date_out_of_range"}
    if is_skipped_time(date, request.time_from, country):
        return {"timeFrom": "time_skipped"}
    if is_skipped_time(date, request.time_to, country):
        return {"timeTo": "time_skipped"}
    if request.time_from >= request.time_to:
        return {"timeTo": "window_reversed"}
    if to_instant(date, request.time_to, country) <= now:
        return {"timeTo": "time_passed"}
    return {}
