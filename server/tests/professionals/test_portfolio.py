import pytest

from tests.support.factories import (
    create_client,
    create_professional,
    create_upload,
    list_stored_upload_ids,
    read_error,
    read_field_errors,
    read_json,
)


def send_image(professional, caption=None):
    upload = create_upload(professional, "portfolio")
    return professional.post("/me/portfolio", {"uploadId": upload["id"], "caption": caption})


def test_public_portfolio_lists_newest_first(api):
    professional = create_professional(api)
    for caption in ("Bob", "Balayage"):
        send_image(professional, caption)

    profile = read_json(create_client(api).get(f"/professionals/{professional.id}"))

    assert [image["caption"] for image in profile["portfolio"]] == ["Balayage", "Bob"]


def test_portfolio_is_limited_to_30_images(api):
    professional = create_professional(api)
    for _ in range(30):
        read_json(send_image(professional))

    assert read_error(send_image(professional)) == (409, "portfolio_limit")


@pytest.mark.parametrize(("length", "expected"), [(200, {}), (201, {"caption": "too_long"})])
def test_caption_limit(api, length, expected):
    assert read_field_errors(send_image(create_professional(api), "x" * length)) == expected


def test_caption_can_be_edited(api):
    professional = create_professional(api)
    image = read_json(send_image(professional, "Bob"))

    professional.patch(f"/me/portfolio/{image['id']}", {"caption": "French bob"})

    assert professional.list_items("/me/portfolio")[0]["caption"] == "French bob"


def test_document_cannot_become_a_portfolio_image(api):
    professional = create_professional(api)
    body = {"uploadId": create_upload(professional, "document")["id"]}

    response = professional.post("/me/portfolio", body)

    assert read_field_errors(response) == {"uploadId": "upload_missing"}


def test_deleting_an_image_deletes_its_files(api):
    professional = create_professional(api)
    image = read_json(send_image(professional))

    professional.delete(f"/me/portfolio/{image['id']}")

    assert list_stored_upload_ids(api) == set()


def test_image_of_another_professional_cannot_be_deleted(api):
    image = read_json(send_image(create_professional(api)))

    response = create_professional(api).delete(f"/me/portfolio/{image['id']}")

    assert response.status_code == 404
