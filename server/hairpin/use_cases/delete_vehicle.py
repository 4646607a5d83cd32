from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import update
from sqlalchemy.orm import Session

from hairpin.accounts.dependencies import CurrentUser
from hairpin.accounts.locking import lock_user
from hairpin.database import SessionDep
from hairpin.garage.errors import VehicleHasActiveRideError
from hairpin.garage.service import lock_vehicle
from hairpin.path_parameters import PathId
from hairpin.rides.models import Ride
from hairpin.rides.service import find_active_ride

router = APIRouter(tags=["garage"])


@router.delete("/vehicles/{id}", status_code=HTTPStatus.NO_CONTENT, name="delete_vehicle")
def handle_delete_vehicle(vehicle_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    """Refused during the vehicle's active ride. Its past rides keep its name."""
    delete_vehicle(session, owner_id=user.id, vehicle_id=vehicle_id)


def delete_vehicle(session: Session, *, owner_id: UUID, vehicle_id: UUID) -> None:
    lock_user(session, user_id=owner_id)
    vehicle = lock_vehicle(session, owner_id=owner_id, vehicle_id=vehicle_id)
    active_ride = find_active_ride(session, owner_id=owner_id)
    if active_ride and active_ride.vehicle_id == vehicle.id:
        raise VehicleHasActiveRideError
    session.execute(
        update(Ride)
        .where(Ride.vehicle_id == vehicle.id)
        .values(vehicle_id=None, vehicle_name_snapshot=vehicle.name, mileage_added_m=None)
    )
    session.delete(vehicle)
