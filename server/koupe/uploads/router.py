from functools import partial
from typing import Annotated

import anyio.to_thread
from fastapi import APIRouter, Form, Request, UploadFile
from starlette.requests import ClientDisconnect

from koupe.api.dependencies import AppContext
from koupe.auth.dependencies import ClientOrProfessionalCaller
from koupe.db.base import generate_id
from koupe.enums import Role
from koupe.errors import BodyTooLargeError, ForbiddenError
from koupe.idempotency.service import IdempotencyHeader, build_idempotency_key
from koupe.uploads import service, storage
from koupe.uploads.cores import run_on_other_core
from koupe.uploads.encoding import EncodedFile, encode_upload, read_pixel_count
from koupe.uploads.models import UploadPurpose
from koupe.uploads.schemas import FileLink

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
# The app scales photos to below both before it uploads them.
MAX_SMALL_FILE_BYTES = 2 * 1024 * 1024
MAX_SMALL_PIXEL_COUNT = 5_000_000

router = APIRouter(tags=["uploads"])


@router.post(
    "/uploads", status_code=201, openapi_extra={"x-limits": {"maxBytes": MAX_UPLOAD_BYTES}}
)
async def create_upload(
    request: Request,
    caller: ClientOrProfessionalCaller,
    file: UploadFile,
    purpose: Annotated[UploadPurpose, Form()],
    idempotency_key: IdempotencyHeader = "",
) -> FileLink:
    if purpose is UploadPurpose.DOCUMENT and caller.role is not Role.PROFESSIONAL:
        raise ForbiddenError("purpose=document is for professionals only.")
    if (file.size or 0) > MAX_UPLOAD_BYTES:
        raise BodyTooLargeError(f"file exceeds the limit of {MAX_UPLOAD_BYTES} bytes.")
    context, upload_id = caller.context, generate_id()
    encoded = await _encode_file(request, context, file, purpose)
    link = None
    try:
        await anyio.to_thread.run_sync(storage.write_files, context.settings, upload_id, encoded)
        link = await caller.run_idempotent_transaction(
            build_idempotency_key(idempotency_key, scope=purpose, body=encoded.content),
            create=partial(
                service.create_upload, upload_id=upload_id, purpose=purpose, encoded=encoded
            ),
            load=lambda _transaction, _user, stored_id: FileLink.from_upload_id(stored_id),
        )
        return link
    finally:
        # The files have no row after a failure, or when a retry returned the earlier upload.
        if link is None or link.id != upload_id:
            storage.delete_files(context.settings, [upload_id])


async def _encode_file(
    request: Request, context: AppContext, file: UploadFile, purpose: UploadPurpose
) -> EncodedFile:
    """Large and small files have separate queues, so a photo never waits for a slow decode."""
    await _require_connection(request)
    is_small = await _is_small_file(file, purpose)
    async with context.small_image_limiter if is_small else context.large_image_limiter:
        await _require_connection(request)
        await file.seek(0)
        return await run_on_other_core(partial(encode_upload, await file.read(), purpose))


async def _is_small_file(file: UploadFile, purpose: UploadPurpose) -> bool:
    if (file.size or 0) > MAX_SMALL_FILE_BYTES:
        return False
    pixel_count = await anyio.to_thread.run_sync(read_pixel_count, await file.read(), purpose)
    return pixel_count <= MAX_SMALL_PIXEL_COUNT


async def _require_connection(request: Request) -> None:
    if await request.is_disconnected():
        raise ClientDisconnect
