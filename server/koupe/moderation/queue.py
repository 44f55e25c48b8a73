"""Counts and dates the items that await a moderator."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from koupe.db.transaction import Transaction
from koupe.disputes.models import Dispute
from koupe.moderation.models import Report, ReportStatus
from koupe.moderation.schemas import QueueCounts
from koupe.professionals.models import ProfessionalProfile, VerificationStatus
from koupe.users.models import User


@dataclass(frozen=True)
class QueueSource:
    is_waiting: ColumnElement[bool]
    queued_at: SQLColumnExpression[Any]


@dataclass(frozen=True)
class QueueSummary:
    item_count: int
    oldest_queued_at: datetime | None
    newest_queued_at: datetime | None


IS_VERIFICATION_PENDING = ProfessionalProfile.verification == VerificationStatus.PENDING
IS_REPORT_OPEN = Report.status == ReportStatus.OPEN

# Keyed by the source's field in QueueCounts.
QUEUE_SOURCES = {
    "verification_count": QueueSource(IS_VERIFICATION_PENDING, ProfessionalProfile.submitted_at),
    "report_count": QueueSource(IS_REPORT_OPEN, Report.created_at),
    "dispute_count": QueueSource(Dispute.outcome.is_(None), Dispute.created_at),
}


def count_queues(transaction: Transaction, _user: User) -> QueueCounts:
    summaries = _summarize_sources(transaction)
    oldest_times = [summary.oldest_queued_at for summary in summaries.values()]
    return QueueCounts(
        **{name: summary.item_count for name, summary in summaries.items()},
        total_count=sum(summary.item_count for summary in summaries.values()),
        oldest_queued_at=min(filter(None, oldest_times), default=None),
    )


def find_newest_queue_time(transaction: Transaction) -> datetime | None:
    times = [summary.newest_queued_at for summary in _summarize_sources(transaction).values()]
    return max(filter(None, times), default=None)


def _summarize_sources(transaction: Transaction) -> dict[str, QueueSummary]:
    return {name: _summarize_source(transaction, source) for name, source in QUEUE_SOURCES.items()}


def _summarize_source(transaction: Transaction, source: QueueSource) -> QueueSummary:
    statement = select(func.count(), func.min(source.queued_at), func.max(source.queued_at))
    return QueueSummary(*transaction.session.execute(statement.where(source.is_waiting)).one())
