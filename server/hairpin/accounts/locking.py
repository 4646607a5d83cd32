from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.accounts.models import User


def lock_user(session: Session, *, user_id: UUID) -> None:
    """Serialize the transactions of one user. Call it before locking any row that the user owns."""
    session.execute(select(User.id).where(User.id == user_id).with_for_update())
