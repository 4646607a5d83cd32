from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from hairpin.rides.models import RideOverview, TrackChunk
from tests.concurrency import run_concurrently
from tests.garage.factories import create_vehicle
from tests.rides.factories import (
    STARTED_AT,
    build_points,
    fetch_ride,
    post_finish,
    post_points,
    put_ride,
    start_ride,
    upload_ride,
)

WRITES = {
    "save": put_ride,
    "points": lambda rider, ride_id: post_points(rider, ride_id, build_points([0])),
    "finish": post_finish,
    "end": lambda rider, ride_id: rider.client.post(f"/rides/{ride_id}/end"),
    "mileage": lambda rider, ride_id: rider.client.post(f"/rides/{ride_id}/mileage"),
    "edit": lambda rider, ride_id: rider.client.patch(f"/rides/{ride_id}", json={"title": "A"}),
}
OPERATIONS = WRITES | {
    "detail": lambda rider, ride_id: rider.client.get(f"/rides/{ride_id}"),
    "read_points": lambda rider, ride_id: rider.client.get(f"/rides/{ride_id}/points"),
    "delete": lambda rider, ride_id: rider.client.delete(f"/rides/{ride_id}"),
}


def list_ride_ids(rider, **parameters):
    page = rider.client.get("/rides", params=parameters).json()
    ride_ids = [ride["id"] for ride in page["items"]]
    if page["nextCursor"]:
        ride_ids += list_ride_ids(rider, **parameters | {"cursor": page["nextCursor"]})
    return ride_ids


@pytest.mark.parametrize("operation", OPERATIONS)
def test_another_riders_ride_is_not_found(rider, other_rider, operation):
    assert OPERATIONS[operation](rider, start_ride(other_rider)).status_code == 404


def test_list_is_newest_first(rider):
    middle, newest, oldest = (
        upload_ride(rider, started_at=STARTED_AT - timedelta(days=days)) for days in (1, 0, 2)
    )

    assert list_ride_ids(rider, limit=2) == [newest, middle, oldest]


def test_pages_keep_every_ride_with_the_same_start(rider):
    ride_ids = [start_ride(rider, state="finished") for _ in range(5)]

    assert sorted(list_ride_ids(rider, limit=2)) == sorted(ride_ids)


def test_list_filters_by_vehicle(rider, session):
    vehicle = create_vehicle(session, rider)
    ride_id = upload_ride(rider, vehicle)
    upload_ride(rider, create_vehicle(session, rider))

    assert list_ride_ids(rider, vehicleId=str(vehicle.id)) == [ride_id]


def test_list_of_another_riders_vehicle_is_not_found(rider, other_rider, session):
    vehicle = create_vehicle(session, other_rider)

    assert rider.client.get("/rides", params={"vehicleId": str(vehicle.id)}).status_code == 404


def test_list_excludes_active_rides_and_other_riders(rider, other_rider):
    start_ride(rider)
    upload_ride(other_rider)

    assert list_ride_ids(rider) == []


def test_edit_keeps_text_as_typed(rider):
    ride_id = upload_ride(rider)
    texts = {"title": "북한강 <b>아침</b> 🏍️", "story": "물안개.\n'; DROP TABLE rides; --"}

    rider.client.patch(f"/rides/{ride_id}", json=texts)

    assert fetch_ride(rider, ride_id).items() >= texts.items()


def test_edit_clears_a_blank_title(rider):
    ride_id = upload_ride(rider)
    rider.client.patch(f"/rides/{ride_id}", json={"title": "Title"})

    assert rider.client.patch(f"/rides/{ride_id}", json={"title": " "}).json()["title"] is None


def test_edit_keeps_an_omitted_story(rider):
    ride_id = upload_ride(rider)
    rider.client.patch(f"/rides/{ride_id}", json={"story": "Story"})

    assert (
        rider.client.patch(f"/rides/{ride_id}", json={"title": "Title"}).json()["story"] == "Story"
    )


def test_edit_rejects_another_riders_vehicle(rider, other_rider, session):
    body = {"vehicleId": str(create_vehicle(session, other_rider).id)}

    response = rider.client.patch(f"/rides/{upload_ride(rider)}", json=body)

    assert response.json()["fields"] == {"vehicleId": "vehicle_not_found"}


def test_state_update_does_not_undo_a_vehicle_edit(rider, session):
    source, target = create_vehicle(session, rider), create_vehicle(session, rider)
    ride_id = start_ride(rider, source)
    rider.client.patch(f"/rides/{ride_id}", json={"vehicleId": str(target.id)})

    assert put_ride(rider, ride_id, source, revision=1).json()["vehicleId"] == str(target.id)


def test_delete_removes_every_coordinate(rider, session):
    rider.client.delete(f"/rides/{upload_ride(rider, points=build_points(range(3)))}")

    for model in (TrackChunk, RideOverview):
        assert session.scalar(select(func.count()).select_from(model)) == 0


def test_delete_is_idempotent_under_concurrent_retries(rider):
    path = f"/rides/{upload_ride(rider)}"

    responses = run_concurrently(rider.client.delete, [path] * 6)

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize("operation", WRITES)
def test_late_write_does_not_restore_a_deleted_ride(rider, operation):
    ride_id = start_ride(rider)
    rider.client.delete(f"/rides/{ride_id}")

    assert WRITES[operation](rider, ride_id).json()["code"] == "ride_deleted"


def test_delete_that_overtakes_the_creation_blocks_it(rider):
    ride_id = uuid4()
    rider.client.delete(f"/rides/{ride_id}").raise_for_status()

    assert put_ride(rider, ride_id).status_code == 410


def test_tombstone_does_not_block_another_rider(rider, other_rider):
    ride_id = uuid4()
    other_rider.client.delete(f"/rides/{ride_id}")

    assert put_ride(rider, ride_id).status_code == 200
