"""Logs, proxy trust, a full disk and shutdown, against one `koupe serve` process."""

import re
import resource
import signal
import sqlite3
import sys
import uuid
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager

import httpx
import pytest
from sqlalchemy import text

from tests.support.durability import wait_for_empty_outbox
from tests.support.factories import (
    build_jpeg,
    create_client,
    create_professional,
    create_upload,
    read_error,
    read_json,
    send_upload,
)
from tests.support.live_server import wait_until
from tests.support.notifications import notify_actor, register_push_token
from tests.support.server_process import TIMEOUT_SECONDS, start_server_process
from tests.support.sign_in import Challenge, send_code, send_code_request, send_sign_up

SIGN_IN_CALL_LIMIT = 8
NAME_CHANGE = {"displayName": "Maria Georgiou"}

requires_linux = pytest.mark.skipif(sys.platform != "linux", reason="Needs prlimit or 127.0.0.2.")


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("data")
    with start_server_process(
        data_directory, sign_in_calls_per_ip_per_hour=SIGN_IN_CALL_LIMIT
    ) as server_process:
        yield server_process


def generate_email():
    return f"{uuid.uuid4().hex}@example.com"


def wait_for_log_entry(server, response):
    request_id = response.headers["X-Request-ID"]
    return wait_until(lambda: server.list_log_entries(request_id=request_id))[0]


@contextmanager
def fill_disk(server, *, max_file_bytes=0):
    """Make each of the server's writes past `max_file_bytes` of a file fail."""
    limits = resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE)
    resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE, (max_file_bytes, limits[1]))
    try:
        yield
    finally:
        resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE, limits)


def exceed_sign_in_limit_with_distinct_addresses(server, *, peer_address):
    """Return the last response to calls that each claim to be forwarded for another address."""
    transport = httpx.HTTPTransport(local_address=peer_address)
    with httpx.Client(base_url=server.client.base_url, transport=transport) as client:
        for index in range(SIGN_IN_CALL_LIMIT + 1):
            body = Challenge("unknown", generate_email(), "000000").build_body()
            headers = {"X-Forwarded-For": f"192.0.2.{index}"}
            response = client.post("/v1/auth/sessions", json=body, headers=headers)
    return response


def test_request_is_logged_under_its_id(server):
    entry = wait_for_log_entry(server, server.client.get("/v1/requests"))

    assert (entry["method"], entry["operation"], entry["status"]) == ("GET", "list_requests", 401)


def test_log_contains_no_code_token_or_personal_data(server):
    email = generate_email()
    challenge_id = read_json(send_code_request(server, email))["challengeId"]
    code = re.search(r"\d{6}", server.smtp_server.list_messages(email)[0]["Subject"]).group()
    sign_up_token = read_json(send_code(server, Challenge(challenge_id, email, code)))[
        "signUpToken"
    ]
    token = read_json(send_sign_up(server, sign_up_token))["token"]
    server.client.get(f"/socket.io/?EIO=4&transport=polling&sid={email}")
    server.client.get(f"/{email}")
    headers = {"Authorization": f"Bearer {token}"}
    response = server.client.get("/v1/places?query=Filolaou&country=GR", headers=headers)
    wait_for_log_entry(server, response)

    # Both may hold six digits by chance.
    log = re.sub(r'"(timestamp|request_id)": "[^"]*"', "", "".join(server.log_lines))
    private_values = (email, code, sign_up_token, token, "Papadaki", "Filolaou", "127.0.0.1")
    assert [value for value in private_values if value in log] == []


def test_log_contains_no_calendar_feed_token(server):
    token = "feed-id_private-signature"

    entry = wait_for_log_entry(server, server.client.get(f"/v1/calendar-feeds/{token}.ics"))

    assert entry["operation"] == "download_calendar_feed"
    assert token not in "".join(server.log_lines)


