import pytest

from tests.support.appointments import answer_proposal, create_proposal
from tests.support.factories import (
    TOMORROW,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    create_upload,
    move_clock_to,
    read_error,
    read_json,
    send_acceptance,
)
from tests.support.invitations import get_request
from tests.support.notifications import list_push_kinds


@pytest.fixture
def rival(api):
    return create_professional(api)


@pytest.fixture
def appointment(api, client, professional, rival):
    request = create_request(client, photoIds=[create_upload(client)["id"]], personCount=2)
    create_offer(rival, request, priceCents=5500)
    appointment = read_json(send_acceptance(client, create_offer(professional, request)))
    api.run_jobs()
    return appointment


def cancel(actor, appointment):
    read_json(actor.post(f"/appointments/{appointment['id']}/cancel", {}))
    actor.api.run_jobs()
    actor.api.push_gateway.pushes.clear()


def move(client, professional, appointment, start):
    proposal = create_proposal(client, appointment, start)
    read_json(answer_proposal(professional, proposal, "accept"))


def repost(client, appointment):
    response = client.post(f"/requests/{appointment['requestId']}/repost")
    client.api.run_jobs()
    return response


def test_repost_copies_the_request(client, professional, appointment):
    cancel(professional, appointment)
    source = get_request(client, appointment["request"])

    copy = read_json(repost(client, appointment))

    names = ("description", "date", "timeFrom", "timeTo", "lat", "addressText", "personCount")
    assert [copy[name] for name in names] == [source[name] for name in names]
    assert (copy["status"], len(copy["photos"])) == ("open", 1)


def test_earlier_offerer_is_told_once(client, professional, rival, appointment):
    cancel(professional, appointment)

    repost(client, appointment)

    assert list_push_kinds(rival) == ["request_reposted"]


def test_professional_who_cancelled_is_not_told(client, professional, appointment):
    cancel(professional, appointment)

    repost(client, appointment)

    assert list_push_kinds(professional) == []


def test_earlier_offerer_who_is_busy_gets_the_ordinary_alert(
    api, client, professional, rival, appointment
):
    create_appointment(create_client(api), rival)
    cancel(professional, appointment)

    repost(client, appointment)

    assert list_push_kinds(rival) == ["new_request"]


def test_offer_form_starts_from_the_earlier_offer(api, client, professional, rival, appointment):
    create_offer(rival, create_request(create_client(api)), priceCents=9900)
    cancel(professional, appointment)
    copy = read_json(repost(client, appointment))

    options = read_json(rival.get(f"/requests/{copy['id']}/offer-options"))

    assert options["offerDefaults"]["priceCents"] == 5500


def test_second_repost_returns_the_first(client, professional, appointment):
    cancel(professional, appointment)

    first, second = (read_json(repost(client, appointment)) for _ in range(2))

    assert first["id"] == second["id"]


def test_repost_is_an_action_until_it_is_used(client, professional, appointment):
    cancel(professional, appointment)
    assert "repost" in get_request(client, appointment["request"])["actions"]

    repost(client, appointment)

    assert "repost" not in get_request(client, appointment["request"])["actions"]


def test_own_cancellation_cannot_be_reposted(client, appointment):
    cancel(client, appointment)

    assert read_error(repost(client, appointment)) == (409, "invalid_state")


def test_ended_window_cannot_be_reposted(api, client, professional, appointment):
    cancel(professional, appointment)
    move_clock_to(api, appointment["start"], hours=4)

    assert read_error(repost(client, appointment)) == (409, "invalid_state")


@pytest.mark.parametrize(
    ("start", "expected"),
    [
        (f"{TOMORROW}T12:00+02:00", (TOMORROW, "10:00", "14:00")),
        (f"{TOMORROW}T18:00+02:00", (TOMORROW, "18:00", "19:00")),
        ("2027-01-15T12:00+02:00", ("2027-01-15", "12:00", "13:00")),
    ],
)
def test_window_follows_a_move_out_of_it(client, professional, appointment, start, expected):
    move(client, professional, appointment, start)
    cancel(professional, appointment)

    copy = read_json(repost(client, appointment))

    assert (copy["date"], copy["timeFrom"], copy["timeTo"]) == expected


def test_earlier_offerer_who_is_free_at_the_moved_time_is_told(
    client, professional, rival, appointment
):
    move(client, professional, appointment, "2027-01-15T12:00+02:00")
    cancel(professional, appointment)

    repost(client, appointment)

    assert list_push_kinds(rival) == ["request_reposted"]
