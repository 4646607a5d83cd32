"""Reading and editing rides. hairpin.rides.upload creates and finishes them.

Writers lock the owner, then the ride, then its vehicles. A batch of points locks the ride only.
"""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, selectinload

from hairpin.accounts.locking import lock_user
from hairpin.errors import NotFoundError
from hairpin.garage.service import find_and_lock_vehicle, get_vehicle
from hairpin.pagination import PageResult, fetch_page
from hairpin.rides.errors import RideDeletedError, RideNotFinishedError, VehicleNotFoundError
from hairpin.rides.models import MileageStatus, Ride, RideOverview, RideState, RideTombstone
from hairpin.rides.schemas import (
    CropResponse,
    RideDetailResponse,
    RideListQuery,
    RideResponse,
    UpdateRideRequest,
)
from hairpin.rides.track_storage import get_visible_seqs
from hairpin.rides.vehicle_figures import lock_ride_vehicle, synchronize_vehicle, update_ride_totals


def get_ride(session: Session, *, owner_id: UUID, ride_id: UUID) -> Ride:
    ride = session.scalar(_select_ride(owner_id, ride_id))
    if ride is None:
        raise NotFoundError(f"Ride {ride_id} does not exist.")
    return ride


def find_active_ride(session: Session, *, owner_id: UUID) -> Ride | None:
    return session.scalar(select(Ride).where(Ride.owner_id == owner_id, Ride.active_marker == 1))


def list_rides(session: Session, *, owner_id: UUID, query: RideListQuery) -> PageResult[Ride]:
    """Finished rides, newest first."""
    statement = (
        select(Ride)
        .where(Ride.state == RideState.FINISHED)
        .options(selectinload(Ride.vehicle), selectinload(Ride.photo_links))
    )
    if query.vehicle_id is None:
        statement = statement.where(Ride.owner_id == owner_id)
        index_name = "ix_rides_owner_id_state_started_at_id"
    else:
        # A ride only links its owner's vehicle. Without owner_id, only the vehicle's index applies.
        vehicle = get_vehicle(session, owner_id=owner_id, vehicle_id=query.vehicle_id)
        statement = statement.where(Ride.vehicle == vehicle)
        index_name = "ix_rides_vehicle_id_state_started_at_id"
    order_by = [Ride.started_at, Ride.id]
    return fetch_page(session, statement, order_by=order_by, query=query, index_name=index_name)


def build_ride_detail(session: Session, ride: Ride) -> RideDetailResponse:
    overview = session.get(RideOverview, ride.id)
    seqs = get_visible_seqs(ride)
    return RideDetailResponse(
        **dict(RideResponse.model_validate(ride)),
        crop=CropResponse(from_seq=seqs.start, stop_seq=seqs.stop) if ride.is_cropped else None,
        story=ride.story,
        route=overview.route if overview else [],
        speed_profile_kmh=overview.speed_profile_kmh if overview else [],
        pause_count=overview.pause_count if overview else 0,
    )


def find_and_lock_ride(session: Session, *, owner_id: UUID, ride_id: UUID) -> Ride | None:
    """Return None for an unused ride_id; raise for a deleted ride or another user's."""
    statement = _select_ride(owner_id, ride_id).with_for_update()
    ride = session.scalar(statement.execution_options(populate_existing=True))
    if ride is None and _has_tombstone(session, owner_id, ride_id):
        raise RideDeletedError
    if ride is None and session.scalar(select(Ride.id).where(Ride.id == ride_id)):
        raise NotFoundError(f"Ride {ride_id} does not exist.")
    return ride


def lock_ride(session: Session, *, owner_id: UUID, ride_id: UUID) -> Ride:
    ride = find_and_lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    if ride is None:
        raise NotFoundError(f"Ride {ride_id} does not exist.")
    return ride


def update_ride(
    session: Session, *, owner_id: UUID, ride_id: UUID, request: UpdateRideRequest
) -> Ride:
    lock_user(session, user_id=owner_id)
    ride = lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    if "title" in request.model_fields_set:
        ride.title = request.title or None
    if "story" in request.model_fields_set:
        ride.story = request.story or None
    if request.vehicle_id is not None and request.vehicle_id != ride.vehicle_id:
        vehicle = find_and_lock_vehicle(session, owner_id=owner_id, vehicle_id=request.vehicle_id)
        if vehicle is None:
            raise VehicleNotFoundError
        with synchronize_vehicle(session, ride):
            ride.vehicle = vehicle
            ride.vehicle_name_snapshot = vehicle.name
    return ride


def confirm_mileage(session: Session, *, owner_id: UUID, ride_id: UUID) -> Ride:
    """Add the distance to the vehicle's mileage if its mileage_status is AVAILABLE."""
    lock_user(session, user_id=owner_id)
    ride = lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    if ride.state != RideState.FINISHED:
        raise RideNotFinishedError
    if ride.mileage_status != MileageStatus.ADDED:
        with synchronize_vehicle(session, ride):
            ride.is_mileage_confirmed = True
    return ride


def delete_ride(session: Session, *, owner_id: UUID, ride_id: UUID) -> None:
    """Leave a tombstone, also for an unused ride_id. The vehicle keeps the mileage it covered."""
    lock_user(session, user_id=owner_id)
    if _has_tombstone(session, owner_id, ride_id):
        return
    ride = find_and_lock_ride(session, owner_id=owner_id, ride_id=ride_id)
    session.add(RideTombstone(owner_id=owner_id, ride_id=ride_id))
    if ride is None:
        return
    vehicle = lock_ride_vehicle(session, ride)
    session.delete(ride)
    if vehicle:
        update_ride_totals(session, vehicle)


def _select_ride(owner_id: UUID, ride_id: UUID) -> Select[Ride]:
    return select(Ride).where(Ride.id == ride_id, Ride.owner_id == owner_id)


def _has_tombstone(session: Session, owner_id: UUID, ride_id: UUID) -> bool:
    return session.get(RideTombstone, (owner_id, ride_id)) is not None
