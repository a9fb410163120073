import asyncio
import logging
import math
import re
from time import monotonic

import httpx
from jwt import PyJWK, PyJWKSet, PyJWTError

from app.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

DEFAULT_MAX_AGE_SECONDS = 3600
MIN_FETCH_INTERVAL_SECONDS = 10


class PublicKeyCache:
    """One platform's JSON Web Key Set, fetched again when it expires or lacks a key."""

    def __init__(self, url: str, http_client: httpx.AsyncClient) -> None:
        self._url = url
        self._http_client = http_client
        self._keys: dict[str | None, PyJWK] = {}
        self._expires_at = -math.inf
        self._fetched_at = -math.inf
        self._last_fetch_failed = False
        self._fetch_lock = asyncio.Lock()

    async def find_key(self, key_id: str) -> PyJWK | None:
        """Return None if the platform has no such key. Raise `ApiError` if that is unknown."""
        if key_id in self._keys and monotonic() < self._expires_at:
            return self._keys[key_id]
        async with self._fetch_lock:
            if monotonic() - self._fetched_at >= MIN_FETCH_INTERVAL_SECONDS:
                await self._fetch_keys()
        if self._last_fetch_failed:
            raise ApiError(
                ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE,
                "The public keys of provider cannot be fetched.",
            )
        return self._keys.get(key_id)

    async def _fetch_keys(self) -> None:
        try:
            response = await self._http_client.get(self._url)
            key_set = PyJWKSet.from_dict(dict(response.raise_for_status().json()))
        except (httpx.HTTPError, PyJWTError, TypeError, ValueError) as error:
            logger.warning("Fetching %s failed: %s", self._url, type(error).__name__)
            self._last_fetch_failed = True
        else:
            max_age = re.search(r"max-age=(\d+)", response.headers.get("Cache-Control", ""))
            self._keys = {key.key_id: key for key in key_set.keys}
            self._expires_at = monotonic() + int(max_age[1] if max_age else DEFAULT_MAX_AGE_SECONDS)
            self._last_fetch_failed = False
        self._fetched_at = monotonic()
