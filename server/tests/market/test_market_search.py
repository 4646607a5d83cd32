from itertools import product

import pytest

from hairpin.market import search
from hairpin.market.brands import update_brand_keys
from tests.catalog.factories import create_model
from tests.community.factories import hide_by_reports, list_ids
from tests.market.factories import create_listing, get_listing, list_all_ids, put_listing


@pytest.fixture
def super_cub(session):
    return create_model(
        session, brand="Honda", brand_ko="혼다", name="Super Cub 110", aliases="슈퍼커브"
    )


def list_brand_names(client):
    return [brand["name"] for brand in client.get("/listings/brands").json()["items"]]


@pytest.mark.usefixtures("super_cub")
def test_brand_filter_matches_every_spelling(rider, client):
    spellings = ["혼다", "honda", "HONDA"]
    listing_ids = [create_listing(rider, brand=brand) for brand in spellings]
    create_listing(rider, brand="Yamaha")

    for brand in spellings:
        assert list_all_ids(client, brand=brand) == listing_ids[::-1]


@pytest.mark.usefixtures("super_cub")
def test_brand_list_adds_brands_that_the_catalog_lacks(rider, client):
    create_listing(rider, brand="Bimota")
    create_listing(rider, brand="혼다")

    assert list_brand_names(client) == ["Honda", "Bimota"]


def test_listing_follows_a_brand_that_the_catalog_gains(rider, client, session):
    listing_id = create_listing(rider, brand="비모타")
    create_model(session, brand="Bimota", brand_ko="비모타")

    update_brand_keys(session)
    session.commit()

    assert list_all_ids(client, brand="Bimota") == [listing_id]


def test_text_matches_a_spelling_that_the_catalog_gains(rider, client, session):
    listing_id = create_listing(rider, brand="비모타")
    create_model(session, brand="Bimota", brand_ko="비모타")

    update_brand_keys(session)
    session.commit()

    assert list_all_ids(client, q="bimota") == [listing_id]


@pytest.mark.parametrize("max_sorted_listings", [0, 100])
def test_filters_and_sorts_page_in_order(rider, client, monkeypatch, max_sorted_listings):
    monkeypatch.setattr(search, "MAX_SORTED_LISTINGS", max_sorted_listings)
    rows = [
        {"brand": brand, "region": region, "priceKrw": price_krw}
        for brand, region, price_krw in product(["a", "b"], ["seoul", "jeju"], [300, 100, 200])
    ]
    oldest_first = [row | {"id": create_listing(rider, **row)} for row in rows]
    cheapest_first = sorted(oldest_first, key=lambda row: row["priceKrw"])
    orders = {
        "newest": oldest_first[::-1],
        "price_asc": cheapest_first,
        "price_desc": cheapest_first[::-1],
    }
    filter_sets = [{}, {"brand": "a"}, {"region": "jeju"}, {"brand": "b", "region": "seoul"}]

    for filters, sort in product(filter_sets, orders):
        expected_ids = [
            row["id"]
            for row in orders[sort]
            if filters.items() <= row.items() and row["priceKrw"] <= 200
        ]
        params = {"sort": sort, "minPriceKrw": 100, "maxPriceKrw": 200, "limit": 3}
        assert list_all_ids(client, **filters, **params) == expected_ids


def test_reversed_price_range_is_refused(client):
    response = client.get("/listings", params={"minPriceKrw": 2, "maxPriceKrw": 1})

    assert response.json()["fields"] == {"maxPriceKrw": "out_of_range"}


def test_text_matches_any_spelling_and_the_description(rider, client, super_cub):
    listing_id = create_listing(
        rider, modelId=str(super_cub.id), year=2019, description="탑박스를 함께 드려요"
    )
    create_listing(rider)

    for text in ["혼다 슈퍼커브", "supercub", "HONDA cub 2019", "혼다cub", "슈퍼컵", "탑박스"]:
        assert list_all_ids(client, q=text) == [listing_id], text


@pytest.mark.parametrize("text", ["2020년식", "20년식mt07", "mt07 2020년", "20년형"])
def test_text_matches_a_year_with_its_korean_suffix(rider, client, text):
    listing_id = create_listing(rider, year=2020)
    create_listing(rider, year=2021)

    assert list_all_ids(client, q=text) == [listing_id]


def test_wildcards_are_text(rider, client):
    listing_id = create_listing(rider, description="타이어 90% 남음")
    create_listing(rider)

    assert list_all_ids(client, q="%") == [listing_id]


@pytest.mark.parametrize("sort", ["newest", "price_asc", "price_desc"])
def test_text_search_continues_across_windows(rider, client, monkeypatch, sort):
    monkeypatch.setattr(search, "MAX_LISTINGS_PER_SEARCH_REQUEST", 2)
    listing_ids = [create_listing(rider, modelText=name) for name in ["Z900", "R3"] * 3]

    assert len(list_ids(client, "/listings", q="z900", sort=sort)) == 1
    assert sorted(list_all_ids(client, q="z900", sort=sort)) == sorted(listing_ids[::2])


def test_own_listings_exclude_other_riders(rider, other_rider):
    listing_id = create_listing(rider)
    create_listing(other_rider)

    assert list_ids(rider.client, "/listings/mine") == [listing_id]


def test_blocked_sellers_listing_is_hidden_from_the_blocker(rider, other_rider, client):
    listing_id = create_listing(rider)

    other_rider.client.put(f"/blocks/{rider.id}").raise_for_status()

    assert list_all_ids(other_rider.client) == []
    assert other_rider.client.get(f"/listings/{listing_id}").status_code == 404
    assert list_all_ids(client) == [listing_id]


def test_reported_listing_is_left_to_its_seller(rider, client, create_rider):
    listing_id = create_listing(rider)

    hide_by_reports(create_rider, listing_id, "listing")

    assert list_all_ids(client) == list_brand_names(client) == []
    assert list_ids(rider.client, "/listings/mine") == [listing_id]
    assert get_listing(rider.client, listing_id)["moderationState"] == "hidden"


def test_hidden_listing_cannot_be_edited(rider, create_rider):
    listing_id = create_listing(rider)
    hide_by_reports(create_rider, listing_id, "listing")

    assert put_listing(rider, listing_id).json()["code"] == "content_moderated"
