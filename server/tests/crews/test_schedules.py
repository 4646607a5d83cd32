from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from hairpin.clock import get_current_time
from hairpin.crews.models import Schedule
from tests.crews.factories import build_schedule_fields, create_schedule, get_error, list_messages


@pytest.fixture
def schedule(rider, crew_id):
    return create_schedule(rider, crew_id)


def set_attendance(rider, schedule, status):
    return rider.client.put(f"/schedules/{schedule['id']}/attendance", json={"status": status})


def list_notice_kinds(rider, crew_id):
    return [message["notice"]["kind"] for message in list_messages(rider, crew_id)["items"]]


def test_switching_the_answer_moves_the_count(schedule, other_rider):
    going = set_attendance(other_rider, schedule, "going").json()
    maybe = set_attendance(other_rider, schedule, "maybe").json()

    assert going["counts"] == {"going": 1, "maybe": 0, "no": 0}
    assert maybe["counts"] == {"going": 0, "maybe": 1, "no": 0}


def test_schedule_names_attendees_in_the_order_of_their_answers(schedule, rider, other_rider):
    set_attendance(other_rider, schedule, "going")

    detail = set_attendance(rider, schedule, "no").json()

    names = [(item["rider"]["nickname"], item["status"]) for item in detail["attendees"]]
    assert names == [("코너장인", "going"), ("바람돌이", "no")]


def test_my_status_is_the_viewers_own_answer(schedule, rider, other_rider):
    set_attendance(other_rider, schedule, "going")

    assert set_attendance(rider, schedule, "no").json()["myStatus"] == "no"


def test_member_who_leaves_is_not_counted(schedule, crew_id, rider, other_rider):
    set_attendance(other_rider, schedule, "going")

    other_rider.client.delete(f"/crews/{crew_id}/membership")

    assert rider.client.get(f"/schedules/{schedule['id']}").json()["counts"]["going"] == 0


def test_each_change_posts_one_notice(schedule, crew_id, rider, other_rider):
    path = f"/schedules/{schedule['id']}"
    for _ in range(2):
        rider.client.put(path, json=schedule | {"meetPoint": "양수역"})
    for _ in range(2):
        rider.client.post(f"{path}/cancel")

    assert list_notice_kinds(other_rider, crew_id) == ["created", "updated", "cancelled"]


def test_create_schedule_is_idempotent_on_id(crew_id, rider):
    fields = build_schedule_fields(id=str(uuid4()))
    for _ in range(2):
        create_schedule(rider, crew_id, **fields)

    assert list_notice_kinds(rider, crew_id) == ["created"]


def test_notice_reaches_a_member_who_blocked_the_leader(schedule, crew_id, rider, other_rider):
    other_rider.client.put(f"/blocks/{rider.id}").raise_for_status()

    assert list_notice_kinds(other_rider, crew_id) == ["created"]


def test_start_is_stored_in_utc(crew_id, rider):
    schedule = create_schedule(rider, crew_id, startsAt="2100-01-16T08:00:00+09:00")

    [message] = list_messages(rider, crew_id)["items"]
    assert schedule["startsAt"] == message["notice"]["startsAt"] == "2100-01-15T23:00:00Z"


def test_start_in_the_past_is_refused(crew_id, rider):
    body = build_schedule_fields(startsAt="2020-01-01T00:00:00Z")

    response = rider.client.post(f"/crews/{crew_id}/schedules", json=body)

    assert response.json()["fields"] == {"startsAt": "start_in_past"}


def test_cancelled_schedule_takes_no_answer(schedule, rider, other_rider):
    rider.client.post(f"/schedules/{schedule['id']}/cancel")

    assert get_error(set_attendance(other_rider, schedule, "going")) == (409, "schedule_closed")


def test_upcoming_and_past_are_separate(schedule, crew_id, rider, session):
    past_id = create_schedule(rider, crew_id)["id"]
    session.get_one(Schedule, UUID(past_id)).starts_at = get_current_time() - timedelta(hours=3)
    session.commit()

    def list_ids(period):
        response = rider.client.get(f"/crews/{crew_id}/schedules", params={"period": period})
        return [item["id"] for item in response.json()["items"]]

    assert (list_ids("upcoming"), list_ids("past")) == ([schedule["id"]], [past_id])


def test_next_schedule_skips_a_cancelled_one(schedule, crew_id, rider):
    create_schedule(rider, crew_id, startsAt="2101-01-01T00:00:00Z")
    expected = create_schedule(rider, crew_id, startsAt="2100-01-01T00:00:00Z")
    rider.client.post(f"/schedules/{schedule['id']}/cancel")

    [crew] = rider.client.get("/me/crews").json()["items"]

    assert crew["nextSchedule"]["id"] == expected["id"]
