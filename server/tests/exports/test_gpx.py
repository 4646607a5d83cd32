from datetime import UTC, datetime
from urllib.parse import unquote
from uuid import UUID

import gpxpy
import pytest

from hairpin.exports import reader
from hairpin.rides.models import Ride
from tests.exports.requests import download_ride, post_link
from tests.rides.factories import build_points, put_crop, start_ride, upload_ride


def fetch_gpx(rider, client, ride_id):
    return gpxpy.parse(download_ride(rider, client, ride_id).text)


def upload_titled_ride(session, rider, title, story=None):
    """Bypasses the request's normalization, which removes control characters."""
    ride_id = upload_ride(rider, started_at=datetime(2026, 12, 31, 15, 30, tzinfo=UTC))
    ride = session.get_one(Ride, UUID(ride_id))
    ride.title, ride.story = title, story
    session.commit()
    return ride_id


def test_point_keeps_position_time_and_altitude(rider, client):
    points = [
        *build_points([0], t="2026-05-03T00:12:00.250Z", altitudeM=0),
        *build_points([1], altitudeM=None),
    ]

    gpx = fetch_gpx(rider, client, upload_ride(rider, points=points))

    assert gpx.version == "1.1"
    assert [
        (point.latitude, point.longitude, point.elevation, point.time)
        for point in gpx.walk(only_points=True)
    ] == [
        (37.5, 127.0, 0, datetime(2026, 5, 3, 0, 12, 0, 250_000, UTC)),
        (37.5001, 127.0, None, datetime(2026, 5, 3, 0, 12, 1, tzinfo=UTC)),
    ]


def test_segments_do_not_depend_on_batches(rider, client, monkeypatch):
    monkeypatch.setattr(reader, "POINTS_PER_BATCH", 4)
    points = [*build_points(range(8)), *build_points(range(8, 13), segment=2)]

    (track,) = fetch_gpx(rider, client, upload_ride(rider, points=points)).tracks

    assert [len(segment.points) for segment in track.segments] == [8, 5]


def test_crop_applies(rider, client):
    ride_id = upload_ride(rider, points=build_points(range(10)))
    put_crop(rider, ride_id, 3, 6)

    points = fetch_gpx(rider, client, ride_id).walk(only_points=True)

    assert [point.latitude for point in points] == [37.5003, 37.5004, 37.5005]


def test_markup_stays_text(session, rider, client):
    title, story = '</trk> & "북악" ]]> 🏍', "<!-- a -->\n&amp; b"

    (track,) = fetch_gpx(rider, client, upload_titled_ride(session, rider, title, story)).tracks

    assert (track.name, track.description) == (title, story)


def test_characters_outside_xml_are_removed(session, rider, client):
    ride_id = upload_titled_ride(session, rider, "a\x00\x1bb\uffff")

    assert fetch_gpx(rider, client, ride_id).name == "ab"


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("북악 loop", "2027-01-01 북악 loop.gpx"),
        ('../a\\b: "c"\r\nd?', "2027-01-01 .. a b c d.gpx"),
        ("...", "2027-01-01.gpx"),
        ("🏍" * 80, f"2027-01-01 {'🏍' * 37}.gpx"),
    ],
)
def test_file_name_is_safe_and_has_the_local_date(session, rider, client, title, expected):
    response = download_ride(rider, client, upload_titled_ride(session, rider, title))

    disposition = unquote(response.headers["Content-Disposition"])
    assert disposition == f"attachment; filename*=UTF-8''{expected}"


def test_incomplete_upload_gets_no_link(rider):
    response = post_link(rider, f"/exports/rides/{start_ride(rider, state='finished')}")

    assert response.json()["code"] == "ride_not_uploaded"
