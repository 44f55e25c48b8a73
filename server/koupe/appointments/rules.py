"""The allowed actions, contact visibility and reminder times of an appointment."""

from datetime import datetime, timedelta

from koupe.appointments.models import AUTO_COMPLETION_DELAY, Appointment, AppointmentStatus
from koupe.appointments.schemas import AppointmentAction, ProposalAction
from koupe.enums import Role
from koupe.reschedules.models import ProposalStatus, RescheduleProposal

REVIEW_PERIOD = timedelta(days=30)
CONTACT_PERIOD = timedelta(days=30)
NO_SHOW_REPORT_PERIOD = timedelta(hours=48)
DISPUTE_PERIOD = timedelta(hours=48)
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
    is_reportable = is_scheduled or (
        role is Role.CLIENT
        and not (is_cancelled or has_review or appointment.is_disputed)
        and now <= appointment.end + NO_SHOW_REPORT_PERIOD
    )
    is_disputable = appointment.dispute_deadline is not None and now <= appointment.dispute_deadline
    is_allowed: dict[AppointmentAction, bool] = {
        "cancel": is_scheduled,
        "reschedule": is_scheduled and now < appointment.start,
        "report_no_show": is_reportable and now >= appointment.start,
        "dispute": is_disputable and role is not appointment.cancelled_by,
        "complete": role is Role.PROFESSIONAL and is_scheduled and has_ended,
        "review": role is Role.CLIENT and is_reviewable and not has_review,
        "duplicate": role is Role.CLIENT and (has_ended or is_cancelled),
    }
    return [action for action in is_allowed if is_allowed[action]]


def list_proposal_actions(
    proposal: RescheduleProposal, role: Role, now: datetime
) -> list[ProposalAction]:
    if proposal.get_status(now) is not ProposalStatus.PENDING:
        return []
    return ["withdraw"] if role is proposal.proposed_by else ["accept", "decline"]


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
