from uuid import UUID, uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from hairpin.rides.models import Ride, RideState
from tests.concurrency import run_concurrently
from tests.garage.factories import create_vehicle
from tests.rides.factories import (
    build_points,
    fetch_points,
    fetch_ride,
    post_finish,
    post_points,
    put_ride,
    start_ride,
    upload_ride,
)


def fetch_active_ride(rider):
    return rider.client.get("/rides/active").json()["ride"]


def test_higher_revision_changes_the_state(rider):
    ride_id = start_ride(rider)

    assert put_ride(rider, ride_id, state="paused", revision=1).json()["state"] == "paused"


def test_stale_revision_is_ignored(rider):
    ride_id = start_ride(rider, state="recording", revision=2, distanceM=900)

    ride = put_ride(rider, ride_id, state="paused", revision=1, distanceM=500).json()

    assert (ride["state"], ride["distanceM"]) == ("recording", 900)


def test_finished_wins_at_any_revision(rider):
    ride_id = start_ride(rider, revision=5)

    assert put_ride(rider, ride_id, state="finished").json()["state"] == "finished"


@pytest.mark.parametrize("state", ["recording", "finished"])
def test_late_update_leaves_a_finished_ride_unchanged(rider, state):
    ride_id = upload_ride(rider)
    expected = fetch_ride(rider, ride_id)

    put_ride(rider, ride_id, state=state, revision=99).raise_for_status()

    assert fetch_ride(rider, ride_id) == expected


def test_second_active_ride_is_rejected(rider):
    start_ride(rider, state="paused")

    assert put_ride(rider, uuid4()).json()["code"] == "active_ride_exists"


def test_concurrent_starts_create_one_active_ride(rider):
    responses = run_concurrently(lambda _: put_ride(rider, uuid4()), range(8))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_concurrent_retries_of_one_start_all_succeed(rider):
    responses = run_concurrently(lambda ride_id: put_ride(rider, ride_id), [uuid4()] * 8)

    assert {response.status_code for response in responses} == {200}


def test_database_rejects_a_second_active_ride(rider, session):
    start_ride(rider)
    session.get_one(Ride, UUID(upload_ride(rider))).state = RideState.PAUSED

    with pytest.raises(IntegrityError, match="active_marker"):
        session.flush()


def test_ride_finished_offline_is_accepted_beside_an_active_ride(rider):
    active_ride_id = start_ride(rider)

    upload_ride(rider)

    assert fetch_active_ride(rider)["id"] == active_ride_id


def test_active_ride_is_per_rider(rider, other_rider):
    start_ride(other_rider)

    assert fetch_active_ride(rider) is None


def test_end_frees_the_rider_to_start_again(rider):
    rider.client.post(f"/rides/{start_ride(rider)}/end")

    assert put_ride(rider, uuid4()).status_code == 200


def test_end_keeps_what_was_received(rider):
    ride_id = start_ride(rider, distanceM=100)
    points = build_points(range(10))
    post_points(rider, ride_id, points)

    ride = rider.client.post(f"/rides/{ride_id}/end").json()

    assert (ride["distanceM"], ride["endedAt"]) == (100, points[-1]["t"])
    assert len(ride["thumbnailRoute"]) == 1


def test_ended_ride_accepts_its_recorders_points_and_figures(rider):
    ride_id = start_ride(rider)
    rider.client.post(f"/rides/{ride_id}/end")

    post_points(rider, ride_id, build_points(range(3)))
    ride = post_finish(rider, ride_id, distanceM=5000, pointCount=3).json()["ride"]

    assert (ride["distanceM"], ride["isUploadComplete"], len(ride["route"])) == (5000, True, 1)
    assert fetch_points(rider, ride_id) == build_points(range(3))


def test_ride_of_a_deleted_vehicle_keeps_the_phones_name(rider, session):
    vehicle = create_vehicle(session, rider)
    rider.client.delete(f"/vehicles/{vehicle.id}")

    ride = fetch_ride(rider, upload_ride(rider, vehicle))

    assert (ride["vehicleId"], ride["vehicleName"]) == (None, "Name on the phone")


def test_ride_never_links_another_riders_vehicle(rider, other_rider, session):
    ride = fetch_ride(rider, upload_ride(rider, create_vehicle(session, other_rider)))

    assert (ride["vehicleId"], ride["vehicleName"]) == (None, "Name on the phone")


def test_rides_are_accepted_while_their_vehicle_is_deleted(rider, session):
    vehicle = create_vehicle(session, rider)

    def send_request(index):
        if index == 3:
            return rider.client.delete(f"/vehicles/{vehicle.id}")
        return put_ride(rider, uuid4(), vehicle, state="finished")

    responses = run_concurrently(send_request, range(8))

    assert all(response.is_success for response in responses)
    rides = rider.client.get("/rides").json()["items"]
    assert [ride["vehicleId"] for ride in rides] == [None] * 7
