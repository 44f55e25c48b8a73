import pytest

from tests.support.factories import (
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    read_json,
)
from tests.support.notifications import list_inbox_kinds, notify_actor


def get_unread_count(actor):
    return read_json(actor.get("/notifications/unread-count"))["unreadCount"]


def test_offer_appears_in_inbox_with_link_to_request(api):
    client = create_client(api)
    request = create_request(client)

    create_offer(create_professional(api), request)

    [item] = client.list_items("/notifications")
    assert item == {
        "id": item["id"],
        "kind": "new_offer",
        "title": "You have a new offer",
        "body": "€40 · Cut · Tue 12 Jan, 10:00 (Athens time)",
        "isRead": False,
        "createdAt": item["createdAt"],
        "requestId": request["id"],
        "appointmentId": None,
        "professionalId": None,
    }


def test_inbox_follows_current_language(api):
    client = create_client(api)
    create_offer(create_professional(api), create_request(client))

    client.patch("/me", {"language": "el"})

    assert client.list_items("/notifications")[0]["title"] == "Έχεις νέα προσφορά"


def test_inbox_pages_newest_first(api):
    client = create_client(api)
    for kind in ("verification_rejected", "verification_approved", "suspension_lifted"):
        notify_actor(client, kind)

    first_page = read_json(client.get("/notifications", limit=2))
    items = first_page["items"] + client.list_items(
        "/notifications", limit=2, cursor=first_page["nextCursor"]
    )

    kinds = [item["kind"] for item in items]
    assert kinds == ["suspension_lifted", "verification_approved", "verification_rejected"]


def test_inbox_omits_other_users_notifications(api):
    notify_actor(create_client(api))

    assert list_inbox_kinds(create_client(api)) == []


def test_own_booking_is_listed_as_read(api):
    client = create_client(api)

    create_appointment(client, create_professional(api))

    item = client.list_items("/notifications")[0]
    assert (item["kind"], item["isRead"]) == ("appointment_booked", True)


def test_unread_count_counts_each_new_notification(api):
    client = create_client(api)

    notify_actor(client)
    notify_actor(client)

    assert get_unread_count(client) == 2


def test_mark_read_includes_older_notifications(api):
    client = create_client(api)
    notify_actor(client)
    notify_actor(client)
    newest_item = client.list_items("/notifications")[0]

    client.post("/notifications/read", {"notificationId": newest_item["id"]})

    assert get_unread_count(client) == 0


def test_mark_read_excludes_later_notification(api):
    client = create_client(api)
    notify_actor(client)
    [seen_item] = client.list_items("/notifications")
    notify_actor(client)

    response = client.post("/notifications/read", {"notificationId": seen_item["id"]})

    assert read_json(response) == {"unreadCount": 1}
    assert [item["isRead"] for item in client.list_items("/notifications")] == [False, True]


def test_mark_read_excludes_other_users_notifications(api):
    client, other_client = create_client(api), create_client(api)
    notify_actor(other_client)
    notify_actor(client)
    [item] = client.list_items("/notifications")

    client.post("/notifications/read", {"notificationId": item["id"]})

    assert get_unread_count(other_client) == 1


def test_mark_read_returns_404_for_other_users_notification(api):
    owner = create_client(api)
    notify_actor(owner)
    [item] = owner.list_items("/notifications")

    response = create_client(api).post("/notifications/read", {"notificationId": item["id"]})

    assert response.status_code == 404


def test_notification_without_text_is_not_stored(api):
    client = create_client(api)

    with pytest.raises(KeyError):
        notify_actor(client, "item_hidden", variant="unknown")

    assert list_inbox_kinds(client) == []


def test_notification_id_of_push_marks_only_that_notification_read(api):
    client = create_client(api)
    notify_actor(client)
    notify_actor(client)
    api.run_jobs()
    notification_id = api.push_gateway.list_pushes(client.id)[-1].data["notificationId"]

    client.post("/notifications/read", {"notificationId": notification_id, "includesOlder": False})

    assert [item["isRead"] for item in client.list_items("/notifications")] == [True, False]
