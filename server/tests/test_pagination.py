import base64

import pytest
from sqlalchemy import update

from koupe.requests.models import Request
from tests.support.factories import create_client, create_request, read_field_errors, read_json


def get_page(client, **params):
    page = read_json(client.get("/requests", **params))
    return [item["id"] for item in page["items"]], page["nextCursor"]


def encode_cursor(text):
    return base64.urlsafe_b64encode(text.encode()).decode()


def test_default_page_has_20_items(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "max_open_requests", 21)
    monkeypatch.setattr(api.context.settings, "requests_per_day", 21)
    client = create_client(api)
    for _ in range(21):
        create_request(client)

    assert len(client.list_items("/requests")) == 20


def test_new_row_does_not_shift_the_next_page(api):
    client = create_client(api)
    request_ids = [create_request(client)["id"] for _ in range(4)]
    _, cursor = get_page(client, limit=2)

    create_request(client)

    assert get_page(client, limit=2, cursor=cursor) == ([request_ids[1], request_ids[0]], None)


def test_rows_with_equal_times_are_each_listed_once(api):
    client = create_client(api)
    request_ids = [create_request(client)["id"] for _ in range(4)]
    statement = update(Request).values(created_at=api.clock())
    api.run_transaction(lambda transaction: transaction.session.execute(statement))

    first_ids, cursor = get_page(client, limit=2)
    second_ids, _ = get_page(client, limit=2, cursor=cursor)

    assert sorted(first_ids + second_ids) == sorted(request_ids)


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"limit": 0}, {"limit": "too_low"}),
        ({"limit": 100}, {}),
        ({"limit": 101}, {"limit": "too_high"}),
        ({"cursor": "σ"}, {"cursor": "invalid"}),
        ({"cursor": encode_cursor("7")}, {"cursor": "invalid"}),
        ({"cursor": encode_cursor('["2027-01-01T00:00Z"]')}, {"cursor": "invalid"}),
        ({"cursor": encode_cursor('["0001-01-01T00:00+05:00", "a"]')}, {"cursor": "invalid"}),
    ],
)
def test_page_parameter_limits(api, params, expected):
    assert read_field_errors(create_client(api).get("/requests", **params)) == expected
