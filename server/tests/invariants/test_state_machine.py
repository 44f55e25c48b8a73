from contextlib import closing

from hypothesis import settings
from hypothesis.stateful import run_state_machine_as_test

from koupe.db.transaction import Transaction
from tests.invariants.rebooking_machine import RebookingMachine
from tests.support.appointments import create_dispute, create_proposal, send_cancellation
from tests.support.factories import (
    create_client,
    create_moderator,
    create_offer,
    create_professional,
    create_request,
    create_review,
    move_clock_to,
    read_json,
    send_acceptance,
)
from tests.support.requests import create_direct_request
from tests.support.snapshots import Snapshot

MACHINE_SETTINGS = settings(max_examples=settings().max_examples // 10, stateful_step_count=25)


def send_offers(client, professionals, *, day, start):
    request = create_request(client, date=day)
    return [
        create_offer(professional, request, proposedStart=f"{day}T{start}+02:00")
        for professional in professionals
    ]


def create_history(clients, professionals):
    """Start from every stage of a booking, which a short run would rarely reach by itself."""
    create_review(clients[0], professionals[0])
    appointments = []
    for client, start in zip(clients, ["10:00", "11:00", "13:00"], strict=True):
        offers = send_offers(client, professionals, day="2027-01-13", start=start)
        appointments.append(read_json(send_acceptance(client, offers[0])))
        send_offers(client, professionals[:2], day="2027-01-14", start="11:00")
    create_proposal(clients[2], appointments[2], "2027-01-14T11:30+02:00")
    no_shows = [
        read_json(
            send_acceptance(
                clients[0],
                *send_offers(clients[0], [professional], day="2027-01-13", start="10:00"),
            )
        )
        for professional in professionals[1:]
    ]
    move_clock_to(clients[0].api, "2027-01-13T12:05+02:00")
    for appointment in no_shows:
        read_json(send_cancellation(clients[0], appointment, reasonCode="no_show"))
    create_dispute(professionals[1], no_shows[0])
    create_direct_request(clients[1], professionals[0], date="2027-01-15")


def record_emitted_events(monkeypatch):
    events, emit = [], Transaction.emit

    def record_event(transaction, *arguments):
        emit(transaction, *arguments)
        events.append(transaction.events[-1])

    monkeypatch.setattr(Transaction, "emit", record_event)
    return events


def test_invariants_hold_after_every_step(api, monkeypatch):
    clients = [create_client(api) for _ in range(3)]
    professionals = [create_professional(api) for _ in range(3)]
    moderator = create_moderator(api)
    create_history(clients, professionals)
    actors, events = [*clients, *professionals, moderator], record_emitted_events(monkeypatch)

    with closing(Snapshot(api)) as snapshot:
        run_state_machine_as_test(
            lambda: RebookingMachine(snapshot, moderator, actors, events),
            settings=MACHINE_SETTINGS,
        )
