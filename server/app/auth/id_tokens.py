"""Verifies the ID tokens of Sign in with Apple and Sign in with Google."""

import hashlib
from collections.abc import Mapping
from dataclasses import dataclass

import httpx
import jwt

from app.auth.public_keys import PublicKeyCache
from app.auth.schemas import Provider
from app.errors import ApiError, ErrorCode

CLOCK_LEEWAY_SECONDS = 30


@dataclass(frozen=True)
class Platform:
    issuers: tuple[str, ...]
    keys_url: str


PLATFORMS = {
    Provider.APPLE: Platform(
        issuers=("https://appleid.apple.com",),
        keys_url="https://appleid.apple.com/auth/keys",
    ),
    Provider.GOOGLE: Platform(
        issuers=("https://accounts.google.com", "accounts.google.com"),
        keys_url="https://www.googleapis.com/oauth2/v3/certs",
    ),
}


class IdTokenVerifier:
    def __init__(self, client_ids: Mapping[Provider, str], http_client: httpx.AsyncClient) -> None:
        self._client_ids = client_ids
        self._key_caches = {
            provider: PublicKeyCache(PLATFORMS[provider].keys_url, http_client)
            for provider in client_ids
        }

    async def verify_token(self, provider: Provider, id_token: str, nonce: str) -> str:
        """Return the subject of `id_token`, or raise `ApiError`."""
        if provider not in self._client_ids:
            raise ApiError(
                ErrorCode.PROVIDER_NOT_CONFIGURED, "This server has no client ID for provider."
            )
        try:
            key_id = jwt.get_unverified_header(id_token).get("kid")
            key = await self._key_caches[provider].find_key(key_id) if key_id else None
            if key is None:
                raise ApiError(ErrorCode.INVALID_ID_TOKEN, "idToken names no known signing key.")
            claims = jwt.decode(
                id_token,
                key,
                algorithms=["RS256"],
                audience=self._client_ids[provider],
                issuer=PLATFORMS[provider].issuers,
                leeway=CLOCK_LEEWAY_SECONDS,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWTError as error:
            message = f"idToken failed verification: {type(error).__name__}."
            raise ApiError(ErrorCode.INVALID_ID_TOKEN, message) from error
        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise ApiError(ErrorCode.INVALID_ID_TOKEN, "idToken was not issued for nonce.")
        return str(claims["sub"])
