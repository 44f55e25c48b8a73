"""Calls that change a booked appointment."""

from tests.support.factories import read_json


def reload_appointment(actor, appointment):
    return read_json(actor.get(f"/appointments/{appointment['id']}"))


def send_cancellation(actor, appointment, **body):
    return actor.post(f"/appointments/{appointment['id']}/cancel", body)


def send_proposal(actor, appointment, start, **body):
    path = f"/appointments/{appointment['id']}/reschedule-proposals"
    return actor.post(path, {"start": start, **body})


def create_proposal(actor, appointment, start, **body):
    return read_json(send_proposal(actor, appointment, start, **body))


def answer_proposal(actor, proposal, action, **kwargs):
    return actor.post(f"/reschedule-proposals/{proposal['id']}/{action}", **kwargs)


def reschedule_appointment(proposer, other_party, appointment, start):
    proposal = create_proposal(proposer, appointment, start)
    return read_json(answer_proposal(other_party, proposal, "accept"))


def send_dispute(actor, appointment, text="I was at home all morning."):
    return actor.post(f"/appointments/{appointment['id']}/dispute", {"text": text})


def create_dispute(actor, appointment, **body):
    return read_json(send_dispute(actor, appointment, **body))["dispute"]


def send_dispute_decision(moderator, dispute, outcome):
    return moderator.post(f"/moderation/disputes/{dispute['id']}/decide", {"outcome": outcome})


def get_cancelled_count(professional):
    return read_json(professional.get(f"/professionals/{professional.id}"))["cancelledCount"]
