"""Reads proposals, and the starts that a party can propose."""

from datetime import date, datetime, time, timedelta

from koupe.appointments.models import Appointment
from koupe.appointments.queries import build_proposal, get_own_appointment
from koupe.appointments.schemas import ProposalDetail
from koupe.appointments.service import require_action
from koupe.availability.intervals import Interval
from koupe.availability.queries import get_busy_intervals
from koupe.availability.schedule_fit import MIN_NOTICE
from koupe.clock import to_instant, to_local_time
from koupe.db.transaction import Transaction
from koupe.errors import NotFoundError
from koupe.reschedules.models import RescheduleProposal
from koupe.reschedules.schemas import RescheduleDay, RescheduleOptions
from koupe.users.models import User

MAX_DAYS_AHEAD = 60
START_TIMES = [time(hour, minute) for hour in range(9, 20) for minute in (0, 30)]


def get_own_proposal(
    transaction: Transaction, user: User, proposal_id: str
) -> tuple[RescheduleProposal, Appointment]:
    proposal = transaction.session.get(RescheduleProposal, proposal_id)
    if proposal is None:
        raise NotFoundError
    return proposal, get_own_appointment(transaction, user, proposal.appointment_id)


def get_proposal(transaction: Transaction, user: User, proposal_id: str) -> ProposalDetail:
    proposal, appointment = get_own_proposal(transaction, user, proposal_id)
    return build_proposal(proposal, appointment, user.role, transaction.now)


def list_allowed_dates(appointment: Appointment, now: datetime) -> list[date]:
    today = to_local_time(now, appointment.country).date()
    return [today + timedelta(days=offset) for offset in range(MAX_DAYS_AHEAD + 1)]


def get_options(transaction: Transaction, user: User, appointment_id: str) -> RescheduleOptions:
    appointment = get_own_appointment(transaction, user, appointment_id)
    require_action(transaction, user, appointment, "reschedule")
    busy_intervals = [
        interval
        for interval in get_busy_intervals(transaction, appointment.professional_id)
        if interval.start != appointment.start
    ]

    def is_proposable(start: datetime) -> bool:
        interval = Interval(start, start + appointment.duration)
        return (
            start >= transaction.now + MIN_NOTICE
            and start != appointment.start
            and not any(interval.overlaps(busy) for busy in busy_intervals)
        )

    def build_day(day: date) -> RescheduleDay:
        starts = (to_instant(day, start_time, appointment.country) for start_time in START_TIMES)
        return RescheduleDay(date=day, starts=list(filter(is_proposable, starts)))

    return RescheduleOptions(
        days=[build_day(day) for day in list_allowed_dates(appointment, transaction.now)]
    )
