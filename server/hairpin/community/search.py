"""Substring search, newest first.

MariaDB has no n-gram parser, and a word index cannot find 타이어 in 타이어를, so the search scans.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from hairpin.community.feed import build_post_page, select_visible_posts
from hairpin.community.models import Post
from hairpin.community.schemas import PostResponse, PostSearchQuery
from hairpin.limits.community import MAX_POSTS_PER_SEARCH_REQUEST
from hairpin.pagination import Page
from hairpin.window_search import WindowSearch


def search_posts(
    session: Session, *, viewer_id: UUID | None, query: PostSearchQuery
) -> Page[PostResponse]:
    filters = [Post.category == query.category] if query.category else []
    window_search = WindowSearch(
        candidates=select(Post.id).where(*filters),
        window_size=MAX_POSTS_PER_SEARCH_REQUEST,
        order_by=[Post.created_at, Post.id],
        index_name="ix_posts_category_created_at" if query.category else "ix_posts_created_at",
    )
    matches = select_visible_posts(is_guest=viewer_id is None).where(
        *filters, *map(_build_word_condition, query.text.split())
    )
    page = window_search.fetch_page(session, matches, query, {"viewer_id": viewer_id})
    return build_post_page(session, page)


def _build_word_condition(word: str) -> ColumnElement[bool]:
    return or_(
        Post.title.contains(word, autoescape=True), Post.body.contains(word, autoescape=True)
    )
