import pytest
from click.testing import CliRunner

from app.cli import cli
from app.config import WorkerSettings, load_settings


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


def test_serve_requires_a_writable_photo_directory(run_command, monkeypatch):
    # A file mode would not stop root.
    monkeypatch.setattr("os.access", lambda _path, _mode: False)

    assert "PHOTO_DIRECTORY: Directory is not writable" in run_command("serve").output
