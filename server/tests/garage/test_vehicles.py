from datetime import UTC, datetime
from uuid import uuid4

import pytest

from hairpin.garage.models import Vehicle
from hairpin.limits.garage import MAX_VEHICLES_PER_USER
from tests.concurrency import run_concurrently
from tests.garage.factories import build_vehicle_body, create_vehicle, fetch_vehicle
from tests.rides.factories import fetch_ride, start_ride, upload_ride


def list_vehicles(rider):
    return rider.client.get("/vehicles").json()["items"]


def get_totals(rider, vehicle):
    body = fetch_vehicle(rider, vehicle)
    return body["rideCount"], body["recordedDistanceM"], body["longestRideM"]


def test_create_vehicle_stores_its_fields(rider):
    body = build_vehicle_body(category="naked", year=2023, displacementCc=689, mileageKm=12_480)

    rider.client.post("/vehicles", json=body)

    [vehicle] = list_vehicles(rider)
    assert vehicle.items() >= (body | {"name": "Yamaha MT-07"}).items()


def test_create_vehicle_is_idempotent_under_concurrent_retries(rider):
    body = build_vehicle_body()

    responses = run_concurrently(lambda _: rider.client.post("/vehicles", json=body), range(6))

    assert {response.status_code for response in responses} == {201}
    assert len(list_vehicles(rider)) == 1


def test_create_vehicle_rejects_another_riders_id(rider, other_rider, session):
    body = build_vehicle_body(id=str(create_vehicle(session, other_rider).id))

    assert rider.client.post("/vehicles", json=body).status_code == 404


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("manualBrand", "  ", "required"),
        ("manualModel", "가" * 81, "too_long"),
        ("mileageKm", -1, "out_of_range"),
        ("year", datetime.now(UTC).year + 3, "out_of_range"),
        ("category", "tractor", "invalid"),
    ],
)
def test_create_vehicle_names_the_invalid_field(rider, field, value, expected_code):
    response = rider.client.post("/vehicles", json=build_vehicle_body(**{field: value}))

    assert response.json()["fields"] == {field: expected_code}


def test_create_vehicle_rejects_a_full_garage(rider, session):
    session.add_all(
        Vehicle(owner_id=rider.id, kind="owned", brand="Honda", model="PCX")
        for _ in range(MAX_VEHICLES_PER_USER)
    )
    session.commit()

    assert rider.client.post("/vehicles", json=build_vehicle_body()).json()["code"] == "garage_full"


def test_list_vehicles_excludes_other_riders(rider, other_rider, session):
    create_vehicle(session, other_rider)

    assert list_vehicles(rider) == []


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_another_riders_vehicle_is_not_found(rider, other_rider, session, method):
    vehicle = create_vehicle(session, other_rider)

    assert rider.client.request(method, f"/vehicles/{vehicle.id}", json={}).status_code == 404


def test_update_vehicle_changes_only_the_sent_fields(rider, session):
    vehicle = create_vehicle(session, rider, year=2020, displacement_cc=689)

    rider.client.patch(f"/vehicles/{vehicle.id}", json={"manualModel": "XSR700", "year": None})

    body = fetch_vehicle(rider, vehicle)
    assert (body["name"], body["year"], body["displacementCc"]) == ("Yamaha XSR700", None, 689)


def test_update_vehicle_moves_it_to_owned(rider, session):
    vehicle = create_vehicle(session, rider, kind="interested")

    rider.client.patch(f"/vehicles/{vehicle.id}", json={"kind": "owned", "mileageKm": 120})

    assert fetch_vehicle(rider, vehicle).items() >= {"kind": "owned", "mileageKm": 120}.items()


def test_update_vehicle_rejects_a_move_to_interested(rider, session):
    vehicle = create_vehicle(session, rider)

    response = rider.client.patch(f"/vehicles/{vehicle.id}", json={"kind": "interested"})

    assert response.json()["fields"] == {"kind": "invalid"}


def test_update_vehicle_renames_it_on_its_rides(rider, session):
    vehicle = create_vehicle(session, rider)
    ride_id = upload_ride(rider, vehicle)

    rider.client.patch(f"/vehicles/{vehicle.id}", json={"manualModel": "XSR700"})

    assert fetch_ride(rider, ride_id)["vehicleName"] == "Yamaha XSR700"


def test_totals_count_finished_rides_only(rider, session):
    vehicle = create_vehicle(session, rider)
    upload_ride(rider, vehicle, distanceM=1000)
    upload_ride(rider, vehicle, distanceM=2500)
    start_ride(rider, vehicle, distanceM=9000)

    assert get_totals(rider, vehicle) == (2, 3500, 2500)


def test_totals_drop_a_deleted_ride(rider, session):
    vehicle = create_vehicle(session, rider)
    upload_ride(rider, vehicle, distanceM=1000)

    rider.client.delete(f"/rides/{upload_ride(rider, vehicle, distanceM=2500)}")

    assert get_totals(rider, vehicle) == (1, 1000, 1000)


def test_totals_follow_a_ride_to_another_vehicle(rider, session):
    source, target = create_vehicle(session, rider), create_vehicle(session, rider)
    ride_id = upload_ride(rider, source, distanceM=1000)

    rider.client.patch(f"/rides/{ride_id}", json={"vehicleId": str(target.id)})

    assert (get_totals(rider, source), get_totals(rider, target)) == ((0, 0, 0), (1, 1000, 1000))


def test_totals_are_exact_under_concurrent_uploads(rider, session):
    vehicle = create_vehicle(session, rider)

    run_concurrently(lambda _: upload_ride(rider, vehicle, distanceM=1000), range(8))

    assert get_totals(rider, vehicle) == (8, 8000, 1000)


@pytest.mark.parametrize("state", ["recording", "paused"])
def test_delete_vehicle_is_blocked_during_its_active_ride(rider, session, state):
    vehicle = create_vehicle(session, rider)
    start_ride(rider, vehicle, state=state)

    response = rider.client.delete(f"/vehicles/{vehicle.id}")

    assert response.json()["code"] == "vehicle_has_active_ride"


def test_delete_vehicle_is_allowed_during_another_vehicles_ride(rider, session):
    start_ride(rider, create_vehicle(session, rider))

    response = rider.client.delete(f"/vehicles/{create_vehicle(session, rider).id}")

    assert response.status_code == 204


def test_delete_vehicle_leaves_its_latest_name_on_past_rides(rider, session):
    vehicle = create_vehicle(session, rider)
    ride_id = upload_ride(rider, vehicle)
    rider.client.patch(f"/vehicles/{vehicle.id}", json={"manualModel": "XSR700"})

    rider.client.delete(f"/vehicles/{vehicle.id}")

    ride = fetch_ride(rider, ride_id)
    assert (ride["vehicleId"], ride["vehicleName"]) == (None, "Yamaha XSR700")


def test_guest_is_unauthenticated(client):
    assert client.get(f"/vehicles/{uuid4()}").status_code == 401
