from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from hairpin.accounts.errors import UnauthenticatedError
from hairpin.clock import get_current_time
from hairpin.config import Settings

ALGORITHM = "HS256"
AUDIENCE = "hairpin:access"
VERIFIED_TOKEN_CACHE_SIZE = 4096


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


def encode_access_token(settings: Settings, *, user_id: UUID, auth_session_id: UUID) -> str:
    expires_at = get_current_time() + timedelta(seconds=settings.access_token_lifetime_seconds)
    payload = {"sub": str(user_id), "sid": str(auth_session_id), "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(payload, _load_signing_key(settings.secret_key), ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> AccessClaims:
    """Verify the signature and the expiry. `sessions.authenticate_user` checks revocation."""
    claims = _verify_access_token(settings.secret_key, access_token)
    if claims.expires_at <= get_current_time():
        raise UnauthenticatedError
    return claims


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_access_token(secret_key: SecretStr, access_token: str) -> AccessClaims:
    """Cached, because a rider sends one token many times. The result can have expired since."""
    try:
        payload = jwt.decode(
            access_token,
            _load_signing_key(secret_key),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "sid", "exp"]},
        )
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise UnauthenticatedError from error
    return AccessClaims(
        user_id=UUID(payload["sub"]),
        auth_session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
