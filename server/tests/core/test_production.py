import logging
import sys

import pytest
from pydantic import ValidationError

from hairpin.config import Settings
from hairpin.logs import RedactingFormatter
from hairpin.production import create_production_app


@pytest.fixture
def environment(monkeypatch, settings):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(settings.media_directory))
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("OPERATOR_NAME", settings.operator_name)
    monkeypatch.setenv("OPERATOR_CONTACT", settings.operator_contact)
    return monkeypatch


@pytest.mark.parametrize("secret_key", ["", "changeme", "x" * 64])
def test_production_refuses_a_weak_secret(environment, secret_key):
    environment.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value", "missing_name"),
    [
        ("SMS_GATEWAY_URL", "http://127.0.0.1/sms", "SMS_SENDER"),
        ("SMTP_HOST", "127.0.0.1", "MAIL_SENDER"),
    ],
)
def test_production_refuses_an_incomplete_provider(environment, name, value, missing_name):
    environment.setenv(name, value)

    with pytest.raises(ValueError, match=missing_name):
        create_production_app()


def test_log_omits_query_strings():
    record = logging.makeLogRecord({"msg": "GET %s 200", "args": ("/photos/1?signature=abc",)})

    assert RedactingFormatter().format(record) == "GET /photos/1 200"


def test_log_keeps_the_stack_and_omits_the_exception_message():
    phone_number = "+821012345678"
    try:
        int(f"duplicate {phone_number}")
    except ValueError:
        record = logging.makeLogRecord({"msg": "Request failed", "exc_info": sys.exc_info()})

    output = RedactingFormatter().format(record)

    assert "test_production.py" in output
    assert output.endswith("ValueError")
    assert phone_number not in output
