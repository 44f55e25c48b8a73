import json

from tests.support.accounts import download_export
from tests.support.appointments import reload_appointment
from tests.support.factories import create_appointment, create_moderator, read_json
from tests.support.moderation import apply_decision, send_report

MESSAGE = "Children €18 each, without washing."


def test_appointment_keeps_the_offers_message(client, professional):
    assert create_appointment(client, professional, message=MESSAGE)["message"] == MESSAGE


def test_professionals_deletion_erases_the_message(client, professional):
    appointment = create_appointment(client, professional, message=MESSAGE)

    professional.delete("/me")

    assert reload_appointment(client, appointment)["message"] is None


def test_hiding_the_offer_hides_the_message(api, client, professional):
    appointment = create_appointment(client, professional, message=MESSAGE)
    report = read_json(send_report(client, "offer", appointment["offerId"]))

    apply_decision(create_moderator(api), f"reports/{report['id']}/hide")

    reloaded = reload_appointment(client, appointment)
    assert (reloaded["message"], reloaded["isMessageHidden"]) == (None, True)


def list_exported_messages(actor):
    return [row["message"] for row in json.loads(download_export(actor)["appointments.json"])]


def test_export_has_the_message(client, professional):
    create_appointment(client, professional, message=MESSAGE)

    assert list_exported_messages(client) == [MESSAGE]


def test_export_omits_a_hidden_message(client, professional, moderator):
    appointment = create_appointment(client, professional, message=MESSAGE)
    report = read_json(send_report(client, "offer", appointment["offerId"]))

    apply_decision(moderator, f"reports/{report['id']}/hide")

    assert list_exported_messages(client) == [None]
