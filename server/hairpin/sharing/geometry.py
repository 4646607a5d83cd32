"""Tests lines against privacy zones in the Mercator plane, where the app draws them straight."""

import math

import numpy as np
import shapely
from numpy.typing import NDArray

from hairpin.limits.sharing import PRIVACY_ZONE_RADIUS_M
from hairpin.rides.overview import Line
from hairpin.rides.track import EARTH_RADIUS_M, Track

# An array of shape (count, 2): latitude and longitude in degrees.
Positions = NDArray[np.float64]

# The margin exceeds the errors of polyline rounding (0.8 m) and of the projection (0.2 m).
CUT_RADIUS_M = PRIVACY_ZONE_RADIUS_M + 2
# Maps end at this latitude, and no zone reaches this longitude from across the antimeridian.
MAX_PUBLIC_LAT = 85
MAX_PUBLIC_LNG = 179.9
MAX_PROJECTED_LAT = 89
# Bounds the number of (step, zone) pairs in memory.
STEPS_PER_BATCH = 500


def get_positions(track: Track) -> Positions:
    return np.column_stack([track["lat"], track["lng"]])


def convert_metres_to_degrees(distance_m: float, *, lat: float) -> NDArray[np.float64]:
    """Return the differences of latitude and of longitude that span distance_m at `lat`."""
    parallel_scale = math.cos(math.radians(min(abs(lat), MAX_PROJECTED_LAT)))
    lat_degrees = math.degrees(distance_m / EARTH_RADIUS_M)
    return np.array([lat_degrees, lat_degrees / parallel_scale])


def project_positions(positions: Positions) -> NDArray[np.float64]:
    lat = np.radians(np.clip(positions[:, 0], -MAX_PROJECTED_LAT, MAX_PROJECTED_LAT))
    x, y = np.radians(positions[:, 1]), np.arcsinh(np.tan(lat))
    return np.column_stack([EARTH_RADIUS_M * x, EARTH_RADIUS_M * y])


def unproject_points(points: NDArray[np.float64]) -> Positions:
    x, y = (points / EARTH_RADIUS_M).T
    return np.column_stack([np.degrees(np.arctan(np.sinh(y))), np.degrees(x)])


def find_hidden_steps(line: Line, zone_centers: Positions) -> NDArray[np.bool_]:
    """Return, for each pair of consecutive vertices, whether any part of it is in a zone."""
    is_off_map = (np.abs(line[:, 0]) > MAX_PUBLIC_LAT) | (np.abs(line[:, 1]) > MAX_PUBLIC_LNG)
    crosses_antimeridian = np.abs(np.diff(line[:, 1])) > 180
    is_hidden: NDArray[np.bool_] = is_off_map[:-1] | is_off_map[1:] | crosses_antimeridian

    points = project_positions(line)
    centers = project_positions(zone_centers)
    radii = CUT_RADIUS_M * np.cosh(centers[:, 1:] / EARTH_RADIUS_M)
    lower_bounds, upper_bounds = centers - radii, centers + radii
    for start in range(0, len(is_hidden), STEPS_PER_BATCH):
        batch = points[start : start + STEPS_PER_BATCH + 1]
        overlaps = (lower_bounds <= batch.max(axis=0)) & (upper_bounds >= batch.min(axis=0))
        is_near = overlaps[:, 0] & overlaps[:, 1]
        if is_near.any():
            step_indexes = _find_steps_in_circles(batch, centers[is_near], radii[is_near, 0])
            is_hidden[start + step_indexes] = True
    return is_hidden


def find_runs(is_selected: NDArray[np.bool_]) -> NDArray[np.intp]:
    """Return the start and stop index of each run of True, in an array of shape (count, 2)."""
    return np.flatnonzero(np.diff(is_selected, prepend=False, append=False)).reshape(-1, 2)


def sum_runs(values: NDArray[np.float64], runs: NDArray[np.intp]) -> NDArray[np.float64]:
    """Sum each run on its own, so that no value outside it affects the rounding."""
    return np.add.reduceat(np.append(values, 0), runs.ravel())[::2]


def _find_steps_in_circles(
    points: NDArray[np.float64], centers: NDArray[np.float64], radii: NDArray[np.float64]
) -> NDArray[np.intp]:
    steps = np.asarray(shapely.linestrings(np.stack([points[:-1], points[1:]], axis=1)))
    circles = np.asarray(shapely.points(centers))
    _, step_indexes = shapely.STRtree(steps).query(circles, predicate="dwithin", distance=radii)
    return np.asarray(step_indexes)
