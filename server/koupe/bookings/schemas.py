from pydantic import Field

from koupe.api.schemas import Schema


class AcceptanceInput(Schema):
    version: int = Field(description="The version of the offer that the client saw.")
