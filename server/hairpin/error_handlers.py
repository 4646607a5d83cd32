"""Converts every exception to the one error body, or for a browser to a page."""

import logging
from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from pymysql.constants import CR, ER
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from hairpin import errors
from hairpin.errors import ApiError, FieldErrorCode
from hairpin.limits.requests import MAX_REPORTED_FIELD_ERRORS
from hairpin.pages.error_page import is_browser_navigation, render_error_page
from hairpin.schemas import ErrorResponse, normalize_single_line_text

logger = logging.getLogger(__name__)

FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "too_short": FieldErrorCode.TOO_SHORT,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "too_long": FieldErrorCode.TOO_LONG,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "greater_than": FieldErrorCode.OUT_OF_RANGE,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
    # A validator selects a code by raising PydanticCustomError(code, message).
    **{code.value: code for code in FieldErrorCode},
}

ERRORS_BY_HTTP_STATUS: dict[int, type[ApiError]] = {
    error_class.status_code: error_class
    for error_class in (
        errors.NotFoundError,
        errors.MethodNotAllowedError,
        errors.PayloadTooLargeError,
    )
}

TRANSIENT_MYSQL_ERROR_NUMBERS = {
    CR.CR_CONNECTION_ERROR,
    CR.CR_CONN_HOST_ERROR,
    CR.CR_SERVER_GONE_ERROR,
    CR.CR_SERVER_LOST,
    ER.CON_COUNT_ERROR,
    ER.LOCK_DEADLOCK,
    ER.LOCK_WAIT_TIMEOUT,
    ER.SERVER_SHUTDOWN,
}


def register_error_handlers(app: FastAPI) -> None:
    # Starlette raises the exception again after the `Exception` handler, so that it is logged.
    for exception_class in (ApiError, RequestValidationError, HTTPException, Exception):
        app.add_exception_handler(exception_class, _handle_exception)
    app.add_exception_handler(DBAPIError, _handle_database_exception)
    app.add_exception_handler(PoolTimeoutError, _handle_database_exception)


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return convert_validation_errors(
            # The first part of a location is its source: body, query, path or header.
            [{**detail, "loc": detail["loc"][1:]} for detail in exception.errors()]
        )
    if isinstance(exception, HTTPException):
        error_class = ERRORS_BY_HTTP_STATUS.get(exception.status_code, errors.BadRequestError)
        error = error_class(exception.detail)
        error.headers.update(exception.headers or {})
        return error
    if _is_transient_database_failure(exception):
        return errors.DatabaseUnavailableError()
    return errors.InternalError()


def convert_validation_errors(details: Sequence[Mapping[str, Any]]) -> ApiError:
    """Convert Pydantic's error details. A nested field is named by its path: `points.3.lat`."""
    fields: dict[str, str] = {}
    messages = []
    for detail in details[:MAX_REPORTED_FIELD_ERRORS]:
        name = "" if detail["type"] == "json_invalid" else ".".join(map(str, detail["loc"]))
        messages.append(f"{name or 'request'}: {detail['msg']}")
        if name:
            fields.setdefault(name, _get_field_code(detail))
    return errors.ValidationFailedError("; ".join(messages), fields=fields)


def build_error_body(error: ApiError) -> dict[str, Any]:
    return ErrorResponse(code=error.code, message=error.message, fields=error.fields).model_dump()


def _get_field_code(detail: Mapping[str, Any]) -> FieldErrorCode:
    code = FIELD_CODES_BY_PYDANTIC_TYPE.get(detail["type"], FieldErrorCode.INVALID)
    value = detail.get("input")
    is_blank = normalize_single_line_text(value) in (None, "", [])
    return FieldErrorCode.REQUIRED if is_blank and code != FieldErrorCode.TOO_LONG else code


def _is_transient_database_failure(exception: Exception) -> bool:
    if isinstance(exception, DBAPIError) and exception.orig and exception.orig.args:
        error_number = exception.orig.args[0]
        return exception.connection_invalidated or error_number in TRANSIENT_MYSQL_ERROR_NUMBERS
    return isinstance(exception, PoolTimeoutError)


async def _handle_exception(request: Request, exception: Exception) -> Response:
    error = convert_exception(exception)
    if is_browser_navigation(request):
        return render_error_page(request, error)
    return JSONResponse(build_error_body(error), error.status_code, error.headers)


async def _handle_database_exception(request: Request, exception: Exception) -> Response:
    if not _is_transient_database_failure(exception):
        raise exception
    logger.warning("Database unavailable: %s", type(exception).__name__)
    return await _handle_exception(request, exception)
