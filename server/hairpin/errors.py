"""The base of every API error, and the errors that belong to no domain."""

from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus
from typing import ClassVar


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    INVALID = "invalid"


class ApiError(Exception):
    """A refusal that is sent as `{code, message, fields}`.

    The app translates `code`; `message` is for developers. A subclass that concerns one request
    field names it in `field`, in camelCase, and the app shows the error under that field.
    """

    status_code: ClassVar[HTTPStatus]
    code: ClassVar[str]
    field: ClassVar[str | None] = None
    message: str

    def __init__(self, message: str | None = None, *, fields: Mapping[str, str] | None = None):
        self.message = message or self.message
        self.fields = dict(fields or ({self.field: self.code} if self.field else {}))
        self.headers: dict[str, str] = {}
        super().__init__(self.message)


class BadRequestError(ApiError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "bad_request"
    message = "The request is malformed."


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"
    message = "The user is not permitted to perform this operation."


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "The resource does not exist."


class MethodNotAllowedError(ApiError):
    status_code = HTTPStatus.METHOD_NOT_ALLOWED
    code = "method_not_allowed"
    message = "The path does not support this HTTP method."


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "The request body exceeds the size limit."


class ValidationFailedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validation_failed"
    message = "The request has invalid fields."


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded; retry after {retry_after_seconds} s.")
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(ApiError):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message = "The server failed to process the request."


class DatabaseUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"
    message = "The database is unreachable or overloaded; retry the request."
