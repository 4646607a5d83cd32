"""One-time verification codes. They behave the same whether or not the recipient has an account."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hairpin.accounts.errors import ExpiredCodeError, IncorrectCodeError
from hairpin.accounts.models import CodePurpose, VerificationCode
from hairpin.clock import get_current_time
from hairpin.config import Settings
from hairpin.limits import accounts as limits
from hairpin.rate_limiter import RateLimiter


def enforce_sending_limits(
    rate_limiter: RateLimiter, *, recipient: str, client_address: str
) -> None:
    rate_limiter.consume_for_address(limits.CODE_RATE_PER_ADDRESS, client_address)
    rate_limiter.consume(limits.CODE_RESEND_RATE, recipient)
    rate_limiter.consume(limits.CODE_RATE_PER_RECIPIENT, recipient)


def issue_code(
    session: Session, settings: Settings, *, purpose: CodePurpose, recipient: str
) -> str:
    """Return a random code, which replaces the recipient's earlier one."""
    code = "".join(secrets.choice("0123456789") for _ in range(limits.VERIFICATION_CODE_LENGTH))
    lifetime = timedelta(seconds=limits.VERIFICATION_CODE_LIFETIME_SECONDS)
    values = {
        "code_hash": _hash_values(settings, purpose, recipient, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + lifetime,
    }
    session.execute(
        insert(VerificationCode)
        .values(recipient_hash=_hash_values(settings, purpose, recipient), **values)
        .on_duplicate_key_update(**values)
    )
    return code


def consume_code(
    session: Session, settings: Settings, *, purpose: CodePurpose, recipient: str, code: str
) -> None:
    """Verify and delete `code`. It stays valid if the caller's transaction rolls back.

    Call this before any write: a failed attempt commits, so that it counts despite the error.
    """
    recipient_hash = _hash_values(settings, purpose, recipient)
    stored = session.get(VerificationCode, recipient_hash, with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= get_current_time()
        or stored.failed_attempt_count >= limits.MAX_VERIFICATION_ATTEMPTS
    ):
        raise ExpiredCodeError
    if not hmac.compare_digest(stored.code_hash, _hash_values(settings, purpose, recipient, code)):
        stored.failed_attempt_count += 1
        session.commit()
        raise IncorrectCodeError
    session.delete(stored)


def delete_recipient_codes(session: Session, settings: Settings, *, recipient: str) -> None:
    hashes = [_hash_values(settings, purpose, recipient) for purpose in CodePurpose]
    session.execute(delete(VerificationCode).where(VerificationCode.recipient_hash.in_(hashes)))


def delete_expired_codes(session: Session) -> None:
    session.execute(
        delete(VerificationCode).where(VerificationCode.expires_at <= get_current_time())
    )


def _hash_values(settings: Settings, *values: str) -> bytes:
    # Keyed, because codes and phone numbers are few enough to enumerate against a plain hash.
    secret = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret, "\n".join(values).encode(), "sha256")
