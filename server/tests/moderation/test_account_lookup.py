from datetime import timedelta

import pytest

from koupe.moderation.models import AccountLookup
from tests.support.database import list_rows
from tests.support.factories import create_client, read_field_errors, read_json


def send_lookup(moderator, query):
    return moderator.post("/moderation/lookups", {"query": query})


def find_account_ids(moderator, query):
    return [account["id"] for account in read_json(send_lookup(moderator, query))["accounts"]]


def list_lookups(moderator):
    rows = list_rows(moderator.api, AccountLookup, moderator_id=moderator.id)
    return [(row.method, row.subject_id) for row in rows]


@pytest.mark.parametrize(
    "template",
    ["{}", "  {}\n", "\u200e{}", "Mailto:{}", "Eleni Papadaki <{}>", "Papadaki, Eleni <{}>", "{}."],
)
def test_email_is_found_as_people_paste_it(client, moderator, template):
    assert find_account_ids(moderator, template.format(client.email.upper())) == [client.id]


@pytest.mark.parametrize(
    ("stored_phone", "query"),
    [
        ("+306971112233", "697 111 2233"),
        ("+306971112233", "0030 697-111-2233"),
        ("+306971112233", "\u202a+30 697 111 2233\u202c"),
        ("+31687654321", "06-87654321"),
        ("+31687654321", "+31 (0)6 8765 4321"),
        ("+31687654321", "tel:+31687654321"),
    ],
)
def test_phone_is_found_as_people_type_it(client, moderator, stored_phone, query):
    client.patch("/me", {"phone": stored_phone})

    assert find_account_ids(moderator, query) == [client.id]


def test_shared_phone_finds_each_account(api, moderator):
    clients = [create_client(api), create_client(api)]
    for client in clients:
        client.patch("/me", {"phone": "6971112233"})

    assert set(find_account_ids(moderator, "6971112233")) == {client.id for client in clients}


def test_part_of_an_address_finds_nobody(client, moderator):
    assert find_account_ids(moderator, client.email[1:]) == []


def test_moderator_is_not_found(moderator):
    assert find_account_ids(moderator, moderator.email) == []


@pytest.mark.parametrize(
    ("query", "expected_code"), [("eleni@", "invalid_email"), ("697", "invalid_phone")]
)
def test_incomplete_query_is_a_field_error(moderator, query, expected_code):
    assert read_field_errors(send_lookup(moderator, query)) == {"query": expected_code}


def test_lookup_is_recorded(client, moderator):
    send_lookup(moderator, client.email)

    assert list_lookups(moderator) == [("email", client.id)]


def test_lookup_without_a_match_is_recorded(moderator):
    send_lookup(moderator, "6971112233")

    assert list_lookups(moderator) == [("phone", None)]


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 1), (16, 2)])
def test_view_is_recorded_once_in_15_minutes(api, client, moderator, minutes, expected_count):
    moderator.post(f"/moderation/accounts/{client.id}/views")
    api.clock.advance(timedelta(minutes=minutes))

    moderator.post(f"/moderation/accounts/{client.id}/views")

    assert list_lookups(moderator) == [("id", client.id)] * expected_count


def test_deletion_unlinks_the_lookups(client, moderator):
    send_lookup(moderator, client.email)

    client.delete("/me")

    assert list_lookups(moderator) == [("email", None)]
