from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from hairpin.database import Base, CreatedAt, PrimaryKey
from hairpin.limits.garage import MAX_VEHICLE_BRAND_LENGTH, MAX_VEHICLE_MODEL_LENGTH
from hairpin.motorcycle_categories import MotorcycleCategory

METRES_PER_KM = 1000


class VehicleKind(StrEnum):
    OWNED = "owned"
    INTERESTED = "interested"


class Vehicle(Base):
    __tablename__ = "vehicles"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[VehicleKind]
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

    created_at: Mapped[CreatedAt]

    @property
    def name(self) -> str:
        return f"{self.brand} {self.model}"

    @property
    def manual_brand(self) -> str | None:
        return self.brand

    @property
    def manual_model(self) -> str | None:
        return self.model

    @property
    def mileage_km(self) -> int:
        """Rounded half up, as the app rounds."""
        return (self.mileage_m + METRES_PER_KM // 2) // METRES_PER_KM
