from functools import partial

import pytest

from app.database import CONNECT_ERRORS
from dev import databases
from dev.application import create_dev_app, create_dev_settings
from tests.support.device import Device
from tests.support.servers import serve_app
from tests.support.sql import run_sql


@pytest.fixture(scope="session")
def database_url():
    server_url = databases.get_database_url()
    try:
        databases.execute_statement(
            databases.replace_database_name(server_url, "postgres"), "SELECT 1"
        )
    except CONNECT_ERRORS as error:
        pytest.exit(databases.describe_connection_failure(server_url, error), returncode=1)
    with databases.create_temporary_database(server_url) as url:
        yield url


@pytest.fixture(scope="session")
def execute_sql(database_url):
    return partial(run_sql, database_url)


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return create_dev_settings(database_url, tmp_path_factory.mktemp("photos"))


@pytest.fixture(scope="session")
def client(settings):
    with serve_app(create_dev_app(settings)) as client:
        yield client


@pytest.fixture
def device(client):
    return Device(client)


@pytest.fixture
def second_device(client, device):
    """Another device of `device`'s account."""
    return Device(client, device.subject)


@pytest.fixture
def other_account(client):
    return Device(client)


@pytest.fixture
def list_files(settings):
    def list_account_files(device):
        return sorted(path.name for path in settings.photo_directory.glob(f"{device.account_id}/*"))

    return list_account_files


@pytest.fixture
def empty_counters(execute_sql):
    execute_sql("TRUNCATE event_counters, sent_reports")
