from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from hairpin.catalog.schemas import ModelResponse, validate_model_year
from hairpin.garage.models import VehicleKind
from hairpin.limits.garage import (
    MAX_VEHICLE_BRAND_LENGTH,
    MAX_VEHICLE_DISPLACEMENT_CC,
    MAX_VEHICLE_MILEAGE_KM,
    MAX_VEHICLE_MODEL_LENGTH,
    MIN_VEHICLE_YEAR,
)
from hairpin.motorcycle_categories import MotorcycleCategory
from hairpin.photos.schemas import PhotoResponse
from hairpin.schemas import ApiModel, SingleLineText

Brand = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_VEHICLE_BRAND_LENGTH)]
ModelName = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_VEHICLE_MODEL_LENGTH)]
ModelYear = Annotated[int, Field(ge=MIN_VEHICLE_YEAR), AfterValidator(validate_model_year)]
DisplacementCc = Annotated[int, Field(ge=0, le=MAX_VEHICLE_DISPLACEMENT_CC)]
MileageKm = Annotated[int, Field(ge=0, le=MAX_VEHICLE_MILEAGE_KM)]


class CreateVehicleRequest(ApiModel):
    """Has either modelId, or manualBrand and manualModel.

    With modelId, an omitted category, year or displacementCc is the catalogue model's.
    """

    id: UUID
    kind: VehicleKind
    model_id: UUID | None = None
    manual_brand: Brand | None = None
    manual_model: ModelName | None = None
    category: MotorcycleCategory | None = None
    year: ModelYear | None = None
    displacement_cc: DisplacementCc | None = None
    mileage_km: MileageKm | None = None


class UpdateVehicleRequest(ApiModel):
    """An omitted field is unchanged. Null clears category, year and displacementCc only."""

    # An owned vehicle can have rides, so it never moves back to Interested.
    kind: Literal[VehicleKind.OWNED] | None = None
    manual_brand: Brand | None = None
    manual_model: ModelName | None = None
    category: MotorcycleCategory | None = None
    year: ModelYear | None = None
    displacement_cc: DisplacementCc | None = None
    mileage_km: MileageKm | None = None


class SetSignaturePhotoRequest(ApiModel):
    photo_id: UUID


class VehicleResponse(ApiModel):
    """name, brand and model are the catalogue model's or else the manual ones."""

    id: UUID
    owner_id: UUID
    kind: VehicleKind
    name: str
    brand: str
    model: str
    model_id: UUID | None
    catalog_model: ModelResponse | None
    manual_brand: str | None
    manual_model: str | None
    category: MotorcycleCategory | None
    year: int | None
    displacement_cc: int | None
    mileage_km: int
    mileage_set_at: datetime | None
    ride_count: int
    recorded_distance_m: float
    longest_ride_m: float
    signature_photo_id: UUID | None
    signature_photo: PhotoResponse | None
    created_at: datetime


class VehicleListResponse(ApiModel):
    items: list[VehicleResponse]
