from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from hairpin.accounts.authors import load_authors
from hairpin.accounts.locking import lock_user, try_lock_user
from hairpin.accounts.models import User
from hairpin.crews import access, errors
from hairpin.crews.broadcasts import ServerEvent, queue_crew_event
from hairpin.crews.models import Crew, CrewMember, CrewRemoval
from hairpin.crews.schemas import MemberResponse, RemovalResponse
from hairpin.errors import NotFoundError
from hairpin.limits.crews import MAX_CREW_MEMBERS, MAX_CREWS_PER_USER
from hairpin.pagination import Page, PageQuery, fetch_page


def join_crew(session: Session, *, crew_id: UUID, user_id: UUID) -> Crew:
    crew = access.lock_user_and_crew(session, user_id=user_id, crew_id=crew_id)
    if _has_suspended_leader(session, crew):
        raise NotFoundError(f"Crew {crew_id} has no active member.")
    if session.get(CrewRemoval, (crew_id, user_id)):
        raise errors.RemovedFromCrewError
    if session.get(CrewMember, (crew_id, user_id)) is None:
        add_member(session, crew, user_id=user_id)
    return crew


def add_member(session: Session, crew: Crew, *, user_id: UUID) -> None:
    """The user and `crew` must be locked."""
    if crew.member_count >= MAX_CREW_MEMBERS:
        raise errors.CrewFullError
    crew_count = session.execute(select(func.count()).where(CrewMember.user_id == user_id))
    if crew_count.scalar_one() >= MAX_CREWS_PER_USER:
        raise errors.TooManyCrewsError
    session.add(CrewMember(crew_id=crew.id, user_id=user_id, last_read_seq=crew.last_seq))
    crew.member_count += 1
    queue_crew_event(session, ServerEvent.CREW_CHANGED, crew_id=crew.id)


def leave_crew(session: Session, *, crew_id: UUID, user_id: UUID) -> None:
    crew = access.get_crew(session, crew_id=crew_id, for_update=True)
    if crew.leader_id == user_id:
        raise errors.LeaderCannotLeaveError
    if member := session.get(CrewMember, (crew_id, user_id)):
        _delete_member(session, crew, member)


def remove_member(session: Session, *, crew_id: UUID, leader_id: UUID, user_id: UUID) -> None:
    try_lock_user(session, user_id=user_id)
    crew = access.lock_led_crew(session, crew_id=crew_id, user_id=leader_id)
    if user_id == leader_id:
        raise errors.LeaderCannotLeaveError
    if session.get(CrewRemoval, (crew_id, user_id)):
        return
    member = session.get(CrewMember, (crew_id, user_id))
    if member is None:
        raise errors.MemberNotFoundError
    _delete_member(session, crew, member)
    session.add(CrewRemoval(crew_id=crew_id, user_id=user_id))


def allow_rejoining(session: Session, *, crew_id: UUID, leader_id: UUID, user_id: UUID) -> None:
    access.lock_led_crew(session, crew_id=crew_id, user_id=leader_id)
    session.execute(delete(CrewRemoval).filter_by(crew_id=crew_id, user_id=user_id))


def transfer_leadership(session: Session, *, crew_id: UUID, leader_id: UUID, user_id: UUID) -> Crew:
    crew = access.lock_led_crew(session, crew_id=crew_id, user_id=leader_id)
    member = session.get(CrewMember, (crew_id, user_id))
    if member is None or session.get_one(User, user_id).suspended_at is not None:
        raise errors.MemberNotFoundError
    crew.leader_id = user_id
    queue_crew_event(session, ServerEvent.CREW_CHANGED, crew_id=crew_id)
    return crew


