import json

import pytest

from koupe.uploads.storage import delete_files
from tests.support.accounts import download_export
from tests.support.factories import (
    PREMISES,
    create_appointment,
    create_client,
    create_moderator,
    create_professional,
    create_request,
    create_review,
    create_upload,
    read_json,
    send_upload,
)
from tests.support.moderation import create_item, hide_item


def list_exported_values(actor, values):
    content = b"".join(download_export(actor).values())
    return [value for value in values if value.encode() in content]


def test_export_contains_account(client):
    [account] = json.loads(download_export(client)["account.json"])

    assert (account["displayName"], account["email"]) == ("Eleni Papadaki", client.email)


def test_export_contains_only_own_requests(api, client):
    create_request(client, addressText="Φιλολάου 84")
    create_request(create_client(api))

    requests = json.loads(download_export(client)["requests.json"])

    assert [request["addressText"] for request in requests] == ["Φιλολάου 84"]


def test_export_contains_professionals_history(api):
    professional = create_item(api, "reply").author

    names = {"profile.json", "offers.json", "appointments.json", "replies.json"}

    assert names <= set(download_export(professional))


def list_other_party_names(actor):
    appointments = json.loads(download_export(actor)["appointments.json"])
    return [appointment["otherPartyName"] for appointment in appointments]


def test_export_names_other_party_of_appointment(client, professional):
    create_appointment(client, professional)

    assert list_other_party_names(professional) == ["Eleni Papadaki"]
    assert list_other_party_names(client) == [read_json(professional.get("/me"))["displayName"]]


def test_export_does_not_name_deleted_party(client, professional):
    create_appointment(client, professional)
    client.delete("/me")

    assert list_other_party_names(professional) == [None]


def test_export_contains_only_own_files(client, professional):
    document = read_json(send_upload(professional, b"%PDF-1.7 licence", "document"))
    image = create_upload(professional, "portfolio")
    create_upload(client)

    entries = download_export(professional)

    assert {name: entries[name] for name in entries if name.startswith("files/")} == {
        f"files/document/{document['id']}.pdf": b"%PDF-1.7 licence",
        f"files/portfolio/{image['id']}.jpg": professional.get(f"/uploads/{image['id']}").content,
    }


def test_export_skips_file_that_was_just_erased(api, client):
    delete_files(api.context.settings, [create_upload(client)["id"]])

    assert [name for name in download_export(client) if name.startswith("files/")] == []


def test_professionals_export_omits_clients_contact_details(client, professional):
    client.patch("/me", {"phone": "+306987654321"})
    create_review(client, professional)

    values = [client.email, "+306987654321", "Filolaou"]

    assert list_exported_values(professional, values) == []


def test_clients_export_omits_professionals_contact_details(api, client):
    professional = create_professional(api, **PREMISES)
    professional.patch("/me", {"phone": "+306987654321"})
    create_appointment(client, professional, placeType="premises")

    assert list_exported_values(client, [professional.email, "+306987654321", "Skoufa"]) == []


@pytest.mark.parametrize("target_type", ["request", "portfolio"])
def test_authors_export_omits_reporter_and_moderator(api, target_type):
    moderator, item = create_moderator(api), create_item(api, target_type)
    hide_item(moderator, item)

    assert list_exported_values(item.author, [item.viewer.id, "Spam.", moderator.id]) == []
