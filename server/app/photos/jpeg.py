"""Removes metadata from a JPEG without encoding it again, so no pixel changes."""

import re
import struct
from io import BytesIO

from PIL import ExifTags, Image
from PIL.JpegImagePlugin import JpegImageFile

from app.errors import ApiError, ErrorCode

# Bounds the memory of decoding. The app sends at most 2,048 px.
MAX_SIDE_PIXELS = 2560

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN_MARKER = 0xDA
EXIF_MARKER = 0xE1
# APP0 to APP15, and the comment.
METADATA_MARKERS = {*range(0xE0, 0xF0), 0xFE}
# Fill bytes, the marker, and a length that includes its own two bytes.
SEGMENT_HEADER = re.compile(rb"\xff+([^\xff])(..)", re.DOTALL)
FINAL_MARKER = re.compile(rb"\xff+\xd9")
# Within a scan, 0xFF precedes only a stuffed zero, a restart marker or another fill byte.
END_OF_SCAN = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")

EXIF_PREFIX = b"Exif\0\0"
# The JFIF header, the colour profile and Adobe's colour transform say nothing about the owner.
RENDERING_PREFIX_BY_MARKER = {0xE0: b"JFIF\0", 0xE2: b"ICC_PROFILE\0", 0xEE: b"Adobe"}
TRANSFORMING_ORIENTATIONS = range(2, 9)
# Pillow raises SyntaxError for an unrecognised header, and the next two for corrupt EXIF entries.
DECODING_ERRORS = (
    SyntaxError,
    IndexError,
    struct.error,
    OSError,
    ValueError,
    Image.DecompressionBombError,
)


def sanitize_jpeg(content: bytes) -> bytes:
    """Return `content` without metadata. Raise `ApiError` unless it is a complete JPEG."""
    try:
        sanitized_content = remove_metadata(content)
        with JpegImageFile(BytesIO(sanitized_content)) as image:
            if max(image.size) > MAX_SIDE_PIXELS:
                message = f"file is wider or higher than {MAX_SIDE_PIXELS} pixels."
                raise ApiError(ErrorCode.INVALID_PHOTO, message)
            # The smallest scale still reads every scan, with a fraction of the memory.
            image.draft(None, (1, 1))
            image.load()
    except DECODING_ERRORS as error:
        raise ApiError(ErrorCode.INVALID_PHOTO, "file is not a complete JPEG.") from error
    return sanitized_content


def remove_metadata(content: bytes) -> bytes:
    """Copy the segments that rendering needs, and nothing that follows the first image."""
    if not content.startswith(START_OF_IMAGE):
        raise ValueError("content has no start-of-image marker")
    output = bytearray(START_OF_IMAGE)
    offset = len(START_OF_IMAGE)
    while header := SEGMENT_HEADER.match(content, offset):
        marker = ord(header[1])
        offset = header.start(2) + int.from_bytes(header[2])
        output += filter_segment(marker, content[header.end() : offset])
        if marker == START_OF_SCAN_MARKER and (scan_end := END_OF_SCAN.search(content, offset)):
            output += content[offset : scan_end.start()]
            offset = scan_end.start()
        if FINAL_MARKER.match(content, offset):
            return bytes(output + END_OF_IMAGE)
    raise ValueError("content has no end-of-image marker")


def filter_segment(marker: int, payload: bytes) -> bytes:
    """Return the encoded part of a segment that rendering needs, which may be empty."""
    prefix = RENDERING_PREFIX_BY_MARKER.get(marker)
    if marker not in METADATA_MARKERS or (prefix and payload.startswith(prefix)):
        return encode_segment(marker, payload)
    return build_orientation_segment(payload) if payload.startswith(EXIF_PREFIX) else b""


def build_orientation_segment(exif_payload: bytes) -> bytes:
    """Return an EXIF segment with only the orientation, or nothing for an upright image."""
    source_exif, exif = Image.Exif(), Image.Exif()
    source_exif.load(exif_payload)
    orientation = source_exif.get(ExifTags.Base.Orientation)
    if not (isinstance(orientation, int) and orientation in TRANSFORMING_ORIENTATIONS):
        return b""
    exif[ExifTags.Base.Orientation] = orientation
    return encode_segment(EXIF_MARKER, exif.tobytes())


def encode_segment(marker: int, payload: bytes) -> bytes:
    return struct.pack(">BBH", 0xFF, marker, len(payload) + 2) + payload
