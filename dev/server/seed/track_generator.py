"""Generates believable GPS tracks for the demo data and the benchmarks."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

import numpy as np
from numpy.typing import NDArray

from hairpin.rides.track import (
    EARTH_RADIUS_M,
    POINT_DTYPE,
    Track,
    calculate_step_distances_m,
    find_segment_breaks,
)

FloatArray = NDArray[np.float64]
# Latitude, longitude and altitude in metres.
Waypoint = tuple[float, float, float]

ROAD_STEP_M = 10
CORNER_RADIUS_STEPS = 500
# The wavelength and the amplitude, in metres, of a valley, a hillside and a single corner.
BENDS = ((4200, 1900), (1300, 620), (380, 110))
METRES_PER_DEGREE = float(np.radians(EARTH_RADIUS_M))
MAX_LATERAL_ACCELERATION_MPS2 = 2.5
MAX_ACCELERATION_MPS2 = 1.3
CRAWL_SPEED_MPS = 1.0
MOVING_SPEED_THRESHOLD_MPS = 0.8


@dataclass(frozen=True)
class Road:
    """Equal roads have the same bends, so that repeated rides overlap on a map."""

    waypoints: Sequence[Waypoint]
    cruise_speed_kmh: float
    # 0 is a straight line between waypoints, and 1 is a mountain pass.
    curviness: float
    stops_per_km: float


@dataclass(frozen=True)
class TrackFigures:
    distance_m: float
    moving_seconds: int
    max_speed_kmh: float


def generate_track(
    road: Road,
    *,
    started_at: datetime,
    rng: np.random.Generator,
    interval_seconds: float = 1,
    pause_count: int = 0,
    is_reversed: bool = False,
) -> Track:
    """Return a ride along `road`, with traffic stops, pauses and a phone's measurement noise."""
    path = _build_path(road)[::-1] if is_reversed else _build_path(road)
    path_seconds, path_speeds_mps = _simulate_riding(road, path, rng)
    seconds = np.arange(0, path_seconds[-1], interval_seconds)
    point_count = len(seconds)
    lat, lng, altitude_m = (np.interp(seconds, path_seconds, column) for column in path.T)
    speeds_mps = np.interp(seconds, path_seconds, path_speeds_mps)

    pause_indexes = np.sort(rng.integers(point_count // 5, point_count * 4 // 5, pause_count))
    segments = np.searchsorted(pause_indexes, np.arange(point_count))
    paused_seconds = np.cumulative_sum(rng.uniform(480, 2100, pause_count), include_initial=True)

    def generate_error_m(drift_m: float, jitter_m: float) -> FloatArray:
        drift = drift_m * _generate_smooth_noise(seconds, 40, rng)
        return drift + rng.normal(0, jitter_m, point_count)

    track = np.empty(point_count, dtype=POINT_DTYPE)
    track["seq"] = np.arange(point_count)
    track["segment"] = segments
    track["time_ms"] = (started_at.timestamp() + seconds + paused_seconds[segments]) * 1000
    track["time_ms"] += rng.integers(0, 40, point_count)
    track["lat"] = lat + generate_error_m(2.5, 0.8) / METRES_PER_DEGREE
    track["lng"] = lng + generate_error_m(2.5, 0.8) / METRES_PER_DEGREE
    track["accuracy_m"] = 4 + np.abs(generate_error_m(4, 0.6))
    track["speed_mps"] = np.abs(speeds_mps + rng.normal(0, 0.2, point_count))
    track["altitude_m"] = altitude_m + generate_error_m(4, 0.7)
    return track


def calculate_figures(track: Track) -> TrackFigures:
    """Return figures that fit a generated track, in place of the app's ride rules."""
    is_moving = ~find_segment_breaks(track) & (track["speed_mps"][1:] > MOVING_SPEED_THRESHOLD_MPS)
    return TrackFigures(
        distance_m=float(calculate_step_distances_m(track)[is_moving].sum()),
        moving_seconds=int(np.diff(track["time_ms"])[is_moving].sum() // 1000),
        max_speed_kmh=round(float(track["speed_mps"].max()) * 3.6, 1),
    )


def _build_path(road: Road) -> FloatArray:
    """Return (lat, lng, altitude) vertices that pass the waypoints and meander between them."""
    waypoints = np.array(road.waypoints)
    scale = _get_metres_per_degree(waypoints)
    waypoint_distances_m = _accumulate_distances_m(waypoints)
    distances_m = np.arange(0, waypoint_distances_m[-1], ROAD_STEP_M, dtype=np.float64)
    path = np.column_stack(
        [
            _round_corners(np.interp(distances_m, waypoint_distances_m, column))
            for column in waypoints.T
        ]
    )

    # Numbers hash to the same value in every process.
    rng = np.random.default_rng(abs(hash(tuple(road.waypoints))))
    # The bends fade out at both ends, so that every ride from home starts at the same point.
    fade = np.minimum(1, np.minimum(distances_m, distances_m[::-1]) / 2000)
    for wavelength_m, amplitude_m in BENDS:
        north_m, east_m = np.gradient(path[:, :2] * scale, axis=0).T
        normals = np.array([east_m, -north_m]) / np.hypot(north_m, east_m)
        offsets_m = amplitude_m * _generate_smooth_noise(distances_m, wavelength_m, rng)
        path[:, :2] += (road.curviness * fade * offsets_m * normals).T / scale
    return path


def _round_corners(values: FloatArray) -> FloatArray:
    """Return a moving average that keeps the first and last value."""
    radius = min(CORNER_RADIUS_STEPS, len(values) // 8)
    padded = np.pad(values, radius, mode="reflect", reflect_type="odd")
    window = np.hanning(2 * radius + 1)
    return np.convolve(padded, window / window.sum(), mode="valid").astype(np.float64)


def _simulate_riding(
    road: Road, path: FloatArray, rng: np.random.Generator
) -> tuple[FloatArray, FloatArray]:
    """Return the elapsed seconds and the speed at each vertex of `path`."""
    distances_m = _accumulate_distances_m(path)
    north_m, east_m = np.gradient(path[:, :2] * _get_metres_per_degree(path), axis=0).T
    headings = np.unwrap(np.arctan2(east_m, north_m))
    curvatures = np.abs(np.gradient(headings, distances_m)) + 1e-6
    traffic = 1 + 0.28 * _generate_smooth_noise(distances_m, 5000, rng)
    traffic += 0.1 * _generate_smooth_noise(distances_m, 700, rng)
    limits_mps = np.minimum(
        road.cruise_speed_kmh / 3.6 * traffic, np.sqrt(MAX_LATERAL_ACCELERATION_MPS2 / curvatures)
    )

    stop_count = rng.poisson(road.stops_per_km * distances_m[-1] / 1000)
    stop_indexes = rng.integers(1, len(path) - 2, stop_count)
    limits_mps[[0, -1, *stop_indexes, *(stop_indexes + 1)]] = 0

    # v² changes by at most 2·a·distance, both when accelerating and when braking.
    ramp = 2 * MAX_ACCELERATION_MPS2 * distances_m
    accelerating = np.minimum.accumulate(limits_mps**2 - ramp) + ramp
    braking = np.minimum.accumulate((limits_mps**2 + ramp)[::-1])[::-1] - ramp
    speeds_mps = np.sqrt(np.maximum(np.minimum(accelerating, braking), 0))

    step_speeds_mps = np.maximum((speeds_mps[1:] + speeds_mps[:-1]) / 2, CRAWL_SPEED_MPS)
    step_seconds = np.diff(distances_m) / step_speeds_mps
    step_seconds[stop_indexes] += rng.uniform(15, 70, stop_count)
    return np.cumulative_sum(step_seconds, include_initial=True), speeds_mps


def _generate_smooth_noise(
    positions: FloatArray, wavelength: float, rng: np.random.Generator
) -> FloatArray:
    """Return values in [-1, 1] that ease between random knots `wavelength` apart."""
    fractions, whole = np.modf(positions / wavelength)
    indexes = whole.astype(np.int64)
    knots = rng.uniform(-1, 1, indexes.max() + 2)
    weights = (1 - np.cos(np.pi * fractions)) / 2
    noise: FloatArray = knots[indexes] * (1 - weights) + knots[indexes + 1] * weights
    return noise


def _get_metres_per_degree(vertices: FloatArray) -> FloatArray:
    return np.array([1, np.cos(np.radians(vertices[0, 0]))], np.float64) * METRES_PER_DEGREE


def _accumulate_distances_m(vertices: FloatArray) -> FloatArray:
    steps_m = np.diff(vertices[:, :2] * _get_metres_per_degree(vertices), axis=0)
    return np.cumulative_sum(np.linalg.norm(steps_m, axis=1), include_initial=True)
