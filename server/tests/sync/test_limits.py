import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.device import get_error
from tests.support.rows import LATER, build_photo, build_record, build_visit

INVALID_REQUEST = (422, "invalidRequest")
MAX_PUSH_BYTES = 2 * 1024 * 1024


def build_records(start, stop):
    return [build_record(shrineId=f"shrine-{index}") for index in range(start, stop)]


def add_records(device, count):
    device.push_rows(records=build_records(0, 500))
    device.push_rows(records=build_records(500, count))


def reach_live_photo_limit(device):
    for _ in range(2):
        device.push_rows(photos=[build_photo() for _ in range(500)])


@pytest.mark.parametrize("character", ["𠮷", "\x01"], ids=["4 bytes in JSON", "6 bytes in JSON"])
def test_500_rows_with_the_longest_notes_are_accepted(device, character):
    rows = {"records": [], "visits": [build_visit(note=character * 500) for _ in range(500)]}

    response = device.push_text(json.dumps(rows, ensure_ascii=False))

    assert response.status_code == 204


def test_501_rows_across_tables_are_refused(device):
    response = device.try_push_rows(records=build_records(0, 500), visits=[build_visit()])

    assert get_error(response) == INVALID_REQUEST


def test_body_at_the_size_limit_is_accepted(device):
    assert device.push_text('{"records":[],"visits":[]}'.ljust(MAX_PUSH_BYTES)).status_code == 204


def test_oversized_body_is_refused(device):
    assert get_error(device.push_text(" " * (MAX_PUSH_BYTES + 1))) == (413, "bodyTooLarge")


def test_oversized_chunked_body_is_refused(device):
    chunks = (b" " * 65_536 for _ in range(33))

    assert get_error(device.push_text(chunks)) == (413, "bodyTooLarge")


@pytest.mark.parametrize(
    ("table", "row"),
    [("records", build_record()), ("visits", build_visit()), ("photos", build_photo())],
)
def test_duplicate_key_is_refused(device, table, row):
    assert get_error(device.try_push_rows(**{table: [row, row]})) == INVALID_REQUEST


def test_record_limit_refuses_the_whole_batch(device):
    add_records(device, 1_000)
    cursor = device.pull_page()["cursor"]

    response = device.try_push_rows(records=[build_record()], visits=[build_visit()])

    assert get_error(response) == (409, "recordLimitExceeded")
    assert device.pull_rows(cursor) == []


def test_update_is_accepted_at_the_record_limit(device):
    add_records(device, 1_000)

    response = device.try_push_rows(records=[build_record(shrineId="shrine-0", updatedAt=LATER)])

    assert response.status_code == 204


def test_concurrent_pushes_cannot_pass_a_limit(device):
    add_records(device, 999)

    with ThreadPoolExecutor(5) as executor:
        responses = executor.map(
            lambda record: device.try_push_rows(records=[record]), build_records(1_000, 1_005)
        )

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409, 409]


def test_visit_limit_counts_tombstones(device, execute_sql):
    execute_sql("UPDATE accounts SET visit_count = 49998 WHERE id = $1", device.account_id)
    device.push_rows(visits=[build_visit(), build_visit(deleted=True)])

    assert get_error(device.try_push_rows(visits=[build_visit()])) == (409, "visitLimitExceeded")


def test_visit_limit_rolls_back_the_records_of_the_batch(device, execute_sql):
    execute_sql("UPDATE accounts SET visit_count = 50000 WHERE id = $1", device.account_id)

    response = device.try_push_rows(records=[build_record()], visits=[build_visit()])

    assert response.status_code == 409
    assert device.pull_rows() == []


def test_photo_limit_refuses_a_new_live_photo(device):
    reach_live_photo_limit(device)

    assert get_error(device.try_push_rows(photos=[build_photo()])) == (409, "photoLimitExceeded")


def test_tombstone_does_not_count_as_a_live_photo(device):
    reach_live_photo_limit(device)
    tombstone = {**device.pull_page()["photos"][0], "deleted": True}

    assert device.try_push_rows(photos=[build_photo(), tombstone]).status_code == 204


def test_photo_tombstones_are_bounded(device, execute_sql):
    execute_sql("UPDATE accounts SET photo_count = 49999 WHERE id = $1", device.account_id)
    device.push_rows(photos=[build_photo(deleted=True)])

    response = device.try_push_rows(photos=[build_photo(deleted=True)])

    assert get_error(response) == (409, "photoLimitExceeded")
