import json

import pytest

from koupe.operations.migration import migrate_database
from tests.support.database import execute_sql
from tests.support.release import unpack_release


@pytest.fixture
def settings(tmp_path):
    return unpack_release(tmp_path)


@pytest.mark.parametrize(
    ("stored_text", "expected"),
    [
        ("Een document is slecht leesbaar", ("unreadable", None)),
        ("Σπαμ ή απάτη\nTwice.\nToday.", ("spam", "Twice.\nToday.")),
        ("Spam or a scam, I think.", (None, "Spam or a scam, I think.")),
    ],
)
def test_label_in_reason_becomes_code(settings, stored_text, expected):
    execute_sql(settings, "UPDATE decisions SET note = ?", stored_text)
    execute_sql(settings, "UPDATE professional_profiles SET rejection_reason = ?", stored_text)
    details = json.dumps({"moderator_note": stored_text})
    execute_sql(settings, "UPDATE notifications SET details = ?", details)

    migrate_database(settings)

    assert execute_sql(
        settings,
        """SELECT reason_code, note FROM decisions
        UNION SELECT rejection_reason_code, rejection_reason FROM professional_profiles
        UNION SELECT json_extract(details, '$.reason_code'),
            json_extract(details, '$.moderator_note') FROM notifications""",
    ) == [expected]


def test_keep_item_decision_is_renamed(settings):
    execute_sql(settings, "UPDATE decisions SET kind = 'keep_item'")

    migrate_database(settings)

    kinds = execute_sql(settings, "SELECT DISTINCT kind FROM decisions")
    assert kinds == [("approve_reported_item",)]


@pytest.mark.parametrize(
    ("kind", "expected_role"),
    [
        ("new_offer", "professional"),
        ("offer_declined", "client"),
        ("new_review", "client"),
        ("review_reply", "professional"),
    ],
)
def test_notification_gets_its_sender(settings, kind, expected_role):
    migrate_database(settings)

    assert execute_sql(
        settings,
        "SELECT DISTINCT role FROM notifications LEFT JOIN users ON users.id = sender_id"
        " WHERE kind = ?",
        kind,
    ) == [(expected_role,)]


def test_withdrawal_notification_gets_its_sender_from_the_offers_terms(settings):
    execute_sql(
        settings,
        """UPDATE notifications SET kind = 'offer_withdrawn' WHERE kind = 'new_offer'
        AND json_extract(details, '$.request_id') IN (
            SELECT request_id FROM offers GROUP BY request_id HAVING count(*) = 1
        )""",
    )

    migrate_database(settings)

    statement = "SELECT DISTINCT sender_id IS NULL FROM notifications WHERE kind = ?"
    assert execute_sql(settings, statement, "offer_withdrawn") == [(False,)]


def block_every_pair(settings, blocker_role):
    execute_sql(
        settings,
        """INSERT OR IGNORE INTO blocks (id, blocker_id, blocked_id, created_at)
        SELECT blocker.id || blocked.id, blocker.id, blocked.id, blocker.created_at
        FROM users AS blocker, users AS blocked WHERE blocker.role = ? AND blocked.role != ?""",
        blocker_role,
        blocker_role,
    )


@pytest.mark.parametrize(
    ("blocker_role", "kind", "is_kept"),
    [
        ("client", "new_offer", False),
        ("client", "review_reply", False),
        ("client", "offer_declined", True),
        ("professional", "offer_declined", False),
        ("professional", "appointment_booked", True),
        ("professional", "new_review", True),
    ],
)
def test_earlier_block_deletes_what_a_new_block_would(settings, blocker_role, kind, is_kept):
    block_every_pair(settings, blocker_role)

    migrate_database(settings)

    rows = execute_sql(settings, "SELECT id FROM notifications WHERE kind = ?", kind)
    assert bool(rows) is is_kept
