"""Direct access to a test database."""

import asyncio
from contextlib import contextmanager

import asyncpg

from tests.support.servers import wait_until


def run_sql(database_url, statement, *arguments):
    async def fetch_rows():
        connection = await asyncpg.connect(database_url)
        try:
            return [tuple(row) for row in await connection.fetch(statement, *arguments)]
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())


@contextmanager
def lock_account(database_url, account_id):
    """Hold the account's row lock, which keeps a write in flight. Yield an SQL runner."""
    with asyncio.Runner() as runner:
        connection = runner.run(asyncpg.connect(database_url))
        try:
            runner.run(connection.execute("BEGIN"))
            runner.run(
                connection.execute("SELECT FROM accounts WHERE id = $1 FOR UPDATE", account_id)
            )
            yield lambda statement: runner.run(connection.execute(statement))
        finally:
            runner.run(connection.close())


def wait_until_blocked(database_url):
    """Wait until a backend waits for a lock, and return its process id."""
    query = (
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    wait_until(lambda: run_sql(database_url, query))
    return run_sql(database_url, query)[0][0]


def age_sessions(database_url, account_id, day_count):
    run_sql(
        database_url,
        "UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2)"
        " WHERE account_id = $1",
        account_id,
        day_count,
    )
