from functools import partial

from fastapi import APIRouter

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Page
from koupe.appointments import queries, service
from koupe.appointments.rules import CONTACT_PERIOD
from koupe.appointments.schemas import AppointmentDetail, AppointmentPeriod, CancellationInput
from koupe.auth.dependencies import ClientOrProfessionalCaller, ProfessionalCaller
from koupe.idempotency.service import OptionalIdempotencyKey

router = APIRouter(tags=["appointments"])


@router.get("/appointments")
async def list_appointments(
    caller: ClientOrProfessionalCaller, page: PageQuery, period: AppointmentPeriod | None = None
) -> Page[AppointmentDetail]:
    return await caller.run_read_transaction(queries.list_appointments, period=period, page=page)


@router.get(
    "/appointments/{appointment_id}",
    openapi_extra={"x-limits": {"contactPeriodDays": CONTACT_PERIOD.days}},
)
async def get_appointment(
    caller: ClientOrProfessionalCaller, appointment_id: str
) -> AppointmentDetail:
    return await caller.run_read_transaction(queries.get_appointment, appointment_id)


@router.post("/appointments/{appointment_id}/cancel")
async def cancel_appointment(
    caller: ClientOrProfessionalCaller,
    appointment_id: str,
    key: OptionalIdempotencyKey,
    body: CancellationInput | None = None,
) -> AppointmentDetail:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(
            service.cancel_appointment,
            appointment_id=appointment_id,
            body=body or CancellationInput(),
        ),
        load=queries.get_appointment,
    )


@router.post("/appointments/{appointment_id}/complete")
async def complete_appointment(
    caller: ProfessionalCaller, appointment_id: str, key: OptionalIdempotencyKey
) -> AppointmentDetail:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(service.complete_appointment, appointment_id=appointment_id),
        load=queries.get_appointment,
    )
