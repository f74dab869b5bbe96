"""Schemathesis sends `FUZZ_EXAMPLES` valid and invalid requests to every operation."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis import checks

from dev.api_examples.requests import fill_placeholders
from dev.api_examples.resources import ExampleAccount
from tests.support.live_server import SERVER_DIRECTORY

EXAMPLES_PER_OPERATION = int(os.environ.get("FUZZ_EXAMPLES", "12"))
# This one ends the session that the others use, and takes no input.
EXCLUDED_OPERATION_IDS = ["delete_account", "sign_out"]

config = schemathesis.Config.from_dict(
    {"generation": {"mode": "all"}, "phases": {"coverage": {"enabled": False}}}
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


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


@schema.exclude(operation_id=EXCLUDED_OPERATION_IDS).parametrize()
@settings(
    max_examples=EXAMPLES_PER_OPERATION,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_operation_answers_within_its_schema(case, app, account):
    options = {"app": app, "headers": {"Authorization": f"Bearer {account.token}"}}
    response_checks = [checks.content_type_conformance, checks.response_schema_conformance]

    generated_response = case.call(**options)
    use_existing_ids(case, account)
    response_with_existing_ids = case.call(**options)

    for response in (generated_response, response_with_existing_ids):
        assert response.status_code != 500
        case.validate_response(response, checks=response_checks)
