"""Substring search, newest first.

MariaDB has no n-gram parser, and a word index cannot find 타이어 in 타이어를, so the search scans.
It reads one window of posts per request, which bounds its time at any table size.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from hairpin.community.feed import NEWEST_FIRST, build_post_page, filter_posts, select_visible_posts
from hairpin.community.models import Post
from hairpin.community.schemas import PostResponse, PostSearchQuery
from hairpin.limits.community import MAX_POSTS_PER_SEARCH_REQUEST
from hairpin.pagination import Page, PageQuery, PageResult, Paginator


def search_posts(
    session: Session, *, viewer_id: UUID | None, query: PostSearchQuery
) -> Page[PostResponse]:
    by_category = query.category is not None
    parameters = {"viewer_id": viewer_id, "category": query.category}
    post_keys = filter_posts(select(Post.created_at, Post.id), by_category=by_category)
    window_end = Paginator(
        post_keys.offset(MAX_POSTS_PER_SEARCH_REQUEST - 1), order_by=NEWEST_FIRST
    ).fetch_column_page(session, PageQuery(cursor=query.cursor, limit=1), parameters)
    visible_posts = select_visible_posts(is_guest=viewer_id is None)
    statement = filter_posts(visible_posts, by_category=by_category)
    if window_end.next_cursor is not None:
        [last_post] = window_end.items
        statement = statement.where(
            Post.created_at >= last_post.created_at,
            or_(Post.created_at > last_post.created_at, Post.id >= last_post.id),
        )
    statement = statement.where(*map(_build_word_condition, query.text.split()))
    page = Paginator(statement, order_by=NEWEST_FIRST).fetch_column_page(session, query, parameters)
    next_cursor = page.next_cursor or window_end.next_cursor
    return build_post_page(session, PageResult(page.items, next_cursor))


def _build_word_condition(word: str) -> ColumnElement[bool]:
    return or_(
        Post.title.contains(word, autoescape=True), Post.body.contains(word, autoescape=True)
    )
