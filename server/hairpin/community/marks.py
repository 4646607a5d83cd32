"""A rider's reactions and saves. Each call states the result, so repeating it changes nothing."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from hairpin.accounts.locking import lock_user
from hairpin.community.models import (
    REACTION_COUNT_COLUMNS,
    Post,
    Reaction,
    ReactionType,
    SavedPost,
)


def set_reaction(
    session: Session, *, user_id: UUID, post_id: UUID, reaction_type: ReactionType, is_set: bool
) -> None:
    lock_user(session, user_id=user_id)
    Post.lock_visible(session, viewer_id=user_id, content_id=post_id)
    key = {"post_id": post_id, "user_id": user_id, "type": reaction_type}
    reaction = session.scalar(select(Reaction).filter_by(**key))
    if is_set == (reaction is not None):
        return
    if is_set:
        session.add(Reaction(**key))
    else:
        session.delete(reaction)
    count = REACTION_COUNT_COLUMNS[reaction_type]
    new_count = count + (1 if is_set else -1)
    session.execute(update(Post).where(Post.id == post_id).values({count: new_count}))


def save_post(session: Session, *, user_id: UUID, post_id: UUID) -> None:
    lock_user(session, user_id=user_id)
    Post.lock_visible(session, viewer_id=user_id, content_id=post_id)
    if session.get(SavedPost, (user_id, post_id)) is None:
        session.add(SavedPost(user_id=user_id, post_id=post_id))


def unsave_post(session: Session, *, user_id: UUID, post_id: UUID) -> None:
    session.execute(delete(SavedPost).filter_by(user_id=user_id, post_id=post_id))
