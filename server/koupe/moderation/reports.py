"""Creates and resolves reports, and restores a hidden item."""

from collections.abc import Sequence
from typing import Literal

from sqlalchemy import Select, select

from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import ForbiddenError, InvalidStateError, NotFoundError
from koupe.moderation.access import get_reportable_item
from koupe.moderation.decisions import notify_subject, record_decision, require_reason
from koupe.moderation.items import Item, find_item
from koupe.moderation.models import (
    CONDUCT_TARGET_TYPES,
    Decision,
    DecisionKind,
    Report,
    ReportStatus,
    ReportTargetType,
)
from koupe.moderation.notices import build_author_details, build_item_details
from koupe.moderation.schemas import DecisionInput, ReportInput, ReportReceipt
from koupe.moderation.visibility import set_item_hidden
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.quotas import service as quotas
from koupe.users.models import User
from koupe.users.moderators import emit_moderation_change

REMOVED_ITEM_DETAILS = NotificationDetails(variant="removed")


def select_open_reports(target_type: ReportTargetType, target_id: str) -> Select[Report]:
    return select(Report).filter_by(
        target_type=target_type, target_id=target_id, status=ReportStatus.OPEN
    )


def create_report(transaction: Transaction, user: User, *, body: ReportInput) -> str:
    """Return the id of a new report, or of the user's open one with the same reason and text."""
    require_reason(body)
    item = get_reportable_item(transaction, user, body.target_type, body.target_id)
    if item.author_id == user.id:
        raise ForbiddenError("targetId names an item that the caller wrote.")
    values = {
        "reporter_id": user.id,
        "reason_code": body.reason_code,
        "reason": body.reason or None,
        "reported_text": item.text,
    }
    # A client's reports on one professional are counted together, from whichever screen.
    names_professional = body.target_type is ReportTargetType.PERSON and user.role is Role.CLIENT
    target_id = item.author_id if names_professional else body.target_id
    open_reports = select_open_reports(body.target_type, target_id)
    if identical_report := transaction.session.scalar(open_reports.filter_by(**values)):
        return identical_report.id
    quotas.consume_quota(transaction, quotas.REPORTS, user.id)
    emit_moderation_change(transaction)
    report = Report(
        **values,
        target_type=body.target_type,
        target_id=target_id,
        author_id=item.author_id,
        created_at=transaction.now,
    )
    return transaction.insert(report).id


def get_receipt(transaction: Transaction, _user: User, report_id: str) -> ReportReceipt:
    return ReportReceipt.model_validate(transaction.session.get_one(Report, report_id))


def approve_reported_item(transaction: Transaction, moderator: User, *, report_id: str) -> None:
    report = _get_open_report(transaction, report_id)
    is_appointment = report.target_type is ReportTargetType.APPOINTMENT
    _resolve_item_reports(transaction, report, outcome="handled" if is_appointment else "kept")
    _record_report_decision(transaction, moderator, DecisionKind.APPROVE_REPORTED_ITEM, report)


def dismiss_report(transaction: Transaction, moderator: User, *, report_id: str) -> None:
    report = _get_open_report(transaction, report_id)
    details = REMOVED_ITEM_DETAILS
    if item := find_item(transaction, report.target_type, report.item_id):
        details = build_item_details(transaction, report.target_type, item, variant="kept")
    _resolve_reports(transaction, [report], details)
    _record_report_decision(transaction, moderator, DecisionKind.DISMISS_REPORT, report)


def hide_item(
    transaction: Transaction, moderator: User, *, report_id: str, body: DecisionInput
) -> None:
    report = _get_open_report(transaction, report_id)
    if report.target_type in CONDUCT_TARGET_TYPES:
        raise InvalidStateError(f"target_type={report.target_type} cannot be hidden.")
    _resolve_item_reports(transaction, report, outcome="hidden")
    set_item_hidden(transaction, report.target_type, report.target_id, is_hidden=True)
    decision = _record_report_decision(transaction, moderator, DecisionKind.HIDE_ITEM, report, body)
    details = build_author_details(transaction, report.target_type, _get_item(transaction, report))
    notify_subject(transaction, decision, NotificationKind.ITEM_HIDDEN, details)


