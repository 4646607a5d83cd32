from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hairpin.accounts.authors import load_authors
from hairpin.accounts.errors import UnauthenticatedError
from hairpin.accounts.models import User
from hairpin.errors import NotFoundError
from hairpin.moderation.errors import SelfBlockError
from hairpin.moderation.models import Block
from hairpin.moderation.schemas import BlockResponse
from hairpin.pagination import Page, PageQuery, fetch_page


def create_block(session: Session, *, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise SelfBlockError
    # Shared locks, because `lock_user` would deadlock two riders who block each other.
    users = select(User.id).where(User.id.in_([blocker_id, blocked_id]))
    existing_ids = session.scalars(users.with_for_update(read=True)).all()
    if blocker_id not in existing_ids:
        raise UnauthenticatedError
    if blocked_id not in existing_ids:
        raise NotFoundError(f"User {blocked_id} does not exist.")
    statement = insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id)
    session.execute(statement.on_duplicate_key_update(created_at=Block.created_at))


def delete_block(session: Session, *, blocker_id: UUID, blocked_id: UUID) -> None:
    session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


def list_blocks(session: Session, *, blocker_id: UUID, query: PageQuery) -> Page[BlockResponse]:
    statement = select(Block).where(Block.blocker_id == blocker_id)
    page = fetch_page(
        session, statement, order_by=[Block.created_at, Block.blocked_id], query=query
    )
    riders = load_authors(session, user_ids=(block.blocked_id for block in page.items))
    items = [
        BlockResponse(rider=riders[block.blocked_id], created_at=block.created_at)
        for block in page.items
        # The account may have been deleted between the two queries.
        if block.blocked_id in riders
    ]
    return Page(items=items, next_cursor=page.next_cursor)
