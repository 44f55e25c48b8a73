"""The marketplace's figures for each town.

SQLite aggregates by locality from a covering index, without holding the GIL.
"""

import statistics
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import chain
from typing import Any

from sqlalchemy import JSON, Integer, Select, cast, func, select

from koupe.db.base import Locality
from koupe.db.transaction import Transaction
from koupe.desk.schemas import MarketFigures, Overview, TownOverview
from koupe.enums import Country, Language
from koupe.requests.models import Request, RequestStatus
from koupe.users.models import User

PERIOD = timedelta(days=30)
SECONDS_PER_DAY = 86_400


@dataclass
class Totals:
    request_count: int = 0
    booking_count: int = 0
    unreached_count: int = 0
    # One value for each request that got an offer.
    first_offer_seconds: list[int] = field(default_factory=list)
    professional_ids: set[str] = field(default_factory=set)


def get_overview(transaction: Transaction, moderator: User) -> Overview:
    market = Totals()
    totals_by_town: defaultdict[tuple[Country, str], Totals] = defaultdict(Totals)
    for row in transaction.session.execute(_select_locality_totals(transaction.now - PERIOD)):
        town_name = _get_town_name(row.locality, moderator.language)
        professional_ids = set(chain.from_iterable(row.offerer_ids))
        delays = [seconds for seconds in row.delays if seconds is not None]
        for totals in (market, totals_by_town[row.country, town_name]):
            totals.request_count += row.request_count
            totals.booking_count += row.booking_count
            totals.unreached_count += row.unreached_count
            totals.first_offer_seconds += delays
            totals.professional_ids |= professional_ids
    towns = [
        TownOverview(name=name, country=country, figures=_build_figures(totals))
        for (country, name), totals in totals_by_town.items()
    ]
    towns.sort(key=lambda town: (-town.figures.request_count, town.name))
    return Overview(total=_build_figures(market), towns=towns)


def _select_locality_totals(since: datetime) -> Select[*tuple[Any, ...]]:
    delay_days = func.julianday(Request.first_offer_at) - func.julianday(Request.created_at)
    delay_seconds = cast(func.round(delay_days * SECONDS_PER_DAY), Integer)
    is_unreached = (Request.notified_count == 0) & Request.first_offer_at.is_(None)
    return (
        select(
            Request.country,
            Request.locality,
            func.count().label("request_count"),
            func.count().filter(Request.status == RequestStatus.BOOKED).label("booking_count"),
            func.count().filter(is_unreached).label("unreached_count"),
            func.json_group_array(delay_seconds, type_=JSON).label("delays"),
            func.json_group_array(func.json(Request.offerer_ids), type_=JSON).label("offerer_ids"),
        )
        .where(Request.created_at >= since, ~Request.hidden)
        # With `country` first, SQLite would scan the whole of an index that starts with it.
        .group_by(Request.locality, Request.country)
    )


def _get_town_name(locality: Locality, language: Language) -> str:
    """A neighbourhood's locality has the form "Pangrati, Athens"."""
    return locality[language].rpartition(", ")[2]


def _build_figures(totals: Totals) -> MarketFigures:
    delays = totals.first_offer_seconds
    return MarketFigures(
        request_count=totals.request_count,
        answered_count=len(delays),
        median_first_offer_seconds=round(statistics.median(delays)) if delays else None,
        booking_count=totals.booking_count,
        active_professional_count=len(totals.professional_ids),
        unreached_count=totals.unreached_count,
    )
