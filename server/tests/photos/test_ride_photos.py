from uuid import UUID, uuid4

from hairpin.limits.photos import MAX_RIDE_PHOTOS
from hairpin.photos.links import load_photos_by_parent, replace_photos
from hairpin.rides.models import RidePhoto
from tests.concurrency import run_concurrently
from tests.photos.factories import attach_to_ride, upload_photo
from tests.rides.factories import upload_ride


def upload_photo_ids(rider, count):
    return [upload_photo(rider)["id"] for _ in range(count)]


def fetch_photo_ids(rider, ride_id):
    return [photo["id"] for photo in rider.client.get(f"/rides/{ride_id}/photos").json()]


def test_photos_keep_the_order_of_their_first_attach(rider):
    ride_id = upload_ride(rider)
    photo_ids = upload_photo_ids(rider, 3)

    for photo_id in [*photo_ids, photo_ids[0]]:
        attach_to_ride(rider, ride_id, photo_id).raise_for_status()

    assert fetch_photo_ids(rider, ride_id) == photo_ids


def test_limit_holds_for_concurrent_attaches(rider):
    ride_id = upload_ride(rider)
    photo_ids = upload_photo_ids(rider, MAX_RIDE_PHOTOS + 2)

    responses = run_concurrently(lambda value: attach_to_ride(rider, ride_id, value), photo_ids)

    assert [item.json()["code"] for item in responses if item.is_error] == ["too_many_photos"] * 2
    assert len(fetch_photo_ids(rider, ride_id)) == MAX_RIDE_PHOTOS


def test_another_riders_photo_cannot_be_attached(rider, other_rider):
    photo_id = upload_photo(other_rider)["id"]

    response = attach_to_ride(rider, upload_ride(rider), photo_id)

    assert response.json()["fields"] == {f"photoIds.{photo_id}": "photo_missing"}


def test_unknown_photo_is_reported_as_missing(rider):
    assert attach_to_ride(rider, upload_ride(rider), uuid4()).json()["code"] == "photo_missing"


def test_another_riders_ride_photos_are_not_found(rider, other_rider):
    assert other_rider.client.get(f"/rides/{upload_ride(rider)}/photos").status_code == 404


def test_removal_from_one_list_leaves_the_other(rider):
    ride_ids = [upload_ride(rider), upload_ride(rider)]
    photo_id = upload_photo(rider)["id"]
    for ride_id in ride_ids:
        attach_to_ride(rider, ride_id, photo_id)

    rider.client.delete(f"/rides/{ride_ids[0]}/photos/{photo_id}").raise_for_status()

    assert [fetch_photo_ids(rider, ride_id) for ride_id in ride_ids] == [[], [photo_id]]


def test_replace_reorders_a_list(rider, session):
    ride_id = UUID(upload_ride(rider))
    photo_ids = [UUID(photo_id) for photo_id in upload_photo_ids(rider, 3)]

    for ids in (photo_ids, photo_ids[::-1]):
        replace_photos(
            session, RidePhoto, parent_id=ride_id, owner_id=rider.id, photo_ids=ids, max_count=3
        )

    photos = load_photos_by_parent(session, RidePhoto, parent_ids=[ride_id])
    assert [photo.id for photo in photos[ride_id]] == photo_ids[::-1]


def test_parent_without_photos_gets_an_empty_list(rider, session):
    ride_id = UUID(upload_ride(rider))

    assert load_photos_by_parent(session, RidePhoto, parent_ids=[ride_id]) == {ride_id: []}


def test_ride_responses_list_the_photo_ids_in_order(rider):
    ride_id = upload_ride(rider)
    photo_ids = [upload_photo(rider)["id"] for _ in range(3)]
    for photo_id in photo_ids:
        attach_to_ride(rider, ride_id, photo_id)

    assert rider.client.get(f"/rides/{ride_id}").json()["photoIds"] == photo_ids
    assert rider.client.get("/rides").json()["items"][0]["photoIds"] == photo_ids
