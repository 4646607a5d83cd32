"""Shares one tour of each demo rider through the service that the API uses."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.server.seed.rides import SeededGarage
from hairpin.clock import get_current_time
from hairpin.community.models import PostCategory
from hairpin.community.posts import create_post
from hairpin.community.schemas import CreatePostRequest
from hairpin.photos.links import list_photos
from hairpin.rides.models import RidePhoto

NEWEST_POST_AGE = timedelta(hours=4)
POST_INTERVAL = timedelta(hours=6)


def seed_shared_rides(session: Session, garages: Iterable[SeededGarage]) -> None:
    """The latest tour stays private, to try sharing with. Every third post has no route."""
    shared_titles: set[str | None] = set()
    for index, garage in enumerate(garages):
        earlier_tours = [ride for ride in reversed(garage.rides) if ride.story][1:]
        ride = next((ride for ride in earlier_tours if ride.title not in shared_titles), None)
        if ride is None:
            continue
        shared_titles.add(ride.title)
        request = CreatePostRequest(
            id=uuid4(),
            category=PostCategory.RIDE,
            title=ride.title or ride.vehicle_name,
            body=ride.story or "",
            photo_ids=[photo.id for photo in list_photos(session, RidePhoto, parent_id=ride.id)],
            ride_id=ride.id,
            show_route=index % 3 != 2,
        )
        post = create_post(session, author_id=ride.owner_id, request=request)
        post.created_at = get_current_time() - NEWEST_POST_AGE - index * POST_INTERVAL
