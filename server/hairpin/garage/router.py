from http import HTTPStatus

from fastapi import APIRouter

from hairpin.accounts.dependencies import CurrentUser
from hairpin.database import SessionDep
from hairpin.garage import service
from hairpin.garage.schemas import (
    CreateVehicleRequest,
    UpdateVehicleRequest,
    VehicleListResponse,
    VehicleResponse,
)
from hairpin.path_parameters import PathId

router = APIRouter(prefix="/vehicles", tags=["garage"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_vehicle(
    body: CreateVehicleRequest, user: CurrentUser, session: SessionDep
) -> VehicleResponse:
    """Idempotent on `id`."""
    vehicle = service.create_vehicle(session, owner_id=user.id, request=body)
    return VehicleResponse.model_validate(vehicle)


@router.get("")
def list_vehicles(user: CurrentUser, session: SessionDep) -> VehicleListResponse:
    """The whole garage, oldest first."""
    vehicles = service.list_vehicles(session, owner_id=user.id)
    return VehicleListResponse(items=[VehicleResponse.model_validate(item) for item in vehicles])


@router.get("/{id}")
def get_vehicle(vehicle_id: PathId, user: CurrentUser, session: SessionDep) -> VehicleResponse:
    vehicle = service.get_vehicle(session, owner_id=user.id, vehicle_id=vehicle_id)
    return VehicleResponse.model_validate(vehicle)


@router.patch("/{id}")
def update_vehicle(
    vehicle_id: PathId, body: UpdateVehicleRequest, user: CurrentUser, session: SessionDep
) -> VehicleResponse:
    vehicle = service.update_vehicle(session, owner_id=user.id, vehicle_id=vehicle_id, request=body)
    return VehicleResponse.model_validate(vehicle)
