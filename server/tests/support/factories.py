"""Builds test data. Accounts are created directly; everything else goes through the HTTP API."""

import io
import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

from PIL import Image
from sqlalchemy import select

from koupe.auth.service import create_session
from koupe.enums import Country, Language, Role
from koupe.geometry import KM_PER_DEGREE
from koupe.notifications.models import Notification
from koupe.professionals.models import ProfessionalProfile, VerificationStatus
from koupe.professionals.schemas import ProfileUpdate
from koupe.professionals.service import update_profile
from koupe.users.service import create_user
from tests.support.api import Api

ATHENS = {"lat": 37.9755, "lng": 23.7348}
AMSTERDAM = {"lat": 52.3731, "lng": 4.8922}
CENTERS = {"GR": ATHENS, "NL": AMSTERDAM}
PREMISES = {"premisesAddress": "Skoufa 30", "premisesLat": 37.9795, "premisesLng": 23.7390}
TODAY, TOMORROW = "2027-01-11", "2027-01-12"
# The start of the factories' offer, another start in their request's window, and its end.
OFFER_START = f"{TOMORROW}T10:00+02:00"
LATER_START = f"{TOMORROW}T12:00+02:00"
WINDOW_END = f"{TOMORROW}T14:00+02:00"


@dataclass
class Actor:
    """A signed-in user. Paths are relative to `/v1`."""

    api: Api
    id: str
    email: str
    token: str

    def request(self, method, path, *, headers=None, **kwargs):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.api.client.request(method, f"/v1{path}", headers=headers, **kwargs)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, body=None, **kwargs):
        return self.request("POST", path, json=body, **kwargs)

    def put(self, path, body=None):
        return self.request("PUT", path, json=body)

    def patch(self, path, body):
        return self.request("PATCH", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def list_items(self, path, **params):
        return read_json(self.get(path, **params))["items"]


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def create_actor(api, role, *, country="GR", language="en", name="Eleni Papadaki", prepare=None):
    def create(transaction):
        user = create_user(
            transaction,
            email=f"{uuid.uuid4().hex}@example.com",
            role=role,
            country=Country(country),
            language=Language(language),
            display_name=name,
            phone="+306912345678",
        )
        if prepare:
            prepare(transaction, user)
        return Actor(api, user.id, user.email, create_session(transaction, user).token)

    return api.run_transaction(create)


def create_client(api, **options):
    return create_actor(api, Role.CLIENT, **options)


def create_moderator(api, **options):
    return create_actor(api, Role.MODERATOR, **options)


def create_professional(
    api, *, country="GR", language="en", name="Sofia Nikolaou", verification="verified", **profile
):
    """`profile` overrides fields of PUT /me/profile. The area is 10 km around the capital."""
    body = {
        "bio": "Colourist for eleven years.",
        "services": ["cut", "colour"],
        "areaLat": CENTERS[country]["lat"],
        "areaLng": CENTERS[country]["lng"],
        "areaRadiusKm": 10,
        **profile,
    }

    def prepare(transaction, user):
        update_profile(transaction, user, body=ProfileUpdate.model_validate(body))
        row = transaction.session.get_one(ProfessionalProfile, user.id)
        row.verification = VerificationStatus(verification)
        row.submitted_at = transaction.now if row.is_submitted else None

    return create_actor(
        api, Role.PROFESSIONAL, country=country, language=language, name=name, prepare=prepare
    )


def build_jpeg(size=(64, 48), color="red"):
    buffer = io.BytesIO()
    Image.new("RGB", size, color).save(buffer, "JPEG")
    return buffer.getvalue()


def send_upload(actor, content, purpose="request", **kwargs):
    return actor.post(
        "/uploads", files={"file": ("file", content)}, data={"purpose": purpose}, **kwargs
    )


def create_upload(actor, purpose="request"):
    return read_json(send_upload(actor, build_jpeg(), purpose))


def build_request_body(**overrides):
    return {
        "serviceType": "cut",
        "description": "Shoulder length, please.",
        "photoIds": [],
        "date": TOMORROW,
        "timeFrom": "10:00",
        "timeTo": "14:00",
        "addressText": "Filolaou 84",
        **ATHENS,
        **overrides,
    }


def create_request(client, **overrides):
    return read_json(client.post("/requests", build_request_body(**overrides)))


def build_offer_body(**overrides):
    return {
        "priceCents": 4000,
        "durationMin": 60,
        "proposedStart": OFFER_START,
        "placeType": "client",
        **overrides,
    }


def create_offer(professional, request, **overrides):
    body = build_offer_body(**overrides)
    return read_json(professional.post(f"/requests/{request['id']}/offers", body))


def send_acceptance(client, offer, **kwargs):
    return client.post(f"/offers/{offer['id']}/accept", {"version": offer["version"]}, **kwargs)


def create_appointment(client, professional, **offer_overrides):
    """Book tomorrow from 10:00 to 11:00 in Athens."""
    offer = create_offer(professional, create_request(client), **offer_overrides)
    return read_json(send_acceptance(client, offer))


def create_review(client, professional, *, stars=5, text=None):
    """Book 10:00 on the next day, move the clock to its end, and rate it."""
    clock = client.api.clock
    day = (clock() + timedelta(days=1)).date().isoformat()
    request = create_request(client, date=day)
    offer = create_offer(professional, request, proposedStart=f"{day}T10:00+02:00")
    appointment = read_json(send_acceptance(client, offer))
    move_clock_to(client.api, appointment["end"])
    body = {"stars": stars, "text": text}
    return read_json(client.post(f"/appointments/{appointment['id']}/review", body))


def move_clock_to(api, instant, **offset):
    """Set the clock to the ISO 8601 `instant`, plus `offset` in timedelta's keywords."""
    api.clock.set_time(datetime.fromisoformat(instant) + timedelta(**offset))


def offset_north(position, distance_km):
    return {"lat": position["lat"] + distance_km / KM_PER_DEGREE, "lng": position["lng"]}


def read_error(response):
    """Return the status and the error code of an error response."""
    return response.status_code, response.json().get("code")


def read_field_errors(response):
    """Return the field errors of a 422, or an empty dict for a success."""
    if response.is_success:
        return {}
    assert response.status_code == 422, response.text
    return response.json()["fields"]


def list_notification_kinds(actor):
    """Return the actor's notification kinds, oldest first, without those of the broadcast."""
    statement = (
        select(Notification.kind)
        .where(Notification.user_id == actor.id, Notification.kind != "new_request")
        .order_by(Notification.created_at)
    )
    return actor.api.run_transaction(
        lambda transaction: transaction.session.scalars(statement).all()
    )


def list_stored_upload_ids(api):
    """Return the ids of the uploads that have files on disk."""
    return {path.stem for path in api.context.settings.upload_directory.glob("*/*")}
