"""Conversion between the API's points and a Track."""

import math
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

import numpy as np

from hairpin.rides.schemas import TrackPointRequest, TrackPointResponse
from hairpin.rides.track import POINT_DTYPE, Track

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
PLAUSIBLE_RANGES = {
    "accuracy_m": (0, 100_000),
    "speed_mps": (0, 1000),
    "altitude_m": (-100_000, 100_000),
}


def convert_to_track(points: Sequence[TrackPointRequest]) -> Track:
    # numpy converts None to NaN.
    track = np.array(
        [
            (
                point.seq,
                point.segment,
                round(point.t.timestamp() * 1000),
                point.lat,
                point.lng,
                point.accuracy_m,
                point.speed_mps,
                point.altitude_m,
            )
            for point in points
        ],
        dtype=POINT_DTYPE,
    )
    for name, (minimum, maximum) in PLAUSIBLE_RANGES.items():
        track[name][(track[name] < minimum) | (track[name] > maximum)] = np.nan
    return track


def convert_to_points(track: Track) -> list[TrackPointResponse]:
    return [
        TrackPointResponse(
            seq=seq,
            lat=lat,
            lng=lng,
            accuracy_m=_replace_nan(accuracy_m),
            t=convert_to_datetime(time_ms),
            segment=segment,
            speed_mps=_replace_nan(speed_mps),
            altitude_m=_replace_nan(altitude_m),
        )
        for seq, segment, time_ms, lat, lng, accuracy_m, speed_mps, altitude_m in track.tolist()
    ]


def convert_to_datetime(time_ms: int) -> datetime:
    return UNIX_EPOCH + timedelta(milliseconds=time_ms)


def _replace_nan(value: float) -> float | None:
    return None if math.isnan(value) else value
