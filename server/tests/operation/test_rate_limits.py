import pytest

from dev.application import create_dev_app
from tests.support.device import get_error
from tests.support.servers import serve_app

BODIES = {
    "/events": {"events": [{"kind": "crash", "screen": "explore", "count": 1}]},
    "/sessions": {"provider": "apple", "idToken": "token", "nonce": "nonce"},
}


@pytest.fixture(params=BODIES)
def post_from_address(request, settings):
    """Post from a client address to a route that allows one request a minute."""
    path = request.param
    limits = {"event_requests_per_minute": 1, "session_requests_per_minute": 1}
    with serve_app(create_dev_app(settings.model_copy(update=limits))) as client:
        yield lambda address: client.post(
            path, json=BODIES[path], headers={"X-Forwarded-For": address}
        )


def test_request_over_the_limit_is_refused_with_retry_after(post_from_address):
    post_from_address("192.0.2.1")

    response = post_from_address("192.0.2.1")

    assert get_error(response) == (429, "rateLimited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_each_client_address_has_its_own_limit(post_from_address):
    post_from_address("192.0.2.1")

    assert post_from_address("192.0.2.2").status_code != 429
