"""Kills a server under load, then compares its database and deliveries with its 2xx responses."""

import asyncio
import random
import sqlite3
import time
from contextlib import closing

OUTBOX_TIMEOUT_SECONDS = 120

# Each query returns the ids of the requests that violate its rule.
PARTIAL_BOOKING_QUERIES = (
    """SELECT id FROM requests WHERE (status = 'booked') !=
       (SELECT count(*) FROM appointments WHERE request_id = requests.id)""",
    """SELECT id FROM requests WHERE (status = 'booked') !=
       (SELECT count(*) FROM offers WHERE request_id = requests.id AND status = 'accepted')""",
    """SELECT request_id FROM offers JOIN appointments USING (request_id)
       WHERE offers.status = 'pending'""",
)
# The id that each notification of a kind must link to. A booking notifies both parties.
NOTIFICATION_CAUSES = {
    "new_offer": "SELECT request_id FROM offers",
    "offer_declined": "SELECT request_id FROM offers WHERE status = 'declined'",
    "appointment_booked": "SELECT id FROM appointments UNION ALL SELECT id FROM appointments",
}


def run_crash_rounds(load, *, round_count):
    """Leave the server running, with an empty outbox."""
    generator = random.Random(0)
    for _ in range(round_count):
        delay_seconds = generator.uniform(0, 0.5)
        asyncio.run(
            load.write_until_killed(writer_count=16, booking_count=5, delay_seconds=delay_seconds)
        )
        load.server.start()
    wait_for_empty_outbox(load.server)


def wait_for_empty_outbox(server):
    query = """SELECT id FROM requests WHERE needs_broadcast UNION ALL
               SELECT id FROM notifications WHERE coalesce(push_due_at, email_due_at) NOTNULL"""
    deadline = time.monotonic() + OUTBOX_TIMEOUT_SECONDS
    while select_values(server, query):
        assert time.monotonic() < deadline, (
            f"The outbox is not empty after {OUTBOX_TIMEOUT_SECONDS} s."
        )
        time.sleep(0.1)


def select_values(server, query, *parameters):
    with closing(sqlite3.connect(server.settings.database_path)) as connection:
        return [value for (value,) in connection.execute(query, parameters)]


def list_lost_writes(load):
    return [
        resource_id
        for table, resource_ids in load.acknowledged_ids.items()
        for resource_id in resource_ids - set(select_values(load.server, f"SELECT id FROM {table}"))
    ]


def list_partial_bookings(load):
    return [
        value for query in PARTIAL_BOOKING_QUERIES for value in select_values(load.server, query)
    ]


def list_mismatched_notification_kinds(load):
    stored_query = """SELECT coalesce(json_extract(details, '$.appointment_id'),
                                      json_extract(details, '$.request_id'))
                      FROM notifications WHERE kind = ?"""
    return [
        kind
        for kind, cause_query in NOTIFICATION_CAUSES.items()
        if sorted(select_values(load.server, cause_query))
        != sorted(select_values(load.server, stored_query, kind))
    ]


def list_lost_pushes(load):
    # A notification with `is_pushed=False` is stored as read.
    expected_ids = select_values(load.server, "SELECT id FROM notifications WHERE NOT is_read")
    pushed_ids = {message["notif_id"].split(":")[0] for message in load.server.relay.messages}
    return sorted(set(expected_ids) - pushed_ids)


def list_lost_request_alerts(load):
    received = {
        (message["tokens"][0], message["data"]["requestId"])
        for message in load.server.relay.messages
        if message["data"]["kind"] == "new_request"
    }
    expected = {
        (professional.id, request_id)
        for professional in load.professionals
        for request_id in load.open_request_ids
    }
    return sorted(expected - received)


def list_users_with_lost_emails(load):
    """Each booking has a start time of its own, so equal texts are repetitions of one email."""
    query = "SELECT id FROM appointments WHERE ? IN (client_id, professional_id)"
    return [
        actor.id
        for actor in load.clients + load.professionals
        if len(_collect_email_texts(load, actor))
        != len(select_values(load.server, query, actor.id))
    ]


def _collect_email_texts(load, actor):
    messages = load.server.smtp_server.list_messages(actor.email)
    return {message.get_body(["plain"]).get_content() for message in messages}


def list_integrity_errors(load):
    return [row for row in select_values(load.server, "PRAGMA integrity_check") if row != "ok"]


VIOLATION_CHECKS = (
    list_lost_writes,
    list_partial_bookings,
    list_mismatched_notification_kinds,
    list_lost_pushes,
    list_lost_request_alerts,
    list_users_with_lost_emails,
    list_integrity_errors,
)
