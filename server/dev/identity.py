"""A local stand-in for Apple's and Google's token issuers."""

import time
from uuid import uuid4

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from app.auth.id_tokens import PLATFORMS
from app.auth.schemas import Provider

CLIENT_ID = "dev.ichinomichi"
TOKEN_LIFETIME_SECONDS = 600


class LocalIssuer:
    """Signs ID tokens with a key that exists only in this process."""

    def __init__(self) -> None:
        self.key_id = uuid4().hex
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def serve_keys(self, _request: httpx.Request) -> httpx.Response:
        key = RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True)
        return httpx.Response(200, json={"keys": [{**key, "kid": self.key_id, "alg": "RS256"}]})

    def sign_claims(self, claims: dict[str, object]) -> str:
        key = jwt.Key.load(self.private_key, "RS256")
        return jwt.encode(claims, key, algorithm="RS256", headers={"kid": self.key_id})


def build_claims(provider: Provider, subject: str, nonce_claim: str) -> dict[str, object]:
    now = int(time.time())
    return {
        "iss": PLATFORMS[provider].issuers[0],
        "aud": CLIENT_ID,
        "sub": subject,
        "nonce": nonce_claim,
        "iat": now,
        "exp": now + TOKEN_LIFETIME_SECONDS,
    }
