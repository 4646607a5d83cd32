from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hairpin.accounts.authors import load_authors
from hairpin.clock import get_current_time
from hairpin.crews import access, messages
from hairpin.crews.broadcasts import ServerEvent, queue_crew_event
from hairpin.crews.errors import ScheduleClosedError, StartInPastError
from hairpin.crews.models import (
    Attendance,
    AttendanceStatus,
    Crew,
    CrewMember,
    Schedule,
    calculate_past_cutoff,
)
from hairpin.crews.schemas import (
    AttendanceCounts,
    AttendeeResponse,
    CreateScheduleRequest,
    NoticeKind,
    ScheduleDetailResponse,
    ScheduleFields,
    ScheduleNotice,
    ScheduleQuery,
    ScheduleResponse,
)
from hairpin.errors import NotFoundError
from hairpin.pagination import Page, fetch_page


def create_schedule(
    session: Session, *, crew_id: UUID, leader_id: UUID, request: CreateScheduleRequest
) -> Schedule:
    crew = access.lock_led_crew(session, crew_id=crew_id, user_id=leader_id)
    stored = session.get(Schedule, request.id)
    if stored is not None:
        # A retry after a lost response, possibly with edited fields.
        return update_schedule(session, schedule_id=stored.id, leader_id=leader_id, fields=request)
    _require_future(request.starts_at)
    schedule = Schedule(crew_id=crew_id, **dict(request))
    session.add(schedule)
    _announce_change(session, crew, schedule, NoticeKind.CREATED)
    return schedule


def update_schedule(
    session: Session, *, schedule_id: UUID, leader_id: UUID, fields: ScheduleFields
) -> Schedule:
    crew, schedule = _lock_schedule(session, schedule_id=schedule_id)
    access.require_leader(crew, user_id=leader_id)
    _require_open(schedule)
    if fields.starts_at != schedule.starts_at:
        _require_future(fields.starts_at)
    for name in ScheduleFields.model_fields:
        setattr(schedule, name, getattr(fields, name))
    if session.is_modified(schedule):
        _announce_change(session, crew, schedule, NoticeKind.UPDATED)
    return schedule


def cancel_schedule(session: Session, *, schedule_id: UUID, leader_id: UUID) -> Schedule:
    crew, schedule = _lock_schedule(session, schedule_id=schedule_id)
    access.require_leader(crew, user_id=leader_id)
    if not schedule.is_cancelled:
        _require_open(schedule)
        schedule.is_cancelled = True
        _announce_change(session, crew, schedule, NoticeKind.CANCELLED)
    return schedule


def set_attendance(
    session: Session, *, schedule_id: UUID, user_id: UUID, status: AttendanceStatus
) -> Schedule:
    crew, schedule = _lock_schedule(session, schedule_id=schedule_id)
    access.require_member(session, crew, user_id=user_id)
    _require_open(schedule)
    session.merge(
        Attendance(schedule_id=schedule_id, user_id=user_id, crew_id=crew.id, status=status)
    )
    queue_crew_event(session, ServerEvent.CREW_CHANGED, crew_id=crew.id)
    return schedule


def get_schedule(session: Session, *, schedule_id: UUID, viewer_id: UUID) -> Schedule:
    schedule = _load_schedule(session, schedule_id=schedule_id)
    access.get_joined_crew(session, crew_id=schedule.crew_id, user_id=viewer_id)
    return schedule


def list_schedules(
    session: Session, *, crew_id: UUID, viewer_id: UUID, query: ScheduleQuery
) -> Page[ScheduleResponse]:
    access.get_joined_crew(session, crew_id=crew_id, user_id=viewer_id)
    is_past = Schedule.starts_at <= calculate_past_cutoff()
    lists_past = query.period == "past"
    page = fetch_page(
        session,
        select(Schedule).where(Schedule.crew_id == crew_id, is_past if lists_past else ~is_past),
        order_by=[Schedule.starts_at, Schedule.id],
        query=query,
        descending=lists_past,
        index_name="ix_schedules_crew_id_starts_at",
    )
    items = _build_responses(session, page.items, viewer_id=viewer_id)
    return Page(items=items, next_cursor=page.next_cursor)


