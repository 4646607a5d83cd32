from concurrent.futures import ThreadPoolExecutor, wait
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from hairpin.community.models import Comment, update_comment_count
from hairpin.photos import processor
from hairpin.rides.models import Ride
from hairpin.use_cases import erase_account
from tests.accounts.requests import EMAIL, get_incorrect_code, post_sign_up
from tests.community.factories import create_comment, create_post, get_post, list_ids
from tests.crews.factories import create_crew, create_schedule, insert_messages, list_messages
from tests.photos.factories import post_photo, upload_photo
from tests.profile.factories import (
    PHONE_NUMBER,
    delete_account,
    is_deleted,
    list_media_files,
    post_deletion,
)
from tests.rides.factories import put_ride, start_ride
from tests.sharing.factories import upload_path


@pytest.mark.parametrize("password", ["incorrect", None])
def test_deletion_needs_the_password(rider, client, password):
    response = post_deletion(rider, password=password)

    assert response.json()["fields"] == {"password": "incorrect_password"}
    assert not is_deleted(client, rider)


def test_phone_account_is_deleted_with_its_code(phone_rider, client, sms_outbox):
    phone_rider.client.post("/me/deletion/code", json={}).raise_for_status()

    delete_account(phone_rider, password=None, code=sms_outbox.messages[-1].code)

    assert is_deleted(client, phone_rider)


def test_incorrect_code_is_refused(phone_rider, sms_outbox):
    phone_rider.client.post("/me/deletion/code", json={}).raise_for_status()

    response = post_deletion(phone_rider, code=get_incorrect_code(sms_outbox.messages[-1].code))

    assert response.json()["code"] == "incorrect_code"


def test_sign_in_code_does_not_delete(phone_rider, client, sms_outbox):
    client.post("/auth/phone/code", json={"phoneNumber": PHONE_NUMBER}).raise_for_status()

    response = post_deletion(phone_rider, code=sms_outbox.messages[-1].code)

    assert response.json()["code"] == "expired_code"


def test_only_the_operator_deletes_by_email(rider, client, admin_client):
    body = {"email": EMAIL, "deletesPosts": False}

    assert client.post("/admin/account-deletions", json=body).status_code == 401
    assert admin_client.post("/admin/account-deletions", json=body).status_code == 204
    assert is_deleted(client, rider)


def test_deletion_revokes_both_tokens(rider, client):
    delete_account(rider)

    refresh = client.post("/auth/refresh", json={"refreshToken": rider.refresh_token})
    assert (rider.client.get("/me").status_code, refresh.status_code) == (401, 401)


def test_email_can_sign_up_again(rider, client):
    delete_account(rider)

    assert post_sign_up(client).status_code == 201


def test_unknown_account_does_not_count_as_deleted(client):
    assert client.get(f"/accounts/{uuid4()}/status").json() == {"isDeleted": False}


def test_post_stays_without_author_route_or_photos(rider, client):
    photo_ids = [upload_photo(rider)["id"]]
    post_id = create_post(rider, rideId=upload_path(rider), showRoute=True, photoIds=photo_ids)

    delete_account(rider)

    post = get_post(client, post_id)
    assert (post["author"], post["ride"], post["photos"]) == (None, None, [])


def test_post_is_deleted_on_request(rider, client):
    post_id = create_post(rider)

    delete_account(rider, deletesPosts=True)

    assert client.get(f"/posts/{post_id}").status_code == 404


@pytest.mark.parametrize(("deletes_posts", "expected_count"), [(False, 2), (True, 1)])
def test_comment_count_stays_exact(rider, other_rider, client, deletes_posts, expected_count):
    post_id = create_post(other_rider)
    create_comment(rider, post_id)
    create_comment(other_rider, post_id)

    delete_account(rider, deletesPosts=deletes_posts)

    assert get_post(client, post_id)["commentCount"] == expected_count
    assert len(list_ids(client, f"/posts/{post_id}/comments")) == expected_count


def test_crew_passes_to_its_longest_standing_member(rider, other_rider, create_rider):
    crew_id = create_crew(rider, other_rider, create_rider())

    delete_account(rider)

    crew = other_rider.client.get(f"/crews/{crew_id}").json()
    assert (crew["leaderId"], crew["memberCount"]) == (str(other_rider.id), 2)


def test_schedule_loses_the_riders_answer(rider, other_rider):
    path = f"/schedules/{create_schedule(other_rider, create_crew(other_rider, rider))['id']}"
    initial_schedule = other_rider.client.get(path).json()
    rider.client.put(f"{path}/attendance", json={"status": "going"}).raise_for_status()

    delete_account(rider)

    assert other_rider.client.get(path).json() == initial_schedule


def test_message_stays_without_author(session, rider, other_rider):
    crew_id = create_crew(other_rider, rider)
    insert_messages(session, crew_id, rider, 1)

    delete_account(rider)

    [message] = list_messages(other_rider, crew_id)["items"]
    assert (message["text"], message["author"]) == ("message 1", None)


def test_rides_beyond_one_statement_are_deleted(session, rider, monkeypatch):
    monkeypatch.setattr(erase_account, "RIDES_PER_STATEMENT", 2)
    for _ in range(3):
        start_ride(rider, state="finished")

    delete_account(rider)

    assert session.scalars(select(Ride.id)).all() == []


def test_photo_that_is_decoded_during_deletion_leaves_no_file(settings, rider, monkeypatch):
    initial_files = list_media_files(settings)
    write_files = processor.write_files

    def write_files_after_deletion(*arguments):
        delete_account(rider)
        return write_files(*arguments)

    monkeypatch.setattr(processor, "write_files", write_files_after_deletion)

    assert post_photo(rider).status_code == 401
    assert list_media_files(settings) == initial_files


@pytest.mark.parametrize("upload", [post_photo, lambda rider: put_ride(rider, uuid4())])
def test_upload_that_waits_for_the_deletion_stores_nothing(session, settings, rider, upload):
    initial_files = list_media_files(settings)
    erase_account.erase_account(session, settings, user_id=rider.id, deletes_posts=False)

    with ThreadPoolExecutor(1) as executor:
        response = executor.submit(upload, rider)
        wait([response], timeout=0.5)
        session.commit()

    assert response.result().status_code == 401
    assert session.scalars(select(Ride.id)).all() == []
    assert list_media_files(settings) == initial_files


def test_deletion_does_not_deadlock_with_the_hiding_of_a_comment(session, rider, other_rider):
    post_id = create_post(other_rider)
    comment_id = create_comment(rider, post_id)
    # A fifth report locks the comment, and then its post to update the count.
    Comment.lock_visible(session, viewer_id=other_rider.id, content_id=UUID(comment_id))

    with ThreadPoolExecutor(1) as executor:
        response = executor.submit(post_deletion, rider, deletesPosts=True)
        wait([response], timeout=1)
        update_comment_count(session, post_id=UUID(post_id))
        session.commit()

    assert response.result().status_code == 204
