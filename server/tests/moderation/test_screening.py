import pytest

from tests.support.api import start_test_api
from tests.support.conversations import create_message, create_pair
from tests.support.factories import (
    create_client,
    create_moderator,
    create_offer,
    create_request,
    create_review,
)
from tests.support.moderation import add_portfolio_image, apply_decision, list_reports

TEXT = "Pay by Western Union"


def write_reply(client, professional):
    review = create_review(client, professional)
    professional.post(f"/reviews/{review['id']}/reply", {"text": TEXT})


def write_note(client, _professional):
    client.patch(f"/requests/{create_request(client)['id']}", {"notes": [TEXT]})


WRITERS = {
    "name at sign-up": ("person", lambda client, _: create_client(client.api, name=TEXT)),
    "name": ("person", lambda client, _: client.patch("/me", {"displayName": TEXT})),
    "bio": ("person", lambda _, professional: professional.put("/me/profile", {"bio": TEXT})),
    "salon name": (
        "person",
        lambda _, professional: professional.put("/me/profile", {"salonName": TEXT}),
    ),
    "note": ("request", write_note),
    "caption": ("portfolio", lambda _, professional: add_portfolio_image(professional, TEXT)),
    "description": ("request", lambda client, _: create_request(client, description=TEXT)),
    "offer message": (
        "offer",
        lambda client, professional: create_offer(
            professional, create_request(client), message=TEXT
        ),
    ),
    "review": ("review", lambda *parties: create_review(*parties, text=TEXT)),
    "reply": ("reply", write_reply),
}


@pytest.mark.parametrize("field", WRITERS)
def test_matching_public_text_enters_the_queue(client, professional, moderator, field):
    expected_type, write_text = WRITERS[field]

    write_text(client, professional)

    assert [
        (report["targetType"], report["isAutomatic"], report["reason"])
        for report in list_reports(moderator)
    ] == [(expected_type, True, "western union")]


def test_message_is_not_screened(api, moderator):
    pair = create_pair(api)

    create_message(pair.professional, pair.conversation, text=TEXT)

    assert list_reports(moderator) == []


def test_address_is_not_screened(client, moderator):
    create_request(client, addressText=TEXT, addressDetails=TEXT)

    assert list_reports(moderator) == []


def test_rejected_write_is_not_reported(professional, moderator):
    response = professional.put("/me/profile", {"bio": TEXT, "areaLat": 0, "areaLng": 0})

    assert (response.status_code, list_reports(moderator)) == (422, [])


def test_second_edit_updates_the_open_report(professional, moderator):
    for bio in (TEXT, "Happy ending included"):
        professional.put("/me/profile", {"bio": bio})

    assert [report["reason"] for report in list_reports(moderator)] == ["happy ending"]


def test_kept_text_is_not_reported_when_another_field_changes(professional, moderator):
    professional.put("/me/profile", {"bio": TEXT})
    [report] = list_reports(moderator)
    apply_decision(moderator, f"reports/{report['id']}/approve")

    professional.put("/me/profile", {"bio": TEXT, "sharesPhone": True})

    assert list_reports(moderator) == []


def test_matching_item_can_be_hidden(client, professional, moderator):
    request = create_request(client, description=TEXT)
    [report] = list_reports(moderator)

    apply_decision(moderator, f"reports/{report['id']}/hide")

    assert professional.get(f"/requests/{request['id']}").status_code == 404


def test_operator_replaces_the_list(tmp_path):
    path = tmp_path / "words.txt"
    path.write_text("crypto\n")
    with start_test_api(tmp_path, word_list_path=path) as api:
        create_client(api, name=f"Crypto {TEXT}")

        assert [report["reason"] for report in list_reports(create_moderator(api))] == ["crypto"]
