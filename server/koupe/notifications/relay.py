"""Pushes through the operator's gorush relay, which reaches apps that are closed."""

import asyncio
import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

import anyio
import httpx
import structlog
from pydantic import BaseModel, ValidationError
from socketio import AsyncServer

from koupe.auth.models import DevicePlatform
from koupe.notifications.push import Push, PushDevice, PushGateway, PushResult, SocketPushGateway
from koupe.settings import Settings

logger = structlog.get_logger()

# The deadline of a whole call. gorush continues to send after it, so a retry can be a duplicate.
RELAY_TIMEOUT_SECONDS = 10
# `core.max_notification` in deploy/gorush.yml.
MAX_MESSAGES_PER_CALL = 100
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# The relay reports a dead token only in the text of Apple's or Google's error.
DEAD_TOKEN_ERRORS = (
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)
# Matches a provider's reason, but not a transport error, whose URL contains the device token.
LOGGABLE_ERROR_PATTERN = re.compile(r"[A-Za-z .']{1,100}")


@dataclass
class Delivery:
    """One push to one device. The relay masks tokens in its logs, so each has an id of its own."""

    id: str
    push: Push
    device: PushDevice
    error: str | None = None

    @property
    def has_dead_token(self) -> bool:
        return any(text in (self.error or "") for text in DEAD_TOKEN_ERRORS)

    @property
    def has_failed(self) -> bool:
        return self.error is not None and not self.has_dead_token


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
        self._failing_platforms: set[DevicePlatform] = set()

    @property
    def is_healthy(self) -> bool:
        return not self._failing_platforms

    async def send(self, pushes: Sequence[Push]) -> PushResult:
        deliveries = [
            Delivery(f"{push.id}:{index}", push, device)
            for push in pushes
            for index, device in enumerate(push.devices)
        ]
        async with (
            httpx.AsyncClient(base_url=self._url, timeout=None, verify=self._ssl_context) as client,
            asyncio.TaskGroup() as task_group,
        ):
            for batch in _split_into_batches(deliveries):
                task_group.create_task(self._send_batch(client, batch))
        self._update_health(deliveries)
        _log_errors(deliveries)
        return _build_result(deliveries)

    async def _send_batch(self, client: httpx.AsyncClient, batch: list[Delivery]) -> None:
        """Post `batch`, and set the `error` of each delivery that failed."""
        body = {"notifications": [self._build_message(delivery) for delivery in batch]}
        try:
            # httpx's own timeout applies to each read, not to the whole response.
            with anyio.fail_after(RELAY_TIMEOUT_SECONDS):
                response = (await client.post("api/push", json=body)).raise_for_status()
            receipt = RelayResponse.model_validate_json(response.content)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            logger.warning("push_relay_call_failed", error_type=type(error).__name__)
            _fail_batch(batch, "RelayCallFailed")
            return
        if receipt.counts < len(batch):
            _fail_batch(batch, "PlatformDisabled")
            return
        errors = {entry.notif_id: entry.error for entry in receipt.logs or []}
        for delivery in batch:
            delivery.error = errors.get(delivery.id) or None

    def _build_message(self, delivery: Delivery) -> dict[str, object]:
        """With `collapse_id` or `tag`, a device replaces an earlier copy of the same push."""
        push, device = delivery.push, delivery.device
        message: dict[str, object] = {
            "notif_id": delivery.id,
            "tokens": [device.token],
            "platform": PLATFORM_CODES[device.platform],
            "title": push.title,
            "message": push.body,
            "data": push.data,
            "priority": "high",
            "sound": "default",
        }
        if device.platform is DevicePlatform.IOS:
            return message | {"topic": self._ios_topic, "collapse_id": push.id}
        # gorush 1.22 does not copy the top-level `sound` into an explicit `android` block.
        return message | {"android": {"notification": {"tag": push.id, "sound": "default"}}}

    def _update_health(self, deliveries: list[Delivery]) -> None:
        """A platform is failing from a send with failures and no success until its next success."""
        self._failing_platforms |= {item.device.platform for item in deliveries if item.has_failed}
        self._failing_platforms -= {item.device.platform for item in deliveries if not item.error}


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


def _fail_batch(batch: list[Delivery], error: str) -> None:
    for delivery in batch:
        delivery.error = error


def _log_errors(deliveries: list[Delivery]) -> None:
    counts = Counter(
        (item.device.platform, _get_loggable_reason(item.error))
        for item in deliveries
        if item.error
    )
    for (platform, reason), count in counts.items():
        logger.warning("push_failed", platform=platform, reason=reason, count=count)


def _get_loggable_reason(error: str) -> str:
    return error if LOGGABLE_ERROR_PATTERN.fullmatch(error) else "Other"


def _build_result(deliveries: list[Delivery]) -> PushResult:
    """A push that reached one of its user's devices is not retried, so none shows it twice."""
    failed_ids = {item.push.id for item in deliveries if item.has_failed}
    sent_ids = {item.push.id for item in deliveries if not item.error}
    return PushResult(
        failed_push_ids=failed_ids - sent_ids,
        dead_tokens={item.device.token for item in deliveries if item.has_dead_token},
    )
