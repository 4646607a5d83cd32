from uuid import uuid4

import pytest
from sqlalchemy import event

from tests.community.factories import create_post, get_post, hide_by_reports, list_ids
from tests.concurrency import run_concurrently
from tests.rides.factories import start_ride, upload_ride
from tests.sharing.factories import (
    fetch_preview,
    fetch_route,
    fetch_status,
    post_share,
    share_route,
    upload_path,
)

FIGURES_ONLY = {"distanceKm": 9, "movingMinutes": 3, "showRoute": False, "thumbnailRoute": []}


def list_ride_attachments(viewer, post_id):
    """The post's `ride` in the detail, the feed, search and the saved list."""
    viewer.client.put(f"/posts/{post_id}/save").raise_for_status()
    paths = ["/posts", "/posts/search?text=유명산", "/posts/saved"]
    listed = [viewer.client.get(path).json()["items"][0] for path in paths]
    return [post["ride"] for post in [get_post(viewer.client, post_id), *listed]]


def test_route_is_off_by_default(rider, other_rider):
    post_id = create_post(rider, rideId=upload_path(rider))

    assert list_ride_attachments(other_rider, post_id) == [FIGURES_ONLY] * 4
    assert other_rider.client.get(f"/posts/{post_id}/route").status_code == 404


def test_post_shows_what_the_preview_showed(rider, client):
    ride_id = upload_path(rider)
    preview = fetch_preview(rider, ride_id)

    post_id = share_route(rider, ride_id)

    ride = get_post(client, post_id)["ride"]
    assert len(preview["route"]) == 1
    assert preview == {
        "distanceKm": ride["distanceKm"],
        "movingMinutes": ride["movingMinutes"],
        "route": fetch_route(client, post_id),
    }


def test_post_has_neither_the_ride_id_nor_its_date(rider, client):
    ride_id = upload_path(rider)

    text = client.get(f"/posts/{share_route(rider, ride_id)}").text

    assert ride_id not in text
    assert "2026-05-03" not in text


@pytest.mark.parametrize("show_route", [False, True])
def test_post_reports_whether_its_route_is_shown(rider, show_route):
    post = post_share(rider, upload_path(rider), showRoute=show_route).json()

    assert post["showRoute"] is show_route


def test_feed_reads_no_ride_table(app, rider, client):
    share_route(rider, upload_path(rider))
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(app.state.database.engine, "before_cursor_execute", record_statement)
    list_ids(client, "/posts")
    event.remove(app.state.database.engine, "before_cursor_execute", record_statement)

    assert len(statements) == 2
    assert not [text for text in statements if " rides" in text or "track_chunks" in text]


@pytest.mark.parametrize("is_empty", [False, True])
def test_ride_with_too_little_outside_the_zones_shares_no_map_or_figures(rider, is_empty):
    ride_id = upload_ride(rider) if is_empty else upload_path(rider, (0, 0), (1200, 0))

    post = post_share(rider, ride_id, showRoute=True).json()

    assert post["ride"] == FIGURES_ONLY | {"distanceKm": None, "movingMinutes": None}


def test_incomplete_upload_cannot_be_shared(rider, client):
    response = post_share(rider, start_ride(rider, state="finished"))

    assert (response.status_code, response.json()["code"]) == (409, "ride_not_uploaded")
    assert list_ids(client, "/posts") == []


def test_another_riders_ride_cannot_be_shared(rider, other_rider, client):
    response = post_share(other_rider, upload_path(rider), showRoute=True)

    assert response.status_code == 404
    assert list_ids(client, "/posts") == []


@pytest.mark.parametrize("path", ["/rides/{}/share", "/rides/{}/share/preview"])
def test_another_riders_ride_answers_as_an_unused_id_does(rider, other_rider, path):
    ride_id, unused_id = upload_path(rider), str(uuid4())
    share_route(rider, ride_id)

    response = other_rider.client.get(path.format(ride_id))

    expected_text = other_rider.client.get(path.format(unused_id)).text
    assert response.text.replace(ride_id, unused_id) == expected_text


def test_retried_share_creates_one_post(rider, client):
    ride_id, post_id = upload_path(rider), str(uuid4())

    responses = run_concurrently(lambda _: post_share(rider, ride_id, id=post_id), range(3))

    assert [response.status_code for response in responses] == [201] * 3
    assert list_ids(client, "/posts") == [post_id]


def test_retry_with_the_route_off_removes_the_route(rider):
    ride_id = upload_path(rider)
    post_id = share_route(rider, ride_id)

    assert post_share(rider, ride_id, id=post_id).json()["ride"] == FIGURES_ONLY


def test_concurrent_shares_of_one_ride_create_one_post(rider, client):
    ride_id = upload_path(rider)

    responses = run_concurrently(lambda _: post_share(rider, ride_id), range(3))

    codes = [response.json().get("code") for response in responses]
    assert codes.count("ride_already_shared") == 2
    assert list_ids(client, "/posts") == [fetch_status(rider, ride_id)["postId"]]


def test_deleting_the_post_makes_the_ride_private(rider):
    ride_id = upload_path(rider)
    post_id = share_route(rider, ride_id)

    rider.client.delete(f"/posts/{post_id}").raise_for_status()

    assert fetch_status(rider, ride_id) == {"postId": None, "showRoute": False}


def test_deleting_the_ride_removes_its_route_and_figures(rider, other_rider):
    ride_id = upload_path(rider)
    post_id = share_route(rider, ride_id)

    rider.client.delete(f"/rides/{ride_id}").raise_for_status()

    assert list_ride_attachments(other_rider, post_id) == [None] * 4
    assert other_rider.client.get(f"/posts/{post_id}/route").status_code == 404


def test_withdrawn_route_is_in_no_response(rider, other_rider):
    post_id = share_route(rider, upload_path(rider))

    rider.client.delete(f"/posts/{post_id}/route").raise_for_status()

    assert list_ride_attachments(other_rider, post_id) == [FIGURES_ONLY] * 4
    assert rider.client.get(f"/posts/{post_id}/route").status_code == 404


def test_only_the_author_withdraws_a_route(rider, other_rider):
    post_id = share_route(rider, upload_path(rider))

    assert other_rider.client.delete(f"/posts/{post_id}/route").status_code == 404
    assert fetch_route(other_rider.client, post_id)


def test_hidden_post_has_no_public_route(rider, create_rider, client):
    post_id = share_route(rider, upload_path(rider))

    hide_by_reports(create_rider, post_id)

    assert client.get(f"/posts/{post_id}/route").status_code == 404


def test_private_edits_do_not_change_the_post(rider, client):
    ride_id = upload_path(rider)
    post_id = share_route(rider, ride_id)
    expected_post = get_post(client, post_id)

    edit = {"title": "집 앞", "story": "비공개 메모"}
    rider.client.patch(f"/rides/{ride_id}", json=edit).raise_for_status()

    assert get_post(client, post_id) == expected_post
