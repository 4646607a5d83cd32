from uuid import uuid4

import pytest

from hairpin.catalog.brands import resolve_brand_key
from tests.catalog.factories import create_model, import_models


def test_model_detail_reports_missing_values_as_null(client, session):
    model = create_model(session, power_hp="", weight_kg=184)

    body = client.get(f"/models/{model.id}").json()

    assert (body["powerHp"], body["weightKg"], body["refPriceKrw"]) == (None, 184, None)


def test_unknown_model_is_not_found(client):
    assert client.get(f"/models/{uuid4()}").status_code == 404


def test_lookup_keeps_the_order_and_omits_unknown_ids(client, session):
    first, second = create_model(session, name="MT-03"), create_model(session, name="MT-09")

    response = client.get("/models/lookup", params={"id": [second.id, uuid4(), first.id]})

    assert [model["name"] for model in response.json()["items"]] == ["MT-09", "MT-03"]


def test_brands_are_listed_by_model_count(client, session):
    import_models(session, {"brand": "Honda", "brand_ko": "혼다"}, {}, {"name": "MT-09"})

    assert client.get("/brands").json()["items"] == [
        {"key": "yamaha", "name": "Yamaha", "nameKo": None, "modelCount": 2},
        {"key": "honda", "name": "Honda", "nameKo": "혼다", "modelCount": 1},
    ]


@pytest.mark.parametrize(
    ("name", "expected_key"),
    [
        ("할리 데이비슨", "harleydavidson"),
        ("할리", "harleydavidson"),
        ("HARLEY DAVIDSON", "harleydavidson"),
        ("Moto Morini", "motomorini"),
    ],
)
def test_resolve_brand_key(session, name, expected_key):
    create_model(session, brand="Harley-Davidson", brand_ko="할리데이비슨", brand_aliases="할리")

    assert resolve_brand_key(session, name) == expected_key
