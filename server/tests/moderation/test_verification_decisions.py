from datetime import timedelta

import pytest

from koupe.moderation.models import Decision
from tests.support.database import list_rows
from tests.support.events import record_events
from tests.support.factories import create_client, create_moderator, create_request
from tests.support.moderation import (
    DECISION,
    apply_decision,
    create_applicant,
    create_item,
    report_item,
    send_decision,
)
from tests.support.notifications import list_notification_details


@pytest.fixture
def applicant(api):
    return create_applicant(api)


def test_queue_shows_the_applicants_email(moderator, applicant):
    [entry] = moderator.list_items("/moderation/verifications")

    assert entry["email"] == applicant.email


def test_queue_shows_both_documents(moderator, applicant):
    [entry] = moderator.list_items("/moderation/verifications")

    assert {document["kind"] for document in entry["documents"]} == {"id", "licence"}


def test_pending_verification_allows_every_action(moderator, applicant):
    [entry] = moderator.list_items("/moderation/verifications")

    assert entry["actions"] == ["approve", "reject", "hide"]


def test_queue_is_paged_oldest_first(api, moderator):
    applicant_ids = [create_applicant(api).id for _ in range(2)]

    first_page = moderator.get("/moderation/verifications", limit=1).json()
    last_items = moderator.list_items("/moderation/verifications", cursor=first_page["nextCursor"])

    assert [entry["professionalId"] for entry in first_page["items"] + last_items] == applicant_ids


def test_counts_include_both_queues(api, moderator, applicant):
    for _ in range(2):
        report_item(create_item(api, "portfolio"))

    counts = moderator.get("/moderation/counts").json()

    assert (counts["verificationCount"], counts["reportCount"]) == (1, 2)


def test_submission_emits_event_to_moderators(api, moderator):

    with record_events(api) as events:
        create_applicant(api)

    assert ("moderation:changed", moderator.id) in events


def test_approval_grants_access_to_nearby_requests(api, moderator, applicant):
    create_request(create_client(api))

    apply_decision(moderator, f"verifications/{applicant.id}/approve")

    assert len(applicant.list_items("/requests/nearby")) == 1


def test_rejected_profile_has_reason(moderator, applicant):
    apply_decision(moderator, f"verifications/{applicant.id}/reject")

    profile = applicant.get("/me/profile").json()
    assert (profile["verification"], profile["rejectionReason"]) == ("rejected", DECISION["reason"])


def test_rejection_allows_resubmission(moderator, applicant):
    apply_decision(moderator, f"verifications/{applicant.id}/reject")

    assert applicant.post("/me/verification").status_code == 204


def test_hiding_records_rejection_and_suspension(api, moderator, applicant):
    apply_decision(moderator, f"verifications/{applicant.id}/hide")

    kinds = {decision.kind for decision in list_rows(api, Decision, moderator_id=moderator.id)}
    assert kinds == {"reject_verification", "suspend_account"}


def test_hiding_revokes_sessions(moderator, applicant):
    apply_decision(moderator, f"verifications/{applicant.id}/hide")

    assert applicant.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("action", "kind", "expected_details"),
    [
        ("approve", "verification_approved", {}),
        ("reject", "verification_rejected", {"moderator_note": DECISION["reason"]}),
        ("hide", "account_suspended", {"moderator_note": DECISION["reason"]}),
    ],
)
def test_applicant_is_notified_of_decision(moderator, applicant, action, kind, expected_details):
    apply_decision(moderator, f"verifications/{applicant.id}/{action}")

    assert list_notification_details(applicant, kind) == [expected_details]


@pytest.mark.parametrize("action", ["approve", "reject", "hide"])
def test_decision_empties_queue(moderator, applicant, action):
    apply_decision(moderator, f"verifications/{applicant.id}/{action}")

    assert moderator.list_items("/moderation/verifications") == []


def test_decision_emits_profile_event(api, moderator, applicant):

    with record_events(api) as events:
        apply_decision(moderator, f"verifications/{applicant.id}/approve")

    assert ("profile:changed", applicant.id) in events


def test_second_decision_is_conflict(api, moderator, applicant):
    apply_decision(moderator, f"verifications/{applicant.id}/approve")

    response = send_decision(create_moderator(api), f"verifications/{applicant.id}/reject")

    assert response.status_code == 409
    assert applicant.get("/me/profile").json()["verification"] == "verified"


@pytest.mark.parametrize(("day_count", "document_count"), [(29, 2), (30, 0)])
def test_documents_are_retained_for_30_days_after_decision(
    api, moderator, applicant, day_count, document_count
):
    apply_decision(moderator, f"verifications/{applicant.id}/approve")

    api.clock.advance(timedelta(days=day_count))
    api.run_jobs()

    assert len(applicant.get("/me/profile").json()["documents"]) == document_count
