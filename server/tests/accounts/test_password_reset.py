import pytest

from hairpin.limits.accounts import MAX_VERIFICATION_ATTEMPTS, SIGN_IN_RATE_PER_EMAIL
from tests.accounts.requests import EMAIL, get_incorrect_code, post_sign_in, post_sign_up

NEW_PASSWORD = "battery staple"
UNKNOWN_EMAIL = "nobody@example.com"


def post_code_request(client, email=EMAIL):
    return client.post("/auth/password-reset/code", json={"email": email})


def post_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-reset", json=body)


@pytest.fixture
def code(client, mail_outbox):
    post_sign_up(client)
    post_code_request(client)
    return mail_outbox.messages[-1].code


def test_reset_replaces_the_password(client, code):
    post_reset(client, code)

    assert post_sign_in(client).status_code == 401
    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_ends_earlier_sessions_and_starts_one(client, code):
    sessions = [post_sign_in(client).json(), post_reset(client, code).json()]

    statuses = [client.post("/auth/refresh", json=tokens).status_code for tokens in sessions]

    assert statuses == [401, 200]


def test_reset_code_works_once(client, code):
    post_reset(client, code)

    assert post_reset(client, code).json()["code"] == "expired_code"


def test_reset_lifts_the_sign_in_limit(client, code):
    for _ in range(SIGN_IN_RATE_PER_EMAIL.max_count):
        post_sign_in(client, password="incorrect")

    post_reset(client, code)

    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_unknown_email_is_accepted_and_gets_no_mail(client, mail_outbox):
    response = post_code_request(client, UNKNOWN_EMAIL)

    assert (response.status_code, mail_outbox.messages) == (204, [])


def test_failed_attempts_do_not_reveal_an_account(client, code):
    post_code_request(client, UNKNOWN_EMAIL)

    def collect_responses(email):
        attempts = range(MAX_VERIFICATION_ATTEMPTS + 1)
        return [post_reset(client, get_incorrect_code(code), email).json() for _ in attempts]

    assert collect_responses(UNKNOWN_EMAIL) == collect_responses(EMAIL)


def test_mail_failure_does_not_reveal_an_account(client, mail_outbox):
    post_sign_up(client)
    mail_outbox.is_failing = True

    assert post_code_request(client).status_code == 204


def test_reset_is_off_without_a_mailer(start_worker, sms_outbox):
    client = start_worker(sms_gateway=sms_outbox)

    assert client.get("/auth/methods").json() == {"phone": True, "passwordReset": False}
    assert post_code_request(client).json()["code"] == "method_unavailable"
