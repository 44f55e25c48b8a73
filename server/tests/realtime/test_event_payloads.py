import pytest

from koupe.db.events import SocketEvent


def test_event_without_its_resource_ids_raises():
    with pytest.raises(ValueError, match="offerId"):
        SocketEvent("offer:new", ["user"], {"requestId": "request"})
