from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from hairpin.clock import get_latest_local_date
from hairpin.errors import FieldErrorCode
from hairpin.garage.schemas import MileageKm
from hairpin.limits import maintenance as limits
from hairpin.maintenance.models import ServiceType
from hairpin.schemas import ApiModel, MultilineText, SingleLineText, Timestamp


def validate_entry_date(value: date) -> date:
    max_date = get_latest_local_date()
    if value.year < limits.MIN_ENTRY_YEAR or value > max_date:
        raise PydanticCustomError(
            FieldErrorCode.OUT_OF_RANGE.value,
            "Date must be between the year {min_year} and {max_date}",
            {"min_year": limits.MIN_ENTRY_YEAR, "max_date": max_date.isoformat()},
        )
    return value


EntryDate = Annotated[date, AfterValidator(validate_entry_date)]
CostKrw = Annotated[int, Field(ge=0, le=limits.MAX_ENTRY_COST_KRW)]


class ServiceKindRequest(ApiModel):
    service_type: ServiceType
    custom_name: Annotated[SingleLineText, Field(max_length=limits.MAX_SERVICE_NAME_LENGTH)] = (
        Field(default="", validate_default=True, description="Required for the custom type only.")
    )

    @field_validator("custom_name")
    @classmethod
    def validate_custom_name(cls, name: str, info: ValidationInfo) -> str:
        if info.data.get("service_type") is not ServiceType.CUSTOM:
            return ""
        if not name:
            raise PydanticCustomError(
                FieldErrorCode.REQUIRED.value, "customName must not be empty for the custom type"
            )
        return name


class LogEntryRequest(ApiModel):
    occurred_on: EntryDate
    mileage_km: MileageKm
    is_jump_confirmed: bool = Field(
        default=False, exclude=True, description="Overrides the mileage_jump refusal."
    )


class ServiceEntryRequest(ServiceKindRequest, LogEntryRequest):
    cost_krw: CostKrw | None = None
    note: Annotated[MultilineText, Field(max_length=limits.MAX_SERVICE_NOTE_LENGTH)] = ""


class FuelEntryRequest(LogEntryRequest):
    volume_ml: int = Field(ge=limits.MIN_FUEL_VOLUME_ML, le=limits.MAX_FUEL_VOLUME_ML)
    cost_krw: CostKrw
    is_full_tank: bool
    has_missed_fill: bool = False


class ReminderRequest(ServiceKindRequest):
    interval_months: int | None = Field(default=None, ge=1, le=limits.MAX_REMINDER_INTERVAL_MONTHS)
    interval_km: int | None = Field(
        default=None, ge=1, le=limits.MAX_REMINDER_INTERVAL_KM, validate_default=True
    )
    start_on: EntryDate
    start_mileage_km: MileageKm

    @field_validator("interval_km")
    @classmethod
    def validate_interval(cls, interval_km: int | None, info: ValidationInfo) -> int | None:
        if interval_km is None and info.data.get("interval_months") is None:
            raise PydanticCustomError(
                FieldErrorCode.REQUIRED.value, "intervalKm or intervalMonths must be set"
            )
        return interval_km


class OdometerReadingRequest(ApiModel):
    mileage_km: MileageKm
    read_at: Timestamp = Field(description="A future time counts as now.")


class RunningCostsQuery(ApiModel):
    today: EntryDate = Field(description="The rider's calendar date.")


class ServiceRecord(ApiModel):
    """The part of a service entry that a listing may publish."""

    service_type: ServiceType
    custom_name: str
    occurred_on: date
    mileage_km: int


class ServiceEntryResponse(ServiceRecord):
    id: UUID
    cost_krw: int | None
    note: str
    created_at: datetime


class EconomyResponse(ApiModel):
    distance_km: int
    km_per_litre: float
    cost_per_km_krw: float


class FuelEntryResponse(ApiModel):
    id: UUID
    occurred_on: date
    mileage_km: int
    volume_ml: int
    cost_krw: int
    is_full_tank: bool
    has_missed_fill: bool
    created_at: datetime
    economy: EconomyResponse | None = Field(
        default=None, description="Of the interval between full tanks that this entry ends."
    )


class ReminderResponse(ApiModel):
    id: UUID
    vehicle_id: UUID
    service_type: ServiceType
    custom_name: str
    interval_km: int | None
    interval_months: int | None
    start_on: date
    start_mileage_km: int
    last_service: ServiceRecord | None = Field(
        default=None, description="The baseline. While null, startOn and startMileageKm are."
    )


class ReminderListResponse(ApiModel):
    items: list[ReminderResponse]


class MonthlySpending(ApiModel):
    month: date = Field(description="The month's first day.")
    fuel_krw: int
    service_krw: int


class RunningCostsResponse(ApiModel):
    economy: EconomyResponse | None
    months: list[MonthlySpending] = Field(description="Oldest first, ending with today's month.")
    fuel_entry_count: int
    service_entry_count: int
