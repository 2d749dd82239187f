"""Exceptions and their conversion to the one error shape."""

import math
from collections.abc import Mapping, Sequence
from datetime import timedelta

from flask import Flask, Response, current_app, jsonify
from limits.errors import StorageError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from repless_api.mail import MailDeliveryError
from repless_api.schemas import ErrorCode, ErrorResponse, FieldError

STATUS_BY_ERROR_CODE = {
    ErrorCode.MALFORMED_REQUEST: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.DISPLAY_NAME_TAKEN: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}

# The statuses that Flask and Werkzeug raise themselves.
ERROR_CODE_BY_FRAMEWORK_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    500: ErrorCode.INTERNAL_ERROR,
}

DEPENDENCY_ERRORS = (MailDeliveryError, OperationalError, PoolTimeoutError, StorageError)


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        fields: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, fields=list(fields))
        self.headers = headers or {}


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED,
            "The Bearer token is missing, invalid, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )


class RateLimitError(ApiError):
    def __init__(self, retry_after: timedelta) -> None:
        retry_after_sec = max(1, math.ceil(retry_after.total_seconds()))
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"Rate limit exceeded. Retry after {retry_after_sec} seconds.",
            headers={"Retry-After": str(retry_after_sec)},
        )


def handle_api_error(error: ApiError) -> Response:
    response = jsonify(error.body.model_dump())
    response.status_code = STATUS_BY_ERROR_CODE[error.body.code]
    response.headers.update(error.headers)
    return response


def handle_http_exception(error: HTTPException) -> Response:
    """Flask also routes unhandled exceptions here, as a 500, after it has logged them."""
    code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.code, ErrorCode.MALFORMED_REQUEST)
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return handle_api_error(ApiError(code, error.description or error.name, headers=headers))


def handle_dependency_error(error: Exception) -> Response:
    current_app.logger.error("Dependency unavailable: %r", error)
    message = "The service is temporarily unavailable. Retry later."
    return handle_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in DEPENDENCY_ERRORS:
        app.register_error_handler(error_class, handle_dependency_error)
