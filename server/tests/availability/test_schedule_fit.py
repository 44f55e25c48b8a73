from datetime import UTC, datetime, timedelta

import pytest

from koupe.availability.schedule_fit import BusyInterval, DaySchedule, choose_best_slot
from koupe.enums import ServiceType
from koupe.geometry import KM_PER_DEGREE, Position

HOUR = timedelta(hours=1)


def build_instant(time_of_day):
    return datetime.fromisoformat(f"2027-01-12T{time_of_day}").replace(tzinfo=UTC)


def build_position(north_km):
    return Position(38 + north_km / KM_PER_DEGREE, 23.7)


def evaluate_start(start, *, north_km=0, appointments=(("12:00", 0),)):
    """Evaluate one hour at `north_km`. `appointments` are (start, north_km) and last an hour."""
    intervals = [
        BusyInterval(
            build_instant(time), build_instant(time) + HOUR, build_position(km), ServiceType.CUT
        )
        for time, km in appointments
    ]
    schedule = DaySchedule(intervals, base=build_position(0), now=build_instant("08:00"))
    return schedule.evaluate_slot(
        start=build_instant(start), duration=HOUR, position=build_position(north_km)
    )


@pytest.mark.parametrize(
    ("start", "north_km", "expected"),
    [
        ("08:00", 0, "past"),
        ("11:00", 0, "free"),
        ("11:05", 0, "conflict"),
        ("12:55", 0, "conflict"),
        ("13:00", 0, "free"),
        ("13:25", 10, "unreachable"),
        ("13:30", 10, "free"),
        ("10:35", 10, "unreachable"),
        ("10:30", 10, "free"),
    ],
)
def test_slot_status_accounts_for_travel_at_20_kmh(start, north_km, expected):
    assert evaluate_start(start, north_km=north_km).status == expected


@pytest.mark.parametrize(
    ("start", "north_km", "expected"),
    [("14:30", 0, True), ("14:35", 0, False), ("13:30", 4.9, True), ("13:30", 5.1, False)],
)
def test_slot_fits_within_5_km_and_90_idle_minutes(start, north_km, expected):
    assert evaluate_start(start, north_km=north_km).has_schedule_fit is expected


def test_best_slot_has_the_least_extra_travel():
    appointments = [("10:00", -3), ("14:00", 6)]
    slots = [
        evaluate_start(start, north_km=5, appointments=appointments) for start in ("08:30", "16:00")
    ]

    assert choose_best_slot(slots).start == build_instant("16:00")


def test_best_slot_has_the_least_idle_time_among_equal_routes():
    slots = [evaluate_start(start) for start in ("09:00", "10:30", "15:00")]

    assert choose_best_slot(slots).start == build_instant("10:30")


def test_best_slot_is_none_without_a_free_slot():
    assert choose_best_slot([evaluate_start("12:00")]) is None
