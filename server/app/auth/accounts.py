import logging
from uuid import UUID, uuid5

from sqlalchemy import delete, func, update

from app.auth.schemas import Provider
from app.database import Database
from app.models import AccountRow, OrphanFileRow, SessionRow
from app.photos.storage import PhotoStorage
from app.sync.notifications import notify_account

logger = logging.getLogger(__name__)

# Changing this value detaches every user from their backup.
ACCOUNT_NAMESPACE = UUID("6f1f0a52-8c0e-4b53-b7de-3a9c41d5e109")


def derive_account_id(provider: Provider, subject: str) -> UUID:
    """Return the same id for the same identity, also after a deletion or a database restore."""
    return uuid5(ACCOUNT_NAMESPACE, f"{provider}:{subject}")


async def delete_account(database: Database, storage: PhotoStorage, account_id: UUID) -> None:
    async with database.begin() as connection:
        await connection.execute(
            delete(AccountRow)
            .where(AccountRow.id == account_id)
            .returning(notify_account(AccountRow.id))
        )
        # These rows have no foreign key, because a restored file may have no account.
        await connection.execute(
            delete(OrphanFileRow).where(OrphanFileRow.account_id == account_id)
        )
    # After a restore, the operator repeats the deletions that these lines list.
    logger.info("Deleted account %s", account_id)
    await storage.delete_account_files(account_id)


async def reset_backups(database: Database) -> int:
    """Make every device sign in and push everything again. Return the number of accounts."""
    async with database.begin() as connection:
        result = await connection.execute(
            update(AccountRow).values(backup_id=func.gen_random_uuid())
        )
        await connection.execute(delete(SessionRow))
        await connection.execute(delete(OrphanFileRow))
    return result.rowcount
