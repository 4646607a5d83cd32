from datetime import datetime
from uuid import UUID

from pydantic import Field

from hairpin.accounts.authors import AuthorResponse
from hairpin.moderation.models import ContentType, ModerationState, ReportReason
from hairpin.photos.schemas import PhotoResponse
from hairpin.schemas import ApiModel


class ModerationFields(ApiModel):
    """The base of a response that carries reportable content."""

    moderation_state: ModerationState = Field(
        description="Only the author receives content that is not visible."
    )
    moderation_reason: ReportReason | None


class CreateReportRequest(ApiModel):
    content_type: ContentType
    content_id: UUID
    reason: ReportReason


class BlockResponse(ApiModel):
    rider: AuthorResponse
    created_at: datetime


class ReportedContentResponse(ModerationFields):
    content_type: ContentType
    content_id: UUID
    author: AuthorResponse | None
    text: str
    photos: list[PhotoResponse]
    report_counts: dict[ReportReason, int]
    first_reported_at: datetime


class RemoveContentRequest(ApiModel):
    reason: ReportReason = Field(description="Shown to the author.")
