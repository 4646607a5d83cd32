"""Rate limiting with counters in MySQL, so that a limit holds across workers and hosts."""

import hmac
import math
from dataclasses import replace
from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import BINARY, bindparam, case, delete, select
from sqlalchemy.dialects.mysql import Insert, insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from hairpin.clock import get_current_time
from hairpin.config import Settings
from hairpin.database import Base, create_pooled_engine
from hairpin.errors import RateLimitedError
from hairpin.limits import RateLimit

POOL_SIZE = 4
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


def _build_upsert() -> Insert:
    counter = RateLimitCounter
    is_expired = counter.expires_at <= bindparam("now")
    upsert = insert(counter).values(
        key_hash=bindparam("hash"), hit_count=1, expires_at=bindparam("window_end")
    )
    return upsert.on_duplicate_key_update(
        # A list, because MySQL assigns in order and both read the old expires_at.
        [
            ("hit_count", case((is_expired, 1), else_=counter.hit_count + 1)),
            (
                "expires_at",
                case((is_expired, upsert.inserted.expires_at), else_=counter.expires_at),
            ),
        ]
    )


# Built once, because every write runs them.
UPSERT_COUNTER = _build_upsert()
SELECT_COUNTER = select(RateLimitCounter.hit_count, RateLimitCounter.expires_at).where(
    RateLimitCounter.key_hash == bindparam("hash")
)


class RateLimiter:
    """Counts on connections of its own, so that a request that rolls back still counts."""

    def __init__(self, settings: Settings) -> None:
        # No overflow: such a connection is closed after one use, and opening one costs far more
        # than waiting for one.
        self.engine = create_pooled_engine(
            settings.database_url, pool_size=POOL_SIZE, max_overflow=0
        )
        self._secret = settings.secret_key.get_secret_value().encode()
        self._address_multiplier = settings.address_rate_limit_multiplier

    def consume(self, limit: RateLimit, subject: str | UUID) -> None:
        """Count one hit by `subject`, such as a user id; raise RateLimitedError past `limit`."""
        now = get_current_time()
        key_hash = self._hash_key(limit, subject)
        window_end = now + timedelta(seconds=limit.window_seconds)
        parameters = {"hash": key_hash, "now": now, "window_end": window_end}
        with self.engine.begin() as connection:
            connection.execute(UPSERT_COUNTER, parameters)
            hit_count, expires_at = connection.execute(SELECT_COUNTER, parameters).one()
        if hit_count > limit.max_count:
            remaining_seconds = math.ceil((expires_at - now).total_seconds())
            raise RateLimitedError(retry_after_seconds=remaining_seconds)

    def consume_for_address(self, limit: RateLimit, client_address: str) -> None:
        max_count = limit.max_count * self._address_multiplier
        self.consume(replace(limit, max_count=max_count), client_address)

    def reset(self, limit: RateLimit, subject: str | UUID) -> None:
        key_hash = self._hash_key(limit, subject)
        with self.engine.begin() as connection:
            connection.execute(delete(RateLimitCounter).filter_by(key_hash=key_hash))

    def _hash_key(self, limit: RateLimit, subject: str | UUID) -> bytes:
        return hmac.digest(self._secret, f"rate_limit:{limit.name}:{subject}".encode(), "sha256")


def delete_expired_counters(session: Session) -> None:
    session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


async def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or the IPv6 network that one subscriber controls."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return host
    network = ip_network((address.packed, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]
