"""Formats dates and prices in the recipient's language."""

from datetime import date
from decimal import Decimal
from functools import lru_cache

from babel import Locale, dates
from babel.numbers import format_currency

from koupe.enums import Language

LOCALES = {
    Language.EN: Locale("en", "GB"),
    Language.EL: Locale("el", "GR"),
    Language.NL: Locale("nl", "NL"),
}


@lru_cache(maxsize=1024)
def format_date(day: date, language: Language) -> str:
    return dates.format_skeleton("MMMEd", day, locale=LOCALES[language])


def format_long_date(day: date, language: Language) -> str:
    """Format a date that stands alone, so a Dutch weekday is capitalised too."""
    text = dates.format_date(day, "EEEE d MMMM", locale=LOCALES[language])
    return text[0].upper() + text[1:]


@lru_cache(maxsize=1024)
def format_price(price_cents: int, language: Language) -> str:
    """Format an amount in euros; a whole amount has no decimals."""
    locale = LOCALES[language]
    pattern = locale.currency_formats["standard"].pattern
    if price_cents % 100 == 0:
        pattern = pattern.replace(".00", "")
    return format_currency(
        Decimal(price_cents) / 100, "EUR", pattern, locale=locale, currency_digits=False
    )
