"""Sign-in sessions and their tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, select
from sqlalchemy.orm import Session

from hairpin.accounts.access_tokens import AccessClaims, encode_access_token
from hairpin.accounts.errors import (
    AccountSuspendedError,
    InvalidRefreshTokenError,
    UnauthenticatedError,
)
from hairpin.accounts.models import AuthSession, User
from hairpin.clock import get_current_time
from hairpin.config import Settings
from hairpin.database import fetch_rows
from hairpin.limits.accounts import REFRESH_TOKEN_IDLE_DAYS

REFRESH_TOKEN_BYTES = 32

UserT = TypeVar("UserT", User, Row[UUID, datetime | None])

# Built once, because every authenticated request runs one of them.
SELECT_SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("id"))
SELECT_SESSION_STATUS = SELECT_SESSION_USER.with_only_columns(User.id, User.suspended_at)


@dataclass(frozen=True)
class IssuedTokens:
    access_token: str
    refresh_token: str
    user: User


def start_session(session: Session, settings: Settings, *, user: User) -> IssuedTokens:
    if user.suspended_at is not None:
        raise AccountSuspendedError
    refresh_token = secrets.token_urlsafe(REFRESH_TOKEN_BYTES)
    auth_session = AuthSession(
        user_id=user.id,
        refresh_token_hash=_hash_refresh_token(refresh_token),
        expires_at=_calculate_expiry(),
    )
    session.add(auth_session)
    session.flush()
    access_token = encode_access_token(settings, user_id=user.id, auth_session_id=auth_session.id)
    return IssuedTokens(access_token, refresh_token, user)


def refresh_session(session: Session, settings: Settings, *, refresh_token: str) -> IssuedTokens:
    """Issue an access token and extend the session.

    The refresh token does not rotate, so a lost, repeated or reordered response is harmless.
    """
    auth_session = session.scalar(
        select(AuthSession)
        .where(AuthSession.refresh_token_hash == _hash_refresh_token(refresh_token))
        .with_for_update()
    )
    if auth_session is None or auth_session.expires_at <= get_current_time():
        raise InvalidRefreshTokenError
    user = session.get_one(User, auth_session.user_id)
    if user.suspended_at is not None:
        raise InvalidRefreshTokenError("The account of refreshToken is suspended.")
    auth_session.expires_at = _calculate_expiry()
    access_token = encode_access_token(settings, user_id=user.id, auth_session_id=auth_session.id)
    return IssuedTokens(access_token, refresh_token, user)


def authenticate_user(session: Session, *, claims: AccessClaims) -> User:
    return _require_active(session.scalar(SELECT_SESSION_USER, {"id": claims.auth_session_id}))


def authenticate_viewer(session: Session, *, claims: AccessClaims | None) -> UUID | None:
    """As `authenticate_user`, without loading the user. Return the id, or None for a guest."""
    if claims is None:
        return None
    rows = fetch_rows(session, SELECT_SESSION_STATUS, {"id": claims.auth_session_id})
    _require_active(rows[0] if rows else None)
    return claims.user_id


def _require_active(user: UserT | None) -> UserT:
    if user is None:
        raise UnauthenticatedError
    if user.suspended_at is not None:
        raise AccountSuspendedError
    return user


def end_session(session: Session, *, refresh_token: str) -> None:
    token_hash = _hash_refresh_token(refresh_token)
    session.execute(delete(AuthSession).where(AuthSession.refresh_token_hash == token_hash))


def end_user_sessions(
    session: Session, *, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    statement = delete(AuthSession).where(AuthSession.user_id == user_id)
    if except_session_id is not None:
        statement = statement.where(AuthSession.id != except_session_id)
    session.execute(statement)


def delete_expired_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))


def _hash_refresh_token(refresh_token: str) -> bytes:
    return hashlib.sha256(refresh_token.encode()).digest()


def _calculate_expiry() -> datetime:
    return get_current_time() + timedelta(days=REFRESH_TOKEN_IDLE_DAYS)
