"""Ordered photo lists of other domains. Lock the parent row before changing its list."""

from collections.abc import Iterable, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, delete, select
from sqlalchemy.orm import Session

from hairpin.database import fetch_rows
from hairpin.photos.errors import PhotoMissingError, TooManyPhotosError
from hairpin.photos.models import Photo, PhotoLink
from hairpin.photos.schemas import PhotoResponse, build_photo_response
from hairpin.photos.service import revoke_photo_urls


def lock_owned_photos(
    session: Session, *, owner_id: UUID, photo_ids: Sequence[UUID]
) -> list[Photo]:
    """Return the photos in order, locked against cleanup. Call it before storing any reference."""
    statement = select(Photo).where(Photo.id.in_(photo_ids), Photo.owner_id == owner_id)
    photos = {photo.id: photo for photo in session.scalars(statement.with_for_update(read=True))}
    missing_ids = [photo_id for photo_id in photo_ids if photo_id not in photos]
    if missing_ids:
        raise PhotoMissingError(missing_ids)
    return [photos[photo_id] for photo_id in photo_ids]


def replace_photos(
    session: Session,
    link_model: type[PhotoLink],
    *,
    parent_id: UUID,
    owner_id: UUID,
    photo_ids: Sequence[UUID],
    max_count: int,
) -> list[Photo]:
    """Make photo_ids the parent's whole list. A repeated id keeps its first position."""
    unique_ids = list(dict.fromkeys(photo_ids))
    if len(unique_ids) > max_count:
        raise TooManyPhotosError(max_count=max_count)
    photos = lock_owned_photos(session, owner_id=owner_id, photo_ids=unique_ids)
    session.execute(delete(link_model).where(link_model.parent_id == parent_id))
    session.add_all(
        link_model(parent_id=parent_id, photo_id=photo_id, position=position)
        for position, photo_id in enumerate(unique_ids)
    )
    session.flush()
    return photos


def replace_public_photos(
    session: Session,
    link_model: type[PhotoLink],
    *,
    parent_id: UUID,
    owner_id: UUID,
    photo_ids: Sequence[UUID],
    max_count: int,
) -> None:
    """As `replace_photos`, and revokes the URLs that other riders hold for the removed photos."""
    current_ids = list_photo_ids(session, link_model, parent_id=parent_id)
    revoke_photo_urls(session, photo_ids=set(current_ids) - set(photo_ids))
    replace_photos(
        session,
        link_model,
        parent_id=parent_id,
        owner_id=owner_id,
        photo_ids=photo_ids,
        max_count=max_count,
    )


def append_photos(
    session: Session,
    link_model: type[PhotoLink],
    *,
    parent_id: UUID,
    owner_id: UUID,
    photo_ids: Sequence[UUID],
    max_count: int,
) -> list[Photo]:
    """Add the ids that the list lacks to its end, and return the whole list."""
    current_ids = list_photo_ids(session, link_model, parent_id=parent_id)
    return replace_photos(
        session,
        link_model,
        parent_id=parent_id,
        owner_id=owner_id,
        photo_ids=[*current_ids, *photo_ids],
        max_count=max_count,
    )


def remove_photo(
    session: Session, link_model: type[PhotoLink], *, parent_id: UUID, photo_id: UUID
) -> None:
    """Also succeeds for a photo that is not in the list. Other lists keep the photo."""
    session.execute(delete(link_model).filter_by(parent_id=parent_id, photo_id=photo_id))


def list_photos(session: Session, link_model: type[PhotoLink], *, parent_id: UUID) -> list[Photo]:
    return load_photos_by_parent(session, link_model, parent_ids=[parent_id])[parent_id]


def list_photo_ids(session: Session, link_model: type[PhotoLink], *, parent_id: UUID) -> list[UUID]:
    return [photo.id for photo in list_photos(session, link_model, parent_id=parent_id)]


def load_photos_by_parent(
    session: Session, link_model: type[PhotoLink], *, parent_ids: Iterable[UUID]
) -> dict[UUID, list[Photo]]:
    """Load the lists of a page of parents in one query. Every parent id is a key."""
    photos_by_parent: dict[UUID, list[Photo]] = {parent_id: [] for parent_id in parent_ids}
    rows = session.execute(
        select(link_model.parent_id, Photo)
        .join(Photo, Photo.id == link_model.photo_id)
        .where(link_model.parent_id.in_(photos_by_parent))
        .order_by(link_model.position)
    )
    for parent_id, photo in rows:
        photos_by_parent[parent_id].append(photo)
    return photos_by_parent


def load_photo_responses(
    session: Session, link_model: type[PhotoLink], *, parent_ids: Iterable[UUID]
) -> dict[UUID, list[PhotoResponse]]:
    """As `load_photos_by_parent`, for a frequent page: it creates no ORM objects."""
    photos_by_parent: dict[UUID, list[PhotoResponse]] = {parent_id: [] for parent_id in parent_ids}
    parameters = {"parent_ids": list(photos_by_parent)}
    rows = fetch_rows(session, _select_photo_rows(link_model), parameters)
    for parent_id, photo_id, width, height, key in rows:
        photos_by_parent[parent_id].append(build_photo_response(photo_id, width, height, key))
    return photos_by_parent


@cache
def _select_photo_rows(link_model: type[PhotoLink]) -> Select[UUID, UUID, int, int, bytes]:
    return (
        select(link_model.parent_id, Photo.id, Photo.width, Photo.height, Photo.url_key)
        .join(Photo, Photo.id == link_model.photo_id)
        .where(link_model.parent_id.in_(bindparam("parent_ids")))
        .order_by(link_model.position)
    )
