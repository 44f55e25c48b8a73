import type { SlotStatus, StartSlot } from '@/api';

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
