"""An account as a moderator sees it."""

from sqlalchemy import ColumnElement, func, select

from koupe.appointments.models import Appointment
from koupe.appointments.queries import build_party_condition
from koupe.db.transaction import Transaction
from koupe.desk.schemas import AccountAction, FoundAccount, ModeratedAccount
from koupe.enums import Language
from koupe.moderation.models import Report
from koupe.moderation.queries import build_moderated_user
from koupe.professionals.models import ProfessionalProfile
from koupe.users.models import User


def build_no_show_condition(user: User) -> ColumnElement[bool]:
    return build_party_condition(user) & (Appointment.absent_role == user.role)


def build_found_account(user: User, language: Language) -> FoundAccount:
    return FoundAccount(
        **dict(build_moderated_user(user, language)),
        email=user.email,
        phone=user.phone,
        country=user.country,
        created_at=user.created_at,
    )


def build_moderated_account(
    transaction: Transaction, user: User, language: Language
) -> ModeratedAccount:
    profile = transaction.session.get(ProfessionalProfile, user.id)
    is_allowed: dict[AccountAction, bool] = {
        "suspend": user.is_active,
        "lift": user.suspended_at is not None,
        "withdrawVerification": profile is not None and profile.is_verified,
    }
    return ModeratedAccount(
        **dict(build_found_account(user, language)),
        verification=profile and profile.verification,
        appointment_count=_count_rows(transaction, build_party_condition(user)),
        no_show_count=_count_rows(transaction, build_no_show_condition(user)),
        report_count=_count_rows(transaction, Report.author_id == user.id),
        actions=[action for action in is_allowed if is_allowed[action]],
    )


def _count_rows(transaction: Transaction, condition: ColumnElement[bool]) -> int:
    return transaction.session.scalars(select(func.count()).where(condition)).one()
