"""Keeps each post's stored route and figures in line with its ride and its author's zones.

Except for the periodic job, every function requires the owner's lock (`lock_user`).
"""

from dataclasses import replace
from uuid import UUID

import numpy as np
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from hairpin.accounts.locking import try_lock_user
from hairpin.limits.sharing import MAX_POSTS_REPUBLISHED_PER_REQUEST
from hairpin.rides.models import Ride
from hairpin.rides.track import Track
from hairpin.rides.track_storage import read_visible_track
from hairpin.sharing.geometry import Positions, get_positions
from hairpin.sharing.models import SharedRide
from hairpin.sharing.public_ride import PublicRide, build_public_ride
from hairpin.sharing.zones import (
    Bounds,
    calculate_bounds,
    calculate_reach_bounds,
    create_missing_zones,
    load_zone_centers,
)


def protect_track(session: Session, *, owner_id: UUID, track: Track) -> None:
    """Give the track's start and end a zone, and cut any new zone out of the owner's posts."""
    new_centers = create_missing_zones(session, owner_id=owner_id, track=track)
    for center in new_centers:
        _clear_posts_near(session, owner_id=owner_id, zone_center=center)
    if not new_centers:
        return
    newest_stale = session.scalars(
        select(SharedRide)
        .where(SharedRide.owner_id == owner_id, SharedRide.is_stale)
        .order_by(SharedRide.created_at.desc())
        .limit(MAX_POSTS_REPUBLISHED_PER_REQUEST)
    )
    for shared_ride in newest_stale.all():
        _republish_post(session, shared_ride)


def republish_ride(session: Session, *, ride: Ride) -> None:
    """Call after changing the ride's visible seq range. Zones at its former ends remain."""
    track = read_visible_track(session, ride=ride)
    protect_track(session, owner_id=ride.owner_id, track=track)
    shared_ride = session.scalar(select(SharedRide).where(SharedRide.ride_id == ride.id))
    if shared_ride is not None:
        store_public_ride(session, shared_ride, track)


def republish_stale_posts(session: Session) -> None:
    """The periodic job. It commits after each post, so that it holds an owner's lock briefly."""
    statement = select(SharedRide).where(SharedRide.is_stale)
    keys = session.execute(statement.with_only_columns(SharedRide.owner_id, SharedRide.post_id))
    for owner_id, post_id in keys.all():
        with Session(session.get_bind()) as post_session, post_session.begin():
            try_lock_user(post_session, user_id=owner_id)
            # None if the post or the account was deleted, or another worker republished it.
            shared_ride = post_session.scalar(statement.where(SharedRide.post_id == post_id))
            if shared_ride is not None:
                _republish_post(post_session, shared_ride)


def calculate_public_ride(session: Session, *, owner_id: UUID, track: Track) -> PublicRide:
    """`track` must have passed through protect_track."""
    if len(track) == 0:
        return PublicRide()
    bounds = calculate_reach_bounds(get_positions(track))
    return build_public_ride(track, load_zone_centers(session, owner_id=owner_id, bounds=bounds))


def store_public_ride(session: Session, shared_ride: SharedRide, track: Track) -> None:
    public_ride = calculate_public_ride(session, owner_id=shared_ride.owner_id, track=track)
    if not shared_ride.show_route:
        public_ride = replace(public_ride, route=[], thumbnail_route=[])
    shared_ride.distance_km = public_ride.distance_km
    shared_ride.moving_minutes = public_ride.moving_minutes
    shared_ride.route = public_ride.route
    shared_ride.thumbnail_route = public_ride.thumbnail_route
    shared_ride.is_stale = False

    bounds = calculate_bounds(get_positions(track)) if len(track) else Bounds(0, 0, 0, 0)
    shared_ride.min_lat, shared_ride.max_lat = bounds.min_lat, bounds.max_lat
    shared_ride.min_lng, shared_ride.max_lng = bounds.min_lng, bounds.max_lng


def _republish_post(session: Session, shared_ride: SharedRide) -> None:
    ride = session.get_one(Ride, shared_ride.ride_id)
    store_public_ride(session, shared_ride, read_visible_track(session, ride=ride))


def _clear_posts_near(session: Session, *, owner_id: UUID, zone_center: Positions) -> None:
    bounds = calculate_reach_bounds(zone_center[np.newaxis])
    session.execute(
        update(SharedRide)
        .where(
            SharedRide.owner_id == owner_id,
            SharedRide.min_lat <= bounds.max_lat,
            SharedRide.max_lat >= bounds.min_lat,
            SharedRide.min_lng <= bounds.max_lng,
            SharedRide.max_lng >= bounds.min_lng,
        )
        .values(is_stale=True, distance_km=None, moving_minutes=None, route=[], thumbnail_route=[])
    )
