"""Decides whether a notification names a time's zone, from the zones of the user's devices."""

from collections.abc import Collection
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import select, update

from koupe.auth.models import DeviceSession
from koupe.clock import to_local_time
from koupe.db.transaction import Transaction
from koupe.enums import Country
from koupe.users.models import User

KNOWN_TIME_ZONES = available_timezones()

# The IANA name of each signed-in device's zone, or None where it is unknown.
DeviceTimeZones = Collection[str | None]


def save_time_zone(
    transaction: Transaction, _user: User, *, session_id: str, time_zone: str | None
) -> None:
    """A name outside the IANA database, such as Android's `GMT+02:00`, clears the stored zone."""
    transaction.session.execute(
        update(DeviceSession)
        .filter_by(id=session_id)
        .values(time_zone=time_zone if time_zone in KNOWN_TIME_ZONES else None)
    )


def list_time_zones(transaction: Transaction, user: User) -> DeviceTimeZones:
    return transaction.session.scalars(
        select(DeviceSession.time_zone).where(
            DeviceSession.user_id == user.id, DeviceSession.expires_at > transaction.now
        )
    ).all()


def needs_zone_name(
    start: datetime | None, country: Country | None, time_zones: DeviceTimeZones
) -> bool:
    """Return False only if every device is known to show the time of `country` at `start`."""
    if start is None or country is None or not time_zones:
        return True
    local_offset = to_local_time(start, country).utcoffset()
    return any(
        name is None or start.astimezone(ZoneInfo(name)).utcoffset() != local_offset
        for name in time_zones
    )


def list_countries_at_offset(now: datetime, utc_offset_min: int | None) -> list[Country]:
    """List the countries whose clocks show the same time as a caller at `utc_offset_min`."""
    if utc_offset_min is None:
        return []
    offset = timedelta(minutes=utc_offset_min)
    return [country for country in Country if to_local_time(now, country).utcoffset() == offset]
