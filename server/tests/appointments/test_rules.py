from datetime import UTC, datetime, timedelta

import pytest

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.appointments.rules import get_next_reminder_time, list_actions
from koupe.enums import Role

START = datetime(2027, 1, 12, 10, tzinfo=UTC)
HOUR, DAY, SECOND = timedelta(hours=1), timedelta(days=1), timedelta(seconds=1)
END = START + HOUR


def build_appointment(status="scheduled"):
    return Appointment(
        start=START,
        end=END,
        status=AppointmentStatus(status),
        completed_at=END + HOUR if status == "completed" else None,
    )


@pytest.mark.parametrize(
    ("status", "role", "now", "expected"),
    [
        ("scheduled", "client", START - SECOND, ["cancel", "reschedule"]),
        ("scheduled", "client", START, ["cancel", "report_no_show"]),
        ("scheduled", "client", END, ["cancel", "report_no_show", "review", "duplicate"]),
        ("scheduled", "client", END + DAY, ["report_no_show", "review", "duplicate"]),
        ("completed", "client", END + 2 * DAY, ["report_no_show", "review", "duplicate"]),
        ("completed", "client", END + 2 * DAY + SECOND, ["review", "duplicate"]),
        ("scheduled", "client", END + 31 * DAY + SECOND, ["duplicate"]),
        ("scheduled", "professional", END - SECOND, ["cancel", "report_no_show"]),
        ("scheduled", "professional", END, ["cancel", "report_no_show", "complete"]),
        ("scheduled", "professional", END + DAY, []),
        ("completed", "professional", END + HOUR, []),
        ("completed", "client", END + HOUR + 30 * DAY, ["review", "duplicate"]),
        ("completed", "client", END + HOUR + 30 * DAY + SECOND, ["duplicate"]),
        ("cancelled", "client", END, ["duplicate"]),
        ("cancelled", "professional", END, []),
    ],
)
def test_actions_depend_on_status_role_and_time(status, role, now, expected):
    assert (
        list_actions(build_appointment(status), Role(role), has_review=False, now=now) == expected
    )


@pytest.mark.parametrize(
    ("after", "expected"),
    [
        (START - 2 * DAY, START - DAY),
        (START - DAY, START - 2 * HOUR),
        (START - HOUR, END + HOUR),
        (END + HOUR, None),
    ],
)
def test_next_reminder_is_never_in_the_past(after, expected):
    assert get_next_reminder_time(build_appointment(), after=after) == expected
