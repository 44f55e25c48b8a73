"""Reports an item, decides on a report, and restores a hidden item."""

from collections.abc import Sequence

from sqlalchemy import Select, select

from koupe.db.transaction import Transaction
from koupe.errors import ForbiddenError, InvalidInputError, InvalidStateError, NotFoundError
from koupe.moderation.decisions import notify_user, record_decision
from koupe.moderation.items import find_item, get_visible_item
from koupe.moderation.models import Decision, DecisionKind, Report, ReportStatus, ReportTargetType
from koupe.moderation.schemas import ReportInput, ReportReceipt
from koupe.moderation.visibility import set_item_hidden
from koupe.notifications.models import NotificationKind
from koupe.quotas import service as quotas
from koupe.users.models import User
from koupe.users.moderators import emit_moderation_change


def select_open_reports(target_type: ReportTargetType, target_id: str) -> Select[Report]:
    return select(Report).filter_by(
        target_type=target_type, target_id=target_id, status=ReportStatus.OPEN
    )


def create_report(transaction: Transaction, user: User, *, body: ReportInput) -> str:
    """Return the id of the user's open report on the item, so that each person counts once."""
    if not (body.reason_code or body.reason):
        raise InvalidInputError({"reason": "required"})
    item = get_visible_item(transaction, user, body.target_type, body.target_id)
    if item.author_id == user.id:
        raise ForbiddenError("targetId names an item that the caller wrote.")
    open_reports = select_open_reports(body.target_type, body.target_id)
    if existing_report := transaction.session.scalar(open_reports.filter_by(reporter_id=user.id)):
        return existing_report.id
    quotas.consume_quota(transaction, quotas.REPORTS, user.id)
    emit_moderation_change(transaction)
    report = Report(
        target_type=body.target_type,
        target_id=body.target_id,
        reason_code=body.reason_code,
        reason=body.reason or None,
        reporter_id=user.id,
        author_id=item.author_id,
        reported_text=item.text,
        created_at=transaction.now,
    )
    return transaction.insert(report).id


def get_receipt(transaction: Transaction, _user: User, report_id: str) -> ReportReceipt:
    return ReportReceipt.model_validate(transaction.session.get_one(Report, report_id))


def keep_item(transaction: Transaction, moderator: User, *, report_id: str) -> None:
    report = _get_open_report(transaction, report_id)
    _resolve_reports(transaction, _list_item_reports(transaction, report), is_item_visible=True)
    record_decision(transaction, moderator, _build_decision(DecisionKind.KEEP_ITEM, report))


def dismiss_report(transaction: Transaction, moderator: User, *, report_id: str) -> None:
    report = _get_open_report(transaction, report_id)
    item = find_item(transaction, report.target_type, report.target_id)
    _resolve_reports(transaction, [report], is_item_visible=item is not None)
    record_decision(transaction, moderator, _build_decision(DecisionKind.DISMISS_REPORT, report))


def hide_item(transaction: Transaction, moderator: User, *, report_id: str, reason: str) -> None:
    report = _get_open_report(transaction, report_id)
    _resolve_reports(transaction, _list_item_reports(transaction, report), is_item_visible=False)
    set_item_hidden(transaction, report.target_type, report.target_id, is_hidden=True)
    notify_user(
        transaction,
        report.author_id,
        NotificationKind.ITEM_HIDDEN,
        variant=report.target_type,
        note=reason,
    )
    decision = _build_decision(DecisionKind.HIDE_ITEM, report)
    decision.note, decision.is_in_effect = reason, True
    record_decision(transaction, moderator, decision)


def restore_item(transaction: Transaction, moderator: User, *, decision_id: str) -> None:
    row = transaction.session.execute(
        select(Decision, Report)
        .join(Report, Report.id == Decision.report_id)
        .where(Decision.id == decision_id, Decision.kind == DecisionKind.HIDE_ITEM)
    ).first()
    if row is None:
        raise NotFoundError
    decision, report = row
    if not decision.is_in_effect:
        raise InvalidStateError("The item was already restored or erased.")
    decision.is_in_effect = False
    set_item_hidden(transaction, report.target_type, report.target_id, is_hidden=False)
    notify_user(
        transaction, report.author_id, NotificationKind.ITEM_RESTORED, variant=report.target_type
    )
    record_decision(transaction, moderator, _build_decision(DecisionKind.RESTORE_ITEM, report))


def _get_open_report(transaction: Transaction, report_id: str) -> Report:
    report = transaction.session.get(Report, report_id)
    if report is None:
        raise NotFoundError
    if report.status is not ReportStatus.OPEN:
        raise InvalidStateError("The report is already resolved.")
    return report


def _list_item_reports(transaction: Transaction, report: Report) -> Sequence[Report]:
    """Return every open report on the item of `report`. The item must still exist."""
    if find_item(transaction, report.target_type, report.target_id) is None:
        raise InvalidStateError("The author has deleted the reported item.")
    open_reports = select_open_reports(report.target_type, report.target_id)
    return transaction.session.scalars(open_reports).all()


def _resolve_reports(
    transaction: Transaction, reports: Sequence[Report], *, is_item_visible: bool
) -> None:
    outcome = "kept" if is_item_visible else "hidden"
    for report in reports:
        report.status = ReportStatus.RESOLVED
        report.reported_text = None
        notify_user(
            transaction, report.reporter_id, NotificationKind.REPORT_RESOLVED, variant=outcome
        )


def _build_decision(kind: DecisionKind, report: Report) -> Decision:
    return Decision(kind=kind, subject_id=report.author_id, report_id=report.id)
