"""The columns that both account deletion and retention clear."""

from sqlalchemy import ColumnElement, select, update

from koupe.appointments.models import Appointment
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType
from koupe.requests.models import Request

ERASED_ADDRESS = dict.fromkeys(["address_text", "address_details", "lat", "lng", "is_pin_exact"])


def erase_request_addresses(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Clear the address, pin and photo ids of the matching requests, and appointments' copies."""
    transaction.session.execute(
        update(Appointment)
        .where(
            Appointment.request_id.in_(select(Request.id).where(condition)),
            Appointment.place_type == PlaceType.CLIENT,
        )
        .values(ERASED_ADDRESS)
    )
    transaction.session.execute(
        update(Request).where(condition).values(**ERASED_ADDRESS, photo_ids=[], erase_at=None)
    )
