"""Decides what a user's notification preferences let through. The inbox holds everything."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import ColumnElement, Time, and_, bindparam, case, func, or_

from koupe.enums import ServiceType
from koupe.notifications.models import Notification, NotificationKind
from koupe.professionals.models import ProfessionalProfile
from koupe.users.models import NotificationPreferences

OFFER_KINDS = (
    NotificationKind.NEW_OFFER,
    NotificationKind.OFFER_CHANGED,
    NotificationKind.OFFER_WITHDRAWN,
    NotificationKind.OFFER_DECLINED,
)
REMINDER_KINDS = (NotificationKind.APPOINTMENT_REMINDER, NotificationKind.REVIEW_PROMPT)
ACCOUNT_DECISION_KINDS = (
    NotificationKind.VERIFICATION_APPROVED,
    NotificationKind.VERIFICATION_REJECTED,
    NotificationKind.ACCOUNT_SUSPENDED,
    NotificationKind.SUSPENSION_LIFTED,
)


def _build_kind_condition(kinds: Iterable[NotificationKind]) -> ColumnElement[bool]:
    return or_(*(Notification.kind == kind for kind in kinds))


IS_PUSH_ENABLED = case(
    (_build_kind_condition(OFFER_KINDS), NotificationPreferences.offers),
    (_build_kind_condition(REMINDER_KINDS), NotificationPreferences.reminders),
    else_=True,
)
IS_EMAIL_ENABLED = or_(NotificationPreferences.email, _build_kind_condition(ACCOUNT_DECISION_KINDS))

LOCAL_TIME = bindparam("local_time", type_=Time)


def build_alert_condition() -> ColumnElement[bool]:
    """Build the condition that a professional accepts an alert. It takes `get_alert_parameters`."""
    preferences = NotificationPreferences
    services = func.json_each(ProfessionalProfile.services).table_valued("value")
    offers_service = services.select().where(services.c.value == bindparam("service_type")).exists()
    return and_(
        preferences.new_requests,
        or_(~preferences.only_my_services, offers_service),
        or_(
            preferences.paused_until.is_(None), preferences.paused_until <= bindparam("local_date")
        ),
        or_(preferences.quiet_from.is_(None), ~_build_quiet_condition()),
    )


def get_alert_parameters(service_type: ServiceType, local_now: datetime) -> dict[str, object]:
    return {
        "service_type": service_type.value,
        "local_date": local_now.date(),
        "local_time": local_now.time(),
    }


def _build_quiet_condition() -> ColumnElement[bool]:
    quiet_from, quiet_to = NotificationPreferences.quiet_from, NotificationPreferences.quiet_to
    has_started, has_not_ended = quiet_from <= LOCAL_TIME, quiet_to > LOCAL_TIME
    wraps_midnight = quiet_from > quiet_to
    return or_(has_started & has_not_ended, wraps_midnight & (has_started | has_not_ended))