def leave_all_crews(session: Session, *, user_id: UUID) -> None:
    """A crew that the user leads passes to its longest-standing member, or is deleted if empty."""
    lock_user(session, user_id=user_id)
    for crew in _lock_joined_crews(session, user_id=user_id):
        member = session.get(CrewMember, (crew.id, user_id), populate_existing=True)
        # The leader may have removed the user before the lock was granted.
        if member is None:
            continue
        _delete_member(session, crew, member)
        if crew.member_count == 0:
            session.delete(crew)
        elif crew.leader_id == user_id:
            crew.leader_id = _find_successor_id(session, crew_id=crew.id)
    session.flush()


def replace_suspended_leaders(session: Session, *, member_id: UUID) -> None:
    """Call after a change to the suspension of member_id, whose row must be locked.

    A suspended user then leads a crew only while it has no active member.
    """
    for crew in _lock_joined_crews(session, user_id=member_id):
        if _has_suspended_leader(session, crew):
            crew.leader_id = _find_successor_id(session, crew_id=crew.id)
            queue_crew_event(session, ServerEvent.CREW_CHANGED, crew_id=crew.id)


def list_members(session: Session, *, crew_id: UUID, viewer_id: UUID) -> list[MemberResponse]:
    crew = access.get_joined_crew(session, crew_id=crew_id, user_id=viewer_id)
    rows = session.execute(
        select(CrewMember.user_id, CrewMember.joined_at)
        .where(CrewMember.crew_id == crew_id)
        .order_by(CrewMember.user_id != crew.leader_id, CrewMember.joined_at)
    ).all()
    riders = load_authors(session, user_ids=(row.user_id for row in rows))
    return [
        MemberResponse(
            crew_id=crew_id,
            user_id=user_id,
            rider=riders[user_id],
            role="leader" if user_id == crew.leader_id else "member",
            joined_at=joined_at,
        )
        for user_id, joined_at in rows
        # The account may have been deleted between the two queries.
        if user_id in riders
    ]


def list_removals(
    session: Session, *, crew_id: UUID, leader_id: UUID, query: PageQuery
) -> Page[RemovalResponse]:
    access.require_leader(access.get_crew(session, crew_id=crew_id), user_id=leader_id)
    statement = select(CrewRemoval).where(CrewRemoval.crew_id == crew_id)
    order_by = [CrewRemoval.removed_at, CrewRemoval.user_id]
    page = fetch_page(
        session, statement, order_by=order_by, query=query, index_name="ix_crew_removals_order"
    )
    riders = load_authors(session, user_ids=(removal.user_id for removal in page.items))
    items = [
        RemovalResponse(rider=riders[removal.user_id], removed_at=removal.removed_at)
        for removal in page.items
        if removal.user_id in riders
    ]
    return Page(items=items, next_cursor=page.next_cursor)


def _lock_joined_crews(session: Session, *, user_id: UUID) -> list[Crew]:
    """Locks in id order, and omits a crew that was deleted before its lock was granted."""
    crew_ids = session.scalars(select(CrewMember.crew_id).where(CrewMember.user_id == user_id))
    crews = (
        session.get(Crew, crew_id, with_for_update=True, populate_existing=True)
        for crew_id in sorted(crew_ids)
    )
    return [crew for crew in crews if crew is not None]


def _has_suspended_leader(session: Session, crew: Crew) -> bool:
    return session.scalar(select(User.suspended_at).where(User.id == crew.leader_id)) is not None


def _delete_member(session: Session, crew: Crew, member: CrewMember) -> None:
    # Queued first, so that the former member is among the recipients.
    queue_crew_event(session, ServerEvent.CREW_CHANGED, crew_id=crew.id)
    session.delete(member)
    crew.member_count -= 1
    session.flush()


def _find_successor_id(session: Session, *, crew_id: UUID) -> UUID:
    """Return the longest-standing active member, or a suspended one if there is no other."""
    statement = (
        select(CrewMember.user_id)
        .join(User)
        .where(CrewMember.crew_id == crew_id)
        .order_by(User.suspended_at.is_not(None), CrewMember.joined_at)
        .limit(1)
    )
    return session.scalars(statement).one()
