"""Reads posts as one viewer sees them. A page takes two queries: its posts and their photos."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, exists, false, func, literal, select
from sqlalchemy.orm import Session

from hairpin.accounts.authors import AUTHOR_COLUMNS, build_author
from hairpin.accounts.models import User
from hairpin.community.models import Comment, Post, PostPhoto, Reaction, ReactionType, SavedPost
from hairpin.community.schemas import PostListQuery, PostResponse, ReactionCounts
from hairpin.database import fetch_rows
from hairpin.errors import NotFoundError
from hairpin.moderation.content import build_unblocked_condition
from hairpin.moderation.models import Block
from hairpin.pagination import AnyRow, Page, PageQuery, PageResult, Paginator, RowSelect
from hairpin.photos.links import load_photo_responses
from hairpin.sharing.post_rides import build_post_ride, join_post_ride

VIEWER_ID = bindparam("viewer_id", type_=Post.author_id.type)

POST_COLUMNS = [
    Post.id,
    Post.author_id,
    Post.category,
    Post.title,
    Post.body,
    Post.like_count,
    Post.ride_on_count,
    Post.helpful_count,
    Post.comment_count,
    Post.moderation_state,
    Post.moderation_reason,
    Post.created_at,
    Post.edited_at,
]


def _build_blocked_comment_count() -> ColumnElement[int]:
    """Reads the shorter list, the post's comments or the viewer's blocks. Either can be long."""
    is_viewers_block = Block.blocker_id == VIEWER_ID
    block_count = select(func.count()).where(is_viewers_block).scalar_subquery()
    count_comments = select(func.count()).where(
        Comment.post_id == Post.id, Comment.build_public_condition()
    )
    by_comment = count_comments.where(~build_unblocked_condition(VIEWER_ID, Comment.author_id))
    by_block = count_comments.where(is_viewers_block, Comment.author_id == Block.blocked_id)
    return case(
        (Post.comment_count == 0, 0),
        (Post.comment_count <= block_count, by_comment.scalar_subquery()),
        else_=by_block.scalar_subquery(),
    )


# The statements are built once, because building one costs as much as running it.
SELECT_POSTS = join_post_ride(
    select(*POST_COLUMNS, *AUTHOR_COLUMNS)
    .outerjoin_from(Post, User, User.id == Post.author_id)
    .outerjoin(User.avatar)
)

SELECT_FOR_GUEST: RowSelect = SELECT_POSTS.add_columns(
    literal(None).label("my_reactions"),
    false().label("is_saved"),
    literal(0).label("blocked_comment_count"),
).where(Post.build_visible_condition(None))

SELECT_FOR_RIDER: RowSelect = SELECT_POSTS.add_columns(
    select(func.group_concat(Reaction.type))
    .where(Reaction.post_id == Post.id, Reaction.user_id == VIEWER_ID)
    .label("my_reactions"),
    exists()
    .where(SavedPost.post_id == Post.id, SavedPost.user_id == VIEWER_ID)
    .correlate(Post)
    .label("is_saved"),
    _build_blocked_comment_count().label("blocked_comment_count"),
).where(Post.build_visible_condition(VIEWER_ID))

SAVED_POSTS = Paginator(
    SELECT_FOR_RIDER.join(SavedPost, Post.id == SavedPost.post_id).where(
        SavedPost.user_id == VIEWER_ID
    ),
    order_by=[SavedPost.saved_at, SavedPost.post_id],
    index_name="ix_saved_posts_user_id_saved_at",
)


def select_visible_posts(*, is_guest: bool) -> RowSelect:
    """A rider's statement takes the parameter viewer_id."""
    return SELECT_FOR_GUEST if is_guest else SELECT_FOR_RIDER


@cache
def _select_post(*, is_guest: bool) -> RowSelect:
    return select_visible_posts(is_guest=is_guest).where(Post.id == bindparam("post_id"))


@cache
def _get_feed_paginator(*, is_guest: bool, by_category: bool, by_author: bool) -> Paginator:
    """Newest first, filtered by the parameters category and author_id."""
    statement = select_visible_posts(is_guest=is_guest)
    index_name = "ix_posts_created_at"
    if by_category:
        statement = statement.where(Post.category == bindparam("category"))
        index_name = "ix_posts_category_created_at"
    if by_author:
        statement = statement.where(Post.author_id == bindparam("author_id"))
        index_name = "ix_posts_author_id_created_at"
    return Paginator(statement, order_by=[Post.created_at, Post.id], index_name=index_name)


def get_post(session: Session, *, viewer_id: UUID | None, post_id: UUID) -> PostResponse:
    statement = _select_post(is_guest=viewer_id is None)
    rows = fetch_rows(session, statement, {"viewer_id": viewer_id, "post_id": post_id})
    if not rows:
        raise NotFoundError(f"The post {post_id} does not exist.")
    return build_post_responses(session, rows)[0]


def list_posts(
    session: Session, *, viewer_id: UUID | None, query: PostListQuery
) -> Page[PostResponse]:
    paginator = _get_feed_paginator(
        is_guest=viewer_id is None,
        by_category=query.category is not None,
        by_author=query.author_id is not None,
    )
    parameters = {"viewer_id": viewer_id, "category": query.category, "author_id": query.author_id}
    return build_post_page(session, paginator.fetch_column_page(session, query, parameters))


def list_saved_posts(session: Session, *, user_id: UUID, query: PageQuery) -> Page[PostResponse]:
    page = SAVED_POSTS.fetch_column_page(session, query, {"viewer_id": user_id})
    return build_post_page(session, page)


def build_post_page(session: Session, page: PageResult[AnyRow]) -> Page[PostResponse]:
    items = build_post_responses(session, page.items)
    return Page[PostResponse](items=items, next_cursor=page.next_cursor)


def build_post_responses(session: Session, rows: Sequence[AnyRow]) -> list[PostResponse]:
    photos = load_photo_responses(session, PostPhoto, parent_ids=(row.id for row in rows))
    return [
        PostResponse(
            id=row.id,
            author_id=row.author_id,
            author=build_author(row.author_id, row) if row.author_id else None,
            category=row.category,
            title=row.title,
            body=row.body,
            photo_ids=[photo.id for photo in photos[row.id]],
            photos=photos[row.id],
            show_route=bool(row.show_route),
            ride=build_post_ride(row),
            reaction_counts=ReactionCounts(
                like=row.like_count, ride_on=row.ride_on_count, helpful=row.helpful_count
            ),
            my_reactions=_parse_reaction_types(row.my_reactions),
            is_saved=row.is_saved,
            comment_count=row.comment_count - row.blocked_comment_count,
            moderation_state=row.moderation_state,
            moderation_reason=row.moderation_reason,
            created_at=row.created_at,
            edited_at=row.edited_at,
        )
        for row in rows
    ]


def _parse_reaction_types(joined_types: str | None) -> list[ReactionType]:
    return sorted(map(ReactionType, joined_types.split(","))) if joined_types else []
