"""Reads posts as one viewer sees them. A page takes three queries: posts, authors and photos."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, exists, false, func, literal, select
from sqlalchemy.orm import Session

from hairpin.accounts.authors import load_authors
from hairpin.community.models import (
    Comment,
    Post,
    PostCategory,
    PostPhoto,
    Reaction,
    ReactionType,
    SavedPost,
)
from hairpin.community.schemas import PostListQuery, PostResponse, ReactionCounts
from hairpin.errors import NotFoundError
from hairpin.moderation.models import Block
from hairpin.pagination import Page, PageQuery, PageResult, fetch_row_page
from hairpin.photos.links import load_photo_responses
from hairpin.sharing.post_rides import build_post_ride, join_post_ride

PostSelect = Select[*tuple[Any, ...]]
PostRow = Row[*tuple[Any, ...]]

NEWEST_FIRST = [Post.created_at, Post.id]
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

# The statements are built once, because building one costs as much as running it.
SELECT_POSTS = join_post_ride(select(*POST_COLUMNS))

SELECT_FOR_GUEST: PostSelect = SELECT_POSTS.add_columns(
    literal(None).label("my_reactions"),
    false().label("is_saved"),
    literal(0).label("blocked_comment_count"),
).where(Post.build_visible_condition(None))

SELECT_FOR_RIDER: PostSelect = SELECT_POSTS.add_columns(
    select(func.group_concat(Reaction.type))
    .where(Reaction.post_id == Post.id, Reaction.user_id == VIEWER_ID)
    .label("my_reactions"),
    exists()
    .where(SavedPost.post_id == Post.id, SavedPost.user_id == VIEWER_ID)
    .correlate(Post)
    .label("is_saved"),
    select(func.count())
    .join_from(Block, Comment, Comment.author_id == Block.blocked_id)
    .where(Block.blocker_id == VIEWER_ID, Comment.post_id == Post.id)
    .where(Comment.build_public_condition())
    .label("blocked_comment_count"),
).where(Post.build_visible_condition(VIEWER_ID))


def select_visible_posts(viewer_id: UUID | None) -> PostSelect:
    return SELECT_FOR_GUEST if viewer_id is None else SELECT_FOR_RIDER.params(viewer_id=viewer_id)


def filter_posts(
    statement: PostSelect, *, category: PostCategory | None, author_id: UUID | None = None
) -> PostSelect:
    """Names the index, because MariaDB otherwise reads a category from its top to the cursor."""
    index_name = "ix_posts_created_at"
    if category is not None:
        statement = statement.where(Post.category == category)
        index_name = "ix_posts_category_created_at"
    if author_id is not None:
        statement = statement.where(Post.author_id == author_id)
        index_name = "ix_posts_author_id_created_at"
    return statement.with_hint(Post, f"FORCE INDEX ({index_name})")


def get_post(session: Session, *, viewer_id: UUID | None, post_id: UUID) -> PostResponse:
    rows = session.execute(select_visible_posts(viewer_id).where(Post.id == post_id)).all()
    if not rows:
        raise NotFoundError(f"The post {post_id} does not exist.")
    return build_post_responses(session, rows)[0]


def list_posts(
    session: Session, *, viewer_id: UUID | None, query: PostListQuery
) -> Page[PostResponse]:
    statement = filter_posts(
        select_visible_posts(viewer_id), category=query.category, author_id=query.author_id
    )
    page = fetch_row_page(session, statement, order_by=NEWEST_FIRST, query=query)
    return build_post_page(session, page)


def list_saved_posts(session: Session, *, user_id: UUID, query: PageQuery) -> Page[PostResponse]:
    statement = (
        select_visible_posts(user_id)
        .join(SavedPost, Post.id == SavedPost.post_id)
        .where(SavedPost.user_id == user_id)
        # MySQL otherwise reads all of the rider's saves by primary key and sorts them.
        .with_hint(SavedPost, "FORCE INDEX (ix_saved_posts_user_id_saved_at)")
    )
    order_by = [SavedPost.saved_at, SavedPost.post_id]
    page = fetch_row_page(session, statement, order_by=order_by, query=query)
    return build_post_page(session, page)


def build_post_page(session: Session, page: PageResult[PostRow]) -> Page[PostResponse]:
    items = build_post_responses(session, page.items)
    return Page[PostResponse](items=items, next_cursor=page.next_cursor)


def build_post_responses(session: Session, rows: Sequence[PostRow]) -> list[PostResponse]:
    authors = load_authors(session, user_ids=(row.author_id for row in rows))
    photos = load_photo_responses(session, PostPhoto, parent_ids=(row.id for row in rows))
    return [
        PostResponse(
            id=row.id,
            author=authors.get(row.author_id),
            category=row.category,
            title=row.title,
            body=row.body,
            photos=photos[row.id],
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
