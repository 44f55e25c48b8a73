import pytest

from tests.support.appointments import (
    reschedule_appointment,
    send_cancellation,
)
from tests.support.factories import (
    TOMORROW,
    create_appointment,
    create_client,
    create_offer,
    create_request,
    create_upload,
    move_clock_to,
    read_error,
    read_json,
    send_acceptance,
)
from tests.support.notifications import list_push_kinds
from tests.support.offers import get_offer_options
from tests.support.requests import get_request


@pytest.fixture
def appointment(api, client, professional, competitor):
    request = create_request(client, photoIds=[create_upload(client)["id"]], personCount=2)
    create_offer(competitor, request, priceCents=5500)
    appointment = read_json(send_acceptance(client, create_offer(professional, request)))
    api.run_jobs()
    return appointment


def cancel_and_clear_pushes(actor, appointment):
    read_json(send_cancellation(actor, appointment))
    actor.api.run_jobs()
    actor.api.push_gateway.pushes.clear()


def send_repost(client, appointment):
    response = client.post(f"/requests/{appointment['requestId']}/repost")
    client.api.run_jobs()
    return response


def test_repost_copies_the_request(client, professional, appointment):
    cancel_and_clear_pushes(professional, appointment)
    source = get_request(client, appointment["request"])

    copy = read_json(send_repost(client, appointment))

    names = ("description", "date", "timeFrom", "timeTo", "lat", "addressText", "personCount")
    assert [copy[name] for name in names] == [source[name] for name in names]
    assert (copy["status"], len(copy["photos"])) == ("open", 1)


def test_earlier_offerer_is_notified_once(client, professional, competitor, appointment):
    cancel_and_clear_pushes(professional, appointment)

    send_repost(client, appointment)

    assert list_push_kinds(competitor) == ["request_reposted"]


def test_professional_who_cancelled_is_not_notified(client, professional, appointment):
    cancel_and_clear_pushes(professional, appointment)

    send_repost(client, appointment)

    assert list_push_kinds(professional) == []


def test_earlier_offerer_who_is_busy_gets_the_ordinary_alert(
    api, client, professional, competitor, appointment
):
    create_appointment(create_client(api), competitor)
    cancel_and_clear_pushes(professional, appointment)

    send_repost(client, appointment)

    assert list_push_kinds(competitor) == ["new_request"]


def test_offer_form_starts_from_the_earlier_offer(
    api, client, professional, competitor, appointment
):
    create_offer(competitor, create_request(create_client(api)), priceCents=9900)
    cancel_and_clear_pushes(professional, appointment)
    copy = read_json(send_repost(client, appointment))

    options = get_offer_options(competitor, copy)

    assert options["offerDefaults"]["priceCents"] == 5500


def test_second_repost_returns_the_first(client, professional, appointment):
    cancel_and_clear_pushes(professional, appointment)

    first, second = (read_json(send_repost(client, appointment)) for _ in range(2))

    assert first["id"] == second["id"]


def test_repost_is_an_action_until_it_is_used(client, professional, appointment):
    cancel_and_clear_pushes(professional, appointment)
    assert "repost" in get_request(client, appointment["request"])["actions"]

    send_repost(client, appointment)

    assert "repost" not in get_request(client, appointment["request"])["actions"]


def test_own_cancellation_cannot_be_reposted(client, appointment):
    cancel_and_clear_pushes(client, appointment)

    assert read_error(send_repost(client, appointment)) == (409, "invalid_state")


def test_ended_window_cannot_be_reposted(api, client, professional, appointment):
    cancel_and_clear_pushes(professional, appointment)
    move_clock_to(api, appointment["start"], hours=4)

    assert read_error(send_repost(client, appointment)) == (409, "invalid_state")


@pytest.mark.parametrize(
    ("start", "expected"),
    [
        (f"{TOMORROW}T12:00+02:00", (TOMORROW, "10:00", "14:00")),
        (f"{TOMORROW}T18:00+02:00", (TOMORROW, "18:00", "19:00")),
        ("2027-01-15T12:00+02:00", ("2027-01-15", "12:00", "13:00")),
    ],
)
def test_window_follows_a_move_out_of_it(client, professional, appointment, start, expected):
    reschedule_appointment(client, professional, appointment, start)
    cancel_and_clear_pushes(professional, appointment)

    copy = read_json(send_repost(client, appointment))

    assert (copy["date"], copy["timeFrom"], copy["timeTo"]) == expected


def test_earlier_offerer_who_is_free_at_the_moved_time_is_notified(
    client, professional, competitor, appointment
):
    reschedule_appointment(client, professional, appointment, "2027-01-15T12:00+02:00")
    cancel_and_clear_pushes(professional, appointment)

    send_repost(client, appointment)

    assert list_push_kinds(competitor) == ["request_reposted"]
