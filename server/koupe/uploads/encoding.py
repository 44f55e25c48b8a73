"""Turns uploaded bytes into what is stored: an upright sRGB JPEG without metadata, or a PDF."""

import io
from dataclasses import dataclass

from PIL import ExifTags, Image, ImageCms

from koupe.errors import InvalidInputError
from koupe.uploads.models import UploadPurpose

JPEG_CONTENT_TYPE = "image/jpeg"
PDF_CONTENT_TYPE = "application/pdf"

MAX_PIXEL_COUNT = 50_000_000
MAX_IMAGE_SIDE = 1600
MAX_IMAGE_BYTES = 1_000_000
THUMBNAIL_SIDE = 400
MAX_THUMBNAIL_BYTES = 35_000
JPEG_QUALITIES = (85, 75, 60, 45, 30, 15, 5)

# Keyed by EXIF orientation. ImageOps.exif_transpose also rewrites the other tags, and so fails
# on a valid photo in which one of those is malformed.
TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class EncodedFile:
    content_type: str
    content: bytes
    thumbnail: bytes | None


def encode_upload(content: bytes, purpose: UploadPurpose) -> EncodedFile:
    if purpose is UploadPurpose.DOCUMENT and content.startswith(b"%PDF-"):
        return EncodedFile(PDF_CONTENT_TYPE, content, None)
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError as error:
        raise InvalidInputError({"file": "too_many_pixels"}) from error
    except (OSError, ValueError, IndexError, SyntaxError, ImageCms.PyCMSError) as error:
        raise InvalidInputError({"file": "unsupported_file"}) from error
    full_size = _encode_jpeg(image, MAX_IMAGE_BYTES)
    image.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    return EncodedFile(JPEG_CONTENT_TYPE, full_size, _encode_jpeg(image, MAX_THUMBNAIL_BYTES))


def _decode_image(content: bytes) -> Image.Image:
    # Image.open reads the header only, so the pixel limit applies before any decoding.
    image: Image.Image = Image.open(io.BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size={image.size} exceeds {MAX_PIXEL_COUNT} pixels")
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    if image.mode == "P" or "transparency" in image.info:
        image = image.convert("RGBA")
    image.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    if orientation in TRANSPOSITIONS:
        image = image.transpose(TRANSPOSITIONS[orientation])
    pixels = _convert_to_srgb(image)
    # A new image has no metadata, and gives transparent pixels a white background.
    result = Image.new("RGB", pixels.size, "white")
    result.paste(pixels, mask=pixels)
    return result


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    profile = image.info.get("icc_profile")
    if profile and image.mode in ("RGB", "RGBA", "CMYK"):
        output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
        transform = ImageCms.buildTransform(
            io.BytesIO(profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
        )
        image = transform.apply(image)
    return image.convert("RGBA")


def _encode_jpeg(image: Image.Image, max_bytes: int) -> bytes:
    for quality in JPEG_QUALITIES:
        buffer = io.BytesIO()
        image.save(buffer, "JPEG", quality=quality)
        if buffer.tell() <= max_bytes:
            break
    return buffer.getvalue()
