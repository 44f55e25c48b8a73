"""Resolves the person whom a report names."""

from koupe.appointments.models import Appointment
from koupe.appointments.queries import get_own_appointment
from koupe.conversations.access import find_state
from koupe.db.transaction import Transaction
from koupe.professionals.queries import get_visible_professional
from koupe.users.models import User


def get_other_party_id(transaction: Transaction, user: User, appointment_id: str) -> str:
    appointment = get_own_appointment(transaction, user, appointment_id)
    return (
        appointment.professional_id if user.id == appointment.client_id else appointment.client_id
    )


def resolve_person_id(transaction: Transaction, user: User, target_id: str) -> str:
    """`target_id` is a professional's id, or that of a conversation or appointment of `user`."""
    if conversation_state := find_state(transaction, user, target_id):
        return conversation_state.other_user.id
    if transaction.session.get(Appointment, target_id):
        return get_other_party_id(transaction, user, target_id)
    professional, _ = get_visible_professional(transaction, user, target_id)
    return professional.id
