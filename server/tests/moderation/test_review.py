import pytest
from sqlalchemy import delete

from hairpin.market.models import Listing
from hairpin.moderation import review
from hairpin.pagination import fetch_row_page
from tests.community.factories import (
    create_comment,
    create_post,
    get_post,
    hide_by_reports,
    list_ids,
    post_report,
)
from tests.concurrency import run_concurrently
from tests.market.factories import create_listing


def list_queue(admin_client):
    return admin_client.get("/admin/reports").raise_for_status().json()["items"]


def test_queue_shows_the_text_and_reasons(rider, other_rider, admin_client):
    post_report(other_rider, create_post(rider, title="광고", body="지금 구매"), reason="fraud")

    [item] = list_queue(admin_client)

    assert item["text"] == "광고\n\n지금 구매"
    assert item["reportCounts"] == {"fraud": 1}
    assert item["author"]["id"] == str(rider.id)


def test_queue_pages_across_content_types(rider, other_rider, admin_client):
    post_id = create_post(rider)
    post_report(other_rider, create_comment(rider, post_id), "comment")
    post_report(other_rider, post_id)

    first = admin_client.get("/admin/reports", params={"limit": 1}).json()
    second = admin_client.get("/admin/reports", params={"cursor": first["nextCursor"]}).json()

    items = first["items"] + second["items"]
    assert [item["contentType"] for item in items] == ["comment", "post"]


def test_queue_omits_deleted_content(rider, other_rider, admin_client):
    post_id = create_post(rider)
    post_report(other_rider, post_id).raise_for_status()

    rider.client.delete(f"/posts/{post_id}").raise_for_status()

    assert list_queue(admin_client) == []


def test_queue_omits_a_listing_that_is_erased_while_it_is_read(
    rider, other_rider, admin_client, session, monkeypatch
):
    post_report(other_rider, create_listing(rider), "listing").raise_for_status()

    def fetch_page_and_erase_listing(*arguments, **options):
        page = fetch_row_page(*arguments, **options)
        session.execute(delete(Listing))
        session.commit()
        return page

    monkeypatch.setattr(review, "fetch_row_page", fetch_page_and_erase_listing)

    assert list_queue(admin_client) == []


def test_earlier_reporters_do_not_hide_a_restored_post(rider, create_rider, admin_client, client):
    post_id = create_post(rider)
    reporters = hide_by_reports(create_rider, post_id)
    admin_client.post(f"/admin/content/post/{post_id}/restore").raise_for_status()

    for reporter in [*reporters, create_rider()]:
        post_report(reporter, post_id).raise_for_status()

    assert list_ids(client, "/posts") == [post_id]


def test_five_new_reports_hide_a_restored_post(rider, create_rider, admin_client, client):
    post_id = create_post(rider)
    hide_by_reports(create_rider, post_id)
    admin_client.post(f"/admin/content/post/{post_id}/restore").raise_for_status()

    hide_by_reports(create_rider, post_id)

    assert list_ids(client, "/posts") == []


def test_restored_comment_counts_again(rider, create_rider, admin_client, client):
    post_id = create_post(rider)
    comment_id = create_comment(rider, post_id)
    hide_by_reports(create_rider, comment_id, "comment")

    admin_client.post(f"/admin/content/comment/{comment_id}/restore").raise_for_status()

    assert get_post(client, post_id)["commentCount"] == 1


def test_removed_post_remains_for_its_author_only(rider, other_rider, admin_client, client):
    post_id = create_post(rider)
    post_report(other_rider, post_id).raise_for_status()

    admin_client.post(f"/admin/content/post/{post_id}/remove", json={"reason": "abuse"})

    post = get_post(rider.client, post_id)
    assert (post["moderationState"], post["moderationReason"]) == ("removed", "abuse")
    assert list_ids(client, "/posts") == []
    assert list_queue(admin_client) == []


def delete_accounts(admin_client, riders):
    def delete_account(rider):
        body = {"email": rider.user.email, "deletesPosts": False}
        admin_client.post("/admin/account-deletions", json=body).raise_for_status()

    run_concurrently(delete_account, riders)


def test_hidden_post_returns_when_every_reporter_is_deleted(
    rider, create_rider, admin_client, client
):
    post_id = create_post(rider)

    delete_accounts(admin_client, hide_by_reports(create_rider, post_id))

    assert list_ids(client, "/posts") == [post_id]


def test_hidden_post_awaits_review_while_one_reporter_remains(rider, create_rider, admin_client):
    post_id = create_post(rider)

    delete_accounts(admin_client, hide_by_reports(create_rider, post_id)[1:])

    assert [item["moderationState"] for item in list_queue(admin_client)] == ["hidden"]


def test_removed_post_stays_removed_when_every_reporter_is_deleted(
    rider, create_rider, admin_client, client
):
    post_id = create_post(rider)
    reporters = hide_by_reports(create_rider, post_id)
    admin_client.post(f"/admin/content/post/{post_id}/remove", json={"reason": "abuse"})

    delete_accounts(admin_client, reporters)

    assert list_ids(client, "/posts") == []


def test_lifting_a_suspension_restores_no_session(rider, admin_client):
    admin_client.put(f"/admin/users/{rider.id}/suspension").raise_for_status()
    admin_client.delete(f"/admin/users/{rider.id}/suspension").raise_for_status()

    assert rider.client.get("/blocks").status_code == 401


def test_suspension_hides_posts(rider, other_rider, admin_client, client):
    create_post(rider)
    post_id = create_post(other_rider)

    admin_client.put(f"/admin/users/{rider.id}/suspension").raise_for_status()

    assert list_ids(client, "/posts") == [post_id]


def test_suspension_hides_comments(rider, other_rider, admin_client, client):
    post_id = create_post(other_rider)
    create_comment(rider, post_id)

    admin_client.put(f"/admin/users/{rider.id}/suspension").raise_for_status()

    assert list_ids(client, f"/posts/{post_id}/comments") == []
    assert get_post(client, post_id)["commentCount"] == 0


def test_lifting_a_suspension_restores_content(rider, admin_client, client):
    post_id = create_post(rider)
    create_comment(rider, post_id)
    admin_client.put(f"/admin/users/{rider.id}/suspension").raise_for_status()

    admin_client.delete(f"/admin/users/{rider.id}/suspension").raise_for_status()

    assert get_post(client, post_id)["commentCount"] == 1


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/admin/reports"),
        ("POST", "/admin/content/post/{id}/restore"),
        ("PUT", "/admin/users/{id}/suspension"),
    ],
)
def test_admin_api_rejects_a_rider(rider, method, path):
    assert rider.client.request(method, path.format(id=rider.id)).status_code == 401
