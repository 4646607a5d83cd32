"""What anyone may know about a rider. Every domain shows riders to each other in this shape."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from hairpin.accounts.models import User
from hairpin.database import fetch_rows
from hairpin.photos.models import Photo
from hairpin.photos.schemas import PhotoResponse, build_photo_response
from hairpin.schemas import ApiModel

SELECT_AUTHORS = (
    select(User.id, User.nickname, Photo.id, Photo.width, Photo.height, Photo.url_key)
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
    return {
        user_id: AuthorResponse(
            id=user_id,
            nickname=nickname,
            avatar=build_photo_response(photo_id, width, height, url_key) if photo_id else None,
        )
        for user_id, nickname, photo_id, width, height, url_key in rows
    }
