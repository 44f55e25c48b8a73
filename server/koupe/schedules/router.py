from datetime import date
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Instant, Page
from koupe.auth.dependencies import ProfessionalCaller
from koupe.availability.intervals import Interval
from koupe.idempotency.service import OptionalIdempotencyKey
from koupe.schedules import busy_periods, days, working_hours
from koupe.schedules.schemas import (
    MAX_PERIODS_PER_WEEKDAY,
    BusyPeriodDetail,
    BusyPeriodInput,
    Overlaps,
    Schedule,
    WorkingHours,
)

router = APIRouter(prefix="/me", tags=["schedules"])


@router.get("/schedule")
async def get_schedule(
    caller: ProfessionalCaller,
    first_date: Annotated[date, Query(alias="date", ge=date(2000, 1, 1), le=date(2999, 1, 1))],
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=14)] = 1,
) -> Schedule:
    return await caller.run_read_transaction(
        days.get_schedule, first_date=first_date, day_count=day_count
    )


@router.get("/schedule/overlaps")
async def get_overlaps(caller: ProfessionalCaller, start: Instant, end: Instant) -> Overlaps:
    return await caller.run_read_transaction(
        busy_periods.get_overlaps, interval=Interval(start, end)
    )


@router.post(
    "/busy-periods",
    status_code=201,
    openapi_extra={"x-limits": {"maxDurationDays": busy_periods.MAX_DURATION.days}},
)
async def create_busy_period(
    caller: ProfessionalCaller, body: BusyPeriodInput, key: OptionalIdempotencyKey
) -> BusyPeriodDetail:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(busy_periods.create_busy_period, body=body),
        load=busy_periods.get_busy_period,
    )


@router.get("/busy-periods")
async def list_busy_periods(caller: ProfessionalCaller, page: PageQuery) -> Page[BusyPeriodDetail]:
    return await caller.run_read_transaction(busy_periods.list_busy_periods, page=page)


@router.get("/busy-periods/{busy_period_id}")
async def get_busy_period(caller: ProfessionalCaller, busy_period_id: str) -> BusyPeriodDetail:
    return await caller.run_read_transaction(busy_periods.get_busy_period, busy_period_id)


@router.put("/busy-periods/{busy_period_id}")
async def update_busy_period(
    caller: ProfessionalCaller, busy_period_id: str, body: BusyPeriodInput
) -> BusyPeriodDetail:
    return await caller.run_write_transaction(
        busy_periods.update_busy_period, busy_period_id=busy_period_id, body=body
    )


@router.delete("/busy-periods/{busy_period_id}", status_code=204)
async def delete_busy_period(caller: ProfessionalCaller, busy_period_id: str) -> None:
    await caller.run_write_transaction(
        busy_periods.delete_busy_period, busy_period_id=busy_period_id
    )


@router.get("/working-hours")
async def get_working_hours(caller: ProfessionalCaller) -> WorkingHours:
    return await caller.run_read_transaction(working_hours.get_working_hours)


@router.put(
    "/working-hours", openapi_extra={"x-limits": {"maxPeriodsPerWeekday": MAX_PERIODS_PER_WEEKDAY}}
)
async def save_working_hours(caller: ProfessionalCaller, body: WorkingHours) -> WorkingHours:
    return await caller.run_write_transaction(working_hours.save_working_hours, body=body)
