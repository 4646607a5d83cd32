"""Totals come from the index ix_rides_statistics. A ride belongs to the period of its start."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, select, union_all
from sqlalchemy.orm import Session, joinedload

from hairpin.limits.statistics import (
    MAX_STATISTICS_LONGEST_RIDES,
    MAX_STATISTICS_RECENT_RIDES,
    MAX_STATISTICS_ROUTES,
)
from hairpin.rides.models import Ride, RideState
from hairpin.rides.schemas import RideResponse
from hairpin.statistics.periods import (
    Period,
    calculate_day_start,
    list_bucket_edges,
    list_year_edges,
)
from hairpin.statistics.schemas import (
    BucketResponse,
    PeriodQuery,
    RideRouteResponse,
    StatisticsQuery,
    StatisticsResponse,
)


def calculate_statistics(
    session: Session, *, owner_id: UUID, query: StatisticsQuery
) -> StatisticsResponse:
    condition = _build_condition(owner_id, query)
    buckets = _calculate_buckets(session, condition, query)
    rides = _list_rides(session, condition, queried_ids=query.ride_ids)
    has_all_rides = len(rides) >= sum(bucket.ride_count for bucket in buckets)
    recent_starts = [ride.started_at for ride in rides[:MAX_STATISTICS_RECENT_RIDES]]
    return StatisticsResponse(
        buckets=buckets,
        rides=[RideResponse.model_validate(ride) for ride in rides],
        listed_after=None if has_all_rides else min(recent_starts),
    )


def list_routes(session: Session, *, owner_id: UUID, query: PeriodQuery) -> list[RideRouteResponse]:
    """Beyond MAX_STATISTICS_ROUTES, return the longest rides, which cover the most roads."""
    condition = _build_condition(owner_id, query)
    longest = _select_top_ids(condition, Ride.distance_m, MAX_STATISTICS_ROUTES).subquery()
    rows = session.execute(
        select(Ride.id, Ride.thumbnail_route).join(longest, longest.c.id == Ride.id)
    )
    return [RideRouteResponse(id=ride_id, thumbnail_route=route) for ride_id, route in rows]


def _build_condition(owner_id: UUID, query: PeriodQuery) -> ColumnElement[bool]:
    conditions = [Ride.owner_id == owner_id, Ride.state == RideState.FINISHED]
    if query.vehicle_id is not None:
        conditions.append(Ride.vehicle_id == query.vehicle_id)
    if query.period != Period.ALL:
        edges = list_bucket_edges(query.period, query.day)
        conditions.append(Ride.started_at >= calculate_day_start(edges[0], query.zone))
        conditions.append(Ride.started_at < calculate_day_start(edges[-1], query.zone))
    return and_(*conditions)


def _find_edges(session: Session, condition: ColumnElement[bool], query: PeriodQuery) -> list[date]:
    if query.period != Period.ALL:
        return list_bucket_edges(query.period, query.day)
    first_start, last_start = session.execute(
        select(func.min(Ride.started_at), func.max(Ride.started_at)).where(condition)
    ).one()
    if first_start is None:
        return []
    return list_year_edges(
        first_start.astimezone(query.zone).year, last_start.astimezone(query.zone).year
    )


def _calculate_buckets(
    session: Session, condition: ColumnElement[bool], query: PeriodQuery
) -> list[BucketResponse]:
    edges = _find_edges(session, condition, query)
    if not edges:
        return []
    bucket_index = case(
        *(
            (Ride.started_at < calculate_day_start(next_day, query.zone), index)
            for index, next_day in enumerate(edges[1:])
        )
    ).label("bucket_index")
    rows = session.execute(
        select(bucket_index, func.count(), func.sum(Ride.distance_m), func.sum(Ride.moving_seconds))
        .where(condition)
        .group_by("bucket_index")
        .order_by("bucket_index")
    )
    return [
        BucketResponse(
            first_day=edges[index],
            ride_count=ride_count,
            distance_m=distance_m,
            moving_seconds=moving_seconds,
        )
        for index, ride_count, distance_m, moving_seconds in rows
    ]


def _list_rides(
    session: Session, condition: ColumnElement[bool], *, queried_ids: list[UUID]
) -> list[Ride]:
    """Return the newest, the longest and the queried rides, newest first."""
    ride_ids = session.scalars(
        union_all(
            _select_top_ids(condition, Ride.started_at, MAX_STATISTICS_RECENT_RIDES),
            _select_top_ids(condition, Ride.distance_m, MAX_STATISTICS_LONGEST_RIDES),
            select(Ride.id).where(condition, Ride.id.in_(queried_ids)),
        )
    ).all()
    statement = select(Ride).where(Ride.id.in_(ride_ids)).order_by(Ride.started_at.desc())
    statement = statement.options(joinedload(Ride.vehicle), joinedload(Ride.photo_links))
    return list(session.scalars(statement).unique())


def _select_top_ids(condition: ColumnElement[bool], column: Any, count: int) -> Select[UUID]:
    return select(Ride.id).where(condition).order_by(column.desc()).limit(count)
