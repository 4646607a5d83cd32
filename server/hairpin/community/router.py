from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query
from sqlalchemy.orm import Session

from hairpin.accounts.dependencies import CurrentUser, OptionalClaims, OptionalUserId
from hairpin.accounts.sessions import authenticate_viewer
from hairpin.community import comments, feed, marks, posts, search
from hairpin.community.models import ReactionType
from hairpin.community.schemas import (
    CommentResponse,
    CreateCommentRequest,
    CreatePostRequest,
    PostListQuery,
    PostResponse,
    PostSearchQuery,
    UpdatePostRequest,
)
from hairpin.database import DatabaseDep, SessionDep
from hairpin.limits.community import (
    COMMENT_WRITE_RATE,
    POST_MARK_RATE,
    POST_SEARCH_RATE,
    POST_WRITE_RATE,
)
from hairpin.pagination import Page, PageQuery
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import ClientAddress, RateLimiterDep

router = APIRouter(tags=["community"])


def limit_mark_rate(user: CurrentUser, rate_limiter: RateLimiterDep) -> None:
    rate_limiter.consume(POST_MARK_RATE, user.id)


PathReactionType = Annotated[ReactionType, Path(alias="type")]
mark_router = APIRouter(prefix="/posts/{id}", dependencies=[Depends(limit_mark_rate)])


@router.get("/posts")
async def list_posts(
    claims: OptionalClaims, database: DatabaseDep, query: Annotated[PostListQuery, Query()]
) -> Page[PostResponse]:
    """Newest first. With `authorId`, one rider's posts."""

    # The most frequent request enters a worker thread once; with SessionDep it would four times.
    def read_page(session: Session) -> Page[PostResponse]:
        viewer_id = authenticate_viewer(session, claims=claims)
        return feed.list_posts(session, viewer_id=viewer_id, query=query)

    return await database.run_transaction(read_page)


@router.get("/posts/search")
def search_posts(
    viewer_id: OptionalUserId,
    session: SessionDep,
    query: Annotated[PostSearchQuery, Query()],
    rate_limiter: RateLimiterDep,
    client_address: ClientAddress,
) -> Page[PostResponse]:
    """Posts that contain every word, newest first. An empty page can have a `nextCursor`."""
    rate_limiter.consume_for_address(POST_SEARCH_RATE, client_address)
    return search.search_posts(session, viewer_id=viewer_id, query=query)


@router.get("/posts/saved")
def list_saved_posts(
    user: CurrentUser, session: SessionDep, query: Annotated[PageQuery, Query()]
) -> Page[PostResponse]:
    """Most recently saved first."""
    return feed.list_saved_posts(session, user_id=user.id, query=query)


@router.get("/posts/{id}")
def get_post(post_id: PathId, viewer_id: OptionalUserId, session: SessionDep) -> PostResponse:
    return feed.get_post(session, viewer_id=viewer_id, post_id=post_id)


@router.post("/posts", status_code=HTTPStatus.CREATED)
def create_post(
    body: CreatePostRequest, user: CurrentUser, session: SessionDep, rate_limiter: RateLimiterDep
) -> PostResponse:
    """A repeated `id` updates that post instead of creating a second one."""
    rate_limiter.consume(POST_WRITE_RATE, user.id)
    post = posts.create_post(session, author_id=user.id, request=body)
    return feed.get_post(session, viewer_id=user.id, post_id=post.id)


@router.put("/posts/{id}")
def update_post(
    post_id: PathId,
    body: UpdatePostRequest,
    user: CurrentUser,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> PostResponse:
    rate_limiter.consume(POST_WRITE_RATE, user.id)
    posts.update_post(session, author_id=user.id, post_id=post_id, request=body)
    return feed.get_post(session, viewer_id=user.id, post_id=post_id)


@router.delete("/posts/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_post(post_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    posts.delete_post(session, author_id=user.id, post_id=post_id)


@router.get("/posts/{id}/comments")
def list_comments(
    post_id: PathId,
    viewer_id: OptionalUserId,
    session: SessionDep,
    query: Annotated[PageQuery, Query()],
) -> Page[CommentResponse]:
    """Newest first."""
    return comments.list_comments(session, viewer_id=viewer_id, post_id=post_id, query=query)


@router.post("/posts/{id}/comments", status_code=HTTPStatus.CREATED)
def create_comment(
    post_id: PathId,
    body: CreateCommentRequest,
    user: CurrentUser,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> CommentResponse:
    """Idempotent on `id`."""
    rate_limiter.consume(COMMENT_WRITE_RATE, user.id)
    return comments.create_comment(session, author_id=user.id, post_id=post_id, request=body)


@router.delete("/comments/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_comment(comment_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    comments.delete_comment(session, author_id=user.id, comment_id=comment_id)


@mark_router.put("/reactions/{type}", status_code=HTTPStatus.NO_CONTENT)
def add_reaction(
    post_id: PathId, reaction_type: PathReactionType, user: CurrentUser, session: SessionDep
) -> None:
    marks.set_reaction(
        session, user_id=user.id, post_id=post_id, reaction_type=reaction_type, is_set=True
    )


@mark_router.delete("/reactions/{type}", status_code=HTTPStatus.NO_CONTENT)
def remove_reaction(
    post_id: PathId, reaction_type: PathReactionType, user: CurrentUser, session: SessionDep
) -> None:
    marks.set_reaction(
        session, user_id=user.id, post_id=post_id, reaction_type=reaction_type, is_set=False
    )


@mark_router.put("/save", status_code=HTTPStatus.NO_CONTENT)
def save_post(post_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    marks.save_post(session, user_id=user.id, post_id=post_id)


@mark_router.delete("/save", status_code=HTTPStatus.NO_CONTENT)
def unsave_post(post_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    marks.unsave_post(session, user_id=user.id, post_id=post_id)


router.include_router(mark_router)
