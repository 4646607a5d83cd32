import secrets
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, delete, event, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hairpin.photos.errors import PhotoIdConflictError
from hairpin.photos.models import URL_KEY_BYTES, Photo
from hairpin.photos.processing import ProcessedPhoto
from hairpin.photos.storage import delete_files


def find_uploaded_photo(session: Session, *, owner_id: UUID, photo_id: UUID) -> Photo | None:
    """Return None for an unused photo_id; raise for another user's."""
    photo = session.get(Photo, photo_id)
    if photo and photo.owner_id != owner_id:
        raise PhotoIdConflictError
    return photo


def insert_photo(
    session: Session, *, owner_id: UUID, photo_id: UUID, storage_path: str, image: ProcessedPhoto
) -> Photo:
    """Return the row of photo_id, which is an earlier one if a concurrent upload won."""
    statement = insert(Photo).values(
        id=photo_id,
        owner_id=owner_id,
        storage_path=storage_path,
        width=image.width,
        height=image.height,
    )
    session.execute(statement.on_duplicate_key_update(id=Photo.id))
    photo = session.get_one(Photo, photo_id)
    if photo.owner_id != owner_id:
        raise PhotoIdConflictError
    return photo


def revoke_photo_urls(session: Session, *, photo_ids: Iterable[UUID]) -> None:
    """Invalidate every issued URL. Viewers of a photo's other parents get new ones on refetch."""
    for photo_id in sorted(photo_ids):
        url_key = secrets.token_bytes(URL_KEY_BYTES)
        session.execute(update(Photo).where(Photo.id == photo_id).values(url_key=url_key))


def delete_owner_photos(session: Session, media_directory: Path, *, owner_id: UUID) -> None:
    """For account deletion; call it before the user's row is deleted."""
    delete_photos(session, media_directory, Photo.owner_id == owner_id)


def delete_photos(session: Session, media_directory: Path, condition: ColumnElement[bool]) -> None:
    """Delete the matching rows and their links, and their files once the transaction commits."""
    storage_paths = session.scalars(select(Photo.storage_path).where(condition)).all()
    session.execute(delete(Photo).where(condition))
    pending_paths = list(storage_paths)
    event.listen(session, "after_rollback", lambda _: pending_paths.clear(), once=True)
    event.listen(
        session, "after_commit", lambda _: delete_files(media_directory, pending_paths), once=True
    )
