from functools import partial

from fastapi import APIRouter

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Page
from koupe.auth.dependencies import AnyCaller, ClientCaller, ProfessionalCaller
from koupe.idempotency.service import OptionalIdempotencyKey
from koupe.reviews import queries, service
from koupe.reviews.schemas import PublicReview, ReplyInput, ReviewInput

router = APIRouter(tags=["reviews"])


@router.get("/professionals/{professional_id}/reviews")
async def list_reviews(
    caller: AnyCaller, professional_id: str, page: PageQuery
) -> Page[PublicReview]:
    return await caller.run_read_transaction(
        queries.list_reviews, professional_id=professional_id, page=page
    )


@router.post("/appointments/{appointment_id}/review", status_code=201)
async def create_review(
    caller: ClientCaller, appointment_id: str, body: ReviewInput, key: OptionalIdempotencyKey
) -> PublicReview:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(service.create_review, appointment_id=appointment_id, body=body),
        load=queries.get_review,
    )


@router.post("/reviews/{review_id}/reply", status_code=201)
async def create_reply(
    caller: ProfessionalCaller, review_id: str, body: ReplyInput, key: OptionalIdempotencyKey
) -> PublicReview:
    return await caller.run_idempotent_transaction(
        key,
        create=partial(service.create_reply, review_id=review_id, body=body),
        load=queries.get_review,
    )
