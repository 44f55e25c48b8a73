import pytest

from tests.support.factories import (
    TOMORROW,
    create_client,
    create_offer,
    create_professional,
    create_request,
    read_field_errors,
    read_json,
)
from tests.support.schedules import send_working_hours


def test_saving_replaces_the_week(api):
    professional = create_professional(api)
    send_working_hours(professional, (1, "09:00", "17:00"))

    send_working_hours(professional, (2, "17:00", "00:00"), (2, "09:00", "14:00"))

    assert read_json(professional.get("/me/working-hours"))["periods"] == [
        {"weekday": 2, "timeFrom": "09:00", "timeTo": "14:00"},
        {"weekday": 2, "timeFrom": "17:00", "timeTo": "00:00"},
    ]


@pytest.mark.parametrize(
    ("periods", "has_overlap"),
    [
        ([(1, "09:00", "14:00"), (1, "14:00", "18:00")], False),
        ([(1, "09:00", "14:00"), (1, "13:59", "18:00")], True),
        ([(1, "09:00", "14:00"), (1, "09:00", "10:00")], True),
        ([(1, "20:00", "00:00"), (2, "00:00", "02:00")], False),
        ([(7, "20:00", "02:00"), (1, "01:00", "09:00")], True),
    ],
)
def test_periods_must_not_overlap(api, periods, has_overlap):
    response = send_working_hours(create_professional(api), *periods)

    assert read_field_errors(response) == ({"periods": "periods_overlap"} if has_overlap else {})


def test_offer_outside_the_hours_is_accepted(api):
    professional = create_professional(api)
    send_working_hours(professional, (1, "09:00", "17:00"))
    request = create_request(create_client(api))

    offer = create_offer(professional, request, proposedStart=f"{TOMORROW}T23:30+02:00")

    assert offer["status"] == "pending"
