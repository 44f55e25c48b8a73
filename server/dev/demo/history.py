"""Generates the past bookings from which ratings and price ranges are computed."""

import random
from datetime import time

from dev.demo.content import REPUTATION, OfferContent, RequestContent
from koupe.enums import ServiceType
from koupe.requests.schedule import TYPICAL_DURATIONS_MIN
from koupe.statistics.models import DecidingFactor

RANDOM_SEED = 1
# Shorter than the retention of a request's location, so that no erasure is due at start-up.
HISTORY_DAYS = 80
CLIENT_KEYS = ("neighbour", "student", "suburb", "centre", "parent", "regular", "expat")
DECIDING_FACTORS = (
    DecidingFactor.TIME,
    DecidingFactor.PORTFOLIO,
    DecidingFactor.TIME,
    DecidingFactor.PRICE,
    DecidingFactor.PORTFOLIO,
)
PRICE_RANGES = {
    ServiceType.CUT: (18, 38),
    ServiceType.COLOUR: (44, 78),
    ServiceType.STYLING: (28, 60),
    ServiceType.TREATMENT: (30, 70),
}


def generate_past_requests() -> list[RequestContent]:
    """Return reviewed bookings, oldest first."""
    generator = random.Random(RANDOM_SEED)
    requests = [
        _generate_request(generator, key, index, review_offset=key_index * 5)
        for key_index, (key, record) in enumerate(REPUTATION.professionals.items())
        for index in range(record.review_count)
    ]
    return sorted(requests, key=lambda request: request.day)


def _generate_request(
    generator: random.Random, professional_key: str, index: int, *, review_offset: int
) -> RequestContent:
    record = REPUTATION.professionals[professional_key]
    service_type = record.services[index % len(record.services)]
    days_ago = 3 + index * HISTORY_DAYS // record.review_count
    offer = OfferContent(
        professional=professional_key,
        price=generator.randint(*PRICE_RANGES[service_type]),
        duration_min=TYPICAL_DURATIONS_MIN[service_type],
        start=time(generator.randint(10, 17)),
    )
    # The demo login competes for the other professionals' bookings, which fills its results.
    lost_offer = offer.model_copy(update={"professional": "demo", "price": offer.price + 4})
    return RequestContent(
        client=CLIENT_KEYS[(index + review_offset) % len(CLIENT_KEYS)],
        service_type=service_type,
        posted_hours_ago=(days_ago + 3) * 24,
        day=-days_ago,
        window=(time(10), time(19)),
        offers=[offer] if professional_key == "demo" else [offer, lost_offer],
        deciding_factor=DECIDING_FACTORS[index % len(DECIDING_FACTORS)],
        outcome="reviewed",
        review=REPUTATION.reviews[(index + review_offset) % len(REPUTATION.reviews)],
    )
