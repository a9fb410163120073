"""The closed set of error codes, and the one body that every error response has."""

from collections import defaultdict
from enum import StrEnum
from typing import Any

from app.schemas import ResponseModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    PROVIDER_NOT_CONFIGURED = "providerNotConfigured"
    INVALID_ID_TOKEN = "invalidIdToken"
    INVALID_SESSION = "invalidSession"
    NOT_FOUND = "notFound"
    PHOTO_NOT_FOUND = "photoNotFound"
    PHOTO_FILE_MISSING = "photoFileMissing"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    RECORD_LIMIT_EXCEEDED = "recordLimitExceeded"
    VISIT_LIMIT_EXCEEDED = "visitLimitExceeded"
    PHOTO_LIMIT_EXCEEDED = "photoLimitExceeded"
    BODY_TOO_LARGE = "bodyTooLarge"
    INVALID_PHOTO = "invalidPhoto"
    RATE_LIMITED = "rateLimited"
    INTERNAL_ERROR = "internalError"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    IDENTITY_PROVIDER_UNAVAILABLE = "identityProviderUnavailable"
    STORAGE_FULL = "storageFull"


STATUS_BY_CODE = {
    ErrorCode.PROVIDER_NOT_CONFIGURED: 400,
    ErrorCode.INVALID_ID_TOKEN: 401,
    ErrorCode.INVALID_SESSION: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.PHOTO_NOT_FOUND: 404,
    ErrorCode.PHOTO_FILE_MISSING: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.RECORD_LIMIT_EXCEEDED: 409,
    ErrorCode.VISIT_LIMIT_EXCEEDED: 409,
    ErrorCode.PHOTO_LIMIT_EXCEEDED: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.INVALID_PHOTO: 415,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE: 503,
    ErrorCode.STORAGE_FULL: 507,
}


class ErrorDetail(ResponseModel):
    code: ErrorCode
    message: str


class ErrorResponse(ResponseModel):
    error: ErrorDetail


class ApiError(Exception):
    """An expected failure. `message` goes to the client and must not contain its input."""

    def __init__(
        self, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with `codes`."""
    codes_by_status: dict[int, list[ErrorCode]] = defaultdict(list)
    for code in codes:
        codes_by_status[STATUS_BY_CODE[code]].append(code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(error_codes)}
        for status, error_codes in sorted(codes_by_status.items())
    }
