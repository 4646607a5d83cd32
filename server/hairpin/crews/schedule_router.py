from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from hairpin.accounts.dependencies import CurrentUser
from hairpin.crews import schedules
from hairpin.crews.schemas import (
    AttendanceRequest,
    CreateScheduleRequest,
    ScheduleDetailResponse,
    ScheduleFields,
    ScheduleQuery,
    ScheduleResponse,
)
from hairpin.database import SessionDep
from hairpin.limits.crews import ATTENDANCE_RATE, SCHEDULE_CHANGE_RATE
from hairpin.pagination import Page
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import RateLimiterDep

router = APIRouter(tags=["crews"])


@router.get("/crews/{id}/schedules")
def list_schedules(
    crew_id: PathId,
    user: CurrentUser,
    session: SessionDep,
    query: Annotated[ScheduleQuery, Query()],
) -> Page[ScheduleResponse]:
    """Nearest to the present first, including cancelled schedules."""
    return schedules.list_schedules(session, crew_id=crew_id, viewer_id=user.id, query=query)


@router.post("/crews/{id}/schedules", status_code=HTTPStatus.CREATED)
def create_schedule(
    crew_id: PathId,
    body: CreateScheduleRequest,
    user: CurrentUser,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> ScheduleDetailResponse:
    """Idempotent on `id`. Posts a notice to the board."""
    rate_limiter.consume(SCHEDULE_CHANGE_RATE, user.id)
    schedule = schedules.create_schedule(session, crew_id=crew_id, leader_id=user.id, request=body)
    return schedules.build_detail_response(session, schedule, viewer_id=user.id)


@router.get("/schedules/{id}")
def get_schedule(
    schedule_id: PathId, user: CurrentUser, session: SessionDep
) -> ScheduleDetailResponse:
    schedule = schedules.get_schedule(session, schedule_id=schedule_id, viewer_id=user.id)
    return schedules.build_detail_response(session, schedule, viewer_id=user.id)


@router.put("/schedules/{id}")
def update_schedule(
    schedule_id: PathId,
    body: ScheduleFields,
    user: CurrentUser,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> ScheduleDetailResponse:
    """Posts a notice to the board if anything changed."""
    rate_limiter.consume(SCHEDULE_CHANGE_RATE, user.id)
    schedule = schedules.update_schedule(
        session, schedule_id=schedule_id, leader_id=user.id, fields=body
    )
    return schedules.build_detail_response(session, schedule, viewer_id=user.id)


@router.post("/schedules/{id}/cancel")
def cancel_schedule(
    schedule_id: PathId, user: CurrentUser, session: SessionDep
) -> ScheduleDetailResponse:
    """Idempotent. Posts a notice to the board."""
    schedule = schedules.cancel_schedule(session, schedule_id=schedule_id, leader_id=user.id)
    return schedules.build_detail_response(session, schedule, viewer_id=user.id)


@router.put("/schedules/{id}/attendance")
def set_attendance(
    schedule_id: PathId,
    body: AttendanceRequest,
    user: CurrentUser,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> ScheduleDetailResponse:
    rate_limiter.consume(ATTENDANCE_RATE, user.id)
    schedule = schedules.set_attendance(
        session, schedule_id=schedule_id, user_id=user.id, status=body.status
    )
    return schedules.build_detail_response(session, schedule, viewer_id=user.id)
