"""Builds tracks from metres east and north of an origin, and measures published routes."""

from itertools import pairwise

import numpy as np
import polyline

from hairpin.rides.track import EARTH_RADIUS_M, POINT_DTYPE

SEOUL = (37.55, 126.98)
STARTED_AT_MS = 1_777_767_120_000


def convert_to_positions(points_m, origin=SEOUL):
    east_m, north_m = np.asarray(points_m, dtype=float).reshape(-1, 2).T
    lat = origin[0] + np.degrees(north_m / EARTH_RADIUS_M)
    lng = origin[1] + np.degrees(east_m / EARTH_RADIUS_M / np.cos(np.radians(origin[0])))
    return np.column_stack([lat, lng])


def build_path(*waypoints_m, step_m=20):
    """Points about step_m apart along straight legs between the waypoints."""
    legs = [
        np.linspace(start, end, max(round(np.hypot(*np.subtract(end, start)) / step_m), 1) + 1)[1:]
        for start, end in pairwise(waypoints_m)
    ]
    return np.concatenate([[waypoints_m[0]], *legs])


def build_track(*segments_m, origin=SEOUL):
    """One segment for each list of points, and one point a second."""
    positions = convert_to_positions(np.concatenate(segments_m), origin)
    track = np.zeros(len(positions), dtype=POINT_DTYPE)
    track["seq"] = np.arange(len(track))
    track["segment"] = np.repeat(np.arange(len(segments_m)), [len(part) for part in segments_m])
    track["time_ms"] = STARTED_AT_MS + 1000 * track["seq"]
    track["lat"], track["lng"] = positions.T
    return track


def calculate_distances_m(positions, position):
    lat, lng = np.radians(positions).T
    to_lat, to_lng = np.radians(position)
    haversine = (
        np.sin((lat - to_lat) / 2) ** 2
        + np.cos(lat) * np.cos(to_lat) * np.sin((lng - to_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(haversine))


def calculate_clearance_m(route, position):
    """The least distance from `position` to the encoded lines, between their vertices too."""
    scale = np.array([1, np.cos(np.radians(position[0]))])
    clearance_m = np.inf
    for encoded in route:
        line = np.array(polyline.decode(encoded))
        starts, steps = line[:-1], np.diff(line, axis=0)
        projections = ((position - starts) * steps * scale**2).sum(axis=1)
        fractions = projections / np.maximum(((steps * scale) ** 2).sum(axis=1), 1e-20)
        nearest = starts + np.clip(fractions, 0, 1)[:, np.newaxis] * steps
        clearance_m = min(clearance_m, calculate_distances_m(nearest, position).min())
    return clearance_m
