from pydantic import Field

from koupe.api.schemas import Schema
from koupe.uploads.schemas import FileLink


class DocumentPreview(Schema):
    pages: list[FileLink] = Field(description="The first pages of the PDF, as JPEG images.")
    total_page_count: int
