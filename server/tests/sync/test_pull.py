from concurrent.futures import ThreadPoolExecutor

import pytest

from app.sync import pull
from tests.support.device import TABLES, get_error
from tests.support.rows import LATER, build_photo, build_record, build_visit


def pull_pages(device, since=None):
    pages = [device.pull_page(since)]
    while pages[-1]["hasMore"]:
        pages.append(device.pull_page(pages[-1]["cursor"]))
    return pages


def test_new_account_has_an_empty_page_with_a_cursor(device):
    page = device.pull_page()

    assert [page[table] for table in TABLES] == [[], [], []]
    assert page["hasMore"] is False
    assert device.pull_page(page["cursor"]) == page


def test_pull_returns_only_rows_changed_after_the_cursor(device):
    device.push_rows(visits=[build_visit()])
    cursor = device.pull_page()["cursor"]
    new_visit = build_visit()
    device.push_rows(visits=[new_visit])

    assert device.pull_rows(cursor) == [new_visit]


def test_late_upload_of_an_earlier_edit_is_pulled(device, second_device):
    second_device.push_rows(visits=[build_visit(updatedAt=LATER)])
    cursor = second_device.pull_page()["cursor"]
    offline_edit = build_visit(updatedAt="2020-01-01T00:00:00.000Z")

    device.push_rows(visits=[offline_edit])

    assert second_device.pull_rows(cursor) == [offline_edit]


def test_rows_are_pulled_after_the_database_clock_moved_back(device, execute_sql):
    execute_sql(
        "UPDATE accounts SET last_changed_at = now() + interval '1 hour' WHERE id = $1",
        device.account_id,
    )
    cursor = device.pull_page()["cursor"]

    device.push_rows(records=[build_record()])

    assert device.pull_rows(cursor) == [build_record()]


def test_one_page_limit_covers_all_tables(device, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 4)
    batches = [
        {
            "records": [build_record(shrineId=f"shrine-{index}")],
            "visits": [build_visit()],
            "photos": [build_photo()],
        }
        for index in range(3)
    ]
    for batch in batches:
        device.push_rows(**batch)

    pages = pull_pages(device)

    assert [sum(len(page[table]) for table in TABLES) for page in pages] == [4, 4, 1]
    for table in TABLES:
        assert [row for page in pages for row in page[table]] == [
            row for batch in batches for row in batch[table]
        ]


def test_large_backup_arrives_in_full_pages(device):
    visits = [build_visit() for _ in range(4_000)]
    for start in range(0, len(visits), 500):
        device.push_rows(visits=visits[start : start + 500])

    pages = pull_pages(device)

    assert [page["visits"] for page in pages] == [visits[:2_000], visits[2_000:]]


def test_concurrent_writers_never_make_a_paging_reader_miss_a_row(device, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 7)

    def write_rows(writer_index):
        shared_visit = build_visit()
        expected_rows = []
        for version in range(25):
            shared_visit["updatedAt"] = f"2027-01-01T10:00:00.{version:03}Z"
            record = build_record(shrineId=f"shrine-{writer_index}-{version}")
            visit, photo = build_visit(), build_photo()
            device.push_rows(records=[record], photos=[photo])
            device.push_rows(visits=[visit, shared_visit])
            expected_rows += [record, visit, photo]
        return [*expected_rows, shared_visit]

    def get_key(row):
        return row.get("id", row["shrineId"])

    pulled_rows, cursor, is_last_pull = {}, None, False
    with ThreadPoolExecutor(6) as executor:
        writers = [executor.submit(write_rows, index) for index in range(6)]
        while not is_last_pull:
            is_last_pull = all(writer.done() for writer in writers)
            for page in pull_pages(device, cursor):
                pulled_rows |= {get_key(row): row for table in TABLES for row in page[table]}
                cursor = page["cursor"]

    assert pulled_rows == {get_key(row): row for writer in writers for row in writer.result()}


@pytest.mark.parametrize(
    ("since", "expected_count"),
    [("0001-01-01T00:00:00+14:00", 1), ("9999-12-31T23:59:59-14:00", 0)],
)
def test_since_may_be_any_instant(device, since, expected_count):
    device.push_rows(records=[build_record()])

    assert len(device.pull_rows(since)) == expected_count


@pytest.mark.parametrize("since", ["yesterday", "2027-01-01T00:00:00", "\0"])
def test_malformed_since_is_refused(device, since):
    response = device.send_request("GET", "/sync", params={"since": since})

    assert get_error(response) == (422, "invalidRequest")
