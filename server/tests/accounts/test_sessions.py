from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from hairpin.accounts.access_tokens import decode_access_token, encode_access_token
from hairpin.accounts.models import AuthSession
from hairpin.accounts.sessions import delete_expired_sessions
from hairpin.clock import get_current_time
from hairpin.limits.accounts import REFRESH_TOKEN_IDLE_DAYS


def post_refresh(client, rider):
    return client.post("/auth/refresh", json={"refreshToken": rider.refresh_token})


def get_me(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def set_session_expiry(session, rider, offset):
    statement = update(AuthSession).filter_by(user_id=rider.id)
    session.execute(statement.values(expires_at=get_current_time() + offset))
    session.commit()


def test_me_returns_the_signed_in_user(rider, other_rider):
    user = other_rider.client.get("/me").json()

    assert (user["id"], user["nickname"]) == (str(other_rider.id), "코너장인")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_me_requires_an_access_token(client, headers):
    response = client.get("/me", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_expired_access_token_is_refused(client, settings, rider):
    claims = decode_access_token(settings, rider.access_token)
    expired_token = encode_access_token(
        settings.model_copy(update={"access_token_lifetime_seconds": -1}),
        user_id=claims.user_id,
        auth_session_id=claims.auth_session_id,
    )

    assert get_me(client, expired_token).status_code == 401


def test_access_token_signed_with_another_key_is_refused(client, rider):
    payload = jwt.decode(rider.access_token, options={"verify_signature": False})
    other_key = jwt.Key.load("another-key" * 4, "HS256")

    assert get_me(client, jwt.encode(payload, other_key, "HS256")).status_code == 401


def test_refresh_issues_a_working_access_token(client, rider):
    access_token = post_refresh(client, rider).json()["accessToken"]

    assert get_me(client, access_token).json()["id"] == str(rider.id)


def test_refresh_can_be_repeated_after_a_lost_response(client, rider):
    post_refresh(client, rider)

    assert post_refresh(client, rider).status_code == 200


def test_refresh_extends_the_session(client, session, rider):
    set_session_expiry(session, rider, timedelta(hours=1))

    post_refresh(client, rider)

    remaining_time = session.scalar(select(AuthSession.expires_at)) - get_current_time()
    assert remaining_time > timedelta(days=REFRESH_TOKEN_IDLE_DAYS - 1)


def test_expired_refresh_token_is_refused(client, session, rider):
    set_session_expiry(session, rider, timedelta(seconds=-1))

    response = post_refresh(client, rider)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_refresh_token")


def test_sign_out_revokes_both_tokens(client, rider):
    client.post("/auth/logout", json={"refreshToken": rider.refresh_token})

    assert post_refresh(client, rider).status_code == 401
    assert rider.client.get("/me").status_code == 401


def test_sign_out_is_idempotent(client, rider):
    body = {"refreshToken": rider.refresh_token}

    assert [client.post("/auth/logout", json=body).status_code for _ in range(2)] == [204, 204]


def test_suspended_user_is_refused(session, rider):
    rider.user.suspended_at = get_current_time()
    session.commit()

    response = rider.client.get("/me")

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


def test_suspended_user_cannot_refresh(client, session, rider):
    rider.user.suspended_at = get_current_time()
    session.commit()

    assert post_refresh(client, rider).status_code == 401


def test_cleanup_deletes_only_expired_sessions(session, rider, other_rider):
    set_session_expiry(session, rider, timedelta(seconds=-1))

    delete_expired_sessions(session)

    assert session.scalars(select(AuthSession.user_id)).all() == [other_rider.id]
