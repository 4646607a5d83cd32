from tests.garage.factories import create_vehicle
from tests.maintenance.factories import put_record, save_record, save_service


def list_reminders(rider):
    return rider.client.get("/reminders").raise_for_status().json()["items"]


def fetch_baseline_km(rider):
    [reminder] = list_reminders(rider)
    return reminder["lastService"] and reminder["lastService"]["mileageKm"]


def test_baseline_is_the_latest_service_in_any_entry_order(rider, vehicle):
    save_record(rider, vehicle, "reminders")

    for day, mileage_km in [(3, 1100), (3, 1200), (3, 1150), (1, 900)]:
        save_service(rider, vehicle, occurredOn=f"2026-05-0{day}", mileageKm=mileage_km)

    assert fetch_baseline_km(rider) == 1200


def test_baseline_ignores_other_types_and_vehicles(rider, session, vehicle):
    save_record(rider, vehicle, "reminders")

    save_service(rider, vehicle, serviceType="tyres")
    save_service(rider, create_vehicle(session, rider))

    assert fetch_baseline_km(rider) is None


def test_baseline_follows_an_edit(rider, vehicle):
    save_record(rider, vehicle, "reminders")
    save_service(rider, vehicle, occurredOn="2026-05-01", mileageKm=900)
    entry_id = save_service(rider, vehicle)

    save_service(rider, vehicle, entry_id, serviceType="brakes")

    assert fetch_baseline_km(rider) == 900


def test_baseline_follows_a_deletion(rider, vehicle):
    save_record(rider, vehicle, "reminders")
    save_service(rider, vehicle, occurredOn="2026-05-01", mileageKm=900)
    entry_id = save_service(rider, vehicle)

    rider.client.delete(f"/vehicles/{vehicle.id}/service-entries/{entry_id}").raise_for_status()

    assert fetch_baseline_km(rider) == 900


def test_custom_name_matches_without_case(rider, vehicle):
    save_record(rider, vehicle, "reminders", serviceType="custom", customName="Air filter")

    save_service(rider, vehicle, serviceType="custom", customName=" air  FILTER")
    save_service(rider, vehicle, serviceType="custom", customName="Coolant", mileageKm=1100)

    assert fetch_baseline_km(rider) == 1000


def test_vehicle_has_one_reminder_per_kind(rider, vehicle):
    save_record(rider, vehicle, "reminders")

    assert put_record(rider, vehicle, "reminders").json()["code"] == "reminder_exists"


def test_reminder_needs_an_interval(rider, vehicle):
    response = put_record(rider, vehicle, "reminders", intervalKm=None)

    assert response.json()["fields"] == {"intervalKm": "required"}


def test_list_omits_other_riders(rider, other_rider, vehicle):
    save_record(rider, vehicle, "reminders")

    assert list_reminders(other_rider) == []
