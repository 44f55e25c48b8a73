"""Creates one demo request and its outcome through the service functions."""

from datetime import datetime, time, timedelta

from dev.demo.content import PEOPLE, OfferContent, RequestContent, ReviewContent
from dev.demo.files import upload_photo
from dev.demo.market import Market
from koupe.appointments import service as appointments
from koupe.appointments.models import Appointment, CancellationReason
from koupe.appointments.schemas import CancellationInput
from koupe.bookings import service as bookings
from koupe.clock import TIME_ZONES, to_local_time
from koupe.offers import service as offers
from koupe.offers.schemas import OfferInput
from koupe.requests.models import Request, RequestStatus
from koupe.requests.schemas import RequestInput
from koupe.requests.service import create_request
from koupe.reviews import service as reviews
from koupe.reviews.schemas import ReplyInput, ReviewInput
from koupe.statistics.factors import save_answer
from koupe.uploads.models import UploadPurpose
from koupe.users.models import User

RESPONSE_DELAY = timedelta(minutes=17)


def seed_request(market: Market, content: RequestContent) -> None:
    transaction, client = market.transaction, market.clients[content.client]
    transaction.now = market.present - timedelta(hours=content.posted_hours_ago)
    request_id = _post_request(market, content)
    offer_ids = [_send_offer(market, content, request_id, offer) for offer in content.offers]
    transaction.now += RESPONSE_DELAY
    if content.outcome == "cancelled":
        bookings.cancel_request(transaction, client, request_id=request_id)
    elif content.outcome == "expired":
        request = transaction.session.get_one(Request, request_id)
        transaction.now = request.expires_at
        bookings.close_request(transaction, request, status=RequestStatus.EXPIRED)
    elif content.outcome != "open":
        appointment_id = bookings.accept_offer(
            transaction, client, offer_id=offer_ids[0], version=1
        )
        if content.deciding_factor:
            save_answer(
                transaction, client, appointment_id=appointment_id, factor=content.deciding_factor
            )
        _close_appointment(
            market, content, transaction.session.get_one(Appointment, appointment_id)
        )


def _resolve_local_time(market: Market, content: RequestContent, time_of_day: time) -> datetime:
    present = to_local_time(market.present, market.country)
    day = present.date() + timedelta(days=content.day)
    local_time = datetime.combine(day, time_of_day, TIME_ZONES[market.country])
    # An appointment is auto-completed 24 hours after its end, so from 13:00 on,
    # yesterday afternoon's appointments are rescheduled to this morning.
    if content.has_recently_ended and present.hour >= 13:
        return local_time + timedelta(hours=17)
    return local_time


def _post_request(market: Market, content: RequestContent) -> str:
    transaction, client = market.transaction, market.clients[content.client]
    home = PEOPLE[market.country].clients[content.client]
    start, end = (_resolve_local_time(market, content, value) for value in content.window)
    body = RequestInput(
        service_type=content.service_type,
        description=content.description.get(market.language, ""),
        photo_ids=[
            upload_photo(transaction, client, name, UploadPurpose.REQUEST)
            for name in content.photos
        ],
        date=start.date(),
        time_from=start.time(),
        time_to=end.time(),
        lat=home.lat,
        lng=home.lng,
        address_text=home.address[market.language],
        address_details=home.details.get(market.language),
        hair_length=content.hair_length,
        hair_texture=content.hair_texture,
        color_history=content.color_history,
    )
    return create_request(transaction, client, body=body)


def _send_offer(
    market: Market, request: RequestContent, request_id: str, content: OfferContent
) -> str:
    transaction, professional = market.transaction, market.professionals[content.professional]
    transaction.now += RESPONSE_DELAY
    body = OfferInput(
        price_cents=content.price * 100,
        duration_min=content.duration_min,
        proposed_start=_resolve_local_time(market, request, content.start),
        place_type=content.place_type,
        message=content.message.get(market.language),
    )
    offer_id = offers.create_offer(transaction, professional, request_id=request_id, body=body)
    if content.is_withdrawn:
        offers.withdraw_offer(transaction, professional, offer_id=offer_id)
    return offer_id


def _close_appointment(market: Market, content: RequestContent, appointment: Appointment) -> None:
    transaction = market.transaction
    professional = market.professionals[content.offers[0].professional]
    if content.outcome == "appointment_cancelled":
        transaction.now = appointment.start - timedelta(days=1)
        body = CancellationInput(
            reason_code=CancellationReason.ILLNESS,
            reason=content.cancellation_reason[market.language],
        )
        appointments.cancel_appointment(
            transaction, professional, appointment_id=appointment.id, body=body
        )
    elif content.outcome in ("completed", "reviewed"):
        transaction.now = appointment.end + RESPONSE_DELAY
        appointments.mark_completed(transaction, appointment, completed_at=transaction.now)
    if content.review:
        client = market.clients[content.client]
        _write_review(market, content.review, appointment, client, professional)


def _write_review(
    market: Market,
    content: ReviewContent,
    appointment: Appointment,
    client: User,
    professional: User,
) -> None:
    transaction = market.transaction
    body = ReviewInput(
        stars=content.stars,
        text=content.text.get(market.language),
        paid_agreed_price=content.stars >= 4,
    )
    review_id = reviews.create_review(transaction, client, appointment_id=appointment.id, body=body)
    if content.reply:
        transaction.now += RESPONSE_DELAY
        reply = ReplyInput(text=content.reply[market.language])
        reviews.create_reply(transaction, professional, review_id=review_id, body=reply)
