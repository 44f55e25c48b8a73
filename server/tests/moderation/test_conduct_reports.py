"""Reports on a person, and on a problem with an appointment."""

import pytest

from tests.support.accounts import download_export, suspend_account
from tests.support.conversations import open_conversation
from tests.support.factories import (
    create_appointment,
    create_client,
    create_professional,
    create_request,
    read_error,
    read_json,
)
from tests.support.moderation import apply_decision, list_reports, send_decision, send_report
from tests.support.notifications import list_notification_details


def ask_about_new_request(client, professional):
    return open_conversation(professional, create_request(client)["id"])


def test_report_on_a_professional_shows_name_and_bio(api, client, moderator):
    professional = create_professional(api, bio="Cheapest in town.")

    send_report(client, "person", professional.id)

    [report] = list_reports(moderator)
    assert report["content"]["text"] == "Sofia Nikolaou\nCheapest in town."


def test_person_is_reported_from_an_appointment(client, professional, moderator):
    send_report(professional, "person", create_appointment(client, professional)["id"])

    assert [report["author"]["id"] for report in list_reports(moderator)] == [client.id]


def test_person_is_reported_from_a_conversation(client, professional, moderator):
    send_report(professional, "person", ask_about_new_request(client, professional)["id"])

    assert [report["author"]["id"] for report in list_reports(moderator)] == [client.id]


def test_client_cannot_be_reported_by_user_id(client, professional):
    assert read_error(send_report(professional, "person", client.id)) == (404, "not_found")


@pytest.mark.parametrize("target_type", ["person", "appointment"])
def test_only_a_party_reports_from_an_appointment(api, client, professional, target_type):
    appointment = create_appointment(client, professional)

    assert send_report(create_client(api), target_type, appointment["id"]).status_code == 404


def test_reports_do_not_link_two_conversations_of_one_client(client, professional):
    conversations = [ask_about_new_request(client, professional) for _ in range(2)]

    first, second = (
        read_json(send_report(professional, "person", conversation["id"]))
        for conversation in conversations
    )

    assert first["id"] != second["id"]


def test_reporters_export_does_not_identify_an_unbooked_client(api, professional, moderator):
    client = create_client(api, name="Katerina Dimou")
    conversation = ask_about_new_request(client, professional)
    report = read_json(send_report(professional, "person", conversation["id"]))
    apply_decision(moderator, f"reports/{report['id']}/approve")

    content = b"".join(download_export(professional).values())

    assert [value for value in (client.id, "Katerina") if value.encode() in content] == []


def test_notice_about_a_person_holds_no_sign_up_date(client, professional, moderator):
    report = read_json(send_report(client, "person", professional.id))

    apply_decision(moderator, f"reports/{report['id']}/approve")

    assert list_notification_details(client, "report_resolved") == [
        {"variant": "kept", "item_type": "person"}
    ]


def test_problem_with_an_appointment_reaches_the_queue(client, professional, moderator):
    appointment = create_appointment(client, professional)

    send_report(client, "appointment", appointment["id"])

    [report] = list_reports(moderator)
    assert report["author"]["id"] == professional.id
    assert report["content"]["start"] == appointment["start"]


def test_handling_a_problem_keeps_the_report_of_the_other_party(client, professional, moderator):
    appointment = create_appointment(client, professional)
    report = read_json(send_report(client, "appointment", appointment["id"]))
    send_report(professional, "appointment", appointment["id"])

    apply_decision(moderator, f"reports/{report['id']}/approve")

    assert [report["author"]["id"] for report in list_reports(moderator)] == [client.id]


def test_person_cannot_be_hidden(client, professional, moderator):
    report = read_json(send_report(client, "person", professional.id))

    response = send_decision(moderator, f"reports/{report['id']}/hide")

    assert read_error(response) == (409, "invalid_state")


def test_suspension_resolves_reports_on_the_person(client, professional, moderator):
    send_report(client, "person", professional.id)

    suspend_account(professional)

    assert list_reports(moderator) == []


def test_suspension_notifies_the_reporter_of_the_person(client, professional):
    send_report(client, "person", professional.id)

    suspend_account(professional)

    assert list_notification_details(client, "report_resolved") == [{"variant": "handled"}]
