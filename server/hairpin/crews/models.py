from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hairpin.clock import get_current_time
from hairpin.database import Base, CreatedAt, PrimaryKey
from hairpin.limits.crews import (
    MAX_CREW_DESCRIPTION_LENGTH,
    MAX_CREW_NAME_LENGTH,
    MAX_MEET_POINT_LENGTH,
    MAX_SCHEDULE_NOTE_LENGTH,
    MAX_SCHEDULE_TITLE_LENGTH,
    SCHEDULE_GRACE_HOURS,
)
from hairpin.regions import Region


class CrewStyle(StrEnum):
    TOURING = "touring"
    COMMUTE = "commute"
    TRACK = "track"
    OFFROAD = "offroad"
    CASUAL = "casual"


class AttendanceStatus(StrEnum):
    GOING = "going"
    MAYBE = "maybe"
    NO = "no"


class Crew(Base):
    """Every write to a crew's members, messages or schedules holds this row's lock."""

    __tablename__ = "crews"
    __table_args__ = (
        Index(None, "created_at", "id", "name"),
        Index(None, "region", "created_at"),
        Index(None, "style", "created_at"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(String(MAX_CREW_NAME_LENGTH))
    region: Mapped[Region]
    style: Mapped[CrewStyle]
    description: Mapped[str] = mapped_column(String(MAX_CREW_DESCRIPTION_LENGTH))
    # Always a member. A foreign key would lock the new leader's user row after the crew's row.
    leader_id: Mapped[UUID]
    member_count: Mapped[int] = mapped_column(default=0)
    # Of the latest message.
    last_seq: Mapped[int] = mapped_column(default=0)
    last_sent_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class CrewMember(Base):
    __tablename__ = "crew_members"

    crew_id: Mapped[UUID] = mapped_column(
        ForeignKey("crews.id", ondelete="CASCADE"), primary_key=True
    )
    # No cascade, which would bypass member_count: call membership.leave_all_crews first.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    last_read_seq: Mapped[int]
    joined_at: Mapped[CreatedAt]


class CrewRemoval(Base):
    """Keeps a removed member from rejoining."""

    __tablename__ = "crew_removals"
    __table_args__ = (Index("ix_crew_removals_order", "crew_id", "removed_at", "user_id"),)

    crew_id: Mapped[UUID] = mapped_column(
        ForeignKey("crews.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    removed_at: Mapped[CreatedAt]


class Schedule(Base):
    __tablename__ = "schedules"
    __table_args__ = (Index(None, "crew_id", "starts_at"),)

    id: Mapped[PrimaryKey]
    crew_id: Mapped[UUID] = mapped_column(ForeignKey("crews.id", ondelete="CASCADE"))
    title: Mapped[str] = mapped_column(String(MAX_SCHEDULE_TITLE_LENGTH))
    starts_at: Mapped[datetime]
    meet_point: Mapped[str] = mapped_column(String(MAX_MEET_POINT_LENGTH))
    note: Mapped[str] = mapped_column(String(MAX_SCHEDULE_NOTE_LENGTH))
    is_cancelled: Mapped[bool] = mapped_column(default=False)

    @property
    def is_past(self) -> bool:
        return self.starts_at <= calculate_past_cutoff()


class Attendance(Base):
    __tablename__ = "attendances"
    __table_args__ = (
        # Deletes a member's answers with the membership.
        ForeignKeyConstraint(
            ["crew_id", "user_id"],
            ["crew_members.crew_id", "crew_members.user_id"],
            ondelete="CASCADE",
        ),
        Index(None, "crew_id", "user_id"),
    )

    schedule_id: Mapped[UUID] = mapped_column(
        ForeignKey("schedules.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    crew_id: Mapped[UUID]
    status: Mapped[AttendanceStatus]
    created_at: Mapped[CreatedAt]


def calculate_past_cutoff() -> datetime:
    """A schedule that starts at or before the result is past."""
    return get_current_time() - timedelta(hours=SCHEDULE_GRACE_HOURS)
