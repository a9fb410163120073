import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import ColumnElement, exists, select, update

from app.database import Database
from app.errors import ApiError, ErrorCode
from app.models import PhotoRow
from app.photos.jpeg import sanitize_jpeg
from app.photos.storage import PhotoStorage
from app.sync.changes import LOCKED_ACCOUNT, NEXT_CHANGED_AT, build_write

MAX_PHOTO_BYTES = 5 * 1024 * 1024

# One image is decoded at a time, which bounds the memory of a server process.
decoding_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="jpeg")


class PhotoNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.PHOTO_NOT_FOUND, "The account has no live photo with this id.")


def match_live_row(account_id: UUID, photo_id: str) -> ColumnElement[bool]:
    return (PhotoRow.account_id == account_id) & (PhotoRow.id == photo_id) & ~PhotoRow.deleted


async def require_live_row(database: Database, account_id: UUID, photo_id: str) -> None:
    async with database.connect() as connection:
        is_live = await connection.scalar(
            select(exists().where(match_live_row(account_id, photo_id)))
        )
    if not is_live:
        raise PhotoNotFoundError


async def mark_row_changed(database: Database, account_id: UUID, photo_id: str) -> None:
    """Make the account's devices pull the row again, so that they fetch its file."""
    changed_row = (
        update(PhotoRow)
        .where(select(LOCKED_ACCOUNT).exists(), match_live_row(account_id, photo_id))
        .values(changed_at=select(NEXT_CHANGED_AT).scalar_subquery())
        .returning(PhotoRow.changed_at)
        .cte("changed_row")
    )
    async with database.connect() as connection:
        result = await connection.execute(
            build_write(changed_row), {"locked_account_id": account_id}
        )
    if result.rowcount == 0:
        raise PhotoNotFoundError


async def store_photo(
    database: Database, storage: PhotoStorage, account_id: UUID, photo_id: str, upload: UploadFile
) -> None:
    await require_live_row(database, account_id, photo_id)
    if (upload.size or 0) > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.BODY_TOO_LARGE, f"file exceeds {MAX_PHOTO_BYTES} bytes.")
    content = await asyncio.get_running_loop().run_in_executor(
        decoding_executor, lambda: sanitize_jpeg(upload.file.read())
    )
    if not await storage.has_file(account_id, photo_id):
        try:
            await storage.write_file(account_id, photo_id, content)
        except FileNotFoundError:
            # Deleting the account removes its directory, also during a write.
            await require_live_row(database, account_id, photo_id)
            raise
    try:
        # Also on a repeated upload, because the first may have failed after writing the file.
        await mark_row_changed(database, account_id, photo_id)
    except PhotoNotFoundError:
        # The row or the account was deleted during the upload.
        await storage.delete_file(account_id, photo_id)
        raise


async def load_photo(
    database: Database, storage: PhotoStorage, account_id: UUID, photo_id: str
) -> bytes:
    await require_live_row(database, account_id, photo_id)
    content = await storage.read_file(account_id, photo_id)
    if content is None:
        raise ApiError(ErrorCode.PHOTO_FILE_MISSING, "The photo's file has not been uploaded yet.")
    return content
