from pathlib import Path
from typing import Annotated, Any

import anyio
from fastapi import APIRouter, Response
from fastapi import Path as PathParameter
from fastapi.responses import FileResponse

from koupe.auth.dependencies import AnyCaller
from koupe.errors import NotFoundError
from koupe.file_access import pdf_pages
from koupe.file_access.schemas import DocumentPreview
from koupe.file_access.service import get_visible_upload
from koupe.uploads import storage
from koupe.uploads.encoding import JPEG_CONTENT_TYPE, PDF_CONTENT_TYPE
from koupe.uploads.models import Upload, UploadPurpose

IMAGE_CACHE_CONTROL = "private, max-age=86400"
DOCUMENT_CACHE_CONTROL = "private, no-store"

FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {JPEG_CONTENT_TYPE: {}, PDF_CONTENT_TYPE: {}}}
}

router = APIRouter(tags=["downloads"], default_response_class=Response, responses=FILE_RESPONSES)
pages_router = APIRouter(tags=["uploads"])


@router.get("/uploads/{upload_id}")
async def download_file(caller: AnyCaller, upload_id: str) -> Response:
    upload = await caller.run_read_transaction(get_visible_upload, upload_id)
    path = storage.get_file_path(caller.context.settings, upload.id)
    return await _build_file_response(upload, path)


@router.get("/uploads/{upload_id}/thumbnail")
async def download_thumbnail(caller: AnyCaller, upload_id: str) -> Response:
    upload = await caller.run_read_transaction(get_visible_upload, upload_id)
    path = storage.get_thumbnail_path(caller.context.settings, upload.id)
    return await _build_file_response(upload, path)


@pages_router.get("/uploads/{upload_id}/pages")
async def get_document_preview(caller: AnyCaller, upload_id: str) -> DocumentPreview:
    upload = await caller.run_read_transaction(get_visible_upload, upload_id)
    return await pdf_pages.list_pages(caller.context, upload)


@router.get("/uploads/{upload_id}/pages/{page_number}")
async def download_document_page(
    caller: AnyCaller,
    upload_id: str,
    page_number: Annotated[int, PathParameter(ge=1, le=pdf_pages.MAX_PAGE_COUNT)],
) -> Response:
    upload = await caller.run_read_transaction(get_visible_upload, upload_id)
    content = await pdf_pages.render_page(caller.context, upload, page_number)
    return Response(content, media_type=JPEG_CONTENT_TYPE, headers=_build_headers(upload))


def _build_headers(upload: Upload) -> dict[str, str]:
    is_document = upload.purpose is UploadPurpose.DOCUMENT
    return {
        "Cache-Control": DOCUMENT_CACHE_CONTROL if is_document else IMAGE_CACHE_CONTROL,
        "Vary": "Authorization",
        "X-Content-Type-Options": "nosniff",
    }


async def _build_file_response(upload: Upload, path: Path) -> Response:
    headers = _build_headers(upload)
    try:
        if upload.content_type == PDF_CONTENT_TYPE:
            # Streamed, since a client that stops reading would keep up to 10 MB in memory.
            return FileResponse(
                path,
                headers=headers,
                media_type=PDF_CONTENT_TYPE,
                filename=f"{upload.id}.pdf",
                stat_result=await anyio.Path(path).stat(),
            )
        content = await anyio.Path(path).read_bytes()
    except FileNotFoundError as error:
        # A PDF has no thumbnail, and any file can be erased right after its authorisation.
        raise NotFoundError from error
    return Response(content, media_type=upload.content_type, headers=headers)
