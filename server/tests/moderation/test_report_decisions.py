from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from koupe.moderation.models import Decision
from tests.support.api import START_TIME, start_test_api
from tests.support.database import list_rows
from tests.support.events import record_events
from tests.support.factories import (
    build_offer_body,
    create_client,
    create_moderator,
    read_field_errors,
)
from tests.support.moderation import (
    DECISION,
    ITEM_TEXT,
    apply_decision,
    create_item,
    hide_item,
    list_reports,
    report_item,
    restore_item,
    send_decision,
)
from tests.support.notifications import list_notification_details


@pytest.mark.parametrize(("action", "open_count"), [("approve", 0), ("reject", 1), ("hide", 0)])
def test_only_rejection_keeps_other_reports_open(api, action, open_count):
    moderator, item = create_moderator(api), create_item(api, "portfolio")
    report = report_item(item)
    report_item(item, create_client(api))

    apply_decision(moderator, f"reports/{report['id']}/{action}")

    assert len(list_reports(moderator)) == open_count


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_item_stays_visible_unless_hidden(api, action):
    item = create_item(api, "portfolio")

    apply_decision(create_moderator(api), f"reports/{report_item(item)['id']}/{action}")

    assert item.is_visible()


@pytest.mark.parametrize(
    ("action", "outcome"), [("approve", "kept"), ("reject", "kept"), ("hide", "hidden")]
)
def test_reporter_is_notified_of_outcome(api, action, outcome):
    item = create_item(api, "portfolio")

    apply_decision(create_moderator(api), f"reports/{report_item(item)['id']}/{action}")

    [details] = list_notification_details(item.viewer, "report_resolved")
    assert details["variant"] == outcome


def test_hiding_requires_reason(api):
    report = report_item(create_item(api, "request"))

    response = send_decision(create_moderator(api), f"reports/{report['id']}/hide", {"reason": ""})

    assert read_field_errors(response) == {"reason": "required"}


@pytest.mark.parametrize(
    ("action", "kind"),
    [("approve", "approve_reported_item"), ("reject", "dismiss_report"), ("hide", "hide_item")],
)
def test_decision_is_recorded_with_moderator_and_time(api, action, kind):
    moderator, report = create_moderator(api), report_item(create_item(api, "request"))

    apply_decision(moderator, f"reports/{report['id']}/{action}")

    [decision] = list_rows(api, Decision, kind=kind, moderator_id=moderator.id)
    assert decision.created_at - START_TIME < timedelta(seconds=1)


def test_decision_emits_event_to_other_moderators(api):
    moderator, other_moderator = create_moderator(api), create_moderator(api)
    report = report_item(create_item(api, "request"))

    with record_events(api) as events:
        apply_decision(moderator, f"reports/{report['id']}/reject")

    assert ("moderation:changed", other_moderator.id) in events


def test_only_one_concurrent_decision_succeeds(tmp_path):
    with start_test_api(tmp_path, is_in_memory=False) as api, ThreadPoolExecutor() as executor:
        report = report_item(create_item(api, "offer"))
        paths = [f"reports/{report['id']}/{action}" for action in ("approve", "reject", "hide")]
        moderators = [create_moderator(api) for _ in paths]

        responses = list(executor.map(send_decision, moderators, paths))

    assert sorted(response.status_code for response in responses) == [204, 409, 409]


def test_second_restoration_is_conflict(api):
    moderator = create_moderator(api)
    hide_item(moderator, create_item(api, "review"))
    [hidden_item] = moderator.list_items("/moderation/hidden-items")
    restore_item(moderator)

    assert send_decision(moderator, f"hidden-items/{hidden_item['id']}/restore").status_code == 409


def test_queue_shows_text_from_before_edit(api):
    item = create_item(api, "offer")
    report_item(item)

    item.author.put(f"/offers/{item.id}", build_offer_body(message="Harmless."))

    [report] = list_reports(create_moderator(api))
    assert (report["content"]["text"], report["originalText"]) == ("Harmless.", ITEM_TEXT)


def create_report_on_deleted_image(api):
    item = create_item(api, "portfolio")
    report = report_item(item)
    item.author.delete(f"/me/portfolio/{item.id}")
    return report


def test_report_on_deleted_item_stays_in_queue(api):
    create_report_on_deleted_image(api)

    [report] = list_reports(create_moderator(api))

    assert (report["content"], report["originalText"]) == (None, ITEM_TEXT)


def test_report_on_deleted_item_lists_no_action_on_the_item(api, moderator):
    create_report_on_deleted_image(api)

    [report] = list_reports(moderator)
    assert report["actions"] == ["reject", "suspend"]


@pytest.mark.parametrize(("action", "status"), [("approve", 409), ("reject", 204), ("hide", 409)])
def test_report_on_deleted_item_can_only_be_dismissed(api, action, status):
    report = create_report_on_deleted_image(api)

    response = send_decision(create_moderator(api), f"reports/{report['id']}/{action}")

    assert response.status_code == status


def test_queue_is_paged_oldest_first(api):
    moderator = create_moderator(api)
    report_ids = [report_item(create_item(api, "portfolio"))["id"] for _ in range(3)]

    first_page = moderator.get("/moderation/reports", limit=2).json()
    last_items = moderator.list_items("/moderation/reports", cursor=first_page["nextCursor"])

    assert [report["id"] for report in first_page["items"] + last_items] == report_ids


@pytest.mark.parametrize(
    "path",
    [
        "reports/unknown/approve",
        "verifications/unknown/approve",
        "hidden-items/unknown/restore",
        "accounts/unknown/suspend",
    ],
)
def test_decision_on_unknown_id_is_not_found(api, path):
    assert send_decision(create_moderator(api), path).status_code == 404


def test_every_moderation_route_returns_403_to_client(api):
    client = create_client(api)

    status_codes = {
        client.request(method, path.removeprefix("/v1"), json=DECISION).status_code
        for path, operations in api.app.openapi()["paths"].items()
        if path.startswith("/v1/moderation/")
        for method in operations
    }

    assert status_codes == {403}
