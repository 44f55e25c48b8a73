import pytest

from koupe.uploads.models import Upload
from koupe.uploads.service import delete_uploads
from tests.support.factories import (
    build_jpeg,
    build_request_body,
    create_appointment,
    create_client,
    create_professional,
    create_request,
    create_upload,
    list_stored_upload_ids,
    read_error,
    read_json,
    send_upload,
)

PDF = b"%PDF-".ljust(600_000)


@pytest.fixture
def limited_api(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "storage_mb_per_account", 1)
    return api


@pytest.fixture
def low_disk_api(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "min_free_disk_mb", 10**9)
    return api


def test_client_cannot_upload_a_document(api):
    assert read_error(send_upload(create_client(api), PDF, "document")) == (403, "forbidden")


def test_invalid_file_counts_towards_the_daily_limit(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "uploads_per_day", 1)
    client = create_client(api)
    send_upload(client, b"not an image")

    assert read_error(send_upload(client, build_jpeg())) == (429, "daily_upload_limit")


def test_file_over_the_storage_limit_is_not_stored(limited_api):
    professional = create_professional(limited_api)
    first = read_json(send_upload(professional, PDF, "document"))

    assert read_error(send_upload(professional, PDF, "document")) == (409, "storage_limit")
    assert list_stored_upload_ids(limited_api) == {first["id"]}


def test_each_account_has_its_own_storage_limit(limited_api):
    send_upload(create_professional(limited_api), PDF, "document")

    assert send_upload(create_professional(limited_api), PDF, "document").status_code == 201


def test_deleted_file_frees_its_storage(limited_api):
    professional = create_professional(limited_api)
    first = read_json(send_upload(professional, PDF, "document"))

    limited_api.run_transaction(delete_uploads, Upload.id == first["id"])

    assert send_upload(professional, PDF, "document").status_code == 201


def test_copy_of_a_request_photo_counts_towards_the_storage_limit(limited_api):
    client = create_client(limited_api)
    photo_id = create_upload(client)["id"]
    create_request(client, photoIds=[photo_id])
    limited_api.run_transaction(
        lambda transaction: setattr(
            transaction.session.get(Upload, photo_id), "byte_count", 600_000
        )
    )

    response = client.post("/requests", build_request_body(photoIds=[photo_id]))

    assert read_error(response) == (409, "storage_limit")


def test_low_disk_space_stops_uploads(low_disk_api):
    response = send_upload(create_client(low_disk_api), build_jpeg())

    assert read_error(response) == (503, "storage_unavailable")


def test_low_disk_space_does_not_stop_bookings(low_disk_api):
    appointment = create_appointment(create_client(low_disk_api), create_professional(low_disk_api))

    assert appointment["status"] == "scheduled"
