"""Suspends an account, and lifts the suspension."""

from sqlalchemy import update

from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import InvalidStateError, NotFoundError
from koupe.moderation.decisions import notify_subject, record_decision
from koupe.moderation.models import Decision, DecisionKind
from koupe.moderation.reports import resolve_conduct_reports
from koupe.moderation.schemas import DecisionInput
from koupe.notifications.models import NotificationKind
from koupe.privacy.account_log import log_account_state
from koupe.privacy.deactivation import deactivate_account, stop_deactivation
from koupe.users.models import User


def suspend_account(
    transaction: Transaction, moderator: User, *, user_id: str, body: DecisionInput | None
) -> None:
    user = get_moderated_user(transaction, user_id)
    if not user.is_active:
        raise InvalidStateError("The account is already suspended or deleted.")
    user.suspended_at = transaction.now
    deactivate_account(transaction, user)
    resolve_conduct_reports(transaction, user_id)
    decision = record_decision(
        transaction, moderator, DecisionKind.SUSPEND_ACCOUNT, subject_id=user_id, body=body
    )
    notify_subject(transaction, decision, NotificationKind.ACCOUNT_SUSPENDED)
    log_account_state(transaction, user)


def lift_suspension(transaction: Transaction, moderator: User, *, user_id: str) -> None:
    user = get_moderated_user(transaction, user_id)
    if user.suspended_at is None:
        raise InvalidStateError("The account is not suspended.")
    user.suspended_at = None
    stop_deactivation(transaction, user)
    transaction.session.execute(
        update(Decision)
        .filter_by(subject_id=user_id, kind=DecisionKind.SUSPEND_ACCOUNT)
        .values(is_in_effect=False)
    )
    decision = record_decision(
        transaction, moderator, DecisionKind.LIFT_SUSPENSION, subject_id=user_id
    )
    notify_subject(transaction, decision, NotificationKind.SUSPENSION_LIFTED)
    log_account_state(transaction, user)


def get_moderated_user(transaction: Transaction, user_id: str) -> User:
    user = transaction.session.get(User, user_id)
    if user is None or user.role is Role.MODERATOR:
        raise NotFoundError
    return user
