from datetime import timedelta

from sqlalchemy import event

from hairpin.accounts import access_tokens
from hairpin.clock import get_current_time
from tests.community.factories import create_comment, create_post, list_ids
from tests.photos.factories import upload_photo


def count_queries(app, send_request):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(app.state.database.engine, "before_cursor_execute", record_statement)
    try:
        send_request()
    finally:
        event.remove(app.state.database.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_feed_lists_one_category_newest_first(rider, client):
    post_ids = [create_post(rider, category="advice") for _ in range(2)]
    create_post(rider, category="ride")

    assert list_ids(client, "/posts", category="advice") == post_ids[::-1]


def test_new_post_does_not_shift_the_next_page(rider, client):
    post_ids = [create_post(rider) for _ in range(3)]
    cursor = client.get("/posts", params={"limit": 2}).json()["nextCursor"]
    create_post(rider)

    assert list_ids(client, "/posts", cursor=cursor) == [post_ids[0]]


def test_feed_lists_one_riders_posts(rider, other_rider, client):
    post_id = create_post(rider)
    create_post(other_rider)

    assert list_ids(client, "/posts", authorId=str(rider.id)) == [post_id]


def test_feed_page_takes_a_fixed_number_of_queries(app, rider, create_rider, client):
    for author in [create_rider() for _ in range(5)]:
        post_id = create_post(author, photoIds=[upload_photo(author)["id"]])
        create_comment(rider, post_id)
        rider.client.put(f"/posts/{post_id}/reactions/like").raise_for_status()

    assert count_queries(app, lambda: list_ids(client, "/posts")) == 2
    # Authentication adds one.
    assert count_queries(app, lambda: list_ids(rider.client, "/posts")) == 3


def test_feed_refuses_a_token_after_sign_out(rider):
    rider.client.get("/posts").raise_for_status()

    rider.client.post("/auth/logout", json={"refreshToken": rider.refresh_token})

    assert rider.client.get("/posts").status_code == 401


def test_feed_refuses_a_suspended_rider(rider, admin_client):
    rider.client.get("/posts").raise_for_status()

    admin_client.put(f"/admin/users/{rider.id}/suspension")

    assert rider.client.get("/posts").status_code == 401


def test_feed_refuses_a_token_that_expired_after_its_first_use(rider, monkeypatch):
    rider.client.get("/posts").raise_for_status()
    tomorrow = get_current_time() + timedelta(days=1)

    monkeypatch.setattr(access_tokens, "get_current_time", lambda: tomorrow)

    assert rider.client.get("/posts").status_code == 401
