import io

from PIL import Image

from tests.support.factories import read_json, send_upload


def build_pdf(colors=("red",), *, size=(210, 297), **options):
    """Return a PDF with one page filled with each of `colors`."""
    first_page, *other_pages = [Image.new("RGB", size, color) for color in colors]
    buffer = io.BytesIO()
    first_page.save(buffer, "PDF", save_all=True, append_images=other_pages, **options)
    return buffer.getvalue()


def upload_pdf(professional, content=None):
    return read_json(send_upload(professional, content or build_pdf(), "document"))["id"]
