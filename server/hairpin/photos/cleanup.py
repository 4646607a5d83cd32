"""Deletes photos that nothing refers to, and files that have no row."""

from contextlib import suppress
from datetime import timedelta
from pathlib import Path

from sqlalchemy import ColumnElement, and_, exists, select, true
from sqlalchemy.orm import Session

from hairpin.cleanup import CLEANUP_INTERVAL_SECONDS
from hairpin.clock import get_current_time
from hairpin.database import Base
from hairpin.photos.models import Photo
from hairpin.photos.service import delete_photos
from hairpin.photos.storage import SHARDS, get_storage_path

# Long enough for a draft to be published.
UNREFERENCED_GRACE_PERIOD = timedelta(days=7)
# An upload writes its files before its row.
ORPHANED_FILE_GRACE_PERIOD = timedelta(hours=1)


def clean_up_photos(session: Session, media_directory: Path) -> None:
    """Clean up one shard per run, so that a run reads 1/256 of the photos."""
    run_index = int(get_current_time().timestamp()) // CLEANUP_INTERVAL_SECONDS
    shard = SHARDS[run_index % len(SHARDS)]
    delete_orphaned_files(session, media_directory, shard=shard)
    delete_unreferenced_photos(session, media_directory, shard=shard)


def delete_unreferenced_photos(session: Session, media_directory: Path, *, shard: str) -> None:
    is_unreferenced = _build_unreferenced_condition()
    candidate_ids = session.scalars(
        select(Photo.id).where(
            Photo.storage_path.like(f"{shard}/%"),
            Photo.created_at < get_current_time() - UNREFERENCED_GRACE_PERIOD,
            is_unreferenced,
        )
    ).all()
    # An attach in progress holds a shared lock, so its photo is skipped. One that committed after
    # the first query is found by the last.
    locked_ids = session.scalars(
        select(Photo.id).where(Photo.id.in_(candidate_ids)).with_for_update(skip_locked=True)
    ).all()
    unreferenced_ids = session.scalars(
        select(Photo.id).where(Photo.id.in_(locked_ids), is_unreferenced)
    ).all()
    delete_photos(session, media_directory, Photo.id.in_(unreferenced_ids))


def delete_orphaned_files(session: Session, media_directory: Path, *, shard: str) -> None:
    cutoff_timestamp = (get_current_time() - ORPHANED_FILE_GRACE_PERIOD).timestamp()
    storage_paths = set(
        session.scalars(select(Photo.storage_path).where(Photo.storage_path.like(f"{shard}/%")))
    )
    for path in (media_directory / shard).glob("*"):
        # Another worker may delete the file first.
        with suppress(FileNotFoundError):
            is_orphaned = get_storage_path(path) not in storage_paths
            if is_orphaned and path.stat().st_mtime < cutoff_timestamp:
                path.unlink()


def _build_unreferenced_condition() -> ColumnElement[bool]:
    """Derived from the metadata, so that a new domain's references count without registration."""
    referring_columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Photo.__table__
    ]
    return and_(true(), *(~exists().where(column == Photo.id) for column in referring_columns))
