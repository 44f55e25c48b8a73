import io
from dataclasses import dataclass
from zipfile import ZipFile

import pytest

from tests.authorization.matrix import ROUTES, ROWS, send_call
from tests.authorization.private_values import build_private_values, list_leaks
from tests.support.api import start_test_api
from tests.support.scenario import SCENARIO_SETTINGS, create_scenario

# The app takes the 401 or 404 of their repetition as proof of the deletion.
UNKEYED_DELETIONS = {"delete_account", "sign_out", "delete_block", "delete_busy_period"}
WRITE_ROWS = {
    row.operation_id: row
    for row in ROWS
    if ROUTES[row.operation_id][0].upper() != "GET"
    and row.operation_id not in UNKEYED_DELETIONS
    and min(row.statuses.values()) < 300
}


@dataclass
class Outcome:
    status: int
    text: str
    has_changes: bool


@pytest.fixture(scope="module")
def scenario(tmp_path_factory):
    with (
        start_test_api(tmp_path_factory.mktemp("api"), **SCENARIO_SETTINGS) as api,
        create_scenario(api) as scenario,
    ):
        yield scenario


@pytest.fixture(scope="module", params=ROWS, ids=str)
def row(request):
    return request.param


@pytest.fixture(scope="module")
def outcomes(scenario, row):
    """Map each caller to the outcome of the row's call, each made from the same state."""
    outcomes = {}
    for caller in row.statuses:
        scenario.snapshot.restore()
        response = send_call(scenario, row, caller)
        has_changes = scenario.snapshot.has_changes()
        outcomes[caller] = Outcome(response.status_code, read_text(response), has_changes)
    return outcomes


def read_text(response):
    if response.headers.get("Content-Type") != "application/zip":
        return response.text
    with ZipFile(io.BytesIO(response.content)) as archive:
        return "".join(archive.read(name).decode(errors="replace") for name in archive.namelist())


def test_every_operation_has_a_row(scenario):
    paths = scenario.api.app.openapi()["paths"].values()
    operation_ids = {operation["operationId"] for path in paths for operation in path.values()}

    assert {row.operation_id for row in ROWS} == operation_ids


def test_each_caller_receives_the_expected_status(row, outcomes):
    assert {caller: outcome.status for caller, outcome in outcomes.items()} == row.statuses


def test_error_response_changes_no_row_or_file(outcomes):
    errors = {caller: outcome for caller, outcome in outcomes.items() if outcome.status >= 400}

    assert [caller for caller, outcome in errors.items() if outcome.has_changes] == []


def test_private_values_are_returned_only_to_authorized_callers(scenario, row, outcomes):
    leaks = [
        leak
        for caller, outcome in outcomes.items()
        for leak in list_leaks(scenario, outcome.text, caller=caller, operation_id=row.operation_id)
    ]

    assert leaks == []


def test_each_private_value_is_detected_in_its_owners_export(scenario):
    scenario.snapshot.restore()
    exports = {name: read_text(actor.get("/me/export")) for name, actor in scenario.actors.items()}

    undetected_names = [
        name
        for name, value in build_private_values(scenario).items()
        if not all(value.is_in(exports[owner]) for owner in value.owners)
    ]

    assert undetected_names == []


@pytest.mark.parametrize("write_row", WRITE_ROWS.values(), ids=WRITE_ROWS.keys())
def test_write_repeated_after_a_lost_response_succeeds(scenario, write_row):
    scenario.snapshot.restore()
    caller = min(write_row.statuses, key=write_row.statuses.get)

    responses = [send_call(scenario, write_row, caller, idempotency_key="key") for _ in range(2)]

    assert [response.status_code for response in responses] == [write_row.statuses[caller]] * 2
