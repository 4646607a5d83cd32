from tests.community.factories import (
    build_post_body,
    create_comment,
    create_post,
    get_post,
    hide_by_reports,
    list_ids,
    post_report,
)
from tests.concurrency import collect_status_codes


def test_four_riders_do_not_hide_a_post_however_often_they_report(rider, create_rider, client):
    post_id = create_post(rider)

    for reporter in [create_rider() for _ in range(4)] * 2:
        post_report(reporter, post_id).raise_for_status()

    assert list_ids(client, "/posts") == [post_id]


def test_five_reports_hide_a_post_everywhere(rider, other_rider, create_rider):
    post_id = create_post(rider, body="체인")
    viewer = other_rider.client
    viewer.put(f"/posts/{post_id}/save").raise_for_status()

    hide_by_reports(create_rider, post_id)

    assert list_ids(viewer, "/posts") == []
    assert list_ids(viewer, "/posts", authorId=str(rider.id)) == []
    assert list_ids(viewer, "/posts/saved") == []
    assert list_ids(viewer, "/posts/search", text="체인") == []
    assert viewer.get(f"/posts/{post_id}").status_code == 404
    assert viewer.get(f"/posts/{post_id}/comments").status_code == 404


def test_author_sees_the_most_frequent_reason(rider, create_rider):
    post_id = create_post(rider)

    for reason in ["spam", "dangerous", "dangerous", "other", "abuse"]:
        post_report(create_rider(), post_id, reason=reason).raise_for_status()

    post = get_post(rider.client, post_id)
    assert (post["moderationState"], post["moderationReason"]) == ("hidden", "dangerous")


def test_hidden_post_cannot_be_edited(rider, create_rider):
    post_id = create_post(rider)
    hide_by_reports(create_rider, post_id)

    response = rider.client.put(f"/posts/{post_id}", json=build_post_body())

    assert response.json()["code"] == "content_moderated"


def test_concurrent_reports_hide_a_post_at_exactly_five(rider, create_rider, client):
    post_id = create_post(rider)
    reporters = [create_rider() for _ in range(8)]

    statuses = collect_status_codes(lambda reporter: post_report(reporter, post_id), reporters)

    assert sorted(statuses) == [204] * 5 + [404] * 3
    assert list_ids(client, "/posts") == []


def test_hidden_comment_leaves_the_list_and_the_count(rider, other_rider, create_rider, client):
    post_id = create_post(rider)
    comment_id = create_comment(other_rider, post_id)

    hide_by_reports(create_rider, comment_id, "comment")

    assert list_ids(client, f"/posts/{post_id}/comments") == []
    assert list_ids(other_rider.client, f"/posts/{post_id}/comments") == [comment_id]
    assert get_post(client, post_id)["commentCount"] == 0


def test_deleting_a_hidden_comment_keeps_the_count(rider, other_rider, create_rider, client):
    post_id = create_post(rider)
    create_comment(rider, post_id)
    comment_id = create_comment(other_rider, post_id)
    hide_by_reports(create_rider, comment_id, "comment")

    other_rider.client.delete(f"/comments/{comment_id}").raise_for_status()

    assert get_post(client, post_id)["commentCount"] == 1


def test_report_rejects_own_content(rider):
    assert post_report(rider, create_post(rider)).json()["code"] == "own_content_report"


def test_report_rejects_a_comment_on_a_deleted_post(rider, other_rider):
    post_id = create_post(rider)
    comment_id = create_comment(rider, post_id)
    rider.client.delete(f"/posts/{post_id}").raise_for_status()

    assert post_report(other_rider, comment_id, "comment").status_code == 404
