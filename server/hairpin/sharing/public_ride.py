"""Derives a ride's public route and figures from its points outside the privacy zones.

A step that touches a zone is dropped whole. Clipping it at the boundary would publish a point
that depends on the hidden end of the step.
"""

from dataclasses import dataclass, field

import numpy as np

from hairpin.limits.rides import MAX_ROUTE_VERTICES
from hairpin.limits.sharing import (
    MAX_PUBLIC_THUMBNAIL_VERTICES,
    MIN_PUBLIC_DISTANCE_M,
    ROUTE_TRIM_DISTANCE_M,
)
from hairpin.rides.overview import MIN_VERTICES_PER_LINE, Line, encode_lines, simplify_lines
from hairpin.rides.track import Track, calculate_step_distances_m, find_segment_breaks
from hairpin.sharing.geometry import (
    Positions,
    find_hidden_steps,
    find_runs,
    get_positions,
    project_positions,
    sum_runs,
    unproject_points,
)

PARTS_PER_CUT_STEP = 16
MS_PER_MINUTE = 60_000


@dataclass(frozen=True)
class PublicRide:
    """Empty when less than MIN_PUBLIC_DISTANCE_M lies outside the zones."""

    distance_km: int | None = None
    moving_minutes: int | None = None
    route: list[str] = field(default_factory=list)
    thumbnail_route: list[str] = field(default_factory=list)


def build_public_ride(track: Track, zone_centers: Positions) -> PublicRide:
    """Each of `find_endpoints(track)` must be covered by one of zone_centers.

    The first and last ROUTE_TRIM_DISTANCE_M then lie inside a zone or in a segment that is too
    short to publish, so no trim is measured along hidden points.
    """
    positions = get_positions(track)
    runs = find_runs(~find_segment_breaks(track) & ~find_hidden_steps(positions, zone_centers))
    lengths_m = sum_runs(calculate_step_distances_m(track), runs)
    is_long = lengths_m >= ROUTE_TRIM_DISTANCE_M
    runs, lengths_m = runs[is_long], lengths_m[is_long]
    if lengths_m.sum() < MIN_PUBLIC_DISTANCE_M:
        return PublicRide()

    durations_ms = sum_runs(np.maximum(np.diff(track["time_ms"]), 0.0), runs)

    def build_public_route(max_vertex_count: int) -> list[str]:
        max_line_count = max_vertex_count // MIN_VERTICES_PER_LINE
        longest_runs = runs[np.sort(np.argsort(-lengths_m, stable=True)[:max_line_count])]
        lines = [positions[start : stop + 1] for start, stop in longest_runs]
        simplified = simplify_lines(lines, max_vertex_count=max_vertex_count)
        return encode_lines([part for line in simplified for part in _cut_line(line, zone_centers)])

    return PublicRide(
        distance_km=round(lengths_m.sum() / 1000),
        moving_minutes=round(durations_ms.sum() / MS_PER_MINUTE),
        route=build_public_route(MAX_ROUTE_VERTICES),
        thumbnail_route=build_public_route(MAX_PUBLIC_THUMBNAIL_VERTICES),
    )


def _cut_line(line: Line, zone_centers: Positions) -> list[Line]:
    """Split a simplified line where it takes a shortcut through a zone.

    Such a step can be kilometres long, so it is subdivided and loses only the parts in the zone.
    """
    is_hidden = find_hidden_steps(line, zone_centers)
    if not is_hidden.any():
        return [line]
    part_counts = np.where(is_hidden, PARTS_PER_CUT_STEP, 1)
    vertex_indexes = np.cumulative_sum(part_counts, include_initial=True)
    indexes = np.arange(vertex_indexes[-1] + 1)
    points = [np.interp(indexes, vertex_indexes, axis) for axis in project_positions(line).T]
    subdivided = unproject_points(np.column_stack(points))
    runs = find_runs(~find_hidden_steps(subdivided, zone_centers))
    return [subdivided[start : stop + 1] for start, stop in runs]
