from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from hairpin.accounts.errors import UnauthenticatedError
from hairpin.clock import get_current_time
from hairpin.config import Settings

ALGORITHM = "HS256"
AUDIENCE = "hairpin:access"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


def encode_access_token(settings: Settings, *, user_id: UUID, auth_session_id: UUID) -> str:
    expires_at = get_current_time() + timedelta(seconds=settings.access_token_lifetime_seconds)
    payload = {"sub": str(user_id), "sid": str(auth_session_id), "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(payload, _load_signing_key(settings), ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> AccessClaims:
    """Verify the signature and the expiry. `sessions.authenticate_user` checks revocation."""
    try:
        payload = jwt.decode(
            access_token,
            _load_signing_key(settings),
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


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
