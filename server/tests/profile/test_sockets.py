# ruff: noqa: F811 - the imported fixtures are also parameters
from tests.accounts.requests import PASSWORD, post_sign_in
from tests.crews.conftest import worker_url  # noqa: F401 - a fixture
from tests.crews.sockets import connect_socket, wait_until  # noqa: F401 - a fixture
from tests.profile.factories import delete_account


def test_password_change_closes_only_the_other_sockets(connect_socket, worker_url, rider, client):
    own_socket = connect_socket(worker_url, rider.access_token)
    other_socket = connect_socket(worker_url, post_sign_in(client).json()["accessToken"])

    body = {"password": PASSWORD, "newPassword": "another long password"}
    rider.client.put("/me/password", json=body).raise_for_status()

    wait_until(lambda: not other_socket.is_connected)
    assert own_socket.is_connected


def test_deletion_closes_the_socket(connect_socket, worker_url, rider):
    socket = connect_socket(worker_url, rider.access_token)
    assert socket.is_connected

    delete_account(rider)

    wait_until(lambda: not socket.is_connected)
