from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field

from hairpin.limits.statistics import MAX_STATISTICS_QUERIED_RIDES
from hairpin.rides.schemas import RideResponse
from hairpin.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP, ApiModel
from hairpin.statistics.periods import Period
from hairpin.time_zones import TimeZoneName


class PeriodQuery(ApiModel):
    period: Period
    day: date = Field(
        ge=MIN_TIMESTAMP.date().replace(year=MIN_TIMESTAMP.year - 1),
        le=MAX_TIMESTAMP.date(),
        description="Any day of the period. A week starts on Monday. Ignored for `all`.",
    )
    time_zone: TimeZoneName
    vehicle_id: UUID | None = None

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class StatisticsQuery(PeriodQuery):
    ride_ids: list[UUID] = Field(
        default=[],
        max_length=MAX_STATISTICS_QUERIED_RIDES,
        description="Each is in the response's `rides` if, and only if, the buckets count it.",
    )


class BucketResponse(ApiModel):
    """A day of a week or month, a month of a year, or a year of all time."""

    first_day: date
    ride_count: int
    distance_m: float
    moving_seconds: int


class StatisticsResponse(ApiModel):
    buckets: list[BucketResponse] = Field(description="Those with rides, oldest first.")
    rides: list[RideResponse] = Field(
        description="Of the counted rides: the longest, the newest, and those in rideIds."
    )
    listed_after: datetime | None = Field(
        description="`rides` has every counted ride that started later. Null when it has all."
    )


class RideRouteResponse(ApiModel):
    id: UUID
    thumbnail_route: list[str]
