import { useEffect, useState } from 'react';

/** Returns the seconds left, and a function that restarts the countdown. */
export function useCountdown(initialSeconds: number): [number, (seconds: number) => void] {
  const [now, setNow] = useState(Date.now);
  // Timers are paused in the background, so the remaining time is derived from a deadline.
  const [deadline, setDeadline] = useState(now + initialSeconds * 1000);
  const remainingSeconds = Math.max(0, Math.ceil((deadline - now) / 1000));

  useEffect(() => {
    if (now >= deadline) return;
    const timer = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timer);
  }, [deadline, now]);

  function restartCountdown(seconds: number): void {
    const startTime = Date.now();
    setNow(startTime);
    setDeadline(startTime + seconds * 1000);
  }

  return [remainingSeconds, restartCountdown];
}
