from contextlib import ExitStack

import pytest

from app.sync import live
from dev.application import create_dev_app
from tests.support.device import Device, open_websocket, receive_message, wait_for_close_code
from tests.support.rows import build_image, build_record
from tests.support.servers import serve_app

CHANGED = {"type": "changed"}


def assert_no_message(websocket):
    with pytest.raises(TimeoutError):
        websocket.recv(timeout=0.3)


def test_push_notifies_the_other_device(device, second_device):
    with second_device.watch_changes() as websocket:
        device.push_rows(records=[build_record()])

        assert receive_message(websocket) == CHANGED


def test_push_notifies_a_device_on_another_worker(device, settings):
    with (
        serve_app(create_dev_app(settings)) as other_worker,
        Device(other_worker, device.subject).watch_changes() as websocket,
    ):
        device.push_rows(records=[build_record()])

        assert receive_message(websocket) == CHANGED


def test_photo_upload_notifies_the_other_device(device, second_device):
    photo = device.add_photo_row()
    with second_device.watch_changes() as websocket:
        device.upload_photo(photo, build_image())

        assert receive_message(websocket) == CHANGED


def test_push_does_not_notify_another_account(device, other_account):
    with other_account.watch_changes() as websocket:
        device.push_rows(records=[build_record()])

        assert_no_message(websocket)


def test_repeated_push_does_not_notify(device):
    device.push_rows(records=[build_record()])
    with device.watch_changes() as websocket:
        device.push_rows(records=[build_record()])

        assert_no_message(websocket)


@pytest.mark.parametrize("first_message", ["unknown-token", "", b"binary"])
def test_invalid_token_closes_with_4401(client, first_message):
    with open_websocket(client) as websocket:
        websocket.send(first_message)

        assert wait_for_close_code(websocket) == 4401


def test_missing_token_closes_with_1008(client, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)
    with open_websocket(client) as websocket:
        assert wait_for_close_code(websocket) == 1008


def test_oversized_message_closes_with_1009(client):
    with open_websocket(client) as websocket:
        websocket.send("x" * 2000)

        assert wait_for_close_code(websocket) == 1009


def test_sign_out_closes_that_device_with_4401(device):
    with device.watch_changes() as websocket:
        device.send_request("DELETE", "/sessions/current")

        assert wait_for_close_code(websocket) == 4401


def test_sign_out_leaves_the_other_device_connected(device, second_device):
    with second_device.watch_changes() as websocket:
        device.send_request("DELETE", "/sessions/current")

        assert_no_message(websocket)


def test_account_deletion_closes_the_other_device_with_4401(device, second_device):
    with second_device.watch_changes() as websocket:
        device.send_request("DELETE", "/account")

        assert wait_for_close_code(websocket) == 4401


def test_idle_connections_hold_no_pooled_connection(settings):
    single_connection_settings = settings.model_copy(update={"database_pool_size": 1})
    with serve_app(create_dev_app(single_connection_settings)) as client, ExitStack() as stack:
        device = Device(client)
        websockets = [stack.enter_context(device.watch_changes()) for _ in range(50)]

        device.push_rows(records=[build_record()])

        assert [receive_message(websocket) for websocket in websockets] == [CHANGED] * 50
