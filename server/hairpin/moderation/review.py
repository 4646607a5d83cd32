"""The operator's decisions on reported content."""

from uuid import UUID

from sqlalchemy import func, select, union_all, update
from sqlalchemy.orm import Session

from hairpin.accounts.authors import load_authors
from hairpin.errors import NotFoundError
from hairpin.moderation.content import CONTENT_MODELS
from hairpin.moderation.models import ContentType, ModerationState, Report, ReportReason
from hairpin.moderation.reports import (
    build_open_condition,
    count_open_reports,
    set_moderation_state,
)
from hairpin.moderation.schemas import ReportedContentResponse
from hairpin.pagination import Page, PageQuery, fetch_row_page
from hairpin.photos.schemas import PhotoResponse


def list_reported_content(session: Session, *, query: PageQuery) -> Page[ReportedContentResponse]:
    """Existing content with unreviewed reports, longest waiting first."""
    first_reported_at = func.min(Report.created_at).label("first_reported_at")
    queue = union_all(
        *(
            select(Report.content_type, Report.content_id, first_reported_at)
            .join(model, model.id == Report.content_id)
            .where(Report.content_type == content_type, ~Report.is_reviewed)
            .where(model.deleted_at.is_(None))
            .group_by(Report.content_type, Report.content_id)
            for content_type, model in CONTENT_MODELS.items()
        )
    ).subquery()
    order_by = [queue.c.first_reported_at, queue.c.content_id]
    page = fetch_row_page(session, select(queue), order_by=order_by, query=query, descending=False)
    entries = [
        (row, content)
        for row in page.items
        # The deletion of an account or a crew may have erased it between the two queries.
        if (content := session.get(CONTENT_MODELS[row.content_type], row.content_id))
    ]
    authors = load_authors(session, user_ids=(content.author_id for _, content in entries))
    items = [
        ReportedContentResponse(
            content_type=content.content_type,
            content_id=content.id,
            author=authors.get(content.author_id),
            text=content.get_review_text(),
            photos=list(map(PhotoResponse.model_validate, content.list_review_photos(session))),
            moderation_state=content.moderation_state,
            moderation_reason=content.moderation_reason,
            report_counts=count_open_reports(session, content),
            first_reported_at=row.first_reported_at,
        )
        for row, content in entries
    ]
    return Page(items=items, next_cursor=page.next_cursor)


def review_content(
    session: Session,
    *,
    content_type: ContentType,
    content_id: UUID,
    state: ModerationState,
    reason: ReportReason | None,
) -> None:
    """Set the content's state and close its reports, which then no longer count."""
    content = session.get(CONTENT_MODELS[content_type], content_id, with_for_update=True)
    if content is None or content.deleted_at is not None:
        raise NotFoundError(f"The {content_type} {content_id} does not exist.")
    session.execute(update(Report).where(build_open_condition(content)).values(is_reviewed=True))
    set_moderation_state(session, content, state=state, reason=reason)
