from sqlalchemy import event

from hairpin.accounts.authors import load_authors
from hairpin.limits.accounts import PASSWORD_CHECK_RATE
from tests.accounts.requests import PASSWORD, post_sign_in
from tests.community.factories import create_post, get_post
from tests.photos.factories import download_image, upload_photo
from tests.profile.factories import put_profile

NEW_PASSWORD = "another long password"


def put_password(rider, password=PASSWORD):
    body = {"password": password, "newPassword": NEW_PASSWORD}
    return rider.client.put("/me/password", json=body)


def test_profile_is_stored(rider):
    photo_id = upload_photo(rider)["id"]

    put_profile(rider, nickname=" 새  이름 ", region="jeju", avatarPhotoId=photo_id)

    user = rider.client.get("/me").json()
    assert (user["nickname"], user["region"], user["avatar"]["id"]) == ("새 이름", "jeju", photo_id)


def test_avatar_is_removed(rider):
    put_profile(rider, avatarPhotoId=upload_photo(rider)["id"]).raise_for_status()

    put_profile(rider, avatarPhotoId=None)

    assert rider.client.get("/me").json()["avatar"] is None


def test_removing_the_avatar_revokes_its_urls(rider, client):
    photo = upload_photo(rider)
    put_profile(rider, avatarPhotoId=photo["id"]).raise_for_status()

    put_profile(rider, avatarPhotoId=None).raise_for_status()

    assert client.get(photo["url"]).status_code == 403


def test_keeping_the_avatar_keeps_its_urls(rider, client):
    photo = upload_photo(rider)
    put_profile(rider, avatarPhotoId=photo["id"]).raise_for_status()

    put_profile(rider, nickname="새 이름", avatarPhotoId=photo["id"]).raise_for_status()

    assert client.get(photo["url"]).status_code == 200


def test_photo_of_another_rider_is_refused_as_avatar(rider, other_rider):
    response = put_profile(rider, avatarPhotoId=upload_photo(other_rider)["id"])

    assert (response.status_code, response.json()["code"]) == (409, "photo_missing")


def test_guest_loads_the_avatar_of_an_author(rider, client):
    put_profile(rider, avatarPhotoId=upload_photo(rider)["id"]).raise_for_status()

    author = get_post(client, create_post(rider))["author"]

    assert download_image(client, author["avatar"]["thumbnailUrl"]).size == (64, 48)


def test_authors_and_avatars_take_one_query(session, rider, other_rider):
    for author in (rider, other_rider):
        put_profile(author, avatarPhotoId=upload_photo(author)["id"]).raise_for_status()
    statements = []
    event.listen(
        session.connection(), "before_cursor_execute", lambda *call: statements.append(call)
    )

    authors = load_authors(session, user_ids=[rider.id, other_rider.id])

    assert [author.avatar.width for author in authors.values()] == [64, 64]
    assert len(statements) == 1


def test_new_password_replaces_the_old_one(rider, client):
    put_password(rider).raise_for_status()

    assert post_sign_in(client).status_code == 401
    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_password_change_ends_only_the_other_sessions(rider, client):
    other_headers = {"Authorization": f"Bearer {post_sign_in(client).json()['accessToken']}"}

    put_password(rider).raise_for_status()

    assert client.get("/me", headers=other_headers).status_code == 401
    assert rider.client.get("/me").status_code == 200


def test_password_change_needs_the_current_password(rider):
    response = put_password(rider, password="incorrect")

    assert response.status_code == 422
    assert response.json()["fields"] == {"password": "incorrect_password"}


def test_password_change_is_rate_limited(rider):
    for _ in range(PASSWORD_CHECK_RATE.max_count):
        put_password(rider, password="incorrect")

    assert put_password(rider).status_code == 429


def test_phone_account_cannot_set_a_password(phone_rider):
    assert put_password(phone_rider).json()["code"] == "incorrect_password"