def test_exception_is_logged_without_its_message(server):
    client = create_client(server)
    corruption = text("UPDATE users SET language = 'private' WHERE id = :id")
    server.run_transaction(
        lambda transaction: transaction.session.execute(corruption, {"id": client.id})
    )

    response = client.get("/me")

    entry = wait_for_log_entry(server, response)
    assert (entry["status"], entry["exceptions"][0]["type"]) == (500, "LookupError")
    assert "private" not in "".join(server.log_lines)


def test_uploaded_files_are_private(server):
    create_upload(create_client(server))

    assert {
        path.stat().st_mode & 0o077 for path in server.settings.upload_directory.rglob("*")
    } == {0}


def test_forwarded_address_from_the_proxy_is_trusted(server):
    response = exceed_sign_in_limit_with_distinct_addresses(server, peer_address="127.0.0.1")

    assert read_error(response) == (422, "invalid_input")


@requires_linux
def test_forwarded_address_from_another_peer_is_ignored(server):
    response = exceed_sign_in_limit_with_distinct_addresses(server, peer_address="127.0.0.2")

    assert read_error(response) == (429, "sign_in_limit")


@requires_linux
def test_full_disk_rejects_a_write(server):
    client = create_client(server)

    with fill_disk(server):
        assert read_error(client.patch("/me", NAME_CHANGE)) == (503, "storage_unavailable")


@requires_linux
def test_full_disk_still_serves_reads(server):
    client = create_client(server)

    with fill_disk(server):
        client.patch("/me", NAME_CHANGE)

        assert read_json(client.get("/me"))["displayName"] == "Eleni Papadaki"


@requires_linux
@pytest.mark.parametrize(
    "content", [build_jpeg(), b"%PDF-".ljust(2_000_000)], ids=["in-memory", "spooled"]
)
def test_full_disk_rejects_an_upload_and_keeps_no_file(server, content):
    professional = create_professional(server)
    expected = set(server.settings.upload_directory.glob("*/*"))

    with fill_disk(server):
        response = send_upload(professional, content, "document")

    assert read_error(response) == (503, "storage_unavailable")
    assert set(server.settings.upload_directory.glob("*/*")) == expected


@requires_linux
def test_writes_succeed_once_the_disk_has_space(server):
    client = create_client(server)
    with fill_disk(server):
        client.patch("/me", NAME_CHANGE)

    assert read_json(client.patch("/me", NAME_CHANGE))["displayName"] == "Maria Georgiou"


@requires_linux
def test_push_is_not_repeated_while_the_disk_is_full(server):
    client = create_client(server)
    register_push_token(client, token=client.id)

    with fill_disk(server):
        notify_actor(client, "report_resolved", variant="hidden")
        wait_until(lambda: len(server.list_log_entries(event="outbox_write_failed")) >= 2)
    wait_for_empty_outbox(server)

    assert [message["tokens"] for message in server.relay.messages] == [[client.id]]


@requires_linux
def test_deletion_succeeds_when_only_its_checkpoint_lacks_space(server):
    client = create_client(server)
    with closing(sqlite3.connect(server.settings.database_path)) as connection:
        connection.execute("PRAGMA wal_checkpoint(TRUNCATE)")
        # The next checkpoint has to grow the database file for this table.
        connection.execute("CREATE TABLE padding AS SELECT zeroblob(50000)")

    with fill_disk(server, max_file_bytes=server.settings.database_path.stat().st_size):
        assert client.delete("/me").status_code == 204


def test_sigterm_finishes_the_request_in_flight(tmp_path):
    with start_server_process(tmp_path) as server, ThreadPoolExecutor() as executor:
        server.smtp_server.stall()
        pending_response = executor.submit(send_code_request, server)
        wait_until(lambda: server.smtp_server.messages)

        server.process.terminate()
        wait_until(lambda: not is_accepting_connections(server))
        server.smtp_server.resume()

        assert pending_response.result().status_code == 200
        assert server.process.wait(TIMEOUT_SECONDS) == -signal.SIGTERM


def is_accepting_connections(server):
    try:
        server.client.get("/health")
    except httpx.TransportError:
        return False
    return True
