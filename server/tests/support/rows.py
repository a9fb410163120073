"""Builders of valid request bodies."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

EARLIER = "2027-01-01T10:00:00.000Z"
LATER = "2027-01-02T10:00:00.000Z"


def build_record(**overrides):
    return {
        "shrineId": "kashima",
        "visited": True,
        "seal": False,
        "wanted": False,
        "updatedAt": EARLIER,
        "flagUpdatedAt": {"visited": EARLIER, "seal": None, "wanted": None},
        **overrides,
    }


def build_photo(**overrides):
    return {
        "id": str(uuid4()),
        "shrineId": "kashima",
        "createdAt": EARLIER,
        "updatedAt": EARLIER,
        "deleted": False,
        **overrides,
    }


def build_visit(**overrides):
    return {**build_photo(), "date": "2019-05-03", "precision": "day", **overrides}


def build_image(image_format="JPEG", size=(64, 48), color="red", **save_options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **save_options)
    return output.getvalue()
