from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hairpin.catalog.models import CatalogModel
from hairpin.database import Base, CreatedAt, PrimaryKey
from hairpin.limits.garage import MAX_VEHICLE_BRAND_LENGTH, MAX_VEHICLE_MODEL_LENGTH
from hairpin.motorcycle_categories import MotorcycleCategory
from hairpin.photos.models import Photo, PhotoLink

METRES_PER_KM = 1000


class VehicleKind(StrEnum):
    OWNED = "owned"
    INTERESTED = "interested"


class Vehicle(Base):
    __tablename__ = "vehicles"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[VehicleKind]
    model_id: Mapped[UUID | None] = mapped_column(ForeignKey(CatalogModel.id), index=True)
    # Entered by the rider, or copied from the catalogue model, so that a name needs no join.
    brand: Mapped[str] = mapped_column(String(MAX_VEHICLE_BRAND_LENGTH))
    model: Mapped[str] = mapped_column(String(MAX_VEHICLE_MODEL_LENGTH))
    category: Mapped[MotorcycleCategory | None]
    year: Mapped[int | None]
    displacement_cc: Mapped[int | None]

    mileage_m: Mapped[int] = mapped_column(BigInteger, default=0)
    # When the rider last entered an odometer reading, which covers every earlier ride.
    mileage_set_at: Mapped[datetime | None]

    # Totals of the finished rides, written by hairpin.rides.vehicle_figures.
    ride_count: Mapped[int] = mapped_column(default=0)
    recorded_distance_m: Mapped[float] = mapped_column(default=0)
    longest_ride_m: Mapped[float] = mapped_column(default=0)

    # One of the album's photos. Null only while the album is empty.
    signature_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Photo.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreatedAt]

    catalog_model: Mapped[CatalogModel | None] = relationship()
    signature_photo: Mapped[Photo | None] = relationship()

    @property
    def name(self) -> str:
        return f"{self.brand} {self.model}"

    @property
    def manual_brand(self) -> str | None:
        return None if self.model_id else self.brand

    @property
    def manual_model(self) -> str | None:
        return None if self.model_id else self.model

    @property
    def mileage_km(self) -> int:
        """Rounded half up, as the app rounds."""
        return (self.mileage_m + METRES_PER_KM // 2) // METRES_PER_KM


class VehiclePhoto(PhotoLink):
    __tablename__ = "vehicle_photos"

    parent_id: Mapped[UUID] = mapped_column(
        ForeignKey(Vehicle.id, ondelete="CASCADE"), primary_key=True
    )
