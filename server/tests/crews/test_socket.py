from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from hairpin.accounts.sessions import end_user_sessions, start_session
from hairpin.clock import get_current_time
from hairpin.crews import messages
from hairpin.crews.broadcasts import ServerEvent, queue_crew_event, take_broadcasts
from hairpin.limits import RateLimit
from hairpin.limits.crews import MAX_MESSAGE_LENGTH, MAX_SOCKET_PAYLOAD_LENGTH
from tests.crews.factories import build_schedule_fields, create_crew, list_messages
from tests.crews.sockets import wait_until


def test_message_is_acknowledged_stored_and_delivered(join_board, crew_id, rider, other_rider):
    receiver = join_board(other_rider)

    message = join_board(rider).send(crew_id, " 토요일 9시 🏍 ")

    wait_until(receiver.list_texts)
    assert (message["text"], message["author"]["nickname"]) == ("토요일 9시 🏍", "바람돌이")
    assert receiver.list_payloads("message:new") == [message]
    assert list_messages(rider, crew_id)["items"] == [message]


def test_retry_stores_and_delivers_once(join_board, crew_id, rider):
    client, message_id = join_board(rider), str(uuid4())

    first, second = (client.send(crew_id, "hello", id=message_id) for _ in range(2))

    assert first == second
    assert client.list_texts() == ["hello"]


def test_id_of_another_riders_message_is_refused(join_board, crew_id, rider, other_rider):
    message = join_board(rider).send(crew_id, "hello")

    result = join_board(other_rider).send(crew_id, "mine", id=message["id"])

    assert result["error"]["fields"] == {"id": "invalid"}


def test_concurrent_messages_get_consecutive_seqs(join_board, crew_id, rider, other_rider):
    clients = [join_board(sender) for sender in (rider, other_rider)]

    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(lambda client: client.send(crew_id, "hello"), clients * 8))

    assert sorted(result["seq"] for result in results) == list(range(1, 17))


def test_sent_at_never_decreases(join_board, crew_id, rider, monkeypatch):
    client = join_board(rider)
    first = client.send(crew_id, "first")
    monkeypatch.setattr(messages, "get_current_time", lambda: get_current_time() - timedelta(1))

    assert client.send(crew_id, "second")["sentAt"] == first["sentAt"]


def test_non_member_can_neither_join_nor_send(connect_socket, worker_url, crew_id, create_rider):
    client = connect_socket(worker_url, create_rider().access_token)

    assert client.join(crew_id)["error"]["code"] == "not_crew_member"
    assert client.send(crew_id, "hello")["error"]["code"] == "not_crew_member"


@pytest.mark.parametrize("access_token", ["invalid", None, 7])
def test_handshake_refuses_an_invalid_token(connect_socket, worker_url, access_token):
    assert connect_socket(worker_url, access_token).refusal["code"] == "unauthenticated"


def test_expired_token_is_disconnected(connect_socket, worker_url, rider, session, settings):
    short_settings = settings.model_copy(update={"access_token_lifetime_seconds": 2})
    access_token = start_session(session, short_settings, user=rider.user).access_token
    session.commit()
    client = connect_socket(worker_url, access_token)
    assert client.is_connected

    wait_until(lambda: not client.is_connected)


@pytest.mark.parametrize(
    ("event", "payload", "expected_code"),
    [
        ("message:send", "text", "validation_failed"),
        ("message:send", None, "bad_request"),
        ("crew:join", {"crewId": "1"}, "validation_failed"),
        ("crew:join", {"crewId": "00000000-0000-4000-8000-000000000000"}, "not_found"),
        ("unknown", {}, "bad_request"),
    ],
)
def test_invalid_event_is_acknowledged(join_board, rider, event, payload, expected_code):
    assert join_board(rider).call(event, payload)["error"]["code"] == expected_code


def test_unexpected_failure_is_acknowledged(join_board, crew_id, rider, monkeypatch):
    monkeypatch.setattr(messages, "get_current_time", None)

    assert join_board(rider).send(crew_id, "hello")["error"]["code"] == "internal_error"


