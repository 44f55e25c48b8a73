import pytest

from tests.support.events import record_events
from tests.support.factories import (
    create_moderator,
    create_offer,
    create_professional,
    create_request,
    read_json,
    send_acceptance,
)
from tests.support.moderation import (
    DECISION,
    ITEM_TEXT,
    TARGET_TYPES,
    create_item,
    hide_item,
    restore_item,
)


@pytest.fixture
def moderator(api):
    return create_moderator(api, name="Nikos Raptis")


def list_paths_showing_text(item):
    """Search every list and detail that the author and the viewer can open."""
    paths = [
        "/requests",
        "/requests/nearby",
        "/offers",
        "/appointments",
        "/me/portfolio",
        item.path,
    ]
    return [
        path
        for path in paths
        for actor in (item.author, item.viewer)
        if ITEM_TEXT in actor.get(path).text
    ]


@pytest.mark.parametrize("target_type", TARGET_TYPES)
def test_hidden_item_is_excluded_from_every_list(api, moderator, target_type):
    item = create_item(api, target_type)
    assert list_paths_showing_text(item) != []

    hide_item(moderator, item)

    assert list_paths_showing_text(item) == []


@pytest.mark.parametrize("target_type", TARGET_TYPES)
def test_restored_item_is_visible_again(api, moderator, target_type):
    item = create_item(api, target_type)
    hide_item(moderator, item)

    restore_item(moderator)

    assert list_paths_showing_text(item) != []


def test_restored_item_is_removed_from_hidden_items(api, moderator):
    hide_item(moderator, create_item(api, "request"))

    restore_item(moderator)

    assert moderator.list_items("/moderation/hidden-items") == []


def test_hidden_item_is_listed_with_its_decision(api, moderator):
    hide_item(moderator, create_item(api, "reply"))

    [entry] = moderator.list_items("/moderation/hidden-items")

    assert (
        entry["content"]["text"],
        entry["reason"],
        entry["moderatorName"],
        entry["actions"],
    ) == (
        ITEM_TEXT,
        DECISION["reason"],
        "Nikos Raptis",
        ["restore", "suspend"],
    )


@pytest.mark.parametrize(
    ("target_type", "event_name"),
    [
        ("request", "request:changed"),
        ("offer", "offer:changed"),
        ("portfolio", "profile:changed"),
        ("review", "appointment:changed"),
        ("reply", "profile:changed"),
    ],
)
def test_hiding_emits_event_to_author(api, moderator, target_type, event_name):
    item = create_item(api, target_type)

    with record_events(api) as events:
        hide_item(moderator, item)

    assert (event_name, item.author.id) in events


def test_restored_request_stays_cancelled_with_declined_offers(api, moderator):
    item = create_item(api, "request")
    create_offer(item.viewer, {"id": item.id})
    hide_item(moderator, item)

    restore_item(moderator)

    [offer] = item.viewer.list_items("/offers")
    assert (offer["request"]["status"], offer["status"]) == ("cancelled", "declined")


def test_appointment_stays_scheduled_when_its_request_is_hidden(api, moderator):
    item = create_item(api, "request")
    read_json(send_acceptance(item.author, create_offer(item.viewer, {"id": item.id})))

    hide_item(moderator, item)

    [appointment] = item.viewer.list_items("/appointments")
    assert (appointment["status"], appointment["request"]) == ("scheduled", None)


def test_appointment_stays_scheduled_when_its_offer_is_hidden(api, moderator):
    item = create_item(api, "offer")
    read_json(send_acceptance(item.viewer, {"id": item.id, "version": 1}))

    hide_item(moderator, item)

    assert [entry["status"] for entry in item.author.list_items("/appointments")] == ["scheduled"]


def test_hidden_offer_is_excluded_from_request_summary(api, moderator):
    item = create_item(api, "offer")

    hide_item(moderator, item)

    [request] = item.viewer.list_items("/requests")
    assert (request["offerCount"], request["bidders"], request["lowestPriceCents"]) == (0, [], None)


def test_hidden_offer_cannot_be_accepted(api, moderator):
    item = create_item(api, "offer")

    hide_item(moderator, item)

    assert send_acceptance(item.viewer, {"id": item.id, "version": 1}).status_code == 404


def test_restored_offer_stays_declined(api, moderator):
    item = create_item(api, "offer")
    hide_item(moderator, item)

    restore_item(moderator)

    [offer] = item.author.list_items("/offers")
    assert (offer["status"], offer["closeReason"]) == ("declined", "hidden")


def test_restored_offer_is_included_in_offer_count(api, moderator):
    item = create_item(api, "offer")
    hide_item(moderator, item)

    restore_item(moderator)

    assert item.viewer.list_items("/requests")[0]["offerCount"] == 1


def test_hiding_offer_keeps_other_offers_pending(api, moderator):
    item = create_item(api, "offer")
    create_offer(create_professional(api), item.viewer.list_items("/requests")[0])

    hide_item(moderator, item)

    assert [offer["status"] for offer in item.viewer.list_items(item.path)] == ["pending"]


def test_hidden_image_is_excluded_from_offer_preview(api, moderator):
    item = create_item(api, "portfolio")
    request = create_request(item.viewer)
    create_offer(item.author, request)

    hide_item(moderator, item)

    [offer] = item.viewer.list_items(f"/requests/{request['id']}/offers")
    assert offer["portfolioPreview"] == []


def test_hidden_image_is_excluded_from_portfolio_count(api, moderator):
    item = create_item(api, "portfolio")

    hide_item(moderator, item)

    assert item.author.get("/me/profile").json()["portfolioCount"] == 0


def get_rating(professional):
    profile = read_json(professional.get(f"/professionals/{professional.id}"))
    return profile["ratingAvg"], profile["ratingCount"], profile["ratingDistribution"]


def test_hidden_review_is_excluded_from_rating(api, moderator):
    item = create_item(api, "review")

    hide_item(moderator, item)

    assert get_rating(item.viewer) == (None, 0, [0, 0, 0, 0, 0])


def test_restored_review_is_included_in_rating(api, moderator):
    item = create_item(api, "review")
    hide_item(moderator, item)

    restore_item(moderator)

    assert get_rating(item.viewer) == (4, 1, [0, 0, 0, 1, 0])


def test_hidden_reply_is_omitted_from_its_review(api, moderator):
    item = create_item(api, "reply")

    hide_item(moderator, item)

    assert [review["reply"] for review in item.viewer.list_items(item.path)] == [None]


def test_hidden_offer_is_listed_for_its_author_without_message(api, moderator):
    item = create_item(api, "offer")

    hide_item(moderator, item)

    [offer] = item.author.list_items("/offers")
    assert (offer["isHidden"], offer["closeReason"], offer["message"]) == (True, "hidden", None)
