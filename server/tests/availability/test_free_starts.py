from datetime import date, timedelta

import pytest

from koupe.availability.intervals import get_day_interval
from koupe.availability.queries import list_free_starts
from koupe.clock import to_local_time
from koupe.professionals.models import ProfessionalProfile
from tests.support.factories import TOMORROW, create_appointment, create_client, create_professional
from tests.support.schedules import create_busy_period, send_working_hours


def list_free_times(professional, day=TOMORROW, **options):
    """Return the wall-clock times at which one hour is free."""

    def list_times(transaction):
        profile = transaction.session.get_one(ProfessionalProfile, professional.id)
        period = get_day_interval(date.fromisoformat(day), profile.country)
        starts = list_free_starts(
            transaction, profile, period=period, duration=timedelta(hours=1), **options
        )
        return [f"{to_local_time(start, profile.country):%H:%M}" for start in starts]

    return professional.api.run_transaction(list_times)


@pytest.mark.parametrize(
    ("periods", "expected"),
    [
        ([(2, "09:00", "10:30"), (2, "17:00", "18:00")], ["09:00", "09:30", "17:00"]),
        ([(2, "22:30", "00:00")], ["22:30", "23:00"]),
        ([(2, "23:00", "00:00"), (3, "00:00", "01:00")], ["23:00", "23:30"]),
        ([(1, "22:00", "01:30")], ["00:00", "00:30"]),
        ([(1, "09:00", "17:00")], []),
    ],
)
def test_starts_lie_within_the_working_hours(api, periods, expected):
    professional = create_professional(api)
    send_working_hours(professional, *periods)

    assert list_free_times(professional) == expected


@pytest.mark.parametrize("day", ["2027-03-28", "2027-10-31"])
def test_hours_keep_their_wall_clock_time_when_daylight_saving_changes(api, day):
    professional = create_professional(api, country="NL")
    send_working_hours(professional, (7, "09:00", "10:30"))

    assert list_free_times(professional, day) == ["09:00", "09:30"]


def test_only_the_ignored_appointment_leaves_its_time_free(api):
    professional = create_professional(api)
    send_working_hours(professional, (2, "10:00", "12:00"))
    appointment = create_appointment(create_client(api), professional)
    create_busy_period(professional, "11:45", "12:00")

    assert list_free_times(professional) == []
    assert list_free_times(professional, ignored_appointment_id=appointment["id"]) == [
        "10:00",
        "10:30",
    ]
