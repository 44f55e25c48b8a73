"""Runs every route and job on a small dataset, and explains each statement that it sends.

The database has no ANALYZE statistics, so a plan here is the plan at any size.
"""

import re

import pytest

from benchmarks.catalog import JOBS, READS, SCENARIOS, WRITES
from koupe.db.base import Base
from tests.support.statements import record_statements, send_prepared_request, start_seeded_api

# A search that is bounded by these columns alone reads a share of its table, as a scan does.
BROAD_COLUMNS = {"country", "status", "service_type", "role", "verification", "kind"}
BROAD_COLUMNS |= {"is_in_effect", "created_at", "expires_at", "end"}
# Broad searches that end with the page, or read only a queue or the open requests.
BOUNDED_SEARCHES = (
    "ix_requests_nearby (country=? AND status=?)",
    "ix_reports_status_created_at_id (status=?)",
    "ix_professional_profiles_verification_submitted_at_user_id (verification=?)",
    "ix_decisions_kind_is_in_effect_created_at_id (kind=? AND is_in_effect=?)",
    "ix_appointments_prices (country=? AND service_type=? AND created_at>?)",
    # Reads the index entries of 30 days.
    "ix_requests_demand (country=? AND created_at>? AND created_at<?)",
    # The overview reads a period of requests.
    "ix_requests_overview (created_at>?)",
    # Reads the moderators.
    "ix_users_role_suspended_at_id (role=?)",
)
# A job reads the first row of these, and deletes each row when it is processed.
QUEUE_TABLES = {"pending_deactivations"}


def list_plan_steps(database, statements):
    return {
        row["detail"]
        for sql in statements
        for row in database.connection.execute(f"EXPLAIN QUERY PLAN {sql}")
    }


def is_table_scan(step):
    # An alias is its table's name with a number.
    scan = re.match(r"SCAN (\w+?)(_\d+)?\b", step)
    return (
        bool(scan and scan[1] in Base.metadata.tables.keys() - QUEUE_TABLES) or "AUTOMATIC" in step
    )


def is_broad_search(step):
    columns = set(re.findall(r"(\w+)[=<>]", step))
    is_broad = step.startswith("SEARCH") and columns <= BROAD_COLUMNS
    return is_broad and not step.endswith(BOUNDED_SEARCHES)


def list_slow_steps(database, statements):
    steps = list_plan_steps(database, statements)
    return [step for step in steps if is_table_scan(step) or is_broad_search(step)]


@pytest.mark.parametrize(
    "sql",
    [
        "SELECT * FROM users WHERE display_name = '1'",
        "SELECT * FROM users AS users_1 WHERE display_name = '1'",
        "SELECT * FROM appointments WHERE status = 'completed'",
    ],
)
def test_unindexed_query_is_reported(seeded_api, sql):
    _, database = seeded_api

    assert len(list_slow_steps(database, [sql])) == 1


def test_scenarios_cover_every_operation(seeded_api):
    api, _ = seeded_api
    paths = api.app.openapi()["paths"].values()

    operation_ids = {operation["operationId"] for path in paths for operation in path.values()}

    assert {scenario.operation for scenario in SCENARIOS.values()} == operation_ids


def check_route_plans(api, database, scenario):
    [request] = database.prepare_requests(scenario, max_count=1)
    with record_statements(api) as statements:
        response = send_prepared_request(api, request)

    assert response.is_success, f"{scenario.name}: {response.text}"
    assert scenario.expected.encode() in response.content, scenario.name
    assert list_slow_steps(database, statements) == [], scenario.name


@pytest.mark.parametrize("scenario", READS, ids=lambda scenario: scenario.name)
def test_read_scans_no_table(seeded_api, scenario):
    check_route_plans(*seeded_api, scenario)


def test_writes_scan_no_table(tmp_path):
    """One test, because each write scenario runs on the data that the earlier ones left."""
    with start_seeded_api(tmp_path) as (api, database):
        for scenario in WRITES:
            check_route_plans(api, database, scenario)


def test_jobs_scan_no_table(tmp_path):
    with start_seeded_api(tmp_path) as (api, database):
        for job in JOBS:
            database.connection.executescript(job.setup)
        backlogs = [database.count_backlog(job) for job in JOBS]
        with record_statements(api) as statements:
            api.run_jobs()

        assert 0 not in backlogs
        assert [step for step in list_plan_steps(database, statements) if is_table_scan(step)] == []
