from datetime import timedelta

import pytest

from koupe.appointments.models import OTHER_PARTY, Appointment
from tests.support.appointments import get_cancelled_count, reload_appointment, send_cancellation
from tests.support.blocks import insert_block
from tests.support.database import load_row
from tests.support.factories import move_clock_to, read_json
from tests.support.notifications import run_jobs_after

AFTER_DISPUTE_PERIOD = timedelta(hours=48, seconds=1)


@pytest.mark.parametrize(
    ("role", "reason_code", "expected_immediate", "expected_undisputed"),
    [
        ("professional", "no_show", 0, 0),
        ("professional", "agreed", 0, 0),
        ("professional", "could_not_attend", 1, 1),
        ("professional", None, 1, 1),
        ("client", "no_show", 0, 1),
        ("client", "agreed", 0, 0),
        ("client", "could_not_attend", 0, 0),
    ],
)
def test_cancelled_count_depends_on_the_party_and_the_reason(
    api, parties, appointment, role, reason_code, expected_immediate, expected_undisputed
):
    send_cancellation(parties[role], appointment, reasonCode=reason_code)
    immediate_count = get_cancelled_count(parties["professional"])

    run_jobs_after(api, AFTER_DISPUTE_PERIOD)

    assert immediate_count == expected_immediate
    assert get_cancelled_count(parties["professional"]) == expected_undisputed


@pytest.mark.parametrize(
    ("role", "reason_code", "expected"),
    [
        ("professional", "no_show", "The stylist says that you didn’t come."),
        ("client", "no_show", "The client says that you didn’t come."),
        ("professional", "could_not_attend", "The stylist couldn’t make it."),
        ("client", "agreed", "The client says that you both agreed to cancel."),
    ],
)
def test_notification_states_what_was_reported(parties, appointment, role, reason_code, expected):
    send_cancellation(parties[role], appointment, reasonCode=reason_code)

    assert expected in parties[OTHER_PARTY[role]].list_items("/notifications")[0]["body"]


def test_undisputed_no_show_of_a_client_is_recorded(api, professional, appointment):
    send_cancellation(professional, appointment, reasonCode="no_show")

    run_jobs_after(api, AFTER_DISPUTE_PERIOD)

    assert load_row(api, Appointment, appointment["id"]).absent_role == "client"


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (1, 409)])
def test_client_reports_until_48_hours_after_the_end(
    api, client, appointment, offset_seconds, expected_status
):
    move_clock_to(api, appointment["end"], hours=48, seconds=offset_seconds)
    api.run_jobs()

    assert (
        send_cancellation(client, appointment, reasonCode="no_show").status_code == expected_status
    )


def test_report_reverts_a_completion(client, professional, appointment):
    professional.post(f"/appointments/{appointment['id']}/complete")

    detail = read_json(send_cancellation(client, appointment, reasonCode="no_show"))

    assert (detail["status"], detail["professional"]["completedCount"]) == ("cancelled", 0)


@pytest.mark.parametrize(
    ("role", "reason_code"), [("client", "agreed"), ("professional", "no_show")]
)
def test_completed_appointment_takes_no_other_cancellation(parties, appointment, role, reason_code):
    parties["professional"].post(f"/appointments/{appointment['id']}/complete")

    assert send_cancellation(parties[role], appointment, reasonCode=reason_code).status_code == 409


def test_client_cannot_report_after_rating(client, appointment):
    client.post(f"/appointments/{appointment['id']}/review", {"stars": 4})

    assert send_cancellation(client, appointment, reasonCode="no_show").status_code == 409


def test_block_withholds_the_text_from_the_other_party_only(client, professional, appointment):
    insert_block(client, professional)

    send_cancellation(professional, appointment, reasonCode="no_show", reason="I rang twice.")

    assert reload_appointment(client, appointment)["cancellationReason"] is None
    assert reload_appointment(professional, appointment)["cancellationReason"] == "I rang twice."
