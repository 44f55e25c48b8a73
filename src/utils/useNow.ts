import { useEffect, useState } from 'react';

import { getNow, subscribeToClockCorrections } from './clock';
import { MS_PER_MINUTE } from './time';

/** Returns the server's time, and re-renders the caller at each full minute and clock correction. */
export function useNow(): Date {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const delayMs = MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE);
    const timer = setTimeout(() => setNow(getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [now]);
  useEffect(() => subscribeToClockCorrections(() => setNow(getNow())), []);
  return now;
}
