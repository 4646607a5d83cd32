import pytest

from tests.garage.factories import create_vehicle
from tests.maintenance.factories import save_service
from tests.market.factories import create_listing, get_listing, put_listing


@pytest.fixture
def listing_id(rider, vehicle):
    save_service(rider, vehicle, costKrw=15_000, note="Private")
    return create_listing(rider, vehicleId=str(vehicle.id), includesServiceHistory=True)


def test_history_has_no_cost_or_note(client, listing_id):
    assert get_listing(client, listing_id)["serviceRecords"] == [
        {"serviceType": "chain", "customName": "", "occurredOn": "2026-05-03", "mileageKm": 1000}
    ]


def test_card_has_the_record_count(client, listing_id):
    [item] = client.get("/listings").json()["items"]

    assert item["serviceRecordCount"] == 1


def test_history_is_off_by_default(client, rider, vehicle):
    save_service(rider, vehicle)

    listing_id = create_listing(rider, vehicleId=str(vehicle.id))

    assert get_listing(client, listing_id)["serviceRecords"] == []


def test_later_service_is_not_published(client, rider, vehicle, listing_id):
    save_service(rider, vehicle, serviceType="tyres")

    assert get_listing(client, listing_id)["serviceRecordCount"] == 1


def test_edit_keeps_the_history_of_a_deleted_vehicle(client, rider, vehicle, listing_id):
    rider.client.delete(f"/vehicles/{vehicle.id}").raise_for_status()

    put_listing(rider, listing_id, includesServiceHistory=True).raise_for_status()

    assert get_listing(client, listing_id)["serviceRecordCount"] == 1


def test_edit_removes_the_history(client, rider, vehicle, listing_id):
    put_listing(rider, listing_id, vehicleId=str(vehicle.id)).raise_for_status()

    assert get_listing(client, listing_id)["serviceRecords"] == []


def test_history_of_another_riders_vehicle_is_not_copied(client, session, rider, other_rider):
    other_vehicle = create_vehicle(session, other_rider)
    save_service(other_rider, other_vehicle)

    listing_id = create_listing(rider, vehicleId=str(other_vehicle.id), includesServiceHistory=True)

    assert get_listing(client, listing_id)["serviceRecords"] == []
