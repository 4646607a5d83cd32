from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from hairpin.accounts.models import VerificationCode
from hairpin.clock import get_current_time
from hairpin.limits.accounts import (
    CODE_RATE_PER_RECIPIENT,
    CODE_RESEND_RATE,
    MAX_VERIFICATION_ATTEMPTS,
)
from tests.accounts.requests import get_incorrect_code
from tests.factories import create_user

PHONE_NUMBER = "+821012345678"
PROFILE = {"nickname": "바람돌이", "acceptsTerms": True}


def post_code_request(client, **overrides):
    return client.post("/auth/phone/code", json={"phoneNumber": PHONE_NUMBER} | overrides)


def post_code(client, code, **overrides):
    body = {"phoneNumber": PHONE_NUMBER, "code": code, "profile": PROFILE}
    return client.post("/auth/phone/login", json=body | overrides)


@pytest.fixture
def code(client, sms_outbox):
    post_code_request(client)
    return sms_outbox.messages[-1].code


@pytest.mark.parametrize(
    "spelling",
    [
        "010-1234-5678",
        "01012345678",
        "+82 10 1234 5678",
        "+82 010-1234-5678",
        "０１０１２３４５６７８",
    ],
)
def test_every_spelling_of_a_number_signs_in_one_user(client, session, code, spelling):
    user = create_user(session, email=None, phone_number=PHONE_NUMBER)

    response = post_code(client, code, phoneNumber=spelling, profile=None)

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("phone_number", ["010-1234", "02-123-4567", "+1 202 555 0100", "hello"])
def test_only_korean_mobile_numbers_are_accepted(client, phone_number):
    response = post_code_request(client, phoneNumber=phone_number)

    assert response.json()["fields"] == {"phoneNumber": "invalid"}


def test_new_number_needs_a_profile(client, code):
    assert post_code(client, code, profile=None).json()["code"] == "profile_required"


def test_code_stays_valid_until_the_profile_arrives(client, code):
    post_code(client, code, profile=None)

    user = post_code(client, code).json()["user"]

    assert (user["nickname"], user["phoneNumber"]) == ("바람돌이", PHONE_NUMBER)


def test_incorrect_code_does_not_reveal_that_a_number_is_new(client, code):
    response = post_code(client, get_incorrect_code(code), profile=None)

    assert response.json()["fields"] == {"code": "incorrect_code"}


def test_code_works_once_under_concurrency(client, code):
    with ThreadPoolExecutor(4) as executor:
        statuses = executor.map(lambda _: post_code(client, code).status_code, range(4))

    assert sorted(statuses) == [200, 422, 422, 422]


def test_code_is_bound_to_its_number(client, code):
    assert post_code(client, code, phoneNumber="010-8765-4321").status_code == 422


def test_code_expires(client, session, code):
    session.execute(update(VerificationCode).values(expires_at=get_current_time()))
    session.commit()

    assert post_code(client, code).json()["code"] == "expired_code"


@pytest.mark.parametrize(
    ("failure_count", "expected_status"),
    [(MAX_VERIFICATION_ATTEMPTS - 1, 200), (MAX_VERIFICATION_ATTEMPTS, 422)],
)
def test_code_allows_few_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        post_code(client, get_incorrect_code(code))

    assert post_code(client, code).status_code == expected_status


def test_new_code_restores_the_attempts(client, code, sms_outbox, clear_rate_limits):
    for _ in range(MAX_VERIFICATION_ATTEMPTS):
        post_code(client, get_incorrect_code(code))
    clear_rate_limits()

    post_code_request(client)

    assert post_code(client, sms_outbox.messages[-1].code).status_code == 200


def test_immediate_resend_is_refused(client, code, sms_outbox):
    response = post_code_request(client, phoneNumber="010-1234-5678")

    assert (response.status_code, len(sms_outbox.messages)) == (429, 1)


def test_codes_per_number_are_limited(app, client, sms_outbox):
    for _ in range(CODE_RATE_PER_RECIPIENT.max_count + 1):
        post_code_request(client)
        app.state.rate_limiter.reset(CODE_RESEND_RATE, PHONE_NUMBER)

    assert len(sms_outbox.messages) == CODE_RATE_PER_RECIPIENT.max_count


@pytest.mark.parametrize("language", ["en", "ko"])
def test_text_fits_one_sms(client, sms_outbox, language):
    post_code_request(client, language=language)

    assert len(sms_outbox.messages[0].text.encode("euc-kr")) <= 90


def test_gateway_failure_is_reported(client, sms_outbox):
    sms_outbox.is_failing = True

    assert post_code_request(client).json()["code"] == "sms_delivery_failed"


def test_phone_sign_in_is_off_without_a_gateway(start_worker, mail_outbox):
    client = start_worker(mailer=mail_outbox)

    assert client.get("/auth/methods").json() == {"phone": False, "passwordReset": True}
    assert post_code_request(client).json()["code"] == "method_unavailable"
