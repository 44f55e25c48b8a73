from datetime import timedelta

import pytest

from koupe.appointments.models import OTHER_PARTY
from tests.support.appointments import (
    create_dispute,
    get_cancelled_count,
    reload_appointment,
    send_cancellation,
    send_dispute,
    send_dispute_decision,
)
from tests.support.blocks import insert_block
from tests.support.conversations import create_message, open_conversation
from tests.support.factories import (
    create_appointment,
    list_notification_kinds,
    read_error,
    read_field_errors,
    read_json,
)
from tests.support.notifications import run_jobs_after


@pytest.fixture
def dispute(client, professional, appointment):
    """The professional reported a no-show, and the client disputes it."""
    send_cancellation(professional, appointment, reasonCode="no_show", reason="I rang twice.")
    return create_dispute(client, appointment, text="She cut my hair.")


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 201), (1, 409)])
def test_dispute_period_is_48_hours(
    api, client, professional, appointment, offset_seconds, expected_status
):
    send_cancellation(professional, appointment)
    api.clock.advance(timedelta(hours=48, seconds=offset_seconds))

    assert send_dispute(client, appointment).status_code == expected_status


def test_cancellation_before_the_start_cannot_be_disputed(client, professional):
    appointment = create_appointment(client, professional)
    send_cancellation(professional, appointment)

    assert read_error(send_dispute(client, appointment)) == (409, "invalid_state")


def test_second_dispute_is_rejected(client, appointment, dispute):
    assert read_error(send_dispute(client, appointment)) == (409, "invalid_state")


def test_blank_text_is_rejected(client, professional, appointment):
    send_cancellation(professional, appointment)

    assert read_field_errors(send_dispute(client, appointment, text=" \n")) == {"text": "required"}


def test_other_party_is_told_without_the_text(professional, appointment, dispute):
    assert reload_appointment(professional, appointment)["dispute"] == dispute | {"text": None}
    assert list_notification_kinds(professional)[-1] == "dispute_opened"


def test_moderator_sees_both_statements(moderator, dispute):
    [item] = moderator.list_items("/moderation/disputes")

    assert (item["cancellationReason"], item["text"]) == ("I rang twice.", "She cut my hair.")


def test_moderator_sees_a_statement_that_a_block_withheld(
    client, professional, moderator, appointment
):
    insert_block(professional, client)
    send_cancellation(professional, appointment, reasonCode="no_show", reason="I rang twice.")
    create_dispute(client, appointment)

    assert moderator.list_items("/moderation/disputes")[0]["cancellationReason"] == "I rang twice."


def test_queue_counts_open_disputes(moderator, dispute):
    assert read_json(moderator.get("/moderation/counts"))["disputeCount"] == 1


def test_moderator_reads_the_conversation(client, moderator, appointment, dispute):
    create_message(
        client, open_conversation(client, appointment["requestId"]), text="You were here!"
    )

    messages = moderator.list_items(f"/moderation/disputes/{dispute['id']}/messages")

    assert messages[0]["text"] == "You were here!"


def test_decision_ends_access_to_the_conversation(moderator, dispute):
    send_dispute_decision(moderator, dispute, "no_fault")

    assert moderator.get(f"/moderation/disputes/{dispute['id']}/messages").status_code == 404


def test_disputed_no_show_is_not_counted_while_undecided(api, client, professional, appointment):
    send_cancellation(client, appointment, reasonCode="no_show")
    create_dispute(professional, appointment)

    run_jobs_after(api, timedelta(days=3))

    assert get_cancelled_count(professional) == 0


@pytest.mark.parametrize(
    ("role", "reason_code"), [("client", "no_show"), ("professional", "could_not_attend")]
)
@pytest.mark.parametrize(
    ("outcome", "expected"),
    [("took_place", 0), ("client_absent", 0), ("professional_absent", 1), ("no_fault", 0)],
)
def test_outcome_sets_the_public_count(
    parties, moderator, appointment, role, reason_code, outcome, expected
):
    send_cancellation(parties[role], appointment, reasonCode=reason_code)
    dispute = create_dispute(parties[OTHER_PARTY[role]], appointment)

    send_dispute_decision(moderator, dispute, outcome)

    assert get_cancelled_count(parties["professional"]) == expected


def test_took_place_completes_the_appointment(client, moderator, appointment, dispute):
    send_dispute_decision(moderator, dispute, "took_place")

    detail = reload_appointment(client, appointment)
    assert (detail["status"], detail["cancelledBy"]) == ("completed", None)
    assert detail["professional"]["completedCount"] == 1


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 201), (1, 409)])
def test_review_period_starts_at_the_decision(
    api, client, moderator, appointment, dispute, offset_seconds, expected_status
):
    api.clock.advance(timedelta(days=10))
    send_dispute_decision(moderator, dispute, "took_place")
    api.clock.advance(timedelta(days=30, seconds=offset_seconds))

    response = client.post(f"/appointments/{appointment['id']}/review", {"stars": 1})

    assert response.status_code == expected_status


def test_decided_appointment_takes_no_new_report(client, moderator, appointment, dispute):
    send_dispute_decision(moderator, dispute, "took_place")

    assert send_cancellation(client, appointment, reasonCode="no_show").status_code == 409


def test_both_parties_are_told_the_outcome(client, professional, moderator, dispute):
    send_dispute_decision(moderator, dispute, "client_absent")

    assert client.list_items("/notifications")[0]["body"].endswith("you didn’t come.")
    assert professional.list_items("/notifications")[0]["body"].endswith("the client didn’t come.")


def test_second_decision_is_rejected(moderator, dispute):
    send_dispute_decision(moderator, dispute, "no_fault")

    assert read_error(send_dispute_decision(moderator, dispute, "took_place")) == (
        409,
        "invalid_state",
    )


def test_account_deletion_erases_both_statements(client, moderator, dispute):
    client.delete("/me")

    [item] = moderator.list_items("/moderation/disputes")
    assert (item["cancellationReason"], item["text"]) == (None, None)
