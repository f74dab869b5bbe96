"""Schemathesis sends `FUZZ_EXAMPLES` valid and invalid requests to every operation."""

import json
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis.strategies import one_of
from schemathesis import GenerationMode, checks

from dev.api_examples.requests import fill_placeholders
from dev.api_examples.resources import ExampleAccount
from tests.support.live_server import SERVER_DIRECTORY

EXAMPLES_PER_OPERATION = int(os.environ.get("FUZZ_EXAMPLES", "12"))
# These end the session, and take no input.
EXCLUDED_OPERATION_IDS = {"delete_account", "sign_out"}
DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
OPERATION_IDS = {
    operation["operationId"] for path in DOCUMENT["paths"].values() for operation in path.values()
}


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(DOCUMENT)


@pytest.fixture
def account(app):
    return ExampleAccount(app).add_all_resources()


def use_existing_ids(case, account):
    """Put the account's own ids into `case`, since random ones never get past a 404."""
    example = account.requests[case.operation.definition.raw["operationId"]]
    example_segments = fill_placeholders(example.path, account.resources).split("/")
    for segment, value in zip(case.operation.path.split("/"), example_segments, strict=True):
        if segment.startswith("{"):
            case.path_parameters[segment.strip("{}")] = value
    if example.body and isinstance(case.body, dict):
        for field, template in example.body.items():
            if field in case.body and field.endswith(("Id", "Ids")):
                case.body[field] = fill_placeholders(template, account.resources)


def call_and_validate(case, account):
    response = case.call(app=account.app, headers={"Authorization": f"Bearer {account.token}"})
    # Other 5xx statuses are deliberate, such as 503 from a store that is not configured.
    assert response.status_code != 500
    response_checks = [checks.content_type_conformance, checks.response_schema_conformance]
    case.validate_response(response, checks=response_checks)


@pytest.mark.parametrize("operation_id", sorted(OPERATION_IDS - EXCLUDED_OPERATION_IDS))
def test_operation_answers_within_its_schema(schema, account, operation_id):
    operation = schema.find_operation_by_id(operation_id)

    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(case=one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def check_case(case):
        call_and_validate(case, account)
        use_existing_ids(case, account)
        call_and_validate(case, account)

    check_case()
