from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from hairpin.clock import get_current_time
from hairpin.market import service
from hairpin.market.models import Listing, ListingPhoto
from tests.catalog.factories import create_model
from tests.community.factories import list_ids
from tests.concurrency import collect_status_codes
from tests.garage.factories import create_vehicle
from tests.market.factories import (
    build_listing_body,
    create_listing,
    get_listing,
    list_all_ids,
    post_listing,
    put_listing,
)
from tests.photos.factories import upload_photo


def test_guest_reads_a_listing_with_its_photos_in_order(rider, client):
    photo_ids = [upload_photo(rider)["id"] for _ in range(3)][::-1]

    listing = get_listing(client, create_listing(rider, photoIds=photo_ids))

    assert [photo["id"] for photo in listing["photos"]] == photo_ids
    assert listing["seller"]["id"] == str(rider.id)


def test_guest_cannot_create_a_listing(rider, client):
    assert client.post("/listings", json=build_listing_body(rider)).status_code == 401


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("priceKrw", 0, "out_of_range"),
        ("priceKrw", 1_000_000_001, "out_of_range"),
        ("mileageKm", -1, "out_of_range"),
        ("mileageKm", 1_000_000, "out_of_range"),
        ("year", 1949, "out_of_range"),
        ("year", get_current_time().year + 3, "out_of_range"),
        ("photoIds", [], "required"),
        ("photoIds", [str(UUID(int=index)) for index in range(11)], "too_long"),
        ("brand", None, "required"),
        ("brand", "--", "invalid"),
        ("modelText", None, "required"),
        ("modelId", str(UUID(int=1)), "invalid"),
    ],
)
def test_invalid_value_names_its_field(rider, field, value, expected_code):
    response = post_listing(rider, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


@pytest.mark.parametrize(
    "bounds",
    [
        {"priceKrw": 1, "mileageKm": 0, "year": 1950},
        {"priceKrw": 1_000_000_000, "mileageKm": 999_999, "year": get_current_time().year + 1},
    ],
)
def test_range_bounds_are_accepted(rider, bounds):
    assert post_listing(rider, **bounds).status_code == 201


def test_repair_needs_a_history(rider):
    response = post_listing(rider, accidentDeclaration="repaired", accidentHistory=" ")

    assert response.json()["fields"] == {"accidentHistory": "required"}


def test_catalog_model_supplies_the_name_and_specs(rider, client, session):
    model = create_model(session, brand="Honda", name="CB650R", ref_price_krw=12_480_000)

    listing = get_listing(client, create_listing(rider, modelId=str(model.id)))

    assert (listing["brand"], listing["modelText"]) == ("Honda", "CB650R")
    assert listing["catalogModel"]["refPriceKrw"] == 12_480_000


def test_concurrent_retries_create_one_listing(rider, client):
    body = build_listing_body(rider)

    statuses = collect_status_codes(lambda _: rider.client.post("/listings", json=body), range(3))

    assert statuses == [201] * 3
    assert list_all_ids(client) == [body["id"]]


def test_retry_does_not_restore_a_deleted_listing(rider):
    listing_id = create_listing(rider)
    rider.client.delete(f"/listings/{listing_id}").raise_for_status()

    assert post_listing(rider, id=listing_id).json()["code"] == "listing_id_conflict"


def test_another_riders_id_is_refused(rider, other_rider):
    assert post_listing(other_rider, id=create_listing(rider)).status_code == 409


def test_another_riders_photo_is_refused(rider, other_rider):
    response = post_listing(rider, photoIds=[upload_photo(other_rider)["id"]])

    assert response.json()["code"] == "photo_missing"


def test_listing_count_is_limited(rider, monkeypatch):
    monkeypatch.setattr(service, "MAX_LISTINGS_PER_USER", 1)
    create_listing(rider)

    assert post_listing(rider).json()["code"] == "too_many_listings"


def test_edit_keeps_the_position_in_market(rider, client):
    older_id, newer_id = create_listing(rider), create_listing(rider)

    listing = put_listing(rider, older_id, priceKrw=7_000_000).json()

    assert listing["priceKrw"] == 7_000_000
    assert listing["updatedAt"] > listing["createdAt"]
    assert list_all_ids(client) == [newer_id, older_id]


def test_unchanged_edit_keeps_updated_at(rider):
    body = build_listing_body(rider)
    created = rider.client.post("/listings", json=body).json()

    assert put_listing(rider, body["id"], **body).json()["updatedAt"] == created["updatedAt"]


def test_only_the_seller_edits(rider, other_rider):
    assert put_listing(other_rider, create_listing(rider)).status_code == 404


def test_only_the_seller_deletes(rider, other_rider):
    assert other_rider.client.delete(f"/listings/{create_listing(rider)}").status_code == 404


def test_deleted_listing_keeps_its_row(rider, session):
    listing_id = create_listing(rider)

    rider.client.delete(f"/listings/{listing_id}").raise_for_status()

    assert session.get(Listing, UUID(listing_id)).deleted_at is not None


def test_deleted_listing_leaves_every_response(rider, client):
    listing_id = create_listing(rider)

    rider.client.delete(f"/listings/{listing_id}").raise_for_status()

    assert rider.client.get(f"/listings/{listing_id}").status_code == 404
    assert list_all_ids(client) == list_all_ids(client, q="MT-07") == []
    assert list_ids(rider.client, "/listings/mine") == []
    assert client.get("/listings/brands").json()["items"] == []


def test_deletion_revokes_the_photo_urls(rider, client):
    listing_id = create_listing(rider)
    [photo] = get_listing(client, listing_id)["photos"]
    client.get(photo["url"]).raise_for_status()

    rider.client.delete(f"/listings/{listing_id}").raise_for_status()

    assert client.get(photo["url"]).is_client_error


def test_deletion_releases_the_photos_for_cleanup(rider, session):
    rider.client.delete(f"/listings/{create_listing(rider)}").raise_for_status()

    assert session.scalars(select(ListingPhoto)).all() == []


def test_vehicle_link_is_visible_only_to_the_seller(rider, other_rider, session):
    vehicle_id = str(create_vehicle(session, rider).id)
    listing_id = create_listing(rider, vehicleId=vehicle_id)

    assert get_listing(rider.client, listing_id)["vehicleId"] == vehicle_id
    assert get_listing(other_rider.client, listing_id)["vehicleId"] is None


def test_foreign_or_unknown_vehicle_is_not_linked(rider, other_rider, session):
    for vehicle_id in (create_vehicle(session, other_rider).id, uuid4()):
        assert post_listing(rider, vehicleId=str(vehicle_id)).json()["vehicleId"] is None


def test_listing_outlives_its_vehicle(rider, session):
    vehicle_id = str(create_vehicle(session, rider).id)
    listing_id = create_listing(rider, vehicleId=vehicle_id)

    rider.client.delete(f"/vehicles/{vehicle_id}").raise_for_status()

    assert get_listing(rider.client, listing_id)["vehicleId"] is None
