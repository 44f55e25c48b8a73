"""Searches the bytes on disk, so a copy in any column, free page or WAL frame is found."""

import sqlite3
import struct
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.api import start_test_api
from tests.support.appointments import create_dispute, create_proposal, send_cancellation
from tests.support.blocks import insert_block
from tests.support.factories import (
    create_appointment,
    create_client,
    create_moderator,
    create_offer,
    create_professional,
    create_request,
    create_upload,
    read_json,
    send_acceptance,
    send_upload,
)
from tests.support.moderation import (
    add_portfolio_image,
    apply_decision,
    create_applicant,
    send_report,
)
from tests.support.sign_in import sign_in

NAME = "Xenia Vlachopoulou"
PHONE = "+306987654321"
ADDRESS = "Archimidous 177"
LAT, LNG = 37.968123, 23.741456
# The value of every free-text field that is written by or about the user.
NOTE = "Private note of Xenia"
# The first bytes of every stored image.
JPEG_SIGNATURE = b"\xff\xd8\xff\xdb\x00\x43"


@pytest.fixture
def api(tmp_path):
    with start_test_api(tmp_path, is_in_memory=False) as test_api:
        yield test_api


def list_stored_markers(api, user):
    markers = {
        "name": NAME.encode(),
        "email": user.email.encode(),
        "phone": PHONE.encode(),
        "address": ADDRESS.encode(),
        "note": NOTE.encode(),
        "lat": struct.pack(">d", LAT),
        "lng": struct.pack(">d", LNG),
        "image": JPEG_SIGNATURE,
    }
    paths = [path for path in api.context.settings.data_directory.rglob("*") if path.is_file()]
    content = b"".join(path.read_bytes() for path in paths)
    return [name for name, marker in markers.items() if marker in content]


def report_with_note(reporter, target_type, target_id):
    return read_json(send_report(reporter, target_type, target_id, reason=NOTE))


def build_client_history(api):
    client, professional = create_client(api, name=NAME), create_professional(api)
    client.patch("/me", {"phone": PHONE})
    sign_in(api, client.email)
    fields = {"addressText": ADDRESS, "addressDetails": NOTE, "description": NOTE}
    cancelled, reviewed, hidden, reported = (
        create_request(client, photoIds=[create_upload(client)["id"]], lat=LAT, lng=LNG, **fields)
        for _ in range(4)
    )
    create_upload(client)
    appointment = read_json(send_acceptance(client, create_offer(professional, cancelled)))
    read_json(client.post(f"/appointments/{appointment['id']}/cancel", {"reason": NOTE}))
    offer = create_offer(professional, reviewed)
    report_with_note(client, "offer", offer["id"])
    appointment = read_json(send_acceptance(client, offer))
    report = report_with_note(professional, "request", hidden["id"])
    apply_decision(create_moderator(api), f"reports/{report['id']}/hide", {"reason": NOTE})
    report_with_note(professional, "request", reported["id"])
    absentee = create_professional(api)
    disputed = create_appointment(client, absentee)
    create_proposal(client, disputed, "2027-01-14T10:00Z", message=NOTE)
    api.clock.advance(timedelta(hours=26))
    read_json(client.post(f"/appointments/{appointment['id']}/review", {"stars": 5}))
    insert_block(client, absentee)
    read_json(send_cancellation(absentee, disputed, reasonCode="no_show", reason=NOTE))
    create_dispute(client, disputed, text=NOTE)
    return client


def build_professional_history(api):
    client, moderator = create_client(api), create_moderator(api)
    premises = {"premisesAddress": ADDRESS, "premisesLat": LAT, "premisesLng": LNG}
    professional = create_applicant(api, name=NAME, bio=NOTE, areaLat=LAT, areaLng=LNG, **premises)
    professional.patch("/me", {"phone": PHONE})
    read_json(professional.put("/me/profile", {"salonName": NOTE}))
    apply_decision(moderator, f"verifications/{professional.id}/reject", {"reason": NOTE})
    professional.post("/me/verification")
    apply_decision(moderator, f"verifications/{professional.id}/approve")
    professional.put("/me/profile", {"avatarId": create_upload(professional, "avatar")["id"]})
    read_json(send_upload(professional, f"%PDF-1.7 {NAME}".encode(), "document"))
    report_with_note(client, "portfolio", add_portfolio_image(professional, NOTE)["id"])
    terms = {"message": NOTE, "placeType": "premises"}
    offer = create_offer(professional, create_request(client), **terms)
    appointment = read_json(send_acceptance(client, offer))
    read_json(professional.post(f"/appointments/{appointment['id']}/cancel", {"reason": NOTE}))
    offer = create_offer(professional, create_request(client), **terms)
    appointment = read_json(send_acceptance(client, offer))
    api.clock.advance(timedelta(hours=26))
    review = read_json(client.post(f"/appointments/{appointment['id']}/review", {"stars": 5}))
    read_json(professional.post(f"/reviews/{review['id']}/reply", {"text": NOTE}))
    report_with_note(professional, "review", review["id"])
    report = report_with_note(client, "reply", review["id"])
    apply_decision(moderator, f"reports/{report['id']}/hide", {"reason": NOTE})
    return professional


@pytest.mark.parametrize("build_history", [build_client_history, build_professional_history])
def test_deletion_leaves_no_personal_bytes_on_disk(api, build_history):
    user = build_history(api)
    api.run_jobs()
    assert len(list_stored_markers(api, user)) == 8

    user.delete("/me")

    assert list_stored_markers(api, user) == []


def get_wal_size(api):
    return api.context.settings.database_path.with_suffix(".sqlite3-wal").stat().st_size


def test_wal_is_truncated_while_readers_are_active(api):
    client, is_done = create_client(api), threading.Event()
    all_started = threading.Barrier(5)

    def read_until_done():
        all_started.wait()
        while not is_done.is_set():
            api.portal.call(api.context.database.run_read_transaction, hold_snapshot)

    def hold_snapshot(transaction):
        transaction.session.execute(text("SELECT count(*) FROM users"))
        is_done.wait(0.02)

    with ThreadPoolExecutor(4) as executor:
        readers = [executor.submit(read_until_done) for _ in range(4)]
        all_started.wait()
        client.delete("/me")
        wal_size = get_wal_size(api)
        is_done.set()

    assert (wal_size, [reader.exception() for reader in readers]) == (0, [None] * 4)


def test_retention_job_truncates_wal_that_backup_was_reading(api):
    client = create_client(api)
    with closing(sqlite3.connect(api.context.settings.database_path)) as backup:
        backup.executescript("BEGIN; SELECT count(*) FROM users")
        assert client.delete("/me").status_code == 204

    api.run_jobs()

    assert get_wal_size(api) == 0
