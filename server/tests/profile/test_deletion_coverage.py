"""Walks every table and the media directory. A new table must be added to `fill_account`."""

from uuid import uuid4

import pytest
from sqlalchemy import select

from hairpin.database import Base
from hairpin.use_cases import erase_account
from tests.accounts.requests import EMAIL
from tests.community.factories import create_comment, create_post, post_report
from tests.crews.factories import create_crew, create_schedule, insert_messages
from tests.garage.factories import create_vehicle
from tests.maintenance.factories import save_record
from tests.market.factories import create_listing
from tests.photos.factories import attach_to_ride, upload_photo
from tests.profile.factories import NICKNAME, delete_account, list_media_files, put_profile
from tests.rides.factories import put_crop
from tests.sharing.factories import upload_path

# No rider's action adds a row to these before the deletion.
UNRELATED_TABLES = {"account_tombstones", "catalog_brands", "catalog_models", "catalog_revision"}
# The rows that outlast an account, as the privacy notice says. None may identify it.
RETAINED_TABLES = {
    "account_tombstones",
    "comments",
    "crew_messages",
    "posts",
    "rate_limit_counters",
    "reactions",
}
PRIVATE_TEXT = "우리집앞"


def fill_account(session, rider, *, other_rider, post_id, crew_id):
    """Adds a row of `rider` to every table. `post_id` and `crew_id` belong to `other_rider`."""

    def send_put(path, **options):
        rider.client.put(path, **options).raise_for_status()

    photo_id = upload_photo(rider)["id"]
    put_profile(rider, avatarPhotoId=photo_id).raise_for_status()
    rider.client.post("/auth/password-reset/code", json={"email": EMAIL}).raise_for_status()

    vehicle = create_vehicle(session, rider, model=PRIVATE_TEXT)
    send_put(f"/vehicles/{vehicle.id}/photos/{photo_id}")
    for collection in ("service-entries", "fuel-entries", "reminders"):
        save_record(rider, vehicle, collection)
    ride_id = upload_path(rider)
    put_crop(rider, ride_id, 10, 150).raise_for_status()
    attach_to_ride(rider, ride_id, photo_id).raise_for_status()
    rider.client.delete(f"/rides/{uuid4()}").raise_for_status()

    create_post(rider, rideId=ride_id, showRoute=True, photoIds=[photo_id])
    create_comment(rider, post_id)
    send_put(f"/posts/{post_id}/reactions/like")
    send_put(f"/posts/{post_id}/save")
    post_report(rider, post_id).raise_for_status()

    listing_id = create_listing(rider, description=PRIVATE_TEXT)
    post_report(other_rider, listing_id, "listing").raise_for_status()
    rider.client.delete(f"/listings/{create_listing(rider)}").raise_for_status()

    send_put(f"/crews/{crew_id}/membership")
    insert_messages(session, crew_id, rider, 1)
    own_crew_id = create_crew(rider, other_rider, name=PRIVATE_TEXT)
    send_put(f"/crews/{own_crew_id}/removals/{other_rider.id}")
    schedule = create_schedule(rider, own_crew_id, meetPoint=PRIVATE_TEXT)
    send_put(f"/schedules/{schedule['id']}/attendance", json={"status": "going"})

    send_put(f"/blocks/{other_rider.id}")
    other_rider.client.put(f"/blocks/{rider.id}").raise_for_status()


def read_keys(session):
    """Returns the primary keys of every table."""
    return {
        name: set(session.execute(select(*table.primary_key)))
        for name, table in Base.metadata.tables.items()
    }


@pytest.fixture
def initial_keys(session, rider, other_rider):
    """The rows that do not belong to `rider`, whose account is then filled."""
    post_id = create_post(other_rider, photoIds=[upload_photo(other_rider)["id"]])
    crew_id = create_crew(other_rider)
    create_vehicle(session, other_rider)
    keys = read_keys(session)
    keys["users"].remove((rider.id,))
    sessions = Base.metadata.tables["auth_sessions"]
    keys["auth_sessions"] -= set(session.execute(select(sessions.c.id).filter_by(user_id=rider.id)))
    fill_account(session, rider, other_rider=other_rider, post_id=post_id, crew_id=crew_id)
    return keys


def test_fixture_fills_every_table(session, initial_keys):
    keys = read_keys(session)

    assert {name for name in keys if keys[name] == initial_keys[name]} == UNRELATED_TABLES


def test_deletion_restores_every_table_but_the_retained_ones(session, rider, initial_keys):
    delete_account(rider)

    keys = read_keys(session)
    assert {name for name in keys if keys[name] != initial_keys[name]} == RETAINED_TABLES


@pytest.mark.usefixtures("initial_keys")
def test_no_remaining_row_identifies_the_rider(session, rider):
    delete_account(rider)

    personal_values = [str(rider.id), rider.id.hex, EMAIL, NICKNAME, PRIVATE_TEXT]
    for name, table in Base.metadata.tables.items():
        content = repr(session.execute(select(table)).all())
        assert [value for value in personal_values if value in content] == [], name


def test_deletion_removes_exactly_the_riders_files(session, settings, rider, other_rider):
    post_id = create_post(other_rider, photoIds=[upload_photo(other_rider)["id"]])
    initial_files = list_media_files(settings)
    crew_id = create_crew(other_rider)
    fill_account(session, rider, other_rider=other_rider, post_id=post_id, crew_id=crew_id)

    delete_account(rider)

    assert list_media_files(settings) == initial_files


@pytest.mark.usefixtures("initial_keys")
def test_failure_at_the_last_step_deletes_nothing(session, settings, rider, monkeypatch):
    def raise_error(*arguments, **options):
        raise RuntimeError("simulated crash")

    monkeypatch.setattr(erase_account, "add_tombstone", raise_error)
    keys, files = read_keys(session), list_media_files(settings)

    with pytest.raises(RuntimeError, match="simulated crash"):
        delete_account(rider, deletesPosts=True)

    # The attempt itself is counted.
    ignored = {"rate_limit_counters": None}
    assert read_keys(session) | ignored == keys | ignored
    assert list_media_files(settings) == files
