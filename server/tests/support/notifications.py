"""Helpers for tests of the inbox, the outbox and the jobs."""

from datetime import datetime

from koupe.auth.service import create_session
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import Notification
from koupe.notifications.service import create_notification
from koupe.users.models import User
from tests.support.database import list_rows
from tests.support.factories import Actor, read_json


def notify_actor(actor, kind="verification_approved", *, sender=None, **details):
    actor.api.run_transaction(
        create_notification,
        user_id=actor.id,
        sender_id=sender and sender.id,
        kind=kind,
        details=NotificationDetails(**details),
    )


def set_preferences(actor, **changes):
    preferences = read_json(actor.get("/me"))["notificationPreferences"] | changes
    read_json(actor.patch("/me", {"notificationPreferences": preferences}))


def register_push_token(actor, token, platform="android"):
    response = actor.put("/me/push-token", {"token": token, "platform": platform})
    assert response.status_code == 204, response.text


def create_second_session(actor):
    token = actor.api.run_transaction(
        lambda transaction: (
            create_session(transaction, transaction.session.get_one(User, actor.id)).token
        )
    )
    return Actor(actor.api, actor.id, actor.email, token)


def list_push_kinds(actor):
    return [push.data["kind"] for push in actor.api.push_gateway.list_pushes(actor.id)]


def list_inbox_kinds(actor):
    return [item["kind"] for item in actor.list_items("/notifications")]


def run_jobs_at(api, time):
    api.clock.set_time(datetime.fromisoformat(time))
    api.run_jobs()


def run_jobs_after(api, duration):
    api.clock.advance(duration)
    api.run_jobs()


def list_notification_details(actor, kind):
    rows = list_rows(actor.api, Notification, user_id=actor.id, kind=kind)
    return [row.details for row in rows]


def count_emails(actor):
    return len(actor.api.mailer.list_emails(actor.email))


def list_subjects(actor):
    return [email.subject for email in actor.api.mailer.list_emails(actor.email)]
