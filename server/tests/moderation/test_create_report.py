import pytest

from tests.support.events import record_events
from tests.support.factories import (
    AMSTERDAM,
    create_client,
    create_moderator,
    create_offer,
    create_professional,
    create_request,
    read_error,
    read_field_errors,
    read_json,
)
from tests.support.moderation import (
    ITEM_TEXT,
    TARGET_TYPES,
    add_portfolio_image,
    create_item,
    hide_item,
    list_reports,
    report_item,
    send_report,
)


@pytest.mark.parametrize("target_type", TARGET_TYPES)
def test_report_is_queued_with_content_and_author(api, target_type):
    item = create_item(api, target_type)

    report_item(item)

    [report] = list_reports(create_moderator(api))
    assert (report["content"]["text"], report["author"]["id"]) == (ITEM_TEXT, item.author.id)


@pytest.mark.parametrize("target_type", TARGET_TYPES)
def test_report_on_an_item_allows_every_action(api, moderator, target_type):
    report_item(create_item(api, target_type))

    [report] = list_reports(moderator)
    assert report["actions"] == ["approve", "reject", "hide", "suspend"]


@pytest.mark.parametrize("target_type", ["request", "portfolio"])
def test_queue_shows_reported_images(api, target_type):
    item = create_item(api, target_type)

    report_item(item)

    [report] = list_reports(create_moderator(api))
    assert report["content"]["images"] == [item.image]


def test_queue_omits_reporter(api):
    reporter = create_client(api, name="Zoe Anagnostou")
    report_item(create_item(api, "portfolio"), reporter)

    queue = create_moderator(api).get("/moderation/reports").text

    assert [value for value in (reporter.id, reporter.email, "Anagnostou") if value in queue] == []


@pytest.mark.parametrize("target_type", TARGET_TYPES)
def test_author_cannot_report_own_item(api, target_type):
    item = create_item(api, target_type)

    assert send_report(item.author, target_type, item.id).status_code == 403


@pytest.mark.parametrize("target_type", TARGET_TYPES)
def test_hidden_item_cannot_be_reported(api, target_type):
    item = create_item(api, target_type)
    hide_item(create_moderator(api), item)

    assert send_report(item.viewer, target_type, item.id).status_code == 404


@pytest.mark.parametrize("target_type", TARGET_TYPES)
def test_unknown_item_cannot_be_reported(api, target_type):
    assert send_report(create_client(api), target_type, "unknown").status_code == 404


def test_request_outside_area_cannot_be_reported(api):
    request = create_request(create_client(api), **AMSTERDAM)

    assert send_report(create_professional(api), "request", request["id"]).status_code == 404


def test_competing_offer_cannot_be_reported(api):
    offer = create_offer(create_professional(api), create_request(create_client(api)))

    assert send_report(create_professional(api), "offer", offer["id"]).status_code == 404


def test_unverified_professionals_image_cannot_be_reported(api):
    image = add_portfolio_image(create_professional(api, verification="pending"))

    assert send_report(create_client(api), "portfolio", image["id"]).status_code == 404


def test_review_without_reply_has_no_reply_to_report(api):
    review = create_item(api, "review")

    assert send_report(review.author, "reply", review.id).status_code == 404


@pytest.mark.parametrize(("reason", "code"), [("  ", "required"), ("x" * 501, "too_long")])
def test_invalid_reason_is_field_error(api, reason, code):
    item = create_item(api, "request")

    response = send_report(item.viewer, "request", item.id, reason=reason)

    assert read_field_errors(response) == {"reason": code}


def test_reason_code_is_queued_without_text(api):
    item = create_item(api, "request")

    item.viewer.post(
        "/reports", {"targetType": "request", "targetId": item.id, "reasonCode": "spam"}
    )

    [report] = list_reports(create_moderator(api))
    assert (report["reasonCode"], report["reason"]) == ("spam", None)


def test_report_count_counts_each_reporter_once(api):
    item = create_item(api, "portfolio")

    for reporter in (item.viewer, item.viewer, create_client(api)):
        report_item(item, reporter)

    reports = list_reports(create_moderator(api))
    assert [report["reportCount"] for report in reports] == [2, 2]


def test_retry_with_idempotency_key_returns_resolved_report(api):
    item, headers = create_item(api, "request"), {"Idempotency-Key": "first"}
    report = read_json(send_report(item.viewer, "request", item.id, headers=headers))
    hide_item(create_moderator(api), item)

    retry = send_report(item.viewer, "request", item.id, headers=headers)

    assert retry.json() == {"id": report["id"], "status": "resolved"}


def test_report_over_daily_limit_returns_429(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "reports_per_day", 1)
    first, second = create_item(api, "portfolio"), create_item(api, "portfolio")
    report_item(first)

    response = send_report(first.viewer, "portfolio", second.id)

    assert read_error(response) == (429, "daily_report_limit")


def test_report_emits_event_to_moderators_only(api):
    moderator, item = create_moderator(api), create_item(api, "portfolio")

    with record_events(api) as events:
        report_item(item)

    assert [user_id for name, user_id in events if name == "moderation:changed"] == [moderator.id]


def test_second_report_with_new_reason_is_queued(api):
    item = create_item(api, "portfolio")

    for reason in ("Spam.", "Stolen."):
        send_report(item.viewer, "portfolio", item.id, reason=reason)

    reports = list_reports(create_moderator(api))
    assert [(report["reason"], report["reportCount"]) for report in reports] == [
        ("Spam.", 1),
        ("Stolen.", 1),
    ]


def test_request_that_closed_in_area_can_be_reported(api):
    item = create_item(api, "request")
    item.author.post(f"/requests/{item.id}/cancel")

    assert send_report(item.viewer, "request", item.id).status_code == 201
