"""Evaluates a start time against a professional's other appointments. No database access."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

from koupe.availability.intervals import Interval
from koupe.enums import ServiceType
from koupe.geometry import Position, compute_distance_km

# The average urban speed, measured over the great-circle distance.
TRAVEL_SPEED_KMH = 20
MAX_FIT_DISTANCE_KM = 5
MAX_FIT_IDLE_TIME = timedelta(minutes=90)
# Time for the client to accept an offer before anybody has to travel.
MIN_NOTICE = timedelta(minutes=30)


def compute_travel_time(distance_km: float) -> timedelta:
    return timedelta(minutes=round(distance_km / TRAVEL_SPEED_KMH * 60))


class SlotStatus(StrEnum):
    FREE = auto()
    PAST = auto()
    CONFLICT = auto()
    UNREACHABLE = auto()


@dataclass(frozen=True)
class BusyInterval(Interval):
    position: Position
    service_type: ServiceType


@dataclass(frozen=True)
class Neighbor:
    """The appointment directly before or after a slot."""

    interval: BusyInterval
    distance_km: float
    gap: timedelta

    @property
    def travel_time(self) -> timedelta:
        return compute_travel_time(self.distance_km)

    @property
    def idle_time(self) -> timedelta:
        return self.gap - self.travel_time

    @property
    def is_reachable(self) -> bool:
        return self.idle_time >= timedelta()

    @property
    def is_adjacent(self) -> bool:
        return self.distance_km <= MAX_FIT_DISTANCE_KM and self.idle_time <= MAX_FIT_IDLE_TIME


@dataclass(frozen=True)
class Slot:
    start: datetime
    status: SlotStatus
    previous: Neighbor | None = None
    next: Neighbor | None = None
    extra_travel_km: float = 0
    # Whether `start` is less than MIN_NOTICE plus the travel time away.
    is_short_notice: bool = False

    @property
    def neighbors(self) -> list[Neighbor]:
        return [neighbor for neighbor in (self.previous, self.next) if neighbor]

    @property
    def has_schedule_fit(self) -> bool:
        return self.status is SlotStatus.FREE and any(row.is_adjacent for row in self.neighbors)


@dataclass(frozen=True)
class DaySchedule:
    """`intervals` are sorted by start. The day begins and ends at `base`."""

    intervals: Sequence[BusyInterval]
    base: Position
    now: datetime

    def evaluate_slot(
        self,
        *,
        start: datetime,
        duration: timedelta,
        position: Position,
        client_travel_km: float = 0,
    ) -> Slot:
        """`client_travel_km` is the client's distance from `position`."""
        end = start + duration
        if start <= self.now:
            return Slot(start, SlotStatus.PAST)
        if any(row.overlaps(Interval(start, end)) for row in self.intervals):
            return Slot(start, SlotStatus.CONFLICT)
        before = next((row for row in reversed(self.intervals) if row.end <= start), None)
        after = next((row for row in self.intervals if row.start >= end), None)
        origin = before.position if before else self.base
        destination = after.position if after else self.base
        inbound_km = compute_distance_km(*origin, *position)
        outbound_km = compute_distance_km(*position, *destination)
        previous = Neighbor(before, inbound_km, start - before.end) if before else None
        following = Neighbor(after, outbound_km, after.start - end) if after else None
        is_reachable = all(neighbor.is_reachable for neighbor in (previous, following) if neighbor)
        travel_time = compute_travel_time(max(inbound_km, client_travel_km))
        return Slot(
            start,
            SlotStatus.FREE if is_reachable else SlotStatus.UNREACHABLE,
            previous,
            following,
            extra_travel_km=inbound_km + outbound_km - compute_distance_km(*origin, *destination),
            is_short_notice=start < self.now + MIN_NOTICE + travel_time,
        )


def choose_best_slot(slots: Iterable[Slot]) -> Slot | None:
    """Return the free slot with the least extra travel, then the least idle time, then earliest.

    Slots at short notice are excluded.
    """
    return min(
        (slot for slot in slots if slot.status is SlotStatus.FREE and not slot.is_short_notice),
        key=lambda slot: (
            round(slot.extra_travel_km, 1),
            min((neighbor.idle_time for neighbor in slot.neighbors), default=timedelta()),
            slot.start,
        ),
        default=None,
    )
