"""The stored format of a track chunk.

Version 1 is one version byte followed by a zlib stream. The stream holds the columns of
COLUMN_SCALES in order. Each column is scaled to 64-bit integers, delta-encoded, zigzag-encoded and
written as eight byte planes, least significant first, so that the high planes are runs of zeros.

Stored chunks are never rewritten: a new layout takes a new version, and this one stays readable.
"""

import zlib

import numpy as np

from hairpin.rides.track import POINT_DTYPE, Track

FORMAT_VERSION = 1

# Stored integer units per unit of each field: coordinates keep about 1 cm.
COLUMN_SCALES = {
    "seq": 1,
    "segment": 1,
    "time_ms": 1,
    "lat": 10_000_000,
    "lng": 10_000_000,
    "accuracy_m": 10,
    "speed_mps": 100,
    "altitude_m": 10,
}
NULLABLE_COLUMNS = ("accuracy_m", "speed_mps", "altitude_m")
NULL_VALUE = -(2**31)
PLANE_COUNT = 8


def pack_track(track: Track) -> bytes:
    scaled = np.array([track[name] * scale for name, scale in COLUMN_SCALES.items()])
    columns = np.rint(np.nan_to_num(scaled, nan=NULL_VALUE)).astype(np.int64)
    deltas = np.diff(columns, prepend=0)
    zigzag = ((deltas << 1) ^ (deltas >> 63)).astype("<i8")
    planes = zigzag.view(np.uint8).reshape(len(COLUMN_SCALES), -1, PLANE_COUNT).swapaxes(1, 2)
    return bytes([FORMAT_VERSION]) + zlib.compress(planes.tobytes())


def unpack_track(packed: bytes) -> Track:
    if packed[0] != FORMAT_VERSION:
        raise ValueError(f"track format version must be {FORMAT_VERSION}, got {packed[0]}")
    planes = np.frombuffer(zlib.decompress(packed[1:]), np.uint8)
    point_bytes = planes.reshape(len(COLUMN_SCALES), PLANE_COUNT, -1).swapaxes(1, 2).copy()
    zigzag = point_bytes.view("<i8")[:, :, 0]
    columns = np.cumsum((zigzag >> 1) ^ -(zigzag & 1), axis=1)

    track = np.empty(columns.shape[1], dtype=POINT_DTYPE)
    for column, (name, scale) in zip(columns, COLUMN_SCALES.items(), strict=True):
        track[name] = column / scale
        if name in NULLABLE_COLUMNS:
            track[name][column == NULL_VALUE] = np.nan
    return track
