"""Every PUT creates or replaces a record under the client's id, so each request can be repeated."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from hairpin.accounts.dependencies import CurrentUser
from hairpin.database import SessionDep
from hairpin.garage.models import Vehicle
from hairpin.garage.schemas import VehicleResponse
from hairpin.garage.service import get_vehicle
from hairpin.maintenance import costs, entries, reminders
from hairpin.maintenance.models import FuelEntry, Reminder, ServiceEntry
from hairpin.maintenance.odometer import apply_reading
from hairpin.maintenance.records import delete_record, lock_owned_vehicle
from hairpin.maintenance.schemas import (
    FuelEntryRequest,
    FuelEntryResponse,
    OdometerReadingRequest,
    ReminderListResponse,
    ReminderRequest,
    RunningCostsQuery,
    RunningCostsResponse,
    ServiceEntryRequest,
    ServiceEntryResponse,
)
from hairpin.pagination import Page, PageQuery
from hairpin.path_parameters import PathId

router = APIRouter(tags=["maintenance"])


def get_path_vehicle(vehicle_id: PathId, user: CurrentUser, session: SessionDep) -> Vehicle:
    return get_vehicle(session, owner_id=user.id, vehicle_id=vehicle_id)


def lock_path_vehicle(vehicle_id: PathId, user: CurrentUser, session: SessionDep) -> Vehicle:
    return lock_owned_vehicle(session, owner_id=user.id, vehicle_id=vehicle_id)


PathVehicle = Annotated[Vehicle, Depends(get_path_vehicle)]
LockedVehicle = Annotated[Vehicle, Depends(lock_path_vehicle)]
RecordId = Annotated[UUID, Path(alias="recordId")]


@router.get("/vehicles/{id}/service-entries")
def list_service_entries(
    vehicle: PathVehicle, session: SessionDep, query: Annotated[PageQuery, Query()]
) -> Page[ServiceEntryResponse]:
    page = entries.list_entries(session, ServiceEntry, vehicle_id=vehicle.id, query=query)
    return page.to_page(ServiceEntryResponse.model_validate)


@router.put("/vehicles/{id}/service-entries/{recordId}", status_code=HTTPStatus.NO_CONTENT)
def save_service_entry(
    vehicle: LockedVehicle, entry_id: RecordId, body: ServiceEntryRequest, session: SessionDep
) -> None:
    entries.save_entry(session, ServiceEntry, vehicle, entry_id=entry_id, request=body)


@router.delete("/vehicles/{id}/service-entries/{recordId}", status_code=HTTPStatus.NO_CONTENT)
def delete_service_entry(vehicle: LockedVehicle, entry_id: RecordId, session: SessionDep) -> None:
    delete_record(session, ServiceEntry, vehicle, entry_id)


@router.get("/vehicles/{id}/fuel-entries")
def list_fuel_entries(
    vehicle: PathVehicle, session: SessionDep, query: Annotated[PageQuery, Query()]
) -> Page[FuelEntryResponse]:
    return costs.list_fuel_entries(session, vehicle_id=vehicle.id, query=query)


@router.put("/vehicles/{id}/fuel-entries/{recordId}", status_code=HTTPStatus.NO_CONTENT)
def save_fuel_entry(
    vehicle: LockedVehicle, entry_id: RecordId, body: FuelEntryRequest, session: SessionDep
) -> None:
    entries.save_entry(session, FuelEntry, vehicle, entry_id=entry_id, request=body)


@router.delete("/vehicles/{id}/fuel-entries/{recordId}", status_code=HTTPStatus.NO_CONTENT)
def delete_fuel_entry(vehicle: LockedVehicle, entry_id: RecordId, session: SessionDep) -> None:
    delete_record(session, FuelEntry, vehicle, entry_id)


@router.get("/vehicles/{id}/running-costs")
def get_running_costs(
    vehicle: PathVehicle, session: SessionDep, query: Annotated[RunningCostsQuery, Query()]
) -> RunningCostsResponse:
    return costs.get_running_costs(session, vehicle, today=query.today)


@router.post("/vehicles/{id}/odometer-readings")
def apply_odometer_reading(
    vehicle: LockedVehicle, body: OdometerReadingRequest, session: SessionDep
) -> VehicleResponse:
    """Raises the mileage, and never lowers it. The reading covers the rides before `readAt`."""
    apply_reading(session, vehicle, mileage_km=body.mileage_km, read_at=body.read_at)
    return VehicleResponse.model_validate(vehicle)


@router.get("/reminders")
def list_reminders(user: CurrentUser, session: SessionDep) -> ReminderListResponse:
    """The reminders of the whole garage, which the app keeps for offline use."""
    return ReminderListResponse(items=reminders.list_reminders(session, owner_id=user.id))


@router.put("/vehicles/{id}/reminders/{recordId}", status_code=HTTPStatus.NO_CONTENT)
def save_reminder(
    vehicle: LockedVehicle, reminder_id: RecordId, body: ReminderRequest, session: SessionDep
) -> None:
    reminders.save_reminder(session, vehicle, reminder_id=reminder_id, request=body)


@router.delete("/vehicles/{id}/reminders/{recordId}", status_code=HTTPStatus.NO_CONTENT)
def delete_reminder(vehicle: LockedVehicle, reminder_id: RecordId, session: SessionDep) -> None:
    delete_record(session, Reminder, vehicle, reminder_id)
