from datetime import timedelta

import pytest

from tests.support.factories import create_client, read_json
from tests.support.moderation import apply_decision, create_applicant, send_report
from tests.support.notifications import count_emails, list_push_kinds, run_jobs_after

MINUTE = timedelta(minutes=1)


@pytest.fixture
def add_report(api, professional):
    def report_professional():
        api.clock.advance(timedelta(seconds=1))
        return read_json(send_report(create_client(api), "person", professional.id))

    return report_professional


def test_new_verification_is_pushed_to_moderators(api, moderator):
    create_applicant(api)

    api.run_jobs()

    assert list_push_kinds(moderator) == ["queue_alert"]


def test_waiting_item_is_announced_once(api, moderator, add_report):
    add_report()

    api.run_jobs()
    run_jobs_after(api, timedelta(hours=2))

    assert (len(list_push_kinds(moderator)), count_emails(moderator)) == (1, 1)


def test_second_item_within_an_hour_is_pushed_but_not_emailed(api, moderator, add_report):
    add_report()
    api.run_jobs()
    add_report()

    run_jobs_after(api, 59 * MINUTE)

    assert (len(list_push_kinds(moderator)), count_emails(moderator)) == (2, 1)


def test_second_item_is_emailed_after_the_hour(api, moderator, add_report):
    add_report()
    api.run_jobs()
    add_report()
    run_jobs_after(api, MINUTE)

    run_jobs_after(api, 59 * MINUTE)

    assert count_emails(moderator) == 2


def test_decided_item_is_not_announced(api, moderator, add_report):
    apply_decision(moderator, f"reports/{add_report()['id']}/reject")

    api.run_jobs()

    assert (list_push_kinds(moderator), count_emails(moderator)) == ([], 0)


def test_counts_give_the_time_of_the_oldest_item(api, moderator, add_report):
    create_applicant(api)
    add_report()
    [verification] = moderator.list_items("/moderation/verifications")

    counts = read_json(moderator.get("/moderation/counts"))

    assert (counts["totalCount"], counts["oldestQueuedAt"]) == (2, verification["submittedAt"])
