"""The SQL conditions by which preferences filter pushes and emails. The inbox is not filtered."""

from datetime import datetime, time

from sqlalchemy import ColumnElement, and_, case, func, or_

from koupe.enums import ServiceType
from koupe.notifications.models import Notification, NotificationKind
from koupe.professionals.models import ProfessionalProfile
from koupe.users.models import NotificationPreferences

OFFER_KINDS = (
    NotificationKind.NEW_OFFER,
    NotificationKind.OFFER_CHANGED,
    NotificationKind.OFFER_WITHDRAWN,
    NotificationKind.OFFER_DECLINED,
    NotificationKind.OFFER_START_PASSED,
    NotificationKind.REQUEST_AMENDED,
    NotificationKind.REQUEST_REPOSTED,
)
REMINDER_KINDS = (NotificationKind.APPOINTMENT_REMINDER, NotificationKind.REVIEW_PROMPT)
ACCOUNT_DECISION_KINDS = (
    NotificationKind.VERIFICATION_APPROVED,
    NotificationKind.VERIFICATION_REJECTED,
    NotificationKind.ACCOUNT_SUSPENDED,
    NotificationKind.SUSPENSION_LIFTED,
)


IS_PUSH_ENABLED = case(
    (Notification.kind.in_(OFFER_KINDS), NotificationPreferences.offers),
    (Notification.kind == NotificationKind.NEW_MESSAGE, NotificationPreferences.messages),
    (Notification.kind.in_(REMINDER_KINDS), NotificationPreferences.reminders),
    else_=True,
)
IS_EMAIL_ENABLED = or_(NotificationPreferences.email, Notification.kind.in_(ACCOUNT_DECISION_KINDS))


def build_alert_condition(service_type: ServiceType, local_now: datetime) -> ColumnElement[bool]:
    """Build the condition that a professional accepts an alert at `local_now`."""
    preferences = NotificationPreferences
    services = func.json_each(ProfessionalProfile.services).table_valued("value")
    offers_service = services.select().where(services.c.value == service_type.value).exists()
    return and_(
        preferences.new_requests,
        or_(~preferences.only_my_services, offers_service),
        or_(preferences.paused_until.is_(None), preferences.paused_until <= local_now.date()),
        or_(preferences.quiet_from.is_(None), ~_build_quiet_condition(local_now.time())),
    )


def _build_quiet_condition(local_time: time) -> ColumnElement[bool]:
    quiet_from, quiet_to = NotificationPreferences.quiet_from, NotificationPreferences.quiet_to
    has_started, has_not_ended = quiet_from <= local_time, quiet_to > local_time
    wraps_midnight = quiet_from > quiet_to
    return or_(has_started & has_not_ended, wraps_midnight & (has_started | has_not_ended))