def test_length_limit_counts_characters(join_board, crew_id, rider):
    client = join_board(rider)

    assert client.send(crew_id, "🏍" * MAX_MESSAGE_LENGTH)["seq"] == 1
    result = client.send(crew_id, "가" * (MAX_MESSAGE_LENGTH + 1))
    assert result["error"]["fields"] == {"text": "too_long"}


def test_oversized_payload_closes_the_connection(join_board, crew_id, rider):
    client = join_board(rider)

    client.emit("message:send", {"crewId": crew_id, "text": "a" * MAX_SOCKET_PAYLOAD_LENGTH})

    wait_until(lambda: not client.is_connected)


def test_rate_limit_refuses_new_messages_but_not_retries(join_board, crew_id, rider, monkeypatch):
    monkeypatch.setattr(messages, "MESSAGE_RATE", RateLimit("test", max_count=1, window_seconds=60))
    client = join_board(rider)
    message = client.send(crew_id, "first")

    assert client.send(crew_id, "second")["error"]["code"] == "rate_limited"
    assert client.send(crew_id, "first", id=message["id"]) == message


@pytest.mark.parametrize("cause", ["leave", "removal", "block"])
def test_delivery_stops_at_once(join_board, crew_id, rider, other_rider, cause):
    """The requests go to another worker, which shares only MySQL with the sockets' worker."""
    sender, receiver = join_board(rider), join_board(other_rider)
    {
        "leave": lambda: other_rider.client.delete(f"/crews/{crew_id}/membership"),
        "removal": lambda: rider.client.put(f"/crews/{crew_id}/removals/{other_rider.id}"),
        "block": lambda: other_rider.client.put(f"/blocks/{rider.id}"),
    }[cause]()

    sender.send(crew_id, "private")

    receiver.flush_events()
    assert (sender.list_texts(), receiver.list_texts()) == (["private"], [])


@pytest.mark.parametrize("cause", ["suspension", "sign_out_everywhere"])
def test_revoked_session_receives_nothing_and_is_disconnected(
    join_board, crew_id, rider, other_rider, admin_client, session, cause
):
    sender, receiver = join_board(rider), join_board(other_rider)
    if cause == "suspension":
        admin_client.put(f"/admin/users/{other_rider.id}/suspension").raise_for_status()
    else:
        end_user_sessions(session, user_id=other_rider.id)
        session.commit()

    sender.send(crew_id, "private")

    wait_until(lambda: not receiver.is_connected)
    assert receiver.list_texts() == []


def test_deleted_crew_is_announced(join_board, request_worker, crew_id, rider, other_rider):
    client = join_board(other_rider)

    request_worker(rider.client, "DELETE", f"/crews/{crew_id}")

    wait_until(lambda: client.events == [("crew:changed", {"crewId": crew_id})])


def test_deleted_crew_takes_no_message(join_board, request_worker, crew_id, rider, other_rider):
    client = join_board(other_rider)

    request_worker(rider.client, "DELETE", f"/crews/{crew_id}")

    assert client.send(crew_id, "hello")["error"]["code"] == "not_found"


def test_message_stays_within_its_crew(join_board, rider, other_rider):
    receiver = join_board(other_rider)

    join_board(rider).send(create_crew(rider), "private")

    receiver.flush_events()
    assert receiver.list_texts() == []


def test_event_without_recipients_is_not_queued(session):
    queue_crew_event(session, ServerEvent.CREW_CHANGED, crew_id=uuid4())

    assert take_broadcasts(session) == []


def test_schedule_notice_is_delivered(join_board, request_worker, crew_id, rider, other_rider):
    receiver = join_board(other_rider)

    request_worker(
        rider.client, "POST", f"/crews/{crew_id}/schedules", json=build_schedule_fields()
    )

    wait_until(receiver.list_texts)
    assert receiver.list_payloads("message:new")[0]["notice"]["title"] == "양평"


def test_removed_message_is_announced_and_unlisted(
    join_board, request_worker, crew_id, rider, other_rider, admin_client
):
    receiver = join_board(other_rider)
    message = join_board(rider).send(crew_id, "spam")

    path = f"/admin/content/crew_message/{message['id']}/remove"
    request_worker(admin_client, "POST", path, json={"reason": "spam"})

    wait_until(lambda: receiver.list_payloads("board:changed"))
    assert list_messages(other_rider, crew_id)["items"] == []
