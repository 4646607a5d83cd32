from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from hairpin.limits.rides import MAX_POINTS_PER_BATCH
from tests.concurrency import run_concurrently
from tests.rides.factories import build_points, fetch_points, post_points, start_ride, upload_ride

# These cross the chunk boundaries at 500 and 1,000.
seq_batches = st.lists(st.integers(495, 505) | st.integers(995, 1005), max_size=12)


def fetch_page(rider, ride_id, **parameters):
    page = rider.client.get(f"/rides/{ride_id}/points", params=parameters).json()
    return [point["seq"] for point in page["items"]], page["nextSeq"]


@settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=15,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(batches=st.lists(seq_batches, min_size=2, max_size=4))
def test_any_batches_store_their_union(rider, batches):
    ride_id = start_ride(rider, state="finished")

    for seqs in batches:
        post_points(rider, ride_id, build_points(seqs)).raise_for_status()

    assert fetch_points(rider, ride_id) == build_points(sorted(set().union(*batches)))


def test_concurrent_overlapping_batches_lose_no_point(rider):
    ride_id = start_ride(rider)
    batches = [build_points(range(start, start + 100)) for start in range(0, 1121, 70)]

    run_concurrently(lambda points: post_points(rider, ride_id, points), batches)

    assert fetch_points(rider, ride_id) == build_points(range(1220))


def test_repeated_seq_keeps_the_first_point(rider):
    ride_id = start_ride(rider)
    post_points(rider, ride_id, build_points([0]))

    post_points(rider, ride_id, build_points([0], lat=1))

    assert fetch_points(rider, ride_id) == build_points([0])


def test_absent_measurements_stay_null(rider):
    points = build_points([0], accuracyM=None, speedMps=None, altitudeM=None)

    assert fetch_points(rider, upload_ride(rider, points=points)) == points


def test_impossible_measurements_become_null(rider):
    points = build_points([0], accuracyM=-1, speedMps=-1, altitudeM=1e30)

    [point] = fetch_points(rider, upload_ride(rider, points=points))

    assert (point["accuracyM"], point["speedMps"], point["altitudeM"]) == (None, None, None)


def test_invalid_point_rejects_the_whole_batch(rider):
    ride_id = start_ride(rider)

    response = post_points(rider, ride_id, build_points([0]) + build_points([1], lat=91))

    assert response.json()["fields"] == {"points.1.lat": "out_of_range"}
    assert fetch_points(rider, ride_id) == []


def test_oversized_batch_is_rejected(rider):
    response = post_points(rider, start_ride(rider), build_points(range(MAX_POINTS_PER_BATCH + 1)))

    assert response.json()["fields"] == {"points": "too_long"}


def test_pages_cross_chunk_boundaries(rider):
    ride_id = upload_ride(rider, points=build_points(range(1100)))

    assert fetch_page(rider, ride_id, limit=550) == (list(range(550)), 550)
    assert fetch_page(rider, ride_id, limit=550, fromSeq=550) == (list(range(550, 1100)), None)


def test_next_page_skips_points_that_have_not_arrived(rider):
    ride_id = start_ride(rider)
    post_points(rider, ride_id, build_points([0, 9000]))

    assert fetch_page(rider, ride_id, limit=10) == ([0], 9000)
