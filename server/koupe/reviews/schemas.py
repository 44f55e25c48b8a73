from datetime import datetime
from typing import Literal

from pydantic import Field

from koupe.api.schemas import LongText, RequiredLongText, Schema
from koupe.appointments.schemas import Reply
from koupe.enums import ServiceType


class ReviewInput(Schema):
    stars: int = Field(ge=1, le=5)
    text: LongText | None = None
    paid_agreed_price: bool | None = Field(
        default=None, description="Published only in the total of the professional's `priceRecord`."
    )


class ReplyInput(Schema):
    text: RequiredLongText


class PublicReview(Schema):
    id: str
    professional_id: str
    author_name: str
    service_type: ServiceType
    stars: int
    text: str | None
    created_at: datetime
    reply: Reply | None
    actions: list[Literal["reply", "report", "report_reply"]]
