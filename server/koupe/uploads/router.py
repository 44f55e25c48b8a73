from functools import partial
from typing import Annotated

import anyio.to_thread
from fastapi import APIRouter, Form, UploadFile

from koupe.auth.dependencies import ClientOrProfessionalCaller
from koupe.db.base import generate_id
from koupe.errors import BodyTooLargeError
from koupe.idempotency.service import IdempotencyHeader, build_idempotency_key
from koupe.uploads import service, storage
from koupe.uploads.encoding import encode_upload
from koupe.uploads.models import UploadPurpose
from koupe.uploads.schemas import FileLink

MAX_UPLOAD_BYTES = 10 * 1024 * 1024

router = APIRouter(tags=["uploads"])


@router.post(
    "/uploads", status_code=201, openapi_extra={"x-limits": {"maxBytes": MAX_UPLOAD_BYTES}}
)
async def create_upload(
    caller: ClientOrProfessionalCaller,
    file: UploadFile,
    purpose: Annotated[UploadPurpose, Form()],
    idempotency_key: IdempotencyHeader = "",
) -> FileLink:
    await caller.run_read_transaction(service.check_upload_quota)
    content = await file.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise BodyTooLargeError(f"file exceeds the limit of {MAX_UPLOAD_BYTES} bytes.")
    context, upload_id = caller.context, generate_id()
    encoded = await anyio.to_thread.run_sync(
        encode_upload, content, purpose, limiter=context.image_limiter
    )
    link = None
    try:
        await anyio.to_thread.run_sync(storage.write_files, context.settings, upload_id, encoded)
        link = await caller.run_idempotent_transaction(
            build_idempotency_key(idempotency_key, scope=purpose, body=encoded.content),
            create=partial(
                service.create_upload,
                upload_id=upload_id,
                purpose=purpose,
                content_type=encoded.content_type,
            ),
            load=lambda _transaction, _user, stored_id: FileLink.from_upload_id(stored_id),
        )
        return link
    finally:
        # The files have no row after a failure, or when a retry returned the earlier upload.
        if link is None or link.id != upload_id:
            storage.delete_files(context.settings, [upload_id])
