"""Streams a user's data as a ZIP archive, with one entry in memory at a time."""

import mimetypes
from collections.abc import AsyncIterator, Sequence
from zipfile import ZIP_DEFLATED, ZipFile

import anyio.to_thread
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import RowMapping

from koupe.api.dependencies import AppContext
from koupe.db.transaction import Transaction
from koupe.privacy.export_sections import SectionQuery
from koupe.uploads import storage

FILE_SECTIONS = ("uploads", "received-photos")


class ChunkWriter:
    """An unseekable stream, which makes ZipFile write sequentially and never revisit a chunk."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, content: bytes, /) -> int:
        self._chunks.append(bytes(content))
        return len(self._chunks[-1])

    def flush(self) -> None:
        """Required by ZipFile."""

    def close(self) -> None:
        """Required by ZipFile."""

    def drain(self) -> bytes:
        content, self._chunks = b"".join(self._chunks), []
        return content


async def stream_archive(
    context: AppContext, queries: dict[str, SectionQuery]
) -> AsyncIterator[bytes]:
    writer = ChunkWriter()
    with ZipFile(writer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        async for name, content in _iterate_entries(context, queries):
            await anyio.to_thread.run_sync(archive.writestr, name, content)
            yield writer.drain()
    yield writer.drain()


async def _iterate_entries(
    context: AppContext, queries: dict[str, SectionQuery]
) -> AsyncIterator[tuple[str, bytes]]:
    """Each query has a transaction of its own, so a slow download holds no database thread."""
    for name, query in queries.items():
        if rows := await context.database.run_read_transaction(_load_section, query):
            yield f"{name}.json", await anyio.to_thread.run_sync(_serialize_rows, rows)
    uploads = [
        upload
        for name in FILE_SECTIONS
        for upload in await context.database.run_read_transaction(_load_section, queries[name])
    ]
    for upload in uploads:
        path = anyio.Path(storage.get_file_path(context.settings, upload["id"]))
        try:
            content = await path.read_bytes()
        except FileNotFoundError:
            # The upload was erased after the query.
            continue
        extension = mimetypes.guess_extension(upload["content_type"])
        yield f"files/{upload['purpose']}/{upload['id']}{extension}", content


def _load_section(transaction: Transaction, query: SectionQuery) -> Sequence[RowMapping]:
    return transaction.session.execute(query).mappings().all()


def _serialize_rows(rows: Sequence[RowMapping]) -> bytes:
    return to_json([{to_camel(name): row[name] for name in row} for row in rows], indent=2)
