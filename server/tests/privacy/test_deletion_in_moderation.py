"""What deleting an account does to the moderators' queues and decisions."""

import pytest

from tests.support.accounts import delete_account
from tests.support.factories import create_moderator
from tests.support.moderation import (
    ITEM_TEXT,
    create_applicant,
    create_item,
    hide_item,
    list_reports,
    report_item,
    restore_item,
    send_decision,
)
from tests.support.notifications import list_notification_details


def test_deleted_applicant_is_removed_from_verification_queue(api):
    delete_account(create_applicant(api))

    assert create_moderator(api).list_items("/moderation/verifications") == []


@pytest.mark.parametrize(
    ("target_type", "report_count"),
    [("request", 0), ("offer", 0), ("portfolio", 0), ("reply", 0), ("review", 1)],
)
def test_only_reports_on_reviews_stay_open_after_author_deletion(api, target_type, report_count):
    item = create_item(api, target_type)
    report_item(item)

    delete_account(item.author)

    assert len(list_reports(create_moderator(api))) == report_count


@pytest.mark.parametrize("target_type", ["request", "offer", "portfolio", "reply"])
def test_erased_item_is_removed_from_hidden_items(api, target_type):
    moderator, item = create_moderator(api), create_item(api, target_type)
    hide_item(moderator, item)

    delete_account(item.author)

    assert moderator.list_items("/moderation/hidden-items") == []


@pytest.fixture
def former_clients_hidden_review(api, moderator):
    item = create_item(api, "review")
    hide_item(moderator, item)
    delete_account(item.author)
    return item


def test_former_clients_hidden_review_can_be_restored(moderator, former_clients_hidden_review):
    restore_item(moderator)

    assert former_clients_hidden_review.is_visible()


def test_restoration_does_not_notify_a_former_client(moderator, former_clients_hidden_review):
    restore_item(moderator)

    assert list_notification_details(former_clients_hidden_review.author, "item_restored") == []


def test_reporters_deletion_erases_only_the_reason(api, moderator):
    item = create_item(api, "portfolio")
    report_item(item)

    delete_account(item.viewer)

    [report] = list_reports(moderator)
    assert (report["reason"], report["content"]["text"]) == (None, ITEM_TEXT)


def test_report_can_be_decided_after_reporters_deletion(api, moderator):
    item = create_item(api, "portfolio")
    report = report_item(item)
    delete_account(item.viewer)

    assert send_decision(moderator, f"reports/{report['id']}/hide").status_code == 204


def test_decision_is_kept_after_moderator_deletion(api):
    moderator = create_moderator(api)
    hide_item(moderator, create_item(api, "request"))

    delete_account(moderator)

    [hidden_item] = create_moderator(api).list_items("/moderation/hidden-items")
    assert hidden_item["moderatorName"] == "Former moderator"
