import pytest

from hairpin.accounts.terms import load_texts
from hairpin.limits.accounts import SIGN_IN_RATE_PER_EMAIL
from tests.accounts.requests import EMAIL, PASSWORD, post_sign_in
from tests.community.factories import create_post
from tests.crews.factories import create_crew, insert_messages, list_messages
from tests.profile.factories import is_deleted

PATHS = ["/terms", "/privacy", "/account-deletion"]
TYPED_PHONE_NUMBER = "010-1234-5678"


def submit_form(client, **fields):
    return client.post("/account-deletion?language=en", data=fields)


def submit_password(client, **overrides):
    return submit_form(client, **{"email": EMAIL, "password": PASSWORD} | overrides)


@pytest.mark.parametrize("language", ["en", "ko"])
@pytest.mark.parametrize("path", PATHS)
def test_page_names_the_operator(client, settings, path, language):
    html = client.get(path, params={"language": language}).raise_for_status().text

    assert f'<html lang="{language}">' in html
    assert settings.operator_contact in html


@pytest.mark.parametrize("section", ["pages", "deletion", "errors", "error_pages"])
def test_languages_have_the_same_texts(section):
    english, korean = load_texts("pages.en.toml"), load_texts("pages.ko.toml")

    assert english[section].keys() == korean[section].keys()


def test_operator_name_is_escaped(start_worker):
    html = start_worker(operator_name="R&D <b>$team").get("/privacy").text

    assert "R&amp;D &lt;b&gt;$team" in html
    assert "<b>" not in html


def test_typed_email_is_escaped(client):
    assert 'value="&#34;&gt;&lt;b&gt;"' in submit_password(client, email='"><b>').text


def test_app_reads_the_privacy_notice(client, settings):
    notice = client.get("/auth/privacy", params={"language": "en"}).json()

    assert notice["sections"][-1]["body"].endswith(settings.operator_contact)


def test_password_deletes_the_account(client, rider):
    assert "Your account is deleted" in submit_password(client).text
    assert is_deleted(client, rider)


def test_checkbox_deletes_the_posts(client, rider):
    post_id = create_post(rider)

    submit_password(client, deletes_posts="on")

    assert client.get(f"/posts/{post_id}").status_code == 404


def test_incorrect_password_and_unknown_email_get_the_same_page(client, rider):
    known = submit_password(client, password="incorrect")
    unknown = submit_password(client, email="nobody@example.com")

    assert known.status_code == unknown.status_code == 401
    assert known.text == unknown.text.replace("nobody@example.com", EMAIL)
    assert not is_deleted(client, rider)


def test_attempts_share_the_limit_of_sign_in(client, rider):
    for _ in range(SIGN_IN_RATE_PER_EMAIL.max_count):
        post_sign_in(client, password="incorrect")

    assert submit_password(client).status_code == 429


def test_code_deletes_a_phone_account(client, phone_rider, sms_outbox):
    submit_form(client, step="phone", phone_number=TYPED_PHONE_NUMBER)

    code = sms_outbox.messages[-1].code
    submit_form(client, step="code", phone_number=TYPED_PHONE_NUMBER, code=code)

    assert is_deleted(client, phone_rider)


@pytest.mark.parametrize("code_format", ["{}{} ", "{} {}", "\u200e{}\u00a0{}"])
def test_pasted_code_is_accepted(client, phone_rider, sms_outbox, code_format):
    submit_form(client, step="phone", phone_number=TYPED_PHONE_NUMBER)
    code = sms_outbox.messages[-1].code

    pasted_code = code_format.format(code[:3], code[3:])
    submit_form(client, step="code", phone_number=TYPED_PHONE_NUMBER, code=pasted_code)

    assert is_deleted(client, phone_rider)


@pytest.mark.usefixtures("phone_rider")
def test_known_and_unknown_numbers_get_the_same_page(client):
    known = submit_form(client, step="phone", phone_number=TYPED_PHONE_NUMBER)
    unknown = submit_form(client, step="phone", phone_number="010-8765-4321")

    assert known.status_code == 200
    assert known.text == unknown.text.replace("010-8765-4321", TYPED_PHONE_NUMBER)


def test_content_of_a_suspended_rider_does_not_return(
    session, client, admin_client, rider, other_rider
):
    post_id, crew_id = create_post(rider), create_crew(other_rider, rider)
    insert_messages(session, crew_id, rider, 1)
    admin_client.put(f"/admin/users/{rider.id}/suspension").raise_for_status()

    submit_password(client).raise_for_status()

    assert client.get(f"/posts/{post_id}").status_code == 404
    assert list_messages(other_rider, crew_id)["items"] == []
