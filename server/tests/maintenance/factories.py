from uuid import uuid4

DEFAULT_BODIES = {
    "service-entries": {"serviceType": "chain", "occurredOn": "2026-05-03", "mileageKm": 1000},
    "fuel-entries": {
        "occurredOn": "2026-05-03",
        "mileageKm": 1000,
        "volumeMl": 10_000,
        "costKrw": 17_000,
        "isFullTank": True,
    },
    "reminders": {
        "serviceType": "chain",
        "intervalKm": 500,
        "startOn": "2026-01-01",
        "startMileageKm": 800,
    },
}


def put_record(rider, vehicle, collection, record_id=None, **overrides):
    path = f"/vehicles/{vehicle.id}/{collection}/{record_id or uuid4()}"
    return rider.client.put(path, json=DEFAULT_BODIES[collection] | overrides)


def save_record(rider, vehicle, collection, record_id=None, **overrides):
    """Returns the record's id."""
    record_id = record_id or str(uuid4())
    put_record(rider, vehicle, collection, record_id, **overrides).raise_for_status()
    return record_id


def save_service(rider, vehicle, record_id=None, **overrides):
    return save_record(rider, vehicle, "service-entries", record_id, **overrides)


def save_fuel(rider, vehicle, record_id=None, **overrides):
    return save_record(rider, vehicle, "fuel-entries", record_id, **overrides)


def list_entries(rider, vehicle, collection, **params):
    """Follows the cursors to the last page."""
    response = rider.client.get(f"/vehicles/{vehicle.id}/{collection}", params=params)
    page = response.raise_for_status().json()
    if page["nextCursor"] is None:
        return page["items"]
    next_params = params | {"cursor": page["nextCursor"]}
    return page["items"] + list_entries(rider, vehicle, collection, **next_params)
