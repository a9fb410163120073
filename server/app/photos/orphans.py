"""Deletes photo files that have had no live row for a week.

The week counts from the first run that finds the row missing, not from the file's age: after a
database restore, an old file waits for a device to push its row again.
"""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from app.database import Database
from app.models import OrphanFileRow, PhotoRow
from app.photos.storage import PARTIAL_SUFFIX, PHOTO_SUFFIX, PhotoStorage

GRACE_PERIOD = timedelta(weeks=1)
UUID_GLOB = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


def delete_partial_files(directory: Path, cutoff: datetime) -> None:
    """Delete the partial files that a killed process left before `cutoff`."""
    for path in directory.glob(f"*{PARTIAL_SUFFIX}"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                path.unlink()


async def track_orphans(
    database: Database, account_id: UUID, file_ids: set[str], cutoff: datetime
) -> list[str]:
    """Record which of `file_ids` have no live row. Return those with none since `cutoff`."""
    async with database.begin() as connection:
        live_ids = await connection.scalars(
            select(PhotoRow.id).where(PhotoRow.account_id == account_id, ~PhotoRow.deleted)
        )
        orphan_ids = file_ids - set(live_ids)
        in_account = OrphanFileRow.account_id == account_id
        await connection.execute(
            delete(OrphanFileRow).where(in_account, OrphanFileRow.photo_id.not_in(orphan_ids))
        )
        if not orphan_ids:
            return []
        await connection.execute(
            insert(OrphanFileRow).on_conflict_do_nothing(),
            [{"account_id": account_id, "photo_id": photo_id} for photo_id in orphan_ids],
        )
        expired_ids = await connection.scalars(
            delete(OrphanFileRow)
            .where(in_account, OrphanFileRow.detected_at < cutoff)
            .returning(OrphanFileRow.photo_id)
        )
        return list(expired_ids)


async def delete_orphan_files(database: Database, storage: PhotoStorage) -> int:
    cutoff = datetime.now(UTC) - GRACE_PERIOD
    deleted_count = 0
    for directory in storage.root.glob(UUID_GLOB):
        account_id = UUID(directory.name)
        delete_partial_files(directory, cutoff)
        file_ids = {path.stem for path in directory.glob(f"{UUID_GLOB}{PHOTO_SUFFIX}")}
        for photo_id in await track_orphans(database, account_id, file_ids, cutoff):
            await storage.delete_file(account_id, photo_id)
            deleted_count += 1
    return deleted_count
