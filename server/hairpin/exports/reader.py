from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.orm import Session

from hairpin.accounts.access_tokens import AccessClaims
from hairpin.accounts.errors import UnauthenticatedError
from hairpin.accounts.sessions import authenticate_user
from hairpin.database import Database
from hairpin.exports.errors import ExportLinkExpiredError
from hairpin.pagination import build_keyset_condition
from hairpin.rides.models import Ride
from hairpin.rides.track import Track
from hairpin.rides.track_storage import POINTS_PER_CHUNK, find_next_seq, read_track

ROWS_PER_BATCH = 200
POINTS_PER_BATCH = 10 * POINTS_PER_CHUNK


@dataclass(frozen=True)
class ExportReader:
    """Reads in bounded batches, and returns the connection to the pool before it yields one.

    A slow client therefore holds no connection, and a download ends with its sign-in session.
    """

    database: Database
    claims: AccessClaims

    @contextmanager
    def open_session(self) -> Iterator[Session]:
        with self.database.create_session() as session:
            try:
                authenticate_user(session, claims=self.claims)
            except UnauthenticatedError as error:
                raise ExportLinkExpiredError from error
            yield session

    def read_rows(
        self, statement: Select[*tuple[Any, ...]], *, order_by: Sequence[Any]
    ) -> Iterator[Row[*tuple[Any, ...]]]:
        """`order_by` must be unique together. Each row has its values appended."""
        ordered = statement.add_columns(*(column.label(None) for column in order_by))
        batch_statement = ordered = ordered.order_by(*order_by).limit(ROWS_PER_BATCH)
        while True:
            with self.open_session() as session:
                rows = session.execute(batch_statement).all()
            yield from rows
            if len(rows) < ROWS_PER_BATCH:
                return
            last_values = rows[-1][-len(order_by) :]
            batch_statement = ordered.where(
                build_keyset_condition(order_by, last_values, descending=False)
            )

    def read_points(self, ride: Ride, seqs: range) -> Iterator[Track]:
        from_seq: int | None = seqs.start
        while from_seq is not None and from_seq < seqs.stop:
            limit = min(POINTS_PER_BATCH, seqs.stop - from_seq)
            with self.open_session() as session:
                track = read_track(session, ride=ride, from_seq=from_seq, limit=limit)
                from_seq = find_next_seq(session, ride=ride, from_seq=from_seq + limit)
            yield track
