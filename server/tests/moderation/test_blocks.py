from uuid import uuid4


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
