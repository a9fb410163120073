from concurrent.futures import ThreadPoolExecutor

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.device import Device, get_error
from tests.support.rows import EARLIER, LATER, build_photo, build_record, build_visit

FLAGS = ("visited", "seal", "wanted")
TIMESTAMPS = st.sampled_from([EARLIER, LATER, "2099-01-01T00:00:00.000Z"])
RECORDS = st.builds(
    build_record,
    **dict.fromkeys(FLAGS, st.booleans()),
    updatedAt=TIMESTAMPS,
    flagUpdatedAt=st.fixed_dictionaries(dict.fromkeys(FLAGS, st.none() | TIMESTAMPS)),
)


def test_account_never_reads_another_accounts_rows(device, other_account):
    device.push_rows(records=[build_record()], visits=[build_visit()], photos=[build_photo()])
    other_account.push_rows(records=[build_record(shrineId="katori")])

    assert other_account.pull_rows() == [build_record(shrineId="katori")]


def test_same_keys_in_another_account_overwrite_nothing(device, other_account):
    record, visit, photo = build_record(), build_visit(), build_photo()
    device.push_rows(records=[record], visits=[visit], photos=[photo])

    other_account.push_rows(
        records=[build_record(wanted=True, updatedAt=LATER)],
        visits=[{**visit, "note": "別の人", "updatedAt": LATER}],
        photos=[{**photo, "deleted": True}],
    )

    assert device.pull_rows() == [record, visit, photo]


def test_concurrent_writes_of_every_kind_all_succeed_and_are_counted(client, device, execute_sql):
    def write_rows(_index):
        writer = Device(client, device.subject)
        for _ in range(10):
            writer.push_rows(visits=[build_visit()])
            writer.push_rows(records=[build_record()], visits=[build_visit()])
            writer.add_photo()

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(write_rows, range(8)))

    assert len(device.pull_rows()) == 1 + 160 + 80
    assert execute_sql(
        "SELECT record_count, visit_count, photo_count, live_photo_count"
        " FROM accounts WHERE id = $1",
        device.account_id,
    ) == [(1, 160, 80, 80)]


def test_tombstone_loses_its_date_and_note(device):
    visit = build_visit(note="消したメモ", deleted=True)

    device.push_rows(visits=[visit])

    del visit["date"], visit["note"]
    assert device.pull_rows() == [{**visit, "precision": "unknown"}]


def test_winner_is_pulled_again_after_a_push_that_lost(device):
    record, visit, photo = build_record(), build_visit(), build_photo(deleted=True)
    device.push_rows(records=[record], visits=[visit], photos=[photo])
    cursor = device.pull_page()["cursor"]

    device.push_rows(
        records=[{**record, "visited": False}],
        visits=[{**visit, "note": "同じ時刻の別の編集"}],
        photos=[{**photo, "deleted": False, "updatedAt": LATER}],
    )

    assert device.pull_rows(cursor) == [record, visit, photo]


def test_repeated_push_does_not_move_the_cursor(device):
    batch = {"records": [build_record()], "visits": [build_visit()], "photos": [build_photo()]}
    device.push_rows(**batch)
    page = device.pull_page()

    device.push_rows(**batch)

    assert device.pull_page() == page


def test_empty_push_does_not_move_the_cursor(device):
    page = device.pull_page()

    device.push_rows()

    assert device.pull_page() == page


def test_one_invalid_row_refuses_the_whole_batch(device):
    response = device.try_push_rows(
        records=[build_record()], visits=[build_visit(date="2019-02-30")]
    )

    assert get_error(response) == (422, "invalidRequest")
    assert device.pull_rows() == []


def test_timestamp_before_the_year_600_is_refused(device):
    response = device.try_push_rows(visits=[build_visit(createdAt="0599-12-31T23:59:59.999Z")])

    assert get_error(response) == (422, "invalidRequest")


@settings(max_examples=30, derandomize=True, deadline=None, database=None)
@given(records=st.lists(RECORDS, min_size=2, max_size=4), data=st.data())
def test_record_merge_is_independent_of_push_order(client, records, data):
    first_account, second_account = Device(client), Device(client)

    for record in records:
        first_account.push_rows(records=[record])
    for record in data.draw(st.permutations(records)):
        second_account.push_rows(records=[record])

    assert first_account.pull_rows() == second_account.pull_rows()


@settings(max_examples=50, derandomize=True, deadline=None, database=None)
@given(note=st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=500))
def test_any_storable_note_returns_unchanged(client, note):
    device = Device(client)

    device.push_rows(visits=[build_visit(note=note)])

    assert device.pull_page()["visits"][0]["note"] == note
