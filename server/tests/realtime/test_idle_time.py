import time
from types import SimpleNamespace

import anyio
import pytest

from koupe.realtime.idle_time import HISTORY_SECONDS, EventHistory
from tests.support.factories import create_client
from tests.support.live_server import connect_socket
from tests.support.notifications import notify_actor


@pytest.mark.parametrize(
    ("recipient_id", "now", "expected_seconds"),
    [("user", 3, 1), ("other", 3, 3), ("user", 60, HISTORY_SECONDS)],
    ids=["since the own event", "since the start without one", "at most the history"],
)
def test_idle_time_is_counted(recipient_id, now, expected_seconds):
    history = EventHistory(get_time=iter([0, 2, now]).__next__)
    transaction = SimpleNamespace(events=[SimpleNamespace(user_ids=[recipient_id])])

    anyio.run(history.record_events, transaction)

    assert history.get_idle_seconds("user") == expected_seconds


def test_event_before_the_connection_bounds_the_idle_time(live_api):
    client = create_client(live_api)
    start_time = time.monotonic()
    notify_actor(client)

    with connect_socket(live_api, client.token) as socket:
        idle_ms = live_api.portal.call(socket.client.call, "idle-time")

    assert idle_ms <= (time.monotonic() - start_time) * 1000
