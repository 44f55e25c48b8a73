"""The allowed actions, contact visibility and reminder times of an appointment."""

from datetime import datetime, timedelta

from koupe.appointments.models import AUTO_COMPLETION_DELAY, Appointment, AppointmentStatus
from koupe.appointments.schemas import AppointmentAction
from koupe.enums import Role

REVIEW_PERIOD = timedelta(days=30)
CONTACT_PERIOD = timedelta(days=30)
REMINDER_LEAD_TIMES = (timedelta(hours=24), timedelta(hours=2))
REVIEW_PROMPT_DELAY = timedelta(hours=1)


def list_actions(
    appointment: Appointment, role: Role, *, has_review: bool, now: datetime
) -> list[AppointmentAction]:
    completed_at = appointment.completed_at or appointment.end + AUTO_COMPLETION_DELAY
    is_cancelled = appointment.status is AppointmentStatus.CANCELLED
    is_scheduled = appointment.status is AppointmentStatus.SCHEDULED and now < completed_at
    has_ended = now >= appointment.end
    is_reviewable = has_ended and not is_cancelled and now <= completed_at + REVIEW_PERIOD
    is_allowed: dict[AppointmentAction, bool] = {
        "cancel": is_scheduled,
        "report_no_show": is_scheduled and now >= appointment.start,
        "complete": role is Role.PROFESSIONAL and is_scheduled and has_ended,
        "review": role is Role.CLIENT and is_reviewable and not has_review,
        "duplicate": role is Role.CLIENT and (has_ended or is_cancelled),
    }
    return [action for action in is_allowed if is_allowed[action]]


def are_contacts_shared(appointment: Appointment, now: datetime) -> bool:
    is_cancelled = appointment.status is AppointmentStatus.CANCELLED
    return not is_cancelled and now <= appointment.end + CONTACT_PERIOD


def get_next_reminder_time(appointment: Appointment, *, after: datetime) -> datetime | None:
    return get_first_reminder_time(appointment.start, appointment.end, after=after)


def get_first_reminder_time(start: datetime, end: datetime, *, after: datetime) -> datetime | None:
    """Return the earliest due time of a reminder or review prompt that is later than `after`."""
    due_times = [start - lead_time for lead_time in REMINDER_LEAD_TIMES]
    due_times.append(end + REVIEW_PROMPT_DELAY)
    return next((due_time for due_time in due_times if due_time > after), None)
