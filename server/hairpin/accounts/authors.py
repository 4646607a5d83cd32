"""What anyone may know about a rider. Every domain shows riders to each other in this shape."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from hairpin.accounts.models import User
from hairpin.database import fetch_rows
from hairpin.pagination import AnyRow
from hairpin.photos.models import Photo
from hairpin.photos.schemas import PhotoResponse, build_photo_response
from hairpin.schemas import ApiModel

# Select them from users, outer-joined to User.avatar.
AUTHOR_COLUMNS = [
    User.nickname,
    Photo.id.label("avatar_id"),
    Photo.width.label("avatar_width"),
    Photo.height.label("avatar_height"),
    Photo.url_key.label("avatar_url_key"),
]
SELECT_AUTHORS = (
    select(User.id, *AUTHOR_COLUMNS)
    .outerjoin(User.avatar)
    .where(User.id.in_(bindparam("user_ids")))
)


class AuthorResponse(ApiModel):
    """A rider's public identity. Content whose author deleted their account has null instead."""

    id: UUID
    nickname: str
    avatar: PhotoResponse | None


def load_authors(
    session: Session, *, user_ids: Iterable[UUID | None]
) -> dict[UUID | None, AuthorResponse]:
    """Load a page's authors in one query. `.get(author_id)` is None for a deleted account."""
    rows = fetch_rows(session, SELECT_AUTHORS, {"user_ids": list(set(user_ids) - {None})})
    return {row.id: build_author(row.id, row) for row in rows}


def build_author(user_id: UUID, row: AnyRow) -> AuthorResponse:
    """`row` has AUTHOR_COLUMNS."""
    avatar = row.avatar_id and build_photo_response(
        row.avatar_id, row.avatar_width, row.avatar_height, row.avatar_url_key
    )
    return AuthorResponse(id=user_id, nickname=row.nickname, avatar=avatar)
