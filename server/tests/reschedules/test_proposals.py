import pytest

from koupe.reschedules.service import MAX_PROPOSALS_PER_DAY
from tests.support.appointments import (
    answer_proposal,
    create_proposal,
    reload_appointment,
    send_cancellation,
    send_proposal,
)
from tests.support.blocks import insert_block
from tests.support.conversations import list_messages, open_conversation
from tests.support.factories import (
    create_appointment,
    create_client,
    list_notification_kinds,
    move_clock_to,
    read_error,
    read_field_errors,
    read_json,
)

NEW_START = "2027-01-14T13:00:00Z"
EARLIER_START = "2027-01-11T16:00:00Z"


def test_proposal_leaves_the_start_unchanged(client, appointment):
    create_proposal(client, appointment, NEW_START)

    assert reload_appointment(client, appointment)["start"] == appointment["start"]


def get_pending_proposal(actor, appointment):
    return reload_appointment(actor, appointment)["rescheduleProposal"]


def test_other_party_sees_the_proposal(client, professional, appointment):
    create_proposal(client, appointment, NEW_START, message="I have to work.")

    proposal = get_pending_proposal(professional, appointment)

    assert (proposal["start"], proposal["message"]) == (NEW_START, "I have to work.")


def test_other_party_can_accept_or_decline(client, professional, appointment):
    create_proposal(client, appointment, NEW_START)

    assert get_pending_proposal(professional, appointment)["actions"] == ["accept", "decline"]


def test_notification_names_the_proposed_start(client, professional, appointment):
    create_proposal(professional, appointment, NEW_START)

    assert "Thu 14 Jan, 15:00" in client.list_items("/notifications")[0]["body"]


@pytest.mark.parametrize(
    ("start", "expected"),
    [
        ("2027-01-11T09:59+02:00", {"start": "time_passed"}),
        ("2027-01-12T10:00+02:00", {"start": "start_unchanged"}),
        ("2027-01-12T10:30+02:00", {}),
        ("2027-01-12T11:00+02:00", {}),
        ("2027-01-12T11:05+02:00", {"start": "schedule_conflict"}),
        ("2027-03-12T23:30+02:00", {}),
        ("2027-03-13T00:00+02:00", {"start": "date_out_of_range"}),
    ],
)
def test_start_limits(api, client, professional, appointment, start, expected):
    create_appointment(create_client(api), professional, proposedStart="2027-01-12T12:00+02:00")

    assert read_field_errors(send_proposal(client, appointment, start)) == expected


def test_started_appointment_takes_no_proposal(api, client, appointment):
    move_clock_to(api, appointment["start"])

    assert read_error(send_proposal(client, appointment, NEW_START)) == (409, "invalid_state")


def test_counterproposal_supersedes_the_pending_one(client, professional, appointment):
    first = create_proposal(client, appointment, NEW_START)

    second = create_proposal(professional, appointment, EARLIER_START)

    assert get_pending_proposal(client, appointment)["id"] == second["id"]
    assert answer_proposal(professional, first, "accept").status_code == 409


@pytest.mark.parametrize(
    ("proposer", "action"), [("professional", "decline"), ("client", "withdraw")]
)
def test_closed_proposal_is_no_longer_pending(parties, client, appointment, proposer, action):
    proposal = create_proposal(parties[proposer], appointment, NEW_START)

    answer_proposal(client, proposal, action)

    assert get_pending_proposal(client, appointment) is None


@pytest.mark.parametrize(
    ("proposer", "action", "expected_kind"),
    [
        ("professional", "decline", "reschedule_declined"),
        ("client", "withdraw", "reschedule_withdrawn"),
    ],
)
def test_closing_a_proposal_notifies_the_other_party(
    parties, appointment, proposer, action, expected_kind
):
    proposal = create_proposal(parties[proposer], appointment, NEW_START)

    answer_proposal(parties["client"], proposal, action)

    assert list_notification_kinds(parties["professional"])[-1] == expected_kind


@pytest.mark.parametrize(
    ("start", "expiry"), [(NEW_START, "2027-01-12T08:00Z"), (EARLIER_START, EARLIER_START)]
)
@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 409)])
def test_proposal_expires_at_the_earlier_start(
    api, client, professional, appointment, start, expiry, offset_seconds, expected_status
):
    proposal = create_proposal(client, appointment, start)
    move_clock_to(api, expiry, seconds=offset_seconds)

    assert answer_proposal(professional, proposal, "accept").status_code == expected_status


def test_expiry_notifies_the_proposer(api, client, appointment):
    create_proposal(client, appointment, EARLIER_START)
    move_clock_to(api, EARLIER_START)

    api.run_jobs()

    assert "reschedule_expired" in list_notification_kinds(client)


def test_cancellation_closes_the_proposal(client, professional, appointment):
    proposal = create_proposal(client, appointment, NEW_START)

    send_cancellation(client, appointment)

    assert answer_proposal(professional, proposal, "accept").status_code == 409


def test_block_removes_only_the_message(client, professional, appointment):
    insert_block(client, professional)

    create_proposal(professional, appointment, NEW_START, message="Please answer me.")

    proposal = get_pending_proposal(client, appointment)
    assert (proposal["start"], proposal["message"]) == (NEW_START, None)


def test_proposal_notifies_across_a_block(client, professional, appointment):
    insert_block(client, professional)

    create_proposal(professional, appointment, NEW_START)

    assert list_notification_kinds(client)[-1] == "reschedule_proposed"


def test_proposal_over_the_daily_limit_is_rejected(client, appointment):
    for _ in range(MAX_PROPOSALS_PER_DAY):
        create_proposal(client, appointment, NEW_START)

    assert read_error(send_proposal(client, appointment, NEW_START)) == (429, "reschedule_limit")


def test_conversation_gets_a_line_for_each_step(client, professional, appointment):
    conversation = open_conversation(client, appointment["requestId"])

    answer_proposal(professional, create_proposal(client, appointment, NEW_START), "accept")

    kinds = [message["line"]["kind"] for message in list_messages(client, conversation)]
    assert kinds[-2:] == ["reschedule_proposed", "reschedule_accepted"]


def list_free_times(actor, appointment, date):
    """Return the day's free starts as UTC times."""
    days = read_json(actor.get(f"/appointments/{appointment['id']}/reschedule-options"))["days"]
    [starts] = [day["starts"] for day in days if day["date"] == date]
    return {start[11:16] for start in starts}


def test_options_omit_other_appointments_and_the_current_start(
    api, client, professional, appointment
):
    create_appointment(create_client(api), professional, proposedStart="2027-01-12T12:00+02:00")

    times = list_free_times(client, appointment, "2027-01-12")

    assert {time for time in times if "08:00" <= time <= "11:00"} == {"08:30", "09:00", "11:00"}


def test_options_reach_day_60(client, appointment):
    assert list_free_times(client, appointment, "2027-03-12")
