"""bcrypt over a SHA-256 digest, because plain bcrypt ignores everything after 72 bytes."""

from passlib.context import CryptContext

from hairpin.config import Settings


def hash_password(settings: Settings, password: str) -> str:
    return _create_context(settings).hash(password)


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Takes as long without a `password_hash`, so that timing does not reveal an account."""
    if password_hash is None:
        hash_password(settings, password)
        return False
    return _create_context(settings).verify(password, password_hash)


def _create_context(settings: Settings) -> CryptContext:
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__default_rounds=settings.bcrypt_rounds)
