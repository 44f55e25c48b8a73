from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from koupe.auth.send_limits import compute_mailbox_hash, get_network
from tests.support.api import build_test_settings
from tests.support.factories import read_error
from tests.support.sign_in import EMAIL, RESEND_DELAY, request_code, send_code_request


def connect_from(api, host):
    client = TestClient(api.app, client=(host, 50000))
    client.portal = api.portal
    return replace(api, client=client)


def request_codes(api, emails):
    for email in emails:
        request_code(api, email)
        api.clock.advance(RESEND_DELAY)


def test_resend_within_30_seconds_is_rejected(api):
    request_code(api)
    api.clock.advance(timedelta(seconds=29))

    assert read_error(send_code_request(api)) == (429, "resend_too_soon")


def test_sixth_code_for_a_mailbox_from_one_network_is_rejected(api):
    request_codes(api, [f"client+{index}@example.com" for index in range(5)])

    assert read_error(send_code_request(api)) == (429, "sign_in_limit")


def test_sends_stop_counting_after_an_hour(api):
    request_codes(api, [EMAIL] * 5)
    api.clock.advance(timedelta(hours=1))

    assert send_code_request(api).status_code == 200


def test_limit_of_one_network_does_not_block_another(api):
    request_codes(connect_from(api, "192.0.2.1"), [EMAIL] * 5)

    assert send_code_request(connect_from(api, "192.0.2.2")).status_code == 200


def test_mailbox_gets_at_most_20_codes_from_all_networks(api):
    for index in range(20):
        request_code(connect_from(api, f"192.0.2.{index}"))

    assert read_error(send_code_request(api)) == (429, "sign_in_limit")


def test_calls_from_one_ipv6_prefix_share_a_limit(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "sign_in_calls_per_ip_per_hour", 1)
    request_code(connect_from(api, "2001:db8::1"))

    response = send_code_request(connect_from(api, "2001:db8::2"), "other@example.com")

    assert read_error(response) == (429, "sign_in_limit")


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_network_is_the_ipv4_address_or_the_ipv6_prefix(host, expected):
    assert get_network(host) == expected


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("e.leni+tag@googlemail.com", "eleni@gmail.com", True),
        ("e.leni@example.com", "eleni@example.com", False),
    ],
)
def test_only_aliases_share_a_mailbox_hash(tmp_path, first, second, expected):
    settings = build_test_settings(tmp_path)

    hashes = {compute_mailbox_hash(settings, email) for email in (first, second)}

    assert (len(hashes) == 1) is expected
