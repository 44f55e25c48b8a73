from datetime import timedelta

import pytest

from tests.support.factories import (
    create_moderator,
    create_offer,
    create_request,
    create_review,
    read_error,
    read_field_errors,
    send_acceptance,
)
from tests.support.moderation import apply_decision
from tests.support.notifications import list_push_kinds, run_jobs_after


def set_reminder(client, professional, week_count):
    return client.put(f"/me/stylists/{professional.id}/reminder", {"weekCount": week_count})


def count_reminders(client):
    return list_push_kinds(client).count("rebooking_reminder")


@pytest.mark.parametrize("week_count", [4, 6, 8])
def test_reminder_is_sent_once_when_due(api, client, professional, week_count):
    create_review(client, professional)
    set_reminder(client, professional, week_count)

    counts = []
    for duration in (timedelta(weeks=week_count, hours=-1), timedelta(hours=1), timedelta(days=1)):
        run_jobs_after(api, duration)
        counts.append(count_reminders(client))

    assert counts == [0, 1, 1]


def test_other_week_count_is_a_field_error(client, professional):
    assert read_field_errors(set_reminder(client, professional, 5)) == {"weekCount": "invalid"}


def test_reminder_needs_a_visit(client, professional):
    assert read_error(set_reminder(client, professional, 4)) == (409, "invalid_state")


def test_removed_reminder_is_not_sent(api, client, professional):
    create_review(client, professional)
    set_reminder(client, professional, 4)

    client.delete(f"/me/stylists/{professional.id}/reminder")
    run_jobs_after(api, timedelta(weeks=4))

    assert count_reminders(client) == 0


def test_reminder_is_dropped_when_the_next_appointment_is_booked(api, client, professional):
    create_review(client, professional)
    set_reminder(client, professional, 4)
    request = create_request(client, date="2027-02-20")
    send_acceptance(
        client, create_offer(professional, request, proposedStart="2027-02-20T10:00+02:00")
    )

    run_jobs_after(api, timedelta(weeks=4))

    assert count_reminders(client) == 0


def test_reminder_is_dropped_when_the_verification_is_withdrawn(api, client, professional):
    create_review(client, professional)
    set_reminder(client, professional, 4)
    apply_decision(create_moderator(api), f"verifications/{professional.id}/withdraw")

    run_jobs_after(api, timedelta(weeks=4))

    assert count_reminders(client) == 0
