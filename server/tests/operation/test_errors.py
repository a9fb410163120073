import pytest

from app.sync import routes as sync_routes
from tests.support.device import get_error
from tests.support.rows import build_visit

PRIVATE_TEXT = "private-text"


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("", id="empty"),
        pytest.param('{"records": [', id="truncated"),
        pytest.param(b'{"records": "\xff"}', id="invalid UTF-8"),
        pytest.param("[" * 200_000 + "]" * 200_000, id="deeply nested"),
        pytest.param('{"records": [], "visits": [], "\\ud800": 1}', id="lone surrogate in a key"),
        pytest.param(
            '{"idToken": "\\ud800", "provider": "apple", "nonce": "\\ud800"}', id="in text"
        ),
        pytest.param('{"records": [], "records": NaN}', id="duplicate JSON key"),
        pytest.param('{"events": ' + "9" * 5000 + "}", id="huge integer"),
    ],
)
@pytest.mark.parametrize(
    ("method", "path"), [("PUT", "/sync"), ("POST", "/sessions"), ("POST", "/events")]
)
def test_malformed_body_is_a_client_error(device, method, path, body):
    headers = {"Content-Type": "application/json"}

    response = device.send_request(method, path, content=body, headers=headers)

    assert get_error(response) in [(422, "invalidRequest"), (413, "bodyTooLarge")]


@pytest.mark.parametrize("field", ["id", "shrineId", "date", "precision", "note", PRIVATE_TEXT])
def test_error_does_not_echo_the_input(device, field):
    response = device.try_push_rows(visits=[build_visit(**{field: PRIVATE_TEXT * 100})])

    assert response.status_code == 422
    assert PRIVATE_TEXT not in response.text


def test_error_names_the_invalid_field(device):
    response = device.try_push_rows(visits=[build_visit(), build_visit(date="0599-12-31")])

    assert response.json() == {
        "error": {
            "code": "invalidRequest",
            "message": "body.visits.1.date: date must not be before the year 600",
        }
    }


def test_unknown_path_is_not_found(client):
    assert get_error(client.get("/shrines")) == (404, "notFound")


def test_unsupported_method_is_method_not_allowed(client):
    assert get_error(client.get("/events")) == (405, "methodNotAllowed")


def test_unexpected_exception_is_internal_error(device, monkeypatch):
    async def raise_error(*_arguments):
        raise RuntimeError(PRIVATE_TEXT)

    monkeypatch.setattr(sync_routes, "read_changes", raise_error)

    response = device.send_request("GET", "/sync", headers={"Connection": "close"})

    assert get_error(response) == (500, "internalError")
    assert PRIVATE_TEXT not in response.text
