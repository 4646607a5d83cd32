from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import Session

from hairpin.accounts.authors import load_authors
from hairpin.accounts.locking import lock_user
from hairpin.clock import get_current_time
from hairpin.crews import access
from hairpin.crews.broadcasts import ServerEvent, queue_crew_event
from hairpin.crews.message_model import CrewMessage
from hairpin.crews.models import Crew, CrewMember
from hairpin.crews.schemas import (
    MessagePageResponse,
    MessageQuery,
    MessageResponse,
    ScheduleNotice,
    SendMessageRequest,
)
from hairpin.errors import FieldErrorCode, ValidationFailedError
from hairpin.limits.crews import MAX_UNREAD_COUNT, MESSAGE_RATE
from hairpin.rate_limiter import RateLimiter

SELECT_VISIBLE_MESSAGES = (
    select(CrewMessage)
    # With skewed statistics the optimizer otherwise scans the table and sorts it.
    .with_hint(CrewMessage, "FORCE INDEX (uq_crew_messages_crew_id_seq)")
    .where(
        CrewMessage.crew_id == bindparam("crew_id"),
        CrewMessage.build_visible_condition(bindparam("viewer_id")),
    )
)
COUNT_UNREAD_MESSAGES = select(func.count()).select_from(
    SELECT_VISIBLE_MESSAGES.with_only_columns(CrewMessage.seq)
    .where(
        CrewMessage.seq > bindparam("last_read_seq"),
        CrewMessage.author_id.is_distinct_from(bindparam("viewer_id")),
    )
    .limit(MAX_UNREAD_COUNT)
    .subquery()
)


def send_message(
    session: Session, rate_limiter: RateLimiter, *, author_id: UUID, request: SendMessageRequest
) -> MessageResponse:
    """Idempotent on `request.id`: a retry returns the stored message and emits nothing."""
    lock_user(session, user_id=author_id)
    stored = session.get(CrewMessage, request.id)
    if stored is None:
        rate_limiter.consume(MESSAGE_RATE, author_id)
    elif (stored.crew_id, stored.author_id) != (request.crew_id, author_id):
        raise ValidationFailedError(
            "id belongs to another message.", fields={"id": FieldErrorCode.INVALID}
        )

    crew = access.get_crew(session, crew_id=request.crew_id, for_update=True)
    member = access.require_member(session, crew, user_id=author_id)
    if stored is not None:
        return _build_message_responses(session, [stored])[0]
    message = CrewMessage(id=request.id, author_id=author_id, text=request.text)
    return _append_message(session, crew, member, message)


def post_notice(session: Session, crew: Crew, notice: ScheduleNotice) -> None:
    """`crew` must be locked."""
    leader = session.get_one(CrewMember, (crew.id, crew.leader_id))
    _append_message(
        session, crew, leader, CrewMessage(text="", notice=notice.model_dump(mode="json"))
    )


def list_messages(
    session: Session, *, crew_id: UUID, viewer_id: UUID, query: MessageQuery
) -> MessagePageResponse:
    crew = access.get_joined_crew(session, crew_id=crew_id, user_id=viewer_id)
    # Every message up to last_seq is committed, so the page has no gap that a later read fills.
    statement = SELECT_VISIBLE_MESSAGES.where(CrewMessage.seq <= crew.last_seq)
    if query.before_seq is not None:
        statement = statement.where(CrewMessage.seq < query.before_seq)
    if query.after_seq is None:
        statement = statement.order_by(CrewMessage.seq.desc())
    else:
        statement = statement.where(CrewMessage.seq > query.after_seq).order_by(CrewMessage.seq)
    rows = session.scalars(
        statement.limit(query.limit + 1), {"crew_id": crew_id, "viewer_id": viewer_id}
    ).all()
    messages = sorted(rows[: query.limit], key=lambda message: message.seq)
    return MessagePageResponse(
        items=_build_message_responses(session, messages),
        has_more=len(rows) > query.limit,
        last_seq=crew.last_seq,
    )


def mark_read(session: Session, *, crew_id: UUID, user_id: UUID, seq: int) -> None:
    crew = access.get_joined_crew(session, crew_id=crew_id, user_id=user_id)
    session.execute(
        update(CrewMember)
        .filter_by(crew_id=crew_id, user_id=user_id)
        .values(last_read_seq=func.greatest(CrewMember.last_read_seq, min(seq, crew.last_seq)))
    )


def count_unread_messages(session: Session, crew: Crew, member: CrewMember) -> int:
    if member.last_read_seq >= crew.last_seq:
        return 0
    parameters = {
        "crew_id": crew.id,
        "viewer_id": member.user_id,
        "last_read_seq": member.last_read_seq,
    }
    return session.execute(COUNT_UNREAD_MESSAGES, parameters).scalar_one()


def _append_message(
    session: Session, crew: Crew, sender: CrewMember, message: CrewMessage
) -> MessageResponse:
    """The crew's lock, held until the commit, makes `seq` follow the commit order."""
    if sender.last_read_seq == crew.last_seq:
        sender.last_read_seq += 1
    now = get_current_time()
    message.crew_id = crew.id
    message.seq = crew.last_seq = crew.last_seq + 1
    # The clocks of two hosts can differ.
    message.sent_at = crew.last_sent_at = max(now, crew.last_sent_at or now)
    session.add(message)
    session.flush()
    [response] = _build_message_responses(session, [message])
    queue_crew_event(
        session,
        ServerEvent.MESSAGE_NEW,
        crew_id=crew.id,
        payload=response.model_dump(mode="json"),
        author_id=message.author_id,
    )
    return response


def _build_message_responses(
    session: Session, messages: Sequence[CrewMessage]
) -> list[MessageResponse]:
    authors = load_authors(session, user_ids=(message.author_id for message in messages))
    return [
        MessageResponse(
            id=message.id,
            crew_id=message.crew_id,
            seq=message.seq,
            author_id=message.author_id,
            author=authors.get(message.author_id),
            text=message.text,
            notice=ScheduleNotice.model_validate(message.notice) if message.notice else None,
            sent_at=message.sent_at,
            moderation_state=message.moderation_state,
            moderation_reason=message.moderation_reason,
        )
        for message in messages
    ]
