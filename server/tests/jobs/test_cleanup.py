import os

import pytest

from app.events.counters import get_current_day
from tests.support.sql import age_sessions


@pytest.fixture
def advance_days(execute_sql):
    def age_orphan_rows(day_count):
        execute_sql(
            "UPDATE orphan_files SET detected_at = detected_at - make_interval(days => $1)",
            day_count,
        )

    return age_orphan_rows


@pytest.fixture
def orphan(device, execute_sql):
    """A photo whose file is stored and whose row is lost, as after a database restore."""
    photo = device.add_photo()
    execute_sql("DELETE FROM photos WHERE id = $1", photo["id"])
    return photo


def test_only_expired_sessions_are_deleted(
    run_task, device, other_account, database_url, execute_sql
):
    account_ids = [device.account_id, other_account.account_id]
    age_sessions(database_url, device.account_id, 366)
    age_sessions(database_url, other_account.account_id, 364)

    run_task("delete_expired_sessions")

    rows = execute_sql(
        "SELECT account_id::text FROM sessions WHERE account_id = ANY($1)", account_ids
    )
    assert rows == [(other_account.account_id,)]


@pytest.mark.usefixtures("empty_counters")
def test_only_counters_older_than_13_months_are_deleted(run_task, execute_sql):
    execute_sql(
        "INSERT INTO event_counters VALUES"
        " ($1::date - interval '13 months', 'crash', 'records', 1),"
        " ($1::date - interval '13 months 1 day', 'crash', 'search', 1)",
        get_current_day(),
    )

    run_task("delete_old_counters")

    assert execute_sql("SELECT screen FROM event_counters") == [("records",)]


@pytest.mark.usefixtures("orphan")
def test_file_without_a_row_for_a_week_is_deleted(run_task, device, list_files, advance_days):
    live_photo = device.add_photo()
    run_task("delete_orphan_files")
    advance_days(7)

    run_task("delete_orphan_files")

    assert list_files(device) == [f"{live_photo['id']}.jpg"]


def test_old_file_is_kept_for_a_week_after_losing_its_row(
    run_task, device, orphan, settings, advance_days
):
    path = settings.photo_directory / device.account_id / f"{orphan['id']}.jpg"
    os.utime(path, (0, 0))
    run_task("delete_orphan_files")
    advance_days(6)

    run_task("delete_orphan_files")

    assert path.exists()


def test_file_whose_row_returned_is_kept(run_task, device, orphan, advance_days):
    run_task("delete_orphan_files")
    device.push_rows(photos=[orphan])
    advance_days(7)

    run_task("delete_orphan_files")

    assert device.download_photo(orphan).status_code == 200


@pytest.mark.usefixtures("orphan")
def test_account_deletion_removes_its_orphan_rows(run_task, device, execute_sql):
    run_task("delete_orphan_files")

    device.send_request("DELETE", "/account")

    assert execute_sql("SELECT FROM orphan_files WHERE account_id = $1", device.account_id) == []


def test_only_old_partial_files_are_deleted(run_task, device, settings, list_files):
    directory = settings.photo_directory / device.account_id
    directory.mkdir()
    for name in ("old.partial", "new.partial", "unrelated.txt"):
        (directory / name).touch()
    os.utime(directory / "old.partial", (0, 0))

    run_task("delete_orphan_files")

    assert list_files(device) == ["new.partial", "unrelated.txt"]
