from uuid import UUID

from pydantic import Field

from hairpin.photos.urls import PhotoSize, build_signed_url
from hairpin.schemas import ApiModel


class PhotoResponse(ApiModel):
    """Its URLs grant access to the files, so return it only to a permitted viewer."""

    id: UUID
    width: int
    height: int
    url: str = Field(description="Relative to the API's address; valid for one to two hours.")
    thumbnail_url: str


class UploadedPhotoResponse(PhotoResponse):
    storage_path: str


def build_photo_response(photo_id: UUID, width: int, height: int, url_key: bytes) -> PhotoResponse:
    """From a photo's columns, for a frequent page that loads no ORM objects."""
    return PhotoResponse(
        id=photo_id,
        width=width,
        height=height,
        url=build_signed_url(photo_id=photo_id, size=PhotoSize.FULL, key=url_key),
        thumbnail_url=build_signed_url(photo_id=photo_id, size=PhotoSize.THUMBNAIL, key=url_key),
    )
