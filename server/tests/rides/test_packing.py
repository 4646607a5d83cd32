import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hairpin.rides.packing import COLUMN_SCALES, pack_track, unpack_track
from hairpin.rides.track import POINT_DTYPE, create_empty_track, find_missing_ranges, merge_tracks

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=60)

GOLDEN_TRACK = np.array(
    [
        (500, 0, 1_799_500_000_000, 37.5665351, 126.9779692, 4.8, 13.89, 38.2),
        (501, 0, 1_799_500_001_003, 37.5666012, 126.9778001, 5.0, np.nan, -3.5),
        (507, 2, 1_799_499_000_000, -33.8688197, -70.6692655, 29.9, 0.0, np.nan),
    ],
    dtype=POINT_DTYPE,
)
GOLDEN_VERSION_1_BYTES = bytes.fromhex(
    "01789c7bc1c4c3cc8015b06017be167a8dbd479641ee2b03832b03035c6f9f96632a6bcc09060d1d865064e5"
    "374cffcfe4958863983b9de135b27802cb270606464ce36fdd64e0e2827118110afe38ee6462fecfc0004108"
    "000050481599"
)

points = st.tuples(
    st.integers(0, 1_000_000),
    st.integers(0, 1_000_000),
    st.integers(-62_135_596_800_000, 253_402_300_799_999),
    st.floats(-90, 90),
    st.floats(-180, 180),
    st.floats(0, 100_000) | st.just(np.nan),
    st.floats(0, 1000) | st.just(np.nan),
    st.floats(-100_000, 100_000) | st.just(np.nan),
)


def create_track(seqs, lat=37.5):
    return np.array([(seq, 0, seq * 1000, lat, 127, 5, 10, 20) for seq in seqs], POINT_DTYPE)


def assert_tracks_equal(actual, expected):
    for name in POINT_DTYPE.names:
        np.testing.assert_array_equal(actual[name], expected[name], err_msg=name)


def test_unpack_track_reads_version_1_bytes():
    assert_tracks_equal(unpack_track(GOLDEN_VERSION_1_BYTES), GOLDEN_TRACK)


def test_unpack_track_rejects_unknown_version():
    with pytest.raises(ValueError, match="got 2"):
        unpack_track(b"\x02" + GOLDEN_VERSION_1_BYTES[1:])


@seeded
@given(st.lists(points, min_size=1, max_size=20))
def test_packing_keeps_each_field_to_half_a_stored_unit(rows):
    track = np.array(rows, POINT_DTYPE)

    unpacked = unpack_track(pack_track(track))

    for name, scale in COLUMN_SCALES.items():
        np.testing.assert_allclose(unpacked[name], track[name], rtol=0, atol=0.5001 / scale)


@seeded
@given(st.lists(points, min_size=1, max_size=20))
def test_repacking_changes_nothing(rows):
    packed = pack_track(np.array(rows, POINT_DTYPE))

    assert pack_track(unpack_track(packed)) == packed


@seeded
@given(st.lists(st.lists(st.integers(0, 60)), max_size=8))
def test_merge_tracks_yields_the_ordered_union_of_any_batches(batches):
    track = create_empty_track()
    for seqs in batches:
        track = merge_tracks(track, create_track(seqs))

    assert_tracks_equal(track, create_track(sorted(set().union(*batches))))


def test_merge_tracks_keeps_the_stored_point():
    track = merge_tracks(create_track([0], lat=37), create_track([0, 1], lat=38))

    assert track["lat"].tolist() == [37, 38]


@seeded
@given(st.sets(st.integers(0, 40)), st.integers(0, 40))
def test_find_missing_ranges_yields_the_complement(seqs, point_count):
    ranges = find_missing_ranges(np.array(sorted(seqs), np.int64), point_count)

    missing_seqs = [seq for seq_range in ranges for seq in seq_range]
    assert missing_seqs == sorted(set(range(point_count)) - seqs)
