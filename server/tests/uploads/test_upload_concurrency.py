from contextlib import contextmanager

import pytest

from koupe.middleware import upload_limits
from koupe.quotas.models import QuotaUsage
from koupe.uploads import router
from tests.support.database import count_rows
from tests.support.factories import build_jpeg, create_client, read_error, send_upload
from tests.support.live_server import start_live_api, wait_until
from tests.support.raw_http import (
    CHUNKED,
    MULTIPART,
    build_bearer_header,
    open_request,
    read_error_response,
)

LARGE_JPEG = build_jpeg((3000, 2000))


@pytest.fixture
def api(tmp_path, monkeypatch):
    monkeypatch.setattr(upload_limits, "MAX_RUNNING_UPLOADS", 2)
    monkeypatch.setattr(upload_limits, "MAX_UPLOADS_PER_ACCOUNT", 1)
    with start_live_api(tmp_path, is_scheduler_paused=True) as live_api:
        yield live_api


@contextmanager
def stall_upload(actor):
    """Start an upload whose body never arrives, and wait until it has a slot."""
    expected_count = count_rows(actor.api, QuotaUsage) + 1
    headers = (build_bearer_header(actor), MULTIPART, CHUNKED)
    with open_request(actor.api, "POST", "/v1/uploads", *headers) as connection:
        wait_until(lambda: count_rows(actor.api, QuotaUsage) == expected_count)
        yield connection


@contextmanager
def queue_large_upload(actor):
    """Send a large image while its decoder is occupied, and free the decoder on exit."""
    body = (
        b'--b\r\nContent-Disposition: form-data; name="purpose"\r\n\r\nrequest\r\n'
        b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%b\r\n--b--\r\n'
    ) % LARGE_JPEG
    headers = (build_bearer_header(actor), MULTIPART, f"Content-Length: {len(body)}")
    api, limiter = actor.api, actor.api.context.large_image_limiter
    api.portal.call(limiter.acquire_on_behalf_of, "test")
    with open_request(api, "POST", "/v1/uploads", *headers, body=body) as connection:
        try:
            wait_until(lambda: limiter.statistics().tasks_waiting)
            yield connection
        finally:
            api.portal.call(limiter.release_on_behalf_of, "test")
            wait_until(lambda: limiter.borrowed_tokens == 0)


def test_upload_over_the_account_limit_returns_503(api):
    client = create_client(api)

    with stall_upload(client):
        assert read_error(send_upload(client, build_jpeg())) == (503, "overloaded")


def test_upload_rejected_with_503_does_not_count_as_an_attempt(api):
    client = create_client(api)

    with stall_upload(client):
        send_upload(client, build_jpeg())

    assert count_rows(api, QuotaUsage) == 1


def test_full_queue_of_one_account_does_not_block_another(api):
    with stall_upload(create_client(api)):
        assert send_upload(create_client(api), build_jpeg()).status_code == 201


def test_upload_over_the_total_limit_returns_503(api):
    with stall_upload(create_client(api)), stall_upload(create_client(api)):
        assert read_error(send_upload(create_client(api), build_jpeg())) == (503, "overloaded")


def test_stalled_body_times_out(api, monkeypatch):
    monkeypatch.setattr(upload_limits, "BODY_TIMEOUT_SECONDS", 0.01)

    with stall_upload(create_client(api)) as connection:
        assert read_error_response(connection) == (408, "timeout")


def test_small_image_does_not_wait_for_a_large_one(api):
    with queue_large_upload(create_client(api)):
        assert send_upload(create_client(api), build_jpeg()).status_code == 201


def test_abandoned_upload_is_not_decoded(api, monkeypatch):
    encode_calls = []
    monkeypatch.setattr(router, "encode_upload", lambda *arguments: encode_calls.append(arguments))

    with queue_large_upload(create_client(api)) as connection:
        connection.close()
        # Returns after the server has handled the earlier disconnect.
        api.client.get("/health")

    assert encode_calls == []
