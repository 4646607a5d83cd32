from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from hairpin.accounts.authors import load_authors
from hairpin.accounts.locking import lock_user
from hairpin.clock import get_current_time
from hairpin.community.errors import ContentIdConflictError
from hairpin.community.models import Comment, Post
from hairpin.community.schemas import CommentResponse, CreateCommentRequest
from hairpin.errors import NotFoundError
from hairpin.moderation.reports import require_unmoderated
from hairpin.pagination import Page, PageQuery, fetch_page


def create_comment(
    session: Session, *, author_id: UUID, post_id: UUID, request: CreateCommentRequest
) -> CommentResponse:
    """A repeated request.id returns the stored comment unchanged."""
    lock_user(session, user_id=author_id)
    post = Post.lock_visible(session, viewer_id=author_id, content_id=post_id)
    require_unmoderated(post)
    comment = session.get(Comment, request.id)
    if comment is None:
        comment = Comment(id=request.id, post_id=post_id, author_id=author_id, body=request.body)
        session.add(comment)
        _add_to_comment_count(session, comment, step=1)
    elif (comment.author_id, comment.post_id, comment.deleted_at) != (author_id, post_id, None):
        raise ContentIdConflictError
    return _build_responses(session, [comment])[0]


def list_comments(
    session: Session, *, viewer_id: UUID | None, post_id: UUID, query: PageQuery
) -> Page[CommentResponse]:
    visible_post = select(Post.id).where(
        Post.id == post_id, Post.build_visible_condition(viewer_id)
    )
    if session.scalar(visible_post) is None:
        raise NotFoundError(f"The post {post_id} does not exist.")
    statement = select(Comment).where(
        Comment.post_id == post_id, Comment.build_visible_condition(viewer_id)
    )
    page = fetch_page(
        session,
        statement,
        order_by=[Comment.created_at, Comment.id],
        query=query,
        index_name="ix_comments_post_id_created_at",
    )
    return Page(items=_build_responses(session, page.items), next_cursor=page.next_cursor)


def delete_comment(session: Session, *, author_id: UUID, comment_id: UUID) -> None:
    statement = select(Comment).filter_by(id=comment_id, author_id=author_id, deleted_at=None)
    comment = session.scalar(statement.with_for_update())
    if comment is None:
        raise NotFoundError(f"The user has no comment {comment_id}.")
    _add_to_comment_count(session, comment, step=-1)
    comment.deleted_at = get_current_time()
    comment.body = ""


def _add_to_comment_count(session: Session, comment: Comment, *, step: int) -> None:
    """Add `step` if `comment` is public. Unlike a recount, it costs the same on any post."""
    # Locked first, so that the check sees a suspension that has already recounted the post.
    session.execute(select(Post.id).filter_by(id=comment.post_id).with_for_update())
    public_comment = select(Comment.id).filter_by(id=comment.id)
    if session.scalar(public_comment.where(Comment.build_public_condition())):
        post = update(Post).filter_by(id=comment.post_id)
        session.execute(post.values(comment_count=Post.comment_count + step))


def _build_responses(session: Session, comments: Sequence[Comment]) -> list[CommentResponse]:
    authors = load_authors(session, user_ids=(comment.author_id for comment in comments))
    return [
        CommentResponse(
            id=comment.id,
            post_id=comment.post_id,
            author_id=comment.author_id,
            author=authors.get(comment.author_id),
            body=comment.body,
            moderation_state=comment.moderation_state,
            moderation_reason=comment.moderation_reason,
            created_at=comment.created_at,
        )
        for comment in comments
    ]
