"""A ride's photos. Each write concerns one photo, so that queued writes can repeat in any order."""

from http import HTTPStatus

from fastapi import APIRouter

from hairpin.accounts.dependencies import CurrentUser
from hairpin.database import SessionDep
from hairpin.limits.photos import MAX_RIDE_PHOTOS
from hairpin.path_parameters import PathId, PathPhotoId
from hairpin.photos.links import append_photos, list_photos, remove_photo
from hairpin.photos.schemas import PhotoResponse
from hairpin.rides.models import RidePhoto
from hairpin.rides.service import get_ride, lock_ride

router = APIRouter(prefix="/rides/{id}/photos", tags=["rides"])


@router.get("")
def list_ride_photos(
    ride_id: PathId, user: CurrentUser, session: SessionDep
) -> list[PhotoResponse]:
    ride = get_ride(session, owner_id=user.id, ride_id=ride_id)
    photos = list_photos(session, RidePhoto, parent_id=ride.id)
    return [PhotoResponse.model_validate(photo) for photo in photos]


@router.put("/{photoId}")
def add_ride_photo(
    ride_id: PathId, photo_id: PathPhotoId, user: CurrentUser, session: SessionDep
) -> list[PhotoResponse]:
    """Appends an uploaded photo unless the ride has it, and returns all of the ride's photos."""
    ride = lock_ride(session, owner_id=user.id, ride_id=ride_id)
    photos = append_photos(
        session,
        RidePhoto,
        parent_id=ride.id,
        owner_id=user.id,
        photo_ids=[photo_id],
        max_count=MAX_RIDE_PHOTOS,
    )
    return [PhotoResponse.model_validate(photo) for photo in photos]


@router.delete("/{photoId}", status_code=HTTPStatus.NO_CONTENT)
def remove_ride_photo(
    ride_id: PathId, photo_id: PathPhotoId, user: CurrentUser, session: SessionDep
) -> None:
    """Albums and posts that have the photo keep it."""
    ride = lock_ride(session, owner_id=user.id, ride_id=ride_id)
    remove_photo(session, RidePhoto, parent_id=ride.id, photo_id=photo_id)
