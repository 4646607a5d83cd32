"""A blocking Socket.IO client, and its fixture."""

import time
from contextlib import ExitStack
from functools import partial

import pytest
import socketio
from anyio.from_thread import start_blocking_portal

TIMEOUT_SECONDS = 10


def wait_until(predicate, timeout_seconds=TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was false for {timeout_seconds} s"
        time.sleep(0.01)


class SocketClient:
    def __init__(self, portal, url, access_token):
        self.events = []
        self.refusal = None
        self._portal = portal
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda name, payload: self.events.append((name, payload)))
        self._client.on("connect_error", lambda error: setattr(self, "refusal", error["data"]))
        options = {"transports": ["websocket"], "auth": {"token": access_token}, "wait": False}
        portal.call(partial(self._client.connect, url, **options))
        wait_until(lambda: self.is_connected or self.refusal)

    @property
    def is_connected(self):
        return "/" in self._client.namespaces

    def call(self, event, payload):
        return self._portal.call(
            partial(self._client.call, event, payload, timeout=TIMEOUT_SECONDS)
        )

    def emit(self, event, payload):
        self._portal.call(self._client.emit, event, payload)

    def join(self, crew_id):
        return self.call("crew:join", {"crewId": crew_id})

    def send(self, crew_id, text, **fields):
        return self.call("message:send", {"crewId": crew_id, "text": text, **fields})

    def list_payloads(self, event):
        return [payload for name, payload in self.events if name == event]

    def list_texts(self):
        return [message["text"] for message in self.list_payloads("message:new")]

    def flush_events(self):
        """Complete a round trip, after which every earlier event has been received."""
        self.call("unknown", {})

    def close(self):
        self._portal.call(self._client.disconnect)


@pytest.fixture
def connect_socket():
    with start_blocking_portal() as portal, ExitStack() as stack:

        def connect(url, access_token):
            client = SocketClient(portal, url, access_token)
            stack.callback(client.close)
            return client

        yield connect
