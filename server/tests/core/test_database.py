import socket
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, text

from hairpin.accounts.models import User
from tests.factories import create_user


def count_users(session):
    return session.scalar(select(func.count(User.id)))


def test_successful_request_is_committed(sample_client, session):
    sample_client.post("/samples/users")

    assert count_users(session) == 1


def test_refused_request_is_rolled_back(sample_client, session):
    sample_client.post("/samples/users", params={"refuse": True})

    assert count_users(session) == 0


def test_failed_commit_is_reported_to_the_client(sample_client, rider):
    response = sample_client.post("/samples/users", params={"email": rider.user.email})

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


def test_more_requests_than_connections_and_threads_all_finish(create_sample_client):
    with create_sample_client(database_pool_size=2) as client, ThreadPoolExecutor(100) as executor:
        responses = list(executor.map(lambda _: client.post("/samples/users"), range(100)))

    assert {response.status_code for response in responses} == {200}


def test_unreachable_database_is_a_503(start_worker):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        closed_port = listener.getsockname()[1]
    client = start_worker(database_url=f"mysql+pymysql://root@127.0.0.1:{closed_port}/hairpin")

    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_lost_connection_is_replaced(start_worker, session):
    client = start_worker()
    with client.app.state.database.engine.connect() as connection:
        connection_id = connection.scalar(select(func.connection_id()))

    session.execute(text(f"KILL {connection_id}"))

    assert client.get("/health").json() == {"status": "ok"}


def test_timestamp_keeps_its_instant_and_microseconds(session):
    created_at = datetime(2027, 1, 1, 9, 0, 0, 123456, tzinfo=ZoneInfo("Asia/Seoul"))

    create_user(session, created_at=created_at)

    assert session.scalar(select(User.created_at)) == created_at


def test_connection_returns_to_the_pool_without_its_uncommitted_rows(start_worker):
    database = start_worker(database_pool_size=1).app.state.database
    with database.create_session() as abandoned_session:
        abandoned_session.add(User(nickname="코너장인", terms_version="1"))
        abandoned_session.flush()

    with database.create_session() as next_session:
        assert count_users(next_session) == 0
