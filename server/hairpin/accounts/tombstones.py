"""The only record of a deleted account: a hash of its random id."""

import hashlib
from uuid import UUID

from sqlalchemy.orm import Session

from hairpin.accounts.models import AccountTombstone


def add_tombstone(session: Session, *, user_id: UUID) -> None:
    session.add(AccountTombstone(user_id_hash=_hash_user_id(user_id)))


def has_tombstone(session: Session, *, user_id: UUID) -> bool:
    return session.get(AccountTombstone, _hash_user_id(user_id)) is not None


def _hash_user_id(user_id: UUID) -> bytes:
    return hashlib.sha256(user_id.bytes).digest()
