import pytest

from tests.support.appointments import send_cancellation
from tests.support.factories import (
    create_client,
    create_offer,
    create_professional,
    create_request,
    move_clock_to,
)
from tests.support.offers import send_withdrawal
from tests.support.statistics import book_appointment, complete_booking, get_statistics


def get_earnings_by_month(professional):
    months = get_statistics(professional)["months"]
    return {month["month"]: month["earnedCents"] for month in months if month["completedCount"]}


def test_months_are_the_last_twelve(professional):
    months = [month["month"] for month in get_statistics(professional)["months"]]

    assert months == [f"2026-{number:02}" for number in range(2, 13)] + ["2027-01"]


def test_earnings_add_up_the_agreed_prices_by_month(client, professional):
    complete_booking(client, professional, priceCents=4000)
    complete_booking(client, professional, priceCents=2550)
    complete_booking(client, professional, priceCents=1000, day="2027-02-03")

    assert get_earnings_by_month(professional) == {"2027-01": 6550, "2027-02": 1000}


def test_month_starts_at_local_midnight(client, professional):
    complete_booking(client, professional, day="2027-02-01", time="00:30")

    assert get_earnings_by_month(professional) == {"2027-02": 4000}


def test_scheduled_appointment_counts_as_booked(client, professional):
    book_appointment(client, professional)

    assert get_statistics(professional)["bookedCents"] == 4000


def test_scheduled_appointment_is_not_earned(client, professional):
    book_appointment(client, professional)

    assert get_earnings_by_month(professional) == {}


def test_cancelled_appointment_is_neither_booked_nor_earned(client, professional):
    appointment = book_appointment(client, professional)

    send_cancellation(client, appointment)

    assert get_statistics(professional)["bookedCents"] == 0
    assert get_earnings_by_month(professional) == {}


def test_other_professionals_earnings_are_left_out(api, client, professional):
    complete_booking(client, create_professional(api))

    assert get_earnings_by_month(professional) == {}


def test_hourly_rate_divides_the_prices_by_the_durations(client, professional):
    complete_booking(client, professional, priceCents=3000, durationMin=30)
    complete_booking(client, professional, priceCents=5000, durationMin=90)

    assert get_statistics(professional)["hourlyRateCents"] == 4000


def test_pending_and_withdrawn_offers_are_not_decided(api, client, professional):
    book_appointment(client, create_professional(api), competitors=[professional])
    book_appointment(client, professional, time="13:00")
    create_offer(professional, create_request(client))
    withdrawn_offer = create_offer(professional, create_request(client))
    send_withdrawal(professional, withdrawn_offer)

    statistics = get_statistics(professional)

    assert (statistics["wonOfferCount"], statistics["decidedOfferCount"]) == (1, 2)


def test_returning_client_counts_once(api, client, professional):
    for visitor in (client, client, client, create_client(api)):
        complete_booking(visitor, professional)

    assert get_statistics(professional)["returningClientCount"] == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [(-1, 0), (0, 1)])
def test_client_returns_when_the_second_appointment_ends(
    api, client, professional, minutes, expected_count
):
    complete_booking(client, professional)

    move_clock_to(api, book_appointment(client, professional)["end"], minutes=minutes)

    assert get_statistics(professional)["returningClientCount"] == expected_count
