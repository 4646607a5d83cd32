import pytest

from hairpin.main import create_api
from hairpin.openapi import build_openapi_document


@pytest.fixture(scope="module")
def document():
    return build_openapi_document(create_api())


@pytest.fixture(scope="module")
def operations(document):
    return [operation for path in document["paths"].values() for operation in path.values()]


def test_every_operation_declares_the_error_body(operations):
    references = {
        operation["responses"][status]["content"]["application/json"]["schema"]["$ref"]
        for operation in operations
        for status in ("4XX", "5XX")
    }

    assert references == {"#/components/schemas/ErrorResponse"}


def test_default_validation_error_body_is_absent(document):
    assert "HTTPValidationError" not in document["components"]["schemas"]


def test_operation_ids_are_unique(operations):
    operation_ids = [operation["operationId"] for operation in operations]

    assert sorted(operation_ids) == sorted(set(operation_ids))


def test_error_codes_of_every_domain_are_listed(document):
    assert {"not_found", "account_suspended"} <= set(document["x-error-codes"])


def test_limits_are_listed(document):
    assert document["x-limits"]["MAX_NICKNAME_LENGTH"] == 20
