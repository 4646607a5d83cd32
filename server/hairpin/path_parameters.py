from typing import Annotated
from uuid import UUID

from fastapi import Path

# Binds `{id}` to a parameter of any name: `def get_ride(ride_id: PathId)` for `/rides/{id}`.
PathId = Annotated[UUID, Path(alias="id")]
PathPhotoId = Annotated[UUID, Path(alias="photoId")]
