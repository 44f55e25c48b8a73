"""Builds the offer form's default values and candidate start times."""

from datetime import datetime, timedelta

from koupe.availability.queries import get_busy_intervals
from koupe.availability.schedule_fit import (
    TRAVEL_SPEED_KMH,
    Neighbor,
    Slot,
    choose_best_slot,
)
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType
from koupe.geometry import compute_display_distance_km
from koupe.offers.models import Offer
from koupe.offers.schemas import OfferDefaults, OfferOptions, SlotNeighbor, StartSlot
from koupe.offers.service import find_pending_offer
from koupe.professionals.models import ProfessionalProfile
from koupe.requests import schedule
from koupe.requests.matching import get_open_request
from koupe.requests.models import Request
from koupe.users.models import User


def get_offer_options(
    transaction: Transaction,
    user: User,
    *,
    request_id: str,
    duration_min: int | None,
    place_type: PlaceType | None,
    extra_start: datetime | None,
) -> OfferOptions:
    """Evaluate the candidate starts for `duration_min` and `place_type`.

    These are each half hour of the window, `extra_start`, and the start of the user's pending
    offer on the request, whose terms are then the defaults.
    """
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    request = get_open_request(transaction, profile, request_id)
    pending_offer = find_pending_offer(transaction, user, request_id)
    if pending_offer:
        defaults = OfferDefaults.model_validate(pending_offer)
    else:
        last_offer = schedule.get_last_offers(transaction, user.id).get(request.service_type)
        defaults = _build_offer_defaults(profile, request, last_offer)
    window_starts = schedule.list_candidate_starts(request)
    extra_starts = [extra_start, pending_offer.proposed_start if pending_offer else None]
    starts = sorted({*window_starts, *filter(None, extra_starts)})
    slots = schedule.evaluate_starts(
        starts,
        profile=profile,
        request=request,
        terms=schedule.SlotTerms(
            duration_min or defaults.duration_min, place_type or defaults.place_type
        ),
        busy_intervals=get_busy_intervals(transaction, user.id),
        now=transaction.now,
    )
    best_slot = choose_best_slot(slot for slot in slots if slot.start in window_starts)
    return OfferOptions(
        offer_defaults=defaults,
        premises_distance_km=compute_display_distance_km(
            profile.premises_position, request.grid_position
        ),
        slots=[_build_start_slot(slot) for slot in slots],
        suggested_start=best_slot and best_slot.start,
        travel_speed_kmh=TRAVEL_SPEED_KMH,
    )


def _build_offer_defaults(
    profile: ProfessionalProfile, request: Request, last_offer: Offer | None
) -> OfferDefaults:
    terms = schedule.get_default_terms(profile, request, last_offer)
    return OfferDefaults(
        price_cents=last_offer and last_offer.price_cents,
        duration_min=terms.duration_min,
        place_type=terms.place_type,
    )


def _build_start_slot(slot: Slot) -> StartSlot:
    return StartSlot(
        start=slot.start,
        status=slot.status,
        has_schedule_fit=slot.has_schedule_fit,
        is_short_notice=slot.is_short_notice,
        previous=slot.previous and _build_neighbor(slot.previous),
        next=slot.next and _build_neighbor(slot.next),
    )


def _build_neighbor(neighbor: Neighbor) -> SlotNeighbor:
    return SlotNeighbor(
        start=neighbor.interval.start,
        end=neighbor.interval.end,
        service_type=neighbor.interval.service_type,
        distance_km=round(neighbor.distance_km, 1),
        travel_min=neighbor.travel_time // timedelta(minutes=1),
        is_reachable=neighbor.is_reachable,
    )
