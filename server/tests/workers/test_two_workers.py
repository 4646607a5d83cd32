"""Two worker processes that share MySQL and the Redis at REDIS_URL: `npm run test:workers`."""

import os
import socket

import httpx
import pytest

from tests.crews.factories import build_schedule_fields, create_crew, list_messages
from tests.crews.sockets import connect_socket, wait_until  # noqa: F401 - a fixture
from tests.worker_process import WorkerProcess


@pytest.fixture(scope="module")
def worker_urls(settings):
    redis_url = os.environ.get("REDIS_URL") or pytest.fail("REDIS_URL must be set", pytrace=False)
    with (
        WorkerProcess(settings, REDIS_URL=redis_url) as first,
        WorkerProcess(settings, REDIS_URL=redis_url) as second,
    ):
        yield first.url, second.url


@pytest.fixture
def crew_id(rider, other_rider):
    return create_crew(rider, other_rider)


@pytest.fixture
def join_board(connect_socket, crew_id):  # noqa: F811
    def join(url, rider):
        client = connect_socket(url, rider.access_token)
        assert "error" not in client.join(crew_id)
        return client

    return join


@pytest.fixture
def request_first_worker(worker_urls):
    with httpx.Client(base_url=worker_urls[0], trust_env=False) as worker:
        yield lambda client, method, path, **options: worker.request(
            method, path, headers=client.headers, **options
        ).raise_for_status()


def test_messages_cross_workers_in_both_directions(
    worker_urls, join_board, crew_id, rider, other_rider
):
    clients = [join_board(worker_urls[0], rider), join_board(worker_urls[1], other_rider)]

    for index in range(10):
        clients[index % 2].send(crew_id, str(index))

    wait_until(lambda: all(sorted(client.list_texts()) == list("0123456789") for client in clients))


def test_notice_crosses_workers(
    worker_urls, join_board, request_first_worker, crew_id, rider, other_rider
):
    receiver = join_board(worker_urls[1], other_rider)

    path = f"/crews/{crew_id}/schedules"
    request_first_worker(rider.client, "POST", path, json=build_schedule_fields())

    wait_until(lambda: receiver.list_payloads("message:new"))


@pytest.mark.parametrize("cause", ["leave", "removal", "suspension"])
def test_delivery_stops_on_the_other_worker(
    worker_urls,
    join_board,
    request_first_worker,
    crew_id,
    rider,
    other_rider,
    create_rider,
    admin_client,
    cause,
):
    former_member = create_rider()
    former_member.client.put(f"/crews/{crew_id}/membership")
    former, current = (join_board(worker_urls[1], item) for item in (former_member, other_rider))
    sender = join_board(worker_urls[0], rider)
    requests = {
        "leave": (former_member.client, "DELETE", f"/crews/{crew_id}/membership"),
        "removal": (rider.client, "PUT", f"/crews/{crew_id}/removals/{former_member.id}"),
        "suspension": (admin_client, "PUT", f"/admin/users/{former_member.id}/suspension"),
    }
    request_first_worker(*requests[cause])

    sender.send(crew_id, "private")

    wait_until(current.list_texts)
    current.flush_events()
    assert former.list_texts() == []


def test_worker_without_redis_stores_and_delivers_locally(
    settings, join_board, crew_id, rider, other_rider
):
    # Bound but not listening, so every connection is refused.
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_port.getsockname()[1]}"
        with WorkerProcess(settings, REDIS_URL=redis_url) as worker:
            sender, receiver = join_board(worker.url, rider), join_board(worker.url, other_rider)

            message = sender.send(crew_id, "hello")

            wait_until(lambda: receiver.list_texts() == ["hello"])
            assert list_messages(other_rider, crew_id)["items"] == [message]
