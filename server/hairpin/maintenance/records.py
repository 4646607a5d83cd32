"""What the logs and the reminders share: ownership, saving under a client's id, and deletion."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from hairpin.errors import NotFoundError
from hairpin.garage.models import Vehicle, VehicleKind
from hairpin.garage.service import lock_vehicle
from hairpin.maintenance.errors import VehicleNotOwnedError
from hairpin.maintenance.models import VehicleRecord
from hairpin.schemas import ApiModel

RecordT = TypeVar("RecordT", bound=VehicleRecord)


def lock_owned_vehicle(session: Session, *, owner_id: UUID, vehicle_id: UUID) -> Vehicle:
    """Every write holds this lock, so that its checks see all of the vehicle's records."""
    vehicle = lock_vehicle(session, owner_id=owner_id, vehicle_id=vehicle_id)
    if vehicle.kind is not VehicleKind.OWNED:
        raise VehicleNotOwnedError
    return vehicle


def find_record(
    session: Session, model: type[RecordT], vehicle: Vehicle, record_id: UUID
) -> RecordT | None:
    """Return None for an unused id, and refuse an id that another vehicle's record has."""
    record = session.get(model, record_id)
    if record and record.vehicle_id != vehicle.id:
        raise NotFoundError(f"Vehicle {vehicle.id} has no record {record_id}.")
    return record


def count_records(session: Session, model: type[VehicleRecord], vehicle: Vehicle) -> int:
    return session.execute(select(func.count()).where(model.vehicle_id == vehicle.id)).scalar_one()


def store_record(session: Session, record: VehicleRecord, request: ApiModel) -> None:
    for field, value in request.model_dump(by_alias=False).items():
        setattr(record, field, value)
    session.add(record)
    session.flush()


def delete_record(
    session: Session, model: type[VehicleRecord], vehicle: Vehicle, record_id: UUID
) -> None:
    """An unknown record_id is no error, so that a retry succeeds."""
    session.execute(delete(model).where(model.id == record_id, model.vehicle_id == vehicle.id))
