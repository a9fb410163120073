"""The merge and validation rules, against the vectors that the app's tests also use."""

import json

import pytest

from dev.databases import SERVER_DIRECTORY
from tests.support.device import get_error

VECTORS = json.loads((SERVER_DIRECTORY.parent / "test/fixtures/sync-vectors.json").read_bytes())
MERGE_GROUPS = {"records": "recordMerges", "visits": "visitMerges", "photos": "photoMerges"}
MERGES = [
    pytest.param(table, vector, id=f"{table}: {vector['name']}")
    for table, group in MERGE_GROUPS.items()
    for vector in VECTORS[group]
]


def get_name(vector):
    return vector["name"]


@pytest.mark.parametrize(("table", "vector"), MERGES)
def test_merge_gives_the_expected_row(device, table, vector):
    device.push_rows(**{table: [vector["stored"]]})

    device.push_rows(**{table: [vector["incoming"]]})

    assert device.pull_page()[table] == [vector["expected"]]


@pytest.mark.parametrize("vector", VECTORS["validRows"], ids=get_name)
def test_valid_row_is_stored_unchanged(device, vector):
    device.push_rows(**{vector["table"]: [vector["row"]]})

    [pulled_row] = device.pull_page()[vector["table"]]
    assert {field: pulled_row[field] for field in vector["row"]} == vector["row"]


@pytest.mark.parametrize("vector", VECTORS["invalidRows"], ids=get_name)
def test_invalid_row_is_refused(device, vector):
    response = device.try_push_rows(**{vector["table"]: [vector["row"]]})

    assert get_error(response) == (422, "invalidRequest")
