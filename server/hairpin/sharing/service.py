"""Attaches rides to posts. Writers lock the owner first, as the ride upload does."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from hairpin.accounts.locking import lock_user
from hairpin.community.models import Post
from hairpin.errors import NotFoundError
from hairpin.rides.errors import RideNotUploadedError
from hairpin.rides.service import get_ride
from hairpin.rides.track import Track
from hairpin.rides.track_storage import read_visible_track
from hairpin.sharing.errors import RideAlreadySharedError
from hairpin.sharing.models import SharedRide
from hairpin.sharing.public_ride import PublicRide
from hairpin.sharing.publishing import calculate_public_ride, protect_track, store_public_ride


def preview_ride(session: Session, *, owner_id: UUID, ride_id: UUID) -> PublicRide:
    track = _read_protected_track(session, owner_id=owner_id, ride_id=ride_id)
    return calculate_public_ride(session, owner_id=owner_id, track=track)


def attach_ride(
    session: Session, *, owner_id: UUID, post_id: UUID, ride_id: UUID, show_route: bool
) -> None:
    """Replaces the post's ride, so that a retry applies its own show_route."""
    track = _read_protected_track(session, owner_id=owner_id, ride_id=ride_id)
    detach_ride(session, post_id=post_id)
    if find_shared_ride(session, owner_id=owner_id, ride_id=ride_id) is not None:
        raise RideAlreadySharedError
    shared_ride = SharedRide(
        post_id=post_id, ride_id=ride_id, owner_id=owner_id, show_route=show_route
    )
    store_public_ride(session, shared_ride, track)
    # The author saw a preview without a map, so no later change of the ride may publish one.
    shared_ride.show_route = bool(shared_ride.route)
    session.add(shared_ride)


def detach_ride(session: Session, *, post_id: UUID) -> None:
    """The caller locks the post's author."""
    session.execute(delete(SharedRide).where(SharedRide.post_id == post_id))


def withdraw_route(session: Session, *, post_id: UUID) -> None:
    """The caller locks the post's author."""
    session.execute(
        update(SharedRide)
        .where(SharedRide.post_id == post_id)
        .values(show_route=False, route=[], thumbnail_route=[])
    )


def find_shared_ride(session: Session, *, owner_id: UUID, ride_id: UUID) -> SharedRide | None:
    return session.scalar(select(SharedRide).filter_by(owner_id=owner_id, ride_id=ride_id))


def get_post_route(session: Session, *, viewer_id: UUID | None, post_id: UUID) -> list[str]:
    route = session.scalar(
        select(SharedRide.route)
        .join(Post, Post.id == SharedRide.post_id)
        .where(Post.id == post_id, Post.build_visible_condition(viewer_id))
    )
    if not route:
        raise NotFoundError(f"The post {post_id} has no route.")
    return route


def _read_protected_track(session: Session, *, owner_id: UUID, ride_id: UUID) -> Track:
    lock_user(session, user_id=owner_id)
    ride = get_ride(session, owner_id=owner_id, ride_id=ride_id)
    if not ride.is_upload_complete:
        raise RideNotUploadedError
    track = read_visible_track(session, ride=ride)
    # The upload has created the zones already; publishing does not rely on that.
    protect_track(session, owner_id=owner_id, track=track)
    return track
