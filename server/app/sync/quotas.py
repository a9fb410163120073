"""The number of rows that one account may hold."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from app.errors import ApiError, ErrorCode
from app.models import PhotoRow, RecordRow, SyncedRow, VisitRow


@dataclass(frozen=True)
class Quota:
    description: str
    max_rows: int
    error_code: ErrorCode
    count_statement: Select[int]


def build_count(model: type[SyncedRow], *conditions: ColumnElement[bool]) -> Select[int]:
    return select(func.count()).where(model.account_id == bindparam("account_id"), *conditions)


RECORD_QUOTAS = (Quota("records", 1_000, ErrorCode.RECORD_LIMIT_EXCEEDED, build_count(RecordRow)),)
VISIT_QUOTAS = (
    Quota(
        "visits including tombstones", 50_000, ErrorCode.VISIT_LIMIT_EXCEEDED, build_count(VisitRow)
    ),
)
PHOTO_QUOTAS = (
    Quota(
        "live photos",
        1_000,
        ErrorCode.PHOTO_LIMIT_EXCEEDED,
        build_count(PhotoRow, ~PhotoRow.deleted),
    ),
    Quota(
        "photos including tombstones", 50_000, ErrorCode.PHOTO_LIMIT_EXCEEDED, build_count(PhotoRow)
    ),
)


async def enforce_quota(connection: AsyncConnection, account_id: UUID, quota: Quota) -> None:
    """Raise if the uncommitted rows exceed `quota`. Updates never raise a count, so they pass."""
    result = await connection.execute(quota.count_statement, {"account_id": account_id})
    if result.scalar_one() > quota.max_rows:
        message = f"An account holds at most {quota.max_rows} {quota.description}."
        raise ApiError(quota.error_code, message)
