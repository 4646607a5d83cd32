from uuid import uuid4

import pytest
from sqlalchemy import func, select

from hairpin.clock import get_current_time
from hairpin.garage.models import VehicleKind
from hairpin.maintenance import entries
from hairpin.maintenance.models import FuelEntry, Reminder, ServiceEntry
from tests.concurrency import run_concurrently
from tests.garage.factories import create_vehicle
from tests.maintenance.factories import (
    DEFAULT_BODIES,
    list_entries,
    put_record,
    save_fuel,
    save_record,
    save_service,
)

LOGS = ["service-entries", "fuel-entries"]


@pytest.mark.parametrize("log", LOGS)
def test_concurrent_retries_create_one_entry(rider, vehicle, log):
    entry_id = str(uuid4())

    run_concurrently(lambda _: save_record(rider, vehicle, log, entry_id), range(4))

    assert [entry["id"] for entry in list_entries(rider, vehicle, log)] == [entry_id]


@pytest.mark.parametrize("log", LOGS)
def test_pages_are_ordered_by_date_and_mileage(rider, vehicle, log):
    for day, mileage_km in [(2, 1200), (3, 1300), (1, 1000), (2, 1100)]:
        save_record(rider, vehicle, log, occurredOn=f"2026-05-0{day}", mileageKm=mileage_km)

    items = list_entries(rider, vehicle, log, limit=1)

    assert [entry["mileageKm"] for entry in items] == [1300, 1200, 1100, 1000]


@pytest.mark.parametrize("collection", DEFAULT_BODIES)
def test_other_rider_cannot_write(rider, other_rider, session, vehicle, collection):
    record_id = save_record(rider, vehicle, collection)
    other_vehicle = create_vehicle(session, other_rider)

    responses = [
        put_record(other_rider, vehicle, collection),
        put_record(other_rider, other_vehicle, collection, record_id),
        other_rider.client.delete(f"/vehicles/{vehicle.id}/{collection}/{record_id}"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


@pytest.mark.parametrize("path", [*LOGS, "running-costs?today=2026-05-03"])
def test_other_rider_cannot_read(other_rider, vehicle, path):
    assert other_rider.client.get(f"/vehicles/{vehicle.id}/{path}").status_code == 404


def test_interested_vehicle_has_no_log(rider, session):
    vehicle = create_vehicle(session, rider, kind=VehicleKind.INTERESTED)

    assert put_record(rider, vehicle, "fuel-entries").json()["code"] == "vehicle_not_owned"


def test_full_log_refuses_a_new_entry(rider, vehicle, monkeypatch):
    monkeypatch.setattr(entries, "MAX_LOG_ENTRIES", 1)
    save_fuel(rider, vehicle)

    assert put_record(rider, vehicle, "fuel-entries").json()["code"] == "log_full"


def test_deleting_the_vehicle_deletes_its_records(rider, session, vehicle):
    for collection in DEFAULT_BODIES:
        save_record(rider, vehicle, collection)

    rider.client.delete(f"/vehicles/{vehicle.id}").raise_for_status()

    for model in [ServiceEntry, FuelEntry, Reminder]:
        assert session.scalar(select(func.count(model.id))) == 0


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"serviceType": "custom", "customName": " "}, {"customName": "required"}),
        ({"occurredOn": "2999-01-01"}, {"occurredOn": "out_of_range"}),
        ({"costKrw": -1}, {"costKrw": "out_of_range"}),
    ],
)
def test_invalid_service_names_its_field(rider, vehicle, overrides, expected_fields):
    response = put_record(rider, vehicle, "service-entries", **overrides)

    assert response.json()["fields"] == expected_fields


@pytest.mark.parametrize(
    ("occurred_on", "mileage_km", "expected_code"),
    [
        ("2026-05-04", 999, "mileage_below_earlier_entry"),
        ("2026-05-02", 1001, "mileage_above_later_entry"),
        ("2026-05-10", 12_000, "mileage_jump"),
    ],
)
def test_mileage_is_checked_against_the_other_log(
    rider, vehicle, occurred_on, mileage_km, expected_code
):
    save_service(rider, vehicle, occurredOn="2026-05-03", mileageKm=1000)

    response = put_record(
        rider, vehicle, "fuel-entries", occurredOn=occurred_on, mileageKm=mileage_km
    )

    assert response.json()["fields"] == {"mileageKm": expected_code}


@pytest.mark.parametrize("mileage_km", [1248, 124_800])
def test_mistyped_first_entry_is_a_jump_from_the_vehicle(rider, session, mileage_km):
    now = get_current_time()
    vehicle = create_vehicle(session, rider, mileage_m=12_480_000, mileage_set_at=now)

    response = put_record(
        rider, vehicle, "fuel-entries", occurredOn=now.date().isoformat(), mileageKm=mileage_km
    )

    assert response.json()["code"] == "mileage_jump"


def test_confirmed_jump_is_saved(rider, vehicle):
    save_fuel(rider, vehicle)

    save_fuel(rider, vehicle, occurredOn="2026-05-10", mileageKm=12_000, isJumpConfirmed=True)

    assert list_entries(rider, vehicle, "fuel-entries")[0]["mileageKm"] == 12_000


def test_edit_is_not_checked_against_its_own_previous_values(rider, vehicle):
    entry_id = save_fuel(rider, vehicle)

    save_fuel(rider, vehicle, entry_id, occurredOn="2026-05-04", mileageKm=900)

    assert [entry["mileageKm"] for entry in list_entries(rider, vehicle, "fuel-entries")] == [900]
