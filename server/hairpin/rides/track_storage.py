"""Reads and writes a ride's points, packed in one row per fixed range of seq."""

from uuid import UUID

import numpy as np
from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hairpin.limits.rides import MAX_RIDE_POINTS
from hairpin.rides.models import Ride, TrackChunk
from hairpin.rides.packing import pack_track, unpack_track
from hairpin.rides.track import Track, create_empty_track, merge_tracks

# Part of the stored format: it determines which row holds a seq.
POINTS_PER_CHUNK = 500


def write_points(session: Session, *, ride_id: UUID, points: Track) -> None:
    """Merge `points`, in any order, into the stored chunks. The caller holds the ride's lock."""
    point_chunk_indexes = points["seq"] // POINTS_PER_CHUNK
    chunk_indexes = np.unique(point_chunk_indexes).tolist()
    stored_rows = session.execute(
        select(TrackChunk.chunk_index, TrackChunk.packed_points).where(
            TrackChunk.ride_id == ride_id, TrackChunk.chunk_index.in_(chunk_indexes)
        )
    )
    stored_chunks = {index: unpack_track(packed) for index, packed in stored_rows}

    changed_rows = []
    for index in chunk_indexes:
        stored = stored_chunks.get(index, create_empty_track())
        merged = merge_tracks(stored, points[point_chunk_indexes == index])
        if len(merged) > len(stored):
            changed_rows.append(
                {"ride_id": ride_id, "chunk_index": index, "packed_points": pack_track(merged)}
            )
    if changed_rows:
        upsert = insert(TrackChunk).values(changed_rows)
        session.execute(upsert.on_duplicate_key_update(packed_points=upsert.inserted.packed_points))


def read_track(
    session: Session, *, ride: Ride, from_seq: int = 0, limit: int = MAX_RIDE_POINTS
) -> Track:
    """Return the ride's points with seq in [from_seq, from_seq + limit), ordered by seq."""
    stop_seq = min(from_seq + limit, get_stop_seq(ride))
    packed_chunks = session.scalars(
        select(TrackChunk.packed_points)
        .where(
            TrackChunk.ride_id == ride.id,
            TrackChunk.chunk_index.between(
                from_seq // POINTS_PER_CHUNK, (stop_seq - 1) // POINTS_PER_CHUNK
            ),
        )
        .order_by(TrackChunk.chunk_index)
    )
    track = np.concatenate([create_empty_track(), *map(unpack_track, packed_chunks)])
    return track[(track["seq"] >= from_seq) & (track["seq"] < stop_seq)]


def read_visible_track(session: Session, *, ride: Ride) -> Track:
    """Return the points that remain after the ride's crop."""
    seqs = get_visible_seqs(ride)
    return read_track(session, ride=ride, from_seq=seqs.start, limit=len(seqs))


def get_visible_seqs(ride: Ride) -> range:
    stop_seq = get_stop_seq(ride) if ride.visible_stop_seq is None else ride.visible_stop_seq
    return range(ride.visible_from_seq or 0, stop_seq)


def find_next_seq(session: Session, *, ride: Ride, from_seq: int) -> int | None:
    """Return the lowest stored seq that is >= from_seq, skipping ranges that have not arrived."""
    # The first chunk may hold earlier points only; then the second has the answer.
    packed_chunks = session.scalars(
        select(TrackChunk.packed_points)
        .where(
            TrackChunk.ride_id == ride.id, TrackChunk.chunk_index >= from_seq // POINTS_PER_CHUNK
        )
        .order_by(TrackChunk.chunk_index)
        .limit(2)
    )
    seqs = (seq for packed in packed_chunks for seq in unpack_track(packed)["seq"].tolist())
    return next((seq for seq in seqs if from_seq <= seq < get_stop_seq(ride)), None)


def get_stop_seq(ride: Ride) -> int:
    """Return the exclusive upper bound of the seq values that belong to the ride."""
    return MAX_RIDE_POINTS if ride.point_count is None else ride.point_count
