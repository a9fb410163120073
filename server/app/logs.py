"""Logging that holds no token, note, shrine id or client address."""

import logging
import traceback
from types import TracebackType
from typing import Any

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


def format_without_messages(error: BaseException | None) -> str:
    if error is None:
        return ""
    earlier_error = error.__cause__ or (None if error.__suppress_context__ else error.__context__)
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    return "".join(
        [
            format_without_messages(earlier_error),
            *map(format_without_messages, members),
            "Traceback (most recent call last):\n",
            *traceback.format_tb(error.__traceback__),
            f"{type(error).__module__}.{type(error).__qualname__}\n",
        ]
    )


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, in which PostgreSQL and Pydantic quote row values."""

    def formatException(self, ei: ExceptionInfo) -> str:
        return format_without_messages(ei[1]).rstrip()


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO, Uvicorn logs the client address of each request and WebSocket.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"app": {"level": "INFO"}},
}
