"""Tells every server process about account changes, through PostgreSQL LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Self
from uuid import UUID

import asyncpg
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func

from app.database import CONNECT_ERRORS, CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL = "account_changes"
PING_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1


def notify_account(account_id: SQLColumnExpression[UUID]) -> ColumnElement[None]:
    """Return an SQL expression that wakes the account's subscribers when it commits."""
    return func.pg_notify(CHANNEL, cast(account_id, Text))


class ChangeListener:
    """Holds this process's one LISTEN connection, which is outside the pool."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscribers: dict[str, set[asyncio.Event]] = {}

    async def __aenter__(self) -> Self:
        self._task = asyncio.create_task(self._listen_forever())
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        self._task.cancel()
        await asyncio.wait([self._task])

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account's rows or sessions may have changed."""
        key, event = str(account_id), asyncio.Event()
        self._subscribers.setdefault(key, set()).add(event)
        try:
            yield event
        finally:
            self._subscribers[key].remove(event)
            if not self._subscribers[key]:
                del self._subscribers[key]

    def _wake_subscribers(self, account_id: str) -> None:
        for event in self._subscribers.get(account_id, ()):
            event.set()

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_closed()
            except (*CONNECT_ERRORS, asyncpg.InternalClientError) as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_closed(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
        )
        try:
            closed = asyncio.Event()
            connection.add_termination_listener(lambda _connection: closed.set())
            await connection.add_listener(
                CHANNEL,
                lambda _connection, _pid, _channel, payload: self._wake_subscribers(str(payload)),
            )
            # Notifications sent while no connection was listening are lost.
            for account_id in self._subscribers:
                self._wake_subscribers(account_id)
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(closed.wait(), PING_INTERVAL_SECONDS)
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()
