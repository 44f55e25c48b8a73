import type { SlotStatus, StartSlot, StartSuggestion } from '@/api';

const SHORTLIST_LENGTH = 3;

/** The field error that the server returns for a start with each status. */
export const SLOT_ERROR_CODES = {
  free: null,
  unreachable: null,
  past: 'time_passed',
  conflict: 'schedule_conflict',
} as const satisfies Record<SlotStatus, string | null>;

/** `start` can pass after the server has rated it, and `slot` is undefined until it has. */
export function getSlotStatus(start: number, slot: StartSlot | undefined, now: Date): SlotStatus {
  return start <= now.getTime() ? 'past' : (slot?.status ?? 'free');
}

export function findSlot(slots: StartSlot[], start: number | null): StartSlot | undefined {
  return slots.find((slot) => Date.parse(slot.start) === start);
}

/** Returns the timestamps in order. `extraStart` is included before the server has rated it. */
export function listStarts(slots: StartSlot[], extraStart: number | null): number[] {
  const starts = new Set(slots.map((slot) => Date.parse(slot.start)));
  if (extraStart !== null) starts.add(extraStart);
  return [...starts].sort((first, second) => first - second);
}

/** Returns the suggested starts in order, with `selectedStart` in place of the least suitable. */
export function listShortlistStarts(
  suggestions: StartSuggestion[],
  selectedStart: number | null,
): number[] {
  const starts = suggestions.map(({ start }) => Date.parse(start));
  const shortlist =
    selectedStart === null || starts.includes(selectedStart)
      ? starts
      : [...starts.slice(0, SHORTLIST_LENGTH - 1), selectedStart];
  return shortlist.sort((first, second) => first - second);
}
