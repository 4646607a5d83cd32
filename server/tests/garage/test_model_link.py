from uuid import uuid4

import pytest

from tests.catalog.factories import create_model, import_models


def post_vehicle(rider, **fields):
    return rider.client.post("/vehicles", json={"id": str(uuid4()), "kind": "owned", **fields})


@pytest.fixture
def model_id(session):
    return str(create_model(session).id)


def test_create_vehicle_copies_the_models_details(rider, model_id):
    vehicle = post_vehicle(rider, modelId=model_id).json()

    expected = {"name": "Yamaha MT-07", "category": "naked", "year": 2021, "displacementCc": 689}
    assert vehicle.items() >= (expected | {"modelId": model_id, "manualBrand": None}).items()


def test_create_vehicle_prefers_the_riders_year(rider, model_id):
    assert post_vehicle(rider, modelId=model_id, year=2018).json()["year"] == 2018


def test_create_vehicle_requires_a_model_or_manual_names(rider):
    response = post_vehicle(rider, manualBrand="Daelim")

    assert response.json()["fields"] == {"manualModel": "required"}


def test_create_vehicle_rejects_a_model_with_manual_names(rider, model_id):
    response = post_vehicle(rider, modelId=model_id, manualBrand="Daelim", manualModel="Daystar")

    assert response.json()["fields"] == {"modelId": "invalid"}


def test_create_vehicle_rejects_an_unknown_model(rider):
    assert post_vehicle(rider, modelId=str(uuid4())).status_code == 404


@pytest.mark.parametrize(("kind", "expected_count"), [("interested", 1), ("owned", 2)])
def test_only_an_owned_model_can_be_added_twice(rider, model_id, kind, expected_count):
    post_vehicle(rider, kind=kind, modelId=model_id)
    post_vehicle(rider, kind=kind, modelId=model_id)

    assert len(rider.client.get("/vehicles").json()["items"]) == expected_count


def test_list_vehicles_shows_the_latest_imported_price(rider, session, model_id):
    post_vehicle(rider, kind="interested", modelId=model_id)

    import_models(session, {"ref_price_krw": 11_500_000})

    [vehicle] = rider.client.get("/vehicles").json()["items"]
    assert vehicle["catalogModel"]["refPriceKrw"] == 11_500_000
