"""Records what decided a booking, and publishes the totals to those who lost it, in steps."""

from sqlalchemy import Select, select

from koupe.appointments.models import Appointment
from koupe.appointments.queries import get_own_appointment
from koupe.db.transaction import Transaction
from koupe.errors import InvalidStateError
from koupe.offers.models import Offer, OfferCloseReason
from koupe.statistics.models import DecidingFactor, FactorAnswer, FactorTotal
from koupe.statistics.schemas import FactorCount, FactorQuestion
from koupe.users.models import User

PUBLICATION_STEP = 5


def get_question(transaction: Transaction, user: User, *, appointment_id: str) -> FactorQuestion:
    appointment = get_own_appointment(transaction, user, appointment_id)
    answer = transaction.session.get(FactorAnswer, appointment_id)
    return FactorQuestion(
        is_applicable=bool(_list_competitor_ids(transaction, appointment)),
        factor=answer.factor if answer else None,
    )


def save_answer(
    transaction: Transaction, user: User, *, appointment_id: str, factor: DecidingFactor
) -> None:
    """An answer is final, because changing it would change a published total by one."""
    appointment = get_own_appointment(transaction, user, appointment_id)
    if answer := transaction.session.get(FactorAnswer, appointment_id):
        if answer.factor is not factor:
            raise InvalidStateError(f"The booking already has the answer factor={answer.factor}.")
        return
    transaction.insert(
        FactorAnswer(appointment_id=appointment_id, client_id=user.id, factor=factor)
    )
    for professional_id in _list_competitor_ids(transaction, appointment):
        _count_answer(transaction, professional_id, factor)


def select_published_counts(professional_id: str) -> Select[DecidingFactor, int]:
    return (
        select(FactorTotal.factor, FactorTotal.published_count)
        .where(FactorTotal.professional_id == professional_id, FactorTotal.published_count > 0)
        .order_by(FactorTotal.published_count.desc(), FactorTotal.factor)
    )


def list_published_counts(transaction: Transaction, professional_id: str) -> list[FactorCount]:
    rows = transaction.session.execute(select_published_counts(professional_id))
    return [FactorCount(factor=factor, count=count) for factor, count in rows]


def _list_competitor_ids(transaction: Transaction, appointment: Appointment) -> list[str]:
    return list(
        transaction.session.scalars(
            select(Offer.professional_id)
            .join(User, User.id == Offer.professional_id)
            .where(
                Offer.request_id == appointment.request_id,
                Offer.close_reason == OfferCloseReason.OTHER_OFFER_CHOSEN,
                User.deletion_requested_at.is_(None),
            )
        )
    )


def _count_answer(transaction: Transaction, professional_id: str, factor: DecidingFactor) -> None:
    rows = transaction.session.scalars(
        select(FactorTotal).filter_by(professional_id=professional_id)
    )
    totals = {total.factor: total for total in rows}
    if factor not in totals:
        totals[factor] = transaction.insert(
            FactorTotal(
                professional_id=professional_id, factor=factor, published_count=0, pending_count=0
            )
        )
    totals[factor].pending_count += 1
    if sum(total.pending_count for total in totals.values()) == PUBLICATION_STEP:
        for total in totals.values():
            total.published_count += total.pending_count
            total.pending_count = 0
