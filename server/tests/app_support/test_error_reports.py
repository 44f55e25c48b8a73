from unittest.mock import Mock

import pytest

from koupe.app_support import router

REPORT = {"type": "TypeError", "frames": ["OfferCard@1:52310"], "platform": "ios"}


@pytest.fixture
def log_error(monkeypatch):
    monkeypatch.setattr(router, "logger", Mock())
    return router.logger.error


def send_report(api, **overrides):
    return api.client.post("/v1/app/errors", json=REPORT | overrides)


def test_report_is_logged(api, log_error):
    send_report(api, appVersion="1.2.0")

    log_error.assert_called_once_with("app_error", app_version="1.2.0", **REPORT)


@pytest.mark.parametrize(
    "overrides", [{"type": "No user eleni@example.com"}, {"frames": ["at Filolaou 84"]}]
)
def test_free_text_is_rejected(api, overrides):
    assert send_report(api, **overrides).status_code == 422


def test_reports_of_one_network_are_limited(api, log_error):
    for _ in range(31):
        send_report(api)

    assert log_error.call_count == 30
