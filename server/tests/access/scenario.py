"""One rider who owns one of everything, and the callers who do not."""

from dataclasses import dataclass

from sqlalchemy import select, text

from hairpin.accounts.passwords import hash_password
from hairpin.clock import get_current_time
from hairpin.database import Base
from tests.accounts.requests import EMAIL, PASSWORD
from tests.catalog.factories import create_model
from tests.community.factories import create_comment, create_post, post_report
from tests.crews.factories import create_crew, create_schedule, insert_messages
from tests.garage.factories import create_vehicle
from tests.maintenance.factories import save_record
from tests.market.factories import create_listing
from tests.photos.factories import attach_to_ride, upload_photo
from tests.rides.factories import build_points, upload_ride

PRIVATE_TEXT = "우리집앞"


@dataclass
class Scenario:
    # Request headers by role: owner, member, non_member, suspended, guest and admin.
    headers: dict
    # Object ids by the first path segment that addresses them, and by the last for records.
    ids: dict
    rows: dict


def build_scenario(session, settings, create_rider):
    """`member` and `suspended` belong to the owner's crew; `non_member` signs in by phone."""
    password_hash = hash_password(settings, PASSWORD)
    owner = create_rider(email=EMAIL, password_hash=password_hash)
    member, suspended, target = (create_rider(password_hash=password_hash) for _ in range(3))
    non_member = create_rider(email=None, phone_number="+821012345678")

    photo_id = upload_photo(owner)["id"]
    vehicle = create_vehicle(session, owner, model=PRIVATE_TEXT)
    owner.client.put(f"/vehicles/{vehicle.id}/photos/{photo_id}").raise_for_status()
    ride_id = upload_ride(owner, vehicle, points=build_points(range(400)))
    owner.client.patch(f"/rides/{ride_id}", json={"story": PRIVATE_TEXT}).raise_for_status()
    attach_to_ride(owner, ride_id, photo_id).raise_for_status()
    post_id = create_post(owner, rideId=ride_id, showRoute=True)
    post_report(target, post_id).raise_for_status()
    crew_id = create_crew(owner, member, suspended, target)
    insert_messages(session, crew_id, owner, 1)

    ids = {
        "photos": photo_id,
        "vehicles": str(vehicle.id),
        "rides": ride_id,
        "posts": post_id,
        "comments": create_comment(owner, post_id),
        "listings": create_listing(owner),
        "crews": crew_id,
        "schedules": create_schedule(owner, crew_id)["id"],
        "models": str(create_model(session).id),
        "users": str(target.id),
    }
    for collection in ("service-entries", "fuel-entries", "reminders"):
        ids[collection] = save_record(owner, vehicle, collection)

    # The admin API would also end the sessions. A token that outlived them is the harder case.
    suspended.user.suspended_at = get_current_time()
    session.commit()

    riders = {"owner": owner, "member": member, "non_member": non_member, "suspended": suspended}
    headers = {
        role: {"Authorization": f"Bearer {rider.access_token}"} for role, rider in riders.items()
    }
    headers |= {"guest": {}, "admin": {"X-Admin-Key": settings.admin_key.get_secret_value()}}
    return Scenario(headers, ids, read_rows(session))


def read_rows(session):
    """Returns the stored columns of every row, by table name."""
    return {
        name: session.execute(select(*(c for c in table.c if c.computed is None))).mappings().all()
        for name, table in Base.metadata.tables.items()
        if name != "rate_limit_counters"
    }


def restore_rows(session, rows):
    """Replaces the database's contents, which is much quicker than building them again."""
    session.execute(text("SET foreign_key_checks = 0"))
    for name, table in Base.metadata.tables.items():
        session.execute(table.delete())
        if rows.get(name):
            session.execute(table.insert(), [dict(row) for row in rows[name]])
    session.execute(text("SET foreign_key_checks = 1"))
    session.commit()
