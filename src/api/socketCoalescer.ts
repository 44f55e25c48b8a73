import type { Tag } from './baseApi';

export const DEBOUNCE_DELAY_MS = 500;
export const MAX_DELAY_MS = 5000;

type Burst = { timer: ReturnType<typeof setTimeout>; flushDeadline: number };

type TagCoalescer = { add: (tags: Tag[]) => void; cancel: () => void };

/**
 * Debounces each tag on both edges: `flush` gets it at once, and again when its burst ends. A burst
 * that does not end is flushed every `MAX_DELAY_MS`.
 */
export function createTagCoalescer(flush: (tags: Tag[]) => void): TagCoalescer {
  const bursts = new Map<Tag, Burst>();

  function startBurst(tag: Tag): void {
    const timer = setTimeout(() => bursts.delete(tag), DEBOUNCE_DELAY_MS);
    bursts.set(tag, { timer, flushDeadline: Date.now() + MAX_DELAY_MS });
  }

  function extendBurst(tag: Tag, burst: Burst): void {
    const delayMs = Math.min(DEBOUNCE_DELAY_MS, burst.flushDeadline - Date.now());
    clearTimeout(burst.timer);
    burst.timer = setTimeout(() => {
      startBurst(tag);
      flush([tag]);
    }, delayMs);
  }

  function add(tags: Tag[]): void {
    const leadingTags = tags.filter((tag) => !bursts.has(tag));
    for (const tag of tags) {
      const burst = bursts.get(tag);
      if (burst) extendBurst(tag, burst);
      else startBurst(tag);
    }
    if (leadingTags.length > 0) flush(leadingTags);
  }

  return { add, cancel: () => bursts.forEach(({ timer }) => clearTimeout(timer)) };
}
