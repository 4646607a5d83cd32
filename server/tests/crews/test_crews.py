from uuid import uuid4

import pytest

from tests.crews.factories import CREW_FIELDS, create_crew, create_schedule, get_error


def search_names(rider, **parameters):
    return [crew["name"] for crew in rider.client.get("/crews", params=parameters).json()["items"]]


def test_creator_is_the_leader_and_only_member(rider):
    crew = rider.client.post("/crews", json=CREW_FIELDS).json()

    assert (crew["membership"], crew["memberCount"]) == ("leader", 1)


def test_create_crew_is_idempotent_on_id(rider):
    body = CREW_FIELDS | {"id": str(uuid4())}
    rider.client.post("/crews", json=body)

    assert rider.client.post("/crews", json=body).json()["memberCount"] == 1
    assert len(search_names(rider)) == 1


def test_create_crew_refuses_the_id_of_another_riders_crew(crew_id, other_rider):
    response = other_rider.client.post("/crews", json=CREW_FIELDS | {"id": crew_id})

    assert get_error(response) == (403, "not_crew_leader")


def test_create_crew_refuses_a_name_over_the_limit(rider):
    response = rider.client.post("/crews", json=CREW_FIELDS | {"name": "가" * 31})

    assert response.json()["fields"] == {"name": "too_long"}


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"q": "한강투어"}, ["한강 투어"]),
        ({"q": "dirt BUSAN"}, ["Busan 100% Dirt"]),
        ({"q": "%"}, ["Busan 100% Dirt"]),
        ({"region": "seoul"}, ["한강 투어"]),
        ({"style": "offroad"}, ["Busan 100% Dirt"]),
        ({"region": "seoul", "style": "offroad"}, []),
    ],
)
def test_search_matches_every_filter(rider, parameters, expected_names):
    create_crew(rider)
    create_crew(rider, name="Busan 100% Dirt", region="busan", style="offroad")

    assert search_names(rider, **parameters) == expected_names


def test_non_member_sees_no_rider_of_the_crew(crew_id, create_rider):
    crew = create_rider().client.get(f"/crews/{crew_id}").json()

    assert crew == CREW_FIELDS | {
        "id": crew_id,
        "memberCount": 2,
        "leaderId": None,
        "membership": "none",
    }


def test_non_member_is_refused_the_board_schedules_and_members(crew_id, rider, create_rider):
    schedule_path = f"/schedules/{create_schedule(rider, crew_id)['id']}"
    client = create_rider().client

    responses = [
        *(client.get(f"/crews/{crew_id}/{name}") for name in ("messages", "schedules", "members")),
        client.put(f"/crews/{crew_id}/read-position", json={"seq": 1}),
        client.get(schedule_path),
        client.put(f"{schedule_path}/attendance", json={"status": "going"}),
    ]

    assert set(map(get_error, responses)) == {(403, "not_crew_member")}


def test_member_is_refused_the_leaders_operations(crew_id, rider, other_rider):
    schedule = create_schedule(rider, crew_id)
    client, path = other_rider.client, f"/crews/{crew_id}"

    responses = [
        client.put(path, json=CREW_FIELDS),
        client.delete(path),
        client.put(f"{path}/leader", json={"userId": str(other_rider.id)}),
        client.get(f"{path}/removals"),
        client.put(f"{path}/removals/{rider.id}"),
        client.delete(f"{path}/removals/{rider.id}"),
        client.post(f"{path}/schedules", json=schedule),
        client.put(f"/schedules/{schedule['id']}", json=schedule),
        client.post(f"/schedules/{schedule['id']}/cancel"),
    ]

    assert set(map(get_error, responses)) == {(403, "not_crew_leader")}


def test_leader_edits_the_crew(crew_id, rider):
    rider.client.put(f"/crews/{crew_id}", json=CREW_FIELDS | {"name": "새벽바리"})

    assert search_names(rider) == ["새벽바리"]


def test_deleted_crew_leaves_its_members_lists(crew_id, rider, other_rider):
    schedule = create_schedule(rider, crew_id)
    other_rider.client.put(f"/schedules/{schedule['id']}/attendance", json={"status": "going"})

    assert rider.client.delete(f"/crews/{crew_id}").status_code == 204
    assert other_rider.client.get("/me/crews").json() == {"items": []}
