"""A signed-in user's changes to their own account."""

from uuid import UUID

from sqlalchemy.orm import Session

from hairpin.accounts.access_tokens import AccessClaims
from hairpin.accounts.errors import IncorrectPasswordError
from hairpin.accounts.locking import lock_user
from hairpin.accounts.models import User
from hairpin.accounts.passwords import hash_password, verify_password
from hairpin.accounts.schemas import UpdateProfileRequest
from hairpin.accounts.sessions import authenticate_user, end_user_sessions
from hairpin.config import Settings
from hairpin.limits.accounts import PASSWORD_CHECK_RATE
from hairpin.photos.links import lock_owned_photos
from hairpin.photos.models import Photo
from hairpin.photos.service import revoke_photo_urls
from hairpin.rate_limiter import RateLimiter


def lock_current_user(session: Session, *, claims: AccessClaims) -> User:
    """Authenticates after the lock, because its last holder may have ended this session."""
    lock_user(session, user_id=claims.user_id)
    return authenticate_user(session, claims=claims)


def update_profile(session: Session, user: User, *, request: UpdateProfileRequest) -> None:
    if user.avatar_photo_id and user.avatar_photo_id != request.avatar_photo_id:
        revoke_photo_urls(session, photo_ids=[user.avatar_photo_id])
    user.avatar = _lock_avatar(session, owner_id=user.id, photo_id=request.avatar_photo_id)
    user.nickname = request.nickname
    user.region = request.region


def confirm_password(
    settings: Settings, rate_limiter: RateLimiter, *, user: User, password: str
) -> None:
    rate_limiter.consume(PASSWORD_CHECK_RATE, user.id)
    if not verify_password(settings, password, user.password_hash):
        raise IncorrectPasswordError


def change_password(
    session: Session, settings: Settings, *, user: User, new_password: str, auth_session_id: UUID
) -> None:
    """Ends every session but `auth_session_id`."""
    user.password_hash = hash_password(settings, new_password)
    end_user_sessions(session, user_id=user.id, except_session_id=auth_session_id)


def _lock_avatar(session: Session, *, owner_id: UUID, photo_id: UUID | None) -> Photo | None:
    if photo_id is None:
        return None
    [photo] = lock_owned_photos(session, owner_id=owner_id, photo_ids=[photo_id])
    return photo
