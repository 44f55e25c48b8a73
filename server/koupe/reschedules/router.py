from functools import partial

from fastapi import APIRouter

from koupe.appointments.queries import get_appointment
from koupe.appointments.schemas import AppointmentDetail, ProposalDetail
from koupe.auth.dependencies import ClientOrProfessionalCaller
from koupe.idempotency.service import OptionalIdempotencyKey
from koupe.reschedules import queries, service
from koupe.reschedules.schemas import ProposalInput, RescheduleOptions

router = APIRouter(tags=["reschedules"])


@router.get("/appointments/{appointment_id}/reschedule-options")
async def get_reschedule_options(
    caller: ClientOrProfessionalCaller, appointment_id: str
) -> RescheduleOptions:
    return await caller.run_read_transaction(queries.get_options, appointment_id)


@router.post("/appointments/{appointment_id}/reschedule-proposals", status_code=201)
async def propose_reschedule(
    caller: ClientOrProfessionalCaller,
    appointment_id: str,
    body: ProposalInput,
    key: OptionalIdempotencyKey,
) -> ProposalDetail:
    """Supersede the appointment's pending proposal, if it has one."""
    return await caller.run_idempotent_transaction(
        key,
        create=partial(service.create_proposal, appointment_id=appointment_id, body=body),
        load=queries.get_proposal,
    )


@router.post("/reschedule-proposals/{proposal_id}/accept")
async def accept_reschedule(
    caller: ClientOrProfessionalCaller, proposal_id: str, key: OptionalIdempotencyKey
) -> AppointmentDetail:
    return await caller.run_idempotent_transaction(
        key, create=partial(service.accept_proposal, proposal_id=proposal_id), load=get_appointment
    )


@router.post("/reschedule-proposals/{proposal_id}/decline")
async def decline_reschedule(
    caller: ClientOrProfessionalCaller, proposal_id: str, key: OptionalIdempotencyKey
) -> ProposalDetail:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(service.decline_proposal, proposal_id=proposal_id),
        load=queries.get_proposal,
    )


@router.post("/reschedule-proposals/{proposal_id}/withdraw")
async def withdraw_reschedule(
    caller: ClientOrProfessionalCaller, proposal_id: str, key: OptionalIdempotencyKey
) -> ProposalDetail:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(service.withdraw_proposal, proposal_id=proposal_id),
        load=queries.get_proposal,
    )
