import pytest

from tests.support.factories import (
    ATHENS,
    PREMISES,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    create_upload,
    move_clock_to,
    offset_north,
    read_json,
)
from tests.support.offers import send_withdrawal


def receive_offer(professional, *, place_type="client", **request_overrides):
    client = create_client(professional.api)
    request = create_request(client, **request_overrides)
    create_offer(professional, request, placeType=place_type)
    return client.list_items(f"/requests/{request['id']}/offers")[0]


def test_professional_view_has_the_offer_count_but_no_price(api):
    request = create_request(create_client(api))
    create_offer(create_professional(api), request, priceCents=123_456)

    view = read_json(create_professional(api).get(f"/requests/{request['id']}"))

    assert (view["offerCount"], view["ownOffer"]) == (1, None)
    assert [name for name in view if "price" in name.lower()] == []


def test_offers_on_the_request_of_another_client_are_not_found(api):
    request = create_request(create_client(api))

    assert create_client(api).get(f"/requests/{request['id']}/offers").status_code == 404


def test_premises_offer_has_the_locality_and_distance(api):
    offer = receive_offer(create_professional(api, **PREMISES), place_type="premises")

    assert (bool(offer["premisesLocality"]), offer["premisesDistanceKm"]) == (True, 0.4)


def test_premises_offer_omits_the_address(api):
    offer = receive_offer(create_professional(api, **PREMISES), place_type="premises")

    assert PREMISES["premisesAddress"] not in str(offer)


@pytest.mark.parametrize(
    ("preference", "place_type", "expected"),
    [
        ("either", "premises", False),
        ("client", "client", False),
        ("client", "premises", True),
        ("premises", "client", True),
    ],
)
def test_offer_against_the_place_preference_is_labelled(api, preference, place_type, expected):
    professional = create_professional(api, **PREMISES)

    offer = receive_offer(professional, place_type=place_type, placePreference=preference)

    assert offer["isDifferentPlace"] is expected


@pytest.mark.parametrize(
    ("radius_km", "place_type", "expected"),
    [(4, "premises", True), (5, "premises", False), (4, "client", False)],
)
def test_premises_beyond_the_travel_radius_are_labelled(api, radius_km, place_type, expected):
    offer = receive_offer(
        create_professional(api, **PREMISES),
        place_type=place_type,
        travelRadiusKm=radius_km,
        **offset_north(ATHENS, 5),
    )

    assert offer["exceedsTravelRadius"] is expected


def test_offer_shows_the_three_newest_portfolio_images(api):
    professional = create_professional(api)
    uploads = [create_upload(professional, "portfolio") for _ in range(4)]
    for upload in uploads:
        professional.post("/me/portfolio", {"uploadId": upload["id"]})

    previews = receive_offer(professional)["portfolioPreview"]

    assert [preview["image"] for preview in previews] == uploads[:0:-1]


def test_sent_offers_are_grouped_by_status_across_pages(api):
    client, professional = create_client(api), create_professional(api)
    _pending, declined, withdrawn = (
        create_offer(professional, create_request(client)) for _ in range(3)
    )
    client.post(f"/requests/{declined['requestId']}/cancel")
    send_withdrawal(professional, withdrawn)
    create_appointment(client, professional, proposedStart="2027-01-12T13:00+02:00")

    first_page = read_json(professional.get("/offers", limit=2))
    offers = first_page["items"] + professional.list_items(
        "/offers", cursor=first_page["nextCursor"]
    )

    assert [offer["status"] for offer in offers] == ["pending", "accepted", "declined", "withdrawn"]


def test_pages_of_one_sent_offer_have_the_order_of_a_single_page(api):
    client, professional = create_client(api), create_professional(api)
    for index in range(6):
        move_clock_to(api, f"2027-01-11T12:0{index}+02:00")
        offer = create_offer(professional, create_request(client))
        if index % 3 == 1:
            client.post(f"/requests/{offer['requestId']}/cancel")
        elif index % 3 == 2:
            send_withdrawal(professional, offer)
    # The two pending offers have expired, and belong between those that are stored as declined.
    move_clock_to(api, "2027-01-12T14:00+02:00")

    pages = [read_json(professional.get("/offers", limit=1))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(professional.get("/offers", limit=1, cursor=cursor)))

    assert [offer for page in pages for offer in page["items"]] == professional.list_items(
        "/offers"
    )


def test_pending_offer_is_declined_from_the_end_of_the_window(api):
    professional = create_professional(api)
    create_offer(professional, create_request(create_client(api)))
    move_clock_to(api, "2027-01-12T14:00+02:00")

    [offer] = professional.list_items("/offers", status="declined")

    assert (offer["status"], offer["closeReason"], offer["actions"]) == ("declined", "expired", [])
