from datetime import datetime, timedelta

import pytest
from sqlalchemy import event

from hairpin.rides.models import Ride, RideState
from hairpin.statistics import service
from tests.garage.factories import create_vehicle
from tests.rides.factories import build_points, put_crop, start_ride, upload_ride


def insert_rides(session, rider, starts, **overrides):
    """Returns the ids. The nth ride is n km long."""
    rides = [
        Ride(
            owner_id=rider.id,
            vehicle_name_snapshot="Yamaha MT-07",
            state=RideState.FINISHED,
            revision=0,
            started_at=datetime.fromisoformat(start),
            distance_m=1000 * number,
            moving_seconds=60,
            **overrides,
        )
        for number, start in enumerate(starts, 1)
    ]
    session.add_all(rides)
    session.commit()
    return [str(ride.id) for ride in rides]


def get_statistics(rider, path="/statistics", **overrides):
    parameters = {"period": "month", "day": "2026-05-15", "timeZone": "Asia/Seoul"}
    return rider.client.get(path, params=parameters | overrides)


def fetch_counts(rider, **overrides):
    buckets = get_statistics(rider, **overrides).raise_for_status().json()["buckets"]
    return {bucket["firstDay"]: bucket["rideCount"] for bucket in buckets}


@pytest.mark.parametrize(
    ("period", "day", "time_zone", "expected"),
    [
        ("month", "2027-01-20", "Asia/Seoul", {"2027-01-01": 1}),
        ("month", "2026-12-20", "Asia/Seoul", {}),
        ("month", "2026-12-20", "UTC", {"2026-12-31": 1}),
        ("week", "2027-01-03", "Asia/Seoul", {"2027-01-01": 1}),
        ("week", "2027-01-04", "Asia/Seoul", {}),
        ("year", "2027-06-01", "Asia/Seoul", {"2027-01-01": 1}),
        ("year", "2026-06-01", "UTC", {"2026-12-01": 1}),
        ("all", "2020-01-01", "Asia/Seoul", {"2027-01-01": 1}),
        ("all", "2020-01-01", "UTC", {"2026-01-01": 1}),
    ],
)
def test_periods_follow_the_time_zone(session, rider, period, day, time_zone, expected):
    insert_rides(session, rider, ["2026-12-31T15:30Z"])

    assert fetch_counts(rider, period=period, day=day, timeZone=time_zone) == expected


def test_days_follow_daylight_saving_time(session, rider):
    # New York's 1 November 2026 lasts 25 hours, from 04:00Z to 05:00Z.
    starts = [
        "2026-11-01T03:59:59.9Z",
        "2026-11-01T04:00Z",
        "2026-11-02T04:59Z",
        "2026-11-02T05:00Z",
    ]
    insert_rides(session, rider, starts)

    counts = fetch_counts(rider, day="2026-11-10", timeZone="America/New_York")

    assert counts == {"2026-11-01": 2, "2026-11-02": 1}


def test_bucket_sums_its_rides(session, rider):
    insert_rides(session, rider, ["2026-05-03T00:00Z", "2026-05-03T09:00Z"])

    assert get_statistics(rider).json()["buckets"] == [
        {"firstDay": "2026-05-03", "rideCount": 2, "distanceM": 3000, "movingSeconds": 120}
    ]


def test_all_time_spans_the_rides_of_a_wrong_clock(session, rider):
    insert_rides(session, rider, ["1970-01-01T00:00Z", "2999-12-31T23:59Z"])

    assert fetch_counts(rider, period="all") == {"1970-01-01": 1, "3000-01-01": 1}


def test_rider_without_rides_has_no_buckets(rider):
    expected = {"buckets": [], "rides": [], "listedAfter": None}

    assert get_statistics(rider, period="all").json() == expected


def test_vehicle_filter_excludes_other_rides(session, rider):
    vehicle = create_vehicle(session, rider)
    insert_rides(session, rider, ["2026-05-03T00:00Z"], vehicle_id=vehicle.id)
    insert_rides(session, rider, ["2026-05-04T00:00Z"])

    assert fetch_counts(rider, vehicleId=str(vehicle.id)) == {"2026-05-03": 1}


def test_other_riders_rides_stay_hidden(session, rider, other_rider):
    vehicle = create_vehicle(session, rider)
    ride_ids = insert_rides(session, rider, ["2026-05-03T00:00Z"], vehicle_id=vehicle.id)

    response = get_statistics(other_rider, vehicleId=str(vehicle.id), rideIds=ride_ids)

    assert response.json() == {"buckets": [], "rides": [], "listedAfter": None}
    assert get_statistics(other_rider, "/statistics/routes").json() == []


def test_partly_uploaded_ride_counts(rider):
    start_ride(rider, state="finished")

    assert fetch_counts(rider) == {"2026-05-03": 1}


def test_active_ride_does_not_count(rider):
    start_ride(rider, state="recording")

    assert fetch_counts(rider) == {}


def test_response_lists_the_newest_longest_and_queried_rides(session, rider):
    newest = datetime.fromisoformat("2026-05-30T00:00Z")
    starts = [(newest - timedelta(days=index)).isoformat() for index in range(20)]
    ride_ids = insert_rides(session, rider, starts)

    body = get_statistics(rider, rideIds=[ride_ids[13]]).json()

    assert [ride["id"] for ride in body["rides"]] == [*ride_ids[:10], ride_ids[13], *ride_ids[17:]]
    assert body["listedAfter"] == "2026-05-21T00:00:00Z"


def test_totals_follow_a_crop(rider):
    put_crop(rider, upload_ride(rider, points=build_points(range(20))), 0, 10, distanceM=100)

    assert get_statistics(rider).json()["buckets"][0]["distanceM"] == 100


def test_routes_beyond_the_limit_are_the_longest(session, rider, monkeypatch):
    monkeypatch.setattr(service, "MAX_STATISTICS_ROUTES", 2)
    ride_ids = insert_rides(session, rider, ["2026-05-03T00:00Z"] * 3, thumbnail_route=["??"])

    routes = get_statistics(rider, "/statistics/routes").json()

    assert {route["id"]: route["thumbnailRoute"] for route in routes} == {
        ride_ids[1]: ["??"],
        ride_ids[2]: ["??"],
    }


@pytest.mark.parametrize("path", ["/statistics", "/statistics/routes"])
def test_no_track_is_read(app, rider, path):
    upload_ride(rider, points=build_points(range(20)))
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(app.state.database.engine, "before_cursor_execute", record_statement)
    get_statistics(rider, path, period="all").raise_for_status()
    event.remove(app.state.database.engine, "before_cursor_execute", record_statement)

    assert any("FROM rides" in statement for statement in statements)
    assert not any("track_chunks" in statement for statement in statements)


@pytest.mark.parametrize(
    ("field", "value"), [("timeZone", "Seoul"), ("timeZone", "Asia"), ("day", "9999-12-31")]
)
def test_invalid_parameter_is_named(rider, field, value):
    response = get_statistics(rider, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
