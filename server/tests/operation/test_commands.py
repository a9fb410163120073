import json

import pytest
from click.testing import CliRunner

from app.cli import cli
from app.config import ServerSettings, WorkerSettings, load_settings
from dev import databases
from tests.support.device import Device, get_error
from tests.support.rows import build_image, build_record


@pytest.fixture
def empty_environment(monkeypatch):
    for name in {*ServerSettings.model_fields, *WorkerSettings.model_fields}:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def run_command(settings, empty_environment, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("PHOTO_DIRECTORY", str(settings.photo_directory))
    # The command must not replace pytest's log handlers.
    monkeypatch.setattr("logging.config.dictConfig", lambda _config: None)
    return lambda *arguments: CliRunner().invoke(cli, arguments, catch_exceptions=False)


@pytest.mark.usefixtures("empty_environment")
def test_committed_openapi_document_is_current():
    committed_document = json.loads((databases.SERVER_DIRECTORY / "openapi.json").read_bytes())

    assert json.loads(CliRunner().invoke(cli, ["openapi"]).stdout) == committed_document


@pytest.mark.usefixtures("empty_environment")
def test_serve_names_each_missing_setting():
    result = CliRunner().invoke(cli, ["serve"])

    assert result.exit_code == 1
    assert result.output.splitlines() == [
        "Invalid settings:",
        "  DATABASE_URL: Field required",
        "  PHOTO_DIRECTORY: Field required",
    ]


def test_serve_requires_an_identity_provider(run_command):
    assert "APPLE_CLIENT_ID or GOOGLE_CLIENT_ID must be set" in run_command("serve").output


def test_invalid_setting_is_named_without_its_value(run_command, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:secret@localhost/database")

    output = run_command("serve").output

    assert "DATABASE_URL" in output
    assert "secret" not in output


@pytest.mark.usefixtures("run_command")
def test_worker_names_missing_mail_settings(monkeypatch):
    monkeypatch.setenv("BROKER_URL", "memory://")
    monkeypatch.setenv("MAIL_TO", "operator@example.com")

    with pytest.raises(SystemExit, match="MAIL_SERVER and MAIL_FROM must be set"):
        load_settings(WorkerSettings)


@pytest.mark.usefixtures("empty_counters")
def test_report_sums_the_requested_days(run_command, sql):
    sql(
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

    assert get_error(device.request("GET", "/sync")) == (401, "invalidSession")


def test_after_restore_changes_the_backup_id_and_keeps_the_rows(run_command, client, device):
    device.push(records=[build_record()])
    previous_backup_id = device.pull()["backupId"]

    run_command("after-restore", "--yes")

    page = Device(client, device.subject).pull()
    assert page["backupId"] != previous_backup_id
    assert page["records"] == [build_record()]


def test_photo_lost_in_a_restore_can_be_uploaded_again(run_command, client, device, settings, sql):
    photo = device.add_photo()
    sql("DELETE FROM accounts WHERE id = $1", device.account_id)
    (settings.photo_directory / device.account_id / f"{photo['id']}.jpg").unlink()
    run_command("after-restore", "--yes")
    returning_device = Device(client, device.subject)

    returning_device.push(photos=[photo])
    returning_device.upload(photo, build_image())

    assert returning_device.download(photo).content == build_image()


def test_delete_accounts_removes_rows_and_files(run_command, client, device, list_files):
    device.add_photo()

    run_command("delete-accounts", device.account_id)

    assert Device(client, device.subject).pull_rows() == []
    assert list_files(device) == []
