from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi import Request
from sqlalchemy import update

from hairpin.clock import get_current_time
from hairpin.errors import RateLimitedError
from hairpin.limits import RateLimit
from hairpin.rate_limiter import RateLimitCounter, RateLimiter, get_client_address

LIMIT = RateLimit("sample", max_count=3, window_seconds=60)


@pytest.fixture
def rate_limiter(app, session):
    return app.state.rate_limiter


def is_admitted(rate_limiter, subject="a"):
    try:
        rate_limiter.consume(LIMIT, subject)
    except RateLimitedError:
        return False
    return True


def exhaust_limit(rate_limiter):
    for _ in range(LIMIT.max_count):
        rate_limiter.consume(LIMIT, "a")


def test_limit_holds_across_concurrent_workers(rate_limiter, settings):
    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(is_admitted, [rate_limiter, RateLimiter(settings)] * 10))

    assert results.count(True) == LIMIT.max_count


def test_subjects_are_counted_separately(rate_limiter):
    exhaust_limit(rate_limiter)

    assert is_admitted(rate_limiter, "b")


def test_refusal_says_when_to_retry(rate_limiter):
    exhaust_limit(rate_limiter)

    with pytest.raises(RateLimitedError) as raised:
        rate_limiter.consume(LIMIT, "a")

    assert 0 < int(raised.value.headers["Retry-After"]) <= LIMIT.window_seconds


def test_new_window_starts_after_expiry(rate_limiter, session):
    exhaust_limit(rate_limiter)
    session.execute(update(RateLimitCounter).values(expires_at=get_current_time()))
    session.commit()

    assert [is_admitted(rate_limiter) for _ in range(4)] == [True, True, True, False]


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8::1:2", "2001:db8::/64"),
    ],
)
def test_client_address_identifies_one_subscriber(running_client, host, expected_address):
    request = Request({"type": "http", "client": (host, 0)})

    assert running_client.portal.call(get_client_address, request) == expected_address
