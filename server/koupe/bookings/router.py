from functools import partial

from fastapi import APIRouter

from koupe.appointments.queries import get_appointment
from koupe.appointments.schemas import AppointmentDetail
from koupe.auth.dependencies import ClientCaller
from koupe.bookings import service
from koupe.bookings.schemas import AcceptanceInput
from koupe.idempotency.service import OptionalIdempotencyKey
from koupe.requests.client_queries import get_request
from koupe.requests.schemas import ClientRequest

router = APIRouter(tags=["bookings"])


@router.post("/offers/{offer_id}/accept", status_code=201)
async def accept_offer(
    caller: ClientCaller, offer_id: str, body: AcceptanceInput, key: OptionalIdempotencyKey
) -> AppointmentDetail:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(service.accept_offer, offer_id=offer_id, version=body.version),
        load=get_appointment,
    )


@router.post("/requests/{request_id}/cancel")
async def cancel_request(
    caller: ClientCaller, request_id: str, key: OptionalIdempotencyKey
) -> ClientRequest:
    return await caller.run_idempotent_transaction(
        key, create=partial(service.cancel_request, request_id=request_id), load=get_request
    )
