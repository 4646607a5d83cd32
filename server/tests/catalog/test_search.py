from datetime import UTC, datetime

import pytest

from hairpin import clock
from hairpin.catalog.schemas import ModelSort, get_max_model_year
from tests.catalog.factories import import_models

HONDA = {"brand": "Honda", "brand_ko": "혼다"}


@pytest.fixture(autouse=True)
def import_catalog(session):
    import_models(
        session,
        {"brand_ko": "야마하", "aliases": "엠티07", "ref_price_krw": 10_500_000},
        {"name": "Ténéré 700", "category": "adventure", "year": 2024},
        {"name": "MT-07 Tracer", "category": "touring", "year": 2016, "ref_price_krw": 15_000_000},
        HONDA | {"name": "CB650R", "displacement_cc": 649, "ref_price_krw": 15_000_001},
        HONDA | {"name": "CB1000R", "displacement_cc": 998},
        HONDA | {"name": "Super Cub", "aliases": "슈퍼커브", "displacement_cc": 109},
        HONDA | {"name": "Gold Wing", "aliases": "골드윙", "displacement_cc": 1833},
        {"brand": "Beta", "name": "100% Evo_2", "displacement_cc": 125, "year": 2019},
    )


def search_names(client, **parameters):
    response = client.get("/models", params=parameters)
    assert response.status_code == 200, response.text
    return [model["name"] for model in response.json()["items"]]


@pytest.mark.parametrize(
    "query",
    [
        "MT07",
        "mt-07",
        "야마하 mt 07",
        "야마하mt07",
        "07 yamaha",
        "\uff2d\uff34\uff10\uff17",
        "엠티 07",
    ],
)
def test_search_finds_every_spelling(client, query):
    assert search_names(client, q=query)[0] == "MT-07"


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("tenere", "Ténéré 700"),
        ("혼다슈퍼커브", "Super Cub"),
        ("hondagoldwing", "Gold Wing"),
        ("mt07 2016", "MT-07 Tracer"),
        ("125cc", "100% Evo_2"),
        ("%", "100% Evo_2"),
        ("_", "100% Evo_2"),
    ],
)
def test_search_finds_only_the_matching_model(client, query, expected_name):
    assert search_names(client, q=query) == [expected_name]


@pytest.mark.parametrize("query", ["ㄱ", "고", "골", "골ㄷ", "골등", "골드우", "골드위", "골드윙"])
def test_search_matches_hangul_during_composition(client, query):
    assert "Gold Wing" in search_names(client, q=query)


@pytest.mark.parametrize("query", ["얌", "야맣", "야마항", "야마하엠ㅌ"])
def test_search_matches_a_brand_during_composition(client, query):
    assert "MT-07" in search_names(client, q=query)


def test_search_ranks_an_equal_name_above_a_longer_one(client, session):
    import_models(session, {"brand": "Zontes", "name": "CB"})

    assert search_names(client, q="cb") == ["CB", "CB650R", "CB1000R"]


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({"maxPriceKrw": 15_000_000}, ["MT-07", "MT-07 Tracer"]),
        ({"minPriceKrw": 0}, ["CB650R", "MT-07", "MT-07 Tracer"]),
        ({"maxDisplacementCc": 125}, ["100% Evo_2", "Super Cub"]),
        ({"brand": ["혼다", "beta"], "minDisplacementCc": 998}, ["CB1000R", "Gold Wing"]),
        ({"brand": "unknown"}, []),
        ({"category": ["adventure", "touring"]}, ["MT-07 Tracer", "Ténéré 700"]),
        ({"minYear": 2016, "maxYear": 2019}, ["100% Evo_2", "MT-07 Tracer"]),
    ],
)
def test_search_applies_filters(client, filters, expected_names):
    assert search_names(client, **filters) == expected_names


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({"minYear": 1969}, "minYear"),
        ({"maxYear": get_max_model_year() + 1}, "maxYear"),
        ({"minPriceKrw": 2, "maxPriceKrw": 1}, "maxPriceKrw"),
        ({"cursor": "0." + "0" * 32}, "cursor"),
    ],
)
def test_search_rejects_invalid_parameters(client, parameters, field):
    assert list(client.get("/models", params=parameters).json()["fields"]) == [field]


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("price_asc", ["MT-07", "MT-07 Tracer", "CB650R"]),
        ("price_desc", ["CB650R", "MT-07 Tracer", "MT-07"]),
        ("displacement_asc", ["Super Cub", "100% Evo_2", "CB650R"]),
        ("displacement_desc", ["Gold Wing", "CB1000R", "MT-07"]),
        ("newest", ["Ténéré 700", "CB650R", "CB1000R"]),
    ],
)
def test_search_sorts_models(client, sort, expected_names):
    assert search_names(client, sort=sort, limit=3) == expected_names


@pytest.mark.parametrize("sort", ModelSort)
def test_pages_equal_the_whole_result(client, sort):
    names, parameters = [], {"q": "a", "sort": sort, "limit": 3}
    while True:
        page = client.get("/models", params=parameters).json()
        names += [model["name"] for model in page["items"]]
        if page["nextCursor"] is None:
            break
        parameters["cursor"] = page["nextCursor"]

    assert names == search_names(client, q="a", sort=sort)
    assert page["totalCount"] == len(names) == 8


def test_import_between_pages_does_not_shift_the_next_page(client, session):
    cursor = client.get("/models", params={"limit": 4}).json()["nextCursor"]
    expected_names = search_names(client, cursor=cursor)

    import_models(session, {"brand": "Aprilia", "name": "RS 660"})

    assert search_names(client, cursor=cursor) == expected_names


def test_search_accepts_next_year_once_new_year_starts_in_korea(client, monkeypatch):
    monkeypatch.setattr(clock, "get_current_time", lambda: datetime(2030, 12, 31, 16, tzinfo=UTC))

    assert client.get("/models", params={"maxYear": 2032}).status_code == 200
