import pytest

from tests.support.appointments import send_cancellation
from tests.support.factories import TOMORROW, create_appointment, create_request
from tests.support.offers import get_offer_options


@pytest.fixture
def appointments(client, competitor):
    """Ten bookings with the competitor, from €40 to €58."""
    return [
        create_appointment(
            client,
            competitor,
            proposedStart=f"{TOMORROW}T{10 + index}:00+02:00",
            priceCents=4000 + 200 * index,
        )
        for index in range(10)
    ]


def get_usual_price(professional, client):
    return get_offer_options(professional, create_request(client))["usualPrice"]


def test_usual_price_is_rounded_to_5_euros(client, professional, appointments):
    assert get_usual_price(professional, client) == {"lowCents": 4500, "highCents": 5500}


def test_own_bookings_do_not_count(client, competitor, appointments):
    assert get_usual_price(competitor, client) is None


def test_nine_bookings_give_no_usual_price(client, professional, appointments):
    send_cancellation(client, appointments[0])

    assert get_usual_price(professional, client) is None
