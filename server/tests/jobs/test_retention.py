import os
from datetime import datetime, timedelta

import pytest

from koupe.appointments.models import Appointment
from koupe.auth.models import DeletedEmail, DeviceSession, SignInCode
from koupe.idempotency.models import IdempotencyRecord
from koupe.jobs import retention
from koupe.notifications.models import Notification
from koupe.professionals.models import VerificationDocument
from koupe.quotas.models import QuotaUsage
from koupe.requests.models import Request
from koupe.uploads import storage
from koupe.uploads.encoding import EncodedFile
from koupe.uploads.models import Upload
from tests.support.api import start_test_api
from tests.support.database import count_rows, load_row
from tests.support.factories import (
    PREMISES,
    build_request_body,
    create_appointment,
    create_client,
    create_moderator,
    create_professional,
    create_request,
    create_upload,
)
from tests.support.moderation import apply_decision, create_applicant
from tests.support.notifications import notify_actor, run_jobs_after, run_jobs_at
from tests.support.requests import cancel_request
from tests.support.sign_in import send_code_request

MINUTE = timedelta(minutes=1)
DAY = timedelta(days=1)
# 90 days after the end of the factories' appointment.
APPOINTMENT_ERASURE_TIME = "2027-04-12T09:00Z"


def list_files(api):
    return [path for path in api.context.settings.upload_directory.rglob("*") if path.is_file()]


def backdate_files(api):
    for path in list_files(api):
        os.utime(path, (0, 0))


def write_orphaned_files(api):
    encoded = EncodedFile(content=b"image", thumbnail=b"thumbnail", content_type="image/jpeg")
    storage.write_files(api.context.settings, "ab000000-orphan", encoded)


def create_cancelled_request(api, **overrides):
    client = create_client(api)
    request = create_request(client, photoIds=[create_upload(client)["id"]], **overrides)
    cancel_request(client, request)
    return request


def create_keyed_request(api):
    create_client(api).post("/requests", build_request_body(), headers={"Idempotency-Key": "key"})


@pytest.mark.parametrize(
    ("model", "create_row", "lifetime"),
    [
        (SignInCode, send_code_request, timedelta(hours=1)),
        (DeviceSession, create_client, 90 * DAY),
        (QuotaUsage, create_keyed_request, DAY),
        (IdempotencyRecord, create_keyed_request, DAY),
        (DeletedEmail, lambda api: create_client(api).delete("/me"), 30 * DAY),
        (Notification, lambda api: notify_actor(create_client(api)), 90 * DAY),
        (Upload, lambda api: create_upload(create_client(api)), DAY),
    ],
)
def test_row_is_erased_at_the_end_of_its_lifetime(api, model, create_row, lifetime):
    create_row(api)

    run_jobs_after(api, lifetime - MINUTE)
    count_before = count_rows(api, model)
    run_jobs_after(api, MINUTE)

    assert (count_before, count_rows(api, model)) == (1, 0)


def test_erasure_processes_several_batches(api, monkeypatch):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    client = create_client(api)
    for _ in range(5):
        notify_actor(client)

    run_jobs_after(api, 100 * DAY)

    assert count_rows(api, Notification) == 0


def test_unused_uploads_files_are_erased(api):
    create_upload(create_client(api))

    run_jobs_after(api, DAY)

    assert list_files(api) == []


def test_old_files_without_a_row_are_erased(api):
    write_orphaned_files(api)
    backdate_files(api)

    api.run_jobs()

    assert list_files(api) == []


def test_files_of_an_upload_in_flight_are_kept(api):
    write_orphaned_files(api)

    run_jobs_after(api, 2 * DAY)

    assert len(list_files(api)) == 2


def test_closed_request_keeps_photos_and_location_for_90_days(api):
    request = create_cancelled_request(api)
    backdate_files(api)

    run_jobs_after(api, 90 * DAY - MINUTE)

    assert load_row(api, Request, request["id"]).address_text == "Filolaou 84"
    assert len(list_files(api)) == 2


def test_photos_of_closed_request_are_erased_after_90_days(api):
    request = create_cancelled_request(api)

    run_jobs_after(api, 90 * DAY)

    assert (load_row(api, Request, request["id"]).photo_ids, list_files(api)) == ([], [])


def test_closed_request_keeps_only_its_locality_and_grid_cell(api):
    request = create_cancelled_request(api, addressDetails="Third floor")

    run_jobs_after(api, 90 * DAY)

    row = load_row(api, Request, request["id"])
    assert (row.position, row.address_text, row.address_details) == (None, None, None)
    assert None not in (row.locality, row.grid_position)


def test_appointments_copy_of_the_clients_location_is_erased(api):
    appointment = create_appointment(create_client(api), create_professional(api))

    run_jobs_at(api, APPOINTMENT_ERASURE_TIME)

    row = load_row(api, Appointment, appointment["id"])
    assert (row.lat, row.lng, row.address_text) == (None, None, None)


def test_booked_location_is_kept_until_90_days_after_the_appointment(api):
    appointment = create_appointment(create_client(api), create_professional(api))
    api.clock.set_time(datetime.fromisoformat(APPOINTMENT_ERASURE_TIME) - MINUTE)

    api.run_jobs()

    assert load_row(api, Appointment, appointment["id"]).address_text == "Filolaou 84"


def test_retention_of_expired_request_starts_at_its_window_end(api):
    request = create_request(create_client(api))

    run_jobs_at(api, "2027-04-12T12:00Z")

    assert load_row(api, Request, request["id"]).address_text is None


def test_appointment_keeps_the_premises_address(api):
    professional = create_professional(api, **PREMISES)
    appointment = create_appointment(create_client(api), professional, placeType="premises")

    run_jobs_at(api, APPOINTMENT_ERASURE_TIME)

    assert load_row(api, Appointment, appointment["id"]).address_text == "Skoufa 30"


def test_documents_are_erased_30_days_after_the_decision(api):
    professional = create_applicant(api)
    create_moderator(api).post(f"/moderation/verifications/{professional.id}/approve")

    run_jobs_after(api, 30 * DAY)

    assert (count_rows(api, VerificationDocument), list_files(api)) == (0, [])


def test_resubmission_cancels_the_erasure_of_documents(api):
    professional = create_applicant(api)
    apply_decision(create_moderator(api), f"verifications/{professional.id}/reject")
    assert professional.post("/me/verification").is_success

    run_jobs_after(api, 60 * DAY)

    assert (count_rows(api, VerificationDocument), count_rows(api, Upload)) == (2, 2)


def test_unsubmitted_document_is_erased_30_days_after_its_upload(api):
    professional = create_professional(api, verification="unsubmitted")
    upload = create_upload(professional, "document")
    assert professional.put("/me/verification/documents/id", {"uploadId": upload["id"]}).is_success

    run_jobs_after(api, 30 * DAY)

    assert (count_rows(api, VerificationDocument), list_files(api)) == (0, [])


def test_undecided_documents_are_kept(api):
    create_applicant(api)

    run_jobs_after(api, 60 * DAY)

    assert (count_rows(api, VerificationDocument), count_rows(api, Upload)) == (2, 2)


def test_erased_address_is_removed_from_the_database_file_and_wal(tmp_path):
    with start_test_api(tmp_path, is_in_memory=False) as api:
        create_appointment(create_client(api), create_professional(api))

        run_jobs_at(api, APPOINTMENT_ERASURE_TIME)

        content = b"".join(path.read_bytes() for path in tmp_path.glob("koupe.sqlite3*"))
    assert b"Papadaki" in content
    assert b"Filolaou" not in content