def find_next_schedules(session: Session, *, user_id: UUID) -> dict[UUID, ScheduleResponse]:
    """Return the next schedule that is not cancelled of each of the user's crews, by crew id."""
    next_id = (
        select(Schedule.id)
        .where(Schedule.crew_id == CrewMember.crew_id, ~Schedule.is_cancelled)
        .where(Schedule.starts_at > calculate_past_cutoff())
        .order_by(Schedule.starts_at, Schedule.id)
        .limit(1)
        .scalar_subquery()
    )
    ids = session.scalars(select(next_id).where(CrewMember.user_id == user_id)).all()
    schedules = session.scalars(select(Schedule).where(Schedule.id.in_(set(ids) - {None}))).all()
    return {item.crew_id: item for item in _build_responses(session, schedules, viewer_id=user_id)}


def build_detail_response(
    session: Session, schedule: Schedule, *, viewer_id: UUID
) -> ScheduleDetailResponse:
    [response] = _build_responses(session, [schedule], viewer_id=viewer_id)
    answers = session.execute(
        select(Attendance.user_id, Attendance.status)
        .where(Attendance.schedule_id == schedule.id)
        .order_by(Attendance.created_at)
    ).all()
    riders = load_authors(session, user_ids=(answer.user_id for answer in answers))
    attendees = [
        AttendeeResponse(
            schedule_id=schedule.id, user_id=user_id, rider=riders[user_id], status=status
        )
        for user_id, status in answers
        # The account may have been deleted between the two queries.
        if user_id in riders
    ]
    return ScheduleDetailResponse(**dict(response), attendees=attendees)


def _build_responses(
    session: Session, schedules: Sequence[Schedule], *, viewer_id: UUID
) -> list[ScheduleResponse]:
    counts: defaultdict[UUID, dict[str, int]] = defaultdict(dict)
    own_statuses: dict[UUID, AttendanceStatus] = {}
    rows = session.execute(
        select(
            Attendance.schedule_id,
            Attendance.status,
            func.count(),
            func.max(Attendance.user_id == viewer_id),
        )
        .where(Attendance.schedule_id.in_([schedule.id for schedule in schedules]))
        .group_by(Attendance.schedule_id, Attendance.status)
    )
    for schedule_id, status, answer_count, includes_viewer in rows:
        counts[schedule_id][status.value] = answer_count
        if includes_viewer:
            own_statuses[schedule_id] = status
    return [
        ScheduleResponse(
            id=schedule.id,
            crew_id=schedule.crew_id,
            title=schedule.title,
            starts_at=schedule.starts_at,
            meet_point=schedule.meet_point,
            note=schedule.note,
            is_cancelled=schedule.is_cancelled,
            is_past=schedule.is_past,
            counts=AttendanceCounts(**counts[schedule.id]),
            my_status=own_statuses.get(schedule.id),
        )
        for schedule in schedules
    ]


def _load_schedule(session: Session, *, schedule_id: UUID) -> Schedule:
    schedule = session.get(Schedule, schedule_id, populate_existing=True)
    if schedule is None:
        raise NotFoundError(f"Schedule {schedule_id} does not exist.")
    return schedule


def _lock_schedule(session: Session, *, schedule_id: UUID) -> tuple[Crew, Schedule]:
    crew_id = _load_schedule(session, schedule_id=schedule_id).crew_id
    crew = access.get_crew(session, crew_id=crew_id, for_update=True)
    # Read again, because the previous holder of the lock may have changed it.
    return crew, _load_schedule(session, schedule_id=schedule_id)


def _require_open(schedule: Schedule) -> None:
    if schedule.is_cancelled or schedule.is_past:
        raise ScheduleClosedError


def _require_future(starts_at: datetime) -> None:
    if starts_at <= get_current_time():
        raise StartInPastError


def _announce_change(session: Session, crew: Crew, schedule: Schedule, kind: NoticeKind) -> None:
    notice = ScheduleNotice(
        kind=kind,
        schedule_id=schedule.id,
        title=schedule.title,
        starts_at=schedule.starts_at,
        meet_point=schedule.meet_point,
    )
    messages.post_notice(session, crew, notice)
    queue_crew_event(session, ServerEvent.CREW_CHANGED, crew_id=crew.id)
