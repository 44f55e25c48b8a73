from datetime import datetime

from pydantic import Field

from koupe.api.schemas import Id, Schema
from koupe.auth.models import DevicePlatform
from koupe.notifications.models import NotificationKind


class InboxItem(Schema):
    id: str
    kind: NotificationKind
    title: str
    body: str
    is_read: bool
    created_at: datetime
    request_id: str | None
    appointment_id: str | None
    professional_id: str | None


class UnreadCount(Schema):
    unread_count: int


class MarkReadInput(Schema):
    notification_id: Id = Field(description="The notification that the user has seen.")
    includes_older: bool = Field(default=True, description="Also mark every older one read.")


class PushTokenInput(Schema):
    token: str = Field(min_length=1, max_length=4096, pattern=r"^[!-~]+$")
    platform: DevicePlatform


class TimeZoneInput(Schema):
    time_zone: str | None = Field(
        max_length=100, description="The device's IANA time zone, or null if it is unknown."
    )
