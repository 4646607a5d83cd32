import numpy as np
import pytest

from hairpin.rides.track import create_empty_track
from hairpin.sharing.endpoints import find_endpoints
from hairpin.sharing.public_ride import PublicRide, build_public_ride
from hairpin.sharing.zones import generate_zone_center
from tests.sharing.tracks import (
    SEOUL,
    build_path,
    build_track,
    calculate_clearance_m,
    calculate_distances_m,
    convert_to_positions,
)


def publish_track(track, *other_centers_m):
    centers = np.concatenate([find_endpoints(track), convert_to_positions(other_centers_m)])
    return build_public_ride(track, centers)


def test_figures_exclude_the_zones():
    public_ride = publish_track(build_track(build_path((0, 0), (10_000, 0), step_m=10)))

    # 9.2 km at 10 m/s.
    assert (public_ride.distance_km, public_ride.moving_minutes) == (9, 15)


def test_figures_exclude_a_pause():
    track = build_track(build_path((0, 0), (3400, 0)), build_path((9000, 0), (12_400, 0)))
    track["time_ms"] += track["segment"] * 3_600_000

    public_ride = publish_track(track)

    assert (public_ride.distance_km, public_ride.moving_minutes) == (6, 5)


def test_pause_splits_the_route():
    track = build_track(build_path((0, 0), (3000, 0)), build_path((3300, 0), (6000, 0)))

    assert len(publish_track(track).route) == 2


def test_zone_in_the_middle_splits_the_route():
    assert len(publish_track(build_track(build_path((0, 0), (6000, 0))), (3000, 100)).route) == 2


def test_tunnel_outside_the_zones_is_drawn_and_counted():
    points_m = np.concatenate([build_path((0, 0), (2400, 0)), build_path((5400, 0), (7400, 0))])

    public_ride = publish_track(build_track(points_m))

    assert (len(public_ride.route), public_ride.distance_km) == (1, 7)


def test_tunnel_under_a_zone_publishes_the_same_as_a_road_through_it():
    before_m, after_m = build_path((0, 0), (2500, 0)), build_path((3500, 0), (6000, 0))
    tunnel = build_track(np.concatenate([before_m, after_m]))
    road = build_track(np.concatenate([before_m, build_path((2700, 90), (3300, -90)), after_m]))

    assert publish_track(tunnel, (3000, 0)) == publish_track(road, (3000, 0))


def test_simplification_does_not_shortcut_through_a_zone():
    zigzag_m = [(20_000 + 1000 * (index % 2), 3000 * index) for index in range(120)]
    detour_m = [(-20_000, 0), (-450, 0), (-450, 450), (450, 450), (450, 0)]

    public_ride = publish_track(build_track(build_path(*detour_m, *zigzag_m, step_m=50)), (0, 0))

    assert len(public_ride.thumbnail_route) == 2
    assert 400 < calculate_clearance_m(public_ride.thumbnail_route, SEOUL) < 3000


def test_many_pauses_are_never_joined():
    segments_m = [build_path((1000 * index, 0), (1000 * index + 500, 0)) for index in range(60)]

    lines = publish_track(build_track(*segments_m)).thumbnail_route

    gap_centers = convert_to_positions([(1000 * index + 750, 0) for index in range(60)])
    assert len(lines) == 24
    assert min(calculate_clearance_m(lines, position) for position in gap_centers) > 240


@pytest.mark.parametrize(
    "segments_m",
    [
        pytest.param([np.r_[[(-3000, 0)], build_path((0, 0), (5000, 0))]], id="stale first fix"),
        pytest.param([[(-3000, 0)], build_path((0, 0), (5000, 0))], id="pause after the start"),
        pytest.param([build_path((5000, 0), (0, 0)), [(-3000, 0)]], id="finish after a pause"),
    ],
)
def test_position_where_riding_began_or_ended_is_hidden(segments_m):
    route = publish_track(build_track(*segments_m)).route

    assert 400 < calculate_clearance_m(route, SEOUL) < 450


@pytest.mark.parametrize(
    "track",
    [create_empty_track(), build_track([(0, 0)]), build_track(build_path((0, 0), (1790, 0)))],
    ids=["no points", "one point", "990 m outside"],
)
def test_ride_with_under_1_km_outside_the_zones_publishes_nothing(track):
    assert publish_track(track) == PublicRide()


def test_clock_that_moves_back_adds_no_negative_time():
    track = build_track(build_path((0, 0), (10_000, 0), step_m=10))
    track["time_ms"][500:] -= 86_400_000

    assert publish_track(track).moving_minutes == 15


def test_route_is_split_at_the_antimeridian():
    track = build_track(build_path((-20_000, 0), (20_000, 0)), origin=(-16.8, 180))
    track["lng"] = (track["lng"] + 180) % 360 - 180

    assert len(publish_track(track).route) == 2


def test_zone_offsets_are_uniform_in_a_disc_of_150_m():
    centers = np.array([generate_zone_center(np.array(SEOUL)) for _ in range(4000)])

    distances_m = calculate_distances_m(centers, SEOUL)

    # The generator takes no seed, so each tolerance is over seven standard deviations.
    assert distances_m.max() <= 150.01
    assert np.mean(distances_m < 75) == pytest.approx(0.25, abs=0.06)
    assert np.mean(centers > SEOUL, axis=0) == pytest.approx([0.5, 0.5], abs=0.06)
