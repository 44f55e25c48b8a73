"""Random sequences of marketplace calls. Any may return 4xx; a 500 raises in the client."""

from datetime import timedelta

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, precondition, rule

from koupe.appointments.models import OTHER_PARTY
from koupe.clock import to_local_time
from koupe.disputes.models import DisputeOutcome
from koupe.enums import Country
from tests.invariants.checks import STATE_CHECKS, check_terminal_statuses_do_not_change
from tests.invariants.state import load_state
from tests.support.appointments import (
    answer_proposal,
    send_dispute,
    send_dispute_decision,
    send_proposal,
)
from tests.support.factories import build_offer_body, build_request_body, read_json
from tests.support.moderation import DECISION, send_report
from tests.support.notifications import create_second_session

# Few starts and long durations, so that offers often overlap or are adjacent.
TERMS = st.fixed_dictionaries(
    {
        "start": st.sampled_from(["11:00", "12:00", "11:30", "15:00"]),
        "durationMin": st.sampled_from([60, 120]),
        "priceCents": st.sampled_from([3000, 4500]),
    }
)
REASON_CODES = st.sampled_from(["no_show", None, "could_not_attend", "agreed"])
DURATIONS = st.sampled_from([timedelta(hours=hours) for hours in (1, 3, 26, 49, 31 * 24)])
# Leaves at least one client and one professional, without which every call returns 4xx.
MAX_INACTIVE_USER_COUNT = 2
LIST_PATHS = {
    "client": ["/requests", "/appointments", "/notifications", "/me/blocks"],
    "professional": ["/requests/nearby", "/offers", "/appointments", "/notifications"],
    "moderator": [
        "/moderation/disputes",
        "/moderation/hidden-items",
        "/moderation/suspended-accounts",
    ],
}


def draw_row(data, actionable_rows, all_rows):
    """Usually draw a row that allows the action, and otherwise any row, like a stale client."""
    is_stale = data.draw(st.sampled_from([False, False, False, True]), label="is_stale")
    rows = list(all_rows if is_stale or not actionable_rows else actionable_rows)
    return rows[data.draw(st.integers(0, len(rows) - 1), label="index")]


def build_offer(day, terms):
    return build_offer_body(
        proposedStart=f"{day}T{terms['start']}+02:00",
        durationMin=terms["durationMin"],
        priceCents=terms["priceCents"],
        message="I bring my own tools.",
    )


