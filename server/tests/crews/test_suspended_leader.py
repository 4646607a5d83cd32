from uuid import UUID

import pytest
from alembic import command

from hairpin.clock import get_current_time
from hairpin.crews.models import Crew
from hairpin.provisioning import create_alembic_config
from tests.community.factories import list_ids
from tests.concurrency import run_concurrently
from tests.crews.factories import create_crew


@pytest.fixture
def suspend_rider(admin_client):
    return lambda rider: admin_client.put(f"/admin/users/{rider.id}/suspension").raise_for_status()


@pytest.fixture
def unsuspend_rider(admin_client):
    return lambda rider: admin_client.delete(
        f"/admin/users/{rider.id}/suspension"
    ).raise_for_status()


def get_leader_id(member, crew_id):
    return member.client.get(f"/crews/{crew_id}").raise_for_status().json()["leaderId"]


def test_crew_passes_to_the_longest_standing_member(
    crew_id, rider, other_rider, create_rider, suspend_rider
):
    create_rider().client.put(f"/crews/{crew_id}/membership").raise_for_status()

    suspend_rider(rider)

    assert get_leader_id(other_rider, crew_id) == str(other_rider.id)


def test_suspending_a_member_keeps_the_leader(rider, other_rider, create_rider, suspend_rider):
    member = create_rider()
    crew_id = create_crew(rider, other_rider, member)
    rider.client.put(f"/crews/{crew_id}/leader", json={"userId": str(other_rider.id)})

    suspend_rider(member)

    assert get_leader_id(rider, crew_id) == str(other_rider.id)


def test_concurrent_suspensions_leave_an_active_leader(rider, create_rider, suspend_rider):
    members = [create_rider() for _ in range(5)]
    crew_id = create_crew(rider, *members)

    run_concurrently(suspend_rider, [rider, *members[:-1]])

    assert get_leader_id(members[-1], crew_id) == str(members[-1].id)


def test_lifting_the_suspension_keeps_the_new_leader(
    crew_id, rider, other_rider, suspend_rider, unsuspend_rider
):
    suspend_rider(rider)

    unsuspend_rider(rider)

    assert get_leader_id(other_rider, crew_id) == str(other_rider.id)


def test_search_omits_a_crew_without_an_active_member(rider, other_rider, suspend_rider):
    create_crew(rider)

    suspend_rider(rider)

    assert list_ids(other_rider.client, "/crews") == []


def test_join_rejects_a_crew_without_an_active_member(rider, other_rider, suspend_rider):
    crew_id = create_crew(rider)

    suspend_rider(rider)

    assert other_rider.client.put(f"/crews/{crew_id}/membership").status_code == 404


def test_first_member_to_be_unsuspended_leads_the_crew(
    crew_id, rider, other_rider, create_rider, suspend_rider, unsuspend_rider
):
    suspend_rider(other_rider)
    suspend_rider(rider)

    unsuspend_rider(other_rider)

    crew = create_rider().client.put(f"/crews/{crew_id}/membership").raise_for_status().json()
    assert crew["leaderId"] == str(other_rider.id)


def test_migration_replaces_only_a_suspended_leader(
    rider, other_rider, create_rider, session, database_url
):
    active_leader = create_rider()
    crew_id = create_crew(rider, other_rider, active_leader)
    single_member_crew_id = create_crew(rider)
    active_crew_id = create_crew(other_rider, active_leader)
    body = {"userId": str(active_leader.id)}
    other_rider.client.put(f"/crews/{active_crew_id}/leader", json=body).raise_for_status()
    rider.user.suspended_at = get_current_time()
    session.commit()
    config = create_alembic_config(database_url)

    command.stamp(config, "crew_removal_order")
    command.upgrade(config, "active_crew_leaders")
    command.stamp(config, "head")

    crew_ids = [crew_id, single_member_crew_id, active_crew_id]
    leader_ids = [session.get_one(Crew, UUID(item)).leader_id for item in crew_ids]
    assert leader_ids == [other_rider.id, rider.id, active_leader.id]
