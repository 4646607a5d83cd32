from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    ForeignKey,
    Index,
    String,
    UniqueConstraint,
    and_,
    false,
    select,
)
from sqlalchemy.orm import Mapped, Session, mapped_column

from hairpin.crews.broadcasts import ServerEvent, queue_crew_event
from hairpin.crews.models import CrewMember
from hairpin.limits.crews import MAX_MESSAGE_LENGTH
from hairpin.moderation.content import ModeratedContent, ViewerId
from hairpin.moderation.models import ContentType


class CrewMessage(ModeratedContent):
    """A rider's text, or a schedule notice. A notice has no author, so no block can hide it."""

    __tablename__ = "crew_messages"
    __table_args__ = (UniqueConstraint("crew_id", "seq"), Index(None, "author_id", "crew_id"))

    content_type = ContentType.CREW_MESSAGE

    crew_id: Mapped[UUID] = mapped_column(ForeignKey("crews.id", ondelete="CASCADE"))
    # 1, 2, 3... within the crew, in commit order. sent_at never decreases along it.
    seq: Mapped[int]
    text: Mapped[str] = mapped_column(String(MAX_MESSAGE_LENGTH))
    # A schemas.ScheduleNotice.
    notice: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    sent_at: Mapped[datetime]

    def get_review_text(self) -> str:
        if self.notice is None:
            return self.text
        return f"{self.notice['title']}\n{self.notice['meetPoint']}"

    @classmethod
    def build_visible_condition(cls, viewer_id: ViewerId | None) -> ColumnElement[bool]:
        if viewer_id is None:
            return false()
        membership = select(CrewMember.user_id).where(
            CrewMember.crew_id == cls.crew_id, CrewMember.user_id == viewer_id
        )
        is_member = membership.correlate_except(CrewMember).scalar_subquery().is_not(None)
        return and_(is_member, super().build_visible_condition(viewer_id))

    @classmethod
    def handle_visibility_change(cls, session: Session, condition: ColumnElement[bool]) -> None:
        for crew_id in session.scalars(select(cls.crew_id).where(condition).distinct()).all():
            queue_crew_event(session, ServerEvent.BOARD_CHANGED, crew_id=crew_id)
