"""The demo professional's working hours, own clients and time off."""

from datetime import time, timedelta

from dev.demo.content import PEOPLE, TEXTS
from dev.demo.market import Market
from koupe.availability.intervals import get_days_interval
from koupe.clock import to_instant, to_local_time
from koupe.schedules.busy_periods import create_busy_period
from koupe.schedules.schemas import BusyPeriodInput, BusyPeriodPlace, WeeklyPeriod, WorkingHours
from koupe.schedules.working_hours import save_working_hours

# Days count from today, and avoid the times of the demo professional's offers in requests.toml.
TIME_OFF_DAYS = [(8, 8), (22, 26)]
# The day, the times, and the key of the client whose address is the place, or None for the salon.
OWN_CLIENTS = [
    (2, time(10), time(11, 30), None),
    (3, time(13), time(14), None),
    (4, time(15, 45), time(17), "suburb"),
    (5, time(12), time(13, 30), None),
]


def seed_schedule(market: Market) -> None:
    transaction, country, user = market.transaction, market.country, market.professionals["demo"]
    transaction.now = market.present
    today = to_local_time(market.present, country).date()
    periods = [
        WeeklyPeriod(weekday=weekday, time_from=time(9), time_to=time(20))
        for weekday in range(1, 8)
    ]
    save_working_hours(transaction, user, body=WorkingHours(periods=periods))
    for day_offset, time_from, time_to, client_key in OWN_CLIENTS:
        day = today + timedelta(days=day_offset)
        body = BusyPeriodInput(
            start=to_instant(day, time_from, country),
            end=to_instant(day, time_to, country),
            label=TEXTS["own_client"][market.language],
            place=_get_place(market, client_key),
        )
        create_busy_period(transaction, user, body=body)
    for day_offsets in TIME_OFF_DAYS:
        first_day, last_day = (today + timedelta(days=offset) for offset in day_offsets)
        days = get_days_interval(first_day, last_day, country)
        body = BusyPeriodInput(
            start=days.start, end=days.end, label=TEXTS["time_off"][market.language]
        )
        create_busy_period(transaction, user, body=body)


def _get_place(market: Market, client_key: str | None) -> BusyPeriodPlace:
    people, language = PEOPLE[market.country], market.language
    if client_key:
        client = people.clients[client_key]
        return BusyPeriodPlace(
            address_text=client.address[language], lat=client.lat, lng=client.lng
        )
    salon = people.professionals["demo"]
    return BusyPeriodPlace(address_text=salon.premises[language], lat=salon.lat, lng=salon.lng)
