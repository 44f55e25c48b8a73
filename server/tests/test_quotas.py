"""The default size and window of each quota. Route tests lower the size to reach it quickly."""

from datetime import timedelta

import pytest

from koupe.quotas import service as quotas

MAX_USE_COUNT = 1000
DAILY_SIZES = [
    pytest.param(quotas.REQUESTS, 20, id="requests"),
    pytest.param(quotas.OFFERS, 200, id="offers"),
    pytest.param(quotas.CONVERSATIONS, 100, id="conversations"),
    pytest.param(quotas.MESSAGES, 500, id="messages"),
    pytest.param(quotas.UPLOADS, 200, id="uploads"),
    pytest.param(quotas.REPORTS, 50, id="reports"),
]


def consume_all(transaction, quota, subject="user"):
    """Return how many uses succeed before the quota raises."""
    for use_count in range(MAX_USE_COUNT):
        try:
            quotas.consume_quota(transaction, quota, subject)
        except quota.error:
            return use_count
    return MAX_USE_COUNT


@pytest.mark.parametrize(("quota", "size"), DAILY_SIZES)
def test_daily_quota_has_its_default_size(api, quota, size):
    assert api.run_transaction(consume_all, quota) == size


@pytest.mark.parametrize(("minutes", "expected"), [(24 * 60 - 1, 0), (24 * 60, 20)])
def test_daily_quota_is_renewed_after_24_hours(api, minutes, expected):
    api.run_transaction(consume_all, quotas.REQUESTS)

    api.clock.advance(timedelta(minutes=minutes))

    assert api.run_transaction(consume_all, quotas.REQUESTS) == expected


def test_quota_is_counted_per_subject(api):
    api.run_transaction(consume_all, quotas.REQUESTS)

    assert api.run_transaction(consume_all, quotas.REQUESTS, "another user") == 20
