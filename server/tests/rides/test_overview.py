import numpy as np
import polyline
import pytest

from hairpin.rides.overview import build_route, build_speed_profile
from hairpin.rides.track import POINT_DTYPE, create_empty_track

DEGREES_PER_METRE = 1 / 111_195


def create_northbound_track(point_count, speed_mps=10):
    track = np.zeros(point_count, POINT_DTYPE)
    track["seq"] = np.arange(point_count)
    track["time_ms"] = track["seq"] * 1000
    track["lat"] = 37 + track["seq"] * speed_mps * DEGREES_PER_METRE
    track["lng"] = 127
    track["speed_mps"] = np.nan
    return track


def decode_route(track, max_vertex_count=2000):
    return [polyline.decode(line) for line in build_route(track, max_vertex_count=max_vertex_count)]


def build_profile(track, max_speed_kmh=300):
    return build_speed_profile(track, max_sample_count=10, max_speed_kmh=max_speed_kmh)


def test_route_keeps_the_ends_and_the_corner():
    track = create_northbound_track(3)
    track["lat"] = [37, 37.01, 37.01]
    track["lng"] = [127, 127, 127.01]

    assert decode_route(track) == [[(37, 127), (37.01, 127), (37.01, 127.01)]]


def test_route_of_an_empty_track_has_no_lines():
    assert decode_route(create_empty_track()) == []


@pytest.mark.parametrize("point_count", [1, 5])
def test_route_of_a_stationary_track_keeps_its_position(point_count):
    track = create_northbound_track(point_count, speed_mps=0)

    assert decode_route(track) == [[(37, 127), (37, 127)]]


def test_route_fits_the_vertex_limit_when_every_point_is_a_segment():
    track = create_northbound_track(3000)
    track["segment"] = track["seq"]

    assert sum(len(line) for line in decode_route(track)) <= 2000


def test_route_fits_the_vertex_limit_when_every_segment_is_a_closed_loop():
    track = create_northbound_track(16 * 5)
    track["segment"] = track["seq"] // 5
    track["lat"] = np.tile([37, 37.01, 37.01, 37, 37], 16)
    track["lng"] = np.tile([127, 127, 127.01, 127.01, 127], 16)

    lines = decode_route(track, max_vertex_count=64)

    assert sum(map(len, lines)) <= 64
    assert [line[0] for line in lines] == [(37, 127)] * 16


def test_route_with_too_many_segments_keeps_the_widest_gap():
    track = create_northbound_track(40)
    track["segment"] = track["seq"] // 10
    track["lng"][20:] = 128

    lines = decode_route(track, max_vertex_count=8)

    assert [{lng for _, lng in line} for line in lines] == [{127}, {128}]


def test_speed_profile_uses_positions_without_device_speed():
    assert build_profile(create_northbound_track(100)) == [36] * 10


def test_speed_profile_prefers_device_speed():
    track = create_northbound_track(100)
    track["speed_mps"] = 20

    assert build_profile(track) == [72] * 10


def test_speed_profile_excludes_the_gap_between_segments():
    track = create_northbound_track(100)
    track["segment"][50:] = 1
    track["time_ms"][50:] += 3_600_000

    assert build_profile(track) == [36] * 10


def test_speed_profile_ignores_a_clock_that_moves_back():
    track = create_northbound_track(100)
    track["time_ms"][50:] -= 3_600_000

    assert build_profile(track) == [36] * 10


def test_speed_profile_never_exceeds_the_max_speed():
    assert build_profile(create_northbound_track(100), max_speed_kmh=30) == [30] * 10
