"""The row limits of an account. CHECK constraints on its counters enforce them."""

from collections.abc import Iterator
from contextlib import contextmanager

from asyncpg import CheckViolationError
from sqlalchemy import bindparam, func, select, update
from sqlalchemy.exc import IntegrityError

from app.errors import ApiError, ErrorCode
from app.models import ACCOUNT_LIMITS, AccountRow, PhotoRow

ERROR_CODES = {
    "record_count": ErrorCode.RECORD_LIMIT_EXCEEDED,
    "visit_count": ErrorCode.VISIT_LIMIT_EXCEEDED,
    "photo_count": ErrorCode.PHOTO_LIMIT_EXCEEDED,
    "live_photo_count": ErrorCode.PHOTO_LIMIT_EXCEEDED,
}

# An upsert can count its inserts, but cannot tell whether an updated photo was live before.
RECOUNT_LIVE_PHOTOS = (
    update(AccountRow)
    .where(AccountRow.id == bindparam("locked_account_id"))
    .values(
        live_photo_count=select(func.count())
        .where(PhotoRow.account_id == AccountRow.id, ~PhotoRow.deleted)
        .scalar_subquery()
    )
)


@contextmanager
def convert_limit_violations() -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        violation = error.driver_exception
        if not (isinstance(violation, CheckViolationError) and violation.table_name == "accounts"):
            raise
        counter = str(violation.constraint_name).removeprefix("ck_accounts_")
        message = f"The account's {counter} would exceed {ACCOUNT_LIMITS[counter]}."
        raise ApiError(ERROR_CODES[counter], message) from error
