import pytest

from koupe.appointments.models import OTHER_PARTY
from tests.support.appointments import send_cancellation
from tests.support.factories import (
    create_appointment,
    create_client,
    create_professional,
    list_notification_kinds,
    move_clock_to,
    read_error,
    read_json,
)


@pytest.mark.parametrize("role", ["client", "professional"])
def test_cancellation_reason_is_visible_to_the_other_party(parties, role):
    send_cancellation(parties[role], create_appointment(**parties), reason="I am ill.")

    [detail] = parties[OTHER_PARTY[role]].list_items("/appointments")
    assert (detail["cancelledBy"], detail["cancellationReason"]) == (role, "I am ill.")


@pytest.mark.parametrize("role", ["client", "professional"])
def test_cancellation_notifies_the_other_party(parties, role):
    send_cancellation(parties[role], create_appointment(**parties))

    assert list_notification_kinds(parties[OTHER_PARTY[role]])[-1] == "appointment_cancelled"


@pytest.mark.parametrize(("role", "expected"), [("client", 0), ("professional", 1)])
def test_profile_counts_only_cancellations_by_the_professional(parties, role, expected):
    detail = read_json(send_cancellation(parties[role], create_appointment(**parties)))

    assert detail["professional"]["cancelledCount"] == expected


def test_cancellation_does_not_reopen_the_request(parties):
    send_cancellation(parties["professional"], create_appointment(**parties))

    [request] = parties["client"].list_items("/requests")
    assert (request["status"], request["booking"]["isCancelled"]) == ("booked", True)


def test_second_cancellation_is_rejected(parties):
    appointment = create_appointment(**parties)
    send_cancellation(parties["client"], appointment)

    response = send_cancellation(parties["professional"], appointment)

    assert read_error(response) == (409, "invalid_state")


def test_third_party_cannot_cancel(api, parties):
    response = send_cancellation(create_client(api), create_appointment(**parties))

    assert response.status_code == 404


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 409), (0, 200)])
@pytest.mark.parametrize("reason_code", ["no_show", "could_not_attend", "agreed"])
def test_post_start_reason_is_accepted_from_the_start_time(
    api, reason_code, offset_seconds, expected_status
):
    client = create_client(api)
    appointment = create_appointment(client, create_professional(api))
    move_clock_to(api, appointment["start"], seconds=offset_seconds)

    response = send_cancellation(client, appointment, reasonCode=reason_code)

    assert response.status_code == expected_status


def test_completion_before_the_end_is_rejected(parties):
    appointment = create_appointment(**parties)

    response = parties["professional"].post(f"/appointments/{appointment['id']}/complete")

    assert read_error(response) == (409, "invalid_state")


def test_completion_increments_completed_count(api):
    professional = create_professional(api)
    appointment = create_appointment(create_client(api), professional)
    move_clock_to(api, appointment["end"])

    detail = read_json(professional.post(f"/appointments/{appointment['id']}/complete"))

    assert (detail["status"], detail["professional"]["completedCount"]) == ("completed", 1)
