from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Id, Latitude, Longitude, Page
from koupe.auth.dependencies import ClientCaller, ClientOrProfessionalCaller, ProfessionalCaller
from koupe.enums import Role, ServiceType
from koupe.geometry import Position
from koupe.idempotency.service import OptionalIdempotencyKey
from koupe.requests import (
    client_queries,
    edits,
    estimates,
    invitations,
    professional_queries,
    reposts,
    service,
    terms,
)
from koupe.requests.schemas import (
    MAX_NOTE_LENGTH,
    ClientRequest,
    ProfessionalRequest,
    RequestEstimate,
    RequestFilter,
    RequestInput,
    RequestUpdate,
)

router = APIRouter(tags=["requests"])

NearbyRequestIds = Annotated[
    str | None,
    Query(
        max_length=1000,
        description="Comma-separated request ids. The response has those that the list has now,"
        " in one unordered page, and the other parameters are ignored.",
    ),
]


@router.post(
    "/requests",
    status_code=201,
    openapi_extra={"x-limits": {"maxLeadDays": terms.MAX_LEAD_TIME.days}},
)
async def create_request(
    caller: ClientCaller, body: RequestInput, key: OptionalIdempotencyKey
) -> ClientRequest:
    return await caller.run_idempotent_transaction(
        key, create=partial(service.create_request, body=body), load=client_queries.get_request
    )


@router.get("/requests")
async def list_requests(
    caller: ClientCaller,
    page: PageQuery,
    status: RequestFilter | None = None,
    draft_id: Annotated[Id | None, Query(alias="draftId")] = None,
) -> Page[ClientRequest]:
    return await caller.run_read_transaction(
        client_queries.list_requests, status=status, draft_id=draft_id, page=page
    )


@router.get("/requests/nearby")
async def list_nearby_requests(
    caller: ProfessionalCaller,
    page: PageQuery,
    service_type: Annotated[ServiceType | None, Query(alias="serviceType")] = None,
    ids: NearbyRequestIds = None,
) -> Page[ProfessionalRequest]:
    if ids is not None:
        return await caller.run_read_transaction(
            professional_queries.list_nearby_requests_by_id, ids.split(",")
        )
    return await caller.run_read_transaction(
        professional_queries.list_nearby_requests, service_type=service_type, page=page
    )


@router.get("/requests/estimate")
async def estimate_request(
    caller: ClientCaller,
    lat: Latitude,
    lng: Longitude,
    service_type: Annotated[ServiceType, Query(alias="serviceType")],
) -> RequestEstimate:
    return await caller.run_read_transaction(
        estimates.estimate_request, position=Position(lat, lng), service_type=service_type
    )


@router.get("/requests/{request_id}")
async def get_request(
    caller: ClientOrProfessionalCaller, request_id: str
) -> ClientRequest | ProfessionalRequest:
    if caller.role is Role.CLIENT:
        return await caller.run_read_transaction(client_queries.get_request, request_id)
    return await caller.run_read_transaction(professional_queries.get_request, request_id)


@router.patch(
    "/requests/{request_id}", openapi_extra={"x-limits": {"maxNoteLength": MAX_NOTE_LENGTH}}
)
async def update_request(
    caller: ClientCaller, request_id: str, body: RequestUpdate, key: OptionalIdempotencyKey
) -> ClientRequest:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(edits.update_request, request_id=request_id, body=body),
        load=client_queries.get_request,
    )


@router.post("/requests/{request_id}/publish")
async def publish_request(
    caller: ClientCaller, request_id: str, key: OptionalIdempotencyKey
) -> ClientRequest:
    """Open a direct request to every professional nearby."""
    return await caller.run_idempotent_transaction(
        key,
        create=partial(invitations.publish_request, request_id=request_id),
        load=client_queries.get_request,
    )


@router.post("/requests/{request_id}/decline", status_code=204)
async def decline_request(
    caller: ProfessionalCaller, request_id: str, key: OptionalIdempotencyKey
) -> None:
    """Decline a request that invites the caller."""
    await caller.run_idempotent_action(key, invitations.decline_request, request_id=request_id)


@router.post("/requests/{request_id}/repost", status_code=201)
async def repost_request(
    caller: ClientCaller, request_id: str, key: OptionalIdempotencyKey
) -> ClientRequest:
    """Post a copy of a request whose appointment the professional cancelled, at most once."""
    return await caller.run_idempotent_transaction(
        key,
        create=partial(reposts.repost_request, request_id=request_id),
        load=client_queries.get_request,
    )
