"""Creates the demo vehicles and their albums."""

from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.seed.garages import DemoVehicle
from dev.server.seed.photos import list_demo_photo_names, seed_photo
from hairpin.accounts.models import User
from hairpin.catalog.models import Brand, CatalogModel
from hairpin.config import Settings
from hairpin.garage.album import add_to_album
from hairpin.garage.models import Vehicle, VehicleKind
from hairpin.garage.schemas import CreateVehicleRequest
from hairpin.garage.service import create_vehicle, set_mileage


def seed_vehicle(session: Session, user: User, demo: DemoVehicle, kind: VehicleKind) -> Vehicle:
    """Links the catalogue model of the same name. Without one, the vehicle is a manual entry."""
    model_id = session.scalar(
        select(CatalogModel.id)
        .join(Brand)
        .where(Brand.name == demo.brand, CatalogModel.name == demo.model)
        .order_by(CatalogModel.year.desc())
    )
    request = CreateVehicleRequest(
        id=uuid4(),
        kind=kind,
        model_id=model_id,
        manual_brand=None if model_id else demo.brand,
        manual_model=None if model_id else demo.model,
        category=demo.category,
        year=demo.year,
        displacement_cc=demo.displacement_cc,
    )
    vehicle = create_vehicle(session, owner_id=user.id, request=request)
    if kind == VehicleKind.OWNED:
        set_mileage(vehicle, mileage_km=demo.mileage_km, read_at=user.created_at)
    return vehicle


def seed_album(session: Session, settings: Settings, vehicle: Vehicle) -> None:
    """Adds the pictures of one bike of the vehicle's category, and then the landscapes."""
    category, color, _ = list_demo_photo_names(f"{vehicle.category}-")[0].split("-")
    for name in [
        *list_demo_photo_names(f"{category}-{color}-"),
        *list_demo_photo_names("landscape-"),
    ]:
        photo = seed_photo(session, settings, owner_id=vehicle.owner_id, name=name)
        add_to_album(session, owner_id=vehicle.owner_id, vehicle_id=vehicle.id, photo_id=photo.id)
