from io import BytesIO

import pytest
from PIL import ExifTags, Image

from app.errors import ApiError
from app.photos.jpeg import sanitize_jpeg
from tests.support.rows import build_image

PRIVATE_TEXT = b"35.9688N"


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = PRIVATE_TEXT.decode()
    return exif


@pytest.mark.parametrize(
    "options",
    [{}, {"progressive": True}, {"icc_profile": b"profile"}, {"size": (4096, 8)}],
    ids=["baseline", "progressive", "colour profile", "longest side"],
)
def test_jpeg_without_metadata_is_unchanged(options):
    content = build_image(**options)

    assert sanitize_jpeg(content) == content


@pytest.mark.parametrize(
    "options",
    [{"exif": build_exif()}, {"xmp": PRIVATE_TEXT}, {"comment": PRIVATE_TEXT}],
    ids=["EXIF", "XMP", "comment"],
)
def test_metadata_is_removed(options):
    content = build_image(**options)

    assert PRIVATE_TEXT in content
    assert PRIVATE_TEXT not in sanitize_jpeg(content)


def test_uploaded_photo_is_served_without_metadata(device):
    photo = device.add_photo_row()

    device.upload(photo, build_image(exif=build_exif()))

    assert not Image.open(BytesIO(device.download(photo).content)).getexif()


def test_orientation_is_applied_to_the_pixels():
    content = build_image(size=(64, 48), exif=build_exif(orientation=6))

    assert Image.open(BytesIO(sanitize_jpeg(content))).size == (48, 64)


def test_quality_and_colour_profile_survive_metadata_removal():
    content = build_image(quality=93, icc_profile=b"profile", exif=build_exif())

    image = Image.open(BytesIO(sanitize_jpeg(content)))

    assert image.quantization == Image.open(BytesIO(content)).quantization
    assert image.info["icc_profile"] == b"profile"


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", build_image("PNG"), build_image()[:-30], build_image(size=(4097, 8))],
    ids=["empty", "text", "PNG", "truncated", "too wide"],
)
def test_unusable_file_is_refused(content):
    with pytest.raises(ApiError) as raised:
        sanitize_jpeg(content)

    assert raised.value.code == "invalidPhoto"
