from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from hairpin.errors import ApiError
from hairpin.limits.photos import MAX_PHOTO_PIXELS


class UnsupportedPhotoError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "photo_unsupported"
    message = "file must be a JPEG, PNG or WebP image."


class CorruptPhotoError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "photo_corrupt"
    message = "file is truncated or corrupt."


class PhotoTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "photo_too_large"
    message = f"file must have <= {MAX_PHOTO_PIXELS} pixels."


class PhotoIdConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "photo_id_conflict"
    message = "id is already in use."


class PhotoMissingError(ApiError):
    """The photo was never uploaded, was cleaned up, or is another user's.

    `fields` names each such id as `photoIds.<id>`, so that the app can upload it again.
    """

    status_code = HTTPStatus.CONFLICT
    code = "photo_missing"

    def __init__(self, photo_ids: Sequence[UUID]) -> None:
        super().__init__(
            f"The user has no photo with id {', '.join(map(str, photo_ids))}.",
            fields={f"photoIds.{photo_id}": self.code for photo_id in photo_ids},
        )


class TooManyPhotosError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "too_many_photos"

    def __init__(self, *, max_count: int) -> None:
        super().__init__(f"The list must have <= {max_count} photos.")


class InvalidPhotoUrlError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "photo_url_invalid"
    message = "The URL has expired or its signature is incorrect; fetch a new URL."


class PhotoStorageUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "photo_storage_unavailable"
    message = "MEDIA_DIRECTORY is full or not writable; retry the request."


class PhotoProcessorBusyError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "photo_processor_busy"
    message = "Too many photos are waiting to be processed; retry the request."
