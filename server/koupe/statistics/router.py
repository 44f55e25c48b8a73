from typing import Annotated

from fastapi import APIRouter, Query, Response

from koupe.api.schemas import Latitude, Longitude
from koupe.auth.dependencies import ClientCaller, ProfessionalCaller
from koupe.geometry import Position
from koupe.professionals.models import MAX_AREA_RADIUS_KM
from koupe.statistics import demand, export, factors, queries
from koupe.statistics.schemas import AreaDemand, FactorInput, FactorQuestion, Statistics

CSV_CONTENT_TYPE = "text/csv"

router = APIRouter(tags=["statistics"])


@router.get("/me/statistics", openapi_extra={"x-limits": {"factorStep": factors.PUBLICATION_STEP}})
async def get_statistics(caller: ProfessionalCaller) -> Statistics:
    return await caller.run_read_transaction(queries.get_statistics)


@router.get(
    "/me/statistics/export",
    response_class=Response,
    responses={200: {"content": {CSV_CONTENT_TYPE: {}}}},
)
async def export_earnings(caller: ProfessionalCaller) -> Response:
    return Response(
        await caller.run_read_transaction(export.export_earnings),
        media_type=CSV_CONTENT_TYPE,
        headers={
            "Cache-Control": "private, no-store",
            "Content-Disposition": 'attachment; filename="koupe-earnings.csv"',
        },
    )


@router.get("/me/area-demand", openapi_extra={"x-limits": {"countStep": demand.COUNT_STEP}})
async def estimate_area_demand(
    caller: ProfessionalCaller,
    lat: Latitude,
    lng: Longitude,
    radius_km: Annotated[int, Query(alias="radiusKm", ge=1, le=MAX_AREA_RADIUS_KM)],
) -> AreaDemand:
    return await caller.run_read_transaction(
        demand.estimate_area_demand, center=Position(lat, lng), radius_km=radius_km
    )


@router.get("/appointments/{appointment_id}/deciding-factor")
async def get_deciding_factor(caller: ClientCaller, appointment_id: str) -> FactorQuestion:
    return await caller.run_read_transaction(factors.get_question, appointment_id=appointment_id)


@router.put("/appointments/{appointment_id}/deciding-factor", status_code=204)
async def save_deciding_factor(
    caller: ClientCaller, appointment_id: str, body: FactorInput
) -> None:
    await caller.run_write_transaction(
        factors.save_answer, appointment_id=appointment_id, factor=body.factor
    )
