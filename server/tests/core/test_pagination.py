import pytest

from hairpin.clock import get_current_time
from tests.factories import create_user


def get_page(client, **params):
    return client.get("/samples/users", params=params).json()


def test_pages_cover_rows_with_equal_timestamps_once(sample_client, session):
    created_at = get_current_time()
    for nickname in "abcd":
        create_user(session, nickname=nickname, created_at=created_at)

    first_page = get_page(sample_client, limit=2)
    second_page = get_page(sample_client, limit=2, cursor=first_page["nextCursor"])

    assert sorted(first_page["items"] + second_page["items"]) == list("abcd")
    assert second_page["nextCursor"] is None


def test_new_row_does_not_shift_the_next_page(sample_client, session):
    for nickname in "abc":
        create_user(session, nickname=nickname)
    cursor = get_page(sample_client, limit=2)["nextCursor"]

    create_user(session, nickname="d")

    assert get_page(sample_client, cursor=cursor)["items"] == ["a"]


@pytest.mark.parametrize("cursor", ["x", "W10=", "커서"])
def test_malformed_cursor_is_refused(sample_client, cursor):
    assert get_page(sample_client, cursor=cursor)["fields"] == {"cursor": "invalid"}
