import pytest
from click.testing import CliRunner

from app.cli import cli
from app.config import ServerSettings, WorkerSettings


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
