"""Edits a professional's own profile."""

from sqlalchemy import select

from koupe.db.base import Locality
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType
from koupe.errors import InvalidInputError
from koupe.geometry import to_position
from koupe.offers.models import Offer
from koupe.places import service as places
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.premises_appointments import move_appointments
from koupe.professionals.queries import get_own_profile
from koupe.professionals.schemas import OwnProfile, ProfileUpdate
from koupe.quotas import service as quotas
from koupe.requests.models import Request
from koupe.uploads import service as uploads
from koupe.uploads.models import Upload, UploadPurpose
from koupe.users.models import User


def update_profile(transaction: Transaction, user: User, *, body: ProfileUpdate) -> OwnProfile:
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    _update_description(profile, body)
    if body.shares_phone is not None:
        profile.shares_phone = body.shares_phone
    if "avatar_id" in body.model_fields_set and body.avatar_id != profile.avatar_id:
        _replace_avatar(transaction, user, profile, body.avatar_id)
    if body.model_fields_set & {"area_lat", "area_lng", "area_radius_km"}:
        _update_area(transaction, profile, body)
    if body.model_fields_set & {"premises_address", "premises_lat", "premises_lng"}:
        _update_premises(transaction, profile, body)
    if body.moves_appointments:
        move_appointments(transaction, profile)
    transaction.emit("profile:changed", [user.id], {"professionalId": user.id})
    return get_own_profile(transaction, user)


def _update_description(profile: ProfessionalProfile, body: ProfileUpdate) -> None:
    if profile.is_submitted and body.bio == "":
        raise InvalidInputError({"bio": "required"})
    if profile.is_submitted and body.services == []:
        raise InvalidInputError({"services": "required"})
    if body.bio is not None:
        profile.bio = body.bio
    if body.services is not None:
        profile.services = list(dict.fromkeys(body.services))
    if "salon_name" in body.model_fields_set:
        profile.salon_name = body.salon_name or None
    if body.spoken_languages is not None:
        profile.spoken_languages = list(dict.fromkeys(body.spoken_languages))


def _replace_avatar(
    transaction: Transaction, user: User, profile: ProfessionalProfile, upload_id: str | None
) -> None:
    if profile.avatar_id:
        uploads.delete_uploads(transaction, Upload.id == profile.avatar_id)
    if upload_id is not None:
        uploads.attach_upload(
            transaction,
            user,
            upload_id=upload_id,
            purpose=UploadPurpose.AVATAR,
            parent_id=user.id,
            field_name="avatarId",
        )
    profile.avatar_id = upload_id


def _update_area(
    transaction: Transaction, profile: ProfessionalProfile, body: ProfileUpdate
) -> None:
    lat = profile.area_lat if body.area_lat is None else body.area_lat
    lng = profile.area_lng if body.area_lng is None else body.area_lng
    radius_km = body.area_radius_km or profile.area_radius_km
    if (lat, lng, radius_km) == (profile.area_lat, profile.area_lng, profile.area_radius_km):
        return
    if radius_km is None:
        raise InvalidInputError({"areaRadiusKm": "required"})
    profile.area_locality = _resolve_locality(profile, lat, lng, field_name="areaLat")
    # Each new area is compared with the exact pin of later requests from the same address.
    if profile.is_verified:
        quotas.consume_quota(transaction, quotas.AREA_CHANGES, profile.user_id)
    profile.area_center, profile.area_radius_km = to_position(lat, lng), radius_km
    profile.area_saved_at = transaction.now


def _update_premises(
    transaction: Transaction, profile: ProfessionalProfile, body: ProfileUpdate
) -> None:
    address, lat, lng = body.premises_address, body.premises_lat, body.premises_lng
    profile.is_premises_pin_exact = body.is_premises_pin_exact
    if (address, lat, lng) == (
        profile.premises_address,
        profile.premises_lat,
        profile.premises_lng,
    ):
        return
    is_removal = (address, lat, lng) == (None, None, None)
    if address is None and not is_removal:
        raise InvalidInputError({"premisesAddress": "required"})
    _revise_premises_offers(transaction, profile, is_removal=is_removal)
    profile.premises_locality = (
        None if is_removal else _resolve_locality(profile, lat, lng, field_name="premisesLat")
    )
    profile.premises_address, profile.premises_lat, profile.premises_lng = address, lat, lng


def _revise_premises_offers(
    transaction: Transaction, profile: ProfessionalProfile, *, is_removal: bool
) -> None:
    """Increment `version` of pending premises offers, so that accepting the old terms fails."""
    rows = transaction.session.execute(
        select(Offer, Request.client_id)
        .join(Request, Request.id == Offer.request_id)
        .where(
            Offer.professional_id == profile.user_id,
            Offer.place_type == PlaceType.PREMISES,
            Offer.is_pending(transaction.now),
        )
    ).all()
    if rows and is_removal:
        raise InvalidInputError({"premisesAddress": "premises_in_use"})
    for offer, client_id in rows:
        offer.version += 1
        transaction.emit("offer:changed", [client_id], offer.event_payload)


def _resolve_locality(
    profile: ProfessionalProfile, lat: float | None, lng: float | None, *, field_name: str
) -> Locality:
    if lat is None or lng is None:
        raise InvalidInputError({field_name: "required"})
    if places.find_country(lat=lat, lng=lng) is not profile.country:
        raise InvalidInputError({field_name: "outside_own_country"})
    return places.find_locality(lat=lat, lng=lng, country=profile.country)
