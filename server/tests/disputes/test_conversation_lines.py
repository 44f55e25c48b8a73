import pytest

from tests.support.appointments import create_dispute, send_cancellation, send_dispute_decision
from tests.support.conversations import list_messages, open_conversation, reload_conversation


@pytest.fixture
def conversation(client, appointment):
    return open_conversation(client, appointment["requestId"])


@pytest.fixture
def dispute(client, professional, appointment, conversation):
    send_cancellation(professional, appointment, reasonCode="no_show")
    return create_dispute(client, appointment, text="She cut my hair.")


@pytest.mark.parametrize(
    ("outcome", "expected_kind"),
    [("took_place", "cancellation_reverted"), ("no_fault", "cancelled")],
)
def test_cancellation_line_follows_the_outcome(
    client, moderator, conversation, dispute, outcome, expected_kind
):
    send_dispute_decision(moderator, dispute, outcome)

    kinds = [message["line"]["kind"] for message in list_messages(client, conversation)]
    assert [kind for kind in kinds if kind.startswith("cancel")] == [expected_kind]


def test_reverted_line_changes_the_history_version(client, moderator, conversation, dispute):
    send_dispute_decision(moderator, dispute, "took_place")

    version = reload_conversation(client, conversation)["historyVersion"]
    assert version == conversation["historyVersion"] + 1
