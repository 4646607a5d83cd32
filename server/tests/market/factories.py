from uuid import uuid4

from tests.photos.factories import upload_photo


def build_listing_body(rider, **overrides):
    defaults = {
        "id": str(uuid4()),
        "brand": "Yamaha",
        "modelText": "MT-07",
        "year": 2021,
        "mileageKm": 18_200,
        "priceKrw": 7_400_000,
        "region": "seoul",
        "accidentDeclaration": "none",
    }
    if "photoIds" not in overrides:
        defaults["photoIds"] = [upload_photo(rider)["id"]]
    return defaults | overrides


def post_listing(rider, **overrides):
    return rider.client.post("/listings", json=build_listing_body(rider, **overrides))


def create_listing(rider, **overrides):
    """Returns the new listing's id."""
    return post_listing(rider, **overrides).raise_for_status().json()["id"]


def put_listing(rider, listing_id, **overrides):
    return rider.client.put(f"/listings/{listing_id}", json=build_listing_body(rider, **overrides))


def get_listing(client, listing_id):
    return client.get(f"/listings/{listing_id}").raise_for_status().json()


def list_all_ids(client, **params):
    """Follows the cursors to the last page."""
    page = client.get("/listings", params=params).raise_for_status().json()
    listing_ids = [item["id"] for item in page["items"]]
    if page["nextCursor"]:
        listing_ids += list_all_ids(client, **params | {"cursor": page["nextCursor"]})
    return listing_ids
