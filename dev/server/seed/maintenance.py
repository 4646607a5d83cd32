"""Logs and reminders that lead up to each demo vehicle's mileage."""

from datetime import date, timedelta
from random import Random
from typing import Any

from sqlalchemy.orm import Session

from dev.server.seed.rides import SEOUL
from hairpin.clock import get_current_time
from hairpin.garage.models import Vehicle
from hairpin.maintenance.models import FuelEntry, Reminder, ServiceEntry, ServiceType
from hairpin.maintenance.schemas import ServiceRecord
from hairpin.motorcycle_categories import MotorcycleCategory

KM_PER_DAY = 18
FUEL_ENTRY_COUNT = 16
FUEL_PRICE_KRW_PER_LITRE = 1690

# Type, custom name, km before the current mileage, cost in KRW and note.
DEMO_SERVICES = [
    (ServiceType.CHAIN, "", 380, None, "세척하고 루브 도포"),
    (ServiceType.ENGINE_OIL, "", 900, 78_000, "10W-40 합성유, 오일 필터 교환"),
    (ServiceType.CHAIN, "", 950, None, ""),
    (ServiceType.CUSTOM, "에어 필터", 1500, 32_000, ""),
    (ServiceType.CHAIN, "", 1550, 15_000, "유격 조정"),
    (ServiceType.BRAKES, "", 2100, 64_000, "앞 패드 교환"),
    (ServiceType.TYRES, "", 3600, 380_000, "앞뒤 교환"),
    (ServiceType.INSPECTION, "", 4300, 15_000, ""),
    (ServiceType.ENGINE_OIL, "", 5200, 72_000, ""),
]
# Type, interval in km and interval in months.
DEMO_REMINDERS = [
    (ServiceType.CHAIN, 500, None),
    (ServiceType.ENGINE_OIL, 5000, 12),
    (ServiceType.INSPECTION, None, 24),
]


def seed_maintenance(session: Session, vehicle: Vehicle) -> None:
    is_scooter = vehicle.category is MotorcycleCategory.SCOOTER
    omitted_type = ServiceType.CHAIN if is_scooter else None
    session.add_all(_build_fuel_entries(vehicle))
    for entry in _build_service_entries(vehicle.mileage_km):
        if entry.service_type is not omitted_type:
            entry.vehicle_id = vehicle.id
            session.add(entry)
    session.add_all(
        Reminder(
            vehicle_id=vehicle.id,
            service_type=service_type,
            custom_name="",
            interval_km=interval_km,
            interval_months=interval_months,
            start_on=_calculate_date(0),
            start_mileage_km=vehicle.mileage_km,
        )
        for service_type, interval_km, interval_months in DEMO_REMINDERS
        if service_type is not omitted_type
    )


def build_service_records(mileage_km: int) -> list[dict[str, Any]]:
    """The history of a demo listing, whose vehicle is in no garage."""
    return [
        ServiceRecord.model_validate(entry).model_dump(mode="json")
        for entry in _build_service_entries(mileage_km)
    ]


def _build_service_entries(mileage_km: int) -> list[ServiceEntry]:
    return [
        ServiceEntry(
            service_type=service_type,
            custom_name=custom_name,
            occurred_on=_calculate_date(distance_km),
            mileage_km=mileage_km - distance_km,
            cost_krw=cost_krw,
            note=note,
        )
        for service_type, custom_name, distance_km, cost_krw, note in DEMO_SERVICES
        if distance_km < mileage_km
    ]


def _build_fuel_entries(vehicle: Vehicle) -> list[FuelEntry]:
    random = Random(vehicle.name)
    km_per_litre = 42 if (vehicle.displacement_cc or 0) <= 125 else 23
    entries: list[FuelEntry] = []
    distance_km = 40
    while len(entries) < FUEL_ENTRY_COUNT and distance_km < vehicle.mileage_km:
        tank_range_km = random.randint(170, 240)
        litres = round(tank_range_km / km_per_litre * random.uniform(0.92, 1.08), 2)
        entries.append(
            FuelEntry(
                vehicle_id=vehicle.id,
                occurred_on=_calculate_date(distance_km),
                mileage_km=vehicle.mileage_km - distance_km,
                volume_ml=round(litres * 1000),
                cost_krw=round(litres * FUEL_PRICE_KRW_PER_LITRE),
                is_full_tank=len(entries) != 3,
                has_missed_fill=False,
            )
        )
        distance_km += tank_range_km
    return entries


def _calculate_date(distance_km: int) -> date:
    """The date on which a vehicle was distance_km short of its current mileage."""
    return get_current_time().astimezone(SEOUL).date() - timedelta(days=distance_km // KM_PER_DAY)
