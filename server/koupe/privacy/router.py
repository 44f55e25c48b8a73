from functools import partial

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Page
from koupe.auth.dependencies import AnyCaller, ClientOrProfessionalCaller
from koupe.idempotency.service import OptionalIdempotencyKey
from koupe.privacy import blocks, deletion
from koupe.privacy.export import stream_archive
from koupe.privacy.export_sections import build_section_queries
from koupe.privacy.schemas import BlockedPerson, BlockInput

ZIP_CONTENT_TYPE = "application/zip"

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=204)
async def delete_account(caller: AnyCaller) -> None:
    await caller.run_write_transaction(deletion.delete_account)
    await caller.context.database.truncate_wal()


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {ZIP_CONTENT_TYPE: {}}}},
)
async def export_account(caller: AnyCaller) -> StreamingResponse:
    queries = await caller.run_read_transaction(build_section_queries)
    return StreamingResponse(
        stream_archive(caller.context, queries),
        media_type=ZIP_CONTENT_TYPE,
        headers={
            "Cache-Control": "private, no-store",
            "Content-Disposition": 'attachment; filename="koupe-data.zip"',
        },
    )


@router.post("/me/blocks", status_code=201)
async def create_block(
    caller: ClientOrProfessionalCaller, body: BlockInput, key: OptionalIdempotencyKey
) -> BlockedPerson:
    return await caller.run_idempotent_transaction(
        key, create=partial(blocks.create_block, body=body), load=blocks.get_block
    )


@router.get("/me/blocks")
async def list_blocks(caller: ClientOrProfessionalCaller, page: PageQuery) -> Page[BlockedPerson]:
    return await caller.run_read_transaction(blocks.list_blocks, page=page)


@router.delete("/me/blocks/{block_id}", status_code=204)
async def delete_block(caller: ClientOrProfessionalCaller, block_id: str) -> None:
    await caller.run_write_transaction(blocks.delete_block, block_id=block_id)
