"""Who may read and change a crew. Locks are taken in one order: the user, then the crew."""

from uuid import UUID

from sqlalchemy.orm import Session

from hairpin.accounts.locking import lock_user
from hairpin.crews.errors import NotCrewLeaderError, NotCrewMemberError
from hairpin.crews.models import Crew, CrewMember
from hairpin.errors import NotFoundError


def get_crew(session: Session, *, crew_id: UUID, for_update: bool = False) -> Crew:
    crew = session.get(Crew, crew_id, with_for_update=for_update, populate_existing=True)
    if crew is None:
        raise NotFoundError(f"Crew {crew_id} does not exist.")
    return crew


def lock_user_and_crew(session: Session, *, user_id: UUID, crew_id: UUID) -> Crew:
    """For a transaction that inserts a row whose foreign key locks the user."""
    lock_user(session, user_id=user_id)
    return get_crew(session, crew_id=crew_id, for_update=True)


def require_member(session: Session, crew: Crew, *, user_id: UUID) -> CrewMember:
    member = session.get(CrewMember, (crew.id, user_id), populate_existing=True)
    if member is None:
        raise NotCrewMemberError
    return member


def require_leader(crew: Crew, *, user_id: UUID) -> None:
    if crew.leader_id != user_id:
        raise NotCrewLeaderError


def get_joined_crew(session: Session, *, crew_id: UUID, user_id: UUID) -> Crew:
    crew = get_crew(session, crew_id=crew_id)
    require_member(session, crew, user_id=user_id)
    return crew


def lock_led_crew(session: Session, *, crew_id: UUID, user_id: UUID) -> Crew:
    crew = get_crew(session, crew_id=crew_id, for_update=True)
    require_leader(crew, user_id=user_id)
    return crew
