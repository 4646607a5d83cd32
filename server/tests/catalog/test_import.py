from pathlib import Path

import pytest

from tests.catalog.factories import build_csv, create_model

IMPORT_PATH = "/admin/catalog/import"
STARTER_CATALOG_PATH = Path(__file__).parents[2] / "data" / "starter_catalog.csv"


def import_rows(client, *rows, **parameters):
    return client.post(IMPORT_PATH, content=build_csv(*rows), params=parameters)


def list_models(client):
    return client.get("/models").json()["items"]


def list_issue_locations(response):
    assert response.status_code == 422
    return [(issue["row"], issue["column"]) for issue in response.json()["issues"]]


def test_import_requires_the_admin_key(rider):
    assert import_rows(rider.client, {}).status_code == 401


def test_starter_catalog_imports(admin_client):
    response = admin_client.post(IMPORT_PATH, content=STARTER_CATALOG_PATH.read_bytes())

    assert response.json()["createdCount"] == 315


def test_import_counts_created_updated_and_unchanged_models(admin_client):
    import_rows(admin_client, {"power_hp": 73.4}, {"name": "MT-09"})

    body = import_rows(
        admin_client, {"power_hp": 73.4}, {"name": "MT-09", "power_hp": 119}, {"year": 2025}
    ).json()

    assert (body["createdCount"], body["updatedCount"], body["unchangedCount"]) == (1, 1, 1)


def test_reimport_keeps_the_id_under_another_spelling(admin_client, session):
    model = create_model(session, brand_ko="야마하")

    import_rows(admin_client, {"brand": "야마하", "name": "mt 07", "power_hp": 74})

    assert [(item["id"], item["brand"], item["powerHp"]) for item in list_models(admin_client)] == [
        (str(model.id), "Yamaha", 74)
    ]


def test_absent_column_keeps_its_values_and_empty_cell_clears(admin_client, session):
    create_model(session, power_hp=73, weight_kg=184)

    import_rows(admin_client, {"power_hp": ""})

    (model,) = list_models(admin_client)
    assert (model["powerHp"], model["weightKg"]) == (None, 184)


def test_dry_run_reports_and_changes_nothing(admin_client):
    response = import_rows(admin_client, {}, dryRun=True)

    assert response.json()["createdCount"] == 1
    assert list_models(admin_client) == []


def test_misspelled_dry_run_parameter_is_refused(admin_client):
    assert import_rows(admin_client, {}, dryrun=True).status_code == 422


def test_one_invalid_row_changes_nothing(admin_client):
    response = import_rows(admin_client, {}, {"name": "MT-09", "year": 1969, "category": "fast"})

    assert list_issue_locations(response) == [(3, "category"), (3, "year")]
    assert list_models(admin_client) == []


@pytest.mark.parametrize(
    ("rows", "expected_column"),
    [
        ([{"power_hp": 73}, {"name": "MT07", "power_hp": 74}], "name"),
        ([{"brand_ko": "야마하"}, {"name": "MT-09", "brand_ko": "야마아"}], "brand_ko"),
        ([{"brand_ko": "야마하"}, {"brand": "Honda", "brand_ko": "야마하"}], "brand_ko"),
    ],
)
def test_conflicting_rows_are_refused(admin_client, rows, expected_column):
    assert list_issue_locations(import_rows(admin_client, *rows)) == [(3, expected_column)]


def test_reimport_corrects_the_spelling_of_a_brand(admin_client, session):
    create_model(session, brand="harley davidson")

    import_rows(admin_client, {"brand": "Harley-Davidson"})

    assert [model["brand"] for model in list_models(admin_client)] == ["Harley-Davidson"]


def test_search_reflects_an_import_through_another_worker(client, admin_client, start_worker):
    assert list_models(client) == []

    start_worker().post(IMPORT_PATH, content=build_csv({}), headers=admin_client.headers)

    assert [model["name"] for model in list_models(client)] == ["MT-07"]
