"""Every row that the invariants read, loaded in one transaction."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import literal_column, select

from koupe.appointments.models import Appointment
from koupe.auth.models import DeviceSession
from koupe.disputes.models import Dispute
from koupe.moderation.models import Decision
from koupe.notifications.models import Notification
from koupe.offers.models import Offer
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.models import Request
from koupe.reschedules.models import RescheduleProposal
from koupe.reviews.models import Review
from koupe.users.models import Block, User


@dataclass
class State:
    now: datetime
    users: dict[str, User]
    requests: dict[str, Request]
    profiles: list[ProfessionalProfile]
    offers: list[Offer]
    appointments: list[Appointment]
    proposals: list[RescheduleProposal]
    disputes: list[Dispute]
    reviews: list[Review]
    blocks: list[Block]
    decisions: list[Decision]
    signed_in_user_ids: set[str]
    notified_user_ids: set[str]

    @property
    def open_requests(self):
        return [request for request in self.requests.values() if request.is_open(self.now)]

    @property
    def pending_offers(self):
        return [offer for offer in self.offers if offer.is_pending(self.now)]

    @property
    def scheduled_appointments(self):
        return [row for row in self.appointments if row.status == "scheduled"]

    @property
    def pending_proposals(self):
        return [row for row in self.proposals if row.get_status(self.now) == "pending"]

    @property
    def inactive_user_ids(self):
        users = self.users.values()
        return {user.id for user in users if user.suspended_at or user.deletion_requested_at}

    def get_client_id(self, offer):
        return self.requests[offer.request_id].client_id


def load_state(transaction):
    session = transaction.session

    def list_rows(model):
        # Ids are random, so only insertion order makes a run repeatable.
        return session.scalars(select(model).order_by(literal_column("rowid"))).all()

    return State(
        now=transaction.now,
        users={user.id: user for user in list_rows(User)},
        requests={request.id: request for request in list_rows(Request)},
        profiles=list_rows(ProfessionalProfile),
        offers=list_rows(Offer),
        appointments=list_rows(Appointment),
        proposals=list_rows(RescheduleProposal),
        disputes=list_rows(Dispute),
        reviews=list_rows(Review),
        blocks=list_rows(Block),
        decisions=list_rows(Decision),
        signed_in_user_ids=set(session.scalars(select(DeviceSession.user_id))),
        notified_user_ids=set(session.scalars(select(Notification.user_id))),
    )
