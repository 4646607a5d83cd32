from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BINARY, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hairpin.database import Base, CreatedAt, PrimaryKey
from hairpin.limits.accounts import MAX_EMAIL_LENGTH, MAX_NICKNAME_LENGTH
from hairpin.photos.models import Photo
from hairpin.regions import Region


class User(Base):
    """Signs in with either `email` and a password, or `phone_number`."""

    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    nickname: Mapped[str] = mapped_column(String(MAX_NICKNAME_LENGTH))
    # Lower case. The binary collation keeps addresses that differ by an accent apart.
    email: Mapped[str | None] = mapped_column(
        String(MAX_EMAIL_LENGTH, collation="utf8mb4_bin"), unique=True
    )
    password_hash: Mapped[str | None] = mapped_column(String(128))
    # E.164.
    phone_number: Mapped[str | None] = mapped_column(String(16), unique=True)
    region: Mapped[Region | None]
    # use_alter, because photos refers to users as well.
    avatar_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Photo.id, ondelete="SET NULL", use_alter=True), index=True
    )
    avatar: Mapped[Photo | None] = relationship(foreign_keys=avatar_photo_id)
    # The version of the terms that the user accepted at `created_at`.
    terms_version: Mapped[str] = mapped_column(String(16))
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def avatar_url(self) -> str | None:
        return self.avatar.url if self.avatar else None


class AccountTombstone(Base):
    """Tells a phone that still holds a deleted account's data to erase it."""

    __tablename__ = "account_tombstones"

    user_id_hash: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its refresh and access tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[bytes] = mapped_column(BINARY(32), unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]


class CodePurpose(StrEnum):
    PHONE_SIGN_IN = "phone_sign_in"
    PASSWORD_RESET = "password_reset"
    ACCOUNT_DELETION = "account_deletion"


class VerificationCode(Base):
    """The latest code sent to one recipient for one purpose."""

    __tablename__ = "verification_codes"

    recipient_hash: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    code_hash: Mapped[bytes] = mapped_column(BINARY(32))
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
