"""Substring search, newest first.

MariaDB has no n-gram parser, and a word index cannot find 타이어 in 타이어를, so the search scans.
It reads one window of posts per request, which bounds its time at any table size.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from hairpin.community.feed import build_post_page, create_post_paginator, select_visible_posts
from hairpin.community.models import Post
from hairpin.community.schemas import PostResponse, PostSearchQuery
from hairpin.limits.community import MAX_POSTS_PER_SEARCH_REQUEST
from hairpin.pagination import Page, PageQuery, PageResult


def search_posts(
    session: Session, *, viewer_id: UUID | None, query: PostSearchQuery
) -> Page[PostResponse]:
    by_category = query.category is not None
    parameters = {"viewer_id": viewer_id, "category": query.category}
    post_keys = select(Post.created_at, Post.id).offset(MAX_POSTS_PER_SEARCH_REQUEST - 1)
    window_end = create_post_paginator(post_keys, by_category=by_category).fetch_column_page(
        session, PageQuery(cursor=query.cursor, limit=1), parameters
    )
    statement = select_visible_posts(is_guest=viewer_id is None)
    if window_end.next_cursor is not None:
        [last_post] = window_end.items
        statement = statement.where(
            Post.created_at >= last_post.created_at,
            or_(Post.created_at > last_post.created_at, Post.id >= last_post.id),
        )
    statement = statement.where(*map(_build_word_condition, query.text.split()))
    paginator = create_post_paginator(statement, by_category=by_category)
    page = paginator.fetch_column_page(session, query, parameters)
    next_cursor = page.next_cursor or window_end.next_cursor
    return build_post_page(session, PageResult(page.items, next_cursor))


def _build_word_condition(word: str) -> ColumnElement[bool]:
    return or_(
        Post.title.contains(word, autoescape=True), Post.body.contains(word, autoescape=True)
    )
