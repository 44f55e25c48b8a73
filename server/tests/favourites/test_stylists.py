from koupe.privacy.erasure import erase_request_addresses
from koupe.requests.models import Request
from tests.support.appointments import send_cancellation
from tests.support.blocks import insert_block
from tests.support.factories import (
    create_appointment,
    create_professional,
    create_request,
    create_review,
    move_clock_to,
    read_json,
)


def add_favourite(client, professional):
    assert client.put(f"/me/stylists/{professional.id}/favourite").status_code == 204


def list_stylist_ids(client):
    return [stylist["professional"]["id"] for stylist in client.list_items("/me/stylists")]


def get_template(client, professional):
    return read_json(client.get(f"/me/stylists/{professional.id}"))["template"]


def test_favourite_is_listed_once(client, professional):
    add_favourite(client, professional)
    add_favourite(client, professional)

    assert list_stylist_ids(client) == [professional.id]


def test_removed_favourite_is_not_listed(client, professional):
    add_favourite(client, professional)

    client.delete(f"/me/stylists/{professional.id}/favourite")

    assert list_stylist_ids(client) == []


def test_visited_professionals_are_listed_latest_first(api, client, professional):
    other = create_professional(api)
    for visited in (professional, other, professional):
        create_review(client, visited)

    assert list_stylist_ids(client) == [professional.id, other.id]


def test_cursor_continues_the_list(api, client, professional):
    create_review(client, professional)
    add_favourite(client, create_professional(api))

    cursor = read_json(client.get("/me/stylists", limit=1))["nextCursor"]

    [stylist] = client.list_items("/me/stylists", cursor=cursor)
    assert stylist["professional"]["id"] == professional.id


def test_upcoming_appointment_is_no_visit(client, professional):
    create_appointment(client, professional)

    assert list_stylist_ids(client) == []


def test_cancelled_appointment_is_no_visit(api, client, professional):
    appointment = create_appointment(client, professional)
    send_cancellation(client, appointment)
    move_clock_to(api, appointment["end"], hours=1)

    assert list_stylist_ids(client) == []


def test_blocked_professional_is_not_listed(client, professional):
    add_favourite(client, professional)

    insert_block(client, professional)

    assert list_stylist_ids(client) == []


def test_list_does_not_reveal_a_block_by_the_professional(client, professional):
    add_favourite(client, professional)

    insert_block(professional, client)

    assert list_stylist_ids(client) == [professional.id]


def test_deleted_professional_is_not_listed(client, professional):
    create_review(client, professional)

    professional.delete("/me")

    assert list_stylist_ids(client) == []


def test_template_is_the_request_of_the_last_visit(client, professional):
    create_review(client, professional)
    create_request(client, serviceType="styling", date="2027-01-20")

    assert get_template(client, professional)["serviceType"] == "cut"


def test_template_without_a_visit_is_the_latest_request(client, professional):
    request = create_request(client)

    assert get_template(client, professional)["id"] == request["id"]


def test_template_with_an_erased_location_has_the_latest_one(api, client, professional):
    create_review(client, professional)
    create_request(client, date="2027-01-20", addressText="Skoufa 1", serviceType="styling")
    api.run_transaction(erase_visited_locations)

    template = get_template(client, professional)

    assert (template["serviceType"], template["addressText"]) == ("cut", "Skoufa 1")


def erase_visited_locations(transaction):
    erase_request_addresses(transaction, Request.status == "booked")
