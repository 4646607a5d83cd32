from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from hairpin.accounts.authors import AuthorResponse
from hairpin.catalog.normalization import build_name_key
from hairpin.catalog.schemas import ModelResponse, validate_model_year
from hairpin.errors import FieldErrorCode
from hairpin.limits import market as limits
from hairpin.limits.catalog import MAX_MODEL_BRAND_LENGTH, MAX_MODEL_NAME_LENGTH
from hairpin.maintenance.schemas import ServiceRecord
from hairpin.market.models import AccidentDeclaration
from hairpin.moderation.schemas import ModerationFields
from hairpin.pagination import PageQuery
from hairpin.photos.schemas import PhotoResponse
from hairpin.regions import Region
from hairpin.schemas import ApiModel, MultilineText, SingleLineText


def validate_brand_key(brand: str) -> str:
    # Folding drops punctuation and expands ligatures, so the key's length differs from the text's.
    if not 1 <= len(build_name_key(brand)) <= MAX_MODEL_BRAND_LENGTH:
        raise PydanticCustomError(
            FieldErrorCode.INVALID.value,
            "Brand must normalize to between 1 and {max_length} characters",
            {"max_length": MAX_MODEL_BRAND_LENGTH},
        )
    return brand


BrandName = Annotated[
    SingleLineText,
    Field(min_length=1, max_length=MAX_MODEL_BRAND_LENGTH),
    AfterValidator(validate_brand_key),
]
ModelText = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_MODEL_NAME_LENGTH)]
HistoryText = Annotated[MultilineText, Field(max_length=limits.MAX_LISTING_HISTORY_LENGTH)]
Description = Annotated[MultilineText, Field(max_length=limits.MAX_LISTING_DESCRIPTION_LENGTH)]
PriceBound = Annotated[int, Field(ge=0, le=limits.MAX_LISTING_PRICE_KRW)]


class UpdateListingRequest(ApiModel):
    """Has either modelId, or brand and modelText. With modelId, both are the catalogue's."""

    photo_ids: list[UUID] = Field(min_length=1, max_length=limits.MAX_LISTING_PHOTOS)
    model_id: UUID | None = None
    brand: BrandName | None = None
    model_text: ModelText | None = None
    vehicle_id: UUID | None = Field(
        default=None, description="Linked only if it is one of the seller's owned vehicles."
    )
    year: Annotated[int, Field(ge=limits.MIN_LISTING_YEAR), AfterValidator(validate_model_year)]
    mileage_km: int = Field(ge=0, le=limits.MAX_LISTING_MILEAGE_KM)
    price_krw: int = Field(ge=limits.MIN_LISTING_PRICE_KRW, le=limits.MAX_LISTING_PRICE_KRW)
    region: Region
    accident_declaration: AccidentDeclaration
    accident_history: HistoryText = Field(default="", description="Required after a repair.")
    maintenance_notes: HistoryText = ""
    description: Description = ""
    includes_service_history: bool = Field(
        default=False,
        description="Copies the vehicle's service log. Without a vehicle, keeps the earlier copy.",
    )


class CreateListingRequest(UpdateListingRequest):
    id: UUID


class ListingSort(StrEnum):
    NEWEST = "newest"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"


class ListingListQuery(PageQuery):
    """`brand` is any spelling. Price bounds are inclusive. A listing matches every word of `q`."""

    q: Annotated[SingleLineText, Field(max_length=limits.MAX_LISTING_SEARCH_LENGTH)] = ""
    brand: BrandName | None = None
    region: Region | None = None
    min_price_krw: PriceBound | None = None
    max_price_krw: PriceBound | None = None
    sort: ListingSort = ListingSort.NEWEST

    @field_validator("max_price_krw")
    @classmethod
    def validate_price_order(cls, maximum: int | None, info: ValidationInfo) -> int | None:
        if maximum is not None and maximum < (info.data.get("min_price_krw") or 0):
            raise PydanticCustomError(
                FieldErrorCode.OUT_OF_RANGE.value, "maxPriceKrw must be >= minPriceKrw"
            )
        return maximum


class ListingFields(ModerationFields):
    id: UUID
    seller_id: UUID
    brand: str
    brand_ko: str | None
    model_text: str
    year: int
    mileage_km: int
    price_krw: int
    region: Region
    accident_declaration: AccidentDeclaration
    service_record_count: int
    created_at: datetime


class ListingSummaryResponse(ListingFields):
    cover_photo: PhotoResponse | None
    photo_count: int


class ListingResponse(ListingFields):
    seller: AuthorResponse
    model_id: UUID | None
    catalog_model: ModelResponse | None
    vehicle_id: UUID | None = Field(description="Null for everyone but the seller.")
    status: Literal["active"] = Field(default="active", description="A deleted listing is a 404.")
    photo_ids: list[UUID]
    photos: list[PhotoResponse]
    accident_history: str
    maintenance_notes: str
    description: str
    service_records: list[ServiceRecord]
    updated_at: datetime


class ListingBrandResponse(ApiModel):
    key: str
    name: str
    name_ko: str | None


class ListingBrandListResponse(ApiModel):
    items: list[ListingBrandResponse]
