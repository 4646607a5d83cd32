from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hairpin.database import Base, CreatedAt


class ContentType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    LISTING = "listing"
    CREW_MESSAGE = "crew_message"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    INAPPROPRIATE = "inappropriate"
    DANGEROUS = "dangerous"
    PRIVACY = "privacy"
    FRAUD = "fraud"
    OTHER = "other"


class ModerationState(StrEnum):
    VISIBLE = "visible"
    # By reports, pending the operator's review.
    HIDDEN = "hidden"
    # By the operator.
    REMOVED = "removed"


class Report(Base):
    """A reviewed report keeps its row, so that the same riders cannot hide the content again."""

    __tablename__ = "reports"

    content_type: Mapped[ContentType] = mapped_column(primary_key=True)
    content_id: Mapped[UUID] = mapped_column(primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[ReportReason]
    is_reviewed: Mapped[bool] = mapped_column(default=False, index=True)
    created_at: Mapped[CreatedAt]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocker_id", "created_at"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreatedAt]
