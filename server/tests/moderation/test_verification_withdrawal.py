from tests.support.appointments import reload_appointment
from tests.support.factories import create_appointment, create_offer, create_request, read_error
from tests.support.moderation import apply_decision, list_reports, send_decision, send_report


def withdraw_verification(moderator, professional):
    apply_decision(moderator, f"verifications/{professional.id}/withdraw")


def test_withdrawal_hides_the_profile(client, professional, moderator):
    withdraw_verification(moderator, professional)

    assert client.get(f"/professionals/{professional.id}").status_code == 404


def test_withdrawal_withdraws_pending_offers(client, professional, moderator):
    create_offer(professional, create_request(client))

    withdraw_verification(moderator, professional)

    assert [offer["status"] for offer in professional.list_items("/offers")] == ["withdrawn"]


def test_withdrawal_keeps_appointments(client, professional, moderator):
    appointment = create_appointment(client, professional)

    withdraw_verification(moderator, professional)

    assert reload_appointment(client, appointment)["status"] == "scheduled"


def test_notification_states_the_reason(professional, moderator):
    withdraw_verification(moderator, professional)

    [notification] = professional.list_items("/notifications")

    assert notification["title"] == "Your verification has been withdrawn"
    assert "Against the rules." in notification["body"]


def test_withdrawal_resolves_reports_on_the_person(client, professional, moderator):
    send_report(client, "person", professional.id)

    withdraw_verification(moderator, professional)

    assert list_reports(moderator) == []


def test_second_withdrawal_is_rejected(professional, moderator):
    withdraw_verification(moderator, professional)

    response = send_decision(moderator, f"verifications/{professional.id}/withdraw")

    assert read_error(response) == (409, "invalid_state")
