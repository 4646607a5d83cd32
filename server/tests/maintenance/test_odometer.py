from datetime import timedelta

from hairpin.clock import get_current_time
from tests.garage.factories import fetch_vehicle
from tests.rides.factories import STARTED_AT, upload_ride

BEFORE_RIDE = STARTED_AT - timedelta(days=1)
AFTER_RIDE = STARTED_AT + timedelta(days=1)


def apply_reading(rider, vehicle, mileage_km, read_at):
    body = {"mileageKm": mileage_km, "readAt": read_at.isoformat()}
    response = rider.client.post(f"/vehicles/{vehicle.id}/odometer-readings", json=body)
    return response.raise_for_status().json()


def add_ride(rider, vehicle):
    """Uploads a ride of 20 km, confirms its mileage and returns its mileage status."""
    ride_id = upload_ride(rider, vehicle, distanceM=20_000)
    return rider.client.post(f"/rides/{ride_id}/mileage").raise_for_status().json()["mileageStatus"]


def test_reading_replaces_an_added_ride(rider, vehicle):
    add_ride(rider, vehicle)

    assert apply_reading(rider, vehicle, 1100, AFTER_RIDE)["mileageKm"] == 1100


def test_reading_covers_a_ride_that_uploads_later(rider, vehicle):
    apply_reading(rider, vehicle, 1100, AFTER_RIDE)

    status = add_ride(rider, vehicle)

    assert (status, fetch_vehicle(rider, vehicle)["mileageKm"]) == ("covered", 1100)


def test_backdated_reading_keeps_a_later_added_ride(rider, vehicle):
    add_ride(rider, vehicle)

    assert apply_reading(rider, vehicle, 1100, BEFORE_RIDE)["mileageKm"] == 1120


def test_backdated_reading_does_not_cover_a_later_ride(rider, vehicle):
    apply_reading(rider, vehicle, 1100, BEFORE_RIDE)

    status = add_ride(rider, vehicle)

    assert (status, fetch_vehicle(rider, vehicle)["mileageKm"]) == ("added", 1120)


def test_repeated_reading_changes_nothing(rider, vehicle):
    add_ride(rider, vehicle)
    expected = apply_reading(rider, vehicle, 1100, BEFORE_RIDE)

    assert apply_reading(rider, vehicle, 1100, BEFORE_RIDE) == expected


def test_reading_never_lowers_the_mileage(rider, vehicle):
    assert apply_reading(rider, vehicle, 900, AFTER_RIDE)["mileageKm"] == 1000


def test_future_reading_covers_no_future_ride(rider, session, vehicle):
    apply_reading(rider, vehicle, 1100, get_current_time() + timedelta(hours=12))

    session.refresh(vehicle)

    assert vehicle.mileage_set_at <= get_current_time()
