from datetime import UTC, datetime, timedelta

import pytest

from hairpin.photos import urls
from tests.photos.factories import post_photo, upload_photo

NOW = datetime(2027, 3, 1, 9, 59, tzinfo=UTC)


@pytest.fixture
def set_time(monkeypatch):
    return lambda time: monkeypatch.setattr(urls, "get_current_time", lambda: time)


def test_photo_is_served_with_safe_headers(rider, client, set_time):
    set_time(NOW)

    headers = client.get(upload_photo(rider)["url"]).headers

    assert headers["Content-Type"] == "image/jpeg"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "private, max-age=3660, immutable"


def test_url_is_stable_within_a_period(rider, set_time):
    set_time(NOW - timedelta(minutes=50))
    photo = upload_photo(rider)

    set_time(NOW)

    assert post_photo(rider, photo_id=photo["id"]).json()["url"] == photo["url"]


def test_expired_url_is_refused(rider, client, set_time):
    set_time(NOW)
    photo = upload_photo(rider)

    set_time(NOW + timedelta(hours=2))

    assert client.get(photo["url"]).json()["code"] == "photo_url_invalid"


@pytest.mark.parametrize(("old", "new"), [("/thumbnail", "/full"), ("expires=", "expires=9")])
def test_edited_url_is_refused(rider, client, old, new):
    url = upload_photo(rider)["thumbnailUrl"].replace(old, new)

    assert client.get(url).status_code == 403


def test_signature_of_another_photo_is_refused(rider, client):
    first, second = upload_photo(rider), upload_photo(rider)

    assert client.get(first["url"].replace(first["id"], second["id"])).status_code == 403
