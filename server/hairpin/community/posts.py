"""An author's changes to their posts."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hairpin.accounts.locking import lock_user
from hairpin.clock import get_current_time
from hairpin.community.errors import ContentIdConflictError
from hairpin.community.models import Post, PostPhoto, SavedPost
from hairpin.community.schemas import CreatePostRequest, UpdatePostRequest
from hairpin.errors import NotFoundError
from hairpin.limits.community import MAX_POST_PHOTOS
from hairpin.moderation.reports import require_unmoderated
from hairpin.photos.links import list_photo_ids, replace_public_photos
from hairpin.sharing.service import attach_ride, detach_ride


def create_post(session: Session, *, author_id: UUID, request: CreatePostRequest) -> Post:
    """A repeated request.id updates that post: the author may have edited before retrying."""
    lock_user(session, user_id=author_id)
    post = _store_post(session, author_id=author_id, request=request)
    if request.ride_id is not None:
        attach_ride(
            session,
            owner_id=author_id,
            post_id=post.id,
            ride_id=request.ride_id,
            show_route=request.show_route,
        )
    return post


def _store_post(session: Session, *, author_id: UUID, request: CreatePostRequest) -> Post:
    post = session.get(Post, request.id)
    if post is not None:
        if post.author_id != author_id or post.deleted_at is not None:
            raise ContentIdConflictError
        return update_post(session, author_id=author_id, post_id=post.id, request=request)

    post = Post(
        id=request.id,
        author_id=author_id,
        category=request.category,
        title=request.title,
        body=request.body,
    )
    session.add(post)
    _set_photos(session, post_id=post.id, author_id=author_id, photo_ids=request.photo_ids)
    return post


def update_post(
    session: Session, *, author_id: UUID, post_id: UUID, request: UpdatePostRequest
) -> Post:
    post = lock_own_post(session, author_id=author_id, post_id=post_id)
    require_unmoderated(post)
    post.category = request.category
    post.title = request.title
    post.body = request.body
    is_text_changed = session.is_modified(post)
    photo_ids = list_photo_ids(session, PostPhoto, parent_id=post.id)
    if is_text_changed or photo_ids != request.photo_ids:
        post.edited_at = get_current_time()
        _set_photos(session, post_id=post.id, author_id=author_id, photo_ids=request.photo_ids)
    return post


def delete_post(session: Session, *, author_id: UUID, post_id: UUID) -> None:
    post = lock_own_post(session, author_id=author_id, post_id=post_id)
    detach_ride(session, post_id=post.id)
    post.deleted_at = get_current_time()
    post.title = ""
    post.body = ""
    _set_photos(session, post_id=post.id, author_id=author_id, photo_ids=[])
    session.execute(delete(SavedPost).where(SavedPost.post_id == post.id))


def lock_own_post(session: Session, *, author_id: UUID, post_id: UUID) -> Post:
    lock_user(session, user_id=author_id)
    statement = select(Post).filter_by(id=post_id, author_id=author_id, deleted_at=None)
    post = session.scalar(statement.with_for_update().execution_options(populate_existing=True))
    if post is None:
        raise NotFoundError(f"The user has no post {post_id}.")
    return post


def _set_photos(session: Session, *, post_id: UUID, author_id: UUID, photo_ids: list[UUID]) -> None:
    replace_public_photos(
        session,
        PostPhoto,
        parent_id=post_id,
        owner_id=author_id,
        photo_ids=photo_ids,
        max_count=MAX_POST_PHOTOS,
    )
