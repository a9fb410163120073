"""Assigns the `changed_at` values on which pull cursors rely.

A write is one statement in three steps: lock the account's row, change rows, and advance the
account's `last_changed_at`. The lock lasts until the commit, so values commit in increasing order
and a reader never passes one that is still uncommitted.
"""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import CTE, ColumnElement, Executable, bindparam, func, select, update

from app.models import AccountRow
from app.sync.notifications import notify_account

CHANGE_STEP = timedelta(microseconds=1)

LOCKED_ACCOUNT = (
    select(AccountRow.id, func.greatest(AccountRow.last_changed_at, func.now()).label("start_time"))
    .where(AccountRow.id == bindparam("locked_account_id"))
    .with_for_update(key_share=True)  # FOR NO KEY UPDATE
    .cte("locked_account")
)

# The `changed_at` of each row of a query that reads from LOCKED_ACCOUNT.
NEXT_CHANGED_AT: ColumnElement[datetime] = (
    LOCKED_ACCOUNT.c.start_time + func.row_number().over() * CHANGE_STEP
)


def build_write(changed_rows: CTE, **account_values: ColumnElement[Any]) -> Executable:
    """Return the statement that runs `changed_rows`, advances the account and notifies.

    `changed_rows` returns `changed_at`. If it returns no row, the account stays unchanged.
    """
    latest_change = select(func.max(changed_rows.c.changed_at)).scalar_subquery()
    return (
        update(AccountRow)
        .where(AccountRow.id == bindparam("locked_account_id"), latest_change.is_not(None))
        .values(last_changed_at=latest_change, **account_values)
        .returning(notify_account(AccountRow.id))
    )
