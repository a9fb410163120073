import time

import httpx
import jwt
import pytest

from app.auth import public_keys
from app.auth.schemas import Provider
from app.main import create_app
from dev.identity import LocalIssuer, build_claims
from tests.support.device import NONCE, NONCE_CLAIM, get_error
from tests.support.servers import serve_app

INVALID_ID_TOKEN = (401, "invalidIdToken")
PROVIDER_UNAVAILABLE = (503, "identityProviderUnavailable")


class KeyServer:
    """The platform's key endpoint, with a clock that the key cache reads."""

    def __init__(self):
        self.issuer = LocalIssuer()
        self.handle_request = self.issuer.serve_keys
        self.requested_urls = []
        self.now = 0

    def serve_request(self, request):
        self.requested_urls.append(str(request.url))
        response = self.handle_request(request)
        response.headers["Cache-Control"] = "public, max-age=600"
        return response


@pytest.fixture
def key_server(monkeypatch):
    key_server = KeyServer()
    monkeypatch.setattr(public_keys, "monotonic", lambda: key_server.now)
    return key_server


@pytest.fixture
def sign_in(settings, key_server):
    with serve_app(create_app(settings, httpx.MockTransport(key_server.serve_request))) as client:

        def post_token(id_token, provider="apple"):
            body = {"provider": provider, "idToken": id_token, "nonce": NONCE}
            return client.post("/sessions", json=body)

        yield post_token


def sign_token(issuer, provider=Provider.APPLE, **overrides):
    claims = {**build_claims(provider, "subject", NONCE_CLAIM), **overrides}
    return issuer.sign_claims({name: value for name, value in claims.items() if value is not None})


def raise_timeout(request):
    raise httpx.ConnectTimeout("timed out", request=request)


@pytest.mark.parametrize(
    ("provider", "issuer", "keys_url"),
    [
        ("apple", "https://appleid.apple.com", "https://appleid.apple.com/auth/keys"),
        ("google", "https://accounts.google.com", "https://www.googleapis.com/oauth2/v3/certs"),
        ("google", "accounts.google.com", "https://www.googleapis.com/oauth2/v3/certs"),
    ],
)
def test_token_is_verified_with_the_platforms_keys(sign_in, key_server, provider, issuer, keys_url):
    response = sign_in(sign_token(key_server.issuer, iss=issuer), provider)

    assert response.status_code == 200
    assert key_server.requested_urls == [keys_url]


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"exp": int(time.time()) - 60}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"aud": "com.example.other"}, id="wrong audience"),
        pytest.param({"iss": "https://accounts.google.com"}, id="wrong issuer"),
        pytest.param({"nonce": "0" * 64}, id="wrong nonce"),
        pytest.param({"nonce": NONCE}, id="unhashed nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"sub": None}, id="no subject"),
    ],
)
def test_invalid_claim_is_refused(sign_in, key_server, overrides):
    assert get_error(sign_in(sign_token(key_server.issuer, **overrides))) == INVALID_ID_TOKEN


def test_unsigned_token_is_refused(sign_in, key_server):
    claims = build_claims(Provider.APPLE, "subject", NONCE_CLAIM)
    id_token = jwt.encode(claims, None, algorithm="none", headers={"kid": key_server.issuer.key_id})

    assert get_error(sign_in(id_token)) == INVALID_ID_TOKEN


def test_token_signed_with_another_key_is_refused(sign_in, key_server):
    other_issuer = LocalIssuer()
    other_issuer.key_id = key_server.issuer.key_id

    assert get_error(sign_in(sign_token(other_issuer))) == INVALID_ID_TOKEN


@pytest.mark.parametrize("id_token", ["token", "a.b.c", "トークン", "e30.e30."])
def test_malformed_token_is_refused(sign_in, id_token):
    assert get_error(sign_in(id_token)) == INVALID_ID_TOKEN


def test_keys_are_cached_for_their_max_age(sign_in, key_server):
    fetch_counts = []
    for key_server.now in (0, 599, 601):
        sign_in(sign_token(key_server.issuer))
        fetch_counts.append(len(key_server.requested_urls))

    assert fetch_counts == [1, 1, 2]


def test_rotated_key_is_fetched_before_the_cache_expires(sign_in, key_server):
    sign_in(sign_token(key_server.issuer))
    new_issuer = LocalIssuer()
    key_server.handle_request = new_issuer.serve_keys
    key_server.now = 60

    assert sign_in(sign_token(new_issuer)).status_code == 200


def test_unknown_key_ids_cause_one_fetch_per_interval(sign_in, key_server):
    id_token = sign_token(LocalIssuer())

    errors = [get_error(sign_in(id_token)) for _ in range(3)]

    assert errors == [INVALID_ID_TOKEN] * 3
    assert len(key_server.requested_urls) == 1


@pytest.mark.parametrize(
    "handle_request",
    [
        pytest.param(raise_timeout, id="timeout"),
        pytest.param(lambda _: httpx.Response(500), id="server error"),
        pytest.param(lambda _: httpx.Response(200, text="<html>"), id="not JSON"),
        pytest.param(lambda _: httpx.Response(200, json={"keys": []}), id="no keys"),
    ],
)
def test_failed_key_fetch_is_503(sign_in, key_server, handle_request):
    key_server.handle_request = handle_request

    assert get_error(sign_in(sign_token(key_server.issuer))) == PROVIDER_UNAVAILABLE


def test_sign_in_recovers_after_a_failed_key_fetch(sign_in, key_server):
    key_server.handle_request = raise_timeout
    sign_in(sign_token(key_server.issuer))
    key_server.handle_request = key_server.issuer.serve_keys
    key_server.now = 60

    assert sign_in(sign_token(key_server.issuer)).status_code == 200


def test_unconfigured_provider_is_refused(settings, key_server):
    apple_settings = settings.model_copy(update={"google_client_id": None})
    id_token = sign_token(key_server.issuer, Provider.GOOGLE)

    with serve_app(
        create_app(apple_settings, httpx.MockTransport(key_server.serve_request))
    ) as client:
        body = {"provider": "google", "idToken": id_token, "nonce": NONCE}
        response = client.post("/sessions", json=body)

    assert get_error(response) == (400, "providerNotConfigured")
