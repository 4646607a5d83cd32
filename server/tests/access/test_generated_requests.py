"""Sends valid and invalid requests that Schemathesis generates from the OpenAPI file."""

import json
import os
from urllib.parse import urlencode

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.access.operations import DOCUMENT, OPERATIONS, build_request

EXAMPLE_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "10"))
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)


def build_generated_request(case, valid_request, keeps_ids):
    """With `keeps_ids` it addresses existing objects, and so reaches the code behind the 404."""
    request = dict(valid_request)
    if case.query:
        request["params"] = urlencode(case.query, doseq=True, errors="surrogatepass")
    if not keeps_ids:
        request["url"] = case.formatted_path
    if case.media_type != "application/json" or not isinstance(case.body, dict):
        return request

    valid_body = request.pop("json")
    ids = {name: value for name, value in valid_body.items() if name.endswith(("Id", "Ids"))}
    return request | {"content": json.dumps(case.body | ids if keeps_ids else case.body)}


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_request_gets_a_documented_response(client, scenario, operation_id):
    operation = SCHEMA.find_operation_by_id(operation_id)
    valid_request = build_request(operation_id, scenario.ids)
    headers = scenario.headers["owner"] | scenario.headers["admin"]
    if valid_request.get("json") is not None:
        headers |= {"Content-Type": "application/json"}
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @given(case=cases, keeps_ids=st.sampled_from([True, True, False]))
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def send_request(case, keeps_ids):
        request = build_generated_request(case, valid_request, keeps_ids)

        response = client.request(**request, headers=headers)

        assert response.status_code < 500
        operation.validate_response(response)

    send_request()
