"""Demo data, one module per domain."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.seed.accounts import seed_riders
from dev.server.seed.catalog import seed_catalog
from dev.server.seed.crews import seed_crews
from dev.server.seed.listings import seed_listings
from dev.server.seed.maintenance import seed_maintenance
from dev.server.seed.posts import seed_posts
from dev.server.seed.ride_photos import seed_ride_photos
from dev.server.seed.rides import seed_garages
from dev.server.seed.shared_rides import seed_shared_rides
from dev.server.seed.vehicles import seed_album
from hairpin.accounts.models import User
from hairpin.config import Settings
from hairpin.database import Database


def seed_database(settings: Settings) -> None:
    """Fill a database that has no users, in one transaction."""
    database = Database(settings.database_url, pool_size=1)
    with database.create_session.begin() as session:
        if session.scalar(select(User.id).limit(1)) is None:
            seed_domains(session, settings)
    database.engine.dispose()


def seed_domains(session: Session, settings: Settings) -> None:
    seed_catalog(session)
    riders = seed_riders(session, settings)
    seed_crews(session, riders)
    garages = seed_garages(session, riders)
    seed_listings(session, settings, riders)
    seed_posts(session, settings, riders)
    for garage in garages.values():
        seed_ride_photos(session, settings, garage.rides)
        for vehicle in garage.owned_vehicles:
            seed_album(session, settings, vehicle)
            seed_maintenance(session, vehicle)
    seed_shared_rides(session, garages.values())
