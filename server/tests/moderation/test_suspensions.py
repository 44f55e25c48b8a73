from tests.support.factories import (
    create_appointment,
    create_moderator,
    create_offer,
    create_request,
)
from tests.support.moderation import (
    DECISION,
    apply_decision,
    create_item,
    list_reports,
    report_item,
    send_decision,
)
from tests.support.notifications import list_notification_details
from tests.support.sign_in import request_code, send_code, sign_in


def test_suspension_revokes_sessions(moderator, client):
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    assert client.get("/me").status_code == 401


def test_suspended_account_cannot_sign_in(api, moderator, client):
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    assert send_code(api, request_code(api, client.email)).json()["code"] == "account_suspended"


def test_suspension_emails_reason(api, moderator, client):
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    api.run_jobs()

    [email] = api.mailer.list_emails(client.email)
    assert DECISION["reason"] in email.text


def test_suspension_cancels_open_requests(moderator, client, professional):
    create_offer(professional, create_request(client))

    apply_decision(moderator, f"accounts/{client.id}/suspend")

    [offer] = professional.list_items("/offers")
    assert (offer["request"]["status"], offer["status"]) == ("cancelled", "declined")


def test_suspension_withdraws_pending_offers(moderator, client, professional):
    create_offer(professional, create_request(client))

    apply_decision(moderator, f"accounts/{professional.id}/suspend")

    assert [request["offerCount"] for request in client.list_items("/requests")] == [0]


def test_suspension_cancels_scheduled_appointments(moderator, client, professional):
    create_appointment(client, professional)

    apply_decision(moderator, f"accounts/{professional.id}/suspend")

    assert [entry["status"] for entry in client.list_items("/appointments")] == ["cancelled"]


def test_suspended_professional_is_not_notified_of_requests(api, moderator, client, professional):
    apply_decision(moderator, f"accounts/{professional.id}/suspend")

    create_request(client)
    api.run_jobs()

    assert [request["notifiedCount"] for request in client.list_items("/requests")] == [0]


def test_suspended_account_is_listed_with_reason(moderator, client):
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    [entry] = moderator.list_items("/moderation/suspended-accounts")

    assert (entry["user"]["id"], entry["reason"]) == (client.id, DECISION["reason"])


def test_report_stays_open_after_its_author_is_suspended(api, moderator):
    item = create_item(api, "offer")
    report_item(item)

    apply_decision(moderator, f"accounts/{item.author.id}/suspend")

    [report] = list_reports(moderator)
    assert report["actions"] == ["approve", "reject", "hide"]


def test_lifting_allows_sign_in(api, moderator, client):
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    apply_decision(moderator, f"accounts/{client.id}/lift")

    assert sign_in(api, client.email)["user"]["id"] == client.id


def test_lifting_removes_the_account_from_the_list(moderator, client):
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    apply_decision(moderator, f"accounts/{client.id}/lift")

    assert moderator.list_items("/moderation/suspended-accounts") == []


def test_lifting_notifies_account(moderator, client):
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    apply_decision(moderator, f"accounts/{client.id}/lift")

    assert list_notification_details(client, "suspension_lifted") == [{}]


def test_second_suspension_returns_409(moderator, client):
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    assert send_decision(moderator, f"accounts/{client.id}/suspend").status_code == 409


def test_lifting_without_suspension_returns_409(moderator, client):
    assert send_decision(moderator, f"accounts/{client.id}/lift").status_code == 409


def test_moderator_cannot_be_suspended(api, moderator):
    other_moderator = create_moderator(api)

    assert send_decision(moderator, f"accounts/{other_moderator.id}/suspend").status_code == 404
