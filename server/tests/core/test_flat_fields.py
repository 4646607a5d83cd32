"""Ids and URLs that a response has beside, or in place of, the object that they refer to."""

from tests.community.factories import create_post, post_comment
from tests.crews.factories import create_crew, create_schedule
from tests.garage.factories import create_vehicle
from tests.market.factories import post_listing
from tests.photos.factories import download_image, upload_photo
from tests.profile.factories import put_profile
from tests.rides.factories import upload_ride


def test_user_has_the_avatar_url(rider, client):
    user = put_profile(rider, avatarPhotoId=upload_photo(rider)["id"]).json()

    assert download_image(client, user["avatarUrl"]).size == (64, 48)


def test_user_without_an_avatar_has_no_avatar_url(rider):
    assert rider.client.get("/me").json()["avatarUrl"] is None


def test_vehicle_has_the_owner_id(rider, session):
    vehicle = rider.client.get(f"/vehicles/{create_vehicle(session, rider).id}").json()

    assert vehicle["ownerId"] == str(rider.id)


def test_ride_has_the_owner_id(rider):
    assert rider.client.get(f"/rides/{upload_ride(rider)}").json()["ownerId"] == str(rider.id)


def test_comment_has_the_author_id(rider, other_rider):
    comment = post_comment(other_rider, create_post(rider)).json()

    assert comment["authorId"] == str(other_rider.id)


def test_member_has_the_crew_id_and_the_user_id(rider):
    crew_id = create_crew(rider)

    [member] = rider.client.get(f"/crews/{crew_id}/members").json()["items"]

    assert (member["crewId"], member["userId"]) == (crew_id, str(rider.id))


def test_attendee_has_the_schedule_id_and_the_user_id(rider):
    schedule_id = create_schedule(rider, create_crew(rider))["id"]

    response = rider.client.put(f"/schedules/{schedule_id}/attendance", json={"status": "going"})

    [attendee] = response.json()["attendees"]
    assert (attendee["scheduleId"], attendee["userId"]) == (schedule_id, str(rider.id))


def test_listing_has_the_photo_ids_in_order(rider):
    photo_ids = [upload_photo(rider)["id"] for _ in range(3)]

    assert post_listing(rider, photoIds=photo_ids).json()["photoIds"] == photo_ids


def test_listing_has_the_status(rider):
    assert post_listing(rider).json()["status"] == "active"
