"""The socket events that a transaction can emit. The app's event types are generated from these."""

from dataclasses import dataclass
from typing import Literal

EventName = Literal[
    "request:new",
    "request:changed",
    "offer:new",
    "offer:changed",
    "appointment:new",
    "appointment:changed",
    "appointment:cancelled",
    "schedule:changed",
    "profile:changed",
    "notification:new",
    "moderation:changed",
    "message:new",
    "conversation:changed",
]

# An event is named `<resource>:<change>`. One whose resource is not listed has an empty payload.
PAYLOAD_KEYS_BY_RESOURCE = {
    "request": ["requestId"],
    "offer": ["offerId", "requestId"],
    "appointment": ["appointmentId", "requestId"],
    "profile": ["professionalId"],
    "message": ["messageId", "conversationId", "requestId"],
    "conversation": ["conversationId", "requestId"],
}


def list_payload_keys(name: EventName) -> list[str]:
    return PAYLOAD_KEYS_BY_RESOURCE.get(name.partition(":")[0], [])


@dataclass(frozen=True)
class SocketEvent:
    """Carries ids only: the app refetches, so authorisation stays in the HTTP routes."""

    name: EventName
    user_ids: list[str]
    payload: dict[str, str]

    def __post_init__(self) -> None:
        if missing_keys := set(list_payload_keys(self.name)) - self.payload.keys():
            raise ValueError(f"The payload of {self.name} lacks {sorted(missing_keys)}")
