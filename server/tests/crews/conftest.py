import socket
from threading import Thread

import httpx
import pytest
import uvicorn

from hairpin.crews import socket_server
from hairpin.main import create_app
from tests.crews.factories import create_crew
from tests.crews.sockets import connect_socket, wait_until  # noqa: F401 - a fixture


@pytest.fixture
def crew_id(rider, other_rider):
    """A crew that `rider` leads and `other_rider` belongs to."""
    return create_crew(rider, other_rider)


@pytest.fixture(scope="session")
def worker_url(settings):
    """A worker on a loopback port, since TestClient cannot carry a Socket.IO client."""
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.MonkeyPatch.context() as patch:
        patch.setattr(socket_server, "REVOCATION_CHECK_SECONDS", 0.2)
        server = uvicorn.Server(uvicorn.Config(create_app(settings, None, None), log_config=None))
        thread = Thread(target=server.run, kwargs={"sockets": [listener]}, daemon=True)
        thread.start()
        wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture(scope="session")
def request_worker(worker_url):
    """Sends a request with `client`'s headers to the worker that holds the sockets."""
    with httpx.Client(base_url=worker_url, trust_env=False) as worker:
        yield lambda client, method, path, **options: worker.request(
            method, path, headers=client.headers, **options
        ).raise_for_status()


@pytest.fixture
def join_board(connect_socket, worker_url, crew_id):  # noqa: F811
    def join(rider):
        client = connect_socket(worker_url, rider.access_token)
        assert "error" not in client.join(crew_id)
        return client

    return join
