from koupe.uploads.storage import get_file_path
from tests.support.factories import (
    build_request_body,
    create_client,
    create_request,
    create_upload,
    list_stored_upload_ids,
    read_field_errors,
)


def create_used_photo_id(client):
    photo_id = create_upload(client)["id"]
    create_request(client, photoIds=[photo_id])
    return photo_id


def test_photo_of_another_client_is_a_field_error(api):
    body = build_request_body(photoIds=[create_upload(create_client(api))["id"]])

    response = create_client(api).post("/requests", body)

    assert read_field_errors(response) == {"photoIds": "upload_missing"}


def test_repeated_photo_id_is_attached_once(api):
    client = create_client(api)
    photo = create_upload(client)

    assert create_request(client, photoIds=[photo["id"]] * 2)["photos"] == [photo]


def test_duplicated_request_gets_its_own_copy_of_a_photo(api):
    client, settings = create_client(api), api.context.settings
    photo_id = create_used_photo_id(client)

    [copy] = create_request(client, photoIds=[photo_id])["photos"]

    assert copy["id"] != photo_id
    assert (
        get_file_path(settings, copy["id"]).read_bytes()
        == get_file_path(settings, photo_id).read_bytes()
    )


def test_rejected_duplicate_stores_no_copied_file(api):
    client = create_client(api)
    photo_id = create_used_photo_id(client)

    client.post("/requests", build_request_body(photoIds=[photo_id, "unknown"]))

    assert list_stored_upload_ids(api) == {photo_id}
