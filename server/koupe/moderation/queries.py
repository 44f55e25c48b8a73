"""The moderator's lists. Queues are oldest first, and decisions in effect newest first."""

from sqlalchemy import Select, func, select
from sqlalchemy.orm import aliased

from koupe.enums import Language
from koupe.moderation.items import find_item
from koupe.moderation.models import Decision, DecisionKind, Report, ReportStatus
from koupe.moderation.reports import select_open_reports
from koupe.moderation.schemas import (
    HiddenItem,
    ItemContent,
    ModeratedUser,
    OpenReport,
    PendingVerification,
    QueueCounts,
    ReportAction,
    SuspendedAccount,
)
from koupe.moderation.suspensions import can_suspend
from koupe.pagination import PageParameters, fetch_page
from koupe.professionals import portfolio, verification
from koupe.professionals.models import ProfessionalProfile, VerificationStatus
from koupe.professionals.queries import build_summary
from koupe.schemas import Page
from koupe.transaction import Transaction
from koupe.users.models import User

Moderator = aliased(User)

IS_PENDING = ProfessionalProfile.verification == VerificationStatus.PENDING
IS_OPEN = Report.status == ReportStatus.OPEN
DECISION_SORT_KEY = (Decision.created_at, Decision.id)


def count_queues(transaction: Transaction, _user: User) -> QueueCounts:
    return QueueCounts(
        verification_count=transaction.session.scalar(select(func.count()).where(IS_PENDING)),
        report_count=transaction.session.scalar(select(func.count()).where(IS_OPEN)),
    )


def list_pending_verifications(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[PendingVerification]:
    rows, next_cursor = fetch_page(
        transaction.session,
        select(User, ProfessionalProfile).join_from(User, ProfessionalProfile).where(IS_PENDING),
        page=page,
        sort_key=(ProfessionalProfile.submitted_at, ProfessionalProfile.user_id),
        is_descending=False,
    )
    items = [_build_pending_verification(transaction, user.language, *row) for row in rows]
    return Page[PendingVerification](items=items, next_cursor=next_cursor)


def list_open_reports(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[OpenReport]:
    rows, next_cursor = fetch_page(
        transaction.session,
        select(Report, User).join(User, User.id == Report.author_id).where(IS_OPEN),
        page=page,
        sort_key=(Report.created_at, Report.id),
        is_descending=False,
    )
    items = [_build_open_report(transaction, user.language, *row) for row in rows]
    return Page[OpenReport](items=items, next_cursor=next_cursor)


def list_hidden_items(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[HiddenItem]:
    statement = (
        _select_decisions_in_effect(DecisionKind.HIDE_ITEM)
        .add_columns(Report)
        .join(Report, Report.id == Decision.report_id)
    )
    rows, next_cursor = fetch_page(
        transaction.session, statement, page=page, sort_key=DECISION_SORT_KEY
    )
    items = [
        HiddenItem(
            id=decision.id,
            target_type=report.target_type,
            target_id=report.target_id,
            content=find_item(transaction, report.target_type, report.target_id),
            author=_build_moderated_user(author, user.language),
            reason=decision.note,
            moderator_name=moderator.get_full_name(user.language),
            hidden_at=decision.created_at,
            actions=["restore", "suspend"] if can_suspend(author) else ["restore"],
        )
        for decision, author, moderator, report in rows
    ]
    return Page[HiddenItem](items=items, next_cursor=next_cursor)


def list_suspended_accounts(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[SuspendedAccount]:
    statement = _select_decisions_in_effect(DecisionKind.SUSPEND_ACCOUNT)
    rows, next_cursor = fetch_page(
        transaction.session, statement, page=page, sort_key=DECISION_SORT_KEY
    )
    items = [
        SuspendedAccount(
            user=_build_moderated_user(subject, user.language),
            email=subject.email,
            reason=decision.note,
            moderator_name=moderator.get_full_name(user.language),
            suspended_at=decision.created_at,
            actions=["lift"],
        )
        for decision, subject, moderator in rows
    ]
    return Page[SuspendedAccount](items=items, next_cursor=next_cursor)


def _select_decisions_in_effect(kind: DecisionKind) -> Select[Decision, User, User]:
    return (
        select(Decision, User, Moderator)
        .join_from(Decision, User, User.id == Decision.subject_id)
        .join(Moderator, Moderator.id == Decision.moderator_id)
        .where(Decision.kind == kind, Decision.is_in_effect)
    )


def _build_pending_verification(
    transaction: Transaction, language: Language, professional: User, profile: ProfessionalProfile
) -> PendingVerification:
    summary = build_summary(professional, profile, language)
    return PendingVerification(
        professional_id=professional.id,
        display_name=summary.display_name,
        email=professional.email,
        phone=professional.phone,
        country=profile.country,
        avatar=summary.avatar,
        bio=profile.bio,
        services=profile.services,
        area_locality=profile.area_locality and profile.area_locality[language],
        area_radius_km=profile.area_radius_km,
        premises_address=profile.premises_address,
        portfolio=portfolio.list_images(transaction, professional.id),
        documents=verification.list_documents(transaction, professional.id),
        submitted_at=profile.submitted_at,
        actions=["approve", "reject", "hide"]
        if can_suspend(professional)
        else ["approve", "reject"],
    )


def _build_open_report(
    transaction: Transaction, language: Language, report: Report, author: User
) -> OpenReport:
    item = find_item(transaction, report.target_type, report.target_id)
    is_text_unchanged = item is not None and item.text == report.reported_text
    item_reports = select_open_reports(report.target_type, report.target_id)
    is_allowed: dict[ReportAction, bool] = {
        "approve": item is not None,
        "reject": True,
        "hide": item is not None,
        "suspend": can_suspend(author),
    }
    return OpenReport(
        id=report.id,
        target_type=report.target_type,
        target_id=report.target_id,
        content=item and ItemContent.model_validate(item),
        original_text=None if is_text_unchanged else report.reported_text,
        author=_build_moderated_user(author, language),
        reason=report.reason,
        report_count=transaction.session.scalar(item_reports.with_only_columns(func.count())),
        created_at=report.created_at,
        actions=[action for action in is_allowed if is_allowed[action]],
    )


def _build_moderated_user(user: User, language: Language) -> ModeratedUser:
    return ModeratedUser(
        id=user.id,
        role=user.role,
        display_name=user.get_full_name(language),
        is_suspended=user.suspended_at is not None,
    )
