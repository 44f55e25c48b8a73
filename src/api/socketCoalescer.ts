import type { Tag } from './baseApi';

const DEBOUNCE_DELAY_MS = 500;
export const MAX_DELAY_MS = 5000;

type Burst = { timer: ReturnType<typeof setTimeout>; flushDeadline: number };

type TagCoalescer = { addTags: (tags: Tag[]) => void; cancelTimers: () => void };

/**
 * Debounces each tag on both edges: `onFlush` gets it at once, and again when its burst ends. A burst
 * that does not end is flushed every `MAX_DELAY_MS`.
 */
export function createTagCoalescer(onFlush: (tags: Tag[]) => void): TagCoalescer {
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
      onFlush([tag]);
    }, delayMs);
  }

  function addTags(tags: Tag[]): void {
    const leadingTags = tags.filter((tag) => !bursts.has(tag));
    for (const tag of tags) {
      const burst = bursts.get(tag);
      if (burst) extendBurst(tag, burst);
      else startBurst(tag);
    }
    if (leadingTags.length > 0) onFlush(leadingTags);
  }

  return { addTags, cancelTimers: () => bursts.forEach(({ timer }) => clearTimeout(timer)) };
}
