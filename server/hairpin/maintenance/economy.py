"""Fuel economy between full tanks. docs/maintenance.md states the rules."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import groupby
from uuid import UUID

from hairpin.maintenance.models import FuelEntry
from hairpin.maintenance.schemas import EconomyResponse

MILLILITRES_PER_LITRE = 1000


@dataclass(frozen=True)
class FuelInterval:
    """The distance between two full tanks, and the fuel bought after the first of them."""

    closing_entry_id: UUID
    distance_km: int
    volume_ml: int
    cost_krw: int


def find_intervals(entries: Iterable[FuelEntry]) -> list[FuelInterval]:
    """Accepts the entries in any order, and omits every interval with a missed fill."""
    intervals = []
    start_km: int | None = None
    fills: list[FuelEntry] = []
    ordered = sorted(entries, key=lambda entry: (entry.mileage_km, entry.created_at, entry.id))
    # Entries with one mileage are one stop: no fuel was burnt between them.
    for mileage_km, group in groupby(ordered, key=lambda entry: entry.mileage_km):
        stop = list(group)
        fills += stop
        full_tanks = [entry for entry in stop if entry.is_full_tank]
        if not full_tanks:
            continue
        if start_km is not None and not any(entry.has_missed_fill for entry in fills):
            intervals.append(
                FuelInterval(
                    closing_entry_id=full_tanks[-1].id,
                    distance_km=mileage_km - start_km,
                    volume_ml=sum(entry.volume_ml for entry in fills),
                    cost_krw=sum(entry.cost_krw for entry in fills),
                )
            )
        start_km, fills = mileage_km, []
    return intervals


def calculate_economy(intervals: Sequence[FuelInterval]) -> EconomyResponse | None:
    """Divides the totals, so that a short interval weighs less than a long one."""
    if not intervals:
        return None
    distance_km = sum(interval.distance_km for interval in intervals)
    volume_ml = sum(interval.volume_ml for interval in intervals)
    return EconomyResponse(
        distance_km=distance_km,
        km_per_litre=distance_km * MILLILITRES_PER_LITRE / volume_ml,
        cost_per_km_krw=sum(interval.cost_krw for interval in intervals) / distance_km,
    )
