from uuid import UUID

from pydantic_core import to_json

from app.database import Database
from app.sync.merge import MERGE_PHOTOS, MERGE_RECORDS, MERGE_VISITS
from app.sync.quotas import RECOUNT_LIVE_PHOTOS, convert_limit_violations
from app.sync.schemas import PushRequest, ShrineRecord


def flatten_record(record: ShrineRecord) -> dict[str, object]:
    timestamps = record.flag_updated_at
    return {
        "shrine_id": record.shrine_id,
        "visited": record.visited,
        "seal": record.seal,
        "wanted": record.wanted,
        "updated_at": record.updated_at,
        "visited_updated_at": timestamps.visited if timestamps else record.updated_at,
        "seal_updated_at": timestamps.seal if timestamps else record.updated_at,
        "wanted_updated_at": timestamps.wanted if timestamps else record.updated_at,
    }


async def write_changes(database: Database, account_id: UUID, batch: PushRequest) -> None:
    rows_by_merge = {
        MERGE_RECORDS: [flatten_record(record) for record in batch.records],
        MERGE_VISITS: batch.visits,
        MERGE_PHOTOS: batch.photos,
    }
    account = {"locked_account_id": account_id}
    statements = [
        (merge, {**account, "rows": to_json(rows, by_alias=False).decode()})
        for merge, rows in rows_by_merge.items()
        if rows
    ]
    if batch.photos:
        statements.append((RECOUNT_LIVE_PHOTOS, {**account}))

    # A single statement is atomic without the round trips of BEGIN and COMMIT.
    open_connection = database.begin if len(statements) > 1 else database.connect
    with convert_limit_violations():
        async with open_connection() as connection:
            for statement, parameters in statements:
                await connection.execute(statement, parameters)
