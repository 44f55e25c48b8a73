/** The server's time. The server decides what has started or ended, and a phone's clock may be off. */

// The `Date` header has whole seconds and arrives after a delay, so smaller changes are noise.
const MIN_CORRECTION_MS = 5_000;

let serverOffsetMs = 0;
const correctionListeners = new Set<() => void>();

/** Returns the server's time, or the phone's until the first response. */
export function getNow(): Date {
  return new Date(Date.now() + serverOffsetMs);
}

/**
 * `dateHeader` is that of a response that has just arrived. It is never later than the server's
 * time, so a deadline that `getNow` has passed has passed on the server too.
 */
export function synchronizeClock(dateHeader: string | null | undefined): void {
  const offsetMs = Date.parse(dateHeader ?? '') - Date.now();
  if (Number.isNaN(offsetMs)) return;
  const isCorrection = Math.abs(offsetMs - serverOffsetMs) >= MIN_CORRECTION_MS;
  serverOffsetMs = offsetMs;
  if (isCorrection) correctionListeners.forEach((listener) => listener());
}

/** Calls `listener` when the result of `getNow` jumps. Returns the unsubscribe function. */
export function subscribeToClockCorrections(listener: () => void): () => void {
  correctionListeners.add(listener);
  return () => void correctionListeners.delete(listener);
}
