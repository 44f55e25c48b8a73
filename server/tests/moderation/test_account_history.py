from datetime import timedelta

import pytest

from tests.support.appointments import send_cancellation
from tests.support.factories import create_appointment, move_clock_to, read_json
from tests.support.moderation import apply_decision, send_report
from tests.support.notifications import run_jobs_after


def get_account(moderator, actor):
    return read_json(moderator.post(f"/moderation/accounts/{actor.id}/views"))


def list_history(moderator, actor, kind):
    return moderator.list_items(f"/moderation/accounts/{actor.id}/history", kind=kind)


def test_appointment_names_the_other_party(client, professional, moderator):
    create_appointment(client, professional)

    [entry] = list_history(moderator, client, "appointments")

    assert entry["otherParty"]["id"] == professional.id


@pytest.fixture
def no_show(api, client, professional):
    """An appointment that the client missed, after its dispute period."""
    appointment = create_appointment(client, professional)
    move_clock_to(api, appointment["start"], minutes=30)
    send_cancellation(professional, appointment, reasonCode="no_show")
    run_jobs_after(api, timedelta(hours=49))
    return appointment


def test_no_show_counts_for_the_absent_party_only(client, professional, moderator, no_show):
    counts = [get_account(moderator, actor)["noShowCount"] for actor in (client, professional)]

    assert counts == [1, 0]


def test_no_shows_are_listed(client, moderator, no_show):
    assert [entry["id"] for entry in list_history(moderator, client, "no_shows")] == [no_show["id"]]


def test_reports_about_the_account_are_listed(client, professional, moderator):
    send_report(client, "person", professional.id, reason="Rude.")

    assert [entry["reason"] for entry in list_history(moderator, professional, "reports")] == [
        "Rude."
    ]


def test_reports_by_the_account_stay_anonymous(client, professional, moderator):
    send_report(client, "person", professional.id)

    assert list_history(moderator, client, "reports") == []


def test_decisions_are_listed_newest_first(client, moderator):
    apply_decision(moderator, f"accounts/{client.id}/suspend")
    apply_decision(moderator, f"accounts/{client.id}/lift")

    kinds = [entry["kind"] for entry in list_history(moderator, client, "decisions")]

    assert kinds == ["lift_suspension", "suspend_account"]


def test_lookups_are_listed(client, moderator):
    moderator.post("/moderation/lookups", {"query": client.email})

    assert [entry["method"] for entry in list_history(moderator, client, "lookups")] == ["email"]


def test_actions_follow_the_state_of_the_account(professional, moderator):
    apply_decision(moderator, f"accounts/{professional.id}/suspend")

    assert get_account(moderator, professional)["actions"] == ["lift", "withdrawVerification"]
