"""Reads proposals, and the starts that a party can propose."""

from datetime import date, datetime, timedelta

from koupe.appointments.models import Appointment
from koupe.appointments.queries import get_own_appointment
from koupe.appointments.schemas import ProposalDetail
from koupe.appointments.service import require_action
from koupe.appointments.views import build_proposal
from koupe.availability.intervals import get_days_interval
from koupe.availability.queries import list_free_starts
from koupe.clock import to_local_time
from koupe.db.transaction import Transaction
from koupe.errors import NotFoundError
from koupe.professionals.models import ProfessionalProfile
from koupe.reschedules.models import RescheduleProposal
from koupe.reschedules.schemas import RescheduleDay, RescheduleOptions
from koupe.users.models import User

MAX_DAYS_AHEAD = 60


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
    dates, country = list_allowed_dates(appointment, transaction.now), appointment.country
    free_starts = list_free_starts(
        transaction,
        transaction.session.get_one(ProfessionalProfile, appointment.professional_id),
        period=get_days_interval(dates[0], dates[-1], country),
        duration=appointment.duration,
        ignored_appointment_id=appointment.id,
    )
    starts_by_date: dict[date, list[datetime]] = {day: [] for day in dates}
    for start in free_starts:
        if start != appointment.start:
            starts_by_date[to_local_time(start, country).date()].append(start)
    return RescheduleOptions(
        days=[RescheduleDay(date=day, starts=starts) for day, starts in starts_by_date.items()]
    )
