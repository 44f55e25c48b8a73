"""Saves and removes a client's favourites and their reminders to book again."""

from datetime import timedelta

from sqlalchemy import delete

from koupe.db.transaction import Transaction
from koupe.errors import InvalidStateError
from koupe.favourites.models import Favourite, RebookingReminder
from koupe.professionals.queries import get_visible_professional
from koupe.professionals.visits import select_visits
from koupe.users.models import User


def add_favourite(transaction: Transaction, user: User, *, professional_id: str) -> None:
    get_visible_professional(transaction, user, professional_id)
    if transaction.session.get(Favourite, (user.id, professional_id)) is None:
        transaction.session.add(
            Favourite(
                client_id=user.id, professional_id=professional_id, created_at=transaction.now
            )
        )


def remove_favourite(transaction: Transaction, user: User, *, professional_id: str) -> None:
    transaction.session.execute(
        delete(Favourite).filter_by(client_id=user.id, professional_id=professional_id)
    )


def set_reminder(
    transaction: Transaction, user: User, *, professional_id: str, week_count: int
) -> None:
    get_visible_professional(transaction, user, professional_id)
    visits = select_visits(client_id=user.id, professional_id=professional_id, now=transaction.now)
    if transaction.session.scalar(visits.limit(1)) is None:
        raise InvalidStateError("A reminder needs a visit to professionalId.")
    transaction.session.merge(
        RebookingReminder(
            client_id=user.id,
            professional_id=professional_id,
            week_count=week_count,
            due_at=transaction.now + timedelta(weeks=week_count),
        )
    )


def remove_reminder(transaction: Transaction, user: User, *, professional_id: str) -> None:
    transaction.session.execute(
        delete(RebookingReminder).filter_by(client_id=user.id, professional_id=professional_id)
    )
