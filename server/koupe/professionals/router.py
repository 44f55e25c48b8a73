from functools import partial

from fastapi import APIRouter

from koupe.api.schemas import Page
from koupe.auth.dependencies import AnyCaller, ProfessionalCaller
from koupe.idempotency.service import OptionalIdempotencyKey
from koupe.professionals import portfolio, queries, service, verification
from koupe.professionals.models import DocumentKind
from koupe.professionals.schemas import (
    CaptionInput,
    DocumentInput,
    OwnProfile,
    PortfolioImage,
    PortfolioInput,
    ProfileUpdate,
    PublicProfile,
)

router = APIRouter(tags=["professionals"])


@router.get("/professionals/{professional_id}")
async def get_professional(caller: AnyCaller, professional_id: str) -> PublicProfile:
    return await caller.run_read_transaction(queries.get_public_profile, professional_id)


@router.get("/me/profile")
async def get_own_profile(caller: ProfessionalCaller) -> OwnProfile:
    return await caller.run_read_transaction(queries.get_own_profile)


@router.put("/me/profile")
async def update_profile(caller: ProfessionalCaller, body: ProfileUpdate) -> OwnProfile:
    return await caller.run_write_transaction(service.update_profile, body=body)


@router.get("/me/portfolio")
async def list_portfolio(caller: ProfessionalCaller) -> Page[PortfolioImage]:
    return await caller.run_read_transaction(portfolio.list_own_images)


@router.post(
    "/me/portfolio",
    status_code=201,
    openapi_extra={"x-limits": {"maxImageCount": portfolio.MAX_IMAGE_COUNT}},
)
async def add_portfolio_image(
    caller: ProfessionalCaller, body: PortfolioInput, key: OptionalIdempotencyKey
) -> PortfolioImage:
    return await caller.run_idempotent_transaction(
        key, create=partial(portfolio.add_image, body=body), load=portfolio.get_own_image
    )


@router.patch("/me/portfolio/{item_id}")
async def update_portfolio_caption(
    caller: ProfessionalCaller, item_id: str, body: CaptionInput
) -> PortfolioImage:
    return await caller.run_write_transaction(portfolio.update_caption, item_id=item_id, body=body)


@router.delete("/me/portfolio/{item_id}", status_code=204)
async def delete_portfolio_image(
    caller: ProfessionalCaller, item_id: str, key: OptionalIdempotencyKey
) -> None:
    await caller.run_idempotent_action(key, portfolio.delete_image, item_id=item_id)


@router.put("/me/verification/documents/{kind}", status_code=204)
async def save_document(
    caller: ProfessionalCaller, kind: DocumentKind, body: DocumentInput
) -> None:
    await caller.run_write_transaction(
        verification.save_document, kind=kind, upload_id=body.upload_id
    )


@router.delete("/me/verification/documents/{kind}", status_code=204)
async def delete_document(caller: ProfessionalCaller, kind: DocumentKind) -> None:
    await caller.run_write_transaction(verification.delete_document, kind=kind)


@router.post("/me/verification", status_code=204)
async def submit_verification(caller: ProfessionalCaller, key: OptionalIdempotencyKey) -> None:
    await caller.run_idempotent_action(key, verification.submit_verification)
