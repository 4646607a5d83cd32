from datetime import timedelta

import polyline
import pytest

from tests.garage.factories import create_vehicle, fetch_vehicle
from tests.rides.factories import (
    STARTED_AT,
    build_points,
    fetch_points,
    fetch_ride,
    post_finish,
    post_points,
    put_crop,
    put_ride,
    start_ride,
    upload_ride,
)
from tests.sharing.factories import fetch_route, share_route, upload_path

POINTS = build_points(range(100))


@pytest.fixture
def vehicle(session, rider):
    return create_vehicle(session, rider, mileage_m=100_000)


@pytest.fixture
def ride_id(rider, vehicle):
    return upload_ride(rider, vehicle, points=POINTS, distanceM=9000)


def test_crop_replaces_times_and_figures(rider, ride_id):
    put_crop(rider, ride_id, 10, 60, distanceM=545, movingSeconds=49, maxSpeedKmh=40)

    ride = fetch_ride(rider, ride_id)
    assert ride["crop"] == {"fromSeq": 10, "stopSeq": 60}
    assert (ride["startedAt"], ride["endedAt"]) == (POINTS[10]["t"], POINTS[59]["t"])
    assert (ride["distanceM"], ride["movingSeconds"], ride["maxSpeedKmh"]) == (545, 49, 40)


def test_uncropped_end_keeps_its_recorded_time(rider, ride_id):
    ended_at = fetch_ride(rider, ride_id)["endedAt"]
    put_crop(rider, ride_id, 0, 60)

    assert put_crop(rider, ride_id, 10, 100).json()["endedAt"] == ended_at


@pytest.mark.parametrize("field", ["route", "thumbnailRoute"])
def test_routes_follow_the_crop(rider, ride_id, field):
    (line,) = put_crop(rider, ride_id, 10, 60).json()[field]

    assert polyline.decode(line) == [(37.501, 127.0), (37.5059, 127.0)]


def test_crop_keeps_every_point(rider, ride_id):
    put_crop(rider, ride_id, 10, 60)

    assert fetch_points(rider, ride_id) == POINTS


def test_removal_restores_the_ride_after_several_crops(rider, ride_id):
    original = fetch_ride(rider, ride_id)
    put_crop(rider, ride_id, 10, 60)
    put_crop(rider, ride_id, 20, 90)

    assert rider.client.delete(f"/rides/{ride_id}/crop").json() == original


def test_range_of_all_points_removes_the_crop(rider, ride_id):
    original = fetch_ride(rider, ride_id)
    put_crop(rider, ride_id, 10, 60)

    assert put_crop(rider, ride_id, 0, 100).json() == original


def test_vehicle_figures_follow_a_crop(rider, vehicle, ride_id):
    rider.client.post(f"/rides/{ride_id}/mileage")

    put_crop(rider, ride_id, 10, 60, distanceM=4000)

    cropped = fetch_vehicle(rider, vehicle)
    assert (cropped["mileageKm"], cropped["recordedDistanceM"]) == (104, 4000)


def test_removing_the_crop_restores_the_added_mileage(rider, vehicle, ride_id):
    rider.client.post(f"/rides/{ride_id}/mileage")
    put_crop(rider, ride_id, 10, 60, distanceM=4000).raise_for_status()

    rider.client.delete(f"/rides/{ride_id}/crop")

    assert fetch_vehicle(rider, vehicle)["mileageKm"] == 109


def test_reading_taken_before_a_late_finish_covers_the_cropped_ride(session, rider):
    read_at = STARTED_AT + timedelta(minutes=30)
    vehicle = create_vehicle(session, rider, mileage_m=100_000, mileage_set_at=read_at)
    ride_id = upload_ride(rider, vehicle, points=POINTS, distanceM=9000)
    rider.client.post(f"/rides/{ride_id}/mileage")

    assert put_crop(rider, ride_id, 0, 60).json()["mileageStatus"] == "covered"
    assert fetch_vehicle(rider, vehicle)["mileageKm"] == 100


def test_shared_route_follows_and_hides_the_new_end(rider, client):
    ride_id = upload_path(rider)
    post_id = share_route(rider, ride_id)
    new_end = fetch_points(rider, ride_id)[99]

    put_crop(rider, ride_id, 0, 100)

    (line,) = fetch_route(client, post_id)
    # 0.002 degrees of longitude are about 180 m.
    assert max(lng for _, lng in polyline.decode(line)) < new_end["lng"] - 0.002


def test_repeated_upload_does_not_undo_the_crop(rider, vehicle, ride_id):
    cropped = put_crop(rider, ride_id, 10, 60).json()

    put_ride(rider, ride_id, vehicle, state="finished", revision=99, distanceM=9000)
    post_points(rider, ride_id, POINTS)
    response = post_finish(rider, ride_id, pointCount=100, distanceM=9000)

    assert response.json() == {"ride": cropped, "missingRanges": []}


@pytest.mark.parametrize(("from_seq", "stop_seq"), [(10, 11), (60, 10), (0, 101)])
def test_range_without_two_points_is_refused(rider, ride_id, from_seq, stop_seq):
    assert put_crop(rider, ride_id, from_seq, stop_seq).json()["code"] == "invalid_crop"


def test_incomplete_upload_is_refused(rider):
    ride_id = start_ride(rider, state="finished")

    assert put_crop(rider, ride_id, 1, 5).json()["code"] == "ride_not_uploaded"


def test_other_riders_ride_is_not_found(other_rider, ride_id):
    assert put_crop(other_rider, ride_id, 10, 60).status_code == 404
    assert other_rider.client.delete(f"/rides/{ride_id}/crop").status_code == 404
