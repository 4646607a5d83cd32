import pytest
from sqlalchemy import delete

from hairpin.accounts.models import User
from hairpin.limits.community import POST_WRITE_RATE
from tests.community.factories import build_post_body, create_post, get_post, list_ids
from tests.concurrency import collect_status_codes
from tests.photos.factories import upload_photo


def test_guest_reads_a_post_with_its_author(rider, client):
    post = get_post(client, create_post(rider, title=" 새벽  유명산 "))

    assert post["title"] == "새벽 유명산"
    assert post["author"]["nickname"] == rider.user.nickname


def test_post_carries_the_ids_of_its_author_and_photos(rider, client):
    photo_ids = [upload_photo(rider)["id"] for _ in range(2)]

    post = get_post(client, create_post(rider, photoIds=photo_ids))

    assert (post["authorId"], post["photoIds"]) == (str(rider.id), photo_ids)


def test_guest_downloads_the_photos_in_order(rider, client):
    photo_ids = [upload_photo(rider)["id"] for _ in range(3)]

    photos = get_post(client, create_post(rider, photoIds=photo_ids))["photos"]

    assert [photo["id"] for photo in photos] == photo_ids
    assert client.get(photos[0]["url"]).status_code == 200


def test_create_post_rejects_a_guest(client):
    assert client.post("/posts", json=build_post_body()).status_code == 401


def test_create_post_rejects_another_riders_photo(rider, other_rider, client):
    body = build_post_body(photoIds=[upload_photo(other_rider)["id"]])

    assert rider.client.post("/posts", json=body).json()["code"] == "photo_missing"
    assert list_ids(client, "/posts") == []


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", "가" * 81, "too_long"),
        ("body", "가" * 5001, "too_long"),
        ("category", "gossip", "invalid"),
        ("photoIds", ["00000000-0000-4000-8000-000000000000"] * 11, "too_long"),
    ],
    ids=["title", "body", "category", "photoIds"],
)
def test_create_post_names_the_invalid_field(rider, field, value, expected_code):
    response = rider.client.post("/posts", json=build_post_body(**{field: value}))

    assert response.json()["fields"] == {field: expected_code}


def test_create_post_rejects_a_blank_title(rider):
    response = rider.client.post("/posts", json=build_post_body(title=" \n"))

    assert list(response.json()["fields"]) == ["title"]


def test_longest_body_of_emoji_is_stored_whole(rider):
    body = "🛵" * 5000

    assert get_post(rider.client, create_post(rider, body=body))["body"] == body


def test_concurrent_retries_create_one_unedited_post(rider):
    body = build_post_body()

    statuses = collect_status_codes(lambda _: rider.client.post("/posts", json=body), range(6))

    assert statuses == [201] * 6
    assert list_ids(rider.client, "/posts") == [body["id"]]
    assert get_post(rider.client, body["id"])["editedAt"] is None


def test_retry_keeps_text_that_changed_after_the_first_send(rider):
    post_id = create_post(rider)

    create_post(rider, id=post_id, body="덧붙인 내용")

    assert get_post(rider.client, post_id)["body"] == "덧붙인 내용"


def test_late_retry_does_not_restore_a_deleted_post(rider):
    post_id = create_post(rider)
    rider.client.delete(f"/posts/{post_id}").raise_for_status()

    response = rider.client.post("/posts", json=build_post_body(id=post_id))

    assert response.json()["code"] == "content_id_conflict"


def test_create_post_rejects_another_riders_id(rider, other_rider):
    response = other_rider.client.post("/posts", json=build_post_body(id=create_post(rider)))

    assert response.json()["code"] == "content_id_conflict"


def test_update_post_marks_it_edited(rider):
    body = build_post_body(category="advice")

    post = rider.client.put(f"/posts/{create_post(rider)}", json=body).json()

    assert post["category"] == "advice"
    assert post["editedAt"] is not None


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_only_the_author_changes_a_post(rider, other_rider, method):
    path = f"/posts/{create_post(rider)}"

    assert other_rider.client.request(method, path, json=build_post_body()).status_code == 404


def test_deleted_post_is_gone_for_its_author_too(rider):
    post_id = create_post(rider)

    rider.client.delete(f"/posts/{post_id}").raise_for_status()

    assert rider.client.get(f"/posts/{post_id}").status_code == 404
    assert list_ids(rider.client, "/posts") == []


def test_deletion_revokes_the_photo_urls(rider, client):
    post_id = create_post(rider, photoIds=[upload_photo(rider)["id"]])
    [photo] = get_post(client, post_id)["photos"]

    rider.client.delete(f"/posts/{post_id}").raise_for_status()

    assert client.get(photo["url"]).is_client_error


def test_edit_revokes_the_urls_of_removed_photos_only(rider, client):
    post_id = create_post(rider, photoIds=[upload_photo(rider)["id"] for _ in range(2)])
    kept_photo, removed_photo = get_post(client, post_id)["photos"]

    body = build_post_body(photoIds=[kept_photo["id"]])
    rider.client.put(f"/posts/{post_id}", json=body).raise_for_status()

    assert client.get(kept_photo["url"]).is_success
    assert client.get(removed_photo["url"]).is_client_error


def test_post_of_a_deleted_account_stays_without_an_author(rider, other_rider, session):
    post_id = create_post(rider)

    session.execute(delete(User).where(User.id == rider.id))
    session.commit()

    assert get_post(other_rider.client, post_id)["author"] is None


def test_create_post_is_rate_limited(rider, app):
    for _ in range(POST_WRITE_RATE.max_count):
        app.state.rate_limiter.consume(POST_WRITE_RATE, rider.id)

    assert rider.client.post("/posts", json=build_post_body()).status_code == 429
