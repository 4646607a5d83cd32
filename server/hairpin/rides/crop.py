"""A crop selects a seq range of a ride. It replaces the times and figures, and keeps all points."""

from uuid import UUID

from sqlalchemy.orm import Session

from hairpin.accounts.locking import lock_user
from hairpin.limits.rides import MIN_CROP_POINTS
from hairpin.rides.errors import InvalidCropError, RideNotUploadedError
from hairpin.rides.models import Ride, UncroppedRide
from hairpin.rides.points import convert_to_datetime
from hairpin.rides.schemas import CropRideRequest
from hairpin.rides.service import lock_ride
from hairpin.rides.track_storage import get_stop_seq, read_visible_track
from hairpin.rides.upload import store_overview
from hairpin.rides.vehicle_figures import synchronize_vehicle
from hairpin.sharing.publishing import republish_ride


def crop_ride(session: Session, *, owner_id: UUID, ride_id: UUID, request: CropRideRequest) -> Ride:
    lock_user(session, user_id=owner_id)
    ride = lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    # A complete upload ignores every repeated upload request, so none can overwrite the crop.
    if not ride.is_upload_complete:
        raise RideNotUploadedError
    point_count = get_stop_seq(ride)
    if not request.from_seq + MIN_CROP_POINTS <= request.stop_seq <= point_count:
        raise InvalidCropError
    is_start_cropped = request.from_seq > 0
    is_end_cropped = request.stop_seq < point_count
    if not is_start_cropped and not is_end_cropped:
        return remove_crop(session, owner_id=owner_id, ride_id=ride_id)

    uncropped = session.get(UncroppedRide, ride.id) or _store_uncropped(session, ride)
    ride.visible_from_seq = request.from_seq if is_start_cropped else None
    ride.visible_stop_seq = request.stop_seq if is_end_cropped else None
    track = read_visible_track(session, ride=ride)
    first_time, last_time = map(convert_to_datetime, track["time_ms"][[0, -1]].tolist())
    with synchronize_vehicle(session, ride):
        ride.started_at = first_time if is_start_cropped else uncropped.started_at
        ride.ended_at = max(last_time if is_end_cropped else uncropped.ended_at, ride.started_at)
        ride.distance_m = request.distance_m
        ride.moving_seconds = round(request.moving_seconds)
        ride.max_speed_kmh = request.max_speed_kmh
    store_overview(session, ride, track)
    republish_ride(session, ride=ride)
    return ride


def remove_crop(session: Session, *, owner_id: UUID, ride_id: UUID) -> Ride:
    lock_user(session, user_id=owner_id)
    ride = lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    uncropped = session.get(UncroppedRide, ride.id)
    if uncropped is None:
        return ride

    ride.visible_from_seq = ride.visible_stop_seq = None
    with synchronize_vehicle(session, ride):
        ride.started_at = uncropped.started_at
        ride.ended_at = uncropped.ended_at
        ride.distance_m = uncropped.distance_m
        ride.moving_seconds = uncropped.moving_seconds
        ride.max_speed_kmh = uncropped.max_speed_kmh
    session.delete(uncropped)
    store_overview(session, ride, read_visible_track(session, ride=ride))
    republish_ride(session, ride=ride)
    return ride


def _store_uncropped(session: Session, ride: Ride) -> UncroppedRide:
    uncropped = UncroppedRide(
        ride_id=ride.id,
        started_at=ride.started_at,
        ended_at=ride.ended_at,
        distance_m=ride.distance_m,
        moving_seconds=ride.moving_seconds,
        max_speed_kmh=ride.max_speed_kmh,
    )
    session.add(uncropped)
    return uncropped
