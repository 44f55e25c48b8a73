"""Every table takes part in deletion, export and retention, or is exempted here with a reason.

A new table fails these tests until its feature joins `privacy/deletion.py`,
`privacy/export_sections.py` and `jobs/retention.py`, or until it is listed below.
"""

import re
from datetime import timedelta

from koupe.db.base import Base
from koupe.jobs.lifecycle import revoke_expired_sessions
from koupe.jobs.retention import erase_expired_data
from koupe.privacy.export_sections import build_section_queries
from koupe.users.models import User
from tests.support.factories import create_appointment, create_moderator
from tests.support.moderation import apply_decision, create_applicant
from tests.support.statements import record_statements

INTERNAL_COLUMN_PATTERN = re.compile(r"attempt|due_at|erase_at|grid_|hash|needs_|token|version")
# These hold nothing about a person beyond an id.
WITHOUT_PERSONAL_DATA = {"request_announcements", "pending_deactivations"}
NOT_ERASED_ON_DELETION = {
    "sign_in_codes": "Keyed hashes that expire within an hour.",
    "deleted_emails": "The keyed hash that the deletion itself stores.",
    "pending_deactivations": "A user id, until the deletion's last batch has run.",
}
NOT_EXPORTED = {
    "sign_in_codes": "Keyed hashes.",
    "deleted_emails": "Keyed hashes, of accounts that can no longer export.",
    "pending_deactivations": "Ids of accounts that can no longer export.",
    "quota_usages": "Counters of actions whose own rows are exported.",
    "idempotency_records": "Hashes of calls whose own rows are exported.",
}
# These have no retention period. Deleting the account erases their personal data.
KEPT_UNTIL_DELETION = {
    "users",
    "notification_preferences",
    "blocks",
    "favourites",
    "rebooking_reminders",
    "professional_profiles",
    "portfolio_items",
    "working_periods",
    "offers",
    "reschedule_proposals",
    "disputes",
    "reviews",
    "factor_answers",
    "factor_totals",
    "calendar_feeds",
    "reports",
    "decisions",
    "pending_deactivations",
}


def list_tables_except(exempt_tables):
    return Base.metadata.tables.keys() - WITHOUT_PERSONAL_DATA - set(exempt_tables)


def list_modified_tables(statements):
    matches = (re.match(r"(?:UPDATE|DELETE FROM) (\w+)", statement) for statement in statements)
    return {match[1] for match in matches if match} - WITHOUT_PERSONAL_DATA


def test_deletion_covers_every_table(api, client, professional):
    with record_statements(api) as statements:
        client.delete("/me")
        professional.delete("/me")

    assert list_modified_tables(statements) == list_tables_except(NOT_ERASED_ON_DELETION)


def list_exported_columns(transaction, *users):
    return [
        base_column
        for user in users
        for query in build_section_queries(
            transaction, transaction.session.get_one(User, user.id)
        ).values()
        for column in query.selected_columns
        for base_column in column.base_columns
    ]


def test_export_covers_every_table(api, client, professional):
    columns = api.run_transaction(list_exported_columns, client, professional)

    assert {column.table.name for column in columns} == list_tables_except(NOT_EXPORTED)


def test_export_omits_internal_columns(api, client, professional):
    columns = api.run_transaction(list_exported_columns, client, professional)

    assert [str(column) for column in columns if INTERNAL_COLUMN_PATTERN.search(column.name)] == []


def test_retention_covers_every_table(api, client, professional):
    create_appointment(client, professional)
    apply_decision(create_moderator(api), f"verifications/{create_applicant(api).id}/approve")
    api.clock.advance(timedelta(days=1000))

    with record_statements(api) as statements:
        api.portal.call(erase_expired_data, api.context.database)
        api.run_transaction(revoke_expired_sessions)

    assert list_modified_tables(statements) == list_tables_except(KEPT_UNTIL_DELETION)
