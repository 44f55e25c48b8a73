"""Helpers for tests of the inbox, the outbox and the jobs."""

from datetime import datetime

from sqlalchemy import func, select

from koupe.auth.service import create_session
from koupe.errors import EmailUnavailableError
from koupe.notifications.details import NotificationDetails
from koupe.notifications.push import PushGateway, PushResult
from koupe.notifications.service import create_notification
from koupe.users.models import User
from tests.support.factories import Actor, read_json


class FailingPushGateway(PushGateway):
    """Fails the first `failure_count` attempts of each push."""

    def __init__(self, failure_count):
        self.failure_count = failure_count
        self.pushes = []

    async def send(self, pushes):
        self.pushes += pushes
        attempt_ids = [push.id for push in self.pushes]
        return PushResult(
            {push.id for push in pushes if attempt_ids.count(push.id) <= self.failure_count}
        )

    def list_pushes(self, user_id):
        return [push for push in self.pushes if push.user_id == user_id]


class FailingMailer:
    """Fails the first `failure_count` attempts."""

    def __init__(self, failure_count):
        self.failure_count = failure_count
        self.attempt_count = 0
        self.emails = []

    async def send(self, email):
        self.attempt_count += 1
        if self.attempt_count <= self.failure_count:
            raise EmailUnavailableError
        self.emails.append(email)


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


def count_rows(api, model):
    statement = select(func.count()).select_from(model)
    return api.run_transaction(lambda transaction: transaction.session.scalar(statement))


def load_row(api, model, row_id):
    return api.run_transaction(lambda transaction: transaction.session.get(model, row_id))
