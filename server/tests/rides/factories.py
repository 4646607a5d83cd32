"""Builds rides through the API, as a phone does."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

STARTED_AT = datetime(2026, 5, 3, 0, 12, tzinfo=UTC)


def build_points(seqs, **overrides):
    """Points of a ride that heads north at about 11 m a second."""
    return [
        {
            "seq": seq,
            "lat": round(37.5 + seq * 0.0001, 7),
            "lng": 127.0,
            "accuracyM": 4.5,
            "t": (STARTED_AT + timedelta(seconds=seq)).strftime("%Y-%m-%dT%H:%M:%SZ"),
            "segment": 0,
            "speedMps": 11.1,
            "altitudeM": 38.5,
        }
        | overrides
        for seq in seqs
    ]


def put_ride(rider, ride_id, vehicle=None, **overrides):
    body = {
        "vehicleId": str(vehicle.id) if vehicle else None,
        "vehicleName": "Name on the phone",
        "state": "recording",
        "startedAt": STARTED_AT.isoformat(),
    }
    return rider.client.put(f"/rides/{ride_id}", json=body | overrides)


def post_points(rider, ride_id, points):
    return rider.client.post(f"/rides/{ride_id}/points", json={"points": points})


def post_finish(rider, ride_id, **overrides):
    body = {
        "endedAt": (STARTED_AT + timedelta(hours=1)).isoformat(),
        "distanceM": 1400,
        "movingSeconds": 180,
        "maxSpeedKmh": 62.5,
        "pointCount": 0,
    }
    return rider.client.post(f"/rides/{ride_id}/finish", json=body | overrides)


def start_ride(rider, vehicle=None, **overrides):
    """Returns the id of a new ride, which is recording unless `state` is overridden."""
    return put_ride(rider, uuid4(), vehicle, **overrides).raise_for_status().json()["id"]


def upload_ride(rider, vehicle=None, *, points=(), started_at=STARTED_AT, **finish_overrides):
    """Returns the id of a new, completely uploaded ride."""
    ride_id = start_ride(rider, vehicle, state="finished", startedAt=started_at.isoformat())
    for start in range(0, len(points), 2000):
        post_points(rider, ride_id, points[start : start + 2000]).raise_for_status()
    post_finish(rider, ride_id, pointCount=len(points), **finish_overrides).raise_for_status()
    return ride_id


def put_crop(rider, ride_id, from_seq, stop_seq, **overrides):
    body = {"distanceM": 500, "movingSeconds": 45, "maxSpeedKmh": 40} | overrides
    body |= {"fromSeq": from_seq, "stopSeq": stop_seq}
    return rider.client.put(f"/rides/{ride_id}/crop", json=body)


def fetch_ride(rider, ride_id):
    return rider.client.get(f"/rides/{ride_id}").raise_for_status().json()


def fetch_points(rider, ride_id):
    return rider.client.get(f"/rides/{ride_id}/points").raise_for_status().json()["items"]
