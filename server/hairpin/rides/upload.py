"""The server's side of docs/ride-upload.md. Every operation is idempotent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from hairpin.accounts.locking import lock_user
from hairpin.clock import get_current_time
from hairpin.garage.service import find_and_lock_vehicle
from hairpin.limits.rides import (
    MAX_ROUTE_VERTICES,
    MAX_SPEED_PROFILE_SAMPLES,
    MAX_THUMBNAIL_VERTICES,
)
from hairpin.rides.errors import ActiveRideExistsError
from hairpin.rides.models import Ride, RideOverview, RideState
from hairpin.rides.overview import build_route, build_speed_profile
from hairpin.rides.points import convert_to_datetime
from hairpin.rides.schemas import FinishRideRequest, SaveRideRequest
from hairpin.rides.service import find_active_ride, find_and_lock_ride, lock_ride
from hairpin.rides.track import Track, find_missing_ranges, find_segment_breaks
from hairpin.rides.track_storage import read_track, write_points
from hairpin.rides.vehicle_figures import synchronize_vehicle
from hairpin.sharing.publishing import protect_track


def save_ride(session: Session, *, owner_id: UUID, ride_id: UUID, request: SaveRideRequest) -> Ride:
    """Create the ride or advance its state. A finished ride and a stale revision change nothing."""
    lock_user(session, user_id=owner_id)
    ride = find_and_lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    if ride is None:
        ride = _create_ride(session, owner_id=owner_id, ride_id=ride_id, request=request)
    elif not _advances_state(request, ride):
        return ride

    ride.revision = request.revision
    if request.state == RideState.FINISHED:
        with synchronize_vehicle(session, ride):
            _store_finish(ride, request)
    else:
        _store_figures(ride, request)
        ride.state = request.state
    return ride


def add_points(session: Session, *, owner_id: UUID, ride_id: UUID, points: Track) -> None:
    ride = lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    if not ride.is_upload_complete:
        write_points(session, ride_id=ride.id, points=points)


def finish_ride(
    session: Session, *, owner_id: UUID, ride_id: UUID, request: FinishRideRequest
) -> tuple[Ride, list[range]]:
    """Store the final figures, and return the ride with the seq ranges that have not arrived."""
    lock_user(session, user_id=owner_id)
    ride = lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    if ride.is_upload_complete:
        return ride, []

    with synchronize_vehicle(session, ride):
        _store_finish(ride, request)
    ride.point_count = request.point_count
    track = read_track(session, ride=ride)
    missing_ranges = find_missing_ranges(track["seq"], request.point_count)
    ride.is_upload_complete = not missing_ranges
    if ride.is_upload_complete:
        store_overview(session, ride, track)
    return ride, missing_ranges


def end_ride(session: Session, *, owner_id: UUID, ride_id: UUID) -> Ride:
    """Finish a ride that another phone left active, with the figures and points received so far."""
    lock_user(session, user_id=owner_id)
    ride = lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    if ride.state == RideState.FINISHED:
        return ride

    track = read_track(session, ride=ride)
    ended_at = convert_to_datetime(int(track["time_ms"][-1])) if len(track) else ride.started_at
    with synchronize_vehicle(session, ride):
        _mark_finished(ride, ended_at=ended_at)
    store_overview(session, ride, track)
    return ride


def store_overview(session: Session, ride: Ride, track: Track) -> None:
    """Replace everything that is derived from the ride's points. The caller locks the owner."""
    protect_track(session, owner_id=ride.owner_id, track=track)
    ride.thumbnail_route = build_route(track, max_vertex_count=MAX_THUMBNAIL_VERTICES)
    overview = RideOverview(
        ride_id=ride.id,
        route=build_route(track, max_vertex_count=MAX_ROUTE_VERTICES),
        speed_profile_kmh=build_speed_profile(
            track, max_sample_count=MAX_SPEED_PROFILE_SAMPLES, max_speed_kmh=ride.max_speed_kmh
        ),
        pause_count=int(find_segment_breaks(track).sum()),
    )
    session.merge(overview)


def _create_ride(
    session: Session, *, owner_id: UUID, ride_id: UUID, request: SaveRideRequest
) -> Ride:
    if request.state != RideState.FINISHED and find_active_ride(session, owner_id=owner_id):
        raise ActiveRideExistsError
    # A deleted vehicle, or another user's, leaves the ride unlinked with the phone's name for it.
    vehicle = None
    if request.vehicle_id is not None:
        vehicle = find_and_lock_vehicle(session, owner_id=owner_id, vehicle_id=request.vehicle_id)
    ride = Ride(
        id=ride_id,
        owner_id=owner_id,
        vehicle=vehicle,
        vehicle_name_snapshot=vehicle.name if vehicle else request.vehicle_name,
        state=request.state,
        revision=request.revision,
        started_at=request.started_at,
    )
    session.add(ride)
    session.flush()
    return ride


def _advances_state(request: SaveRideRequest, ride: Ride) -> bool:
    if ride.state == RideState.FINISHED:
        return False
    return request.state == RideState.FINISHED or request.revision > ride.revision


def _store_figures(ride: Ride, request: SaveRideRequest | FinishRideRequest) -> None:
    ride.distance_m = request.distance_m
    ride.moving_seconds = round(request.moving_seconds)
    ride.max_speed_kmh = request.max_speed_kmh


def _store_finish(ride: Ride, request: SaveRideRequest | FinishRideRequest) -> None:
    _store_figures(ride, request)
    _mark_finished(ride, ended_at=request.ended_at or ride.started_at)
    ride.finished_at = ride.finished_at or get_current_time()


def _mark_finished(ride: Ride, *, ended_at: datetime) -> None:
    ride.state = RideState.FINISHED
    # The phone's clock may have moved back during the ride.
    ride.ended_at = max(ended_at, ride.started_at)
