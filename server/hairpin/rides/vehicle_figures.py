"""Keeps a vehicle's mileage and ride totals in agreement with its rides."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hairpin.garage.models import Vehicle
from hairpin.garage.service import lock_vehicle
from hairpin.rides.models import MileageStatus, Ride, RideState


@contextmanager
def synchronize_vehicle(session: Session, ride: Ride) -> Iterator[None]:
    """Wrap every change to a locked ride's vehicle, distance, end or mileage confirmation.

    The ride's metres leave its vehicle's mileage before the change and enter the mileage of the
    vehicle that it has afterwards. A vehicle assigned in the block must already be locked.
    """
    previous_vehicle = lock_ride_vehicle(session, ride)
    # A later odometer reading replaced the mileage that held these metres.
    if previous_vehicle and ride.mileage_added_m and not ride.is_covered_by_odometer:
        previous_vehicle.mileage_m = max(previous_vehicle.mileage_m - ride.mileage_added_m, 0)
    ride.mileage_added_m = None

    yield

    is_addable = ride.is_mileage_confirmed and ride.mileage_status == MileageStatus.AVAILABLE
    if ride.vehicle and is_addable:
        ride.mileage_added_m = round(ride.distance_m)
        ride.vehicle.mileage_m += ride.mileage_added_m
    for vehicle in {previous_vehicle, ride.vehicle}:
        if vehicle:
            update_ride_totals(session, vehicle)


def lock_ride_vehicle(session: Session, ride: Ride) -> Vehicle | None:
    if ride.vehicle_id is None:
        return None
    return lock_vehicle(session, owner_id=ride.owner_id, vehicle_id=ride.vehicle_id)


def update_ride_totals(session: Session, vehicle: Vehicle) -> None:
    """Store the totals on the locked vehicle, from a covering index, so that reads scan no ride."""
    vehicle.ride_count, vehicle.recorded_distance_m, vehicle.longest_ride_m = session.execute(
        select(
            func.count(),
            func.coalesce(func.sum(Ride.distance_m), 0),
            func.coalesce(func.max(Ride.distance_m), 0),
        ).where(Ride.vehicle_id == vehicle.id, Ride.state == RideState.FINISHED)
    ).one()
