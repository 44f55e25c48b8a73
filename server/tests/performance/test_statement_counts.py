"""Each list runs as many SQL statements for a page of 100 items as for a page of one."""

import pytest

from benchmarks.dataset.generator import DatasetSize
from tests.support.factories import Actor
from tests.support.statements import record_statements, start_seeded_api

SIZE = DatasetSize(scale=0.11, town_count=2, queue_length=100)

# Gives the client, the professional and the request enough rows for a page of 100 of each list.
CONCENTRATION_STATEMENTS = (
    "DELETE FROM blocks",
    "UPDATE requests SET client_id = :client_id, country = 'NL', lat = 52.37, lng = 4.89",
    """
    UPDATE professional_profiles
    SET country = 'NL', area_lat = 52.37, area_lng = 4.89 WHERE user_id = :professional_id
    """,
    "UPDATE appointments SET client_id = :client_id, professional_id = :professional_id",
    "UPDATE requests SET offerer_ids = json_array(:professional_id)",
    "UPDATE reviews SET professional_id = :professional_id",
    "UPDATE OR IGNORE conversations SET client_id = :client_id",
    """
    UPDATE OR IGNORE conversation_participants SET user_id = :client_id
    WHERE user_id IN (SELECT id FROM users WHERE role = 'client')
    """,
    "UPDATE notifications SET user_id = :client_id",
    "UPDATE offers SET professional_id = :professional_id WHERE status = 'accepted'",
    "UPDATE offers SET request_id = :request_id WHERE close_reason = 'expired'",
    """
    INSERT INTO blocks (id, blocker_id, blocked_id, created_at)
    SELECT id, :client_id, id, created_at FROM users WHERE suspended_at IS NOT NULL
    """,
)
LISTS = [
    ("client", "/requests?status=open"),
    ("client", "/requests?status=booked"),
    ("client", "/requests/{request_id}/offers"),
    ("client", "/appointments"),
    ("client", "/professionals/{professional_id}/reviews"),
    ("client", "/conversations"),
    ("client", "/notifications"),
    ("client", "/me/blocks"),
    ("professional", "/requests/nearby"),
    ("professional", "/offers"),
    ("professional", "/appointments"),
    ("moderator", "/moderation/verifications"),
    ("moderator", "/moderation/reports"),
    ("moderator", "/moderation/hidden-items"),
    ("moderator", "/moderation/suspended-accounts"),
]


@pytest.fixture(scope="module")
def count_statements(tmp_path_factory):
    """A function that returns the item count and the statement count of one page."""
    with start_seeded_api(tmp_path_factory.mktemp("lists"), SIZE) as (api, database):
        ids = database.connection.execute(
            """
            SELECT client_id, professional_id, request_id, first_moderator.user_id AS moderator_id
            FROM pending_offers, first_moderator LIMIT 1
            """
        ).fetchone()
        for statement in CONCENTRATION_STATEMENTS:
            database.connection.execute(statement, dict(ids))

        def count_page_statements(role, path, *, limit):
            user_id = ids[f"{role}_id"]
            actor = Actor(api, user_id, "", database.create_token(user_id))
            path, _, status = path.format(**ids).partition("?status=")
            filters = {"status": status} if status else {}
            with record_statements(api) as statements:
                items = actor.list_items(path, limit=limit, **filters)
            return len(items), len(statements)

        yield count_page_statements


@pytest.mark.parametrize(("role", "path"), LISTS)
def test_statement_count_is_equal_for_1_and_100_items(count_statements, role, path):
    item_count, statement_count = count_statements(role, path, limit=1)

    assert item_count == 1
    assert count_statements(role, path, limit=100) == (100, statement_count)
