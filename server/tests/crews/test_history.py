from hairpin.limits.crews import MAX_UNREAD_COUNT
from tests.crews.factories import insert_messages, list_messages


def list_seqs(rider, crew_id, **parameters):
    page = list_messages(rider, crew_id, **parameters)
    return [message["seq"] for message in page["items"]], page["hasMore"]


def get_unread_count(rider):
    return rider.client.get("/me/crews").json()["items"][0]["unreadCount"]


def test_history_pages_back_from_the_newest_message(crew_id, rider, session):
    insert_messages(session, crew_id, rider, 5)

    assert list_seqs(rider, crew_id, limit=3) == ([3, 4, 5], True)
    assert list_seqs(rider, crew_id, limit=3, beforeSeq=3) == ([1, 2], False)


def test_catch_up_pages_through_equal_timestamps(crew_id, rider, session):
    insert_messages(session, crew_id, rider, 5)

    assert list_seqs(rider, crew_id, limit=2, afterSeq=1) == ([2, 3], True)
    assert list_seqs(rider, crew_id, limit=2, afterSeq=3) == ([4, 5], False)


def test_unread_count_follows_the_read_position(crew_id, rider, other_rider, session):
    insert_messages(session, crew_id, rider, 5)

    for seq in (3, 1):
        other_rider.client.put(f"/crews/{crew_id}/read-position", json={"seq": seq})

    assert get_unread_count(other_rider) == 2


def test_read_position_cannot_pass_the_latest_message(crew_id, rider, other_rider, session):
    other_rider.client.put(f"/crews/{crew_id}/read-position", json={"seq": 99})
    insert_messages(session, crew_id, rider, 1)

    assert get_unread_count(other_rider) == 1


def test_own_messages_are_not_unread(crew_id, rider, session):
    insert_messages(session, crew_id, rider, 2)

    assert get_unread_count(rider) == 0


def test_unread_count_is_bounded(crew_id, rider, other_rider, session):
    insert_messages(session, crew_id, rider, MAX_UNREAD_COUNT + 5)

    assert get_unread_count(other_rider) == MAX_UNREAD_COUNT


def test_blocked_riders_messages_are_neither_listed_nor_unread(
    crew_id, rider, other_rider, session
):
    insert_messages(session, crew_id, rider, 2)

    other_rider.client.put(f"/blocks/{rider.id}")

    assert list_messages(other_rider, crew_id) == {"items": [], "hasMore": False, "lastSeq": 2}
    assert get_unread_count(other_rider) == 0


def test_non_member_cannot_report_a_message(crew_id, rider, create_rider, session):
    insert_messages(session, crew_id, rider, 1)
    [message] = list_messages(rider, crew_id)["items"]
    body = {"contentType": "crew_message", "contentId": message["id"], "reason": "spam"}

    assert create_rider().client.post("/reports", json=body).status_code == 404
