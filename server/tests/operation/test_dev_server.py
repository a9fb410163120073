import signal

import pytest

from dev.databases import describe_connection_failure
from tests.support.device import Device
from tests.support.rows import build_record
from tests.support.servers import create_client, find_free_port, start_module


def test_unreachable_database_gives_one_message():
    database_url = f"postgresql://user@127.0.0.1:{find_free_port()}/ichinomichi"

    with start_module("dev", DATABASE_URL=database_url) as process:
        [message] = process.communicate(timeout=30)[0].splitlines()

    assert process.returncode == 1
    assert "Start PostgreSQL, or set DATABASE_URL" in message


def test_connection_failure_message_omits_the_password():
    message = describe_connection_failure("postgresql://user:secret@host:5432/name", OSError())

    assert "host:5432" in message
    assert "secret" not in message


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_temporary_database_is_dropped_on_exit(database_url, execute_sql, signal_number):
    # The application name identifies this server's connections among those of parallel runs.
    name = f"dev-{find_free_port()}"
    tagged_url = f"{database_url}{'&' if '?' in database_url else '?'}application_name={name}"
    arguments = ("dev", "--port", "0", "--temporary-database")
    with start_module(*arguments, DATABASE_URL=tagged_url) as process:
        with create_client(process.stdout.readline().split()[-1]) as client:
            Device(client).push_rows(records=[build_record()])
        [(database_name,)] = execute_sql(
            "SELECT DISTINCT datname FROM pg_stat_activity WHERE application_name = $1", name
        )

        process.send_signal(signal_number)

        assert process.wait(timeout=60) == 0
    assert execute_sql("SELECT FROM pg_database WHERE datname = $1", database_name) == []


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:19006", True),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_only_the_local_preview(client, origin, is_allowed):
    response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
