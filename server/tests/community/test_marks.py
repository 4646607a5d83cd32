from hairpin.limits.community import POST_MARK_RATE
from tests.community.factories import create_post, get_post, list_ids
from tests.concurrency import collect_status_codes


def test_reactions_of_different_types_are_independent(rider, other_rider):
    post_id = create_post(rider)

    for reaction_type in ["like", "ride_on"]:
        other_rider.client.put(f"/posts/{post_id}/reactions/{reaction_type}").raise_for_status()

    post = get_post(other_rider.client, post_id)
    assert post["reactionCounts"] == {"like": 1, "ride_on": 1, "helpful": 0}
    assert post["myReactions"] == ["like", "ride_on"]


def test_marks_belong_to_their_rider(rider, other_rider):
    post_id = create_post(rider)

    other_rider.client.put(f"/posts/{post_id}/reactions/like").raise_for_status()
    other_rider.client.put(f"/posts/{post_id}/save").raise_for_status()

    post = get_post(rider.client, post_id)
    assert (post["myReactions"], post["isSaved"]) == ([], False)


def test_concurrent_repeated_reactions_count_once_each(rider, create_rider):
    post_id = create_post(rider)
    path = f"/posts/{post_id}/reactions/helpful"
    riders = [create_rider() for _ in range(8)]

    statuses = collect_status_codes(lambda item: item.client.put(path), riders * 2)
    statuses += collect_status_codes(lambda item: item.client.delete(path), riders[:3] * 2)

    assert set(statuses) == {204}
    assert get_post(rider.client, post_id)["reactionCounts"]["helpful"] == 5


def test_saved_posts_are_ordered_by_the_time_of_saving(rider, other_rider):
    post_ids = [create_post(other_rider) for _ in range(3)]

    for post_id in [post_ids[1], post_ids[0], post_ids[1]]:
        rider.client.put(f"/posts/{post_id}/save").raise_for_status()

    assert list_ids(rider.client, "/posts/saved") == post_ids[:2]
    assert get_post(rider.client, post_ids[0])["isSaved"] is True


def test_unsaved_post_leaves_the_saved_list(rider):
    post_id = create_post(rider)
    rider.client.put(f"/posts/{post_id}/save").raise_for_status()

    rider.client.delete(f"/posts/{post_id}/save").raise_for_status()

    assert list_ids(rider.client, "/posts/saved") == []


def test_reaction_rejects_a_deleted_post(rider, other_rider):
    post_id = create_post(rider)
    rider.client.delete(f"/posts/{post_id}").raise_for_status()

    assert other_rider.client.put(f"/posts/{post_id}/reactions/like").status_code == 404


def test_marks_are_rate_limited(rider, app):
    post_id = create_post(rider)
    for _ in range(POST_MARK_RATE.max_count):
        app.state.rate_limiter.consume(POST_MARK_RATE, rider.id)

    assert rider.client.put(f"/posts/{post_id}/reactions/like").status_code == 429
