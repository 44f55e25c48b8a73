import json

import pytest

from koupe.middleware.body_limits import MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from koupe.uploads.router import MAX_UPLOAD_BYTES
from tests.support.factories import (
    create_client,
    create_moderator,
    create_professional,
    send_upload,
)
from tests.support.live_server import start_live_api
from tests.support.raw_http import (
    CHUNKED,
    MULTIPART,
    build_bearer_header,
    open_request,
    read_error_response,
)

JSON = "Content-Type: application/json"
FORM = "Content-Type: application/x-www-form-urlencoded"
FILE_PART_HEAD = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


@pytest.fixture(scope="module")
def api(tmp_path_factory):
    with start_live_api(tmp_path_factory.mktemp("api"), is_scheduler_paused=True) as live_api:
        yield live_api


def send_unfinished_post(api, path, *headers, chunk=b""):
    """Return the status and error code that the server sends although the body never ends."""
    body = b"%x\r\n%b\r\n" % (len(chunk), chunk) if chunk else b""
    with open_request(api, "POST", path, *headers, body=body) as connection:
        return read_error_response(connection)


def test_json_body_at_the_limit_is_accepted(api):
    content = json.dumps({"email": "limit@example.com", "language": "en"}).ljust(MAX_BODY_BYTES)

    response = api.client.post(
        "/v1/auth/codes", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 200


def test_declared_length_over_the_limit_is_rejected_before_the_body(api):
    length = f"Content-Length: {MAX_BODY_BYTES + 1}"

    assert send_unfinished_post(api, "/v1/auth/codes", JSON, length) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("path", "content_type"),
    [("/v1/auth/codes", JSON), ("/account/delete", FORM)],
)
def test_streamed_body_is_rejected_at_the_limit(api, path, content_type):
    chunk = b"x" * (MAX_BODY_BYTES + 1)

    error = send_unfinished_post(api, path, content_type, CHUNKED, chunk=chunk)

    assert error == (413, "body_too_large")


def test_streamed_socket_message_is_rejected_at_the_limit(api):
    path = "/socket.io/?EIO=4&transport=polling"
    session_id = json.loads(api.client.get(path).text.removeprefix("0"))["sid"]
    chunk = b"x" * (MAX_BODY_BYTES + 1)

    error = send_unfinished_post(api, f"{path}&sid={session_id}", CHUNKED, chunk=chunk)

    assert error == (413, "body_too_large")


def test_file_at_the_limit_is_accepted(api):
    content = b"%PDF-".ljust(MAX_UPLOAD_BYTES)

    assert send_upload(create_professional(api), content, "document").status_code == 201


def test_streamed_upload_is_rejected_at_the_limit(api):
    headers = (build_bearer_header(create_client(api)), MULTIPART, CHUNKED)
    chunk = FILE_PART_HEAD.ljust(MAX_UPLOAD_BODY_BYTES + 1)

    error = send_unfinished_post(api, "/v1/uploads", *headers, chunk=chunk)

    assert error == (413, "body_too_large")


def test_anonymous_upload_is_rejected_before_the_body(api):
    assert send_unfinished_post(api, "/v1/uploads", MULTIPART, CHUNKED) == (401, "unauthenticated")


def test_upload_of_a_revoked_session_is_rejected_before_the_body(api):
    client = create_client(api)
    client.delete("/auth/sessions/current")

    error = send_unfinished_post(
        api, "/v1/uploads", build_bearer_header(client), MULTIPART, CHUNKED
    )

    assert error == (401, "unauthenticated")


def test_upload_of_a_moderator_is_rejected_before_the_body(api):
    header = build_bearer_header(create_moderator(api))

    assert send_unfinished_post(api, "/v1/uploads", header, MULTIPART, CHUNKED) == (
        403,
        "forbidden",
    )
