"""The lists on an account's screen, newest first."""

from sqlalchemy import ColumnElement, select

from koupe.api.pagination import PageParameters, fetch_page
from koupe.appointments.models import Appointment
from koupe.appointments.queries import build_party_condition, get_other_party_column
from koupe.db.transaction import Transaction
from koupe.desk.accounts import build_no_show_condition
from koupe.desk.schemas import (
    AppointmentEntry,
    DecisionEntry,
    HistoryKind,
    HistoryPage,
    LookupEntry,
    ReportEntry,
)
from koupe.enums import Language
from koupe.moderation.models import AccountLookup, Decision, Report
from koupe.moderation.queries import build_moderated_user
from koupe.moderation.suspensions import get_moderated_user
from koupe.notifications.rendering import render_reason
from koupe.users.models import User


def list_history(
    transaction: Transaction,
    moderator: User,
    *,
    user_id: str,
    kind: HistoryKind,
    page: PageParameters,
) -> HistoryPage:
    user, language = get_moderated_user(transaction, user_id), moderator.language
    match kind:
        case HistoryKind.APPOINTMENTS:
            condition = build_party_condition(user)
            return _list_appointments(transaction, user, condition, language, page)
        case HistoryKind.NO_SHOWS:
            condition = build_no_show_condition(user)
            return _list_appointments(transaction, user, condition, language, page)
        case HistoryKind.REPORTS:
            return _list_reports(transaction, user, page)
        case HistoryKind.DECISIONS:
            return _list_decisions(transaction, user, language, page)
        case HistoryKind.LOOKUPS:
            return _list_lookups(transaction, user, language, page)


def _list_appointments(
    transaction: Transaction,
    user: User,
    condition: ColumnElement[bool],
    language: Language,
    page: PageParameters,
) -> HistoryPage:
    other_id = get_other_party_column(user)
    rows, next_cursor = fetch_page(
        transaction,
        select(Appointment, User).join(User, User.id == other_id).where(condition),
        page,
        sort_key=(Appointment.start, Appointment.id),
    )
    items = [
        AppointmentEntry(
            type="appointment",
            id=appointment.id,
            service_type=appointment.service_type,
            price_cents=appointment.price_cents,
            start=appointment.start,
            country=appointment.country,
            status=appointment.status,
            cancelled_by=appointment.cancelled_by,
            absent_role=appointment.absent_role,
            other_party=build_moderated_user(other_party, language),
        )
        for appointment, other_party in rows
    ]
    return HistoryPage(items=items, next_cursor=next_cursor)


def _list_reports(transaction: Transaction, user: User, page: PageParameters) -> HistoryPage:
    statement = select(Report).filter_by(author_id=user.id)
    sort_key = (Report.created_at, Report.id)
    rows, next_cursor = fetch_page(transaction, statement, page, sort_key=sort_key)
    items = [
        ReportEntry(
            type="report",
            id=report.id,
            target_type=report.target_type,
            is_automatic=report.reporter_id is None,
            reason_code=report.reason_code,
            reason=report.reason,
            status=report.status,
            created_at=report.created_at,
        )
        for (report,) in rows
    ]
    return HistoryPage(items=items, next_cursor=next_cursor)


def _list_decisions(
    transaction: Transaction, user: User, language: Language, page: PageParameters
) -> HistoryPage:
    rows, next_cursor = fetch_page(
        transaction,
        select(Decision, User)
        .join(User, User.id == Decision.moderator_id)
        .where(Decision.subject_id == user.id),
        page,
        sort_key=(Decision.created_at, Decision.id),
    )
    items = [
        DecisionEntry(
            type="decision",
            id=decision.id,
            kind=decision.kind,
            reason=render_reason(decision.reason_code, decision.note, language),
            moderator_name=moderator.get_full_name(language),
            created_at=decision.created_at,
        )
        for decision, moderator in rows
    ]
    return HistoryPage(items=items, next_cursor=next_cursor)


def _list_lookups(
    transaction: Transaction, user: User, language: Language, page: PageParameters
) -> HistoryPage:
    rows, next_cursor = fetch_page(
        transaction,
        select(AccountLookup, User)
        .join(User, User.id == AccountLookup.moderator_id)
        .where(AccountLookup.subject_id == user.id),
        page,
        sort_key=(AccountLookup.created_at, AccountLookup.id),
    )
    items = [
        LookupEntry(
            type="lookup",
            id=lookup.id,
            method=lookup.method,
            moderator_name=moderator.get_full_name(language),
            created_at=lookup.created_at,
        )
        for lookup, moderator in rows
    ]
    return HistoryPage(items=items, next_cursor=next_cursor)
