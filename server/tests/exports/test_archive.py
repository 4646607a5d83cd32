import json
from io import BytesIO
from zipfile import ZipFile
from zoneinfo import ZoneInfo

import gpxpy
import pytest
from sqlalchemy import select

from hairpin.accounts.access_tokens import decode_access_token
from hairpin.database import Base
from hairpin.exports import archive, reader
from hairpin.exports.errors import ExportLinkExpiredError
from hairpin.exports.tables import EXPORTED_TABLES
from hairpin.sharing.models import PrivacyZone
from tests.community.factories import create_comment, create_post
from tests.crews.factories import create_crew, insert_messages
from tests.exports.requests import create_link
from tests.garage.factories import create_vehicle
from tests.maintenance.factories import save_fuel, save_service
from tests.market.factories import create_listing
from tests.photos.factories import attach_to_ride, upload_photo
from tests.rides.factories import build_points, put_crop, upload_ride
from tests.sharing.factories import share_route, upload_path

# Credentials, secrets, data that is derived or exported as GPX, and data that no rider owns.
UNEXPORTED_TABLE_NAMES = {
    "account_tombstones",
    "auth_sessions",
    "verification_codes",
    "rate_limit_counters",
    "privacy_zones",
    "ride_overviews",
    "ride_tombstones",
    "track_chunks",
    "crew_removals",
    "schedules",
}


def download_archive(rider, client):
    return ZipFile(BytesIO(client.get(create_link(rider)).raise_for_status().content))


def read_table(zip_file, name):
    return json.loads(zip_file.read(f"data/{name}.json"))


def read_all_text(zip_file):
    return b"".join(map(zip_file.read, zip_file.namelist())).decode(errors="ignore")


@pytest.fixture
def blocks(app, settings, rider, monkeypatch):
    """The archive's generator, which a slow client leaves suspended between any two parts."""
    monkeypatch.setattr(archive, "MIN_BLOCK_BYTES", 1)
    attach_to_ride(rider, upload_path(rider), upload_photo(rider)["id"])
    claims = decode_access_token(settings, rider.access_token)
    return archive.generate_archive(
        reader.ExportReader(app.state.database, claims),
        media_directory=settings.media_directory,
        zone=ZoneInfo("UTC"),
    )


def test_every_table_is_exported_or_excluded():
    exported_names = {exported.table.name for exported in EXPORTED_TABLES}
    names = {name for name in Base.metadata.tables if not name.startswith("catalog_")}

    assert names - exported_names == UNEXPORTED_TABLE_NAMES


def test_cropped_ride_has_all_points_and_its_crop(rider, client):
    ride_id = upload_ride(rider, points=build_points(range(10)))
    put_crop(rider, ride_id, 3, 6)

    zip_file = download_archive(rider, client)

    gpx = gpxpy.parse(zip_file.read(f"rides/2026-05-03 Name on the phone {ride_id}.gpx"))
    (ride,) = read_table(zip_file, "rides")
    assert (gpx.get_points_no(), ride["visibleFromSeq"], ride["visibleStopSeq"]) == (10, 3, 6)


def test_photo_is_included_with_its_link(rider, client):
    ride_id, photo = upload_ride(rider), upload_photo(rider)
    attach_to_ride(rider, ride_id, photo["id"])

    zip_file = download_archive(rider, client)

    assert zip_file.read(f"photos/{photo['id']}.jpg") == client.get(photo["url"]).content
    assert read_table(zip_file, "ride_photos") == [
        {"parentId": ride_id, "photoId": photo["id"], "position": 0}
    ]


def test_only_the_riders_own_content_is_included(session, rider, other_rider, client):
    crew_id = create_crew(rider, other_rider)
    post_id = create_post(rider)
    create_post(other_rider)
    for author in (rider, other_rider):
        vehicle = create_vehicle(session, author)
        upload_ride(author, vehicle)
        save_service(author, vehicle)
        save_fuel(author, vehicle)
        create_comment(author, post_id)
        create_listing(author)
        insert_messages(session, crew_id, author, 1)

    zip_file = download_archive(rider, client)

    names = ["users", "vehicles", "rides", "posts", "comments", "listings", "crew_messages"]
    names += ["service_entries", "fuel_entries"]
    assert {name: len(read_table(zip_file, name)) for name in names} == dict.fromkeys(names, 1)
    assert str(other_rider.id) not in read_all_text(zip_file)


def test_no_secret_is_included(session, create_rider, client):
    rider = create_rider(password_hash="stored-password-hash")
    share_route(rider, upload_path(rider))
    centers = [f"{lat:.10f}"[:-1] for lat in session.scalars(select(PrivacyZone.lat))]

    text = read_all_text(download_archive(rider, client))

    assert len(centers) == 2
    assert [secret for secret in ["stored-password-hash", *centers] if secret in text] == []


def test_batches_hold_every_row_once(rider, client, monkeypatch):
    monkeypatch.setattr(reader, "ROWS_PER_BATCH", 2)
    ride_ids = sorted(upload_ride(rider) for _ in range(5))

    zip_file = download_archive(rider, client)

    assert [ride["id"] for ride in read_table(zip_file, "rides")] == ride_ids
    assert [name[-40:-4] for name in zip_file.namelist() if name.endswith(".gpx")] == ride_ids


def test_suspended_download_holds_no_connection(app, blocks):
    assert {app.state.database.engine.pool.checkedout() for _ in blocks} == {0}


def test_download_ends_with_the_session(rider, client, blocks):
    next(blocks)
    client.post("/auth/logout", json={"refreshToken": rider.refresh_token}).raise_for_status()

    with pytest.raises(ExportLinkExpiredError):
        list(blocks)
