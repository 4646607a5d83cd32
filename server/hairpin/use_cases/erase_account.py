"""Removes an account from every domain, in the caller's one transaction.

A table that cascades from `users`, `vehicles` or `rides` needs no code here.
"""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from hairpin.accounts.codes import delete_recipient_codes
from hairpin.accounts.models import User
from hairpin.accounts.tombstones import add_tombstone
from hairpin.clock import get_current_time
from hairpin.community.models import Comment, Post, SavedPost, update_comment_count
from hairpin.config import Settings
from hairpin.crews.membership import leave_all_crews
from hairpin.crews.message_model import CrewMessage
from hairpin.garage.models import Vehicle
from hairpin.market.models import Listing
from hairpin.moderation.models import ContentType, Report
from hairpin.moderation.reports import withdraw_open_reports
from hairpin.photos.service import delete_owner_photos
from hairpin.rides.models import Ride
from hairpin.sharing.models import PrivacyZone

# Keeps each statement, with the tracks that it cascades to, far below the query timeout.
RIDES_PER_STATEMENT = 100


def erase_account(
    session: Session, settings: Settings, *, user_id: UUID, deletes_posts: bool
) -> None:
    """Posts, comments and messages lose their author. `deletes_posts` deletes the first two."""
    # A concurrent write of this user either commits before this lock, or fails its foreign key.
    user = session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        return

    # Slow steps on private rows come first, so that the rows that other riders write to are
    # locked only briefly.
    _delete_rides(session, owner_id=user_id)
    session.execute(delete(PrivacyZone).where(PrivacyZone.owner_id == user_id))
    delete_owner_photos(session, settings.media_directory, owner_id=user_id)
    _delete_listings(session, seller_id=user_id)
    session.execute(delete(Vehicle).where(Vehicle.owner_id == user_id))
    for recipient in filter(None, [user.email, user.phone_number]):
        delete_recipient_codes(session, settings, recipient=recipient)

    withdraw_open_reports(session, reporter_id=user_id)
    # Anonymizing a suspended rider's content would bring it back into view.
    is_suspended = user.suspended_at is not None
    if deletes_posts or is_suspended:
        _delete_posts_and_comments(session, author_id=user_id)
    if is_suspended:
        _delete_messages(session, author_id=user_id)
    CrewMessage.handle_visibility_change(session, CrewMessage.author_id == user_id)
    leave_all_crews(session, user_id=user_id)

    session.execute(delete(User).where(User.id == user_id))
    add_tombstone(session, user_id=user_id)


def _delete_rides(session: Session, *, owner_id: UUID) -> None:
    next_batch = select(Ride.id).where(Ride.owner_id == owner_id).limit(RIDES_PER_STATEMENT)
    while ride_ids := session.scalars(next_batch).all():
        session.execute(delete(Ride).where(Ride.id.in_(ride_ids)))


def _delete_listings(session: Session, *, seller_id: UUID) -> None:
    listing_ids = session.scalars(select(Listing.id).where(Listing.author_id == seller_id)).all()
    session.execute(delete(Listing).where(Listing.id.in_(listing_ids)))
    session.execute(
        delete(Report).where(
            Report.content_type == ContentType.LISTING, Report.content_id.in_(listing_ids)
        )
    )


def _delete_posts_and_comments(session: Session, *, author_id: UUID) -> None:
    """Leaves the emptied rows that deleting each one by hand would."""
    now = get_current_time()
    post_ids = session.scalars(select(Post.id).where(Post.author_id == author_id)).all()
    commented_post_ids = session.scalars(
        select(Comment.post_id).where(Comment.author_id == author_id).distinct()
    ).all()
    # Comments are locked before posts, as a report and a review lock them.
    session.execute(update(Comment).filter_by(author_id=author_id).values(deleted_at=now, body=""))
    # One lock order, so that two deletions with comments on each other's posts do not deadlock.
    affected_posts = select(Post.id).where(Post.id.in_([*post_ids, *commented_post_ids]))
    session.execute(affected_posts.order_by(Post.id).with_for_update())

    session.execute(
        update(Post).where(Post.id.in_(post_ids)).values(deleted_at=now, title="", body="")
    )
    session.execute(delete(SavedPost).where(SavedPost.post_id.in_(post_ids)))
    for post_id in commented_post_ids:
        update_comment_count(session, post_id=post_id)


def _delete_messages(session: Session, *, author_id: UUID) -> None:
    messages = update(CrewMessage).filter_by(author_id=author_id)
    session.execute(messages.values(deleted_at=get_current_time(), text=""))
