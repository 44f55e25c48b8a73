import io
import sys

import pytest
from PIL import Image

from koupe.file_access import pdf_pages
from tests.support.documents import build_pdf, upload_pdf
from tests.support.factories import create_professional, create_upload, read_json


@pytest.fixture
def professional(api):
    return create_professional(api, verification="unsubmitted")


def download_page(actor, upload_id, page_number=1):
    return actor.get(f"/uploads/{upload_id}/pages/{page_number}")


def open_image(response):
    return Image.open(io.BytesIO(response.content))


def test_listed_url_returns_that_page(professional):
    upload_id = upload_pdf(professional, build_pdf(["blue", "red"]))
    pages = read_json(professional.get(f"/uploads/{upload_id}/pages"))["pages"]

    image = open_image(professional.get(pages[1]["url"].removeprefix("/v1")))

    assert image.getpixel((700, 1000)) == pytest.approx((255, 0, 0), abs=3)


def test_list_stops_at_page_limit(professional):
    upload_id = upload_pdf(professional, build_pdf(["red"] * 12))

    result = read_json(professional.get(f"/uploads/{upload_id}/pages"))

    assert (len(result["pages"]), result["totalPageCount"]) == (10, 12)


def test_page_above_limit_is_invalid(professional):
    upload_id = upload_pdf(professional, build_pdf(["red"] * 12))

    assert download_page(professional, upload_id, 11).status_code == 422


def test_page_after_last_is_not_found(professional):
    assert download_page(professional, upload_pdf(professional), 2).status_code == 404


def test_poster_sized_page_is_scaled_down(professional):
    upload_id = upload_pdf(professional, build_pdf(size=(200, 100), resolution=1))

    assert open_image(download_page(professional, upload_id)).size == (2000, 1000)


def test_page_is_not_cacheable(professional):
    response = download_page(professional, upload_pdf(professional))

    assert response.headers["Cache-Control"] == "private, no-store"


def test_image_has_no_pages(professional):
    upload_id = create_upload(professional, "document")["id"]

    assert download_page(professional, upload_id).status_code == 404


def test_damaged_file_is_unreadable(professional):
    response = download_page(professional, upload_pdf(professional, b"%PDF-1.7 truncated"))

    assert response.json()["code"] == "unreadable_document"


def test_worker_that_exceeds_timeout_is_unreadable(professional, monkeypatch):
    monkeypatch.setattr(pdf_pages, "WORKER_TIMEOUT_SECONDS", 0.01)

    assert (
        download_page(professional, upload_pdf(professional)).json()["code"]
        == "unreadable_document"
    )


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the limit.")
@pytest.mark.parametrize(("megabytes", "expected_status"), [(1, 200), (600, 422)])
def test_worker_memory_is_limited(professional, monkeypatch, megabytes, expected_status):
    script = (
        f"import koupe.file_access.pdf_worker as w; w.limit_resources(); bytes({megabytes}<<20)"
    )
    monkeypatch.setattr(pdf_pages, "WORKER_COMMAND", (sys.executable, "-c", script))

    assert download_page(professional, upload_pdf(professional)).status_code == expected_status
