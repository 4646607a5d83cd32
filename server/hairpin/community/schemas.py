from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hairpin.accounts.authors import AuthorResponse
from hairpin.community.models import PostCategory, ReactionType
from hairpin.limits.community import (
    MAX_COMMENT_LENGTH,
    MAX_POST_BODY_LENGTH,
    MAX_POST_PHOTOS,
    MAX_POST_SEARCH_LENGTH,
    MAX_POST_TITLE_LENGTH,
)
from hairpin.moderation.schemas import ModerationFields
from hairpin.pagination import PageQuery
from hairpin.photos.schemas import PhotoResponse
from hairpin.schemas import ApiModel, MultilineText, SingleLineText
from hairpin.sharing.schemas import PostRideResponse


class UpdatePostRequest(ApiModel):
    category: PostCategory
    title: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_POST_TITLE_LENGTH)]
    body: Annotated[MultilineText, Field(max_length=MAX_POST_BODY_LENGTH)]
    photo_ids: list[UUID] = Field(max_length=MAX_POST_PHOTOS)


class CreatePostRequest(UpdatePostRequest):
    id: UUID
    ride_id: UUID | None = None
    show_route: bool = False


class PostListQuery(PageQuery):
    category: PostCategory | None = None
    author_id: UUID | None = None


class PostSearchQuery(PageQuery):
    text: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_POST_SEARCH_LENGTH)]
    category: PostCategory | None = None


class ReactionCounts(ApiModel):
    """Keyed by ReactionType."""

    like: int
    ride_on: int = Field(alias="ride_on")
    helpful: int


class PostResponse(ModerationFields):
    id: UUID
    author_id: UUID | None
    author: AuthorResponse | None
    category: PostCategory
    title: str
    body: str
    photo_ids: list[UUID]
    photos: list[PhotoResponse]
    show_route: bool
    ride: PostRideResponse | None
    reaction_counts: ReactionCounts
    my_reactions: list[ReactionType]
    is_saved: bool
    comment_count: int = Field(description="The public comments that the viewer has not blocked.")
    created_at: datetime
    edited_at: datetime | None


class CreateCommentRequest(ApiModel):
    id: UUID
    body: Annotated[MultilineText, Field(min_length=1, max_length=MAX_COMMENT_LENGTH)]


class CommentResponse(ModerationFields):
    id: UUID
    post_id: UUID
    author_id: UUID | None
    author: AuthorResponse | None
    body: str
    created_at: datetime
