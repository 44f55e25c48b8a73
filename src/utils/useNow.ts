import { useEffect, useState } from 'react';

import { MS_PER_MINUTE } from './time';

/** Returns the current time, and re-renders the caller every minute. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MS_PER_MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}
