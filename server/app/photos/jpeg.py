from io import BytesIO

from PIL import ExifTags, Image
from PIL.JpegImagePlugin import JpegImageFile, get_sampling

from app.errors import ApiError, ErrorCode

# Bounds the memory of decoding. The app sends at most 2,048 px.
MAX_SIDE_PIXELS = 2560
# The JFIF header, the colour profile and Adobe's colour transform say nothing about the owner.
RENDERING_SEGMENT_PREFIXES = (b"JFIF\0", b"ICC_PROFILE\0", b"Adobe")
TRANSFORMING_ORIENTATIONS = range(2, 9)
# Pillow raises SyntaxError for an unrecognised header, and IndexError for a corrupt EXIF entry.
DECODING_ERRORS = (OSError, SyntaxError, IndexError, ValueError, Image.DecompressionBombError)


def sanitize_jpeg(content: bytes) -> bytes:
    """Return `content` without metadata. Raise `ApiError` unless it is a complete JPEG."""
    try:
        with JpegImageFile(BytesIO(content)) as image:
            if max(image.size) > MAX_SIDE_PIXELS:
                message = f"file is wider or higher than {MAX_SIDE_PIXELS} pixels."
                raise ApiError(ErrorCode.INVALID_PHOTO, message)
            image.load()
            if all(data.startswith(RENDERING_SEGMENT_PREFIXES) for _, data in image.applist):
                return content
            return encode_without_metadata(image)
    except DECODING_ERRORS as error:
        raise ApiError(ErrorCode.INVALID_PHOTO, "file is not a complete JPEG.") from error


def encode_without_metadata(image: JpegImageFile) -> bytes:
    """Encode with the original quantization tables. Of the EXIF tags, keep only a rotation."""
    exif = Image.Exif()
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    if isinstance(orientation, int) and orientation in TRANSFORMING_ORIENTATIONS:
        exif[ExifTags.Base.Orientation] = orientation
    icc_profile = image.info.get("icc_profile")
    image.info.clear()
    output = BytesIO()
    image.save(
        output,
        "JPEG",
        qtables=image.quantization,
        subsampling=get_sampling(image),
        icc_profile=icc_profile,
        exif=exif,
    )
    return output.getvalue()
