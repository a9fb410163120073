"""Maps every exception to an `ErrorResponse`. No message contains the request's input."""

import errno
import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Response
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from starlette.exceptions import HTTPException

from app.database import DatabaseUnavailableError
from app.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorDetail, ErrorResponse

logger = logging.getLogger(__name__)

BODY_TOO_LARGE = ApiError(ErrorCode.BODY_TOO_LARGE, "The request body exceeds the size limit.")


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(error=ErrorDetail(code=error.code, message=error.message))
    return Response(
        body.model_dump_json(),
        status_code=STATUS_BY_CODE[error.code],
        headers=error.headers,
        media_type="application/json",
    )


def describe_validation_error(detail: Mapping[str, Any]) -> str:
    # The location of an unknown field ends with that field's name, which is input.
    location = detail["loc"][:-1] if detail["type"] == "extra_forbidden" else detail["loc"]
    return f"{'.'.join(map(str, location))}: {detail['msg'].removeprefix('Value error, ')}"


def is_disk_full(error: BaseException | None) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)


def convert_exception(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return ApiError(ErrorCode.INVALID_REQUEST, describe_validation_error(error.errors()[0]))
        case DatabaseUnavailableError():
            logger.warning("The database is unavailable: %s", type(error.__cause__).__name__)
            return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")
        # FastAPI wraps a failure to spool an upload in an HTTPException.
        case _ if is_disk_full(error) or is_disk_full(error.__cause__):
            logger.error("No disk space is left for photo files.")
            return ApiError(ErrorCode.STORAGE_FULL, "The server has no space left for the file.")
        case HTTPException(status_code=404):
            return ApiError(ErrorCode.NOT_FOUND, "No route has this path.")
        case HTTPException(status_code=405):
            message = "The route does not support this method."
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, message, dict(error.headers or {}))
        case HTTPException(status_code=413):
            return BODY_TOO_LARGE
        case HTTPException(status_code=400):
            return ApiError(ErrorCode.INVALID_REQUEST, "The request body cannot be parsed.")
        case _:
            logger.error("Unhandled exception", exc_info=error)
            return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request.")


async def handle_exception(_connection: HTTPConnection, error: Exception) -> Response:
    return build_error_response(convert_exception(error))


def register_error_handlers(api: FastAPI) -> None:
    for exception_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        DatabaseUnavailableError,
        OSError,
        Exception,
    ):
        api.add_exception_handler(exception_class, handle_exception)
