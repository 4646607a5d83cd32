from datetime import UTC, date, datetime, timedelta, timezone

EARLIEST_TIME_ZONE = timezone(timedelta(hours=14))


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_latest_local_date() -> date:
    """Return today's date where a day starts first, which no phone's date exceeds."""
    return get_current_time().astimezone(EARLIEST_TIME_ZONE).date()
