import asyncio
import socket
from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from koupe.auth.models import DevicePlatform
from koupe.jobs.pushes import BATCH_SIZE
from koupe.notifications import relay as relay_module
from koupe.notifications.push import Push, PushDevice, PushResult, SocketPushGateway
from koupe.notifications.relay import RelayPushGateway, create_push_gateway
from koupe.realtime.sockets import create_socket_server
from tests.support.api import build_test_settings, start_test_api
from tests.support.factories import create_client
from tests.support.notifications import notify_actor, register_push_token, run_jobs_after
from tests.support.push_relay import start_push_relay

ANDROID = PushDevice("android-token", DevicePlatform.ANDROID)
IPHONE = PushDevice("ios-token", DevicePlatform.IOS)


@pytest.fixture
def relay():
    with start_push_relay() as server:
        yield server


def build_push(*devices, push_id="push"):
    return Push(push_id, "user", devices, "Title", "Body", {"kind": "new_offer"})


def create_gateway(url):
    return RelayPushGateway(url=url, ios_topic="app.example")


def send_pushes(url, *pushes):
    return asyncio.run(create_gateway(url).send(pushes))


@pytest.mark.parametrize(
    ("device", "platform_fields"),
    [
        (
            ANDROID,
            {"platform": 2, "android": {"notification": {"tag": "push", "sound": "default"}}},
        ),
        (IPHONE, {"platform": 1, "topic": "app.example", "collapse_id": "push"}),
    ],
)
def test_push_is_posted_in_the_relays_format(relay, device, platform_fields):
    send_pushes(relay.url, build_push(device))

    assert relay.messages == [
        {
            "notif_id": "push:0",
            "tokens": [device.token],
            "title": "Title",
            "message": "Body",
            "data": {"kind": "new_offer"},
            "priority": "high",
            "sound": "default",
            **platform_fields,
        }
    ]


def test_full_outbox_batch_is_sent_once_despite_provider_latency(relay):
    relay.provider_latency_seconds = 0.1
    pushes = [build_push(ANDROID, push_id=str(index)) for index in range(BATCH_SIZE)]

    result = send_pushes(relay.url, *pushes)

    assert (result, len(relay.messages)) == (PushResult(), BATCH_SIZE)


def test_user_without_device_is_not_a_failure(relay):
    assert send_pushes(relay.url, build_push()) == PushResult()


def test_logged_error_fails_only_its_push(relay):
    relay.errors_by_token["busy"] = "Internal error encountered."
    failing_push = build_push(PushDevice("busy", DevicePlatform.ANDROID), push_id="failing")

    result = send_pushes(relay.url, build_push(ANDROID), failing_push)

    assert result == PushResult(failed_push_ids={"failing"})


@pytest.mark.parametrize(
    "error",
    [
        "Unregistered",
        "BadDeviceToken",
        "ExpiredToken",
        "NotRegistered",
        "Requested entity was not found.",
    ],
)
def test_dead_token_is_reported_and_not_retried(relay, error):
    relay.errors_by_token[IPHONE.token] = error

    assert send_pushes(relay.url, build_push(IPHONE)) == PushResult(dead_tokens={IPHONE.token})


def test_push_that_reached_one_device_is_not_retried(relay):
    relay.errors_by_token[IPHONE.token] = "ServiceUnavailable"

    assert send_pushes(relay.url, build_push(IPHONE, ANDROID)) == PushResult()


def test_disabled_platform_fails_only_its_pushes(relay):
    relay.enabled_platforms = {2}

    result = send_pushes(relay.url, build_push(IPHONE, push_id="ios"), build_push(ANDROID))

    assert result.failed_push_ids == {"ios"}


@pytest.mark.parametrize("response", [(503, {}), (200, "<html>")])
def test_unexpected_response_fails_the_push(relay, response):
    relay.response_override = response

    assert send_pushes(relay.url, build_push(ANDROID)).failed_push_ids == {"push"}


def test_relay_that_never_responds_fails_the_push(monkeypatch):
    monkeypatch.setattr(relay_module, "RELAY_TIMEOUT_SECONDS", 0.05)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        result = send_pushes(f"http://127.0.0.1:{listener.getsockname()[1]}", build_push(ANDROID))

    assert result.failed_push_ids == {"push"}


def test_response_that_arrives_byte_by_byte_times_out(relay, monkeypatch):
    monkeypatch.setattr(relay_module, "RELAY_TIMEOUT_SECONDS", 0.1)
    relay.byte_delay_seconds = 0.02

    assert send_pushes(relay.url, build_push(ANDROID)).failed_push_ids == {"push"}


@pytest.mark.parametrize(
    ("error", "expected_reason"),
    [
        ("InvalidProviderToken", "InvalidProviderToken"),
        ("DeviceTokenNotForTopic", "DeviceTokenNotForTopic"),
        ('Post "https://provider.example/3/device/ios-token": EOF', "Other"),
    ],
)
def test_failures_are_logged_as_counts_by_reason(relay, error, expected_reason):
    relay.errors_by_token[IPHONE.token] = error

    with capture_logs() as entries:
        send_pushes(relay.url, build_push(IPHONE), build_push(IPHONE, push_id="second"))

    assert [(entry["reason"], entry["count"]) for entry in entries] == [(expected_reason, 2)]


@pytest.mark.parametrize(
    ("error", "expected"), [("InvalidProviderToken", False), ("Unregistered", True)]
)
def test_failing_platform_makes_the_gateway_unhealthy(relay, error, expected):
    relay.errors_by_token[IPHONE.token] = error
    gateway = create_gateway(relay.url)

    asyncio.run(gateway.send([build_push(IPHONE, ANDROID)]))

    assert gateway.is_healthy is expected


def test_next_success_makes_the_gateway_healthy(relay):
    gateway = create_gateway(relay.url)
    relay.response_override = (503, {})
    asyncio.run(gateway.send([build_push(IPHONE)]))
    relay.response_override = None

    asyncio.run(gateway.send([build_push(IPHONE)]))

    assert gateway.is_healthy


def test_dead_token_gets_no_later_push(relay, tmp_path):
    relay.errors_by_token["dead"] = "Unregistered"
    with start_test_api(tmp_path, push_gateway=create_gateway(relay.url)) as api:
        client = create_client(api)
        register_push_token(client, "dead")

        for _ in range(2):
            notify_actor(client)
            api.run_jobs()

    assert len(relay.messages) == 1


def test_push_arrives_once_the_relay_recovers(relay, tmp_path):
    relay.response_override = (503, {})
    with start_test_api(tmp_path, push_gateway=create_gateway(relay.url)) as api:
        client = create_client(api)
        register_push_token(client, "phone")
        notify_actor(client)
        api.run_jobs()

        relay.response_override = None
        run_jobs_after(api, timedelta(seconds=3))

    assert [message["title"] for message in relay.messages] == ["You are verified"]


@pytest.mark.parametrize(
    ("url", "expected"), [(None, SocketPushGateway), ("http://127.0.0.1:8088", RelayPushGateway)]
)
def test_relay_url_selects_the_gateway(tmp_path, url, expected):
    settings = build_test_settings(tmp_path, push_relay_url=url)

    assert isinstance(create_push_gateway(settings, create_socket_server()), expected)
