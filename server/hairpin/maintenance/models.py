from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hairpin.database import Base, CreatedAt, PrimaryKey
from hairpin.garage.models import Vehicle
from hairpin.limits.maintenance import MAX_SERVICE_NAME_LENGTH, MAX_SERVICE_NOTE_LENGTH


class ServiceType(StrEnum):
    ENGINE_OIL = "engine_oil"
    CHAIN = "chain"
    TYRES = "tyres"
    BRAKES = "brakes"
    INSPECTION = "inspection"
    CUSTOM = "custom"


class VehicleRecord(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id, ondelete="CASCADE"))
    created_at: Mapped[CreatedAt]


class LogEntry(VehicleRecord):
    __abstract__ = True

    # The rider's calendar date, which no time zone shifts.
    occurred_on: Mapped[date]
    mileage_km: Mapped[int]


class ServiceKind:
    service_type: Mapped[ServiceType]
    # Empty unless service_type is CUSTOM. The collation compares it without case.
    custom_name: Mapped[str] = mapped_column(String(MAX_SERVICE_NAME_LENGTH))


class ServiceEntry(ServiceKind, LogEntry):
    __tablename__ = "service_entries"
    __table_args__ = (
        Index("ix_service_entries_order", "vehicle_id", "occurred_on", "mileage_km", "created_at"),
        Index(
            "ix_service_entries_kind",
            *("vehicle_id", "service_type", "custom_name", "occurred_on", "mileage_km"),
        ),
    )

    cost_krw: Mapped[int | None]
    note: Mapped[str] = mapped_column(String(MAX_SERVICE_NOTE_LENGTH))


class FuelEntry(LogEntry):
    __tablename__ = "fuel_entries"
    __table_args__ = (
        Index("ix_fuel_entries_order", "vehicle_id", "occurred_on", "mileage_km", "created_at"),
        Index(None, "vehicle_id", "mileage_km"),
    )

    volume_ml: Mapped[int]
    cost_krw: Mapped[int]
    is_full_tank: Mapped[bool]
    # The rider did not log a fill between the previous entry and this one.
    has_missed_fill: Mapped[bool]


class Reminder(ServiceKind, VehicleRecord):
    __tablename__ = "service_reminders"
    __table_args__ = (UniqueConstraint("vehicle_id", "service_type", "custom_name"),)

    # At least one interval is set.
    interval_km: Mapped[int | None]
    interval_months: Mapped[int | None]
    # The baseline while the log has no service of this kind.
    start_on: Mapped[date]
    start_mileage_km: Mapped[int]
