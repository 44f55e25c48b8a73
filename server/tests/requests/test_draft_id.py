from datetime import timedelta

from tests.support.factories import create_client, create_request


def test_repeated_draft_id_with_another_body_returns_the_first_request(api):
    client = create_client(api)
    first = create_request(client, draftId="draft", description="Fringe")

    second = create_request(client, draftId="draft", description="Bob")

    assert (second["id"], second["description"]) == (first["id"], "Fringe")


def test_draft_id_outlasts_the_idempotency_key_lifetime(api):
    client = create_client(api)
    first = create_request(client, draftId="draft")
    api.clock.advance(timedelta(hours=26))

    assert create_request(client, draftId="draft")["id"] == first["id"]


def test_draft_id_is_scoped_to_its_client(api):
    first = create_request(create_client(api), draftId="draft")

    second = create_request(create_client(api), draftId="draft")

    assert second["id"] != first["id"]


def test_list_filters_by_draft_id(api):
    client = create_client(api)
    expected = create_request(client, draftId="first")
    create_request(client, draftId="second")

    items = client.get("/requests", draftId="first").json()["items"]

    assert [item["id"] for item in items] == [expected["id"]]
