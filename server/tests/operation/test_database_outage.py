"""Outages are simulated on one test database, because other databases share its server."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest

from dev import databases
from dev.application import create_dev_app
from tests.support.device import get_error, open_websocket, receive_message, wait_for_close_code
from tests.support.rows import build_record
from tests.support.servers import serve_app, wait_until
from tests.support.sql import lock_account, run_sql, wait_until_blocked

DATABASE_UNAVAILABLE = (503, "databaseUnavailable")


@pytest.fixture(scope="module")
def outage_url():
    with databases.create_temporary_database(databases.get_database_url()) as url:
        yield url


@pytest.fixture
def client(settings, outage_url):
    outage_settings = settings.model_copy(update={"database_url": outage_url})
    with serve_app(create_dev_app(outage_settings)) as client:
        yield client


@pytest.fixture
def stop_database(outage_url, execute_sql):
    name = databases.quote_database_name(outage_url)
    # Only a superuser may terminate an autovacuum worker.
    backends = "FROM pg_stat_activity WHERE datname = $1 AND usename = current_user"

    @contextmanager
    def refuse_connections():
        execute_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            wait_until(
                lambda: not execute_sql(f"SELECT pg_terminate_backend(pid) {backends}", name[1:-1])
            )
            yield
        finally:
            execute_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    return refuse_connections


def test_health_follows_the_database(client, stop_database):
    with stop_database():
        assert get_error(client.get("/health")) == DATABASE_UNAVAILABLE

    assert client.get("/health").json() == {"status": "ok"}


def test_outage_is_503_not_401(device, stop_database):
    with stop_database():
        assert get_error(device.send_request("GET", "/sync")) == DATABASE_UNAVAILABLE


def test_no_request_fails_after_a_restart(device, stop_database):
    def get_statuses():
        with ThreadPoolExecutor(10) as executor:
            responses = executor.map(lambda _: device.send_request("GET", "/sync"), range(40))
        return {response.status_code for response in responses}

    assert get_statuses() == {200}
    with stop_database():
        pass

    assert get_statuses() == {200}


def test_request_in_flight_fails_with_503_and_writes_nothing(device, outage_url):
    with ThreadPoolExecutor(1) as executor, lock_account(outage_url, device.account_id):
        push = executor.submit(device.try_push_rows, records=[build_record()])
        run_sql(outage_url, "SELECT pg_terminate_backend($1)", wait_until_blocked(outage_url))

        assert get_error(push.result()) == DATABASE_UNAVAILABLE
    assert device.pull_rows() == []


def test_live_connection_reports_a_change_right_after_a_restart(device, stop_database):
    with device.watch_changes() as websocket:
        with stop_database():
            pass
        device.push_rows(records=[build_record()])

        assert receive_message(websocket) == {"type": "changed"}


def test_live_connection_during_an_outage_closes_with_1013(client, device, stop_database):
    with stop_database(), open_websocket(client) as websocket:
        websocket.send(device.token)

        assert wait_for_close_code(websocket) == 1013
