import random
from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from app.errors import ApiError
from app.photos.jpeg import END_OF_IMAGE, encode_segment, sanitize_jpeg
from tests.support.rows import build_image

PRIVATE_TEXT = b"35.9688N"
ICC_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
JFIF_HEADER_LENGTH = 20


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = PRIVATE_TEXT.decode()
    return exif


def build_noise_image(**save_options):
    """Return a JPEG whose scans, unlike those of one colour, hold every byte value."""
    output = BytesIO()
    image = Image.frombytes("RGB", (2048, 48), random.Random(0).randbytes(2048 * 48 * 3))
    image.save(output, "JPEG", quality=80, optimize=True, icc_profile=ICC_PROFILE, **save_options)
    return output.getvalue()


def insert_after_jfif(content, *segments):
    return b"".join([content[:JFIF_HEADER_LENGTH], *segments, content[JFIF_HEADER_LENGTH:]])


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_noise_image(), id="JFIF and ICC, as Android encodes"),
        pytest.param(build_noise_image(progressive=True), id="progressive"),
        pytest.param(build_image(icc_profile=b"\xff\xd9" * 40_000), id="two ICC segments"),
        pytest.param(build_image(keep_rgb=True), id="Adobe colour transform"),
        pytest.param(build_image(size=(2560, 8)), id="longest side"),
    ],
)
def test_jpeg_without_metadata_is_unchanged(content):
    assert sanitize_jpeg(content) == content


def test_ios_layout_loses_only_its_exif_and_photoshop_segments():
    content = build_noise_image(restart_marker_rows=1)
    exif_segment = encode_segment(0xE1, build_exif().tobytes())
    photoshop_segment = encode_segment(0xED, b"Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\0")

    assert sanitize_jpeg(insert_after_jfif(content, exif_segment, photoshop_segment)) == content


def test_ultra_hdr_layout_loses_only_its_gain_map():
    content = build_noise_image()
    xmp_segment = encode_segment(0xE1, b"http://ns.adobe.com/xap/1.0/\0<x:xmpmeta/>")
    index_segment = encode_segment(0xE2, b"MPF\0MM\0*\0\0\0\x08\0\0\0\0\0\0")
    gain_map = build_image()

    ultra_hdr = insert_after_jfif(content, xmp_segment, index_segment) + gain_map

    assert sanitize_jpeg(ultra_hdr) == content


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_image(exif=build_exif()), id="EXIF"),
        pytest.param(build_image(xmp=PRIVATE_TEXT), id="XMP"),
        pytest.param(build_image(comment=PRIVATE_TEXT), id="comment"),
        pytest.param(build_image(comment=b"Adobe " + PRIVATE_TEXT), id="comment with Adobe prefix"),
        pytest.param(
            build_image()[:-2] + encode_segment(0xFE, PRIVATE_TEXT) + END_OF_IMAGE,
            id="comment after the scan",
        ),
        pytest.param(build_image() + PRIVATE_TEXT, id="trailer"),
        pytest.param(
            insert_after_jfif(build_image(), b"\xff\xff", encode_segment(0xFE, PRIVATE_TEXT)),
            id="comment after fill bytes",
        ),
        pytest.param(
            insert_after_jfif(
                build_image(), encode_segment(0xE1, build_exif().tobytes() + build_image())
            ),
            id="EXIF with a thumbnail",
        ),
    ],
)
def test_metadata_is_removed(content):
    assert sanitize_jpeg(content) == build_image()


def test_metadata_between_progressive_scans_is_removed():
    content = build_noise_image(progressive=True)
    last_scan_offset = content.rindex(b"\xff\xda")
    segment = encode_segment(0xE1, build_exif().tobytes() + build_image())

    upload = content[:last_scan_offset] + segment + content[last_scan_offset:]

    assert sanitize_jpeg(upload) == content


def test_uploaded_photo_is_served_without_metadata(device):
    photo = device.add_photo_row()

    device.upload_photo(photo, build_image(exif=build_exif()))

    assert device.download_photo(photo).content == build_image()


def test_orientation_is_the_only_exif_tag_that_is_kept():
    content = build_image(exif=build_exif(orientation=6))

    exif = Image.open(BytesIO(sanitize_jpeg(content))).getexif()

    assert dict(exif) == {ExifTags.Base.Orientation: 6}


def test_sanitized_jpeg_is_unchanged_by_a_second_upload():
    content = sanitize_jpeg(build_noise_image(exif=build_exif(orientation=6)))

    assert sanitize_jpeg(content) == content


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
