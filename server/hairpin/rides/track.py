"""A track in memory: a numpy structured array with one element per point, ordered by seq."""

import numpy as np
from numpy.typing import NDArray

EARTH_RADIUS_M = 6_371_008.8

# accuracy_m, speed_mps and altitude_m are NaN when the device reported none.
POINT_DTYPE = np.dtype(
    [
        ("seq", np.int64),
        ("segment", np.int64),
        ("time_ms", np.int64),
        ("lat", np.float64),
        ("lng", np.float64),
        ("accuracy_m", np.float64),
        ("speed_mps", np.float64),
        ("altitude_m", np.float64),
    ]
)

Track = NDArray[np.void]


def create_empty_track() -> Track:
    return np.empty(0, dtype=POINT_DTYPE)


def merge_tracks(stored: Track, received: Track) -> Track:
    """Return the union by seq. The first point with a given seq wins, so `stored` never changes."""
    points = np.concatenate([stored, received])
    _, first_indexes = np.unique(points["seq"], return_index=True)
    return points[first_indexes]


def find_missing_ranges(seqs: NDArray[np.int64], point_count: int) -> list[range]:
    """Return the ranges within [0, point_count) that the ascending `seqs` do not cover."""
    bounds = np.concatenate([[-1], seqs[seqs < point_count], [point_count]])
    return [
        range(bounds[index] + 1, bounds[index + 1]) for index in np.flatnonzero(np.diff(bounds) > 1)
    ]


def find_segment_breaks(track: Track) -> NDArray[np.bool_]:
    """Return, for each pair of consecutive points, whether they are in different segments."""
    return np.diff(track["segment"]).astype(np.bool_)


def calculate_step_distances_m(track: Track) -> NDArray[np.float64]:
    """Return the haversine distance between each pair of consecutive points, across breaks too."""
    lat = np.radians(track["lat"])
    lng = np.radians(track["lng"])
    haversine = (
        np.sin(np.diff(lat) / 2) ** 2
        + np.cos(lat[:-1]) * np.cos(lat[1:]) * np.sin(np.diff(lng) / 2) ** 2
    )
    distances_m: NDArray[np.float64] = (
        2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.minimum(haversine, 1)))
    )
    return distances_m
