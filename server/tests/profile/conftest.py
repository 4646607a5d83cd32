import pytest

from hairpin.accounts.passwords import hash_password
from tests.accounts.conftest import clear_rate_limits, sms_outbox  # noqa: F401 - fixtures
from tests.accounts.requests import EMAIL, PASSWORD
from tests.profile.factories import NICKNAME, PHONE_NUMBER


@pytest.fixture
def rider(create_rider, settings):
    """Has a password, unlike the shared fixture."""
    password_hash = hash_password(settings, PASSWORD)
    return create_rider(email=EMAIL, password_hash=password_hash, nickname=NICKNAME)


@pytest.fixture
def phone_rider(create_rider):
    return create_rider(email=None, phone_number=PHONE_NUMBER)
