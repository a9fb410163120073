from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile, get_sampling

from app.errors import ApiError, ErrorCode

# Bounds the memory of decoding. The app sends at most 2,048 px.
MAX_SIDE_PIXELS = 4096
# The JFIF header, the colour profile and Adobe's colour transform say nothing about the owner.
RENDERING_SEGMENT_PREFIXES = (b"JFIF\0", b"ICC_PROFILE\0", b"Adobe")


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
    # Pillow reports an unrecognised header as SyntaxError.
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ApiError(ErrorCode.INVALID_PHOTO, "file is not a complete JPEG.") from error


def encode_without_metadata(image: JpegImageFile) -> bytes:
    """Apply the EXIF orientation and encode with the original quantization tables."""
    ImageOps.exif_transpose(image, in_place=True)
    icc_profile = image.info.get("icc_profile")
    image.info.clear()
    output = BytesIO()
    image.save(
        output,
        "JPEG",
        qtables=image.quantization,
        subsampling=get_sampling(image),
        icc_profile=icc_profile,
    )
    return output.getvalue()
