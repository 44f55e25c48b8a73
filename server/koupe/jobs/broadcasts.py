"""Notifies the matching professionals that a request opened or closed."""

from sqlalchemy import select, true

from koupe.clock import to_local_time
from koupe.db.transaction import Transaction
from koupe.notifications.details import NotificationDetails
from koupe.notifications.preferences import build_alert_condition
from koupe.notifications.service import create_request_alerts
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.matching import (
    count_covering_professionals,
    list_matching_professional_ids,
    select_matching_professionals,
)
from koupe.requests.models import Request
from koupe.users.models import NotificationPreferences


def broadcast_next_request(transaction: Transaction) -> bool:
    """Broadcast one request, and return whether there was one."""
    request = transaction.session.scalar(
        select(Request).where(Request.needs_broadcast == true()).limit(1)
    )
    if request is None:
        return False
    request.needs_broadcast = False
    # Deleting the client's account erases the position, and broadcasts the request itself.
    position = request.position
    if position is None:
        return True
    if request.is_open(transaction.now) and not request.hidden and request.notified_count is None:
        _announce_request(transaction, request)
        request.notified_count = count_covering_professionals(
            transaction, position, country=request.country, client_id=request.client_id
        )
    else:
        user_ids = list_matching_professional_ids(transaction, request)
        transaction.emit("request:changed", user_ids, {"requestId": request.id})
    return True


def build_request_details(request: Request) -> NotificationDetails:
    return NotificationDetails(
        request_id=request.id,
        service_type=request.service_type,
        country=request.country,
        date=request.date,
    )


def _announce_request(transaction: Transaction, request: Request) -> None:
    # A matching professional shares the request's country, and so its zone.
    local_now = to_local_time(transaction.now, request.country)
    rows = transaction.session.execute(
        select_matching_professionals(request)
        .join(
            NotificationPreferences, NotificationPreferences.user_id == ProfessionalProfile.user_id
        )
        .add_columns(build_alert_condition(request.service_type, local_now))
    ).all()
    create_request_alerts(
        transaction,
        user_ids=[user_id for user_id, accepts_alert in rows if accepts_alert],
        details=build_request_details(request),
    )
    payload = {"requestId": request.id}
    transaction.emit("request:new", [user_id for user_id, _accepts_alert in rows], payload)
    transaction.emit("request:changed", [request.client_id], payload)
