from pydantic import Field

from koupe.api.schemas import Schema


class CalendarFeedLink(Schema):
    url: str | None = Field(
        description="Relative, and readable without a session. Null while there is no feed."
    )
