from uuid import uuid4

from hairpin.limits.moderation import REPORTS_TO_HIDE_CONTENT


def build_post_body(**overrides):
    defaults = {
        "id": str(uuid4()),
        "category": "ride",
        "title": "새벽 유명산",
        "body": "안개가 걷히는 걸 보고 왔어요.",
        "photoIds": [],
    }
    return defaults | overrides


def create_post(rider, **overrides):
    """Returns the new post's id."""
    response = rider.client.post("/posts", json=build_post_body(**overrides))
    return response.raise_for_status().json()["id"]


def post_comment(rider, post_id, **overrides):
    body = {"id": str(uuid4()), "body": "사진 멋져요"} | overrides
    return rider.client.post(f"/posts/{post_id}/comments", json=body)


def create_comment(rider, post_id, **overrides):
    """Returns the new comment's id."""
    return post_comment(rider, post_id, **overrides).raise_for_status().json()["id"]


def get_post(client, post_id):
    return client.get(f"/posts/{post_id}").raise_for_status().json()


def list_ids(client, path, **params):
    page = client.get(path, params=params).raise_for_status().json()
    return [item["id"] for item in page["items"]]


def post_report(rider, content_id, content_type="post", reason="spam"):
    body = {"contentType": content_type, "contentId": content_id, "reason": reason}
    return rider.client.post("/reports", json=body)


def hide_by_reports(create_rider, content_id, content_type="post"):
    """Returns the reporters."""
    reporters = [create_rider() for _ in range(REPORTS_TO_HIDE_CONTENT)]
    for reporter in reporters:
        post_report(reporter, content_id, content_type).raise_for_status()
    return reporters
