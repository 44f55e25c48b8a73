import { useEffect, useState } from 'react';

/**
 * Returns true from the caller's mount until the next frame. `useDeferredValue` would delay what
 * follows for longer, because each response from the server restarts its render.
 */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isFirstFrame;
}
