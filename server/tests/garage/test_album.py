import pytest

from hairpin.limits.garage import MAX_VEHICLE_PHOTOS
from tests.concurrency import run_concurrently
from tests.garage.factories import create_vehicle, fetch_vehicle
from tests.photos.factories import attach_to_ride, download_image, upload_photo
from tests.rides.factories import upload_ride


@pytest.fixture
def vehicle(session, rider):
    return create_vehicle(session, rider)


def put_photo(rider, vehicle, photo_id):
    return rider.client.put(f"/vehicles/{vehicle.id}/photos/{photo_id}")


def add_photos(rider, vehicle, count):
    photo_ids = [upload_photo(rider)["id"] for _ in range(count)]
    for photo_id in photo_ids:
        put_photo(rider, vehicle, photo_id).raise_for_status()
    return photo_ids


def list_photo_ids(rider, vehicle):
    return [photo["id"] for photo in rider.client.get(f"/vehicles/{vehicle.id}/photos").json()]


def set_signature(rider, vehicle, photo_id):
    return rider.client.put(f"/vehicles/{vehicle.id}/signature-photo", json={"photoId": photo_id})


def test_add_photo_is_idempotent_and_keeps_the_order(rider, vehicle):
    photo_ids = add_photos(rider, vehicle, 3)

    put_photo(rider, vehicle, photo_ids[0])

    assert list_photo_ids(rider, vehicle) == photo_ids


def test_first_photo_becomes_the_signature(rider, vehicle):
    photo_ids = add_photos(rider, vehicle, 2)

    assert fetch_vehicle(rider, vehicle)["signaturePhotoId"] == photo_ids[0]


def test_set_signature_shows_the_photo_in_the_garage(rider, vehicle):
    photo_ids = add_photos(rider, vehicle, 3)

    response = set_signature(rider, vehicle, photo_ids[1])

    [listed] = rider.client.get("/vehicles").json()["items"]
    assert listed["signaturePhoto"]["id"] == response.json()["signaturePhoto"]["id"] == photo_ids[1]


def test_set_signature_rejects_a_photo_outside_the_album(rider, vehicle):
    assert set_signature(rider, vehicle, upload_photo(rider)["id"]).status_code == 404


@pytest.mark.parametrize(("removed_index", "expected_index"), [(1, 0), (0, 1), (2, 1)])
def test_remove_photo_replaces_only_a_removed_signature(
    rider, vehicle, removed_index, expected_index
):
    photo_ids = add_photos(rider, vehicle, 3)
    set_signature(rider, vehicle, photo_ids[1])

    rider.client.delete(f"/vehicles/{vehicle.id}/photos/{photo_ids[removed_index]}")

    assert fetch_vehicle(rider, vehicle)["signaturePhotoId"] == photo_ids[expected_index]


def test_remove_last_photo_clears_the_signature(rider, vehicle):
    [photo_id] = add_photos(rider, vehicle, 1)

    rider.client.delete(f"/vehicles/{vehicle.id}/photos/{photo_id}")

    assert fetch_vehicle(rider, vehicle)["signaturePhoto"] is None


def test_album_limit_holds_under_concurrent_adds(rider, vehicle):
    add_photos(rider, vehicle, MAX_VEHICLE_PHOTOS - 1)
    photo_ids = [upload_photo(rider)["id"] for _ in range(3)]

    responses = run_concurrently(lambda photo_id: put_photo(rider, vehicle, photo_id), photo_ids)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_add_photo_rejects_another_riders_photo(rider, other_rider, vehicle):
    response = put_photo(rider, vehicle, upload_photo(other_rider)["id"])

    assert response.json()["code"] == "photo_missing"


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "photos"), ("PUT", "photos/{}"), ("DELETE", "photos/{}"), ("PUT", "signature-photo")],
)
def test_another_riders_album_is_not_found(rider, other_rider, vehicle, method, path):
    [photo_id] = add_photos(rider, vehicle, 1)

    url = f"/vehicles/{vehicle.id}/{path.format(photo_id)}"

    assert other_rider.client.request(method, url, json={"photoId": photo_id}).status_code == 404


def test_delete_vehicle_leaves_a_shared_photo_on_its_ride(rider, vehicle):
    [photo_id] = add_photos(rider, vehicle, 1)
    ride_id = upload_ride(rider, vehicle)
    attach_to_ride(rider, ride_id, photo_id)

    rider.client.delete(f"/vehicles/{vehicle.id}").raise_for_status()

    [photo] = rider.client.get(f"/rides/{ride_id}/photos").json()
    assert download_image(rider.client, photo["url"]).size == (64, 48)
