"""Writes appointments as iCalendar files, without names, contact details or addresses."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Literal

from icalendar import STATUS, Calendar, Event, Timezone, vCalAddress

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.enums import Language
from koupe.notifications.rendering import render_service_name
from koupe.translations import MessageCatalog

MESSAGES = MessageCatalog("koupe.calendars")

CALENDAR_NAME = "Koupé"
PRODUCT_ID = "-//Koupe//Appointments//EN"
FEED_REFRESH_INTERVAL = timedelta(hours=1)
UTC_COMPONENT = Timezone.from_tzid("UTC")

InvitationMethod = Literal["REQUEST", "CANCEL"]


def render_feed(appointments: Iterable[Appointment], language: Language, *, now: datetime) -> bytes:
    calendar = _create_calendar("PUBLISH")
    calendar.calendar_name = CALENDAR_NAME
    calendar.add("refresh-interval", FEED_REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    # RFC 5545 requires at least one component, also while there is no appointment.
    calendar.add_component(UTC_COMPONENT)
    for appointment in appointments:
        calendar.add_component(_build_event(appointment, language, now))
    return bytes(calendar.to_ical())


def get_invitation_method(appointment: Appointment) -> InvitationMethod:
    return "CANCEL" if appointment.status is AppointmentStatus.CANCELLED else "REQUEST"


def render_invitation(
    appointment: Appointment, language: Language, *, sender: str, recipient: str, now: datetime
) -> bytes:
    """Render an iTIP message (RFC 5546), which replaces the event with a lower SEQUENCE.

    `recipient` is the only attendee, so that neither party learns the other's address.
    """
    event = _build_event(appointment, language, now)
    event.organizer = vCalAddress.new(sender, cn=CALENDAR_NAME)
    event.attendees = [vCalAddress.new(recipient, partstat="ACCEPTED", rsvp=False)]
    calendar = _create_calendar(get_invitation_method(appointment))
    calendar.add_component(event)
    return bytes(calendar.to_ical())


def _create_calendar(method: InvitationMethod | Literal["PUBLISH"]) -> Calendar:
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", PRODUCT_ID)
    calendar.add("method", method)
    return calendar


def _build_event(appointment: Appointment, language: Language, now: datetime) -> Event:
    is_cancelled = appointment.status is AppointmentStatus.CANCELLED
    service_name = render_service_name(appointment.service_type, language)
    return Event.new(
        uid=appointment.id,
        # A change of address keeps the number, and wins by its later DTSTAMP (RFC 5546, 2.1.5).
        sequence=appointment.reschedule_count + (1 if is_cancelled else 0),
        stamp=now,
        start=appointment.start,
        end=appointment.end,
        status=STATUS.CANCELLED if is_cancelled else STATUS.CONFIRMED,
        summary=f"{service_name} · {CALENDAR_NAME}",
        location=appointment.locality[language],
        description=MESSAGES.translate("event_description", language),
    )
