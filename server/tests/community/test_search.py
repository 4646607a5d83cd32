import unicodedata
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from hairpin.community import search
from hairpin.community.models import Post
from tests.community.factories import create_post, list_ids


def search_ids(client, text, **params):
    return list_ids(client, "/posts/search", text=text, **params)


@pytest.mark.parametrize(
    "text", ["타이어", "교체 타이어", "mt-07", "앞", unicodedata.normalize("NFD", "타이어")]
)
def test_search_matches_parts_of_the_title_and_body(rider, client, text):
    post_id = create_post(rider, title="MT-07 정비", body="앞타이어를 교체했어요")
    create_post(rider)

    assert search_ids(client, text) == [post_id]


def test_search_requires_every_word(rider, client):
    create_post(rider, body="타이어 교체")

    assert search_ids(client, "타이어 체인") == []


@pytest.mark.parametrize("text", ["%", "_", "\\", "/", "'", "🛵"])
def test_search_treats_a_symbol_as_text(rider, client, text):
    post_id = create_post(rider, body=f"a{text}b")
    create_post(rider, body="a😀b")

    assert search_ids(client, text) == [post_id]


def test_search_filters_by_category(rider, client):
    post_id = create_post(rider, category="advice", body="체인")
    create_post(rider, category="ride", body="체인")

    assert search_ids(client, "체인", category="advice") == [post_id]


def test_search_stops_at_the_end_of_its_window(rider, client, monkeypatch):
    monkeypatch.setattr(search, "MAX_POSTS_PER_SEARCH_REQUEST", 2)
    for body in ["체인", "오일", "오일"]:
        create_post(rider, body=body)

    page = client.get("/posts/search", params={"text": "체인"}).json()

    assert page["items"] == []
    assert page["nextCursor"] is not None


@pytest.mark.parametrize("limit", [1, 20])
def test_search_pages_find_each_match_once_among_equal_times(
    rider, client, session, monkeypatch, limit
):
    monkeypatch.setattr(search, "MAX_POSTS_PER_SEARCH_REQUEST", 3)
    post_ids = [create_post(rider, body=body) for body in ["체인", "오일"] * 4]
    session.execute(update(Post).values(created_at=datetime(2027, 1, 1, tzinfo=UTC)))
    session.commit()

    found_ids = []
    params = {"text": "체인", "limit": limit}
    while True:
        page = client.get("/posts/search", params=params).json()
        found_ids += [post["id"] for post in page["items"]]
        if page["nextCursor"] is None:
            break
        params["cursor"] = page["nextCursor"]

    assert sorted(found_ids) == sorted(post_ids[::2])
