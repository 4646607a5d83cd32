from datetime import UTC, datetime
from random import Random
from uuid import uuid4

import pytest

from hairpin.maintenance.economy import calculate_economy, find_intervals
from hairpin.maintenance.models import FuelEntry
from tests.maintenance.factories import list_entries, save_fuel, save_service

TANK_ML = 15_000
SEEDS = range(200)


def build_entry(mileage_km, volume_ml, *, is_full_tank=True, has_missed_fill=False):
    return FuelEntry(
        id=uuid4(),
        created_at=datetime(2026, 1, 1, tzinfo=UTC),
        mileage_km=mileage_km,
        volume_ml=volume_ml,
        cost_krw=volume_ml * 2,
        is_full_tank=is_full_tank,
        has_missed_fill=has_missed_fill,
    )


def simulate_log(random, *, ml_per_km):
    """The shuffled log of a tank, with partial fills, top-ups and fills that were not logged."""
    entries, mileage_km, level_ml, has_missed_fill = [], 0, TANK_ML, False
    for _ in range(40):
        distance_km = random.randint(1, level_ml // ml_per_km)
        mileage_km += distance_km
        level_ml -= distance_km * ml_per_km
        space_ml = TANK_ML - level_ml
        half_ml = space_ml // 2
        fills = random.choice(
            [[(space_ml, True)], [(half_ml, False)], [(half_ml, False), (space_ml - half_ml, True)]]
        )
        level_ml += sum(volume_ml for volume_ml, _ in fills)
        if random.random() < 0.1:
            has_missed_fill = True
            continue
        for volume_ml, is_full_tank in fills:
            entries.append(
                build_entry(
                    mileage_km,
                    volume_ml,
                    is_full_tank=is_full_tank,
                    has_missed_fill=has_missed_fill,
                )
            )
            has_missed_fill = False
    random.shuffle(entries)
    return entries


def test_every_interval_has_the_simulated_consumption():
    for seed in SEEDS:
        random = Random(seed)
        ml_per_km = random.randint(20, 80)

        intervals = find_intervals(simulate_log(random, ml_per_km=ml_per_km))

        assert {item.volume_ml / item.distance_km for item in intervals} == {ml_per_km}, seed


def test_entry_order_changes_no_interval():
    for seed in SEEDS:
        entries = simulate_log(Random(seed), ml_per_km=40)

        assert find_intervals(entries) == find_intervals(reversed(entries)), seed


def test_one_full_tank_gives_no_economy():
    entries = [build_entry(0, 5000, is_full_tank=False), build_entry(100, 9000)]

    assert calculate_economy(find_intervals(entries)) is None


def test_missed_fill_omits_only_its_interval():
    entries = [
        build_entry(0, 9000),
        build_entry(200, 10_000),
        build_entry(700, 10_000, has_missed_fill=True),
        build_entry(1000, 10_000),
    ]

    assert [interval.distance_km for interval in find_intervals(entries)] == [200, 300]


def test_average_is_weighted_by_fuel():
    entries = [build_entry(0, 9000), build_entry(30, 1000), build_entry(210, 9000)]

    economy = calculate_economy(find_intervals(entries))

    assert (economy.km_per_litre, economy.cost_per_km_krw) == (21, pytest.approx(20_000 / 210))


@pytest.mark.parametrize("limit", [1, 20])
def test_interval_spans_pages(rider, vehicle, limit):
    save_fuel(rider, vehicle, occurredOn="2026-05-09", mileageKm=1300, volumeMl=8000)
    save_fuel(rider, vehicle, occurredOn="2026-05-01", mileageKm=1000)
    save_fuel(rider, vehicle, mileageKm=1100, volumeMl=4000, isFullTank=False)

    items = list_entries(rider, vehicle, "fuel-entries", limit=limit)

    assert [item["economy"] and item["economy"]["kmPerLitre"] for item in items] == [25, None, None]


def test_running_costs_sum_calendar_months(rider, vehicle):
    save_fuel(rider, vehicle, occurredOn="2025-08-31", mileageKm=600)
    save_fuel(rider, vehicle, occurredOn="2025-12-31", mileageKm=800)
    save_fuel(rider, vehicle, occurredOn="2026-01-01", costKrw=15_000)
    save_service(rider, vehicle, occurredOn="2026-01-31", costKrw=40_000)
    save_service(rider, vehicle, occurredOn="2026-02-01")

    costs = rider.client.get(f"/vehicles/{vehicle.id}/running-costs?today=2026-02-10").json()

    assert costs["economy"] == {"distanceKm": 400, "kmPerLitre": 20, "costPerKmKrw": 80}
    assert [tuple(month.values()) for month in costs["months"]] == [
        ("2025-09-01", 0, 0),
        ("2025-10-01", 0, 0),
        ("2025-11-01", 0, 0),
        ("2025-12-01", 17_000, 0),
        ("2026-01-01", 15_000, 40_000),
        ("2026-02-01", 0, 0),
    ]
