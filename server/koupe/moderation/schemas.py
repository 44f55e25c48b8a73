from datetime import datetime
from typing import Literal

from pydantic import Field

from koupe.api.schemas import Id, Schema, ShortText
from koupe.conversations.schemas import MessageDetail
from koupe.enums import Country, DecisionReason, Language, Role, ServiceType
from koupe.moderation.models import ReportStatus, ReportTargetType, Violation
from koupe.professionals.schemas import Document, PortfolioImage
from koupe.uploads.schemas import FileLink

RENDERED_REASON = "The listed reason in the caller's language, then the typed text."

VerificationAction = Literal["approve", "reject", "hide"]
ReportAction = Literal["approve", "reject", "hide", "suspend"]


class ReportInput(Schema):
    target_type: ReportTargetType
    target_id: Id = Field(
        description="For a reply, the id of its review. For a person, the id of a professional, or "
        "of the caller's conversation or appointment with them."
    )
    reason_code: Violation | None = None
    reason: ShortText | None = Field(None, description="Required without `reasonCode`.")


class ReportReceipt(Schema):
    id: str
    status: ReportStatus


class DecisionInput(Schema):
    """The reason that is shown to the person whom the decision affects."""

    reason_code: DecisionReason | None = None
    reason: ShortText | None = Field(None, description="Required without `reasonCode`.")


class PendingVerification(Schema):
    professional_id: str
    display_name: str
    email: str
    phone: str | None
    country: Country
    language: Language
    avatar: FileLink | None
    bio: str
    services: list[ServiceType]
    area_locality: str | None
    area_radius_km: int | None
    premises_address: str | None
    portfolio: list[PortfolioImage]
    documents: list[Document]
    submitted_at: datetime
    actions: list[VerificationAction]


class ModeratedUser(Schema):
    id: str
    role: Role
    display_name: str
    language: Language
    is_suspended: bool


class ItemContent(Schema):
    text: str | None
    images: list[FileLink]
    service_type: ServiceType | None
    price_cents: int | None
    stars: int | None
    start: datetime | None
    country: Country | None = Field(description="The zone of an appointment's `start`.")
    created_at: datetime


class OpenReport(Schema):
    id: str
    target_type: ReportTargetType
    target_id: str
    content: ItemContent | None = Field(description="Null when the author has deleted the item.")
    earlier_messages: list[MessageDetail] = Field(description="Before a reported message.")
    original_text: str | None = Field(
        description="The text when it was reported, if the author has since edited or deleted it."
    )
    author: ModeratedUser
    is_automatic: bool = Field(description="From the word list; `reason` has the matched words.")
    reason_code: Violation | None
    reason: str | None = Field(description="An account deletion erases this and `reasonCode`.")
    report_count: int = Field(description="The users with an open report on the item.")
    created_at: datetime
    actions: list[ReportAction]


class HiddenItem(Schema):
    id: str
    target_type: ReportTargetType
    target_id: str
    content: ItemContent
    author: ModeratedUser
    reason: str | None = Field(description=RENDERED_REASON)
    moderator_name: str
    hidden_at: datetime
    actions: list[Literal["restore", "suspend"]]


class SuspendedAccount(Schema):
    user: ModeratedUser
    email: str
    reason: str | None = Field(description=RENDERED_REASON)
    moderator_name: str
    suspended_at: datetime
    actions: list[Literal["lift"]]


class QueueCounts(Schema):
    verification_count: int
    report_count: int
    dispute_count: int
    total_count: int
    oldest_queued_at: datetime | None
