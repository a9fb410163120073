"""Assigns the `changed_at` values on which pull cursors rely."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Interval, bindparam, func, update
from sqlalchemy.ext.asyncio import AsyncConnection

from app.auth.sessions import InvalidSessionError
from app.models import AccountRow
from app.sync.notifications import notify_account

CHANGE_STEP = timedelta(microseconds=1)

ADVANCE_ACCOUNT = (
    update(AccountRow)
    .where(AccountRow.id == bindparam("account_id"))
    .values(
        last_changed_at=func.greatest(AccountRow.last_changed_at, func.clock_timestamp())
        + bindparam("duration", type_=Interval)
    )
    .returning(AccountRow.last_changed_at, notify_account(AccountRow.id))
)


async def reserve_changes(
    connection: AsyncConnection, account_id: UUID, row_count: int
) -> datetime:
    """Reserve `row_count` values, `CHANGE_STEP` apart, and return the first.

    The account's row stays locked until the transaction ends, so values commit in increasing
    order and a reader never passes one that is still uncommitted. The commit notifies the
    account's live connections.
    """
    last_changed_at: datetime | None = await connection.scalar(
        ADVANCE_ACCOUNT, {"account_id": account_id, "duration": CHANGE_STEP * row_count}
    )
    if last_changed_at is None:
        raise InvalidSessionError
    return last_changed_at - CHANGE_STEP * (row_count - 1)
