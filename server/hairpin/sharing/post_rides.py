"""Adds a post's ride to the feed's statement, which then needs no further query and no track."""

from typing import Any

from sqlalchemy import Row, Select

from hairpin.community.models import Post
from hairpin.sharing.models import SharedRide
from hairpin.sharing.schemas import PostRideResponse


def join_post_ride(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    return statement.outerjoin(SharedRide, SharedRide.post_id == Post.id).add_columns(
        SharedRide.show_route,
        SharedRide.distance_km,
        SharedRide.moving_minutes,
        SharedRide.thumbnail_route,
    )


def build_post_ride(row: Row[*tuple[Any, ...]]) -> PostRideResponse | None:
    if row.show_route is None:
        return None
    return PostRideResponse(
        distance_km=row.distance_km,
        moving_minutes=row.moving_minutes,
        show_route=row.show_route,
        thumbnail_route=row.thumbnail_route,
    )
