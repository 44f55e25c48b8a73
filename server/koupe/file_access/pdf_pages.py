"""Renders a PDF upload as images, so that a phone never stores or hands over the file itself.

A worker process does the parsing, so a malformed file can neither block nor crash the server.
Nothing is cached: a rendered page would be another copy of an identity document to erase.
"""

import sys

import anyio

from koupe.api.dependencies import AppContext
from koupe.errors import NotFoundError, UnreadableDocumentError
from koupe.file_access import pdf_worker
from koupe.file_access.schemas import DocumentPreview
from koupe.uploads import storage
from koupe.uploads.encoding import PDF_CONTENT_TYPE
from koupe.uploads.models import Upload
from koupe.uploads.schemas import FileLink

MAX_PAGE_COUNT = 10
WORKER_TIMEOUT_SECONDS = 10
WORKER_COMMAND = (sys.executable, "-I", "-m", pdf_worker.__name__)
# Replaces the server's environment, which holds its secrets. Each thread's stack counts as memory.
WORKER_ENVIRONMENT = {"VIPS_CONCURRENCY": "1", "OPENBLAS_NUM_THREADS": "1"}


async def list_pages(context: AppContext, upload: Upload) -> DocumentPreview:
    page_count = int(await _run_worker(context, upload))
    numbers = range(1, min(page_count, MAX_PAGE_COUNT) + 1)
    urls = [f"{FileLink.from_upload_id(upload.id).url}/pages/{number}" for number in numbers]
    pages = [FileLink(id=url, url=url, thumbnail_url=url) for url in urls]
    return DocumentPreview(pages=pages, total_page_count=page_count)


async def render_page(context: AppContext, upload: Upload, page_number: int) -> bytes:
    return await _run_worker(context, upload, str(page_number))


async def _run_worker(context: AppContext, upload: Upload, *arguments: str) -> bytes:
    path = storage.get_file_path(context.settings, upload.id)
    if upload.content_type != PDF_CONTENT_TYPE or not await anyio.Path(path).exists():
        raise NotFoundError
    try:
        async with context.large_image_limiter:
            # The cancellation kills the process.
            with anyio.fail_after(WORKER_TIMEOUT_SECONDS):
                result = await anyio.run_process(
                    [*WORKER_COMMAND, path, *arguments], env=WORKER_ENVIRONMENT, check=False
                )
    except TimeoutError as error:
        raise UnreadableDocumentError from error
    if result.returncode == pdf_worker.MISSING_PAGE_EXIT_CODE:
        raise NotFoundError
    if result.returncode != 0:
        raise UnreadableDocumentError
    return result.stdout
