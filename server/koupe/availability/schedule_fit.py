"""Evaluates a start time against the rest of a professional's day. No database access."""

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
    """An appointment, or a busy period, which has no `service_type` and may have no `position`."""

    position: Position | None
    service_type: ServiceType | None = None
    label: str | None = None


@dataclass(frozen=True)
class Neighbor:
    """The interval before or after a slot. `distance_km` is 0 if it has no position."""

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
    is_outside_hours: bool = False

    @property
    def neighbors(self) -> list[Neighbor]:
        return [neighbor for neighbor in (self.previous, self.next) if neighbor]

    @property
    def has_schedule_fit(self) -> bool:
        return self.status is SlotStatus.FREE and any(row.is_adjacent for row in self.neighbors)

    @property
    def is_suggestible(self) -> bool:
        return self.status is SlotStatus.FREE and not self.is_short_notice


@dataclass(frozen=True)
class DaySchedule:
    """The day begins and ends at `base`. `working_intervals` is None without working hours."""

    intervals: Sequence[BusyInterval]
    base: Position
    now: datetime
    working_intervals: Sequence[Interval] | None = None

    def evaluate_slot(
        self,
        *,
        start: datetime,
        duration: timedelta,
        position: Position,
        client_travel_km: float = 0,
    ) -> Slot:
        """`client_travel_km` is the client's distance from `position`."""
        slot = Interval(start, start + duration)
        if start <= self.now:
            return Slot(start, SlotStatus.PAST)
        if any(row.overlaps(slot) for row in self.intervals):
            return Slot(start, SlotStatus.CONFLICT)
        earlier = [(row, start - row.end) for row in self.intervals if row.end <= start]
        later = [(row, row.start - slot.end) for row in self.intervals if row.start >= slot.end]
        previous, origin = self._find_neighbor(earlier, position)
        following, destination = self._find_neighbor(later, position)
        inbound_km = compute_distance_km(*origin, *position)
        outbound_km = compute_distance_km(*position, *destination)
        is_reachable = all(neighbor.is_reachable for neighbor in (previous, following) if neighbor)
        travel_time = compute_travel_time(max(inbound_km, client_travel_km))
        return Slot(
            start,
            SlotStatus.FREE if is_reachable else SlotStatus.UNREACHABLE,
            previous,
            following,
            extra_travel_km=inbound_km + outbound_km - compute_distance_km(*origin, *destination),
            is_short_notice=start < self.now + MIN_NOTICE + travel_time,
            is_outside_hours=self._is_outside_hours(slot),
        )

    def _is_outside_hours(self, slot: Interval) -> bool:
        if self.working_intervals is None:
            return False
        return not any(row.contains(slot) for row in self.working_intervals)

    def _find_neighbor(
        self, gaps: Iterable[tuple[BusyInterval, timedelta]], position: Position
    ) -> tuple[Neighbor | None, Position]:
        """Return the neighbour on one side of a slot, and the nearest known position there.

        `gaps` pairs that side's intervals with their time from the slot. An interval without a
        position does not hide an unreachable one behind it.
        """
        nearest = None
        for row, gap in sorted(gaps, key=lambda pair: pair[1]):
            if row.position:
                neighbor = Neighbor(row, compute_distance_km(*row.position, *position), gap)
                return (nearest if nearest and neighbor.is_reachable else neighbor), row.position
            nearest = nearest or Neighbor(row, 0, gap)
        return nearest, self.base


def rank_slots(slots: Iterable[Slot]) -> list[Slot]:
    """Sort the suggestible slots by working hours, extra travel, idle time and start."""
    return sorted(
        (slot for slot in slots if slot.is_suggestible),
        key=lambda slot: (
            slot.is_outside_hours,
            round(slot.extra_travel_km, 1),
            min((neighbor.idle_time for neighbor in slot.neighbors), default=timedelta()),
            slot.start,
        ),
    )


def choose_best_slot(slots: Iterable[Slot]) -> Slot | None:
    return next(iter(rank_slots(slots)), None)
