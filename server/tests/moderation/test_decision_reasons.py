import pytest

from koupe.enums import DecisionReason, Language
from koupe.notifications.rendering import render_reason
from tests.support.factories import create_client, read_field_errors, read_json
from tests.support.moderation import apply_decision, create_applicant, create_item, hide_item

REASON = {"reasonCode": "spam", "reason": "Twice."}
DUTCH_REASON = "Spam of oplichting\nTwice."


def switch_to_dutch(actor):
    read_json(actor.patch("/me", {"language": "nl"}))


@pytest.mark.parametrize("code", DecisionReason)
def test_each_language_has_its_own_label(code):
    assert len({render_reason(code, None, language) for language in Language}) == 3


def test_rejection_reason_follows_language(api, moderator):
    applicant = create_applicant(api)
    apply_decision(moderator, f"verifications/{applicant.id}/reject", REASON)

    switch_to_dutch(applicant)

    assert read_json(applicant.get("/me/profile"))["rejectionReason"] == DUTCH_REASON


def test_resubmission_clears_reason_code(api, moderator):
    applicant = create_applicant(api)
    apply_decision(moderator, f"verifications/{applicant.id}/reject", {"reasonCode": "unreadable"})

    applicant.post("/me/verification")

    assert read_json(applicant.get("/me/profile"))["rejectionReason"] is None


def test_notification_reason_follows_language(api, moderator):
    item = create_item(api, "request")
    hide_item(moderator, item, REASON)

    switch_to_dutch(item.author)

    assert item.author.list_items("/notifications")[0]["body"].endswith(f"Reden: {DUTCH_REASON}")


def test_hidden_item_reason_is_in_moderators_language(api, moderator):
    hide_item(moderator, create_item(api, "request"), REASON)

    switch_to_dutch(moderator)

    assert moderator.list_items("/moderation/hidden-items")[0]["reason"] == DUTCH_REASON


def test_suspension_reason_is_in_moderators_language(api, moderator):
    apply_decision(moderator, f"accounts/{create_client(api).id}/suspend", REASON)

    switch_to_dutch(moderator)

    assert moderator.list_items("/moderation/suspended-accounts")[0]["reason"] == DUTCH_REASON


@pytest.mark.parametrize(
    "path", ["verifications/{}/reject", "verifications/{}/hide", "accounts/{}/suspend"]
)
def test_decision_requires_code_or_text(api, moderator, path):
    response = moderator.post(f"/moderation/{path.format(create_applicant(api).id)}", {})

    assert read_field_errors(response) == {"reason": "required"}
