"""A vehicle's memory photos. While there are any, one of them is its signature photo."""

from uuid import UUID

from sqlalchemy.orm import Session

from hairpin.errors import NotFoundError
from hairpin.garage.models import Vehicle, VehiclePhoto
from hairpin.garage.service import get_vehicle, lock_vehicle
from hairpin.limits.garage import MAX_VEHICLE_PHOTOS
from hairpin.photos.links import append_photos, list_photos, remove_photo
from hairpin.photos.models import Photo


def list_album(session: Session, *, owner_id: UUID, vehicle_id: UUID) -> list[Photo]:
    vehicle = get_vehicle(session, owner_id=owner_id, vehicle_id=vehicle_id)
    return list_photos(session, VehiclePhoto, parent_id=vehicle.id)


def add_to_album(
    session: Session, *, owner_id: UUID, vehicle_id: UUID, photo_id: UUID
) -> list[Photo]:
    """Return the whole album. Its first photo becomes the signature photo."""
    vehicle = lock_vehicle(session, owner_id=owner_id, vehicle_id=vehicle_id)
    photos = append_photos(
        session,
        VehiclePhoto,
        parent_id=vehicle.id,
        owner_id=owner_id,
        photo_ids=[photo_id],
        max_count=MAX_VEHICLE_PHOTOS,
    )
    vehicle.signature_photo_id = vehicle.signature_photo_id or photos[0].id
    return photos


def remove_from_album(
    session: Session, *, owner_id: UUID, vehicle_id: UUID, photo_id: UUID
) -> None:
    """The first remaining photo replaces a removed signature photo."""
    vehicle = lock_vehicle(session, owner_id=owner_id, vehicle_id=vehicle_id)
    remove_photo(session, VehiclePhoto, parent_id=vehicle.id, photo_id=photo_id)
    if vehicle.signature_photo_id == photo_id:
        photos = list_photos(session, VehiclePhoto, parent_id=vehicle.id)
        vehicle.signature_photo_id = photos[0].id if photos else None


def set_signature_photo(
    session: Session, *, owner_id: UUID, vehicle_id: UUID, photo_id: UUID
) -> Vehicle:
    vehicle = lock_vehicle(session, owner_id=owner_id, vehicle_id=vehicle_id)
    if session.get(VehiclePhoto, {"parent_id": vehicle.id, "photo_id": photo_id}) is None:
        raise NotFoundError(f"Photo {photo_id} is not in the album of vehicle {vehicle_id}.")
    vehicle.signature_photo_id = photo_id
    return vehicle
