import pytest

from tests.community.factories import create_post, hide_by_reports, post_report
from tests.market.factories import create_listing
from tests.photos.factories import upload_photo

CONTENT_FACTORIES = {"post": create_post, "listing": create_listing}


@pytest.fixture(params=CONTENT_FACTORIES)
def content_type(request):
    return request.param


@pytest.fixture
def photo(rider):
    return upload_photo(rider)


@pytest.fixture
def content_id(rider, content_type, photo):
    return CONTENT_FACTORIES[content_type](rider, photoIds=[photo["id"]])


def test_hiding_revokes_photo_urls(client, create_rider, content_type, content_id, photo):
    hide_by_reports(create_rider, content_id, content_type)

    assert client.get(photo["url"]).status_code == 403


def test_removal_revokes_photo_urls(client, admin_client, content_type, content_id, photo):
    path = f"/admin/content/{content_type}/{content_id}/remove"

    admin_client.post(path, json={"reason": "abuse"}).raise_for_status()

    assert client.get(photo["url"]).status_code == 403


def test_suspension_revokes_photo_urls(client, admin_client, rider, content_id, photo):
    admin_client.put(f"/admin/users/{rider.id}/suspension").raise_for_status()

    assert client.get(photo["url"]).status_code == 403


def test_dismissing_a_report_keeps_photo_urls(
    client, admin_client, other_rider, content_type, content_id, photo
):
    post_report(other_rider, content_id, content_type).raise_for_status()

    admin_client.post(f"/admin/content/{content_type}/{content_id}/restore").raise_for_status()

    assert client.get(photo["url"]).status_code == 200


def test_hiding_keeps_the_photo_urls_of_other_content(
    client, rider, create_rider, content_type, content_id
):
    other_photo = upload_photo(rider)
    CONTENT_FACTORIES[content_type](rider, photoIds=[other_photo["id"]])

    hide_by_reports(create_rider, content_id, content_type)

    assert client.get(other_photo["url"]).status_code == 200


def test_operator_downloads_the_photos_of_hidden_content(
    admin_client, create_rider, content_type, content_id
):
    hide_by_reports(create_rider, content_id, content_type)

    [item] = admin_client.get("/admin/reports").json()["items"]

    assert admin_client.get(item["photos"][0]["url"]).status_code == 200
