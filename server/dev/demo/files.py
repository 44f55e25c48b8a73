"""Stores the demo's pictures and documents as uploads."""

import io
from pathlib import Path
from typing import Literal

from PIL import Image, ImageDraw

from koupe.db.base import generate_id
from koupe.db.transaction import Transaction
from koupe.uploads import storage
from koupe.uploads.encoding import JPEG_CONTENT_TYPE, EncodedFile, encode_upload
from koupe.uploads.models import UploadPurpose
from koupe.uploads.service import create_upload
from koupe.users.models import User

PHOTO_DIRECTORY = Path(__file__).parent.parent / "photos"


def upload_photo(transaction: Transaction, user: User, name: str, purpose: UploadPurpose) -> str:
    # The files are metadata-free JPEGs below a thumbnail's byte limit, so encoding would only
    # slow the start-up.
    content = (PHOTO_DIRECTORY / f"{name}.jpg").read_bytes()
    return _store_file(transaction, user, EncodedFile(JPEG_CONTENT_TYPE, content, content), purpose)


def upload_document(
    transaction: Transaction,
    user: User,
    *,
    title: str,
    name: str,
    file_format: Literal["JPEG", "PDF"],
) -> str:
    """Upload a generated image that shows `title` and `name`. Its font has no Greek letters."""
    image = Image.new("RGB", (640, 400), "#DBEAFE")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 640, 90), fill="#173D61")
    canvas.text((32, 26), title, fill="white", font_size=34)
    canvas.text((32, 150), name, fill="#111827", font_size=44)
    canvas.text((32, 320), "SPECIMEN", fill="#B91C1C", font_size=34)
    buffer = io.BytesIO()
    image.save(buffer, file_format)
    encoded = encode_upload(buffer.getvalue(), UploadPurpose.DOCUMENT)
    return _store_file(transaction, user, encoded, UploadPurpose.DOCUMENT)


def _store_file(
    transaction: Transaction, user: User, encoded: EncodedFile, purpose: UploadPurpose
) -> str:
    upload_id = generate_id()
    storage.write_files(transaction.settings, upload_id, encoded)
    return create_upload(transaction, user, upload_id=upload_id, purpose=purpose, encoded=encoded)
