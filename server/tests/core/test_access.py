import pytest


def test_optional_user_is_none_for_a_guest(sample_client):
    assert sample_client.get("/samples/viewer").json() is None


def test_optional_user_is_the_signed_in_user(sample_client, rider):
    response = sample_client.get("/samples/viewer", headers=rider.client.headers)

    assert response.json() == str(rider.id)


def test_optional_user_refuses_an_invalid_token(sample_client):
    response = sample_client.get("/samples/viewer", headers={"Authorization": "Bearer invalid"})

    assert response.status_code == 401


def test_admin_key_is_accepted(sample_client, admin_client):
    assert sample_client.get("/samples/admin", headers=admin_client.headers).json() is True


@pytest.mark.parametrize("headers", [{}, {"X-Admin-Key": "incorrect"}])
def test_incorrect_admin_key_is_refused(sample_client, headers):
    response = sample_client.get("/samples/admin", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_admin_key")


def test_admin_api_is_off_without_a_key(create_sample_client):
    response = create_sample_client(admin_key=None).get("/samples/admin")

    assert response.status_code == 404
