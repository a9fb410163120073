from datetime import UTC, datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, Text, Uuid, bindparam, cast, select

from app.auth.sessions import Session
from app.database import Database
from app.models import PhotoRow, RecordRow, SyncedRow, VisitRow
from app.sync.merge import FLAGS
from app.sync.schemas import PullResponse

PAGE_SIZE = 2_000
EPOCH = datetime.fromtimestamp(0, UTC)

RowFields = dict[str, Any]


def build_page_query(model: type[SyncedRow]) -> Select[*tuple[Any, ...]]:
    """Return a query whose column labels are the API's field names."""
    columns = [
        (cast(column, Text) if isinstance(column.type, Uuid) else column).label(
            to_camel(column.name)
        )
        for column in model.__table__.columns
        if column.name != "account_id"
    ]
    return (
        select(*columns)
        .where(
            model.account_id == bindparam("account_id"),
            model.changed_at > bindparam("since"),
            model.changed_at <= bindparam("until"),
        )
        .order_by(model.changed_at)
        .limit(PAGE_SIZE + 1)
    )


PAGE_QUERIES = {
    "records": build_page_query(RecordRow),
    "visits": build_page_query(VisitRow),
    "photos": build_page_query(PhotoRow),
}


async def select_rows(
    database: Database, session: Session, since: datetime
) -> dict[str, list[RowFields]]:
    """Return up to one page and one row from each table.

    The queries need no common snapshot: a concurrent write moves a row past
    `session.last_changed_at`, where the next pull finds it.
    """
    if since >= session.last_changed_at:
        return {table: [] for table in PAGE_QUERIES}
    parameters = {
        "account_id": session.account_id,
        "since": since,
        "until": session.last_changed_at,
    }
    rows_by_table = {}
    async with database.connect() as connection:
        for table, query in PAGE_QUERIES.items():
            result = await connection.execute(query, parameters)
            field_names = tuple(result.keys())
            rows_by_table[table] = [
                dict(zip(field_names, row, strict=True)) for row in result.all()
            ]
    return rows_by_table


async def read_changes(
    database: Database, session: Session, since: datetime | None
) -> PullResponse:
    rows_by_table = await select_rows(database, session, max(since or EPOCH, EPOCH))
    change_times = [row["changedAt"] for rows in rows_by_table.values() for row in rows]
    has_more = len(change_times) > PAGE_SIZE
    cursor = sorted(change_times)[PAGE_SIZE - 1] if has_more else session.last_changed_at
    page = {
        table: [row for row in rows if row.pop("changedAt") <= cursor]
        for table, rows in rows_by_table.items()
    }
    for record in page["records"]:
        record["flagUpdatedAt"] = {flag: record.pop(f"{flag}UpdatedAt") for flag in FLAGS}
    return PullResponse.model_validate(
        {**page, "cursor": cursor, "hasMore": has_more, "backupId": session.backup_id}
    )
