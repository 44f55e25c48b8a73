from datetime import timedelta

from tests.support.blocks import create_block
from tests.support.conversations import create_message, mark_read
from tests.support.notifications import (
    count_emails,
    list_inbox_kinds,
    run_jobs_after,
    set_preferences,
)

PUSH_DELAY = timedelta(seconds=3)


def list_message_pushes(actor):
    pushes = actor.api.push_gateway.list_pushes(actor.id)
    return [push for push in pushes if push.data["kind"] == "new_message"]


def send_message_and_run_jobs(pair, duration):
    create_message(pair.client, pair.conversation, text="Eleni here, at Filolaou 84.")
    run_jobs_after(pair.client.api, duration)


def test_push_text_names_only_the_service(pair):
    send_message_and_run_jobs(pair, PUSH_DELAY)

    [push] = list_message_pushes(pair.professional)
    assert (push.title, push.body) == ("New message", "Cut · Open Koupé to read it.")


def test_push_links_to_the_conversation(pair):
    send_message_and_run_jobs(pair, PUSH_DELAY)

    [push] = list_message_pushes(pair.professional)
    assert push.data == {"kind": "new_message", "conversationId": pair.conversation["id"]}


def test_conversation_pushes_once_in_5_minutes(pair):
    send_message_and_run_jobs(pair, PUSH_DELAY)
    send_message_and_run_jobs(pair, timedelta(minutes=4, seconds=59))

    assert len(list_message_pushes(pair.professional)) == 1


def test_message_within_the_interval_is_pushed_at_its_end(pair):
    send_message_and_run_jobs(pair, PUSH_DELAY)
    send_message_and_run_jobs(pair, timedelta(minutes=5, seconds=1))

    assert len(list_message_pushes(pair.professional)) == 2


def test_message_that_is_read_on_screen_alerts_nobody(api, pair):
    send_message_and_run_jobs(pair, timedelta(seconds=1))
    mark_read(pair.professional, pair.conversation)

    run_jobs_after(api, timedelta(hours=1))

    assert (list_message_pushes(pair.professional), count_emails(pair.professional)) == ([], 0)


def test_block_cancels_the_due_alerts(api, pair):
    create_message(pair.client, pair.conversation)
    create_block(pair.professional, "conversation", pair.conversation["id"])

    run_jobs_after(api, timedelta(hours=1))

    assert (list_message_pushes(pair.professional), count_emails(pair.professional)) == ([], 0)


def test_setting_turns_the_push_off(pair):
    set_preferences(pair.professional, messages=False)

    send_message_and_run_jobs(pair, PUSH_DELAY)

    assert list_message_pushes(pair.professional) == []


def test_alerts_make_no_inbox_row(pair):
    send_message_and_run_jobs(pair, timedelta(hours=1))

    assert list_inbox_kinds(pair.professional) == []


def test_no_email_is_sent_within_30_minutes(pair):
    send_message_and_run_jobs(pair, timedelta(minutes=29))

    assert count_emails(pair.professional) == 0


def test_unread_messages_send_one_email(pair):
    send_message_and_run_jobs(pair, timedelta(minutes=31))
    send_message_and_run_jobs(pair, timedelta(minutes=31))

    assert count_emails(pair.professional) == 1
