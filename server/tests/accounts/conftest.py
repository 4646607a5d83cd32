import pytest
from sqlalchemy import delete

from hairpin.rate_limiter import RateLimitCounter


@pytest.fixture(autouse=True)
def sms_outbox(app):
    app.state.sms_gateway.reset()
    return app.state.sms_gateway


@pytest.fixture(autouse=True)
def mail_outbox(app):
    app.state.mailer.reset()
    return app.state.mailer


@pytest.fixture
def clear_rate_limits(session):
    def clear():
        session.execute(delete(RateLimitCounter))
        session.commit()

    return clear
