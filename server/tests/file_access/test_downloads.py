import io

import pytest
from PIL import Image

from tests.support.documents import upload_pdf
from tests.support.factories import (
    build_jpeg,
    create_client,
    create_moderator,
    create_offer,
    create_professional,
    create_upload,
    read_json,
    send_acceptance,
    send_upload,
)
from tests.support.moderation import (
    add_portfolio_image,
    apply_decision,
    create_applicant,
    create_item,
    hide_item,
    report_item,
    restore_item,
)

PDF_CONTENT = b"%PDF-1.7 licence"


def list_permitted_actors(link, **actors):
    """Return the names of the actors who can download the file, and check its thumbnail too."""
    names = []
    for name, actor in actors.items():
        status_codes = {
            actor.get(link[key].removeprefix("/v1")).status_code for key in ("url", "thumbnailUrl")
        }
        assert status_codes in ({200}, {404})
        if status_codes == {200}:
            names.append(name)
    return names


def test_download_requires_token(api):
    link = create_upload(create_client(api))

    assert api.client.get(link["url"]).status_code == 401


def test_unknown_upload_is_not_found(api):
    assert create_client(api).get("/uploads/unknown").status_code == 404


def test_unused_upload_is_downloadable_only_by_owner(api):
    owner = create_client(api)

    permitted = list_permitted_actors(
        create_upload(owner), owner=owner, other=create_client(api), moderator=create_moderator(api)
    )

    assert permitted == ["owner"]


def test_request_photo_is_downloadable_by_client_and_nearby_professionals(api):
    item = create_item(api, "request")

    permitted = list_permitted_actors(
        item.image,
        client=item.author,
        nearby=item.viewer,
        other_client=create_client(api),
        distant=create_professional(api, country="NL"),
        unverified=create_professional(api, verification="pending"),
        moderator=create_moderator(api),
    )

    assert permitted == ["client", "nearby"]


def test_booked_request_photo_is_downloadable_only_with_an_offer(api):
    item = create_item(api, "request")
    send_acceptance(item.author, create_offer(item.viewer, {"id": item.id}))

    permitted = list_permitted_actors(
        item.image, offerer=item.viewer, nearby=create_professional(api)
    )

    assert permitted == ["offerer"]


def test_request_photo_is_not_downloadable_after_block(api):
    item = create_item(api, "request")

    item.author.post("/me/blocks", {"targetType": "professional", "targetId": item.viewer.id})

    assert list_permitted_actors(item.image, blocked=item.viewer) == []


def test_moderator_can_download_request_photo_only_while_report_is_open(api):
    moderator, item = create_moderator(api), create_item(api, "request")
    report = report_item(item)
    assert list_permitted_actors(item.image, moderator=moderator) == ["moderator"]

    apply_decision(moderator, f"reports/{report['id']}/approve")

    assert list_permitted_actors(item.image, moderator=moderator) == []


@pytest.mark.parametrize("target_type", ["request", "portfolio"])
def test_file_of_hidden_item_is_downloadable_only_by_moderators(api, target_type):
    moderator, item = create_moderator(api), create_item(api, target_type)

    hide_item(moderator, item)

    permitted = list_permitted_actors(
        item.image, author=item.author, viewer=item.viewer, moderator=moderator
    )
    assert permitted == ["moderator"]


def test_restored_image_is_served_again(api):
    moderator, item = create_moderator(api), create_item(api, "portfolio")
    hide_item(moderator, item)

    restore_item(moderator)

    assert list_permitted_actors(item.image, viewer=item.viewer) == ["viewer"]


def add_profile_image(professional, purpose):
    if purpose == "portfolio":
        return add_portfolio_image(professional)["image"]
    body = {"avatarId": create_upload(professional, "avatar")["id"]}
    return read_json(professional.put("/me/profile", body))["avatar"]


@pytest.mark.parametrize("purpose", ["portfolio", "avatar"])
@pytest.mark.parametrize(
    ("verification", "expected"),
    [("verified", ["owner", "client", "moderator"]), ("pending", ["owner", "moderator"])],
)
def test_profile_image_follows_profile_visibility(api, purpose, verification, expected):
    owner = create_professional(api, verification=verification)
    link = add_profile_image(owner, purpose)

    permitted = list_permitted_actors(
        link, owner=owner, client=create_client(api), moderator=create_moderator(api)
    )

    assert permitted == expected


def test_document_is_downloadable_only_by_owner_and_moderators(api):
    owner, moderator = create_applicant(api), create_moderator(api)
    apply_decision(moderator, f"verifications/{owner.id}/approve")

    permitted = list_permitted_actors(
        owner.get("/me/profile").json()["documents"][0]["file"],
        owner=owner,
        moderator=moderator,
        client=create_client(api),
        professional=create_professional(api),
    )

    assert permitted == ["owner", "moderator"]


@pytest.mark.parametrize(
    ("suffix", "expected_size"), [("", (800, 600)), ("/thumbnail", (400, 300))]
)
def test_route_serves_its_image_size(api, suffix, expected_size):
    client = create_client(api)
    link = read_json(send_upload(client, build_jpeg((800, 600))))

    response = client.get(f"/uploads/{link['id']}{suffix}")

    assert Image.open(io.BytesIO(response.content)).size == expected_size


def test_image_is_cached_privately(api):
    client = create_client(api)

    headers = client.get(f"/uploads/{create_upload(client)['id']}").headers

    assert headers["Cache-Control"] == "private, max-age=86400"


def test_image_content_type_is_not_sniffed(api):
    client = create_client(api)

    headers = client.get(f"/uploads/{create_upload(client)['id']}").headers

    assert (headers["Content-Type"], headers["X-Content-Type-Options"]) == ("image/jpeg", "nosniff")


def download_pdf(professional, suffix=""):
    return professional.get(f"/uploads/{upload_pdf(professional, PDF_CONTENT)}{suffix}")


def test_pdf_is_served_unchanged(professional):
    assert download_pdf(professional).content == PDF_CONTENT


def test_pdf_is_an_attachment(professional):
    assert download_pdf(professional).headers["Content-Disposition"].startswith("attachment;")


def test_pdf_is_not_cacheable(professional):
    assert download_pdf(professional).headers["Cache-Control"] == "private, no-store"


def test_pdf_has_no_thumbnail(professional):
    assert download_pdf(professional, "/thumbnail").status_code == 404
