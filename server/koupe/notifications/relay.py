"""Pushes through the operator's gorush relay, which reaches apps that are closed."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

import httpx
import structlog
from pydantic import BaseModel, ValidationError
from socketio import AsyncServer

from koupe.auth.models import DevicePlatform
from koupe.notifications.push import Push, PushDevice, PushGateway, PushResult, SocketPushGateway
from koupe.settings import Settings

logger = structlog.get_logger()

RELAY_TIMEOUT_SECONDS = 5
MAX_MESSAGES_PER_CALL = 100
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# The relay reports a dead token only in the text of Apple's or Google's error.
DEAD_TOKEN_ERRORS = ("Unregistered", "BadDeviceToken", "Requested entity was not found")


class DeliveryStatus(Enum):
    DELIVERED = auto()
    FAILED = auto()
    DEAD_TOKEN = auto()


@dataclass
class Delivery:
    """One push to one device. The relay masks tokens in its logs, so each has an id of its own."""

    id: str
    push: Push
    device: PushDevice
    status: DeliveryStatus = DeliveryStatus.FAILED


class RelayLogEntry(BaseModel):
    notif_id: str = ""
    error: str = ""


class RelayResponse(BaseModel):
    counts: int
    logs: list[RelayLogEntry] | None = None


class RelayPushGateway(PushGateway):
    def __init__(self, *, url: str, ios_topic: str) -> None:
        self._url = url
        self._ios_topic = ios_topic
        self._ssl_context = httpx.create_ssl_context()

    async def send(self, pushes: Sequence[Push]) -> PushResult:
        deliveries = [
            Delivery(f"{push.id}:{index}", push, device)
            for push in pushes
            for index, device in enumerate(push.devices)
        ]
        async with (
            httpx.AsyncClient(
                base_url=self._url, timeout=RELAY_TIMEOUT_SECONDS, verify=self._ssl_context
            ) as client,
            asyncio.TaskGroup() as task_group,
        ):
            for batch in _split_into_batches(deliveries):
                task_group.create_task(self._send_batch(client, batch))
        return _build_result(deliveries)

    async def _send_batch(self, client: httpx.AsyncClient, batch: list[Delivery]) -> None:
        """Post `batch`, and set the status of each delivery that the relay accepted."""
        body = {"notifications": [self._build_message(delivery) for delivery in batch]}
        try:
            response = (await client.post("api/push", json=body)).raise_for_status()
            receipt = RelayResponse.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("push_relay_call_failed", error_type=type(error).__name__)
            return
        if receipt.counts < len(batch):
            logger.warning("push_relay_platform_disabled", platform=batch[0].device.platform)
            return
        errors = {entry.notif_id: entry.error for entry in receipt.logs or []}
        for delivery in batch:
            delivery.status = _classify_error(errors.get(delivery.id))

    def _build_message(self, delivery: Delivery) -> dict[str, object]:
        message: dict[str, object] = {
            "notif_id": delivery.id,
            "tokens": [delivery.device.token],
            "platform": PLATFORM_CODES[delivery.device.platform],
            "title": delivery.push.title,
            "message": delivery.push.body,
            "data": delivery.push.data,
        }
        if delivery.device.platform is DevicePlatform.IOS:
            message["topic"] = self._ios_topic
        return message


def create_push_gateway(settings: Settings, socket_server: AsyncServer) -> PushGateway:
    if settings.push_relay_url is None:
        return SocketPushGateway(socket_server)
    return RelayPushGateway(url=str(settings.push_relay_url), ios_topic=settings.push_ios_topic)


def _split_into_batches(deliveries: list[Delivery]) -> list[list[Delivery]]:
    """A batch holds one platform, because only `counts` shows that the relay dropped a platform."""
    batches = []
    for platform in DevicePlatform:
        matches = [delivery for delivery in deliveries if delivery.device.platform is platform]
        for start in range(0, len(matches), MAX_MESSAGES_PER_CALL):
            batches.append(matches[start : start + MAX_MESSAGES_PER_CALL])
    return batches


def _classify_error(error: str | None) -> DeliveryStatus:
    if not error:
        return DeliveryStatus.DELIVERED
    if any(text in error for text in DEAD_TOKEN_ERRORS):
        return DeliveryStatus.DEAD_TOKEN
    return DeliveryStatus.FAILED


def _build_result(deliveries: list[Delivery]) -> PushResult:
    """A push that reached one of its user's devices is not retried, so none shows it twice."""
    failed_ids = {item.push.id for item in deliveries if item.status is DeliveryStatus.FAILED}
    sent_ids = {item.push.id for item in deliveries if item.status is DeliveryStatus.DELIVERED}
    return PushResult(
        failed_push_ids=failed_ids - sent_ids,
        dead_tokens={
            item.device.token for item in deliveries if item.status is DeliveryStatus.DEAD_TOKEN
        },
    )
