import { useEffect, useState } from 'react';

/** Longer than the interval of a double tap, and shorter than reading a confirmation takes. */
export const PRESS_GUARD_MS = 500;

/**
 * Returns true for `durationMs` after mounting and after each change of `actionKey`. A press in
 * that interval was aimed at the previous content of the screen. A null `actionKey` has no guard.
 */
export function usePressGuard(actionKey: string | null, durationMs = PRESS_GUARD_MS): boolean {
  const [enabledActionKey, setEnabledActionKey] = useState<string | null>(null);
  useEffect(() => {
    if (actionKey === null) return;
    const timeoutId = setTimeout(() => setEnabledActionKey(actionKey), durationMs);
    return () => clearTimeout(timeoutId);
  }, [actionKey, durationMs]);
  return actionKey !== null && actionKey !== enabledActionKey;
}
