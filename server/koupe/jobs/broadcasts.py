"""Notifies the matching professionals that a request opened, changed or closed."""

from sqlalchemy import select, true

from koupe.availability.intervals import Interval
from koupe.availability.queries import build_time_off_condition
from koupe.clock import to_local_time
from koupe.db.transaction import Transaction
from koupe.notifications.preferences import build_alert_condition
from koupe.notifications.service import create_request_alerts
from koupe.professionals.models import ProfessionalProfile
from koupe.requests import announcements
from koupe.requests.matching import (
    count_covering_professionals,
    list_matching_professional_ids,
    select_matching_professionals,
)
from koupe.requests.models import Request
from koupe.requests.summaries import build_request_details
from koupe.users.models import NotificationPreferences


def broadcast_next_request(transaction: Transaction) -> bool:
    """Broadcast one request, and return whether there was one."""
    request = transaction.session.scalar(
        select(Request).where(Request.needs_broadcast == true()).limit(1)
    )
    if request is None:
        return False
    request.needs_broadcast = False
    position = request.position
    if not request.is_open(transaction.now):
        announcements.delete_announcement(transaction, request)
        # Deleting the client's account erases the position, and broadcasts the request itself.
        user_ids = list_matching_professional_ids(transaction, request) if position else []
        transaction.emit("request:changed", user_ids, request.event_payload)
    elif position and not request.is_direct:
        _announce_request(transaction, request)
        request.notified_count = count_covering_professionals(
            transaction, position, country=request.country, client_id=request.client_id
        )
    return True


def _announce_request(transaction: Transaction, request: Request) -> None:
    # A matching professional shares the request's country, and so its zone.
    local_now = to_local_time(transaction.now, request.country)
    window = Interval(request.starts_at, request.expires_at)
    has_time_off = build_time_off_condition(ProfessionalProfile.user_id, window)
    rows = transaction.session.execute(
        select_matching_professionals(request)
        .join(
            NotificationPreferences, NotificationPreferences.user_id == ProfessionalProfile.user_id
        )
        .add_columns(build_alert_condition(request.service_type, local_now) & ~has_time_off)
    ).all()
    accepts_alert: dict[str, bool] = {row[0]: row[1] for row in rows}
    new_ids = announcements.add_recipients(transaction, request, list(accepts_alert))
    create_request_alerts(
        transaction,
        user_ids=[user_id for user_id in new_ids if accepts_alert[user_id]],
        details=build_request_details(request),
    )
    earlier_ids = accepts_alert.keys() - set(new_ids)
    transaction.emit("request:new", new_ids, request.event_payload)
    transaction.emit("request:changed", [request.client_id, *earlier_ids], request.event_payload)
