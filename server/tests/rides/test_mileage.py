from datetime import timedelta

import pytest

from tests.concurrency import run_concurrently
from tests.garage.factories import build_vehicle_body, create_vehicle, fetch_vehicle
from tests.rides.factories import STARTED_AT, fetch_ride, post_finish, start_ride, upload_ride


@pytest.fixture
def vehicle(session, rider):
    return create_vehicle(session, rider, mileage_m=1_000_000)


@pytest.fixture
def second_vehicle(session, rider):
    return create_vehicle(session, rider, mileage_m=500_000)


def confirm_mileage(rider, ride_id):
    return rider.client.post(f"/rides/{ride_id}/mileage").raise_for_status().json()["mileageStatus"]


def upload_confirmed_ride(rider, vehicle, distance_m=20_000):
    ride_id = upload_ride(rider, vehicle, distanceM=distance_m)
    confirm_mileage(rider, ride_id)
    return ride_id


def move_ride(rider, ride_id, vehicle):
    rider.client.patch(f"/rides/{ride_id}", json={"vehicleId": str(vehicle.id)}).raise_for_status()


def set_mileage(rider, vehicle, mileage_km):
    rider.client.patch(f"/vehicles/{vehicle.id}", json={"mileageKm": mileage_km}).raise_for_status()


def fetch_mileages_km(rider, *vehicles):
    return [fetch_vehicle(rider, vehicle)["mileageKm"] for vehicle in vehicles]


def test_ride_adds_nothing_until_confirmed(rider, vehicle):
    ride_id = upload_ride(rider, vehicle, distanceM=20_000)

    assert fetch_ride(rider, ride_id)["mileageStatus"] == "available"
    assert fetch_mileages_km(rider, vehicle) == [1000]


def test_ten_rides_of_1400_m_add_14_km(rider, vehicle):
    for _ in range(10):
        upload_confirmed_ride(rider, vehicle, distance_m=1400)

    assert fetch_mileages_km(rider, vehicle) == [1014]


def test_concurrent_confirmations_add_once(rider, vehicle):
    ride_id = upload_ride(rider, vehicle, distanceM=20_000)

    statuses = run_concurrently(lambda _: confirm_mileage(rider, ride_id), range(8))

    assert set(statuses) == {"added"}
    assert fetch_mileages_km(rider, vehicle) == [1020]


def test_confirmation_of_an_active_ride_is_rejected(rider, vehicle):
    response = rider.client.post(f"/rides/{start_ride(rider, vehicle)}/mileage")

    assert response.json()["code"] == "ride_not_finished"


def test_ride_without_a_vehicle_is_unavailable(rider):
    assert confirm_mileage(rider, upload_ride(rider)) == "unavailable"


def test_vehicle_of_interest_gains_no_mileage(rider, session):
    vehicle = create_vehicle(session, rider, kind="interested")

    upload_confirmed_ride(rider, vehicle)

    assert fetch_mileages_km(rider, vehicle) == [0]


def test_later_reading_covers_the_ride(rider, vehicle):
    ride_id = upload_ride(rider, vehicle, distanceM=20_000)
    set_mileage(rider, vehicle, 1021)

    assert confirm_mileage(rider, ride_id) == "covered"
    assert fetch_mileages_km(rider, vehicle) == [1021]


def test_reading_covers_an_earlier_ride_that_uploads_after_it(rider, vehicle):
    set_mileage(rider, vehicle, 1021)

    assert confirm_mileage(rider, upload_ride(rider, vehicle)) == "covered"


def test_reading_covers_an_uploaded_ride_whose_clock_runs_ahead(rider, vehicle):
    ride_id = upload_ride(rider, vehicle, endedAt="2999-01-01T00:00:00Z")
    set_mileage(rider, vehicle, 1021)

    assert confirm_mileage(rider, ride_id) == "covered"


def test_mileage_of_a_new_vehicle_is_a_reading(rider):
    vehicle = rider.client.post("/vehicles", json=build_vehicle_body(mileageKm=500)).json()
    ride_id = start_ride(rider, vehicleId=vehicle["id"], state="finished")

    assert confirm_mileage(rider, ride_id) == "covered"


def test_earlier_reading_does_not_cover_the_ride(rider, session):
    vehicle = create_vehicle(session, rider, mileage_set_at=STARTED_AT - timedelta(days=1))

    assert confirm_mileage(rider, upload_ride(rider, vehicle)) == "added"


def test_unchanged_mileage_in_an_edit_is_not_a_reading(rider, vehicle):
    ride_id = upload_ride(rider, vehicle)
    set_mileage(rider, vehicle, 1000)

    assert confirm_mileage(rider, ride_id) == "added"


def test_retry_after_a_reading_adds_nothing(rider, vehicle):
    ride_id = upload_confirmed_ride(rider, vehicle)
    set_mileage(rider, vehicle, 1100)

    confirm_mileage(rider, ride_id)

    assert fetch_mileages_km(rider, vehicle) == [1100]


def test_repeated_finish_after_a_reading_adds_nothing_when_the_clock_runs_ahead(rider, vehicle):
    finish = {"endedAt": "2999-01-01T00:00:00Z", "distanceM": 20_000, "pointCount": 1}
    ride_id = start_ride(rider, vehicle)
    post_finish(rider, ride_id, **finish)
    confirm_mileage(rider, ride_id)
    set_mileage(rider, vehicle, 1100)

    post_finish(rider, ride_id, **finish)

    assert fetch_mileages_km(rider, vehicle) == [1100]


def test_added_distance_moves_with_the_ride(rider, vehicle, second_vehicle):
    move_ride(rider, upload_confirmed_ride(rider, vehicle), second_vehicle)

    assert fetch_mileages_km(rider, vehicle, second_vehicle) == [1000, 520]


def test_unconfirmed_distance_does_not_move(rider, vehicle, second_vehicle):
    move_ride(rider, upload_ride(rider, vehicle, distanceM=20_000), second_vehicle)

    assert fetch_mileages_km(rider, vehicle, second_vehicle) == [1000, 500]


def test_moving_a_ride_leaves_a_later_reading_intact(rider, vehicle, second_vehicle):
    ride_id = upload_confirmed_ride(rider, vehicle)
    set_mileage(rider, vehicle, 1100)

    move_ride(rider, ride_id, second_vehicle)

    assert fetch_mileages_km(rider, vehicle, second_vehicle) == [1100, 520]


def test_concurrent_moves_conserve_the_total(rider, vehicle, second_vehicle):
    ride_id = upload_confirmed_ride(rider, vehicle)

    run_concurrently(
        lambda target: move_ride(rider, ride_id, target), [second_vehicle, vehicle] * 4
    )

    assert fetch_mileages_km(rider, vehicle, second_vehicle) in ([1020, 500], [1000, 520])


def test_mileage_follows_the_recorders_final_distance(rider, vehicle):
    ride_id = start_ride(rider, vehicle, distanceM=5000)
    rider.client.post(f"/rides/{ride_id}/end")
    confirm_mileage(rider, ride_id)

    post_finish(rider, ride_id, distanceM=30_000)

    assert fetch_mileages_km(rider, vehicle) == [1030]


def test_deleting_a_ride_keeps_the_mileage(rider, vehicle):
    rider.client.delete(f"/rides/{upload_confirmed_ride(rider, vehicle)}")

    assert fetch_mileages_km(rider, vehicle) == [1020]
