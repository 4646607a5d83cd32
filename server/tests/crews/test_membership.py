from hairpin.crews import membership
from tests.concurrency import run_concurrently
from tests.crews.factories import create_crew, create_schedule, get_error


def get_crew(rider, crew_id):
    return rider.client.get(f"/crews/{crew_id}").json()


def join_concurrently(riders, crew_id):
    return run_concurrently(lambda rider: rider.client.put(f"/crews/{crew_id}/membership"), riders)


def test_member_count_is_exact_under_concurrent_and_repeated_joins(crew_id, rider, create_rider):
    riders = [create_rider() for _ in range(10)]

    responses = join_concurrently(riders * 2, crew_id)

    assert {response.status_code for response in responses} == {200}
    assert get_crew(rider, crew_id)["memberCount"] == 12


def test_concurrent_joins_stop_at_the_member_limit(crew_id, rider, create_rider, monkeypatch):
    monkeypatch.setattr(membership, "MAX_CREW_MEMBERS", 4)

    responses = join_concurrently([create_rider() for _ in range(6)], crew_id)

    assert sorted(response.status_code for response in responses) == [200] * 2 + [409] * 4
    assert get_crew(rider, crew_id)["memberCount"] == 4


def test_join_stops_at_the_limit_of_crews_per_user(crew_id, other_rider, rider, monkeypatch):
    second_crew_id = create_crew(rider)
    monkeypatch.setattr(membership, "MAX_CREWS_PER_USER", 1)

    response = other_rider.client.put(f"/crews/{second_crew_id}/membership")

    assert get_error(response) == (409, "too_many_crews")


def test_repeated_leave_counts_once(crew_id, rider, other_rider):
    for _ in range(2):
        assert other_rider.client.delete(f"/crews/{crew_id}/membership").status_code == 204

    assert get_crew(rider, crew_id)["memberCount"] == 1


def test_leader_cannot_leave(crew_id, rider):
    response = rider.client.delete(f"/crews/{crew_id}/membership")

    assert get_error(response) == (409, "leader_cannot_leave")


def test_former_leader_can_leave(crew_id, rider, other_rider):
    rider.client.put(f"/crews/{crew_id}/leader", json={"userId": str(other_rider.id)})
    rider.client.delete(f"/crews/{crew_id}/membership")

    members = other_rider.client.get(f"/crews/{crew_id}/members").json()["items"]
    assert [(item["rider"]["id"], item["role"]) for item in members] == [
        (str(other_rider.id), "leader")
    ]


def test_leadership_cannot_pass_to_a_non_member(crew_id, rider, create_rider):
    response = rider.client.put(f"/crews/{crew_id}/leader", json={"userId": str(create_rider().id)})

    assert get_error(response) == (404, "member_not_found")


def test_removed_member_cannot_rejoin(crew_id, rider, other_rider):
    rider.client.put(f"/crews/{crew_id}/removals/{other_rider.id}")

    response = other_rider.client.put(f"/crews/{crew_id}/membership")

    assert get_error(response) == (403, "removed_from_crew")
    assert get_crew(other_rider, crew_id)["membership"] == "removed"


def test_removed_member_rejoins_after_the_leader_allows_it(crew_id, rider, other_rider):
    rider.client.put(f"/crews/{crew_id}/removals/{other_rider.id}")
    [removal] = rider.client.get(f"/crews/{crew_id}/removals").json()["items"]

    rider.client.delete(f"/crews/{crew_id}/removals/{removal['rider']['id']}")

    assert other_rider.client.put(f"/crews/{crew_id}/membership").json()["memberCount"] == 2


def test_leave_all_crews_passes_leadership_to_the_longest_standing_member(
    crew_id, rider, other_rider, create_rider, session
):
    create_rider().client.put(f"/crews/{crew_id}/membership")

    membership.leave_all_crews(session, user_id=rider.id)
    session.commit()

    crew = get_crew(other_rider, crew_id)
    assert (crew["membership"], crew["memberCount"]) == ("leader", 2)


def test_leave_all_crews_deletes_an_empty_crew_and_frees_the_user(rider, other_rider, session):
    crew_id = create_crew(rider)
    create_schedule(rider, crew_id)

    membership.leave_all_crews(session, user_id=rider.id)
    session.delete(rider.user)
    session.commit()

    assert other_rider.client.get(f"/crews/{crew_id}").status_code == 404
