"""Helpers for tests of a professional's results."""

from datetime import timedelta

from tests.support.factories import (
    create_client,
    create_offer,
    create_professional,
    create_request,
    move_clock_to,
    read_json,
    send_acceptance,
)


def book_appointment(client, professional, *, day=None, time="10:00", competitors=(), **terms):
    """Book `time` in Athens on `day`, by default the next one. `competitors` also send offers."""
    day = day or (client.api.clock() + timedelta(days=1)).date().isoformat()
    request, start = create_request(client, date=day), f"{day}T{time}+02:00"
    for competitor in competitors:
        create_offer(competitor, request, proposedStart=start)
    offer = create_offer(professional, request, proposedStart=start, **terms)
    return read_json(send_acceptance(client, offer))


def complete_booking(client, professional, **options):
    appointment = book_appointment(client, professional, **options)
    move_clock_to(client.api, appointment["end"])
    return read_json(professional.post(f"/appointments/{appointment['id']}/complete"))


def send_factor(client, appointment, factor):
    return client.put(f"/appointments/{appointment['id']}/deciding-factor", {"factor": factor})


def lose_offer(professional, factor):
    """A new client books somebody else and answers `factor`. Returns the client."""
    client, winner = create_client(professional.api), create_professional(professional.api)
    appointment = book_appointment(client, winner, competitors=[professional])
    assert send_factor(client, appointment, factor).status_code == 204
    return client


def get_statistics(professional):
    return read_json(professional.get("/me/statistics"))
