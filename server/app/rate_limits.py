import math
import time

from fastapi import Request
from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from app.errors import ApiError, ErrorCode


class AddressRateLimiter:
    """Limits the requests of each client address. The counts stay in this process's memory."""

    def __init__(self, requests_per_minute: int) -> None:
        self._limit = RateLimitItemPerMinute(requests_per_minute)
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def count_request(self, request: Request) -> None:
        address = request.client.host if request.client else ""
        if await self._limiter.hit(self._limit, address):
            return
        window = await self._limiter.get_window_stats(self._limit, address)
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"More than {self._limit.amount} requests in one minute from this address.",
            headers={"Retry-After": str(max(1, math.ceil(window.reset_time - time.time())))},
        )
