from uuid import UUID

from pydantic import Field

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
