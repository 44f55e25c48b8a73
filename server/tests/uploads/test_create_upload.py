from tests.support.factories import (
    build_jpeg,
    create_client,
    create_upload,
    list_stored_upload_ids,
    read_error,
    read_field_errors,
    read_json,
    send_upload,
)


def test_stored_file_name_is_the_upload_id(api):
    files = {"file": ("../../photo.jpg", build_jpeg())}

    upload = read_json(
        create_client(api).post("/uploads", files=files, data={"purpose": "request"})
    )

    assert list_stored_upload_ids(api) == {upload["id"]}


def test_file_over_10_megabytes_is_rejected(api):
    response = send_upload(create_client(api), bytes(10 * 1024 * 1024 + 1))

    assert read_error(response) == (413, "body_too_large")


def test_rejected_file_is_not_stored(api):
    response = send_upload(create_client(api), b"not an image")

    assert read_field_errors(response) == {"file": "unsupported_file"}
    assert list_stored_upload_ids(api) == set()


def test_repeated_upload_stores_one_file(api):
    client, headers = create_client(api), {"Idempotency-Key": "photo-1"}

    first, second = (
        read_json(send_upload(client, build_jpeg(), headers=headers)) for _ in range(2)
    )

    assert first == second
    assert list_stored_upload_ids(api) == {first["id"]}


def test_uploads_are_limited_each_day(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "uploads_per_day", 1)
    client = create_client(api)
    create_upload(client)

    assert read_error(send_upload(client, build_jpeg())) == (429, "daily_upload_limit")
