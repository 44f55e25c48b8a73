"""Every response is one that the OpenAPI document describes, and none is a server error."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.authorization.matrix import (
    OPENAPI_DOCUMENT,
    QUERIES,
    ROUTES,
    ROWS,
    build_body,
    build_headers,
    build_path_parameters,
    send_call,
)
from tests.support.live_server import start_live_api
from tests.support.scenario import SCENARIO_SETTINGS, create_scenario

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
ROLE_USERS = {"owner", "accepted", "moderator"}
FUZZ_SETTINGS = settings(
    max_examples=settings().max_examples // 30,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
)


@pytest.fixture(scope="module")
def scenario(tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("api")
    with (
        start_live_api(data_directory, is_scheduler_paused=True, **SCENARIO_SETTINGS) as api,
        create_scenario(api) as scenario,
    ):
        yield scenario


def get_operation(operation_id):
    method, path = ROUTES[operation_id]
    return SCHEMA[path][method]


def list_callers(row):
    """Return a user of each role, except the roles that receive 403 for any input."""
    callers = {name for name in ROLE_USERS if row.statuses[name] != 403}
    return sorted({*callers, row.allowed_user})


def draw_mixed_fields(data, generated, valid):
    """Replace some generated fields with valid ones, so that the call passes validation."""
    if not (isinstance(generated, dict) and valid):
        return generated
    generated_names = data.draw(st.sets(st.sampled_from(sorted(valid))), label="generated_names")
    return generated | {name: valid[name] for name in valid if name not in generated_names}


@pytest.mark.parametrize("row", ROWS, ids=str)
def test_response_to_a_valid_call_matches_the_schema(scenario, row):
    scenario.snapshot.restore()
    operation = get_operation(row.operation_id)
    case = operation.Case(path_parameters=build_path_parameters(scenario, row))

    response = send_call(scenario, row, row.allowed_user)

    # Schemathesis reads the request's body, which httpx streams for an upload.
    response.request.read()
    case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize("operation_id", ROUTES)
@FUZZ_SETTINGS
@given(data=st.data())
def test_response_to_generated_input_matches_the_schema(scenario, operation_id, data):
    operation = get_operation(operation_id)
    row = data.draw(st.sampled_from([row for row in ROWS if row.operation_id == operation_id]))
    case = data.draw(st.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    real_ids = build_path_parameters(scenario, row)
    case.path_parameters = draw_mixed_fields(data, case.path_parameters, real_ids)
    case.query = draw_mixed_fields(data, case.query, QUERIES.get(operation_id))
    case.body = draw_mixed_fields(data, case.body, build_body(scenario, row))

    for caller in list_callers(row):
        scenario.snapshot.restore()
        case.call_and_validate(
            str(scenario.api.client.base_url),
            headers=build_headers(scenario, row, caller),
            checks=CHECKS,
            proxies={"no_proxy": "127.0.0.1"},
        )
