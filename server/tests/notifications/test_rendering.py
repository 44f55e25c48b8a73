from datetime import UTC, date, datetime

import pytest

from koupe.enums import Country, Language, ServiceType
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.rendering import render_push_text, render_text
from koupe.offers.models import WITHDRAWAL_REASONS, OfferCloseReason

ITEM_TYPES = ["request", "offer", "portfolio", "review", "reply", "message"]
VARIANTS = {
    NotificationKind.PUBLISH_PROMPT: ["declined", "unanswered"],
    NotificationKind.OFFER_WITHDRAWN: sorted(WITHDRAWAL_REASONS),
    NotificationKind.OFFER_DECLINED: sorted(set(OfferCloseReason) - WITHDRAWAL_REASONS),
    NotificationKind.APPOINTMENT_BOOKED: ["client", "professional"],
    NotificationKind.APPOINTMENT_CANCELLED: [
        f"{role}{suffix}"
        for role in ("client", "professional")
        for suffix in ("", "_no_show", "_could_not_attend", "_agreed", "_after_start")
    ],
    NotificationKind.RESCHEDULE_PROPOSED: ["client", "professional"],
    NotificationKind.DISPUTE_DECIDED: [
        *("took_place_client", "took_place_professional", "no_fault"),
        *("recipient_absent", "client_absent", "professional_absent"),
    ],
    NotificationKind.ITEM_HIDDEN: ITEM_TYPES,
    NotificationKind.ITEM_RESTORED: ITEM_TYPES,
    NotificationKind.REPORT_RESOLVED: ["hidden", "kept", "removed", "handled"],
}


def build_details(**overrides):
    values = {
        "service_type": ServiceType.COLOUR,
        "country": Country.GR,
        "date": date(2027, 3, 29),
        "start": datetime(2027, 3, 29, 16, tzinfo=UTC),
        "price_cents": 2550,
        "stars": 4,
    }
    return NotificationDetails(**values | overrides)


def render_offer_body(language=Language.EN, **overrides):
    return render_text(NotificationKind.NEW_OFFER, build_details(**overrides), language).body


@pytest.mark.parametrize(
    ("kind", "variant"),
    [(kind, variant) for kind in NotificationKind for variant in VARIANTS.get(kind, [None])],
)
def test_each_language_has_its_own_text(kind, variant):
    texts = [render_text(kind, build_details(variant=variant), language) for language in Language]

    assert len({text.title for text in texts}) == len({text.body for text in texts}) == 3


@pytest.mark.parametrize(
    ("variant", "expected_title"),
    [("client", "Appointment cancelled"), ("client_no_show", "You were reported absent")],
)
def test_variant_has_its_own_title_or_that_of_its_kind(variant, expected_title):
    details = build_details(variant=variant)

    text = render_text(NotificationKind.APPOINTMENT_CANCELLED, details, Language.EN)

    assert text.title == expected_title


@pytest.mark.parametrize("service_type", ServiceType)
@pytest.mark.parametrize("language", Language)
def test_each_service_has_a_label(service_type, language):
    _price, label, _start = render_offer_body(language, service_type=service_type).split(" · ")

    assert label[0].isupper()


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        (Language.EN, "€25.50 · Colour · Mon 29 Mar, 19:00 (Athens time)"),
        (Language.EL, "25,50\N{NBSP}€ · Βαφή · Δευ 29 Μαρ, 19:00 (ώρα Ελλάδας)"),
        (Language.NL, "€\N{NBSP}25,50 · Kleuren · ma 29 mrt, 19:00 (Griekse tijd)"),
    ],
)
def test_price_and_date_use_the_languages_format(language, expected):
    assert render_offer_body(language) == expected


def test_time_is_in_the_requests_zone():
    assert render_offer_body(country=Country.NL).endswith("18:00 (Amsterdam time)")


def test_whole_price_has_no_decimals():
    assert render_offer_body(price_cents=125000).startswith("€1,250 ·")


def test_moderator_note_is_appended_verbatim():
    details = NotificationDetails(moderator_note="<b>{title}</b>")

    text = render_text(NotificationKind.ACCOUNT_SUSPENDED, details, Language.EN)

    assert text.body.endswith("\nReason: <b>{title}</b>")


def test_push_omits_moderator_note():
    details = NotificationDetails(moderator_note="Shows the address Filolaou 84")

    text = render_push_text(NotificationKind.VERIFICATION_REJECTED, details, Language.EN)

    assert "Filolaou" not in text.body
