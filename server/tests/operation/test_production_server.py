"""Runs `python -m app.cli serve` as a separate process."""

import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx
import pytest

from tests.support.device import get_error, wait_for_close_code
from tests.support.rows import build_image, build_record, build_visit
from tests.support.servers import create_client, find_free_port, start_module, wait_until
from tests.support.sql import lock_account, wait_until_blocked

CLIENT_ADDRESS = "192.0.2.77"


def is_healthy(client):
    with suppress(httpx.TransportError):
        return client.get("/health").is_success
    return False


@pytest.fixture
def server(settings, device):
    """The server's process. `device` sends its requests there."""
    port = find_free_port()
    with (
        start_module(
            *("app.cli", "serve", "--port", str(port)),
            DATABASE_URL=settings.database_url,
            PHOTO_DIRECTORY=str(settings.photo_directory),
            APPLE_CLIENT_ID="com.example.app",
        ) as process,
        create_client(f"http://127.0.0.1:{port}") as device.client,
    ):
        wait_until(lambda: is_healthy(device.client))
        yield process


def stop_and_read_log(server):
    server.terminate()
    return server.communicate(timeout=30)[0]


@pytest.mark.usefixtures("server")
def test_production_has_no_dev_routes(device):
    assert get_error(device.client.post("/dev/id-tokens")) == (404, "notFound")
    assert get_error(device.client.get("/dev/event-counts")) == (404, "notFound")


def test_access_log_holds_the_route_pattern(server, device):
    device.add_photo()

    assert "PUT /photos/{id} 204" in stop_and_read_log(server)


def test_log_holds_no_private_value(server, device):
    device.client.headers["X-Forwarded-For"] = CLIENT_ADDRESS
    photo = device.add_photo_row()
    with device.watch_changes():
        device.push_rows(visits=[build_visit(note="private-note")])
        device.upload_photo(photo, build_image())
        device.send_request("GET", "/shrines/kashima?note=private-note")

    log = stop_and_read_log(server)

    private_values = [device.token, "private-note", "kashima", CLIENT_ADDRESS, "127.0.0.1"]
    assert [value for value in [*private_values, photo["id"]] if value in log] == []


def test_log_of_a_database_error_holds_no_row(server, device, execute_sql):
    execute_sql(
        "ALTER TABLE visits ADD CONSTRAINT refuse_note CHECK (note <> 'private-note') NOT VALID"
    )
    try:
        response = device.try_push_rows(visits=[build_visit(note="private-note")])
    finally:
        execute_sql("ALTER TABLE visits DROP CONSTRAINT refuse_note")

    log = stop_and_read_log(server)

    assert response.status_code == 500
    assert "CheckViolationError" in log
    assert "private-note" not in log
    assert "kashima" not in log


def test_account_deletion_is_logged(server, device):
    device.send_request("DELETE", "/account")

    assert f"Deleted account {device.account_id}" in stop_and_read_log(server)


def test_shutdown_closes_live_connections_with_1012(server, device):
    with device.watch_changes() as websocket:
        server.send_signal(signal.SIGTERM)

        assert wait_for_close_code(websocket) == 1012


def test_shutdown_finishes_requests_in_flight(server, device, database_url):
    with (
        ThreadPoolExecutor(1) as executor,
        lock_account(database_url, device.account_id) as execute_in_transaction,
    ):
        push = executor.submit(device.try_push_rows, records=[build_record()])
        wait_until_blocked(database_url)
        server.send_signal(signal.SIGTERM)
        wait_until(lambda: not is_healthy(device.client))
        execute_in_transaction("COMMIT")

    assert push.result().status_code == 204


def test_shutdown_releases_the_resources(server):
    assert stop_and_read_log(server).endswith("Worker stopped\n")
