"""The base of all content that riders can report, and the rule for who sees it."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, ClassVar, Self
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, ForeignKey, and_, or_, select
from sqlalchemy.orm import Mapped, QueryableAttribute, Session, mapped_column

from hairpin.accounts.models import User
from hairpin.database import Base, PrimaryKey
from hairpin.errors import NotFoundError
from hairpin.moderation.models import Block, ContentType, ModerationState, ReportReason
from hairpin.photos.links import list_photos
from hairpin.photos.models import Photo, PhotoLink
from hairpin.photos.service import revoke_photo_urls

# A bind parameter lets a frequent statement be built once.
ViewerId = UUID | BindParameter[UUID]
UserIdColumn = QueryableAttribute[Any]

CONTENT_MODELS: dict[ContentType, type["ModeratedContent"]] = {}


class ModeratedContent(Base):
    """Subclassing registers a table for reports and review under its `content_type`.

    A subclass implements `get_review_text`, indexes `author_id`, filters every read by
    `build_visible_condition`, and sets `photo_link_model` if it has photos.
    """

    __abstract__ = True

    content_type: ClassVar[ContentType]
    photo_link_model: ClassVar[type[PhotoLink] | None] = None

    id: Mapped[PrimaryKey] = mapped_column(sort_order=-2)
    # Null once the author's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), sort_order=-1
    )
    moderation_state: Mapped[ModerationState] = mapped_column(default=ModerationState.VISIBLE)
    # The most frequent reason of the reports; null while the state is VISIBLE.
    moderation_reason: Mapped[ReportReason | None]
    deleted_at: Mapped[datetime | None]

    def __init_subclass__(cls, **options: Any) -> None:
        super().__init_subclass__(**options)
        CONTENT_MODELS[cls.content_type] = cls

    def get_review_text(self) -> str:
        """Return all of the author's text, for the operator."""
        raise NotImplementedError

    def list_review_photos(self, session: Session) -> Sequence[Photo]:
        link_model = self.photo_link_model
        return list_photos(session, link_model, parent_id=self.id) if link_model else []

    @classmethod
    def revoke_photo_urls(cls, session: Session, condition: ColumnElement[bool]) -> None:
        """Invalidate the issued URLs of the photos of the rows that match `condition`."""
        if link_model := cls.photo_link_model:
            photo_ids = select(link_model.photo_id).join(cls).where(condition).distinct()
            revoke_photo_urls(session, photo_ids=session.scalars(photo_ids))

    @classmethod
    def handle_visibility_change(cls, session: Session, condition: ColumnElement[bool]) -> None:
        """Called after moderation hid or restored the rows that match `condition`."""

    @classmethod
    def build_public_condition(cls) -> ColumnElement[bool]:
        """Not deleted, hidden or removed, and not by a suspended rider."""
        # Scalar subqueries, here and for blocks, stay primary key lookups per row. MySQL may turn
        # NOT EXISTS into an antijoin that reads the whole inner table.
        suspended_at = (
            select(User.suspended_at).where(User.id == cls.author_id).correlate_except(User)
        )
        return and_(
            cls.deleted_at.is_(None),
            cls.moderation_state == ModerationState.VISIBLE,
            suspended_at.scalar_subquery().is_(None),
        )

    @classmethod
    def build_visible_condition(cls, viewer_id: ViewerId | None) -> ColumnElement[bool]:
        """Public and not by a rider whom the viewer blocked, or the viewer's own. None is a guest.

        A subclass with a narrower audience, such as a crew, extends this condition.
        """
        if viewer_id is None:
            return cls.build_public_condition()
        return or_(
            and_(cls.author_id == viewer_id, cls.deleted_at.is_(None)),
            and_(cls.build_public_condition(), build_unblocked_condition(viewer_id, cls.author_id)),
        )

    @classmethod
    def lock_visible(cls, session: Session, *, viewer_id: UUID, content_id: UUID) -> Self:
        statement = select(cls).where(cls.id == content_id, cls.build_visible_condition(viewer_id))
        content = session.scalar(
            statement.with_for_update().execution_options(populate_existing=True)
        )
        if content is None:
            raise NotFoundError(f"The {cls.content_type} {content_id} does not exist.")
        return content


def build_unblocked_condition(viewer_id: ViewerId, user_id: UserIdColumn) -> ColumnElement[bool]:
    """True for the rows whose `user_id` column is not a rider whom the viewer blocked."""
    block = select(Block.blocked_id).where(
        Block.blocker_id == viewer_id, Block.blocked_id == user_id
    )
    return block.correlate_except(Block).scalar_subquery().is_(None)
