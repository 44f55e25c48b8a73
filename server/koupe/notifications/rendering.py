"""Renders a notification's text, in the recipient's language and the request's zone."""

from dataclasses import dataclass
from functools import lru_cache
from typing import Literal

from koupe.clock import to_local_time
from koupe.enums import DecisionReason, Language, ServiceType
from koupe.notifications.details import NotificationDetails
from koupe.notifications.formats import format_date, format_price
from koupe.notifications.models import NotificationKind
from koupe.translations import MessageCatalog

MESSAGES = MessageCatalog("koupe.notifications")


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


def render_text(
    kind: NotificationKind,
    details: NotificationDetails,
    language: Language,
    *,
    names_zone: bool = True,
) -> NotificationText:
    """Render the text of the inbox and of emails, which adds the item's excerpt and the reason.

    With `names_zone`, a time is followed by the name of its zone.
    """
    text = render_push_text(kind, details, language, names_zone=names_zone)
    lines = [text.body]
    if details.item_excerpt:
        lines.append(MESSAGES.translate("item_excerpt", language, text=details.item_excerpt))
    if reason := render_reason(details.reason_code, details.moderator_note, language):
        lines.append(MESSAGES.translate("moderator_note", language, note=reason))
    return NotificationText(text.title, "\n".join(lines))


def render_reason(code: DecisionReason | None, note: str | None, language: Language) -> str | None:
    """Return the label of `code` and the moderator's typed `note`, each on its own line."""
    label = MESSAGES.translate(f"reason_{code}", language) if code else None
    return "\n".join(filter(None, (label, note))) or None


def render_service_name(service_type: ServiceType, language: Language) -> str:
    return MESSAGES.translate(f"service_{service_type}", language)


# One new request is rendered for thousands of recipients.
@lru_cache(maxsize=128)
def render_push_text(
    kind: NotificationKind,
    details: NotificationDetails,
    language: Language,
    *,
    names_zone: bool = True,
) -> NotificationText:
    """Render the text without typed text, since a lock screen may show it."""
    values = _format_values(details, language, names_zone=names_zone)
    title = MESSAGES.translate(_select_key(kind, details.variant, "title"), language, **values)
    body = MESSAGES.translate(_select_key(kind, details.variant, "body"), language, **values)
    if details.item_type:
        item_label = MESSAGES.translate(f"item_{details.item_type}", language, **values)
        body = f"{body}\n{item_label}"
    return NotificationText(title, body)


def _select_key(kind: NotificationKind, variant: str | None, part: Literal["title", "body"]) -> str:
    variant_key = f"{kind}_{variant}_{part}"
    return variant_key if variant and variant_key in MESSAGES else f"{kind}_{part}"


def _format_values(
    details: NotificationDetails, language: Language, *, names_zone: bool
) -> dict[str, object]:
    values: dict[str, object] = {}
    if details.service_type:
        values["service"] = render_service_name(details.service_type, language)
    if details.date:
        values["date"] = format_date(details.date, language)
    if details.start and details.country:
        start = to_local_time(details.start, details.country)
        values["date"] = format_date(start.date(), language)
        values["start"] = f"{values['date']}, {start:%H:%M}"
        if names_zone:
            key = f"start_{details.country.lower()}"
            values["start"] = MESSAGES.translate(
                key, language, date=values["date"], time=f"{start:%H:%M}"
            )
    if details.price_cents:
        values["price"] = format_price(details.price_cents, language)
    if details.stars:
        values["stars"] = details.stars
    return values
