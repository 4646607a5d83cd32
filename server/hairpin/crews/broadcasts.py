"""Socket events that a transaction queues and that are emitted once it commits.

Each event's recipients are read from MySQL in that transaction. A socket's rooms therefore grant
nothing by themselves, and no worker has to be told that a membership or a session has ended.
"""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from hairpin.accounts.models import AuthSession
from hairpin.crews.models import CrewMember
from hairpin.moderation.models import Block

SESSION_INFO_KEY = "crew_broadcasts"

SELECT_RECIPIENTS = (
    select(AuthSession.id)
    .join(CrewMember, CrewMember.user_id == AuthSession.user_id)
    .where(
        CrewMember.crew_id == bindparam("crew_id"),
        select(Block.blocker_id)
        .where(Block.blocker_id == CrewMember.user_id, Block.blocked_id == bindparam("author_id"))
        .scalar_subquery()
        .is_(None),
    )
)


class ServerEvent(StrEnum):
    MESSAGE_NEW = "message:new"
    CREW_CHANGED = "crew:changed"
    BOARD_CHANGED = "board:changed"


@dataclass(frozen=True)
class Broadcast:
    event: ServerEvent
    payload: dict[str, Any]
    rooms: list[str]


def build_room_name(*, crew_id: UUID, auth_session_id: UUID) -> str:
    return f"{crew_id.hex}:{auth_session_id.hex}"


def queue_crew_event(
    session: Session,
    event: ServerEvent,
    *,
    crew_id: UUID,
    payload: dict[str, Any] | None = None,
    author_id: UUID | None = None,
) -> None:
    """Address the event to the current members who have not blocked `author_id`.

    `payload` defaults to `{crewId}`.
    """
    recipients = session.scalars(SELECT_RECIPIENTS, {"crew_id": crew_id, "author_id": author_id})
    rooms = [build_room_name(crew_id=crew_id, auth_session_id=item) for item in recipients]
    # python-socketio emits to every client when the list of rooms is empty.
    if rooms:
        broadcast = Broadcast(event, payload or {"crewId": str(crew_id)}, rooms)
        session.info.setdefault(SESSION_INFO_KEY, []).append(broadcast)


def take_broadcasts(session: Session) -> list[Broadcast]:
    broadcasts: list[Broadcast] = session.info.pop(SESSION_INFO_KEY, [])
    return broadcasts
