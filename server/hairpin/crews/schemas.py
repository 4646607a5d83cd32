from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from hairpin.accounts.authors import AuthorResponse
from hairpin.crews.models import AttendanceStatus, CrewStyle
from hairpin.limits import crews as limits
from hairpin.limits.requests import MAX_PAGE_SIZE
from hairpin.moderation.schemas import ModerationFields
from hairpin.pagination import PageQuery
from hairpin.regions import Region
from hairpin.schemas import ApiModel, MultilineText, SingleLineText, Timestamp

Seq = Annotated[int, Field(ge=0, lt=2**31)]


class Membership(StrEnum):
    LEADER = "leader"
    MEMBER = "member"
    REMOVED = "removed"
    NONE = "none"


class NoticeKind(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    CANCELLED = "cancelled"


class CrewFields(ApiModel):
    name: Annotated[SingleLineText, Field(min_length=1, max_length=limits.MAX_CREW_NAME_LENGTH)]
    region: Region
    style: CrewStyle
    description: Annotated[MultilineText, Field(max_length=limits.MAX_CREW_DESCRIPTION_LENGTH)]


class CreateCrewRequest(CrewFields):
    id: UUID = Field(default_factory=uuid4)


class CrewSearchQuery(PageQuery):
    q: Annotated[SingleLineText, Field(max_length=limits.MAX_CREW_SEARCH_LENGTH)] = ""
    region: Region | None = None
    style: CrewStyle | None = None


class CrewResponse(ApiModel):
    id: UUID
    name: str
    region: Region
    style: CrewStyle
    description: str
    member_count: int
    leader_id: UUID | None = Field(description="Null for a non-member.")
    membership: Membership


class TransferLeadershipRequest(ApiModel):
    user_id: UUID


class MemberResponse(ApiModel):
    crew_id: UUID
    user_id: UUID
    rider: AuthorResponse
    role: Literal["leader", "member"]
    joined_at: datetime


class MemberListResponse(ApiModel):
    items: list[MemberResponse]


class RemovalResponse(ApiModel):
    rider: AuthorResponse
    removed_at: datetime


class ScheduleFields(ApiModel):
    title: Annotated[
        SingleLineText, Field(min_length=1, max_length=limits.MAX_SCHEDULE_TITLE_LENGTH)
    ]
    starts_at: Timestamp
    meet_point: Annotated[
        SingleLineText, Field(min_length=1, max_length=limits.MAX_MEET_POINT_LENGTH)
    ]
    note: Annotated[MultilineText, Field(max_length=limits.MAX_SCHEDULE_NOTE_LENGTH)]


class CreateScheduleRequest(ScheduleFields):
    id: UUID = Field(default_factory=uuid4)


class ScheduleQuery(PageQuery):
    period: Literal["upcoming", "past"] = "upcoming"


class AttendanceRequest(ApiModel):
    status: AttendanceStatus


class AttendanceCounts(ApiModel):
    going: int = 0
    maybe: int = 0
    no: int = 0


class ScheduleResponse(ApiModel):
    id: UUID
    crew_id: UUID
    title: str
    starts_at: datetime
    meet_point: str
    note: str
    is_cancelled: bool
    is_past: bool
    counts: AttendanceCounts
    my_status: AttendanceStatus | None


class AttendeeResponse(ApiModel):
    schedule_id: UUID
    user_id: UUID
    rider: AuthorResponse
    status: AttendanceStatus


class ScheduleDetailResponse(ScheduleResponse):
    attendees: list[AttendeeResponse]


class MyCrewResponse(CrewResponse):
    unread_count: int = Field(description="At most MAX_UNREAD_COUNT.")
    next_schedule: ScheduleResponse | None


class MyCrewListResponse(ApiModel):
    items: list[MyCrewResponse]


class ScheduleNotice(ApiModel):
    """The schedule as it was after the change. The app words it in the reader's language."""

    kind: NoticeKind
    schedule_id: UUID
    title: str
    starts_at: datetime
    meet_point: str


class MessageResponse(ModerationFields):
    id: UUID
    crew_id: UUID
    seq: int
    author_id: UUID | None
    author: AuthorResponse | None
    text: str
    notice: ScheduleNotice | None
    sent_at: datetime


class MessageQuery(ApiModel):
    after_seq: Seq | None = None
    before_seq: Seq | None = None
    limit: int = Field(default=limits.MESSAGE_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class MessagePageResponse(ApiModel):
    items: list[MessageResponse] = Field(description="Oldest first.")
    has_more: bool
    last_seq: int = Field(description="Of the crew's latest message, visible or not.")


class ReadPositionRequest(ApiModel):
    seq: Seq


class JoinBoardRequest(ApiModel):
    crew_id: UUID


class SendMessageRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    crew_id: UUID
    text: Annotated[MultilineText, Field(min_length=1, max_length=limits.MAX_MESSAGE_LENGTH)]
