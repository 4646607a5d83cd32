"""The guard of the operator's endpoints: `APIRouter(dependencies=[AdminKeyRequired])`."""

import hmac
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyHeader

from hairpin.config import SettingsDep
from hairpin.errors import ApiError, NotFoundError

admin_key_header = APIKeyHeader(name="X-Admin-Key", scheme_name="AdminKey", auto_error=False)


class InvalidAdminKeyError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_admin_key"
    message = "The X-Admin-Key header is missing or incorrect."


async def require_admin_key(
    settings: SettingsDep, admin_key: Annotated[str | None, Depends(admin_key_header)]
) -> None:
    if settings.admin_key is None:
        raise NotFoundError("The admin API is off because ADMIN_KEY is not set.")
    expected_key = settings.admin_key.get_secret_value()
    if not hmac.compare_digest((admin_key or "").encode(), expected_key.encode()):
        raise InvalidAdminKeyError


AdminKeyRequired = Depends(require_admin_key)
