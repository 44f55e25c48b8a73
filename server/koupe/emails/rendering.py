"""Builds a notification's email, without names, contact details or addresses."""

from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.calendars.events import get_invitation_method, render_invitation
from koupe.clock import to_local_time
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.mailer import CalendarInvitation, Email
from koupe.notifications.details import NotificationDetails
from koupe.notifications.formats import format_long_date, format_price
from koupe.notifications.models import Notification, NotificationKind
from koupe.notifications.rendering import render_service_name, render_text
from koupe.notifications.time_zones import DeviceTimeZones, needs_zone_name
from koupe.translations import MessageCatalog

MESSAGES = MessageCatalog("koupe.emails")
ENVIRONMENT = Environment(
    loader=PackageLoader("koupe.emails"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)

# The emails of these kinds show their appointment, and create, update or cancel its event.
CALENDAR_KINDS = {
    NotificationKind.APPOINTMENT_BOOKED,
    NotificationKind.APPOINTMENT_CANCELLED,
    NotificationKind.APPOINTMENT_ADDRESS_CHANGED,
    NotificationKind.APPOINTMENT_RESCHEDULED,
}


@dataclass(frozen=True)
class AppointmentSummary:
    date: str
    time_range: str
    time_zone: str | None
    terms: str
    locality: str
    note: str
    is_cancelled: bool


def build_email(
    transaction: Transaction,
    notification: Notification,
    *,
    recipient: str,
    language: Language,
    time_zones: DeviceTimeZones,
) -> Email:
    """The appointment is read at send time, so that a delayed email cannot undo a later change."""
    details = NotificationDetails.model_validate(notification.details)
    names_zone = needs_zone_name(details.start, details.country, time_zones)
    text = render_text(notification.kind, details, language, names_zone=names_zone)
    summary = invitation = None
    if notification.kind in CALENDAR_KINDS:
        appointment = transaction.session.get_one(Appointment, details.appointment_id)
        summary = _summarize_appointment(appointment, language, time_zones)
        invitation = _build_invitation(transaction, appointment, recipient, language)
    signature = MESSAGES.translate("signature", language)
    html = ENVIRONMENT.get_template("notification.html").render(
        language=language,
        text=text,
        # The body of a booking has only the values that the summary repeats.
        has_body=notification.kind is not NotificationKind.APPOINTMENT_BOOKED,
        appointment=summary,
        signature=signature,
        operator_name=transaction.settings.operator_name,
        operator_address=transaction.settings.operator_address,
    )
    return Email(
        recipient, text.title, f"{text.title}\n\n{text.body}\n\n{signature}", html, invitation
    )


def _build_invitation(
    transaction: Transaction, appointment: Appointment, recipient: str, language: Language
) -> CalendarInvitation:
    sender, now = transaction.settings.smtp_sender, transaction.now
    content = render_invitation(appointment, language, sender=sender, recipient=recipient, now=now)
    return CalendarInvitation(get_invitation_method(appointment), content)


def _summarize_appointment(
    appointment: Appointment, language: Language, time_zones: DeviceTimeZones
) -> AppointmentSummary:
    start = to_local_time(appointment.start, appointment.country)
    end = to_local_time(appointment.end, appointment.country)
    is_cancelled = appointment.status is AppointmentStatus.CANCELLED
    names_zone = needs_zone_name(appointment.start, appointment.country, time_zones)
    zone_name = MESSAGES.translate(f"time_zone_{appointment.country.lower()}", language)
    terms = (
        render_service_name(appointment.service_type, language),
        format_price(appointment.price_cents, language),
    )
    return AppointmentSummary(
        date=format_long_date(start.date(), language),
        time_range=f"{start:%H:%M}–{end:%H:%M}",
        time_zone=zone_name if names_zone else None,
        terms=" · ".join(terms),
        locality=appointment.locality[language],
        note=MESSAGES.translate("cancelled_note" if is_cancelled else "scheduled_note", language),
        is_cancelled=is_cancelled,
    )
