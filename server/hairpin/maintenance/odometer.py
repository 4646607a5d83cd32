"""Raises a vehicle's mileage to that of a log entry."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.clock import get_current_time
from hairpin.garage.models import Vehicle
from hairpin.garage.service import set_mileage
from hairpin.rides.models import Ride


def apply_reading(
    session: Session, vehicle: Vehicle, *, mileage_km: int, read_at: datetime
) -> None:
    """Never lowers the mileage of the locked vehicle, so a repeated request changes nothing."""
    if mileage_km <= vehicle.mileage_km:
        return
    read_at = min(read_at, get_current_time())
    set_mileage(vehicle, mileage_km=mileage_km, read_at=read_at)
    # A backdated reading does not include the rides that were added after it.
    later_rides = session.scalars(
        select(Ride).where(Ride.vehicle_id == vehicle.id, Ride.ended_at > read_at)
    )
    vehicle.mileage_m += sum(
        ride.mileage_added_m or 0 for ride in later_rides if not ride.is_covered_by_odometer
    )
