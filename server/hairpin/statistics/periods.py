"""Calendar periods as UTC instants. MySQL compares instants only, so it needs no zone tables."""

import calendar
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

DAYS_PER_WEEK = 7


class Period(StrEnum):
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"
    ALL = "all"


def list_bucket_edges(period: Period, day: date) -> list[date]:
    """Return the first day of each bucket of the period around `day`, then the day after it."""
    match period:
        case Period.WEEK:
            return _list_day_edges(day - timedelta(days=day.weekday()), DAYS_PER_WEEK)
        case Period.MONTH:
            return _list_day_edges(day.replace(day=1), calendar.monthrange(day.year, day.month)[1])
        case Period.YEAR:
            return [*(date(day.year, month, 1) for month in range(1, 13)), date(day.year + 1, 1, 1)]
        case Period.ALL:
            raise ValueError("period must be bounded; use list_year_edges for Period.ALL")


def list_year_edges(first_year: int, last_year: int) -> list[date]:
    return [date(year, 1, 1) for year in range(first_year, last_year + 2)]


def calculate_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time(), zone).astimezone(UTC)


def _list_day_edges(first_day: date, day_count: int) -> list[date]:
    return [first_day + timedelta(days=offset) for offset in range(day_count + 1)]
