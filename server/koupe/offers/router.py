from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Instant, Page
from koupe.auth.dependencies import ClientCaller, ProfessionalCaller
from koupe.enums import PlaceType
from koupe.idempotency.service import OptionalIdempotencyKey
from koupe.offers import options, queries, seen_versions, service
from koupe.offers.models import OfferStatus
from koupe.offers.schemas import (
    DurationMinutes,
    OfferInput,
    OfferOptions,
    ReceivedOffer,
    SeenOffersInput,
    SentOffer,
)

router = APIRouter(tags=["offers"])


@router.post("/requests/{request_id}/offers", status_code=201)
async def create_offer(
    caller: ProfessionalCaller, request_id: str, body: OfferInput, key: OptionalIdempotencyKey
) -> SentOffer:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(service.create_offer, request_id=request_id, body=body),
        load=queries.get_sent_offer,
    )


@router.get("/requests/{request_id}/offers")
async def list_received_offers(
    caller: ClientCaller, request_id: str, page: PageQuery
) -> Page[ReceivedOffer]:
    return await caller.run_read_transaction(
        queries.list_received_offers, request_id=request_id, page=page
    )


@router.post("/requests/{request_id}/offers/seen", status_code=204)
async def mark_offers_seen(caller: ClientCaller, request_id: str, body: SeenOffersInput) -> None:
    await caller.run_write_transaction(
        seen_versions.mark_offers_seen, request_id=request_id, body=body
    )


@router.get("/requests/{request_id}/offer-options")
async def get_offer_options(
    caller: ProfessionalCaller,
    request_id: str,
    duration_min: Annotated[DurationMinutes | None, Query(alias="durationMin")] = None,
    place_type: Annotated[PlaceType | None, Query(alias="placeType")] = None,
    extra_start: Annotated[Instant | None, Query(alias="extraStart")] = None,
) -> OfferOptions:
    return await caller.run_read_transaction(
        options.get_offer_options,
        request_id=request_id,
        duration_min=duration_min,
        place_type=place_type,
        extra_start=extra_start,
    )


@router.get("/offers")
async def list_sent_offers(
    caller: ProfessionalCaller, page: PageQuery, status: OfferStatus | None = None
) -> Page[SentOffer]:
    return await caller.run_read_transaction(queries.list_sent_offers, status=status, page=page)


@router.put("/offers/{offer_id}")
async def update_offer(caller: ProfessionalCaller, offer_id: str, body: OfferInput) -> SentOffer:
    return await caller.run_write_transaction(service.update_offer, offer_id=offer_id, body=body)


@router.post("/offers/{offer_id}/withdraw")
async def withdraw_offer(
    caller: ProfessionalCaller, offer_id: str, key: OptionalIdempotencyKey
) -> SentOffer:
    return await caller.run_idempotent_transaction(
        key, create=partial(service.withdraw_offer, offer_id=offer_id), load=queries.get_sent_offer
    )
