import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from app.database import Database
from app.errors import ApiError, ErrorCode
from app.models import AccountRow, SessionRow
from app.sync.notifications import notify_account

IDLE_TIMEOUT = timedelta(days=365)
# `last_used_at` is written at most this often, so that most requests only read.
RENEWAL_INTERVAL = timedelta(days=1)


class Session(NamedTuple):
    """A valid session, with the state of its account when the session was read."""

    token_hash: bytes
    last_used_at: datetime
    account_id: UUID
    backup_id: UUID
    last_changed_at: datetime


class InvalidSessionError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.INVALID_SESSION,
            "The session token is missing, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )


SELECT_SESSION = (
    select(
        SessionRow.token_hash,
        SessionRow.last_used_at,
        SessionRow.account_id,
        AccountRow.backup_id,
        AccountRow.last_changed_at,
    )
    .join(AccountRow)
    .where(SessionRow.token_hash == bindparam("token_hash"))
)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


async def create_session(database: Database, account_id: UUID) -> str:
    """Create the account unless it exists, and return a new session token for it."""
    token = secrets.token_urlsafe(32)
    async with database.begin() as connection:
        # The no-op update locks an existing row against a concurrent deletion.
        await connection.execute(
            insert(AccountRow)
            .values(id=account_id)
            .on_conflict_do_update(index_elements=["id"], set_={"backup_id": AccountRow.backup_id})
        )
        await connection.execute(
            insert(SessionRow).values(token_hash=hash_token(token), account_id=account_id)
        )
    return token


async def find_session(database: Database, token: str) -> Session | None:
    """Return the session of `token` and renew it, or None if it is unknown or expired."""
    async with database.connect() as connection:
        result = await connection.execute(SELECT_SESSION, {"token_hash": hash_token(token)})
        row = result.first()
        if row is None:
            return None
        session = Session(*row)
        idle_time = datetime.now(UTC) - session.last_used_at
        if idle_time > IDLE_TIMEOUT:
            return None
        if idle_time > RENEWAL_INTERVAL:
            await connection.execute(
                update(SessionRow)
                .where(SessionRow.token_hash == session.token_hash)
                .values(last_used_at=func.now())
            )
    return session


async def revoke_session(database: Database, session: Session) -> None:
    async with database.connect() as connection:
        await connection.execute(
            delete(SessionRow)
            .where(SessionRow.token_hash == session.token_hash)
            .returning(notify_account(SessionRow.account_id))
        )


async def delete_expired_sessions(database: Database) -> int:
    async with database.connect() as connection:
        result = await connection.execute(
            delete(SessionRow).where(SessionRow.last_used_at < datetime.now(UTC) - IDLE_TIMEOUT)
        )
    return result.rowcount
