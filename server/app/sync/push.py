from uuid import UUID

from pydantic_core import to_json

from app.database import Database
from app.sync.changes import CHANGE_STEP, reserve_changes
from app.sync.merge import UPSERT_PHOTOS, UPSERT_RECORDS, UPSERT_VISITS
from app.sync.quotas import PHOTO_QUOTAS, RECORD_QUOTAS, VISIT_QUOTAS, enforce_quota
from app.sync.schemas import PushRequest, ShrineRecord


def flatten_record(record: ShrineRecord) -> dict[str, object]:
    stamps = record.flag_updated_at
    return {
        "shrine_id": record.shrine_id,
        "visited": record.visited,
        "seal": record.seal,
        "wanted": record.wanted,
        "updated_at": record.updated_at,
        "visited_updated_at": stamps.visited if stamps else record.updated_at,
        "seal_updated_at": stamps.seal if stamps else record.updated_at,
        "wanted_updated_at": stamps.wanted if stamps else record.updated_at,
    }


async def write_changes(database: Database, account_id: UUID, batch: PushRequest) -> None:
    if batch.row_count == 0:
        return
    table_batches = (
        (UPSERT_RECORDS, RECORD_QUOTAS, [flatten_record(record) for record in batch.records]),
        (UPSERT_VISITS, VISIT_QUOTAS, batch.visits),
        (UPSERT_PHOTOS, PHOTO_QUOTAS, batch.photos),
    )
    async with database.begin() as connection:
        next_changed_at = await reserve_changes(connection, account_id, batch.row_count)
        changed_row_count = 0
        for upsert, quotas, rows in table_batches:
            if not rows:
                continue
            parameters = {
                "account_id": account_id,
                "first_changed_at": next_changed_at,
                "rows": to_json(rows, by_alias=False).decode(),
            }
            changed_row_count += (await connection.execute(upsert, parameters)).rowcount
            next_changed_at += CHANGE_STEP * len(rows)
            for quota in quotas:
                await enforce_quota(connection, account_id, quota)
        if changed_row_count == 0:
            # A repeated push neither moves the cursor nor notifies.
            await connection.rollback()
