from tests.catalog.factories import create_model
from tests.garage.factories import create_vehicle
from tests.photos.factories import upload_photo


def add_album_photo(rider, vehicle):
    photo_id = upload_photo(rider)["id"]
    rider.client.put(f"/vehicles/{vehicle.id}/photos/{photo_id}").raise_for_status()
    return photo_id


def test_owner_gets_working_urls(rider, client):
    photo = rider.client.get(f"/photos/{upload_photo(rider)['id']}").json()

    assert client.get(photo["url"]).status_code == 200


def test_another_riders_photo_is_not_found(rider, other_rider):
    assert other_rider.client.get(f"/photos/{upload_photo(rider)['id']}").status_code == 404


def test_albums_are_the_riders_own_vehicles_that_have_photos(session, rider, other_rider):
    create_vehicle(session, rider, model="R7")
    add_album_photo(other_rider, create_vehicle(session, other_rider))
    vehicle = create_vehicle(session, rider)
    photo_ids = [add_album_photo(rider, vehicle) for _ in range(2)]

    [album] = rider.client.get("/albums").json()["items"]

    assert album["name"] == "Yamaha MT-07"
    assert [photo["id"] for photo in album["photos"]] == photo_ids


def test_album_has_its_vehicles_catalogue_model(session, rider):
    model = create_model(session, brand_ko="야마하")
    add_album_photo(rider, create_vehicle(session, rider, model_id=model.id))

    [album] = rider.client.get("/albums").json()["items"]

    assert album["catalogModel"]["brandKo"] == "야마하"
