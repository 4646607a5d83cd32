from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from hairpin.accounts.models import User
from hairpin.rides.models import Ride
from hairpin.sharing import publishing
from hairpin.sharing.models import PrivacyZone
from tests.community.factories import get_post
from tests.concurrency import run_concurrently
from tests.sharing.factories import fetch_route, share_route, upload_path
from tests.sharing.tracks import SEOUL, calculate_clearance_m, convert_to_positions

# A zone's centre is at most 150 m from the endpoint that created it.
MIN_CLEARANCE_M = 250
FROM_HOME_M = [(0, 0), (0, 3000)]
PAST_HOME_M = [(-5000, 0), (5000, 0)]


def count_zones(session):
    return session.scalar(select(func.count()).select_from(PrivacyZone))


def calculate_post_clearance_m(client, post_id, position=SEOUL):
    lines = fetch_route(client, post_id) + get_post(client, post_id)["ride"]["thumbnailRoute"]
    return calculate_clearance_m(lines, position)


def crop_ride(session, ride_id, *, from_seq=None, stop_seq=None):
    ride = session.get(Ride, UUID(ride_id))
    ride.visible_from_seq, ride.visible_stop_seq = from_seq, stop_seq
    publishing.republish_ride(session, ride=ride)
    session.commit()


def test_private_ride_protects_home_in_a_tour_that_passes_it(rider, client):
    upload_path(rider, *FROM_HOME_M)

    post_id = share_route(rider, upload_path(rider, *PAST_HOME_M))

    assert calculate_post_clearance_m(client, post_id) > MIN_CLEARANCE_M


def test_zone_outlasts_its_ride(rider, client):
    rider.client.delete(f"/rides/{upload_path(rider, *FROM_HOME_M)}").raise_for_status()

    post_id = share_route(rider, upload_path(rider, *PAST_HOME_M))

    assert calculate_post_clearance_m(client, post_id) > MIN_CLEARANCE_M


def test_another_riders_zone_cuts_nothing(rider, other_rider, client):
    upload_path(other_rider, *FROM_HOME_M)

    post_id = share_route(rider, upload_path(rider, *PAST_HOME_M))

    assert len(fetch_route(client, post_id)) == 1


def test_nearby_endpoints_reuse_a_zone(rider, session):
    upload_path(rider, (0, 0), (0, 3000))
    upload_path(rider, (40, 3000), (0, 40))

    assert count_zones(session) == 2


def test_endpoint_over_200_m_from_the_center_gets_its_own_zone(rider, session):
    lat, lng = SEOUL
    session.add(PrivacyZone(owner_id=rider.user.id, lat=lat, lng=lng))
    session.commit()

    upload_path(rider, (199, 0), (0, 201))

    assert count_zones(session) == 2


def test_concurrent_uploads_and_shares_create_one_zone(rider, session):
    def share_loop(_):
        return share_route(rider, upload_path(rider, (0, 0), (2000, 0), (0, 0)))

    run_concurrently(share_loop, range(4))

    assert count_zones(session) == 1


def test_later_zone_cuts_a_published_route(rider, client):
    post_id = share_route(rider, upload_path(rider, *PAST_HOME_M))

    upload_path(rider, *FROM_HOME_M)

    assert calculate_post_clearance_m(client, post_id) > MIN_CLEARANCE_M


def test_later_zones_reduce_the_figures_without_restoring_a_withdrawn_route(rider, client):
    post_id = share_route(rider, upload_path(rider, (-2000, 0), (0, 0), (0, 400)))
    rider.client.delete(f"/posts/{post_id}/route").raise_for_status()
    assert get_post(client, post_id)["ride"]["distanceKm"] is not None

    upload_path(rider, (-1200, 0), (-500, 0))

    assert get_post(client, post_id)["ride"] == {
        "distanceKm": None,
        "movingMinutes": None,
        "showRoute": False,
        "thumbnailRoute": [],
    }


def test_posts_beyond_the_request_limit_show_no_route_until_the_job_runs(
    rider, client, session, monkeypatch
):
    monkeypatch.setattr(publishing, "MAX_POSTS_REPUBLISHED_PER_REQUEST", 1)
    older_id, newer_id = [share_route(rider, upload_path(rider, *PAST_HOME_M)) for _ in range(2)]

    upload_path(rider, *FROM_HOME_M)

    assert calculate_post_clearance_m(client, newer_id) > MIN_CLEARANCE_M
    assert client.get(f"/posts/{older_id}/route").status_code == 404
    assert get_post(client, older_id)["ride"]["thumbnailRoute"] == []
    publishing.republish_stale_posts(session)
    assert calculate_post_clearance_m(client, older_id) > MIN_CLEARANCE_M


def test_job_skips_an_account_that_is_deleted_while_it_runs(
    rider, other_rider, client, session, monkeypatch
):
    monkeypatch.setattr(publishing, "MAX_POSTS_REPUBLISHED_PER_REQUEST", 0)
    for author in (rider, other_rider):
        post_id = share_route(author, upload_path(author, *PAST_HOME_M))
        upload_path(author, *FROM_HOME_M)

    # The job opens a transaction per post, after it has listed the posts.
    def delete_rider_and_open_session(engine):
        with engine.begin() as connection:
            connection.execute(delete(User).where(User.id == rider.id))
        return Session(engine)

    monkeypatch.setattr(publishing, "Session", delete_rider_and_open_session)
    publishing.republish_stale_posts(session)

    assert calculate_post_clearance_m(client, post_id) > MIN_CLEARANCE_M


def test_crop_republishes_the_post_and_hides_the_new_end(rider, client, session):
    ride_id = upload_path(rider, (0, 0), (10_000, 0))
    post_id = share_route(rider, ride_id)

    crop_ride(session, ride_id, stop_seq=97)

    new_end = convert_to_positions((4800, 0))[0]
    assert get_post(client, post_id)["ride"]["distanceKm"] == 4
    assert calculate_post_clearance_m(client, post_id, new_end) > MIN_CLEARANCE_M


def test_crop_keeps_the_uncropped_start_hidden(rider, client, session):
    ride_id = upload_path(rider, (0, 0), (3000, 0), (-5000, 0))
    post_id = share_route(rider, ride_id)

    crop_ride(session, ride_id, from_seq=60)

    assert calculate_post_clearance_m(client, post_id) > MIN_CLEARANCE_M
