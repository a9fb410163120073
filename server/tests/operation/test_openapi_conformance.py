"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.databases import SERVER_DIRECTORY
from tests.support.rows import build_photo, build_record, build_visit

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def device(device):
    device.push_rows(records=[build_record()], visits=[build_visit()], photos=[build_photo()])
    return device


@schema.parametrize()
@settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_responses_conform_to_openapi(case, device):
    case.call_and_validate(
        base_url=str(device.client.base_url),
        headers={"Authorization": f"Bearer {device.token}"},
        checks=CHECKS,
    )
