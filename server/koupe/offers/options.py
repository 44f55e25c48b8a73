"""Builds the offer form's default values and candidate start times."""

from datetime import datetime, timedelta

from koupe.availability.queries import list_working_periods
from koupe.availability.schedule_fit import (
    TRAVEL_SPEED_KMH,
    Neighbor,
    Slot,
)
from koupe.availability.suggestions import choose_suggestions
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType, ServiceType
from koupe.geometry import compute_display_distance_km
from koupe.offers.models import Offer
from koupe.offers.schemas import (
    OfferDefaults,
    OfferOptions,
    SlotNeighbor,
    StartSlot,
    StartSuggestion,
)
from koupe.offers.service import find_pending_offer, find_start_error
from koupe.professionals.models import ProfessionalProfile
from koupe.requests import schedule
from koupe.requests.estimates import compute_usual_price
from koupe.requests.matching import get_request_for_offer
from koupe.requests.models import Request
from koupe.requests.previous_offers import find_previous_offer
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

    These are each half hour of the window, `extra_start`, and the start of the repeated offer.
    """
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    request = get_request_for_offer(transaction, profile, request_id)
    defaults = _get_offer_defaults(transaction, user, profile, request)
    window_starts = schedule.list_candidate_starts(request)
    starts = sorted({*window_starts, *filter(None, [extra_start, defaults.proposed_start])})
    slots = list(
        schedule.evaluate_starts(
            starts,
            profile=profile,
            request=request,
            terms=schedule.SlotTerms(
                duration_min or defaults.duration_min, place_type or defaults.place_type
            ),
            busy_intervals=schedule.get_busy_intervals_near(transaction, user.id, [request]),
            working_periods=list_working_periods(transaction, user.id),
            now=transaction.now,
        )
    )
    window_slots = [slot for slot in slots if slot.start in window_starts]
    suggestions = [
        StartSuggestion(start=suggestion.slot.start, reason=suggestion.reason)
        for suggestion in choose_suggestions(window_slots)
    ]
    return OfferOptions(
        offer_defaults=defaults,
        premises_distance_km=compute_display_distance_km(
            profile.premises_position, request.grid_position
        ),
        slots=[_build_start_slot(slot) for slot in slots],
        suggested_start=suggestions[0].start if suggestions else None,
        suggestions=suggestions,
        usual_price=compute_usual_price(transaction, request, professional_id=user.id),
        travel_speed_kmh=TRAVEL_SPEED_KMH,
    )


def _get_offer_defaults(
    transaction: Transaction, user: User, profile: ProfessionalProfile, request: Request
) -> OfferDefaults:
    if pending_offer := find_pending_offer(transaction, user, request.id):
        return _repeat_offer(transaction, pending_offer, request)
    previous_offer = find_previous_offer(transaction, request, user.id)
    last_offer = previous_offer or schedule.get_last_offers(transaction, user.id).get(
        request.service_type
    )
    terms = schedule.get_default_terms(profile, request, last_offer)
    if previous_offer and request.reposted_from_id:
        repeated = _repeat_offer(transaction, previous_offer, request)
        return repeated.model_copy(update={"place_type": terms.place_type})
    return OfferDefaults(
        price_cents=last_offer and last_offer.price_cents,
        duration_min=terms.duration_min,
        place_type=terms.place_type,
        proposed_start=None,
        message=None,
    )


def _repeat_offer(transaction: Transaction, offer: Offer, request: Request) -> OfferDefaults:
    defaults = OfferDefaults.model_validate(offer)
    if find_start_error(transaction, offer.professional_id, request, offer.proposed_interval):
        defaults.proposed_start = None
    return defaults


def _build_start_slot(slot: Slot) -> StartSlot:
    return StartSlot(
        start=slot.start,
        status=slot.status,
        has_schedule_fit=slot.has_schedule_fit,
        is_short_notice=slot.is_short_notice,
        is_outside_hours=slot.is_outside_hours,
        previous=slot.previous and _build_neighbor(slot.previous),
        next=slot.next and _build_neighbor(slot.next),
    )


def _build_neighbor(neighbor: Neighbor) -> SlotNeighbor:
    return SlotNeighbor(
        start=neighbor.interval.start,
        end=neighbor.interval.end,
        service_type=neighbor.interval.service_type or ServiceType.OTHER,
        is_busy_period=neighbor.interval.service_type is None,
        label=neighbor.interval.label,
        distance_km=round(neighbor.distance_km, 1),
        travel_min=neighbor.travel_time // timedelta(minutes=1),
        is_reachable=neighbor.is_reachable,
    )
