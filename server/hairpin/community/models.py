from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ForeignKey,
    Index,
    String,
    Text,
    UniqueConstraint,
    func,
    select,
    update,
)
from sqlalchemy.orm import Mapped, Session, mapped_column

from hairpin.database import Base, CreatedAt, PrimaryKey
from hairpin.limits.community import MAX_COMMENT_LENGTH, MAX_POST_TITLE_LENGTH
from hairpin.moderation.content import ModeratedContent, ViewerId
from hairpin.moderation.models import ContentType
from hairpin.photos.models import PhotoLink


class PostCategory(StrEnum):
    RIDE = "ride"
    ADVICE = "advice"
    TESTRIDE = "testride"
    MAINTENANCE = "maintenance"


class ReactionType(StrEnum):
    LIKE = "like"
    RIDE_ON = "ride_on"
    HELPFUL = "helpful"


class PostPhoto(PhotoLink):
    __tablename__ = "post_photos"

    parent_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )


class Post(ModeratedContent):
    """A deleted post keeps an emptied row, so that a late retry cannot create it again."""

    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at"),
        Index(None, "category", "created_at"),
        Index(None, "author_id", "created_at"),
    )
    content_type = ContentType.POST
    photo_link_model = PostPhoto

    category: Mapped[PostCategory]
    title: Mapped[str] = mapped_column(String(MAX_POST_TITLE_LENGTH))
    body: Mapped[str] = mapped_column(Text)
    like_count: Mapped[int] = mapped_column(default=0)
    ride_on_count: Mapped[int] = mapped_column(default=0)
    helpful_count: Mapped[int] = mapped_column(default=0)
    # The comments that a guest sees.
    comment_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]

    def get_review_text(self) -> str:
        return f"{self.title}\n\n{self.body}"


REACTION_COUNT_COLUMNS = {
    ReactionType.LIKE: Post.like_count,
    ReactionType.RIDE_ON: Post.ride_on_count,
    ReactionType.HELPFUL: Post.helpful_count,
}


class Comment(ModeratedContent):
    """A deleted comment keeps an emptied row, as a post does."""

    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at"), Index(None, "author_id", "post_id"))
    content_type = ContentType.COMMENT

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    body: Mapped[str] = mapped_column(String(MAX_COMMENT_LENGTH))
    created_at: Mapped[CreatedAt]

    def get_review_text(self) -> str:
        return self.body

    @classmethod
    def build_visible_condition(cls, viewer_id: ViewerId | None) -> ColumnElement[bool]:
        visible_post = select(Post.id).where(
            Post.id == cls.post_id, Post.build_visible_condition(viewer_id)
        )
        is_post_visible = visible_post.scalar_subquery().is_not(None)
        return super().build_visible_condition(viewer_id) & is_post_visible

    @classmethod
    def handle_visibility_change(cls, session: Session, condition: ColumnElement[bool]) -> None:
        post_ids = select(cls.post_id).where(condition).distinct().order_by(cls.post_id)
        for post_id in session.scalars(post_ids).all():
            update_comment_count(session, post_id=post_id)


def update_comment_count(session: Session, *, post_id: UUID) -> None:
    """Counts under the post's lock, so the last of several transactions sees all their changes."""
    session.execute(select(Post.id).where(Post.id == post_id).with_for_update())
    comment_count = session.scalar(
        select(func.count()).where(Comment.post_id == post_id, Comment.build_public_condition())
    )
    session.execute(update(Post).where(Post.id == post_id).values(comment_count=comment_count))


class Reaction(Base):
    """A rider can give a post each type once."""

    __tablename__ = "reactions"
    __table_args__ = (UniqueConstraint("post_id", "user_id", "type"),)

    id: Mapped[PrimaryKey]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    # Null once the account is deleted, which leaves the post's counts equal to its rows.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[ReactionType]


class SavedPost(Base):
    __tablename__ = "saved_posts"
    __table_args__ = (Index("ix_saved_posts_user_id_saved_at", "user_id", "saved_at", "post_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    saved_at: Mapped[CreatedAt]
