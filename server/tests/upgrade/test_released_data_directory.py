"""A data directory that release 1.0.0 wrote migrates, and the API returns everything in it.

`release_1_0_0/` holds the database and uploads, and a recording of what that release returned to
six users. Never regenerate it with newer code.
"""

import hashlib
import json
import sqlite3
from contextlib import closing, contextmanager

import pytest

from koupe.operations.migration import migrate_database
from tests.support.api import start_test_api
from tests.support.factories import Actor, move_clock_to, read_json, send_acceptance
from tests.support.notifications import list_inbox_kinds, run_jobs_at
from tests.support.release import RELEASE_DIRECTORY, unpack_release

RECORDING = json.loads((RELEASE_DIRECTORY / "recording.json").read_text(encoding="utf-8"))
USERS = RECORDING["users"]

# Fields that today's rules or wording compute, as opposed to stored values.
COMPUTED_FIELDS = {"actions", "hasScheduleFit", "premisesDistanceKm", "title", "body"}


@contextmanager
def start_upgraded_api(data_directory):
    migrate_database(unpack_release(data_directory))
    with start_test_api(data_directory, is_in_memory=False) as api:
        move_clock_to(api, RECORDING["time"])
        yield api


@pytest.fixture(scope="module")
def upgraded_api(tmp_path_factory):
    with start_upgraded_api(tmp_path_factory.mktemp("upgraded")) as api:
        yield api


def resume_session(api, user_name):
    account = USERS[user_name]["responses"]["/me"]
    return Actor(api, account["id"], account["email"], USERS[user_name]["token"])


def flatten_json(value, path=""):
    """Map the path of each stored value, such as `/items/0/id`, to the value."""
    if not isinstance(value, dict | list):
        return {path: value}
    children = value.items() if isinstance(value, dict) else enumerate(value)
    return {
        leaf_path: leaf
        for key, child in children
        if key not in COMPUTED_FIELDS
        for leaf_path, leaf in flatten_json(child, f"{path}/{key}").items()
    }


def count_rows_by_table(settings):
    with closing(sqlite3.connect(settings.database_path)) as connection:
        tables = connection.execute("SELECT name FROM sqlite_master WHERE type = 'table'")
        return {
            table: connection.execute(f"SELECT count(*) FROM {table}").fetchone()[0]
            for (table,) in tables.fetchall()
        }


@pytest.mark.parametrize(
    ("user_name", "path"), [(name, path) for name in USERS for path in USERS[name]["responses"]]
)
def test_response_has_every_recorded_value(upgraded_api, user_name, path):
    expected = flatten_json(USERS[user_name]["responses"][path])

    actual = flatten_json(read_json(resume_session(upgraded_api, user_name).get(path)))

    assert {key: actual[key] for key in expected if key in actual} == expected


@pytest.mark.parametrize("user_name", [name for name in USERS if USERS[name]["fileHashes"]])
def test_uploads_are_unchanged(upgraded_api, user_name):
    user, expected = resume_session(upgraded_api, user_name), USERS[user_name]["fileHashes"]

    hashes = {path: hashlib.sha256(user.get(path).content).hexdigest() for path in expected}

    assert hashes == expected


def test_migration_keeps_every_row(tmp_path):
    settings = unpack_release(tmp_path)
    expected = count_rows_by_table(settings)
    # A code lasts ten minutes, and can be requested again.
    del expected["sign_in_codes"]

    migrate_database(settings)

    row_counts = count_rows_by_table(settings)
    assert {table: row_counts[table] for table in expected} == expected


def test_pending_offer_can_be_accepted(tmp_path):
    sent_offers = USERS["offering_professional"]["responses"]["/offers"]["items"]
    [offer] = [offer for offer in sent_offers if offer["status"] == "pending"]

    with start_upgraded_api(tmp_path) as api:
        response = send_acceptance(resume_session(api, "client"), offer)

    assert response.status_code == 201


def test_pending_offer_gets_the_notice_of_its_passed_start(tmp_path):
    sent_offers = USERS["offering_professional"]["responses"]["/offers"]["items"]
    [offer] = [offer for offer in sent_offers if offer["status"] == "pending"]

    with start_upgraded_api(tmp_path) as api:
        run_jobs_at(api, offer["proposedStart"])
        kinds = list_inbox_kinds(resume_session(api, "offering_professional"))

    assert "offer_start_passed" in kinds
