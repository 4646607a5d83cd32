from collections.abc import Sequence
from itertools import cycle, islice

from sqlalchemy.orm import Session

from dev.server.seed.photos import list_demo_photo_names, seed_photo
from hairpin.config import Settings
from hairpin.limits.photos import MAX_RIDE_PHOTOS
from hairpin.photos.links import replace_photos
from hairpin.rides.models import Ride, RidePhoto

# Of the latest rides that have a story, newest first.
PHOTO_COUNTS = (3, 2, 4)


def seed_ride_photos(session: Session, settings: Settings, rides: Sequence[Ride]) -> None:
    """`rides` are one rider's, oldest first."""
    names = cycle(list_demo_photo_names("landscape"))
    latest_tours = (ride for ride in reversed(rides) if ride.story)
    for photo_count, ride in zip(PHOTO_COUNTS, latest_tours, strict=False):
        photos = [
            seed_photo(session, settings, owner_id=ride.owner_id, name=name)
            for name in islice(names, photo_count)
        ]
        replace_photos(
            session,
            RidePhoto,
            parent_id=ride.id,
            owner_id=ride.owner_id,
            photo_ids=[photo.id for photo in photos],
            max_count=MAX_RIDE_PHOTOS,
        )
