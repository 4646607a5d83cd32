import pytest

from tests.access.matrix import ADMITTED_ROLES, ROLES
from tests.access.operations import OPERATIONS, build_request
from tests.access.scenario import PRIVATE_TEXT, read_rows, restore_rows
from tests.accounts.requests import EMAIL


def send_as(client, scenario, role, operation_id):
    request = build_request(operation_id, scenario.ids)
    return client.request(**request, headers=scenario.headers[role])


def test_matrix_lists_every_operation():
    assert set(ADMITTED_ROLES) == set(OPERATIONS)


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_operation_admits_exactly_its_roles(client, session, scenario, operation_id):
    status_codes = {}
    for role in ROLES:
        response = send_as(client, scenario, role, operation_id)
        status_codes[role] = response.status_code
        if response.is_success and response.request.method != "GET":
            restore_rows(session, scenario.rows)

    admitted_roles = {role for role, status_code in status_codes.items() if status_code < 300}
    assert admitted_roles == ADMITTED_ROLES[operation_id], status_codes


@pytest.mark.parametrize("role", sorted(ROLES))
def test_refused_operations_change_no_row(client, session, scenario, role):
    for operation_id, admitted_roles in ADMITTED_ROLES.items():
        if role not in admitted_roles:
            send_as(client, scenario, role, operation_id)

    assert read_rows(session) == scenario.rows


@pytest.mark.parametrize("role", sorted(ROLES - {"owner"}))
def test_no_read_reveals_the_owners_private_data(client, scenario, role):
    private_values = [PRIVATE_TEXT, EMAIL]
    private_values += [scenario.ids[name] for name in ("rides", "vehicles", "photos")]

    for operation_id, (method, _) in OPERATIONS.items():
        if method == "get" and role in ADMITTED_ROLES[operation_id]:
            body = send_as(client, scenario, role, operation_id).text
            assert [value for value in private_values if value in body] == [], operation_id
