import pytest

from hairpin.exports import links
from hairpin.limits.exports import ACCOUNT_DOWNLOAD_RATE
from tests.exports.requests import create_link
from tests.worker_process import find_free_port

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8"}


@pytest.fixture
def browser(create_client):
    return create_client(BROWSER_HEADERS)


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "start the export again"), ("ko", "다시 내보내 주세요")],
)
def test_expired_export_link_says_what_to_do(rider, browser, monkeypatch, language, expected_text):
    monkeypatch.setattr(links, "EXPORT_LINK_LIFETIME_SECONDS", -1)

    response = browser.get(create_link(rider, language=language))

    assert response.status_code == 410
    assert expected_text in response.text


def test_valid_export_link_downloads(rider, browser):
    assert browser.get(create_link(rider)).headers["Content-Type"] == "application/zip"


def test_page_keeps_the_headers_of_the_error(app, rider, browser):
    for _ in range(ACCOUNT_DOWNLOAD_RATE.max_count):
        app.state.rate_limiter.consume(ACCOUNT_DOWNLOAD_RATE, rider.id)

    response = browser.get(create_link(rider, language="en"))

    assert "<h1>Too many attempts</h1>" in response.text
    assert "Retry-After" in response.headers


def test_unknown_language_falls_back_to_korean(browser):
    assert '<html lang="ko">' in browser.get("/terms?language=fr").text


def test_deletion_form_shows_a_page_while_the_database_is_unreachable(start_worker):
    worker = start_worker(database_url=f"mysql+pymysql://root@127.0.0.1:{find_free_port()}/hairpin")

    response = worker.post(
        "/account-deletion?language=en", data={"step": "email"}, headers=BROWSER_HEADERS
    )

    assert response.status_code == 503
    assert "<h1>Something went wrong</h1>" in response.text