def restore_item(transaction: Transaction, moderator: User, *, decision_id: str) -> None:
    row = transaction.session.execute(
        select(Decision, Report)
        .join(Report, Report.id == Decision.report_id)
        .where(Decision.id == decision_id, Decision.kind == DecisionKind.HIDE_ITEM)
    ).first()
    if row is None:
        raise NotFoundError
    hide_decision, report = row
    if not hide_decision.is_in_effect:
        raise InvalidStateError("The item was already restored or erased.")
    hide_decision.is_in_effect = False
    set_item_hidden(transaction, report.target_type, report.target_id, is_hidden=False)
    decision = _record_report_decision(transaction, moderator, DecisionKind.RESTORE_ITEM, report)
    details = build_author_details(transaction, report.target_type, _get_item(transaction, report))
    notify_subject(transaction, decision, NotificationKind.ITEM_RESTORED, details)


def resolve_reports_on_deleted_account(transaction: Transaction, author_id: str) -> None:
    """Reports on the author's reviews stay open, because deletion keeps reviews."""
    reports = transaction.session.scalars(
        select(Report)
        .filter_by(author_id=author_id, status=ReportStatus.OPEN)
        .where(Report.target_type != ReportTargetType.REVIEW)
    ).all()
    _resolve_reports(transaction, reports, REMOVED_ITEM_DETAILS)


def resolve_conduct_reports(transaction: Transaction, author_id: str) -> None:
    """Resolve the reports on a person and their appointments, after a decision on the account."""
    reports = transaction.session.scalars(
        select(Report)
        .filter_by(author_id=author_id, status=ReportStatus.OPEN)
        .where(Report.target_type.in_(CONDUCT_TARGET_TYPES))
    ).all()
    _resolve_reports(transaction, reports, NotificationDetails(variant="handled"))


def _get_open_report(transaction: Transaction, report_id: str) -> Report:
    report = transaction.session.get(Report, report_id)
    if report is None:
        raise NotFoundError
    if report.status is not ReportStatus.OPEN:
        raise InvalidStateError("The report is already resolved.")
    return report


def _get_item(transaction: Transaction, report: Report) -> Item:
    item = find_item(transaction, report.target_type, report.item_id)
    if item is None:
        raise InvalidStateError("The author has deleted the reported item.")
    return item


def _resolve_item_reports(
    transaction: Transaction, report: Report, *, outcome: Literal["kept", "hidden", "handled"]
) -> None:
    """Resolve every open report on the item of `report`."""
    item = _get_item(transaction, report)
    # Each party can report the other on the same appointment or conversation.
    open_reports = select_open_reports(report.target_type, report.target_id).filter_by(
        author_id=report.author_id
    )
    details = build_item_details(transaction, report.target_type, item, variant=outcome)
    _resolve_reports(transaction, transaction.session.scalars(open_reports).all(), details)


def _resolve_reports(
    transaction: Transaction, reports: Sequence[Report], details: NotificationDetails
) -> None:
    """Notify each reporter once, whatever the number of their reports."""
    for report in reports:
        report.status = ReportStatus.RESOLVED
        report.reported_text = None
    for reporter_id in {report.reporter_id for report in reports if report.reporter_id}:
        create_notification(
            transaction,
            user_id=reporter_id,
            sender_id=None,
            kind=NotificationKind.REPORT_RESOLVED,
            details=details,
        )


def _record_report_decision(
    transaction: Transaction,
    moderator: User,
    kind: DecisionKind,
    report: Report,
    body: DecisionInput | None = None,
) -> Decision:
    return record_decision(
        transaction, moderator, kind, subject_id=report.author_id, report_id=report.id, body=body
    )
