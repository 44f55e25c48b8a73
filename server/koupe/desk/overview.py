"""The marketplace's figures for each town.

SQLite aggregates by locality from covering indexes, without holding the GIL.
"""

import statistics
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from sqlalchemy import JSON, Integer, Select, cast, exists, func, select

from koupe.db.base import Locality
from koupe.db.transaction import Transaction
from koupe.desk.schemas import MarketFigures, Overview, TownOverview
from koupe.enums import Country, Language
from koupe.offers.models import Offer
from koupe.professionals.models import ProfessionalProfile, VerificationStatus
from koupe.requests.models import Request, RequestStatus
from koupe.users.models import User

PERIOD = timedelta(days=30)
SECONDS_PER_DAY = 86_400


@dataclass
class Totals:
    # For each request, the seconds until its first offer, or None without an offer.
    offer_delays: list[int | None] = field(default_factory=list)
    booking_count: int = 0
    unreached_count: int = 0
    professional_count: int = 0


def get_overview(transaction: Transaction, moderator: User) -> Overview:
    session, since, language = transaction.session, transaction.now - PERIOD, moderator.language
    market = Totals()
    totals_by_town: defaultdict[tuple[Country, str], Totals] = defaultdict(Totals)
    for country, locality, delays, booking_count, unreached_count in session.execute(
        _select_request_totals(since)
    ):
        for totals in (market, totals_by_town[country, _get_town_name(locality, language)]):
            totals.offer_delays += delays
            totals.booking_count += booking_count
            totals.unreached_count += unreached_count
    for country, area_locality, count in session.execute(_select_active_professionals(since)):
        market.professional_count += count
        if area_locality:
            town_name = _get_town_name(area_locality, language)
            totals_by_town[country, town_name].professional_count += count
    towns = [
        TownOverview(name=name, country=country, figures=_build_figures(totals))
        for (country, name), totals in totals_by_town.items()
        if totals.offer_delays
    ]
    towns.sort(key=lambda town: (-town.figures.request_count, town.name))
    return Overview(total=_build_figures(market), towns=towns)


def _select_request_totals(
    since: datetime,
) -> Select[Country, Locality, list[int | None], int, int]:
    is_its_offer = Offer.request_id == Request.id
    first_offer_time = select(func.min(Offer.created_at)).where(is_its_offer).scalar_subquery()
    delay_days = func.julianday(first_offer_time) - func.julianday(Request.created_at)
    delay_seconds = cast(func.round(delay_days * SECONDS_PER_DAY), Integer)
    return (
        select(
            Request.country,
            Request.locality,
            func.json_group_array(delay_seconds, type_=JSON),
            func.count().filter(Request.status == RequestStatus.BOOKED),
            func.count().filter(Request.notified_count == 0, ~exists().where(is_its_offer)),
        )
        .where(Request.created_at >= since, ~Request.hidden)
        # With `country` first, SQLite would scan the whole of an index that starts with it.
        .group_by(Request.locality, Request.country)
    )


def _select_active_professionals(since: datetime) -> Select[Country, Locality | None, int]:
    profile = ProfessionalProfile
    has_offer = exists().where(Offer.professional_id == profile.user_id, Offer.created_at >= since)
    return (
        select(profile.country, profile.area_locality, func.count())
        .where(profile.verification == VerificationStatus.VERIFIED, has_offer)
        .group_by(profile.country, profile.area_locality)
    )


def _get_town_name(locality: Locality, language: Language) -> str:
    """A neighbourhood's locality has the form "Pangrati, Athens"."""
    return locality[language].rpartition(", ")[2]


def _build_figures(totals: Totals) -> MarketFigures:
    delays = [seconds for seconds in totals.offer_delays if seconds is not None]
    return MarketFigures(
        request_count=len(totals.offer_delays),
        answered_count=len(delays),
        median_first_offer_seconds=round(statistics.median(delays)) if delays else None,
        booking_count=totals.booking_count,
        active_professional_count=totals.professional_count,
        unreached_count=totals.unreached_count,
    )
