"""Economy and spending, read from a bounded part of the logs."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import extract, func, select
from sqlalchemy.orm import Session

from hairpin.garage.models import Vehicle
from hairpin.limits.maintenance import ECONOMY_ENTRY_COUNT, SPENDING_MONTH_COUNT
from hairpin.maintenance.economy import FuelInterval, calculate_economy, find_intervals
from hairpin.maintenance.entries import list_entries
from hairpin.maintenance.models import FuelEntry, ServiceEntry
from hairpin.maintenance.records import count_records
from hairpin.maintenance.schemas import FuelEntryResponse, MonthlySpending, RunningCostsResponse
from hairpin.pagination import Page, PageQuery

MONTHS_PER_YEAR = 12


def list_fuel_entries(
    session: Session, *, vehicle_id: UUID, query: PageQuery
) -> Page[FuelEntryResponse]:
    page = list_entries(session, FuelEntry, vehicle_id=vehicle_id, query=query)
    economies = {
        interval.closing_entry_id: calculate_economy([interval])
        for interval in _load_intervals(session, vehicle_id, page.items)
    }
    response = page.to_page(FuelEntryResponse.model_validate)
    for item in response.items:
        item.economy = economies.get(item.id)
    return response


def get_running_costs(session: Session, vehicle: Vehicle, *, today: date) -> RunningCostsResponse:
    query = PageQuery.model_construct(limit=ECONOMY_ENTRY_COUNT)
    latest_entries = list_entries(session, FuelEntry, vehicle_id=vehicle.id, query=query).items
    months = _list_months(today)
    fuel_costs = _sum_costs_by_month(session, FuelEntry, vehicle.id, since=months[0])
    service_costs = _sum_costs_by_month(session, ServiceEntry, vehicle.id, since=months[0])
    return RunningCostsResponse(
        economy=calculate_economy(_load_intervals(session, vehicle.id, latest_entries)),
        months=[
            MonthlySpending(
                month=month,
                fuel_krw=fuel_costs.get(month, 0),
                service_krw=service_costs.get(month, 0),
            )
            for month in months
        ],
        fuel_entry_count=count_records(session, FuelEntry, vehicle),
        service_entry_count=count_records(session, ServiceEntry, vehicle),
    )


def _load_intervals(
    session: Session, vehicle_id: UUID, entries: Sequence[FuelEntry]
) -> list[FuelInterval]:
    """Return the intervals that end within the mileage range of `entries`."""
    if not entries:
        return []
    mileages_km = [entry.mileage_km for entry in entries]
    previous_full_tank_km = session.scalar(
        select(FuelEntry.mileage_km)
        .filter_by(vehicle_id=vehicle_id, is_full_tank=True)
        .where(FuelEntry.mileage_km < min(mileages_km))
        .order_by(FuelEntry.mileage_km.desc())
        .limit(1)
        # MariaDB otherwise reads the log from its highest mileage down to the page.
        .with_hint(FuelEntry, "FORCE INDEX (ix_fuel_entries_vehicle_id_mileage_km)")
    )
    start_km = min(mileages_km) if previous_full_tank_km is None else previous_full_tank_km
    statement = select(FuelEntry).where(
        FuelEntry.vehicle_id == vehicle_id, FuelEntry.mileage_km.between(start_km, max(mileages_km))
    )
    return find_intervals(session.scalars(statement))


def _list_months(today: date) -> list[date]:
    last_index = today.year * MONTHS_PER_YEAR + today.month - 1
    indexes = range(last_index - SPENDING_MONTH_COUNT + 1, last_index + 1)
    return [date(index // MONTHS_PER_YEAR, index % MONTHS_PER_YEAR + 1, 1) for index in indexes]


def _sum_costs_by_month(
    session: Session, model: type[FuelEntry | ServiceEntry], vehicle_id: UUID, *, since: date
) -> dict[date, int]:
    month_columns = (extract("year", model.occurred_on), extract("month", model.occurred_on))
    rows = session.execute(
        select(*month_columns, func.coalesce(func.sum(model.cost_krw), 0))
        .where(model.vehicle_id == vehicle_id, model.occurred_on >= since)
        .group_by(*month_columns)
    )
    return {date(year, month, 1): int(cost_krw) for year, month, cost_krw in rows}
