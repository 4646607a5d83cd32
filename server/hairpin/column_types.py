"""Column types that `Base` selects for `Mapped[UUID]` and `Mapped[datetime]`."""

from datetime import UTC, datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import BINARY, Dialect, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME

PARSED_UUID_CACHE_SIZE = 4096


@lru_cache(maxsize=PARSED_UUID_CACHE_SIZE)
def _parse_uuid(value: bytes) -> UUID:
    """Cached, because UUID's constructor is slow and a page's queries repeat the same ids."""
    return UUID(bytes=value)


class BinaryUuid(TypeDecorator[UUID]):
    impl = BINARY(16)
    cache_ok = True

    @property
    def python_type(self) -> type[UUID]:
        return UUID

    def process_bind_param(self, value: UUID | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.bytes

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> UUID | None:
        return None if value is None else _parse_uuid(value)


class UtcDateTime(TypeDecorator[datetime]):
    """DATETIME(6) in UTC. PyMySQL drops `tzinfo` without converting, so this type converts."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"value must be timezone-aware, got {value!r}")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)