class MarketplaceMachine(RuleBasedStateMachine):
    """`snapshot` must hold at least one request, offer, appointment and review."""

    def __init__(self, snapshot, moderator, actors):
        super().__init__()
        snapshot.restore()
        self.api, self.moderator = moderator.api, moderator
        self.actors = {actor.id: actor for actor in actors}
        self.state = self.api.run_transaction(load_state)

    def draw_actor(self, data, *roles):
        actors = [row for row in self.actors.values() if self.state.users[row.id].role in roles]
        active_actors = [row for row in actors if row.id not in self.state.inactive_user_ids]
        return draw_row(data, active_actors, actors)

    def draw_request(self, data):
        return draw_row(data, self.state.open_requests, self.state.requests.values())

    def draw_offer(self, data):
        return draw_row(data, self.state.pending_offers, self.state.offers)

    def draw_ended_appointment(self, data):
        ended = [row for row in self.state.scheduled_appointments if row.end <= self.state.now]
        return draw_row(data, ended, self.state.appointments)

    @rule(data=st.data(), day_offset=st.integers(0, 1), offer_terms=st.lists(TERMS, max_size=3))
    def post_request(self, data, day_offset, offer_terms):
        """Also create offers, since most other rules consume a pending one."""
        day = to_local_time(self.state.now, Country.GR).date() + timedelta(days=day_offset)
        body = build_request_body(date=day.isoformat())
        response = self.draw_actor(data, "client").post("/requests", body)
        if response.is_success:
            path = f"/requests/{response.json()['id']}/offers"
            for terms in offer_terms:
                self.draw_actor(data, "professional").post(path, build_offer(day, terms))

    @rule(data=st.data(), terms=TERMS)
    def send_offer(self, data, terms):
        request, professional = self.draw_request(data), self.draw_actor(data, "professional")
        professional.post(f"/requests/{request.id}/offers", build_offer(request.date, terms))

    @rule(data=st.data(), terms=TERMS)
    def edit_offer(self, data, terms):
        offer = self.draw_offer(data)
        body = build_offer(self.state.requests[offer.request_id].date, terms)
        self.actors[offer.professional_id].put(f"/offers/{offer.id}", body)

    @rule(data=st.data())
    def withdraw_offer(self, data):
        offer = self.draw_offer(data)
        self.actors[offer.professional_id].post(f"/offers/{offer.id}/withdraw")

    @rule(data=st.data())
    def accept_offer(self, data):
        offer = self.draw_offer(data)
        client = self.actors[self.state.get_client_id(offer)]
        client.post(f"/offers/{offer.id}/accept", {"version": offer.version})

    @rule(data=st.data())
    def cancel_request(self, data):
        request = self.draw_request(data)
        self.actors[request.client_id].post(f"/requests/{request.id}/cancel")

    @rule(data=st.data(), party_index=st.integers(0, 1), reason_code=REASON_CODES)
    def cancel_appointment(self, data, party_index, reason_code):
        appointment = draw_row(data, self.state.scheduled_appointments, self.state.appointments)
        party = self.actors[appointment.party_ids[party_index]]
        party.post(f"/appointments/{appointment.id}/cancel", {"reasonCode": reason_code})

    @rule(data=st.data(), party_index=st.integers(0, 1), day_offset=st.integers(0, 1), terms=TERMS)
    def propose_reschedule(self, data, party_index, day_offset, terms):
        upcoming = [row for row in self.state.scheduled_appointments if row.start > self.state.now]
        appointment = draw_row(data, upcoming, self.state.appointments)
        day = to_local_time(self.state.now, Country.GR).date() + timedelta(days=day_offset)
        party = self.actors[appointment.party_ids[party_index]]
        send_proposal(party, {"id": appointment.id}, f"{day}T{terms['start']}+02:00")

    @precondition(lambda self: self.state.proposals)
    @rule(data=st.data(), action=st.sampled_from(["accept", "accept", "decline", "withdraw"]))
    def answer_reschedule(self, data, action):
        proposal = draw_row(data, self.state.pending_proposals, self.state.proposals)
        [appointment] = [
            row for row in self.state.appointments if row.id == proposal.appointment_id
        ]
        role = proposal.proposed_by if action == "withdraw" else OTHER_PARTY[proposal.proposed_by]
        answer_proposal(self.actors[appointment.get_party_id(role)], {"id": proposal.id}, action)

    @rule(data=st.data())
    def dispute_cancellation(self, data):
        disputable = [row for row in self.state.appointments if row.dispute_deadline]
        appointment = draw_row(data, disputable, self.state.appointments)
        party_id = appointment.get_party_id(OTHER_PARTY.get(appointment.cancelled_by))
        send_dispute(self.actors[party_id], {"id": appointment.id})

    @precondition(lambda self: self.state.disputes)
    @rule(data=st.data(), outcome=st.sampled_from(DisputeOutcome))
    def decide_dispute(self, data, outcome):
        dispute = draw_row(
            data, [row for row in self.state.disputes if not row.outcome], self.state.disputes
        )
        send_dispute_decision(self.moderator, {"id": dispute.id}, outcome)

    @rule(data=st.data())
    def complete_appointment(self, data):
        appointment = self.draw_ended_appointment(data)
        professional = self.actors[appointment.professional_id]
        professional.post(f"/appointments/{appointment.id}/complete")

    @rule(data=st.data(), stars=st.integers(1, 5))
    def review_appointment(self, data, stars):
        appointment = self.draw_ended_appointment(data)
        client = self.actors[appointment.client_id]
        client.post(f"/appointments/{appointment.id}/review", {"stars": stars})

    @rule(data=st.data(), target_type=st.sampled_from(["professional", "request"]))
    def block_user(self, data, target_type):
        professional = self.draw_actor(data, "professional")
        if target_type == "request":
            blocker, target = professional, self.draw_request(data)
        else:
            blocker, target = self.draw_actor(data, "client"), professional
        body = {"targetType": target_type, "targetId": target.id}
        blocker.post("/me/blocks", body)

    @precondition(lambda self: self.state.blocks)
    @rule(data=st.data())
    def unblock_user(self, data):
        block = draw_row(data, [], self.state.blocks)
        self.actors[block.blocker_id].delete(f"/me/blocks/{block.id}")

    @rule(data=st.data(), target_type=st.sampled_from(["offer", "request", "review"]))
    def hide_item(self, data, target_type):
        if target_type == "offer":
            item = self.draw_offer(data)
            reporter = self.actors[self.state.get_client_id(item)]
        else:
            is_request = target_type == "request"
            item = self.draw_request(data) if is_request else draw_row(data, [], self.state.reviews)
            reporter = self.draw_actor(data, "professional")
        response = send_report(reporter, target_type, item.id)
        if response.is_success:
            path = f"/moderation/reports/{response.json()['id']}/hide"
            self.moderator.post(path, DECISION).raise_for_status()

    @precondition(lambda self: any(row.kind == "hide_item" for row in self.state.decisions))
    @rule(data=st.data())
    def restore_item(self, data):
        decisions = [row for row in self.state.decisions if row.kind == "hide_item"]
        decision = draw_row(data, [row for row in decisions if row.is_in_effect], decisions)
        self.moderator.post(f"/moderation/hidden-items/{decision.id}/restore")

    @precondition(lambda self: len(self.state.inactive_user_ids) < MAX_INACTIVE_USER_COUNT)
    @rule(data=st.data())
    def suspend_account(self, data):
        actor = self.draw_actor(data, "client", "professional")
        self.moderator.post(f"/moderation/accounts/{actor.id}/suspend", DECISION)

    @precondition(lambda self: any(user.suspended_at for user in self.state.users.values()))
    @rule(data=st.data())
    def lift_suspension(self, data):
        user = draw_row(data, [], [row for row in self.state.users.values() if row.suspended_at])
        self.moderator.post(f"/moderation/accounts/{user.id}/lift").raise_for_status()
        self.actors[user.id] = create_second_session(self.actors[user.id])

    @precondition(lambda self: len(self.state.inactive_user_ids) < MAX_INACTIVE_USER_COUNT)
    @rule(data=st.data())
    def delete_account(self, data):
        self.draw_actor(data, "client", "professional").delete("/me")

    @rule(duration=DURATIONS)
    def advance_clock(self, duration):
        self.api.clock.advance(duration)

    @rule()
    def run_jobs(self):
        self.api.run_jobs()

    @rule(data=st.data())
    def read_lists(self, data):
        actor = self.draw_actor(data, *LIST_PATHS)
        if actor.get("/me").is_success:
            for path in LIST_PATHS[self.state.users[actor.id].role]:
                read_json(actor.get(path))

    @invariant()
    def check_state(self):
        previous_state, self.state = self.state, self.api.run_transaction(load_state)
        check_terminal_statuses_do_not_change(previous_state, self.state)
        for check in STATE_CHECKS:
            check(self.state)
