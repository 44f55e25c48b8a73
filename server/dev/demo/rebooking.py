"""Favourites and direct requests, for both demo logins."""

from datetime import time, timedelta

from dev.demo.content import PEOPLE, TEXTS
from dev.demo.market import Market
from koupe.clock import to_local_time
from koupe.enums import ServiceType
from koupe.favourites.service import add_favourite
from koupe.requests.invitations import decline_request
from koupe.requests.schemas import RequestInput
from koupe.requests.service import create_request


def seed_rebooking(market: Market) -> None:
    transaction, professionals = market.transaction, market.professionals
    transaction.now = market.present - timedelta(days=50)
    for key in ("demo", "newcomer"):
        add_favourite(transaction, market.clients["demo"], professional_id=professionals[key].id)

    transaction.now = market.present - timedelta(hours=30)
    declined_id = _post_direct_request(market, client_key="demo", professional_key="salon", day=18)
    transaction.now += timedelta(hours=2)
    decline_request(transaction, professionals["salon"], request_id=declined_id)

    transaction.now = market.present - timedelta(hours=2)
    _post_direct_request(market, client_key="neighbour", professional_key="demo", day=11)


def _post_direct_request(
    market: Market, *, client_key: str, professional_key: str, day: int
) -> str:
    home = PEOPLE[market.country].clients[client_key]
    body = RequestInput(
        invited_professional_id=market.professionals[professional_key].id,
        service_type=ServiceType.CUT,
        description=TEXTS["direct_request"][market.language],
        person_count=2,
        date=to_local_time(market.present, market.country).date() + timedelta(days=day),
        time_from=time(12),
        time_to=time(17),
        lat=home.lat,
        lng=home.lng,
        address_text=home.address[market.language],
        address_details=home.details.get(market.language),
    )
    return create_request(market.transaction, market.clients[client_key], body=body)
