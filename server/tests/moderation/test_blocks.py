from uuid import uuid4

import pytest

from hairpin.accounts.errors import UnauthenticatedError
from hairpin.moderation.blocks import create_block
from tests.community.factories import create_comment, create_post, get_post, list_ids


def list_blocked_nicknames(rider):
    return [item["rider"]["nickname"] for item in rider.client.get("/blocks").json()["items"]]


def test_repeated_block_is_listed_once(rider, other_rider):
    rider.client.put(f"/blocks/{other_rider.id}").raise_for_status()
    rider.client.put(f"/blocks/{other_rider.id}").raise_for_status()

    assert list_blocked_nicknames(rider) == ["코너장인"]


def test_blocked_rider_does_not_learn_of_the_block(rider, other_rider):
    rider.client.put(f"/blocks/{other_rider.id}").raise_for_status()

    assert list_blocked_nicknames(other_rider) == []


def test_unblock_removes_the_rider_from_the_list(rider, other_rider):
    rider.client.put(f"/blocks/{other_rider.id}").raise_for_status()

    rider.client.delete(f"/blocks/{other_rider.id}").raise_for_status()

    assert list_blocked_nicknames(rider) == []


def test_block_rejects_own_id(rider):
    assert rider.client.put(f"/blocks/{rider.id}").json()["code"] == "self_block"


def test_block_rejects_unknown_rider(rider):
    assert rider.client.put(f"/blocks/{uuid4()}").status_code == 404


def test_block_rejects_a_blocker_who_was_deleted_after_authentication(rider, session):
    with pytest.raises(UnauthenticatedError):
        create_block(session, blocker_id=uuid4(), blocked_id=rider.id)


def test_block_hides_posts_from_the_blocker_only(rider, other_rider, create_rider):
    post_id = create_post(other_rider)

    rider.client.put(f"/blocks/{other_rider.id}").raise_for_status()

    assert list_ids(rider.client, "/posts") == []
    assert rider.client.get(f"/posts/{post_id}").status_code == 404
    assert list_ids(create_rider().client, "/posts") == [post_id]


def test_blocked_riders_comments_leave_the_list_and_the_count(rider, other_rider, client):
    post_id = create_post(rider)
    create_comment(other_rider, post_id)
    comment_id = create_comment(rider, post_id)

    rider.client.put(f"/blocks/{other_rider.id}").raise_for_status()

    assert list_ids(rider.client, f"/posts/{post_id}/comments") == [comment_id]
    assert get_post(rider.client, post_id)["commentCount"] == 1
    assert get_post(client, post_id)["commentCount"] == 2


def test_comment_count_excludes_blocked_riders_when_blocks_outnumber_comments(
    rider, other_rider, create_rider
):
    post_id = create_post(rider)
    create_comment(other_rider, post_id)
    create_comment(rider, post_id)

    for blocked_rider in [other_rider, create_rider(), create_rider()]:
        rider.client.put(f"/blocks/{blocked_rider.id}").raise_for_status()

    assert get_post(rider.client, post_id)["commentCount"] == 1
