from collections import Counter
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.orm import Session

from hairpin.accounts.locking import lock_user
from hairpin.limits.moderation import REPORTS_TO_HIDE_CONTENT
from hairpin.moderation.content import CONTENT_MODELS, ModeratedContent
from hairpin.moderation.errors import ContentModeratedError, OwnContentReportError
from hairpin.moderation.models import ModerationState, Report, ReportReason
from hairpin.moderation.schemas import CreateReportRequest


def create_report(session: Session, *, reporter_id: UUID, request: CreateReportRequest) -> None:
    """A rider's first report of the content counts; a repeated one changes nothing."""
    lock_user(session, user_id=reporter_id)
    if session.get(Report, (request.content_type, request.content_id, reporter_id)) is not None:
        return
    content = CONTENT_MODELS[request.content_type].lock_visible(
        session, viewer_id=reporter_id, content_id=request.content_id
    )
    if content.author_id == reporter_id:
        raise OwnContentReportError
    session.add(Report(reporter_id=reporter_id, **request.model_dump(by_alias=False)))

    report_counts = count_open_reports(session, content)
    if report_counts.total() >= REPORTS_TO_HIDE_CONTENT:
        [(reason, _)] = report_counts.most_common(1)
        set_moderation_state(session, content, state=ModerationState.HIDDEN, reason=reason)


def withdraw_open_reports(session: Session, *, reporter_id: UUID) -> None:
    """For account deletion. Restores hidden content that has no other open report.

    Such content would be absent from the review queue, and so stay hidden indefinitely.
    """
    reports = session.execute(
        select(Report.content_type, Report.content_id, Report.reporter_id)
        .where(Report.reporter_id == reporter_id, ~Report.is_reviewed)
        # One lock order, in which comments precede posts.
        .order_by(Report.content_type, Report.content_id)
    )
    for report in reports.all():
        model = CONTENT_MODELS[report.content_type]
        content = session.get(model, report.content_id, with_for_update=True)
        session.execute(delete(Report).filter_by(**report._asdict()))
        if content is None or content.moderation_state is not ModerationState.HIDDEN:
            continue
        if not count_open_reports(session, content):
            set_moderation_state(session, content, state=ModerationState.VISIBLE, reason=None)


def count_open_reports(session: Session, content: ModeratedContent) -> Counter[ReportReason]:
    return Counter(session.scalars(select(Report.reason).where(build_open_condition(content))))


def build_open_condition(content: ModeratedContent) -> ColumnElement[bool]:
    """Matches the content's reports that the operator has not reviewed."""
    return and_(
        Report.content_type == content.content_type,
        Report.content_id == content.id,
        ~Report.is_reviewed,
    )


def set_moderation_state(
    session: Session,
    content: ModeratedContent,
    *,
    state: ModerationState,
    reason: ReportReason | None,
) -> None:
    """`content` must be locked."""
    content.moderation_state = state
    content.moderation_reason = reason
    session.flush()
    model = type(content)
    model.handle_visibility_change(session, model.id == content.id)
    if state is not ModerationState.VISIBLE:
        model.revoke_photo_urls(session, model.id == content.id)


def require_unmoderated(content: ModeratedContent) -> None:
    """Call it before an author's edit."""
    if content.moderation_state is not ModerationState.VISIBLE:
        raise ContentModeratedError
