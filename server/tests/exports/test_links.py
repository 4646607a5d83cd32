import logging

import pytest
from sqlalchemy import delete

from hairpin.accounts.models import User
from hairpin.exports import links
from hairpin.limits.exports import ACCOUNT_DOWNLOAD_RATE, ACCOUNT_EXPORT_LINK_RATE
from hairpin.logs import RedactingFormatter
from tests.exports.requests import create_link, post_link
from tests.rides.factories import upload_ride


@pytest.fixture(params=["account", "ride"])
def path(request, rider):
    return f"/exports/rides/{upload_ride(rider)}" if request.param == "ride" else "/exports/account"


def test_link_needs_no_other_credential(rider, client, path):
    response = client.get(create_link(rider, path))

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


def test_link_expires(rider, client, path, monkeypatch):
    monkeypatch.setattr(links, "EXPORT_LINK_LIFETIME_SECONDS", -1)

    assert client.get(create_link(rider, path)).json()["code"] == "export_link_expired"


def test_link_ends_with_the_session(rider, client, path):
    url = create_link(rider, path)
    client.post("/auth/logout", json={"refreshToken": rider.refresh_token}).raise_for_status()

    assert client.get(url).status_code == 410


def test_link_ends_with_the_account(session, rider, client, path):
    url = create_link(rider, path)
    session.execute(delete(User).where(User.id == rider.id))
    session.commit()

    assert client.get(url).status_code == 410


def test_token_opens_only_its_own_path(rider, client):
    token = create_link(rider, f"/exports/rides/{upload_ride(rider)}").partition("token=")[2]

    assert client.get("/exports/account", params={"token": token}).status_code == 410
    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_other_riders_ride_gets_no_link(rider, other_rider):
    assert post_link(other_rider, f"/exports/rides/{upload_ride(rider)}").status_code == 404


def test_access_log_omits_the_token(rider):
    record = logging.makeLogRecord({"msg": "GET %s HTTP/1.1", "args": (create_link(rider),)})

    assert RedactingFormatter().format(record) == "GET /exports/account HTTP/1.1"


def test_links_are_rate_limited(rider):
    for _ in range(ACCOUNT_EXPORT_LINK_RATE.max_count):
        create_link(rider)

    assert post_link(rider).status_code == 429


def test_downloads_are_rate_limited(app, rider, client):
    for _ in range(ACCOUNT_DOWNLOAD_RATE.max_count):
        app.state.rate_limiter.consume(ACCOUNT_DOWNLOAD_RATE, rider.id)

    assert client.get(create_link(rider)).status_code == 429
