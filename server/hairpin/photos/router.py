from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from hairpin.accounts.dependencies import CurrentClaims, CurrentUser
from hairpin.accounts.profile import lock_current_user
from hairpin.accounts.sessions import authenticate_user
from hairpin.config import SettingsDep
from hairpin.database import DatabaseDep, SessionDep
from hairpin.errors import ApiError, NotFoundError
from hairpin.limits.photos import PHOTO_UPLOAD_RATE
from hairpin.path_parameters import PathId
from hairpin.photos import service, storage
from hairpin.photos.errors import InvalidPhotoUrlError
from hairpin.photos.models import Photo
from hairpin.photos.processor import PhotoProcessorDep
from hairpin.photos.schemas import PhotoResponse, UploadedPhotoResponse
from hairpin.photos.urls import PhotoSize, calculate_remaining_seconds, is_signature_valid
from hairpin.rate_limiter import RateLimiterDep

router = APIRouter(tags=["photos"])


@router.post("/photos")
async def upload_photo(
    photo_id: Annotated[UUID, Form(alias="id", description="Chosen by the client.")],
    file: UploadFile,
    claims: CurrentClaims,
    database: DatabaseDep,
    processor: PhotoProcessorDep,
    rate_limiter: RateLimiterDep,
    settings: SettingsDep,
) -> UploadedPhotoResponse:
    """Stores a JPEG, PNG or WebP without its metadata. A repeated id returns the stored photo."""

    # Two short transactions, so that no connection is held while the image is decoded.
    def find_photo(session: Session) -> Photo | None:
        user = authenticate_user(session, claims=claims)
        rate_limiter.consume(PHOTO_UPLOAD_RATE, user.id)
        return service.find_uploaded_photo(session, owner_id=user.id, photo_id=photo_id)

    if stored_photo := await database.run_transaction(find_photo):
        return UploadedPhotoResponse.model_validate(stored_photo)

    storage_path, image = await processor.store_upload(file.file)

    def insert_photo(session: Session) -> Photo:
        user = lock_current_user(session, claims=claims)
        return service.insert_photo(
            session, owner_id=user.id, photo_id=photo_id, storage_path=storage_path, image=image
        )

    try:
        photo = await database.run_transaction(insert_photo)
    except ApiError:
        # For example, the account was deleted while the image was decoded.
        await run_in_threadpool(storage.delete_files, settings.media_directory, [storage_path])
        raise
    if photo.storage_path != storage_path:
        await run_in_threadpool(storage.delete_files, settings.media_directory, [storage_path])
    return UploadedPhotoResponse.model_validate(photo)


@router.get("/photos/{id}")
def get_photo(photo_id: PathId, user: CurrentUser, session: SessionDep) -> PhotoResponse:
    """Fresh URLs of one of the user's own photos."""
    photo = session.get(Photo, photo_id)
    if photo is None or photo.owner_id != user.id:
        raise NotFoundError(f"Photo {photo_id} does not exist.")
    return PhotoResponse.model_validate(photo)


@router.get(
    "/photos/{id}/{size}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def download_photo(
    photo_id: PathId,
    size: PhotoSize,
    expires: int,
    signature: str,
    database: DatabaseDep,
    settings: SettingsDep,
) -> FileResponse:
    """Needs no access token: use the `url` or `thumbnailUrl` of a photo as it is."""
    remaining_seconds = calculate_remaining_seconds(expires)
    if remaining_seconds <= 0:
        raise InvalidPhotoUrlError
    photo = await database.run_transaction(lambda session: session.get(Photo, photo_id))
    if photo is None or not is_signature_valid(
        size=size, expires=expires, signature=signature, key=photo.url_key
    ):
        raise InvalidPhotoUrlError

    path = storage.get_file_path(settings.media_directory, photo.storage_path, size)
    try:
        stat_result = await run_in_threadpool(path.stat)
    except FileNotFoundError as error:
        raise NotFoundError(f"The {size} file of photo {photo_id} does not exist.") from error
    return FileResponse(
        path,
        media_type="image/jpeg",
        stat_result=stat_result,
        headers={
            "Cache-Control": f"private, max-age={remaining_seconds}, immutable",
            "X-Content-Type-Options": "nosniff",
        },
    )
