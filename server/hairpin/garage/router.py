from http import HTTPStatus

from fastapi import APIRouter

from hairpin.accounts.dependencies import CurrentUser
from hairpin.database import SessionDep
from hairpin.garage import album, service
from hairpin.garage.schemas import (
    CreateVehicleRequest,
    SetSignaturePhotoRequest,
    UpdateVehicleRequest,
    VehicleListResponse,
    VehicleResponse,
)
from hairpin.path_parameters import PathId, PathPhotoId
from hairpin.photos.schemas import PhotoResponse

router = APIRouter(prefix="/vehicles", tags=["garage"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_vehicle(
    body: CreateVehicleRequest, user: CurrentUser, session: SessionDep
) -> VehicleResponse:
    """Idempotent on `id`, and for an Interested vehicle also on `modelId`."""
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


@router.get("/{id}/photos")
def list_vehicle_photos(
    vehicle_id: PathId, user: CurrentUser, session: SessionDep
) -> list[PhotoResponse]:
    photos = album.list_album(session, owner_id=user.id, vehicle_id=vehicle_id)
    return [PhotoResponse.model_validate(photo) for photo in photos]


@router.put("/{id}/photos/{photoId}")
def add_vehicle_photo(
    vehicle_id: PathId, photo_id: PathPhotoId, user: CurrentUser, session: SessionDep
) -> list[PhotoResponse]:
    """Appends an uploaded photo unless the album has it, and returns the whole album."""
    photos = album.add_to_album(session, owner_id=user.id, vehicle_id=vehicle_id, photo_id=photo_id)
    return [PhotoResponse.model_validate(photo) for photo in photos]


@router.delete("/{id}/photos/{photoId}", status_code=HTTPStatus.NO_CONTENT)
def remove_vehicle_photo(
    vehicle_id: PathId, photo_id: PathPhotoId, user: CurrentUser, session: SessionDep
) -> None:
    """Rides and posts that have the photo keep it."""
    album.remove_from_album(session, owner_id=user.id, vehicle_id=vehicle_id, photo_id=photo_id)


@router.put("/{id}/signature-photo")
def set_signature_photo(
    vehicle_id: PathId, body: SetSignaturePhotoRequest, user: CurrentUser, session: SessionDep
) -> VehicleResponse:
    """The photo must be in the vehicle's album."""
    vehicle = album.set_signature_photo(
        session, owner_id=user.id, vehicle_id=vehicle_id, photo_id=body.photo_id
    )
    return VehicleResponse.model_validate(vehicle)
