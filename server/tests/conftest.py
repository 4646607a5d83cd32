import os
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from hairpin import provisioning
from hairpin.accounts.sessions import start_session
from hairpin.config import Settings
from hairpin.database import Base
from hairpin.main import create_app
from tests.factories import Rider, create_user
from tests.fakes import FakeOutbox

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/hairpin"


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this run or xdist worker, on the server that DATABASE_URL names."""
    server_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    url = provisioning.build_unique_database_url(server_url, label="test")
    provisioning.create_database(url)
    try:
        provisioning.migrate_database(url)
        yield url
    finally:
        provisioning.drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-0123456789-abcdefghij",
        admin_key="test-admin-key-0123456789-abcdefghijk",
        media_directory=tmp_path_factory.mktemp("media"),
        operator_name="Test Operator",
        operator_contact="operator@example.com",
        redis_url=None,
        bcrypt_rounds=4,
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, sms_gateway=FakeOutbox(), mailer=FakeOutbox())


@pytest.fixture(scope="session")
def running_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def session(app):
    """A session beside the application's. Every table is emptied after the test."""
    with app.state.database.create_session() as session:
        yield session
    with app.state.database.engine.begin() as connection:
        connection.execute(text("SET foreign_key_checks = 0"))
        for table in Base.metadata.tables.values():
            connection.execute(table.delete())
        connection.execute(text("SET foreign_key_checks = 1"))


@pytest.fixture
def create_client(app, running_client, session):
    def create(headers=None):
        client = TestClient(app, headers=headers)
        # All clients share one event loop, as the requests of one worker do.
        client.portal = running_client.portal
        return client

    return create


@pytest.fixture
def client(create_client):
    """A guest."""
    return create_client()


@pytest.fixture
def admin_client(create_client, settings):
    return create_client({"X-Admin-Key": settings.admin_key.get_secret_value()})


@pytest.fixture
def create_rider(session, settings, create_client):
    """Creates a signed-in rider without hashing a password. Takes `User` attributes."""

    def create(**overrides):
        tokens = start_session(session, settings, user=create_user(session, **overrides))
        session.commit()
        client = create_client({"Authorization": f"Bearer {tokens.access_token}"})
        return Rider(tokens.user, client, tokens.access_token, tokens.refresh_token)

    return create


@pytest.fixture
def rider(create_rider):
    return create_rider()


@pytest.fixture
def other_rider(create_rider):
    return create_rider(nickname="코너장인")


@pytest.fixture
def start_worker(settings, session):
    """Starts a second application on the same database and returns its client."""
    with ExitStack() as stack:

        def start(*, sms_gateway=None, mailer=None, **overrides):
            app = create_app(settings.model_copy(update=overrides), sms_gateway, mailer)
            return stack.enter_context(TestClient(app, raise_server_exceptions=False))

        yield start
