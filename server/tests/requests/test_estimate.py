from datetime import timedelta

import pytest

from koupe.requests import estimates
from tests.support.appointments import send_cancellation
from tests.support.blocks import insert_block
from tests.support.factories import (
    ATHENS,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    offset_north,
    read_json,
    send_acceptance,
)

PRICES = (2000, 3000, 4000, 5000, 9000)


def get_estimate(client, **overrides):
    return read_json(
        client.get("/requests/estimate", **ATHENS | {"serviceType": "cut"} | overrides)
    )


def book_prices(client, prices, *, professional_count=3):
    professionals = [create_professional(client.api) for _ in range(professional_count)]
    return [
        create_appointment(
            client,
            professionals[index % professional_count],
            priceCents=price,
            proposedStart=f"2027-01-12T1{index}:00+02:00",
        )
        for index, price in enumerate(prices)
    ]


def test_estimated_locality_equals_the_request_locality(api):
    client = create_client(api)
    # The pin lies in Syntagma, and the centre of its grid cell does not.
    pin = {"lat": 37.9762, "lng": 23.7315}

    assert get_estimate(client, **pin)["locality"] == create_request(client, **pin)["locality"]


def test_count_includes_only_professionals_who_would_see_the_request(api):
    client = create_client(api)
    create_professional(api, services=["styling"])
    create_professional(api, verification="pending")
    create_professional(api, areaLat=offset_north(ATHENS, 11)["lat"])
    insert_block(client, create_professional(api))

    assert get_estimate(client)["matchingProfessionalCount"] == 1


def test_price_range_is_the_interquartile_range_of_booked_prices(api):
    client = create_client(api)
    book_prices(client, PRICES)

    assert get_estimate(client)["priceRange"] == {"lowCents": 3000, "highCents": 5000}


def test_price_range_uses_the_latest_bookings(api, monkeypatch):
    monkeypatch.setattr(estimates, "MAX_BOOKING_COUNT", len(PRICES))
    client = create_client(api)
    book_prices(client, [100_000] * 3)
    book_prices(client, PRICES)

    assert get_estimate(client)["priceRange"] == {"lowCents": 3000, "highCents": 5000}


@pytest.mark.parametrize(("booking_count", "professional_count"), [(4, 3), (5, 2)])
def test_price_range_needs_five_bookings_and_three_professionals(
    api, booking_count, professional_count
):
    client = create_client(api)
    book_prices(client, PRICES[:booking_count], professional_count=professional_count)

    assert get_estimate(client)["priceRange"] is None


def test_price_range_ignores_pending_offers_and_cancelled_appointments(api):
    client = create_client(api)
    appointments = book_prices(client, PRICES)
    send_cancellation(client, appointments[0])
    create_offer(create_professional(api), create_request(client))

    assert get_estimate(client)["priceRange"] is None


@pytest.mark.parametrize("overrides", [{"serviceType": "colour"}, offset_north(ATHENS, 16)])
def test_price_range_excludes_other_services_and_areas(api, overrides):
    client = create_client(api)
    book_prices(client, PRICES)

    assert get_estimate(client, **overrides)["priceRange"] is None


def test_price_range_covers_180_days(api):
    book_prices(create_client(api), PRICES)

    api.clock.advance(timedelta(days=179))
    assert get_estimate(create_client(api))["priceRange"] is not None
    api.clock.advance(timedelta(days=1))
    assert get_estimate(create_client(api))["priceRange"] is None


def test_booking_for_several_people_is_left_out_of_the_price_range(client, professional):
    book_prices(client, PRICES)
    expected = get_estimate(client)["priceRange"]

    offer = create_offer(professional, create_request(client, personCount=2), priceCents=20_000)
    read_json(send_acceptance(client, offer))

    assert get_estimate(client)["priceRange"] == expected
