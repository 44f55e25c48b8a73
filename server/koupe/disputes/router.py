from functools import partial

from fastapi import APIRouter

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Page
from koupe.appointments.queries import get_appointment
from koupe.appointments.schemas import AppointmentDetail
from koupe.auth.dependencies import ClientOrProfessionalCaller, ModeratorCaller
from koupe.conversations.schemas import MessageDetail
from koupe.disputes import queries, service
from koupe.disputes.schemas import DisputeDecisionInput, DisputeInput, OpenDispute
from koupe.idempotency.service import OptionalIdempotencyKey

router = APIRouter(tags=["disputes"])


@router.post("/appointments/{appointment_id}/dispute", status_code=201)
async def create_dispute(
    caller: ClientOrProfessionalCaller,
    appointment_id: str,
    body: DisputeInput,
    key: OptionalIdempotencyKey,
) -> AppointmentDetail:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(service.create_dispute, appointment_id=appointment_id, body=body),
        load=get_appointment,
    )


@router.get("/moderation/disputes")
async def list_open_disputes(caller: ModeratorCaller, page: PageQuery) -> Page[OpenDispute]:
    return await caller.run_read_transaction(queries.list_open_disputes, page=page)


@router.get("/moderation/disputes/{dispute_id}/messages")
async def list_dispute_messages(
    caller: ModeratorCaller, dispute_id: str, page: PageQuery
) -> Page[MessageDetail]:
    """List the parties' conversation, newest first, until the dispute is decided."""
    return await caller.run_read_transaction(
        queries.list_dispute_messages, dispute_id=dispute_id, page=page
    )


@router.post("/moderation/disputes/{dispute_id}/decide", status_code=204)
async def decide_dispute(
    caller: ModeratorCaller,
    dispute_id: str,
    body: DisputeDecisionInput,
    key: OptionalIdempotencyKey,
) -> None:
    await caller.run_idempotent_action(
        key, service.decide_dispute, dispute_id=dispute_id, outcome=body.outcome
    )
