"""Turns uploaded bytes into what is stored: an upright sRGB JPEG without metadata, or a PDF.

libvips scales an image while it decodes, so memory does not grow with most images' pixel count.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import pyvips

from koupe.errors import InvalidInputError
from koupe.uploads.models import UploadPurpose

JPEG_CONTENT_TYPE = "image/jpeg"
PDF_CONTENT_TYPE = "application/pdf"
# PDF readers accept a prefix, such as a byte order mark, before the signature.
PDF_SIGNATURE_SEARCH_BYTES = 1024

MAX_PIXEL_COUNT = 50_000_000
MAX_SINGLE_SCAN_JPEG_PIXEL_COUNT = 110_000_000
# libjpeg holds all coefficients of a progressive JPEG. A "50-megapixel" sensor has 8160 × 6144.
MAX_MULTI_SCAN_JPEG_PIXEL_COUNT = 51_000_000
MAX_IMAGE_SIDE = 1600
MAX_IMAGE_BYTES = 1_000_000
THUMBNAIL_SIDE = 400
MAX_THUMBNAIL_BYTES = 35_000
JPEG_QUALITIES = (85, 75, 60, 45, 30, 15, 5)
WHITE = 255

pyvips.operation_block_set("VipsForeignLoad", True)
for loader in ("VipsForeignLoadJpeg", "VipsForeignLoadPng", "VipsForeignLoadWebp"):
    pyvips.operation_block_set(loader, False)
# The cache would keep uploaded images in memory.
pyvips.cache_set_max(0)
pyvips.concurrency_set(1)
# Its warnings describe defects of uploaded files.
logging.getLogger("pyvips").setLevel(logging.ERROR)


@dataclass(frozen=True)
class EncodedFile:
    content_type: str
    content: bytes
    thumbnail: bytes | None

    @property
    def byte_count(self) -> int:
        return len(self.content) + len(self.thumbnail or b"")


def encode_upload(content: bytes, purpose: UploadPurpose) -> EncodedFile:
    if _is_pdf_document(content, purpose):
        return EncodedFile(PDF_CONTENT_TYPE, content, None)
    with _translate_decoding_errors():
        header = pyvips.Image.new_from_buffer(content, "")
        _check_pixel_count(header)
        image = _decode_image(content, has_profile="icc-profile-data" in header.get_fields())
    thumbnail = image.thumbnail_image(THUMBNAIL_SIDE, size="down").copy_memory()
    return EncodedFile(
        JPEG_CONTENT_TYPE,
        _encode_jpeg(image, MAX_IMAGE_BYTES),
        _encode_jpeg(thumbnail, MAX_THUMBNAIL_BYTES),
    )


def read_pixel_count(content: bytes, purpose: UploadPurpose) -> int:
    """Read the header only. A PDF has no pixels."""
    if _is_pdf_document(content, purpose):
        return 0
    with _translate_decoding_errors():
        header = pyvips.Image.new_from_buffer(content, "")
    return int(header.width * header.height)


def _is_pdf_document(content: bytes, purpose: UploadPurpose) -> bool:
    # An image's metadata may hold the signature too, and an image must lose its metadata.
    return (
        purpose is UploadPurpose.DOCUMENT
        and b"%PDF-" in content[:PDF_SIGNATURE_SEARCH_BYTES]
        and not content.startswith((b"\xff\xd8", b"\x89PNG", b"RIFF"))
    )


@contextmanager
def _translate_decoding_errors() -> Iterator[None]:
    try:
        yield
    except pyvips.Error as error:
        raise InvalidInputError({"file": "unsupported_file"}) from error


def _check_pixel_count(header: pyvips.Image) -> None:
    if header.get("vips-loader") != "jpegload_buffer":
        max_pixel_count = MAX_PIXEL_COUNT
    elif header.get("jpeg-multiscan"):
        max_pixel_count = MAX_MULTI_SCAN_JPEG_PIXEL_COUNT
    else:
        max_pixel_count = MAX_SINGLE_SCAN_JPEG_PIXEL_COUNT
    if header.width * header.height > max_pixel_count:
        raise InvalidInputError({"file": "too_many_pixels"})


def _decode_image(content: bytes, *, has_profile: bool) -> pyvips.Image:
    """Applies the EXIF orientation and the ICC profile; an unreadable profile is ignored."""
    # Without an input profile, `output_profile` converts through XYZ, which takes 0.3 s.
    options = {"output_profile": "srgb"} if has_profile else {}
    image = pyvips.Image.thumbnail_buffer(
        content, MAX_IMAGE_SIDE, size="down", option_string="fail_on=error", **options
    ).colourspace("srgb")
    if image.hasalpha():
        image = image.flatten(background=WHITE)
    return image.copy_memory()


def _encode_jpeg(image: pyvips.Image, max_bytes: int) -> bytes:
    for quality in JPEG_QUALITIES:
        content: bytes = image.jpegsave_buffer(Q=quality, keep="none")
        if len(content) <= max_bytes:
            break
    return content
