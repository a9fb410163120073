import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Concatenate, ParamSpec, Self, TypeVar

import asyncpg
from sqlalchemy import event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

CONNECT_TIMEOUT_SECONDS = 5

# SQLSTATE classes: connection exception, insufficient resources, operator intervention.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57")
CONNECT_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError)

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class DatabaseUnavailableError(Exception):
    """PostgreSQL cannot be reached or cannot serve now. A retry may succeed."""


def discard_closed_connection(
    _connection: DBAPIConnection, _entry: ConnectionPoolEntry, proxy: PoolProxiedConnection
) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without a ping's round trip."""
    if proxy.driver_connection is None or proxy.driver_connection.is_closed():
        raise DisconnectionError


class Database:
    def __init__(
        self, url: str, pool_size: int = 1, query_timeout_seconds: float | None = None
    ) -> None:
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            # asyncpg parses the URL itself, so libpq parameters such as `sslmode` work.
            connect_args={
                "dsn": url,
                "timeout": CONNECT_TIMEOUT_SECONDS,
                "command_timeout": query_timeout_seconds,
            },
            isolation_level="AUTOCOMMIT",
            pool_size=pool_size,
            max_overflow=0,
            pool_timeout=10,
            hide_parameters=True,
        )
        event.listen(self.engine.sync_engine, "checkout", discard_closed_connection)

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.engine.dispose()

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Yield a connection on which each statement commits by itself."""
        try:
            connection = await self.engine.connect()
        except (*CONNECT_ERRORS, DBAPIError, PoolTimeoutError) as error:
            raise DatabaseUnavailableError from error
        try:
            yield connection
        except (ConnectionError, TimeoutError) as error:
            await connection.invalidate()
            raise DatabaseUnavailableError from error
        except DBAPIError as error:
            sqlstate = getattr(error.orig, "sqlstate", None) or ""
            if error.connection_invalidated or sqlstate.startswith(UNAVAILABLE_SQLSTATE_CLASSES):
                raise DatabaseUnavailableError from error
            raise
        finally:
            await connection.close()

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncConnection]:
        """Yield a connection in a transaction that commits unless the block raises."""
        async with self.connect() as connection:
            await connection.execution_options(isolation_level="READ COMMITTED")
            yield connection
            await connection.commit()


def run_with_database(
    url: str,
    operation: Callable[Concatenate[Database, Parameters], Awaitable[Result]],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Run `operation` from synchronous code, with a database that is closed afterwards."""

    async def run_operation() -> Result:
        async with Database(url) as database:
            return await operation(database, *args, **kwargs)

    return asyncio.run(run_operation())
