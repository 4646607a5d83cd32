import unicodedata
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, update

from hairpin.accounts.models import AuthSession, User
from hairpin.clock import get_current_time
from hairpin.limits.accounts import SIGN_IN_RATE_PER_EMAIL, SIGN_UP_RATE_PER_ADDRESS
from tests.accounts.requests import EMAIL, PASSWORD, post_sign_in, post_sign_up


def test_sign_up_signs_the_new_user_in(client):
    access_token = post_sign_up(client).json()["accessToken"]

    user = client.get("/me", headers={"Authorization": f"Bearer {access_token}"}).json()

    assert (user["email"], user["nickname"]) == (EMAIL, "바람돌이")


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"email": ""}, {"email": "required"}),
        ({"email": "rider@example"}, {"email": "invalid"}),
        ({"email": "rider@example.com\nBcc: other@example.com"}, {"email": "invalid"}),
        ({"password": "1234567"}, {"password": "too_short"}),
        ({"password": "a" * 129}, {"password": "too_long"}),
        ({"nickname": " 가 "}, {"nickname": "too_short"}),
        ({"nickname": "\u3164\u3164"}, {"nickname": "required"}),
        ({"nickname": "가" * 21}, {"nickname": "too_long"}),
        ({"acceptsTerms": False}, {"acceptsTerms": "invalid"}),
    ],
)
def test_sign_up_rejects_an_invalid_field(client, overrides, expected_fields):
    assert post_sign_up(client, **overrides).json()["fields"] == expected_fields


def test_sign_up_rejects_a_taken_email_in_any_case(client):
    post_sign_up(client)

    response = post_sign_up(client, email=EMAIL.upper())

    assert (response.status_code, response.json()["fields"]) == (409, {"email": "email_taken"})


def test_concurrent_sign_ups_create_one_account(client):
    with ThreadPoolExecutor(4) as executor:
        statuses = executor.map(lambda _: post_sign_up(client).status_code, range(4))

    assert sorted(statuses) == [201, 409, 409, 409]


def test_sign_up_is_rate_limited_per_address(client):
    for index in range(SIGN_UP_RATE_PER_ADDRESS.max_count):
        post_sign_up(client, email=f"rider{index}@example.com")

    assert post_sign_up(client).status_code == 429


def test_secrets_are_stored_hashed(client, session):
    refresh_token = post_sign_up(client).json()["refreshToken"]

    assert PASSWORD not in session.scalar(select(User.password_hash))
    assert session.scalar(select(AuthSession.refresh_token_hash)) not in refresh_token.encode()


def test_sign_up_records_the_accepted_terms_version(client, session):
    post_sign_up(client)

    assert session.scalar(select(User.terms_version)) == client.get("/auth/terms").json()["version"]


@pytest.mark.parametrize(("language", "expected_word"), [("en", "location"), ("ko", "위치정보")])
def test_terms_cover_location_use(client, language, expected_word):
    sections = client.get("/auth/terms", params={"language": language}).json()["sections"]

    assert any(expected_word in section["heading"] for section in sections)


def test_sign_in_ignores_case_and_outer_spaces_of_the_email(client):
    user = post_sign_up(client).json()["user"]

    assert post_sign_in(client, email=" Rider@Example.COM ").json()["user"] == user


def test_wrong_password_and_unknown_email_are_indistinguishable(client):
    post_sign_up(client)

    wrong_password = post_sign_in(client, password="incorrect")
    unknown_email = post_sign_in(client, email="nobody@example.com")

    assert wrong_password.json()["code"] == "invalid_credentials"
    assert wrong_password.json() == unknown_email.json()


def test_password_is_compared_beyond_72_bytes(client):
    post_sign_up(client, password="가" * 30 + "1")

    assert post_sign_in(client, password="가" * 30 + "2").status_code == 401


def test_password_matches_in_any_unicode_form(client):
    password = "한계령고갯길라이딩"
    post_sign_up(client, password=password)

    assert post_sign_in(client, password=unicodedata.normalize("NFD", password)).status_code == 200


def test_failed_sign_ins_are_rate_limited_across_workers(client, start_worker):
    post_sign_up(client)
    for _ in range(SIGN_IN_RATE_PER_EMAIL.max_count):
        post_sign_in(client, password="incorrect")

    response = post_sign_in(start_worker())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_successful_sign_ins_do_not_exhaust_the_email_limit(client):
    post_sign_up(client)
    for _ in range(SIGN_IN_RATE_PER_EMAIL.max_count):
        post_sign_in(client)

    assert post_sign_in(client).status_code == 200


def test_suspended_user_cannot_sign_in(client, session):
    post_sign_up(client)
    session.execute(update(User).values(suspended_at=get_current_time()))
    session.commit()

    assert post_sign_in(client).json()["code"] == "account_suspended"
