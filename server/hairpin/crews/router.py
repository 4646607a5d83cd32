from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from hairpin.accounts.dependencies import CurrentUser
from hairpin.crews import access, membership, messages, service
from hairpin.crews.schemas import (
    CreateCrewRequest,
    CrewFields,
    CrewResponse,
    CrewSearchQuery,
    MemberListResponse,
    MessagePageResponse,
    MessageQuery,
    MyCrewListResponse,
    ReadPositionRequest,
    RemovalResponse,
    TransferLeadershipRequest,
)
from hairpin.database import SessionDep
from hairpin.limits.crews import CREW_CREATION_RATE, CREW_JOIN_RATE
from hairpin.pagination import Page, PageQuery
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import RateLimiterDep

router = APIRouter(tags=["crews"])

PathUserId = Annotated[UUID, Path(alias="userId")]


@router.get("/crews")
def search_crews(
    user: CurrentUser, session: SessionDep, query: Annotated[CrewSearchQuery, Query()]
) -> Page[CrewResponse]:
    """Newest first. `q` matches the name, ignoring case and spaces."""
    return service.search_crews(session, viewer_id=user.id, query=query)


@router.get("/me/crews")
def list_my_crews(user: CurrentUser, session: SessionDep) -> MyCrewListResponse:
    """Most recently active first."""
    return MyCrewListResponse(items=service.list_my_crews(session, user_id=user.id))


@router.post("/crews", status_code=HTTPStatus.CREATED)
def create_crew(
    body: CreateCrewRequest, user: CurrentUser, session: SessionDep, rate_limiter: RateLimiterDep
) -> CrewResponse:
    """Idempotent on `id`."""
    rate_limiter.consume(CREW_CREATION_RATE, user.id)
    crew = service.create_crew(session, leader_id=user.id, request=body)
    return service.build_crew_responses(session, [crew], viewer_id=user.id)[0]


@router.get("/crews/{id}")
def get_crew(crew_id: PathId, user: CurrentUser, session: SessionDep) -> CrewResponse:
    crew = access.get_crew(session, crew_id=crew_id)
    return service.build_crew_responses(session, [crew], viewer_id=user.id)[0]


@router.put("/crews/{id}")
def update_crew(
    crew_id: PathId, body: CrewFields, user: CurrentUser, session: SessionDep
) -> CrewResponse:
    crew = service.update_crew(session, crew_id=crew_id, leader_id=user.id, fields=body)
    return service.build_crew_responses(session, [crew], viewer_id=user.id)[0]


@router.delete("/crews/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_crew(crew_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    service.delete_crew(session, crew_id=crew_id, leader_id=user.id)


@router.put("/crews/{id}/membership")
def join_crew(
    crew_id: PathId, user: CurrentUser, session: SessionDep, rate_limiter: RateLimiterDep
) -> CrewResponse:
    rate_limiter.consume(CREW_JOIN_RATE, user.id)
    crew = membership.join_crew(session, crew_id=crew_id, user_id=user.id)
    return service.build_crew_responses(session, [crew], viewer_id=user.id)[0]


@router.delete("/crews/{id}/membership", status_code=HTTPStatus.NO_CONTENT)
def leave_crew(crew_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    membership.leave_crew(session, crew_id=crew_id, user_id=user.id)


@router.get("/crews/{id}/members")
def list_crew_members(
    crew_id: PathId, user: CurrentUser, session: SessionDep
) -> MemberListResponse:
    """The leader, then the longest-standing members."""
    members = membership.list_members(session, crew_id=crew_id, viewer_id=user.id)
    return MemberListResponse(items=members)


@router.put("/crews/{id}/leader")
def transfer_crew_leadership(
    crew_id: PathId, body: TransferLeadershipRequest, user: CurrentUser, session: SessionDep
) -> CrewResponse:
    crew = membership.transfer_leadership(
        session, crew_id=crew_id, leader_id=user.id, user_id=body.user_id
    )
    return service.build_crew_responses(session, [crew], viewer_id=user.id)[0]


@router.get("/crews/{id}/removals")
def list_crew_removals(
    crew_id: PathId, user: CurrentUser, session: SessionDep, query: Annotated[PageQuery, Query()]
) -> Page[RemovalResponse]:
    return membership.list_removals(session, crew_id=crew_id, leader_id=user.id, query=query)


@router.put("/crews/{id}/removals/{userId}", status_code=HTTPStatus.NO_CONTENT)
def remove_crew_member(
    crew_id: PathId, member_id: PathUserId, user: CurrentUser, session: SessionDep
) -> None:
    """The rider cannot rejoin until the removal is deleted."""
    membership.remove_member(session, crew_id=crew_id, leader_id=user.id, user_id=member_id)


@router.delete("/crews/{id}/removals/{userId}", status_code=HTTPStatus.NO_CONTENT)
def allow_rejoining_crew(
    crew_id: PathId, rider_id: PathUserId, user: CurrentUser, session: SessionDep
) -> None:
    membership.allow_rejoining(session, crew_id=crew_id, leader_id=user.id, user_id=rider_id)


@router.get("/crews/{id}/messages")
def list_crew_messages(
    crew_id: PathId, user: CurrentUser, session: SessionDep, query: Annotated[MessageQuery, Query()]
) -> MessagePageResponse:
    """With `afterSeq`, the oldest messages of the range; otherwise the newest."""
    return messages.list_messages(session, crew_id=crew_id, viewer_id=user.id, query=query)


@router.put("/crews/{id}/read-position", status_code=HTTPStatus.NO_CONTENT)
def mark_crew_messages_read(
    crew_id: PathId, body: ReadPositionRequest, user: CurrentUser, session: SessionDep
) -> None:
    """The position never moves back."""
    messages.mark_read(session, crew_id=crew_id, user_id=user.id, seq=body.seq)
