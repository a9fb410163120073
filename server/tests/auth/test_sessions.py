import hashlib
from uuid import uuid4

import pytest

from tests.support.device import Device, get_error
from tests.support.rows import build_record, build_visit
from tests.support.sql import age_sessions

INVALID_SESSION = (401, "invalidSession")


def test_devices_of_one_identity_share_an_account(device, second_device):
    assert device.account_id == second_device.account_id
    assert device.token != second_device.token


def test_same_subject_at_another_provider_is_another_account(client, device):
    assert Device(client, device.subject, provider="google").account_id != device.account_id


def test_account_id_of_an_identity_never_changes(client):
    assert Device(client, "000123.abc").account_id == "56d9152a-f040-5d4a-a730-fb7600086157"


def test_only_the_hash_of_a_token_is_stored(device, execute_sql):
    rows = execute_sql("SELECT token_hash FROM sessions WHERE account_id = $1", device.account_id)

    assert rows == [(hashlib.sha256(device.token.encode()).digest(),)]


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync"),
        ("PUT", "/sync"),
        ("GET", f"/photos/{uuid4()}"),
        ("PUT", f"/photos/{uuid4()}"),
        ("DELETE", "/sessions/current"),
        ("DELETE", "/account"),
    ],
    ids=lambda value: value.split("/")[1] if "/" in value else value,
)
def test_route_requires_a_session(client, method, path, headers):
    assert get_error(client.request(method, path, headers=headers)) == INVALID_SESSION


def test_sign_out_revokes_only_this_session(device, second_device):
    assert device.send_request("DELETE", "/sessions/current").status_code == 204

    assert get_error(device.send_request("GET", "/sync")) == INVALID_SESSION
    assert second_device.send_request("GET", "/sync").status_code == 200


def test_session_expires_after_a_year_without_use(device, database_url):
    age_sessions(database_url, device.account_id, 366)

    assert get_error(device.send_request("GET", "/sync")) == INVALID_SESSION


def test_use_renews_a_session(device, database_url):
    age_sessions(database_url, device.account_id, 364)
    device.pull_page()
    age_sessions(database_url, device.account_id, 364)

    assert device.send_request("GET", "/sync").status_code == 200


def test_account_deletion_revokes_every_session(device, second_device):
    assert device.send_request("DELETE", "/account").status_code == 204

    assert get_error(device.send_request("GET", "/sync")) == INVALID_SESSION
    assert get_error(second_device.send_request("GET", "/sync")) == INVALID_SESSION


def test_account_deletion_removes_rows_and_files(client, device, list_files):
    device.push_rows(records=[build_record()], visits=[build_visit()])
    device.add_photo()

    device.send_request("DELETE", "/account")

    assert Device(client, device.subject).pull_rows() == []
    assert list_files(device) == []


def test_account_deletion_keeps_other_accounts(device, other_account):
    photo = other_account.add_photo()

    device.send_request("DELETE", "/account")

    assert other_account.download_photo(photo).status_code == 200


def test_sign_in_after_deletion_keeps_the_account_id(client, device):
    device.send_request("DELETE", "/account")

    assert Device(client, device.subject).account_id == device.account_id


def test_sign_in_after_deletion_starts_a_new_backup(client, device):
    deleted_backup_id = device.pull_page()["backupId"]

    device.send_request("DELETE", "/account")

    assert Device(client, device.subject).pull_page()["backupId"] != deleted_backup_id
