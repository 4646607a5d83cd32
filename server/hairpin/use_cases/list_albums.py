from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import exists, select
from sqlalchemy.orm import selectinload

from hairpin.accounts.dependencies import CurrentUser
from hairpin.catalog.schemas import ModelResponse
from hairpin.database import SessionDep
from hairpin.garage.models import Vehicle, VehiclePhoto
from hairpin.pagination import Page, PageQuery, fetch_page
from hairpin.photos.links import load_photos_by_parent
from hairpin.photos.schemas import PhotoResponse
from hairpin.schemas import ApiModel

router = APIRouter(tags=["photos"])


class AlbumResponse(ApiModel):
    vehicle_id: UUID
    name: str
    catalog_model: ModelResponse | None
    photos: list[PhotoResponse]


@router.get("/albums")
def list_albums(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: SessionDep
) -> Page[AlbumResponse]:
    """The user's vehicles that have photos, oldest first, for the photo picker."""
    statement = (
        select(Vehicle)
        .where(Vehicle.owner_id == user.id, exists().where(VehiclePhoto.parent_id == Vehicle.id))
        .options(selectinload(Vehicle.catalog_model))
    )
    page = fetch_page(
        session, statement, order_by=[Vehicle.created_at, Vehicle.id], query=query, descending=False
    )
    photos = load_photos_by_parent(
        session, VehiclePhoto, parent_ids=[vehicle.id for vehicle in page.items]
    )
    return page.to_page(
        lambda vehicle: AlbumResponse(
            vehicle_id=vehicle.id,
            name=vehicle.name,
            catalog_model=vehicle.catalog_model,
            photos=[PhotoResponse.model_validate(photo) for photo in photos[vehicle.id]],
        )
    )
