from typing import Self

from koupe.api.schemas import Schema


class FileLink(Schema):
    """URLs are relative to the origin and need the bearer token. A PDF has no thumbnail."""

    id: str
    url: str
    thumbnail_url: str

    @classmethod
    def from_upload_id(cls, upload_id: str) -> Self:
        url = f"/v1/uploads/{upload_id}"
        return cls(id=upload_id, url=url, thumbnail_url=f"{url}/thumbnail")
