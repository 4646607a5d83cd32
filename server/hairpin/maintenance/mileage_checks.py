"""Checks an entry's mileage against both logs and the vehicle."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.clock import get_current_time
from hairpin.garage.models import Vehicle
from hairpin.limits.maintenance import MILEAGE_JUMP_BASE_KM, MILEAGE_JUMP_DAILY_KM
from hairpin.maintenance.errors import (
    MileageAboveLaterEntryError,
    MileageBelowEarlierEntryError,
    MileageJumpError,
)
from hairpin.maintenance.models import FuelEntry, LogEntry, ServiceEntry
from hairpin.maintenance.schemas import LogEntryRequest

# A date, and the mileage in km on that date.
Reading = tuple[date, int]


def check_mileage(
    session: Session, vehicle: Vehicle, entry_id: UUID, request: LogEntryRequest
) -> None:
    """Entries of one date may have any order, because they have no time."""
    earlier, later = _find_adjacent_readings(session, vehicle, entry_id, request.occurred_on)
    if any(mileage_km > request.mileage_km for _, mileage_km in earlier):
        raise MileageBelowEarlierEntryError
    if any(mileage_km < request.mileage_km for _, mileage_km in later):
        raise MileageAboveLaterEntryError

    readings = [*earlier, *later, *_get_vehicle_readings(vehicle, request)]
    if not request.is_jump_confirmed and any(_is_jump(reading, request) for reading in readings):
        raise MileageJumpError


def _find_adjacent_readings(
    session: Session, vehicle: Vehicle, entry_id: UUID, occurred_on: date
) -> tuple[list[Reading], list[Reading]]:
    """Return each log's last reading before occurred_on, and its first one after."""
    earlier: list[Reading] = []
    later: list[Reading] = []
    models: list[type[LogEntry]] = [ServiceEntry, FuelEntry]
    for model in models:
        day, mileage = model.occurred_on, model.mileage_km
        others = select(day, mileage).where(model.vehicle_id == vehicle.id, model.id != entry_id)
        last_before = others.where(day < occurred_on).order_by(day.desc(), mileage.desc())
        first_after = others.where(day > occurred_on).order_by(day, mileage)
        earlier += [(row[0], row[1]) for row in session.execute(last_before.limit(1))]
        later += [(row[0], row[1]) for row in session.execute(first_after.limit(1))]
    return earlier, later


def _get_vehicle_readings(vehicle: Vehicle, request: LogEntryRequest) -> list[Reading]:
    if vehicle.mileage_set_at is None:
        return []
    # Rides have been added since mileage_set_at, so the mileage dates from between then and now.
    is_above = request.mileage_km > vehicle.mileage_km
    read_at = vehicle.mileage_set_at if is_above else get_current_time()
    return [(read_at.date(), vehicle.mileage_km)]


def _is_jump(reading: Reading, request: LogEntryRequest) -> bool:
    read_on, mileage_km = reading
    day_count = abs((request.occurred_on - read_on).days)
    max_difference_km = MILEAGE_JUMP_BASE_KM + day_count * MILEAGE_JUMP_DAILY_KM
    return abs(request.mileage_km - mileage_km) > max_difference_km
