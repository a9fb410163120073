from typing import Annotated

from fastapi import APIRouter, Path, Response, UploadFile

from app.auth.dependencies import SESSION_ERRORS, CurrentSession
from app.errors import ErrorCode, describe_errors
from app.photos.transfers import MAX_PHOTO_BYTES, load_photo, store_photo
from app.resources import AppResources
from app.sync.schemas import UUID_PATTERN

MULTIPART_OVERHEAD_BYTES = 16 * 1024

PhotoId = Annotated[str, Path(alias="id", pattern=UUID_PATTERN)]

router = APIRouter(tags=["photos"])


@router.put(
    "/photos/{id}",
    status_code=204,
    max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=describe_errors(
        *SESSION_ERRORS,
        ErrorCode.PHOTO_NOT_FOUND,
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.INVALID_PHOTO,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.STORAGE_FULL,
    ),
)
async def upload_photo(
    photo_id: PhotoId, file: UploadFile, session: CurrentSession, resources: AppResources
) -> None:
    """Store the JPEG of a live SealPhoto row. A repeated upload keeps the first file."""
    await store_photo(
        resources.database, resources.photo_storage, session.account_id, photo_id, file
    )


@router.get(
    "/photos/{id}",
    response_class=Response,
    responses={
        200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}},
        **describe_errors(
            *SESSION_ERRORS,
            ErrorCode.PHOTO_NOT_FOUND,
            ErrorCode.PHOTO_FILE_MISSING,
            ErrorCode.INVALID_REQUEST,
        ),
    },
)
async def download_photo(
    photo_id: PhotoId, session: CurrentSession, resources: AppResources
) -> Response:
    """Return the JPEG of a live SealPhoto row."""
    content = await load_photo(
        resources.database, resources.photo_storage, session.account_id, photo_id
    )
    return Response(content, media_type="image/jpeg")
