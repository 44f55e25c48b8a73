import pytest

from tests.support.factories import create_client
from tests.support.moderation import (
    ITEM_TEXT,
    apply_decision,
    create_item,
    hide_item,
    report_item,
    restore_item,
    send_report,
)

ITEM_LABELS = [
    ("request", "Request · Cut · Tue 12 Jan"),
    ("offer", "Offer of €40 · Cut · Tue 12 Jan"),
    ("portfolio", "Photo added on Mon 11 Jan"),
    ("review", "Review written on Tue 12 Jan · 4 out of 5 stars"),
    ("reply", "Reply written on Tue 12 Jan"),
]


def list_notices(actor, kind):
    return [item for item in actor.list_items("/notifications") if item["kind"] == kind]


@pytest.mark.parametrize(("target_type", "label"), ITEM_LABELS)
def test_hiding_notice_names_item_and_reason(api, moderator, target_type, label):
    item = create_item(api, target_type)

    hide_item(moderator, item)

    [notice] = list_notices(item.author, "item_hidden")
    expected = [label, f"“{ITEM_TEXT}”", "Reason: Against the rules."]
    assert notice["body"].splitlines()[1:] == expected


@pytest.mark.parametrize(("target_type", "label"), ITEM_LABELS)
def test_restoration_notice_names_item(api, moderator, target_type, label):
    item = create_item(api, target_type)
    hide_item(moderator, item)

    restore_item(moderator)

    [notice] = list_notices(item.author, "item_restored")
    assert notice["body"].splitlines()[1:] == [label, f"“{ITEM_TEXT}”"]


def test_only_restoration_notice_links_to_request(api, moderator):
    item = create_item(api, "request")
    hide_item(moderator, item)

    restore_item(moderator)

    restoration, hiding = item.author.list_items("/notifications")
    assert (hiding["requestId"], restoration["requestId"]) == (None, item.id)


def test_push_omits_item_text(api, moderator):
    item = create_item(api, "portfolio")
    hide_item(moderator, item)

    api.run_jobs()

    assert ITEM_TEXT not in api.push_gateway.list_pushes(item.author.id)[-1].body


def test_reporters_notice_names_item_without_its_text(api, moderator):
    item = create_item(api, "offer")

    hide_item(moderator, item)

    [notice] = list_notices(item.viewer, "report_resolved")
    assert notice["body"].splitlines()[1:] == ["Offer of €40 · Cut · Tue 12 Jan"]


def test_dismissed_report_on_deleted_item_is_not_reported_as_hidden(api, moderator):
    item = create_item(api, "portfolio")
    report = report_item(item)
    item.author.delete(f"/me/portfolio/{item.id}")

    apply_decision(moderator, f"reports/{report['id']}/reject")

    [notice] = list_notices(item.viewer, "report_resolved")
    assert "removed by the person who posted it" in notice["body"]


@pytest.mark.parametrize("target_type", ["request", "offer", "portfolio", "reply"])
def test_authors_account_deletion_notifies_reporter(api, target_type):
    item = create_item(api, target_type)
    report_item(item)

    item.author.delete("/me")

    [notice] = list_notices(item.viewer, "report_resolved")
    assert "removed by the person who posted it" in notice["body"]


def test_reporter_with_two_reports_is_notified_once(api, moderator):
    item, reporter = create_item(api, "portfolio"), create_client(api)
    for reason in ("Spam.", "Stolen."):
        send_report(reporter, "portfolio", item.id, reason=reason)

    hide_item(moderator, item)

    assert len(list_notices(reporter, "report_resolved")) == 1
