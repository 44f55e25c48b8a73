from datetime import datetime
from typing import Any

from koupe.enums import Language
from koupe.notifications.details import NotificationDetails
from koupe.requests.models import Request
from koupe.uploads.schemas import FileLink


def get_summary_fields(request: Request, language: Language, now: datetime) -> dict[str, Any]:
    """Return the fields of RequestSummary, which each view of a request extends."""
    photos = [FileLink.from_upload_id(photo_id) for photo_id in request.photo_ids]
    return {
        "id": request.id,
        "version": request.version,
        "service_type": request.service_type,
        "description": request.description,
        "notes": request.notes,
        "person_count": request.person_count,
        "photos": photos,
        "photo_urls": [photo.url for photo in photos],
        "hair_length": request.hair_length,
        "hair_texture": request.hair_texture,
        "color_history": request.color_history,
        "date": request.date,
        "time_from": request.time_from,
        "time_to": request.time_to,
        "locality": request.locality[language],
        "country": request.country,
        "place_preference": request.place_preference,
        "travel_radius_km": request.travel_radius_km,
        "status": request.get_status(now),
        "offer_count": request.offer_count,
        "created_at": request.created_at,
    }


def build_request_details(request: Request) -> NotificationDetails:
    return NotificationDetails(
        request_id=request.id,
        service_type=request.service_type,
        country=request.country,
        date=request.date,
    )
