import pytest

from hairpin.limits.requests import MAX_REQUEST_BODY_BYTES


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({}, {"shortTitle": "required"}),
        ({"shortTitle": "  "}, {"shortTitle": "required"}),
        ({"shortTitle": "a"}, {"shortTitle": "too_short"}),
        ({"shortTitle": "abcdef"}, {"shortTitle": "too_long"}),
        ({"shortTitle": 5}, {"shortTitle": "invalid"}),
        ({"shortTitle": "ab", "speeds": [1, 301]}, {"speeds.1": "out_of_range"}),
        ({"shortTitle": "ab", "speeds": [1] * 4}, {"speeds": "too_long"}),
        ({"shortTitle": "ab", "startedAt": "2027-01-01T09:00:00"}, {"startedAt": "invalid"}),
        (
            {"shortTitle": "ab", "startedAt": "0001-01-01T00:00+09:00"},
            {"startedAt": "out_of_range"},
        ),
    ],
)
def test_validation_failure_names_the_field(sample_client, body, expected_fields):
    response = sample_client.post("/samples/echo", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
    assert response.json()["fields"] == expected_fields


@pytest.mark.parametrize(
    "content",
    [b"{", b"[]", b"\xff\xfe\xfd", b'{"shortTitle": "a\\ud800"}', b'{"speeds": [NaN]}'],
)
def test_malformed_body_is_refused(sample_client, content):
    headers = {"Content-Type": "application/json"}

    response = sample_client.post("/samples/echo", content=content, headers=headers)

    assert response.json()["code"] in {"bad_request", "validation_failed"}


@pytest.mark.parametrize(
    ("path", "expected_status", "expected_code"),
    [("/missing", 404, "not_found"), ("/auth/refresh", 405, "method_not_allowed")],
)
def test_routing_failure_uses_the_error_body(client, path, expected_status, expected_code):
    response = client.get(path)

    assert response.status_code == expected_status
    assert (response.json()["code"], response.json()["fields"]) == (expected_code, {})


def test_declared_oversized_body_is_refused_unread(client):
    headers = {"Content-Length": str(MAX_REQUEST_BODY_BYTES + 1)}

    response = client.post("/auth/refresh", content=b"{}", headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_chunked_oversized_body_is_refused(client):
    response = client.post("/auth/refresh", content=iter([b" " * MAX_REQUEST_BODY_BYTES, b"{}"]))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
