from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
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
    [{}, {"progressive": True}, {"icc_profile": b"profile"}, {"size": (2560, 8)}],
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


def test_orientation_is_the_only_exif_tag_that_survives():
    content = build_image(exif=build_exif(orientation=6))

    exif = Image.open(BytesIO(sanitize_jpeg(content))).getexif()

    assert dict(exif) == {ExifTags.Base.Orientation: 6}


def test_quality_and_colour_profile_survive_metadata_removal():
    content = build_image(quality=93, icc_profile=b"profile", exif=build_exif())

    image = Image.open(BytesIO(sanitize_jpeg(content)))

    assert image.quantization == Image.open(BytesIO(content)).quantization
    assert image.info["icc_profile"] == b"profile"


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", build_image("PNG"), build_image()[:-30], build_image(size=(2561, 8))],
    ids=["empty", "text", "PNG", "truncated", "too wide"],
)
def test_unusable_file_is_refused(content):
    with pytest.raises(ApiError) as raised:
        sanitize_jpeg(content)

    assert raised.value.code == "invalidPhoto"


# Pillow warns about the corrupt EXIF entries that it skips.
@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(max_examples=300, derandomize=True, deadline=None, database=None)
@given(corruptions=st.dictionaries(st.integers(0, 400), st.integers(0, 255), max_size=4))
def test_corrupt_header_is_refused_or_gives_a_valid_jpeg(corruptions):
    content = bytearray(build_image(exif=build_exif(orientation=6)))
    for offset, value in corruptions.items():
        content[offset] = value

    with suppress(ApiError):
        assert Image.open(BytesIO(sanitize_jpeg(bytes(content)))).format == "JPEG"
