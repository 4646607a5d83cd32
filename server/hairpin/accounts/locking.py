from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.accounts.errors import UnauthenticatedError
from hairpin.accounts.models import User


def lock_user(session: Session, *, user_id: UUID) -> None:
    """Serialize the transactions of one user. Call it before locking any row that the user owns."""
    if not try_lock_user(session, user_id=user_id):
        # The account was deleted while this request waited for the lock.
        raise UnauthenticatedError


def try_lock_user(session: Session, *, user_id: UUID) -> bool:
    """For a user other than the caller. Returns whether the user exists."""
    return session.scalar(select(User.id).where(User.id == user_id).with_for_update()) is not None
