"""The moderator's lists. Queues are oldest first, and decisions in effect newest first."""

from sqlalchemy import Select, func, select

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.conversations.schemas import MessageDetail
from koupe.db.aliases import create_shared_alias
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.moderation.items import Item, find_reported_items
from koupe.moderation.messages import get_earlier_messages
from koupe.moderation.models import CONDUCT_TARGET_TYPES, Decision, DecisionKind, Report
from koupe.moderation.queue import IS_REPORT_OPEN, IS_VERIFICATION_PENDING
from koupe.moderation.schemas import (
    HiddenItem,
    ItemContent,
    ModeratedUser,
    OpenReport,
    PendingVerification,
    ReportAction,
    SuspendedAccount,
    VerificationAction,
)
from koupe.notifications.rendering import render_reason
from koupe.professionals import portfolio, verification
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.queries import build_summary
from koupe.professionals.schemas import Document, PortfolioImage
from koupe.users.models import User

Moderator = create_shared_alias(User)
ItemReport = create_shared_alias(Report)

DECISION_SORT_KEY = (Decision.created_at, Decision.id)


def list_pending_verifications(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[PendingVerification]:
    rows, next_cursor = fetch_page(
        transaction,
        select(User, ProfessionalProfile)
        .join_from(User, ProfessionalProfile)
        .where(IS_VERIFICATION_PENDING),
        page,
        sort_key=(ProfessionalProfile.submitted_at, ProfessionalProfile.user_id),
        is_descending=False,
    )
    professional_ids = [professional.id for professional, _ in rows]
    images = portfolio.get_images(transaction, professional_ids)
    documents = verification.get_documents(transaction, professional_ids)
    items = [
        _build_pending_verification(
            user.language,
            professional,
            profile,
            images[professional.id],
            documents[professional.id],
        )
        for professional, profile in rows
    ]
    return Page[PendingVerification](items=items, next_cursor=next_cursor)


def list_open_reports(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[OpenReport]:
    rows, next_cursor = fetch_page(
        transaction,
        _select_open_reports(),
        page,
        sort_key=(Report.created_at, Report.id),
        is_descending=False,
    )
    reports = [report for report, _, _ in rows]
    contents = find_reported_items(transaction, reports)
    earlier_messages = get_earlier_messages(transaction, reports)
    items = [
        _build_open_report(
            user.language, content, earlier_messages[report.target_id], report, author, count
        )
        for (report, author, count), content in zip(rows, contents, strict=True)
    ]
    return Page[OpenReport](items=items, next_cursor=next_cursor)


def list_hidden_items(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[HiddenItem]:
    statement = (
        _select_decisions_in_effect(DecisionKind.HIDE_ITEM)
        .add_columns(Report)
        .join(Report, Report.id == Decision.report_id)
    )
    rows, next_cursor = fetch_page(transaction, statement, page, sort_key=DECISION_SORT_KEY)
    contents = find_reported_items(transaction, [report for *_, report in rows])
    items = [
        HiddenItem(
            id=decision.id,
            target_type=report.target_type,
            target_id=report.target_id,
            content=content,
            author=build_moderated_user(author, user.language),
            reason=render_reason(decision.reason_code, decision.note, user.language),
            moderator_name=moderator.get_full_name(user.language),
            hidden_at=decision.created_at,
            actions=["restore", "suspend"] if author.is_active else ["restore"],
        )
        for (decision, author, moderator, report), content in zip(rows, contents, strict=True)
    ]
    return Page[HiddenItem](items=items, next_cursor=next_cursor)


def list_suspended_accounts(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[SuspendedAccount]:
    statement = _select_decisions_in_effect(DecisionKind.SUSPEND_ACCOUNT)
    rows, next_cursor = fetch_page(transaction, statement, page, sort_key=DECISION_SORT_KEY)
    items = [
        SuspendedAccount(
            user=build_moderated_user(subject, user.language),
            email=subject.email,
            reason=render_reason(decision.reason_code, decision.note, user.language),
            moderator_name=moderator.get_full_name(user.language),
            suspended_at=decision.created_at,
            actions=["lift"],
        )
        for decision, subject, moderator in rows
    ]
    return Page[SuspendedAccount](items=items, next_cursor=next_cursor)


def _select_open_reports() -> Select[Report, User, int]:
    """Select each open report, its item's author, and the count of the item's open reports."""
    report_count = (
        select(func.count(ItemReport.reporter_id.distinct()))
        .where(
            ItemReport.target_id == Report.target_id,
            ItemReport.target_type == Report.target_type,
            ItemReport.author_id == Report.author_id,
            ItemReport.status == Report.status,
        )
        .scalar_subquery()
    )
    return (
        select(Report, User, report_count)
        .join(User, User.id == Report.author_id)
        .where(IS_REPORT_OPEN)
    )


def _select_decisions_in_effect(kind: DecisionKind) -> Select[Decision, User, User]:
    """Select each decision, its subject and its moderator."""
    return (
        select(Decision, User, Moderator)
        .join_from(Decision, User, User.id == Decision.subject_id)
        .join(Moderator, Moderator.id == Decision.moderator_id)
        .where(Decision.is_in_effect, Decision.kind == kind)
    )


def _build_pending_verification(
    language: Language,
    professional: User,
    profile: ProfessionalProfile,
    images: list[PortfolioImage],
    documents: list[Document],
) -> PendingVerification:
    summary = build_summary(professional, profile, language)
    actions: list[VerificationAction] = ["approve", "reject"]
    if professional.is_active:
        actions.append("hide")
    return PendingVerification(
        professional_id=professional.id,
        display_name=summary.display_name,
        email=professional.email,
        phone=professional.phone,
        country=profile.country,
        language=professional.language,
        avatar=summary.avatar,
        bio=profile.bio,
        services=profile.services,
        area_locality=profile.area_locality and profile.area_locality[language],
        area_radius_km=profile.area_radius_km,
        premises_address=profile.premises_address,
        portfolio=images,
        documents=documents,
        submitted_at=profile.submitted_at,
        actions=actions,
    )


def _build_open_report(
    language: Language,
    item: Item | None,
    earlier_messages: list[MessageDetail],
    report: Report,
    author: User,
    report_count: int,
) -> OpenReport:
    is_text_unchanged = item is not None and item.text == report.reported_text
    is_allowed: dict[ReportAction, bool] = {
        "approve": item is not None,
        "reject": True,
        "hide": item is not None and report.target_type not in CONDUCT_TARGET_TYPES,
        "suspend": author.is_active,
    }
    return OpenReport(
        id=report.id,
        target_type=report.target_type,
        target_id=report.target_id,
        content=item and ItemContent.model_validate(item),
        earlier_messages=earlier_messages,
        original_text=None if is_text_unchanged else report.reported_text,
        author=build_moderated_user(author, language),
        is_automatic=report.reporter_id is None,
        reason_code=report.reason_code,
        reason=report.reason,
        report_count=report_count,
        created_at=report.created_at,
        actions=[action for action in is_allowed if is_allowed[action]],
    )


def build_moderated_user(user: User, language: Language) -> ModeratedUser:
    return ModeratedUser(
        id=user.id,
        role=user.role,
        display_name=user.get_full_name(language),
        language=user.language,
        is_suspended=user.suspended_at is not None,
    )
