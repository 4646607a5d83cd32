import numpy as np
import polyline
from hypothesis import given, settings
from hypothesis import strategies as st

from hairpin.rides.track import calculate_step_distances_m, find_segment_breaks
from hairpin.sharing.endpoints import find_endpoints
from hairpin.sharing.geometry import get_positions
from hairpin.sharing.public_ride import build_public_ride
from tests.sharing.tracks import (
    SEOUL,
    build_track,
    calculate_clearance_m,
    calculate_distances_m,
    convert_to_positions,
)

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=120)
seeds = st.integers(0, 2**32 - 1)
origins = st.sampled_from([SEOUL, (0.0, 0.0), (-45.0, -70.0), (71.0, 25.0)])


def generate_offsets_m(rng, distances_m):
    bearings = rng.uniform(0, 2 * np.pi, len(distances_m))
    return np.column_stack([np.cos(bearings), np.sin(bearings)]) * np.c_[distances_m]


@st.composite
def generate_rides_with_zones(draw):
    """A winding ride with tunnels, stops and pauses; zones on its endpoints and along it."""
    rng = np.random.default_rng(draw(seeds))
    origin = draw(origins)
    point_count = draw(st.sampled_from([1, 2, 30, 300, 1000, 3000]))
    step_lengths_m = rng.choice([0, 8, 25, 70, 1500], point_count, p=[0.05, 0.3, 0.5, 0.14, 0.01])
    headings = np.cumsum(rng.normal(0, draw(st.sampled_from([0.02, 0.2, 0.6])), point_count))
    steps_m = np.column_stack([np.cos(headings), np.sin(headings)]) * np.c_[step_lengths_m]
    points_m = np.cumsum(steps_m, axis=0)
    if draw(st.booleans()):
        points_m = np.concatenate([points_m, points_m[::-1] + 5])
    pause_indexes = draw(st.lists(st.integers(1, 12) | st.integers(1, 3000), max_size=4))
    segments_m = np.split(points_m, sorted(pause_indexes))
    # The rider may move during a pause.
    shifts_m = generate_offsets_m(rng, rng.choice([0, 900], len(segments_m)))
    track = build_track(*map(np.add, segments_m, shifts_m), origin=origin)

    # 200 m is the worst case of a reused zone.
    centers = [
        convert_to_positions(generate_offsets_m(rng, [rng.choice([0, 150, 200])]), endpoint)
        for endpoint in find_endpoints(track)
    ]
    for position in rng.choice(get_positions(track), draw(st.integers(0, 8))):
        offset_m = generate_offsets_m(rng, [rng.uniform(0, 600)])
        centers.append(convert_to_positions(offset_m, position))
    return track, np.concatenate(centers)


def replace_hidden_points(track, zone_centers, rng):
    """Give each visit to a zone other points, another duration and perhaps a pause."""
    positions = get_positions(track)
    distances_m = np.array([calculate_distances_m(positions, center) for center in zone_centers])
    is_inside = distances_m.min(axis=0) < 400
    parts, delay_ms, added_segments = [], 0, 0
    for indexes in np.split(np.arange(len(track)), np.flatnonzero(np.diff(is_inside)) + 1):
        part = track[indexes]
        if is_inside[indexes[0]]:
            center = zone_centers[distances_m[:, indexes[0]].argmin()]
            part = np.repeat(part[:1], rng.integers(1, 50))
            offsets_m = generate_offsets_m(rng, rng.uniform(0, 399.9, len(part)))
            part["lat"], part["lng"] = convert_to_positions(offsets_m, center).T
            delay_ms += rng.integers(0, 3_600_000)
            added_segments += rng.integers(0, 2)
        part["time_ms"] += delay_ms
        part["segment"] += added_segments
        parts.append(part)
    return np.concatenate(parts)


def build_all_lines(track, zone_centers):
    public_ride = build_public_ride(track, zone_centers)
    return public_ride.route + public_ride.thumbnail_route


@seeded
@given(generate_rides_with_zones())
def test_no_public_line_is_within_200_m_of_the_start_or_end(ride):
    track, zone_centers = ride

    lines = build_all_lines(track, zone_centers)

    for position in get_positions(track)[[0, -1]]:
        assert calculate_clearance_m(lines, position) > 200


@seeded
@given(generate_rides_with_zones())
def test_no_public_line_enters_a_zone(ride):
    track, zone_centers = ride

    lines = build_all_lines(track, zone_centers)

    for center in zone_centers:
        assert calculate_clearance_m(lines, center) > 400


@seeded
@given(generate_rides_with_zones(), seeds)
def test_rides_that_differ_only_inside_zones_publish_identical_results(ride, seed):
    track, zone_centers = ride

    other_track = replace_hidden_points(track, zone_centers, np.random.default_rng(seed))

    assert build_public_ride(other_track, zone_centers) == build_public_ride(track, zone_centers)


@seeded
@given(generate_rides_with_zones())
def test_no_public_vertex_is_from_the_first_or_last_200_m(ride):
    track, zone_centers = ride
    step_distances_m = calculate_step_distances_m(track) * ~find_segment_breaks(track)
    ridden_m = np.cumulative_sum(step_distances_m, include_initial=True)
    is_trimmed = (ridden_m < 200) | (ridden_m > ridden_m[-1] - 200)
    rounded = get_positions(track).round(5)
    trimmed = set(map(tuple, rounded[is_trimmed])) - set(map(tuple, rounded[~is_trimmed]))

    lines = build_all_lines(track, zone_centers)

    assert trimmed.isdisjoint(vertex for line in lines for vertex in polyline.decode(line))
