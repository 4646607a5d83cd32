from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, selectinload

from hairpin.accounts.locking import lock_user
from hairpin.catalog.service import get_model
from hairpin.clock import get_current_time
from hairpin.errors import FieldErrorCode, NotFoundError, ValidationFailedError
from hairpin.garage.errors import GarageFullError
from hairpin.garage.models import METRES_PER_KM, Vehicle, VehicleKind
from hairpin.garage.schemas import CreateVehicleRequest, UpdateVehicleRequest
from hairpin.limits.garage import MAX_VEHICLES_PER_USER

CLEARABLE_FIELDS = {"category", "year", "displacement_cc"}


def create_vehicle(session: Session, *, owner_id: UUID, request: CreateVehicleRequest) -> Vehicle:
    """A repeated request.id, or a model that is already Interested, returns the stored vehicle."""
    lock_user(session, user_id=owner_id)
    if session.get(Vehicle, request.id) is not None:
        return get_vehicle(session, owner_id=owner_id, vehicle_id=request.id)
    if request.kind == VehicleKind.INTERESTED and request.model_id:
        statement = select(Vehicle).filter_by(
            owner_id=owner_id, kind=request.kind, model_id=request.model_id
        )
        if duplicate := session.scalar(statement):
            return duplicate
    vehicle_count = session.execute(select(func.count()).where(Vehicle.owner_id == owner_id))
    if vehicle_count.scalar_one() >= MAX_VEHICLES_PER_USER:
        raise GarageFullError

    vehicle = Vehicle(id=request.id, owner_id=owner_id, kind=request.kind)
    if request.model_id:
        _link_model(session, vehicle, model_id=request.model_id)
    _apply_details(vehicle, request)
    if request.mileage_km:
        set_mileage(vehicle, mileage_km=request.mileage_km, read_at=get_current_time())
    session.add(vehicle)
    session.flush()
    return vehicle


def list_vehicles(session: Session, *, owner_id: UUID) -> Sequence[Vehicle]:
    """Oldest first. MAX_VEHICLES_PER_USER bounds the list."""
    return session.scalars(
        select(Vehicle)
        .where(Vehicle.owner_id == owner_id)
        .order_by(Vehicle.created_at, Vehicle.id)
        .options(selectinload(Vehicle.catalog_model), selectinload(Vehicle.signature_photo))
    ).all()


def get_vehicle(session: Session, *, owner_id: UUID, vehicle_id: UUID) -> Vehicle:
    vehicle = session.scalar(_select_vehicle(owner_id, vehicle_id))
    if vehicle is None:
        raise NotFoundError(f"Vehicle {vehicle_id} does not exist.")
    return vehicle


def find_and_lock_vehicle(session: Session, *, owner_id: UUID, vehicle_id: UUID) -> Vehicle | None:
    statement = _select_vehicle(owner_id, vehicle_id).with_for_update()
    return session.scalar(statement.execution_options(populate_existing=True))


def lock_vehicle(session: Session, *, owner_id: UUID, vehicle_id: UUID) -> Vehicle:
    vehicle = find_and_lock_vehicle(session, owner_id=owner_id, vehicle_id=vehicle_id)
    if vehicle is None:
        raise NotFoundError(f"Vehicle {vehicle_id} does not exist.")
    return vehicle


def update_vehicle(
    session: Session, *, owner_id: UUID, vehicle_id: UUID, request: UpdateVehicleRequest
) -> Vehicle:
    vehicle = lock_vehicle(session, owner_id=owner_id, vehicle_id=vehicle_id)
    vehicle.kind = request.kind or vehicle.kind
    _apply_details(vehicle, request)
    # A form sends the displayed mileage back with every edit, which is not a new reading.
    if request.mileage_km is not None and request.mileage_km != vehicle.mileage_km:
        set_mileage(vehicle, mileage_km=request.mileage_km, read_at=get_current_time())
    return vehicle


def set_mileage(vehicle: Vehicle, *, mileage_km: int, read_at: datetime) -> None:
    """Store an odometer reading on a locked vehicle. It covers the rides that ended by read_at."""
    vehicle.mileage_m = mileage_km * METRES_PER_KM
    vehicle.mileage_set_at = read_at


def _link_model(session: Session, vehicle: Vehicle, *, model_id: UUID) -> None:
    model = get_model(session, model_id=model_id)
    vehicle.model_id = model.id
    vehicle.brand = model.brand
    vehicle.model = model.name
    vehicle.category = model.category
    vehicle.year = model.year
    vehicle.displacement_cc = model.displacement_cc


def _apply_details(vehicle: Vehicle, request: CreateVehicleRequest | UpdateVehicleRequest) -> None:
    if vehicle.model_id and (request.manual_brand or request.manual_model):
        raise ValidationFailedError(
            "A vehicle with modelId cannot have manualBrand or manualModel.",
            fields={"modelId": FieldErrorCode.INVALID},
        )
    vehicle.brand = request.manual_brand or vehicle.brand
    vehicle.model = request.manual_model or vehicle.model
    names = {"manualBrand": vehicle.brand, "manualModel": vehicle.model}
    if missing := {field: FieldErrorCode.REQUIRED for field, name in names.items() if not name}:
        raise ValidationFailedError(
            "A vehicle without modelId needs manualBrand and manualModel.", fields=missing
        )
    for field in CLEARABLE_FIELDS & request.model_fields_set:
        setattr(vehicle, field, getattr(request, field))


def _select_vehicle(owner_id: UUID, vehicle_id: UUID) -> Select[Vehicle]:
    return select(Vehicle).where(Vehicle.id == vehicle_id, Vehicle.owner_id == owner_id)
