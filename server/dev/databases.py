"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config

from app.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/ichinomichi"
SERVER_DIRECTORY = Path(__file__).parent.parent


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(url: str, name: str) -> str:
    parts = urlsplit(url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{name}{query}"


def quote_database_name(url: str) -> str:
    name = unquote(urlsplit(url).path.removeprefix("/"))
    return '"' + name.replace('"', '""') + '"'


def execute_statement(url: str, statement: str) -> None:
    async def connect_and_execute() -> None:
        connection = await asyncpg.connect(url, timeout=CONNECT_TIMEOUT_SECONDS)
        try:
            await connection.execute(statement)
        finally:
            await connection.close()

    asyncio.run(connect_and_execute())


def create_alembic_config(url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": url})


def prepare_database(url: str) -> None:
    """Create the database of `url` unless it exists, and migrate it."""
    try:
        execute_statement(url, "SELECT 1")
    except asyncpg.InvalidCatalogNameError:
        execute_statement(
            replace_database_name(url, "postgres"),
            f"CREATE DATABASE {quote_database_name(url)} ENCODING 'UTF8' TEMPLATE template0",
        )
    command.upgrade(create_alembic_config(url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`."""
    name = f"ichinomichi_temporary_{uuid4().hex}"
    url = replace_database_name(server_url, name)
    try:
        prepare_database(url)
        yield url
    finally:
        # WITH (FORCE) fails for a role that may not terminate a running autovacuum worker.
        maintenance_url = replace_database_name(url, "postgres")
        execute_statement(
            maintenance_url,
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            f" WHERE datname = '{name}' AND usename = current_user",
        )
        execute_statement(maintenance_url, f"DROP DATABASE IF EXISTS {name}")


def describe_connection_failure(url: str, error: Exception) -> str:
    address = urlsplit(url).netloc.rpartition("@")[2]
    reason = str(error) or type(error).__name__
    return (
        f"Cannot use PostgreSQL at {address} ({reason}). Start PostgreSQL, or set DATABASE_URL "
        "to a server on which you can create databases, for example "
        "postgresql://USER:PASSWORD@localhost:5432/ichinomichi"
    )
