"""Ends the periods in which a party can answer. Each job returns whether more rows may be due."""

from sqlalchemy import select

from koupe.appointments.models import Appointment
from koupe.db.transaction import Transaction
from koupe.disputes.service import end_dispute_period
from koupe.jobs.lifecycle import BATCH_SIZE
from koupe.reschedules.models import ProposalStatus, RescheduleProposal
from koupe.reschedules.service import expire_proposal


def expire_proposals(transaction: Transaction) -> bool:
    proposals = transaction.session.scalars(
        select(RescheduleProposal)
        .where(
            RescheduleProposal.status == ProposalStatus.PENDING,
            RescheduleProposal.expires_at <= transaction.now,
        )
        .limit(BATCH_SIZE)
    ).all()
    for proposal in proposals:
        expire_proposal(transaction, proposal)
    return len(proposals) == BATCH_SIZE


def end_dispute_periods(transaction: Transaction) -> bool:
    appointments = transaction.session.scalars(
        select(Appointment).where(Appointment.dispute_deadline < transaction.now).limit(BATCH_SIZE)
    ).all()
    for appointment in appointments:
        end_dispute_period(transaction, appointment)
    return len(appointments) == BATCH_SIZE
