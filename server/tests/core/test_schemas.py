import unicodedata

import pytest


@pytest.mark.parametrize(
    ("typed_text", "expected_text"),
    [
        (unicodedata.normalize("NFD", "한계령라이"), "한계령라이"),
        ("  a \n b\u200b ", "a b"),
        ("a\x00\u202eb", "ab"),
        ("\u200e타\u2060이\u2060어\u200f", "타이어"),
        ("👨‍🔧", "👨‍🔧"),
    ],
)
def test_single_line_text_is_normalized(sample_client, typed_text, expected_text):
    response = sample_client.post("/samples/echo", json={"shortTitle": typed_text})

    assert response.json()["shortTitle"] == expected_text


def test_multiline_text_keeps_line_breaks(sample_client):
    response = sample_client.post("/samples/echo", json={"shortTitle": "ab", "story": "a\r\n\nb\n"})

    assert response.json()["story"] == "a\n\nb"


def test_timestamp_is_converted_to_utc(sample_client):
    body = {"shortTitle": "ab", "startedAt": "2027-01-01T09:00:00+09:00"}

    response = sample_client.post("/samples/echo", json=body)

    assert response.json()["startedAt"] == "2027-01-01T00:00:00Z"
