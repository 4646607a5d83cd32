"""The OpenAPI document, extended with the error codes and limits that the app reads."""

import importlib
import pkgutil
from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute

from hairpin import limits
from hairpin.errors import ApiError, FieldErrorCode
from hairpin.limits import RateLimit
from hairpin.schemas import ErrorResponse

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server failed; retry later."},
}


def get_operation_id(route: APIRoute) -> str:
    return route.name


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    return {
        **app.openapi(),
        "x-error-codes": sorted(collect_error_codes(ApiError)),
        "x-field-error-codes": [code.value for code in FieldErrorCode],
        "x-limits": collect_limits(),
    }


def collect_error_codes(error_class: type[ApiError]) -> set[str]:
    codes = {error_class.code} if hasattr(error_class, "code") else set()
    return codes.union(*map(collect_error_codes, error_class.__subclasses__()))


def collect_limits() -> dict[str, Any]:
    values: dict[str, Any] = {}
    for module_info in pkgutil.iter_modules(limits.__path__, prefix=f"{limits.__name__}."):
        for name, value in vars(importlib.import_module(module_info.name)).items():
            if name.isupper() and values.setdefault(name, value) != value:
                raise ValueError(f"limit {name} has another value in {module_info.name}")
    return {name: _serialize_limit(value) for name, value in sorted(values.items())}


def _serialize_limit(value: object) -> object:
    if isinstance(value, RateLimit):
        return {"maxCount": value.max_count, "windowSeconds": value.window_seconds}
    return value
