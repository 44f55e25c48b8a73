"""Sliding-window limits on an action's count for a subject (a user id)."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, select

from koupe import errors
from koupe.db.transaction import Transaction
from koupe.quotas.models import QuotaUsage


@dataclass(frozen=True)
class Quota:
    setting_name: str
    window: timedelta
    error: type[errors.ApiError]


DAY = timedelta(days=1)

REQUESTS = Quota("requests_per_day", DAY, errors.DailyRequestLimitError)
OFFERS = Quota("offers_per_day", DAY, errors.DailyOfferLimitError)
CONVERSATIONS = Quota("conversations_per_day", DAY, errors.DailyConversationLimitError)
MESSAGES = Quota("messages_per_day", DAY, errors.DailyMessageLimitError)
UPLOADS = Quota("uploads_per_day", DAY, errors.DailyUploadLimitError)
REPORTS = Quota("reports_per_day", DAY, errors.DailyReportLimitError)
AREA_CHANGES = Quota("area_changes_per_30_days", 30 * DAY, errors.AreaChangeLimitError)


def check_quota(transaction: Transaction, quota: Quota, subject: str) -> None:
    limit: int = getattr(transaction.settings, quota.setting_name)
    usage_count = transaction.session.scalars(
        select(func.count()).where(
            QuotaUsage.subject == subject,
            QuotaUsage.quota == quota.setting_name,
            QuotaUsage.expires_at > transaction.now,
        )
    ).one()
    if usage_count >= limit:
        raise quota.error(f"The limit {quota.setting_name}={limit} is reached.")


def consume_quota(transaction: Transaction, quota: Quota, subject: str) -> None:
    check_quota(transaction, quota, subject)
    expires_at = transaction.now + quota.window
    transaction.session.add(
        QuotaUsage(subject=subject, quota=quota.setting_name, expires_at=expires_at)
    )
