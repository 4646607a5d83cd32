from functools import partial

from tests.community.factories import create_comment, create_post, get_post, list_ids, post_comment
from tests.concurrency import collect_status_codes


def test_guest_reads_comments_newest_first(rider, other_rider, client):
    post_id = create_post(rider)
    comment_ids = [create_comment(author, post_id) for author in [other_rider, rider]]

    assert list_ids(client, f"/posts/{post_id}/comments") == comment_ids[::-1]


def test_retried_comment_counts_once(rider):
    post_id = create_post(rider)

    create_comment(rider, post_id, id=create_comment(rider, post_id))

    assert get_post(rider.client, post_id)["commentCount"] == 1


def test_late_retry_does_not_restore_a_deleted_comment(rider):
    post_id = create_post(rider)
    comment_id = create_comment(rider, post_id)
    rider.client.delete(f"/comments/{comment_id}").raise_for_status()

    assert post_comment(rider, post_id, id=comment_id).json()["code"] == "content_id_conflict"


def test_comment_count_is_exact_under_concurrent_creates_and_deletes(rider, create_rider):
    post_id = create_post(rider)
    authors = [create_rider() for _ in range(8)]
    requests = [partial(post_comment, author, post_id) for author in authors] + [
        partial(author.client.delete, f"/comments/{create_comment(author, post_id)}")
        for author in authors[:5]
    ]

    statuses = collect_status_codes(lambda send_request: send_request(), requests)

    assert statuses == [201] * 8 + [204] * 5
    assert get_post(rider.client, post_id)["commentCount"] == 8


def test_only_the_author_deletes_a_comment(rider, other_rider):
    comment_id = create_comment(other_rider, create_post(rider))

    assert rider.client.delete(f"/comments/{comment_id}").status_code == 404


def test_comments_of_a_deleted_post_are_unreachable(rider, other_rider):
    post_id = create_post(rider)
    create_comment(other_rider, post_id)

    rider.client.delete(f"/posts/{post_id}").raise_for_status()

    assert other_rider.client.get(f"/posts/{post_id}/comments").status_code == 404


def test_create_comment_rejects_a_long_body(rider):
    response = post_comment(rider, create_post(rider), body="가" * 1001)

    assert response.json()["fields"] == {"body": "too_long"}
