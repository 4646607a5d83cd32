"""Bounded views of a track, stored on finish so that lists and details never read the points."""

import numpy as np
import polyline
import shapely
from numpy.typing import NDArray

from hairpin.rides.track import (
    EARTH_RADIUS_M,
    Track,
    calculate_step_distances_m,
    find_segment_breaks,
)

# An array of shape (vertex_count, 2): latitude and longitude in degrees.
Line = NDArray[np.float64]

POLYLINE_PRECISION = 5
INITIAL_TOLERANCE_M = 2.0
TOLERANCE_GROWTH_FACTOR = 1.5
MIN_VERTICES_PER_LINE = 4
# A device speed describes an instant, so it says nothing about a longer step, such as a tunnel.
MAX_DEVICE_SPEED_STEP_SECONDS = 5
KMH_PER_MPS = 3.6


def build_route(track: Track, *, max_vertex_count: int) -> list[str]:
    """Return the simplified track as encoded polylines, one per segment."""
    lines = split_into_lines(track, max_line_count=max_vertex_count // MIN_VERTICES_PER_LINE)
    return encode_lines(simplify_lines(lines, max_vertex_count=max_vertex_count))


def split_into_lines(track: Track, *, max_line_count: int) -> list[Line]:
    """Return one line per segment. Beyond max_line_count, the shortest gaps are joined."""
    if len(track) == 0:
        return []
    break_indexes = np.flatnonzero(find_segment_breaks(track))
    gaps_m = calculate_step_distances_m(track)[break_indexes]
    kept_indexes = np.sort(break_indexes[np.argsort(-gaps_m)[: max_line_count - 1]])
    return np.split(np.column_stack([track["lat"], track["lng"]]), kept_indexes + 1)


def simplify_lines(lines: list[Line], *, max_vertex_count: int) -> list[Line]:
    """Apply Douglas-Peucker with a growing tolerance until the lines fit max_vertex_count."""
    if 2 * len(lines) > max_vertex_count:
        raise ValueError(f"{len(lines)} lines cannot fit max_vertex_count={max_vertex_count}")
    if not lines:
        return []
    metres_per_degree = np.radians(EARTH_RADIUS_M) * np.array(
        [1, np.cos(np.radians(lines[0][0, 0]))]
    )
    # A LineString needs two vertices, so a single point is repeated.
    geometries = [
        shapely.LineString(np.resize(line, (max(len(line), 2), 2)) * metres_per_degree)
        for line in lines
    ]
    tolerance_m = INITIAL_TOLERANCE_M
    # The later passes start from this one, which drops most of the points.
    detailed = simplified = shapely.simplify(geometries, tolerance_m, preserve_topology=False)
    while shapely.get_num_coordinates(simplified).sum() > max_vertex_count:
        tolerance_m *= TOLERANCE_GROWTH_FACTOR
        simplified = shapely.simplify(detailed, tolerance_m, preserve_topology=False)
    return [shapely.get_coordinates(line) / metres_per_degree for line in simplified]


def encode_lines(lines: list[Line]) -> list[str]:
    return [polyline.encode(line.tolist(), POLYLINE_PRECISION) for line in lines]


def build_speed_profile(track: Track, *, max_sample_count: int, max_speed_kmh: float) -> list[int]:
    """Return the mean speed in km/h over equal intervals of recorded time, without the pauses.

    No sample exceeds max_speed_kmh, the ride's figure, so the chart agrees with the summary.
    """
    step_seconds = np.diff(track["time_ms"]) / 1000
    device_speeds_mps = track["speed_mps"][1:]
    # Android can report an unknown speed as 0.
    has_device_speed = (device_speeds_mps > 0) & (step_seconds <= MAX_DEVICE_SPEED_STEP_SECONDS)
    step_distances_m = np.where(
        has_device_speed, device_speeds_mps * step_seconds, calculate_step_distances_m(track)
    )
    is_recorded = ~find_segment_breaks(track) & (step_seconds > 0)
    sample_count = min(max_sample_count, int(is_recorded.sum()))
    if sample_count == 0:
        return []

    elapsed_seconds = np.cumulative_sum(step_seconds[is_recorded], include_initial=True)
    distances_m = np.cumulative_sum(step_distances_m[is_recorded], include_initial=True)
    edges = np.linspace(0, elapsed_seconds[-1], sample_count + 1)
    speeds_mps = np.diff(np.interp(edges, elapsed_seconds, distances_m)) / np.diff(edges)
    return [round(speed) for speed in np.minimum(speeds_mps * KMH_PER_MPS, max_speed_kmh).tolist()]
