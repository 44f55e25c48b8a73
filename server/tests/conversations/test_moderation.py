import pytest

from tests.support.appointments import create_dispute, send_cancellation
from tests.support.conversations import create_message, list_messages, reload_conversation
from tests.support.factories import create_professional, create_upload, move_clock_to, read_json
from tests.support.moderation import apply_decision, list_reports, restore_item, send_report


def send_photo(pair):
    photo_id = create_upload(pair.client, "message")["id"]
    return create_message(pair.client, pair.conversation, text="Rude.", photoId=photo_id)


def can_download(actor, message):
    return actor.get(f"/uploads/{message['photo']['id']}").is_success


def report_message(pair, message):
    return read_json(send_report(pair.professional, "message", message["id"]))


def hide_message(pair, moderator, message):
    apply_decision(moderator, f"reports/{report_message(pair, message)['id']}/hide")


def test_third_person_cannot_report_a_message(api, pair):
    message = create_message(pair.client, pair.conversation)

    assert send_report(create_professional(api), "message", message["id"]).status_code == 404


def test_moderator_sees_the_message_and_the_four_before_it(pair, moderator):
    messages = [create_message(pair.client, pair.conversation, text=text) for text in "abcdefg"]
    report_message(pair, messages[5])

    [report] = list_reports(moderator)

    assert report["content"]["text"] == "f"
    assert [message["text"] for message in report["earlierMessages"]] == ["e", "d", "c", "b"]


def test_moderator_downloads_only_the_photos_of_the_report(pair, moderator):
    messages = [send_photo(pair) for _ in range(3)]

    report_message(pair, messages[1])

    assert [can_download(moderator, message) for message in messages] == [True, True, False]


def test_moderator_downloads_the_photos_of_a_disputed_appointment(api, pair, moderator):
    message, appointment = send_photo(pair), pair.book_appointment()
    move_clock_to(api, appointment["start"], minutes=20)
    send_cancellation(pair.professional, appointment, reasonCode="no_show")

    create_dispute(pair.client, appointment)

    assert can_download(moderator, message)


def test_hidden_message_is_listed_without_content(pair, moderator):
    hide_message(pair, moderator, send_photo(pair))

    [shown] = list_messages(pair.professional, pair.conversation)
    assert (shown["isHidden"], shown["text"], shown["photo"]) == (True, None, None)


def test_photo_of_a_hidden_message_is_not_downloadable(pair, moderator):
    message = send_photo(pair)

    hide_message(pair, moderator, message)

    assert not can_download(pair.professional, message)


def test_hiding_changes_the_history_version(pair, moderator):
    hide_message(pair, moderator, send_photo(pair))

    conversation = reload_conversation(pair.professional, pair.conversation)

    assert conversation["historyVersion"] != pair.conversation["historyVersion"]


def test_restored_message_is_readable_again(pair, moderator):
    hide_message(pair, moderator, send_photo(pair))

    restore_item(moderator)

    assert list_messages(pair.professional, pair.conversation)[0]["text"] == "Rude."


@pytest.mark.parametrize("path", ["/moderation/reports", "/moderation/hidden-items"])
def test_reporter_deletion_erases_the_moderators_copy(pair, moderator, path):
    hide_message(pair, moderator, send_photo(pair))
    report_message(pair, send_photo(pair))

    pair.professional.delete("/me")

    assert "Rude." not in str(moderator.list_items(path))
