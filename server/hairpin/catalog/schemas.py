from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from hairpin.clock import get_latest_local_date
from hairpin.errors import FieldErrorCode
from hairpin.limits import catalog as limits
from hairpin.motorcycle_categories import MotorcycleCategory
from hairpin.pagination import Page, PageQuery
from hairpin.schemas import ApiModel, ErrorResponse, SingleLineText


def get_max_model_year() -> int:
    return get_latest_local_date().year + 1


def validate_model_year(year: int) -> int:
    max_year = get_max_model_year()
    if year > max_year:
        raise PydanticCustomError(
            FieldErrorCode.OUT_OF_RANGE.value, "Year must be <= {max_year}", {"max_year": max_year}
        )
    return year


YearBound = Annotated[int, Field(ge=limits.MIN_MODEL_YEAR), AfterValidator(validate_model_year)]
PriceBound = Annotated[int, Field(ge=0, le=limits.MAX_MODEL_PRICE_KRW)]
DisplacementBound = Annotated[int, Field(ge=0, le=limits.MAX_MODEL_DISPLACEMENT_CC)]


class ModelSort(StrEnum):
    RELEVANCE = "relevance"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"
    DISPLACEMENT_ASC = "displacement_asc"
    DISPLACEMENT_DESC = "displacement_desc"
    NEWEST = "newest"


class ModelSearchQuery(PageQuery):
    """Bounds are inclusive. `brand` and `category` repeat, and match any of their values."""

    q: Annotated[SingleLineText, Field(max_length=limits.MAX_MODEL_QUERY_LENGTH)] = ""
    brand: list[str] = Field(default=[], max_length=limits.MAX_MODEL_FILTER_BRANDS)
    category: list[MotorcycleCategory] = Field(default=[], max_length=len(MotorcycleCategory))
    min_price_krw: PriceBound | None = None
    max_price_krw: PriceBound | None = None
    min_displacement_cc: DisplacementBound | None = None
    max_displacement_cc: DisplacementBound | None = None
    min_year: YearBound | None = None
    max_year: YearBound | None = None
    sort: ModelSort = ModelSort.RELEVANCE

    @field_validator("max_price_krw", "max_displacement_cc", "max_year")
    @classmethod
    def validate_bound_order(cls, maximum: int | None, info: ValidationInfo) -> int | None:
        minimum = info.data.get(str(info.field_name).replace("max_", "min_"))
        if minimum is not None and maximum is not None and maximum < minimum:
            raise PydanticCustomError(
                FieldErrorCode.OUT_OF_RANGE.value, "Maximum must not be less than the minimum"
            )
        return maximum


class ModelLookupQuery(ApiModel):
    id: list[UUID] = Field(min_length=1, max_length=limits.MAX_MODEL_LOOKUP_IDS)


class ModelResponse(ApiModel):
    id: UUID
    brand: str
    brand_ko: str | None
    brand_key: str
    name: str
    category: MotorcycleCategory
    displacement_cc: int
    year: int
    power_hp: float | None
    weight_kg: float | None
    seat_height_mm: int | None
    fuel_l: float | None
    ref_price_krw: int | None
    official_url: str | None
    retailer_url: str | None


class ModelSearchResponse(Page[ModelResponse]):
    total_count: int


class ModelListResponse(ApiModel):
    items: list[ModelResponse]


class BrandResponse(ApiModel):
    key: str
    name: str
    name_ko: str | None
    model_count: int


class BrandListResponse(ApiModel):
    items: list[BrandResponse]


class ImportQuery(ApiModel, extra="forbid"):
    """Unknown parameters are refused, so that a misspelled `dryRun` never imports."""

    dry_run: bool = False


class ImportIssue(ApiModel):
    """`row` is the spreadsheet's row number; it is null when the whole file is unreadable."""

    row: int | None = None
    column: str | None = None
    cause: str


class ImportErrorResponse(ErrorResponse):
    issues: list[ImportIssue]


class ImportResponse(ApiModel):
    dry_run: bool
    created_count: int
    updated_count: int
    unchanged_count: int
    ignored_columns: list[str]
