"""Chooses a few distinct starts from a window's slots, each with its reason."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto

from koupe.availability.schedule_fit import Neighbor, Slot, rank_slots

SUGGESTION_COUNT = 3


class SuggestionReason(StrEnum):
    AFTER_PREVIOUS = auto()
    BEFORE_NEXT = auto()
    EARLIEST = auto()
    LATEST = auto()
    FREE = auto()
    OUTSIDE_HOURS = auto()


@dataclass(frozen=True)
class Suggestion:
    slot: Slot
    reason: SuggestionReason


def choose_suggestions(slots: Sequence[Slot]) -> list[Suggestion]:
    """Return the best slot, then the best beside each other neighbour, then the most distant."""
    remaining = rank_slots(slots)
    chosen: list[Slot] = []
    while remaining and len(chosen) < SUGGESTION_COUNT:
        chosen.append(_choose_alternative(remaining, chosen) if chosen else remaining[0])
        remaining.remove(chosen[-1])
    return [Suggestion(slot, _get_reason(slot, slots)) for slot in chosen]


def _choose_alternative(ranked_slots: Sequence[Slot], chosen: Sequence[Slot]) -> Slot:
    candidates = [slot for slot in ranked_slots if not slot.is_outside_hours] or ranked_slots
    used_keys = [_get_adjacency_key(slot) for slot in chosen]
    for slot in candidates:
        if slot.has_schedule_fit and _get_adjacency_key(slot) not in used_keys:
            return slot

    def measure_spacing(slot: Slot) -> timedelta:
        return min(abs(slot.start - other.start) for other in chosen)

    return max(candidates, key=measure_spacing)


def _find_adjacent_neighbor(slot: Slot) -> Neighbor | None:
    neighbors = (neighbor for neighbor in slot.neighbors if neighbor.is_adjacent)
    return min(neighbors, key=lambda neighbor: neighbor.idle_time, default=None)


def _get_adjacency_key(slot: Slot) -> object:
    """Return a value that is equal for slots on the same side of the same adjacent interval."""
    neighbor = _find_adjacent_neighbor(slot)
    return neighbor and (neighbor.interval, neighbor is slot.previous)


def _get_reason(slot: Slot, slots: Sequence[Slot]) -> SuggestionReason:
    if slot.is_outside_hours:
        return SuggestionReason.OUTSIDE_HOURS
    if neighbor := _find_adjacent_neighbor(slot):
        is_previous = neighbor is slot.previous
        return SuggestionReason.AFTER_PREVIOUS if is_previous else SuggestionReason.BEFORE_NEXT
    starts = [row.start for row in slots if row.is_suggestible and not row.is_outside_hours]
    if slot.start == min(starts):
        return SuggestionReason.EARLIEST
    return SuggestionReason.LATEST if slot.start == max(starts) else SuggestionReason.FREE
