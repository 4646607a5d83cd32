"""A suspension deletes nothing: every read leaves out the content of a suspended author."""

from uuid import UUID

from sqlalchemy.orm import Session

from hairpin.accounts.models import User
from hairpin.accounts.sessions import end_user_sessions
from hairpin.clock import get_current_time
from hairpin.crews.membership import replace_suspended_leaders
from hairpin.errors import NotFoundError
from hairpin.moderation.content import CONTENT_MODELS


def set_suspension(session: Session, *, user_id: UUID, is_suspended: bool) -> None:
    user = session.get(User, user_id, with_for_update=True)
    if user is None:
        raise NotFoundError(f"User {user_id} does not exist.")
    if is_suspended:
        user.suspended_at = user.suspended_at or get_current_time()
        end_user_sessions(session, user_id=user_id)
    else:
        user.suspended_at = None
    session.flush()
    for model in CONTENT_MODELS.values():
        model.handle_visibility_change(session, model.author_id == user_id)
        if is_suspended:
            model.revoke_photo_urls(session, model.author_id == user_id)
    replace_suspended_leaders(session, member_id=user_id)
