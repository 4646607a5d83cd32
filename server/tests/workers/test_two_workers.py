"""Two worker processes that share MySQL and a Redis of their own: `npm run test:workers`."""

import socket
from contextlib import contextmanager

import httpx
import pytest

from tests.crews.factories import build_schedule_fields, create_crew, list_messages
from tests.crews.sockets import connect_socket, wait_until  # noqa: F401 - a fixture
from tests.worker_process import WorkerProcess
from tests.workers.redis_process import RedisProcess

# python-socketio waits up to 60 s between attempts to subscribe.
SUBSCRIPTION_TIMEOUT_SECONDS = 90


@pytest.fixture(scope="module")
def redis_process(tmp_path_factory):
    process = RedisProcess(tmp_path_factory.mktemp("redis"))
    process.start()
    yield process
    process.kill()


@pytest.fixture(scope="module")
def worker_urls(settings, redis_process):
    with (
        WorkerProcess(settings, REDIS_URL=redis_process.url) as first,
        WorkerProcess(settings, REDIS_URL=redis_process.url) as second,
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


@pytest.fixture
def clients(worker_urls, redis_process, join_board, rider, other_rider):
    """One member on each worker."""
    clients = [join_board(worker_urls[0], rider), join_board(worker_urls[1], other_rider)]
    wait_for_subscriptions(redis_process)
    return clients


def wait_for_subscriptions(redis_process):
    wait_until(lambda: redis_process.count_subscribers() == 2, SUBSCRIPTION_TIMEOUT_SECONDS)


@contextmanager
def interrupt_redis(redis_process):
    redis_process.kill()
    try:
        yield
    finally:
        redis_process.start()
    wait_for_subscriptions(redis_process)


def test_messages_cross_workers_in_both_directions(clients, crew_id):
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


@pytest.mark.parametrize("outage_message_count", [0, 2])
def test_open_sockets_receive_messages_after_redis_restarts(
    clients, redis_process, crew_id, outage_message_count
):
    # Each worker then holds a publishing connection that the restart breaks.
    for client in clients:
        client.send(crew_id, "before")
    with interrupt_redis(redis_process):
        for client in clients[:outage_message_count]:
            client.send(crew_id, "during")

    for client in clients:
        client.send(crew_id, "after")

    wait_until(lambda: all(client.list_texts().count("after") == 2 for client in clients))


def test_message_sent_while_redis_is_down_shows_in_last_seq(clients, redis_process, crew_id):
    sender, receiver = clients

    with interrupt_redis(redis_process):
        message = sender.send(crew_id, "during")

        assert receiver.join(crew_id)["lastSeq"] == message["seq"]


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
