import asyncio

from alembic import context
from sqlalchemy import Connection

from app.config import DatabaseSettings, load_settings
from app.database import Database
from app.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=Base.metadata, compare_server_default=True
    )
    context.run_migrations()


async def migrate_database(url: str) -> None:
    async with Database(url) as database, database.begin() as connection:
        await connection.run_sync(run_migrations)


database_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(database_url or load_settings(DatabaseSettings).database_url))
