"""Signed download links. The token is in the query string, which the logs omit."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import jwt

from hairpin.accounts.access_tokens import ALGORITHM, AccessClaims
from hairpin.clock import get_current_time
from hairpin.config import Settings
from hairpin.exports.errors import ExportLinkExpiredError
from hairpin.exports.schemas import CreateExportRequest, ExportLinkResponse
from hairpin.limits.exports import EXPORT_LINK_LIFETIME_SECONDS


@dataclass(frozen=True)
class ExportGrant:
    claims: AccessClaims
    zone: ZoneInfo


def create_link(
    settings: Settings, *, path: str, claims: AccessClaims, request: CreateExportRequest
) -> ExportLinkResponse:
    """The token's audience is `path`, so it opens no other download and is no access token."""
    expires_at = get_current_time() + timedelta(seconds=EXPORT_LINK_LIFETIME_SECONDS)
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.auth_session_id),
        "aud": path,
        "exp": expires_at,
        "zone": request.time_zone,
    }
    token = jwt.encode(payload, _load_signing_key(settings), ALGORITHM)
    url = f"{path}?language={request.language}&token={token}"
    return ExportLinkResponse(url=url, expires_at=expires_at)


def decode_token(settings: Settings, *, path: str, token: str) -> ExportGrant:
    """Verify the signature, the path and the expiry. ExportReader checks the session."""
    try:
        payload = jwt.decode(
            token, _load_signing_key(settings), algorithms=[ALGORITHM], audience=path
        )
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise ExportLinkExpiredError from error
    claims = AccessClaims(
        user_id=UUID(payload["sub"]),
        auth_session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
    return ExportGrant(claims, ZoneInfo(payload["zone"]))


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
