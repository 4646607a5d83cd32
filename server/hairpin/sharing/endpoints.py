"""Finds the positions of a track that need a privacy zone."""

import numpy as np

from hairpin.limits.sharing import ROUTE_TRIM_DISTANCE_M
from hairpin.rides.track import Track, calculate_step_distances_m, find_segment_breaks
from hairpin.sharing.geometry import Positions, find_runs, get_positions, sum_runs

# Longer than one second at the recorder's limit of 300 km/h.
MAX_CONTINUOUS_STEP_M = 100


def find_endpoints(track: Track) -> Positions:
    """Return at most six positions: the first and last point, and where riding began and ended.

    They differ after a stale first fix, a signal loss or a pause near either end. Riding begins
    with the first segment, and with the first continuous run, of ROUTE_TRIM_DISTANCE_M.
    """
    if len(track) == 0:
        return np.empty((0, 2))
    indexes = {0, len(track) - 1}
    distances_m = calculate_step_distances_m(track)
    is_recorded = ~find_segment_breaks(track)
    for is_connected in (is_recorded, is_recorded & (distances_m <= MAX_CONTINUOUS_STEP_M)):
        runs = find_runs(is_connected)
        long_runs = runs[sum_runs(distances_m, runs) >= ROUTE_TRIM_DISTANCE_M]
        if len(long_runs) > 0:
            indexes |= {long_runs[0, 0], long_runs[-1, 1]}
    return get_positions(track[sorted(indexes)])
