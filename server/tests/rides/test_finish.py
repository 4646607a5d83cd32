import math

import polyline

from tests.garage.factories import create_vehicle
from tests.rides.factories import (
    build_points,
    fetch_points,
    fetch_ride,
    post_finish,
    post_points,
    start_ride,
    upload_ride,
)


def test_finish_stores_the_phones_figures(rider, session):
    ride_id = upload_ride(rider, create_vehicle(session, rider), points=build_points(range(10)))

    ride = fetch_ride(rider, ride_id)

    assert (ride["distanceM"], ride["movingSeconds"], ride["maxSpeedKmh"]) == (1400, 180, 62.5)
    assert (ride["state"], ride["isUploadComplete"]) == ("finished", True)


def test_finish_reports_the_missing_ranges(rider):
    ride_id = start_ride(rider)
    post_points(rider, ride_id, build_points([*range(5, 490), *range(510, 600)]))

    result = post_finish(rider, ride_id, pointCount=700).json()

    assert result["missingRanges"] == [
        {"fromSeq": 0, "count": 5},
        {"fromSeq": 490, "count": 20},
        {"fromSeq": 600, "count": 100},
    ]
    assert (result["ride"]["state"], result["ride"]["isUploadComplete"]) == ("finished", False)


def test_finish_completes_after_the_missing_points_arrive(rider):
    ride_id = start_ride(rider)
    post_finish(rider, ride_id, pointCount=3)
    post_points(rider, ride_id, build_points(range(3)))

    result = post_finish(rider, ride_id, pointCount=3).json()

    assert (result["missingRanges"], result["ride"]["isUploadComplete"]) == ([], True)


def test_finish_accepts_zero_points(rider):
    ride = post_finish(rider, start_ride(rider), pointCount=0).json()["ride"]

    assert (ride["isUploadComplete"], ride["route"], ride["speedProfileKmh"]) == (True, [], [])


def test_finish_changes_nothing_once_the_upload_is_complete(rider):
    ride_id = upload_ride(rider, distanceM=1400)

    result = post_finish(rider, ride_id, distanceM=9, pointCount=5).json()

    assert (result["ride"]["distanceM"], result["missingRanges"]) == (1400, [])


def test_finish_excludes_points_beyond_the_point_count(rider):
    ride_id = start_ride(rider)
    post_points(rider, ride_id, build_points(range(5)))

    post_finish(rider, ride_id, pointCount=3)

    assert fetch_points(rider, ride_id) == build_points(range(3))


def test_finish_moves_an_end_before_the_start_to_the_start(rider):
    ride = post_finish(rider, start_ride(rider), endedAt="2001-01-01T00:00:00Z").json()["ride"]

    assert ride["endedAt"] == ride["startedAt"]


def test_finish_accepts_clocks_outside_the_supported_years(rider):
    ride_id = start_ride(rider, startedAt="0001-01-01T00:00:00+09:00")
    post_points(rider, ride_id, build_points([0], t="1969-12-31T00:00:00Z"))
    post_points(rider, ride_id, build_points([1], t="9999-12-31T23:59:59-09:00"))

    result = post_finish(rider, ride_id, endedAt="9999-12-31T23:59:59Z", pointCount=2).json()

    assert result["ride"]["isUploadComplete"]


def test_finish_rejects_a_negative_distance(rider):
    response = post_finish(rider, start_ride(rider), distanceM=-1)

    assert response.json()["fields"] == {"distanceM": "out_of_range"}


def test_detail_has_one_line_per_segment(rider):
    points = build_points(range(10)) + build_points(range(10, 20), segment=1)

    ride = fetch_ride(rider, upload_ride(rider, points=points))

    assert [polyline.decode(line) for line in ride["route"]] == [
        [(37.5, 127), (37.5009, 127)],
        [(37.501, 127), (37.5019, 127)],
    ]
    assert ride["pauseCount"] == 1


def test_detail_of_a_long_ride_with_400_segments_is_bounded(rider):
    points = build_points(range(36_000))
    for seq, point in enumerate(points):
        point |= {"lng": 127 + 0.003 * math.sin(seq / 7), "segment": seq // 90}

    response = rider.client.get(f"/rides/{upload_ride(rider, points=points)}")

    lines = [polyline.decode(line) for line in response.json()["route"]]
    assert len(lines) == 400
    assert sum(map(len, lines)) <= 2000
    assert len(response.content) <= 30_000
