from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BINARY, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from hairpin.database import Base, CreatedAt, PrimaryKey
from hairpin.limits.accounts import MAX_EMAIL_LENGTH, MAX_NICKNAME_LENGTH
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
    # The version of the terms that the user accepted at `created_at`.
    terms_version: Mapped[str] = mapped_column(String(16))
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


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


class VerificationCode(Base):
    """The latest code sent to one recipient for one purpose."""

    __tablename__ = "verification_codes"

    recipient_hash: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    code_hash: Mapped[bytes] = mapped_column(BINARY(32))
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
