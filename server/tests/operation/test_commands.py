import json

import pytest
from click.testing import CliRunner

from app.cli import cli
from dev import databases
from tests.support.device import Device, get_error
from tests.support.rows import build_image, build_record


@pytest.mark.usefixtures("empty_environment")
def test_committed_openapi_document_is_current():
    committed_document = json.loads((databases.SERVER_DIRECTORY / "openapi.json").read_bytes())

    assert json.loads(CliRunner().invoke(cli, ["openapi"]).stdout) == committed_document


@pytest.mark.usefixtures("empty_counters")
def test_report_sums_the_requested_days(run_command, execute_sql):
    execute_sql(
        "INSERT INTO event_counters VALUES ('2027-01-01', 'crash', 'search', 1),"
        " ('2027-01-02', 'crash', 'search', 2), ('2027-01-03', 'crash', 'search', 4)"
    )

    output = run_command("report", "--day", "2027-01-03", "--days", "2").output

    assert output.splitlines() == [
        "Ichinomichi usage, 2027-01-02 to 2027-01-03 JST (crashes: 6, screen views: 0)",
        "",
        "Crashes: 6",
        "  search                     6",
        "",
        "Screen views: 0",
    ]


def test_after_restore_revokes_every_session(run_command, device):
    run_command("after-restore", "--yes")

    assert get_error(device.send_request("GET", "/sync")) == (401, "invalidSession")


def test_after_restore_changes_the_backup_id(run_command, client, device):
    previous_backup_id = device.pull_page()["backupId"]

    run_command("after-restore", "--yes")

    assert Device(client, device.subject).pull_page()["backupId"] != previous_backup_id


def test_after_restore_keeps_the_rows(run_command, client, device):
    device.push_rows(records=[build_record()])

    run_command("after-restore", "--yes")

    assert Device(client, device.subject).pull_rows() == [build_record()]


def test_photo_lost_in_a_restore_can_be_uploaded_again(
    run_command, client, device, settings, execute_sql
):
    photo = device.add_photo()
    execute_sql("DELETE FROM accounts WHERE id = $1", device.account_id)
    (settings.photo_directory / device.account_id / f"{photo['id']}.jpg").unlink()
    run_command("after-restore", "--yes")
    returning_device = Device(client, device.subject)

    returning_device.push_rows(photos=[photo])
    returning_device.upload_photo(photo, build_image())

    assert returning_device.download_photo(photo).content == build_image()


def test_delete_accounts_removes_rows_and_files(run_command, client, device, list_files):
    device.add_photo()

    run_command("delete-accounts", device.account_id)

    assert Device(client, device.subject).pull_rows() == []
    assert list_files(device) == []
