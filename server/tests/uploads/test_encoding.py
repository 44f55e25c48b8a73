import io
import random
import struct

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from koupe.errors import InvalidInputError
from koupe.uploads.encoding import encode_upload
from koupe.uploads.models import UploadPurpose
from tests.support.factories import build_jpeg

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
PDF = b"%PDF-1.7\n%%EOF"


def save_image(image, file_format, **options):
    buffer = io.BytesIO()
    image.save(buffer, file_format, **options)
    return buffer.getvalue()


def encode_photo(content):
    return encode_upload(content, UploadPurpose.REQUEST)


def open_encoded_photo(content):
    return Image.open(io.BytesIO(encode_photo(content).content))


def build_rotated_geotagged_photo():
    """Upright, the photo is a portrait that is red above and blue below."""
    image = Image.new("RGB", (80, 40), "blue")
    image.paste("red", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (37.0, 58.0, 0.0)
    return save_image(image, "JPEG", exif=exif, comment="secret", icc_profile=SRGB_PROFILE)


def test_rotated_photo_is_stored_upright():
    image = open_encoded_photo(build_rotated_geotagged_photo())

    assert image.size == (40, 80)
    assert image.getpixel((20, 10)) == pytest.approx((255, 0, 0), abs=8)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_orientation_matches_the_reference_transposition(orientation):
    image = Image.new("RGB", (80, 40), "blue")
    image.paste("red", (0, 0, 40, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = save_image(image, "PNG", exif=exif)

    actual = open_encoded_photo(content)

    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(content)))
    assert actual.size == expected.size
    for corner in ((5, 5), (-5, 5), (5, -5), (-5, -5)):
        assert actual.getpixel(corner) == pytest.approx(expected.getpixel(corner), abs=8)


def test_photo_with_a_malformed_gps_tag_is_stored_upright():
    # Renumbers the entry of three rationals from GPSLatitude (2) to GPSStatus (9), a string.
    content = build_rotated_geotagged_photo().replace(b"\0\x02\0\x05", b"\0\x09\0\x05", 1)

    assert open_encoded_photo(content).size == (40, 80)


def test_photo_and_thumbnail_have_no_metadata():
    encoded = encode_photo(build_rotated_geotagged_photo())

    for content in (encoded.content, encoded.thumbnail):
        assert [name for name in Image.open(io.BytesIO(content)).info if "jfif" not in name] == []


@pytest.mark.parametrize(
    ("mode", "color", "file_format", "options", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", {}, (255, 255, 255)),
        ("LA", (0, 0), "PNG", {}, (255, 255, 255)),
        ("P", 0, "PNG", {"transparency": 0}, (255, 255, 255)),
        ("RGB", 0, "PNG", {"transparency": (0, 0, 0), "icc_profile": SRGB_PROFILE}, (255,) * 3),
        ("I;16", 32768, "PNG", {}, (128, 128, 128)),
        # CMYK without a profile is converted through libvips's generic press profile.
        ("CMYK", (0, 255, 255, 0), "JPEG", {}, (232, 30, 42)),
        ("L", 128, "JPEG", {}, (128, 128, 128)),
        ("RGB", (0, 0, 255), "WEBP", {}, (0, 0, 255)),
    ],
)
def test_image_becomes_an_rgb_jpeg_with_the_expected_color(
    mode, color, file_format, options, expected
):
    image = open_encoded_photo(save_image(Image.new(mode, (32, 32), color), file_format, **options))

    assert (image.format, image.mode) == ("JPEG", "RGB")
    assert image.getpixel((16, 16)) == pytest.approx(expected, abs=8)


def test_large_photo_is_scaled_to_1600_pixels():
    assert open_encoded_photo(build_jpeg((3200, 2400))).size == (1600, 1200)


def test_small_photo_is_not_enlarged():
    assert open_encoded_photo(build_jpeg((64, 48))).size == (64, 48)


def test_incompressible_photo_fits_in_one_megabyte():
    noise = Image.frombytes("RGB", (1600, 1600), random.Random(1).randbytes(1600 * 1600 * 3))

    assert len(encode_photo(save_image(noise, "JPEG", quality=95)).content) <= 1_000_000


def test_png_over_50_megapixels_is_rejected():
    with pytest.raises(InvalidInputError) as error:
        encode_photo(save_image(Image.new("1", (10_000, 5_001)), "PNG"))

    assert error.value.fields == {"file": "too_many_pixels"}


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", PDF, save_image(Image.new("P", (8, 8)), "GIF"), build_jpeg((640, 480))[:900]],
    ids=["empty", "svg", "pdf", "gif", "truncated"],
)
def test_unsupported_photo_is_rejected(content):
    with pytest.raises(InvalidInputError) as error:
        encode_photo(content)

    assert error.value.fields == {"file": "unsupported_file"}


def test_pdf_document_is_stored_unchanged():
    encoded = encode_upload(PDF, UploadPurpose.DOCUMENT)

    assert (encoded.content_type, encoded.content) == ("application/pdf", PDF)


@pytest.mark.parametrize("prefix", [b"\xef\xbb\xbf", b" " * 1019], ids=["bom", "longest"])
def test_pdf_with_a_prefix_before_its_signature_is_accepted(prefix):
    assert encode_upload(prefix + PDF, UploadPurpose.DOCUMENT).content_type == "application/pdf"


def test_photo_with_the_pdf_signature_in_a_comment_is_stored_as_a_jpeg():
    content = save_image(Image.new("RGB", (8, 8)), "JPEG", comment="%PDF-1.7")

    assert encode_upload(content, UploadPurpose.DOCUMENT).content_type == "image/jpeg"


@pytest.mark.parametrize("is_progressive", [False, True])
def test_jpeg_of_a_50_megapixel_sensor_is_accepted(is_progressive):
    content = save_image(Image.new("L", (8160, 6144)), "JPEG", progressive=is_progressive)

    assert open_encoded_photo(content).size == (1600, 1205)


def build_jpeg_header(size, **options):
    """Return a small JPEG whose frame header declares `size`."""
    content = save_image(Image.new("L", (0x123, 0x45)), "JPEG", **options)
    return content.replace(b"\x00\x45\x01\x23", struct.pack(">HH", size[1], size[0]), 1)


@pytest.mark.parametrize(
    ("size", "is_progressive"), [((11_000, 10_001), False), ((10_000, 5_101), True)]
)
def test_jpeg_over_its_pixel_limit_is_rejected(size, is_progressive):
    with pytest.raises(InvalidInputError) as error:
        encode_photo(build_jpeg_header(size, progressive=is_progressive))

    assert error.value.fields == {"file": "too_many_pixels"}


@pytest.mark.parametrize("file_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("profile", [b"not a profile", SRGB_PROFILE[:200]], ids=["text", "cut"])
def test_unreadable_color_profile_is_ignored(file_format, profile):
    content = save_image(Image.new("RGB", (32, 32), "red"), file_format, icc_profile=profile)

    assert open_encoded_photo(content).getpixel((16, 16)) == pytest.approx((255, 0, 0), abs=8)


@pytest.mark.parametrize("file_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize(
    ("size", "expected"), [((801, 1), (801, 1)), ((1, 801), (1, 801)), ((9000, 1), (1600, 1))]
)
def test_image_one_pixel_wide_or_high_is_accepted(file_format, size, expected):
    assert open_encoded_photo(save_image(Image.new("RGB", size), file_format)).size == expected
