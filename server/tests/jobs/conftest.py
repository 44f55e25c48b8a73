from collections import Counter
from itertools import chain, repeat
from unittest.mock import DEFAULT, AsyncMock

import pytest

from koupe.errors import EmailUnavailableError
from koupe.notifications.push import PushResult


@pytest.fixture
def fail_pushes(api, monkeypatch):
    """A function that makes the first `failure_count` attempts of each push fail."""
    gateway = api.push_gateway

    def patch_gateway(failure_count):
        async def send_pushes(pushes):
            gateway.pushes += pushes
            attempt_counts = Counter(push.id for push in gateway.pushes)
            return PushResult(
                {push.id for push in pushes if attempt_counts[push.id] <= failure_count}
            )

        monkeypatch.setattr(gateway, "send", send_pushes)

    return patch_gateway


@pytest.fixture
def fail_emails(api, monkeypatch):
    """A function that makes the first `failure_count` sends fail, and returns their mock."""

    def patch_mailer(failure_count):
        results = chain([EmailUnavailableError] * failure_count, repeat(DEFAULT))
        send = AsyncMock(wraps=api.mailer.send, side_effect=results)
        monkeypatch.setattr(api.mailer, "send", send)
        return send

    return patch_mailer
