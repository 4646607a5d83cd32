from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import delete

from hairpin.clock import get_current_time
from hairpin.photos import cleanup
from hairpin.photos.links import lock_owned_photos
from hairpin.photos.models import Photo
from hairpin.photos.service import delete_owner_photos
from tests.photos.factories import attach_to_ride, upload_photo
from tests.rides.factories import upload_ride


@pytest.fixture
def run_cleanup(app, settings, monkeypatch):
    """Runs the periodic job on the photo's shard, `delay` from now."""

    def run(photo, delay=timedelta(days=8)):
        monkeypatch.setattr(cleanup, "get_current_time", lambda: get_current_time() + delay)
        monkeypatch.setattr(cleanup, "SHARDS", [photo["storagePath"][:2]])
        with app.state.database.create_session.begin() as session:
            cleanup.clean_up_photos(session, settings.media_directory)

    return run


@pytest.fixture
def count_files(settings):
    def count(photo):
        pattern = photo["storagePath"].replace(".jpg", ".*")
        return len(list(settings.media_directory.glob(pattern)))

    return count


def test_unreferenced_photo_is_deleted_with_its_files(rider, run_cleanup, count_files):
    photo = upload_photo(rider)

    run_cleanup(photo)

    assert count_files(photo) == 0
    assert attach_to_ride(rider, upload_ride(rider), photo["id"]).json()["code"] == "photo_missing"


def test_unreferenced_photo_is_kept_during_the_grace_period(rider, run_cleanup, count_files):
    photo = upload_photo(rider)

    run_cleanup(photo, timedelta(days=6))

    assert count_files(photo) == 2


def test_referenced_photo_is_kept(rider, run_cleanup, count_files):
    photo = upload_photo(rider)
    attach_to_ride(rider, upload_ride(rider), photo["id"])

    run_cleanup(photo)

    assert count_files(photo) == 2


def test_photo_of_a_deleted_ride_is_deleted(rider, run_cleanup, count_files):
    photo, ride_id = upload_photo(rider), upload_ride(rider)
    attach_to_ride(rider, ride_id, photo["id"])
    rider.client.delete(f"/rides/{ride_id}")

    run_cleanup(photo)

    assert count_files(photo) == 0


def test_photo_being_attached_is_kept(rider, session, run_cleanup, count_files):
    photo = upload_photo(rider)
    lock_owned_photos(session, owner_id=rider.id, photo_ids=[UUID(photo["id"])])

    run_cleanup(photo)

    assert count_files(photo) == 2


@pytest.mark.parametrize(("delay_minutes", "expected_count"), [(5, 2), (65, 0)])
def test_files_without_a_row_are_deleted_after_an_hour(
    rider, session, run_cleanup, count_files, delay_minutes, expected_count
):
    photo = upload_photo(rider)
    session.execute(delete(Photo))
    session.commit()

    run_cleanup(photo, timedelta(minutes=delay_minutes))

    assert count_files(photo) == expected_count


def test_deleting_an_owners_photos_leaves_other_riders(
    rider, other_rider, session, settings, count_files
):
    photo, other_photo = upload_photo(rider), upload_photo(other_rider)
    attach_to_ride(rider, upload_ride(rider), photo["id"])

    delete_owner_photos(session, settings.media_directory, owner_id=rider.id)
    session.commit()

    assert (count_files(photo), count_files(other_photo)) == (0, 2)


def test_rolled_back_deletion_keeps_the_files(rider, session, settings, count_files):
    photo = upload_photo(rider)

    delete_owner_photos(session, settings.media_directory, owner_id=rider.id)
    session.rollback()
    session.commit()

    assert count_files(photo) == 2
