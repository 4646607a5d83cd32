from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hairpin.accounts.locking import lock_user
from hairpin.accounts.models import User
from hairpin.crews import access, membership, messages, schedules
from hairpin.crews.broadcasts import ServerEvent, queue_crew_event
from hairpin.crews.models import Crew, CrewMember, CrewRemoval
from hairpin.crews.schemas import (
    CreateCrewRequest,
    CrewFields,
    CrewResponse,
    CrewSearchQuery,
    Membership,
    MyCrewResponse,
)
from hairpin.pagination import Page, fetch_page


def create_crew(session: Session, *, leader_id: UUID, request: CreateCrewRequest) -> Crew:
    lock_user(session, user_id=leader_id)
    if session.get(Crew, request.id):
        # A retry after a lost response, possibly with edited fields.
        return update_crew(session, crew_id=request.id, leader_id=leader_id, fields=request)
    crew = Crew(leader_id=leader_id, **dict(request))
    session.add(crew)
    session.flush()
    membership.add_member(session, crew, user_id=leader_id)
    return crew


def update_crew(session: Session, *, crew_id: UUID, leader_id: UUID, fields: CrewFields) -> Crew:
    crew = access.lock_led_crew(session, crew_id=crew_id, user_id=leader_id)
    for name in CrewFields.model_fields:
        setattr(crew, name, getattr(fields, name))
    queue_crew_event(session, ServerEvent.CREW_CHANGED, crew_id=crew_id)
    return crew


def delete_crew(session: Session, *, crew_id: UUID, leader_id: UUID) -> None:
    crew = access.lock_led_crew(session, crew_id=crew_id, user_id=leader_id)
    queue_crew_event(session, ServerEvent.CREW_CHANGED, crew_id=crew_id)
    session.delete(crew)


def search_crews(
    session: Session, *, viewer_id: UUID, query: CrewSearchQuery
) -> Page[CrewResponse]:
    """A crew without an active member is dropped after paging, so a page can be short."""
    # Ids first: a search by name then scans one index, and reads only the matching rows.
    statement = select(Crew.id)
    # Korean spacing varies, so "한강투어" finds "한강 투어".
    for word in query.q.split():
        statement = statement.where(
            func.replace(Crew.name, " ", "").contains(word, autoescape=True)
        )
    if query.region:
        statement = statement.where(Crew.region == query.region)
    if query.style:
        statement = statement.where(Crew.style == query.style)
    page = fetch_page(session, statement, order_by=[Crew.created_at, Crew.id], query=query)
    crews = session.scalars(
        select(Crew)
        .join(User, User.id == Crew.leader_id)
        .where(Crew.id.in_(page.items), User.suspended_at.is_(None))
        .order_by(Crew.created_at.desc(), Crew.id.desc())
    ).all()
    items = build_crew_responses(session, crews, viewer_id=viewer_id)
    return Page(items=items, next_cursor=page.next_cursor)


def list_my_crews(session: Session, *, user_id: UUID) -> list[MyCrewResponse]:
    rows = session.execute(
        select(Crew, CrewMember)
        .join(CrewMember)
        .where(CrewMember.user_id == user_id)
        .order_by(func.coalesce(Crew.last_sent_at, Crew.created_at).desc())
    ).all()
    next_schedules = schedules.find_next_schedules(session, user_id=user_id)
    return [
        MyCrewResponse(
            **dict(_build_crew_response(crew, _get_role(crew, user_id))),
            unread_count=messages.count_unread_messages(session, crew, member),
            next_schedule=next_schedules.get(crew.id),
        )
        for crew, member in rows
    ]


def build_crew_responses(
    session: Session, crews: Sequence[Crew], *, viewer_id: UUID
) -> list[CrewResponse]:
    joined_ids = set(session.scalars(select(CrewMember.crew_id).filter_by(user_id=viewer_id)))
    removed_ids = set(session.scalars(select(CrewRemoval.crew_id).filter_by(user_id=viewer_id)))

    def get_membership(crew: Crew) -> Membership:
        if crew.id in joined_ids:
            return _get_role(crew, viewer_id)
        return Membership.REMOVED if crew.id in removed_ids else Membership.NONE

    return [_build_crew_response(crew, get_membership(crew)) for crew in crews]


def _get_role(crew: Crew, member_id: UUID) -> Membership:
    return Membership.LEADER if crew.leader_id == member_id else Membership.MEMBER


def _build_crew_response(crew: Crew, viewer_membership: Membership) -> CrewResponse:
    is_member = viewer_membership in (Membership.LEADER, Membership.MEMBER)
    return CrewResponse(
        id=crew.id,
        name=crew.name,
        region=crew.region,
        style=crew.style,
        description=crew.description,
        member_count=crew.member_count,
        leader_id=crew.leader_id if is_member else None,
        membership=viewer_membership,
    )
