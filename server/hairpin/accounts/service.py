"""Creating accounts and checking their credentials."""

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from hairpin.accounts import codes, sessions
from hairpin.accounts.errors import (
    EmailTakenError,
    ExpiredCodeError,
    InvalidCredentialsError,
    ProfileRequiredError,
)
from hairpin.accounts.models import CodePurpose, User
from hairpin.accounts.passwords import hash_password, verify_password
from hairpin.accounts.terms import TERMS_VERSION
from hairpin.config import Settings


def find_user_by_email(session: Session, *, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def find_user_by_phone_number(session: Session, *, phone_number: str) -> User | None:
    return session.scalar(select(User).where(User.phone_number == phone_number))


def create_email_user(
    session: Session, settings: Settings, *, email: str, password: str, nickname: str
) -> User:
    user = User(
        email=email,
        password_hash=hash_password(settings, password),
        nickname=nickname,
        terms_version=TERMS_VERSION,
    )
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    return user


def create_phone_user(session: Session, *, phone_number: str, nickname: str) -> User:
    user = User(phone_number=phone_number, nickname=nickname, terms_version=TERMS_VERSION)
    session.add(user)
    session.flush()
    return user


def authenticate_by_password(
    session: Session, settings: Settings, *, email: str, password: str
) -> User:
    # The lock makes a concurrent password change wait, so that it also ends the new session.
    user = session.scalar(select(User).where(User.email == email).with_for_update(read=True))
    is_correct = verify_password(settings, password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise InvalidCredentialsError
    return user


def authenticate_by_phone(
    session: Session, settings: Settings, *, phone_number: str, code: str, nickname: str | None
) -> User:
    """Return the number's user, created with `nickname` when the number is new."""
    codes.consume_code(
        session, settings, purpose=CodePurpose.PHONE_SIGN_IN, recipient=phone_number, code=code
    )
    user = find_user_by_phone_number(session, phone_number=phone_number)
    if user is not None:
        return user
    if nickname is None:
        raise ProfileRequiredError
    return create_phone_user(session, phone_number=phone_number, nickname=nickname)


def reset_password(
    session: Session, settings: Settings, *, email: str, code: str, new_password: str
) -> User:
    """Set the password and end all of the user's sessions."""
    codes.consume_code(
        session, settings, purpose=CodePurpose.PASSWORD_RESET, recipient=email, code=code
    )
    user = find_user_by_email(session, email=email)
    if user is None:
        raise ExpiredCodeError
    user.password_hash = hash_password(settings, new_password)
    session.flush()
    sessions.end_user_sessions(session, user_id=user.id)
    return user
