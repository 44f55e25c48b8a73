from sqlalchemy import select

from koupe.appointments.models import Appointment
from koupe.db.transaction import Transaction
from koupe.offers.models import Offer
from koupe.professionals.visits import select_visits
from koupe.requests.models import Request


def find_previous_offer(
    transaction: Transaction, request: Request, professional_id: str
) -> Offer | None:
    """Return the professional's offer to the same client, which their offer form starts from.

    That is their offer on the request that `request` reposts, or else that of the last visit for
    the same service, if a returning client has invited them.
    """
    if request.reposted_from_id:
        statement = (
            select(Offer)
            .filter_by(request_id=request.reposted_from_id, professional_id=professional_id)
            .order_by(Offer.created_at.desc())
        )
    elif request.is_returning_client and request.invited_professional_id == professional_id:
        statement = (
            select_visits(
                client_id=request.client_id, professional_id=professional_id, now=transaction.now
            )
            .where(Appointment.service_type == request.service_type)
            .join(Offer, Offer.id == Appointment.offer_id)
            .with_only_columns(Offer)
        )
    else:
        return None
    return transaction.session.scalar(statement.where(~Offer.hidden).limit(1))
