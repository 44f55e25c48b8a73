"""Adds direct requests, edits and reposts. No direct request may reach a third person."""

from datetime import timedelta

from hypothesis import strategies as st
from hypothesis.stateful import invariant, precondition, rule

from koupe.clock import to_local_time
from koupe.enums import Country
from tests.invariants.machine import LIST_PATHS, TERMS, MarketplaceMachine, build_offer, draw_row
from tests.support.factories import ATHENS, build_request_body, create_upload, offset_north

EDITS = st.sampled_from(
    [{"notes": ["It was bleached in May."]}, {"timeTo": "18:00"}, offset_north(ATHENS, 1)]
)


class RebookingMachine(MarketplaceMachine):
    """`events` receives every socket event that a transaction emits."""

    def __init__(self, snapshot, moderator, actors, events):
        super().__init__(snapshot, moderator, actors)
        self.events = events
        # Kept apart from the server's own flag: only a publish call by the client removes an id.
        self.direct_ids = [row.id for row in self.state.requests.values() if row.is_direct]

    def draw_direct_request(self, data):
        requests = [self.state.requests[request_id] for request_id in self.direct_ids]
        return draw_row(data, [row for row in requests if row.is_open(self.state.now)], requests)

    def list_third_people(self, request):
        party_ids = {request.client_id, request.invited_professional_id, self.moderator.id}
        return [actor for actor in self.actors.values() if actor.id not in party_ids]

    @rule(data=st.data(), terms=st.none() | TERMS)
    def post_direct_request(self, data, terms):
        client, invited = self.draw_actor(data, "client"), self.draw_actor(data, "professional")
        if not client.get("/me").is_success:
            return
        day = to_local_time(self.state.now, Country.GR).date() + timedelta(days=1)
        body = build_request_body(
            date=day.isoformat(),
            invitedProfessionalId=invited.id,
            photoIds=[create_upload(client)["id"]],
        )
        response = client.post("/requests", body)
        if response.is_success:
            self.direct_ids.append(response.json()["id"])
            if terms:
                invited.post(f"/requests/{self.direct_ids[-1]}/offers", build_offer(day, terms))

    @precondition(lambda self: self.direct_ids)
    @rule(data=st.data())
    def decline_request(self, data):
        request = self.draw_direct_request(data)
        self.actors[request.invited_professional_id].post(f"/requests/{request.id}/decline")

    @precondition(lambda self: self.direct_ids)
    @rule(data=st.data())
    def publish_request(self, data):
        request = self.draw_direct_request(data)
        if self.actors[request.client_id].post(f"/requests/{request.id}/publish").is_success:
            self.direct_ids.remove(request.id)

    @rule(data=st.data(), changes=EDITS)
    def edit_request(self, data, changes):
        request = self.draw_request(data)
        self.actors[request.client_id].patch(f"/requests/{request.id}", changes)

    @rule(data=st.data())
    def repost_request(self, data):
        cancelled = [row for row in self.state.appointments if row.cancelled_by == "professional"]
        appointment = draw_row(data, cancelled, self.state.appointments)
        self.actors[appointment.client_id].post(f"/requests/{appointment.request_id}/repost")

    @precondition(lambda self: self.direct_ids)
    @rule(data=st.data())
    def read_direct_request_as_third_person(self, data):
        request = self.draw_direct_request(data)
        actor = draw_row(data, [], self.list_third_people(request))
        lists = [*LIST_PATHS[self.state.users[actor.id].role], "/conversations"]
        responses = [
            actor.get(f"/requests/{request.id}"),
            actor.get(f"/requests/{request.id}/offers"),
            actor.get(f"/requests/{request.id}/offer-options"),
            actor.post("/conversations", {"requestId": request.id, "professionalId": actor.id}),
            *(actor.get(f"/uploads/{photo_id}") for photo_id in request.photo_ids),
        ]
        assert {response.status_code for response in responses} <= {401, 403, 404}
        assert not any(request.id in actor.get(path).text for path in lists)

    @invariant()
    def check_state(self):
        super().check_state()
        pushes = self.api.push_gateway.pushes
        contacts = {
            *((offer.request_id, offer.professional_id) for offer in self.state.offers),
            *((push.data.get("requestId"), push.user_id) for push in pushes),
            *(
                (event.payload.get("requestId"), user_id)
                for event in self.events
                for user_id in event.user_ids
            ),
        }
        for request in (self.state.requests[request_id] for request_id in self.direct_ids):
            assert request.notified_count is None
            assert contacts.isdisjoint(
                (request.id, actor.id) for actor in self.list_third_people(request)
            )
        pushes.clear()
        self.events.clear()
