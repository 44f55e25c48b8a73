import { useEffect, useState } from 'react';

/**
 * Returns true from the caller's mount until its first frame is drawn. `useDeferredValue` would
 * delay what follows for longer, because each response from the server restarts its render.
 */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A frame's callbacks run before it is drawn, so an update made in one can still delay it.
    const frameId = requestAnimationFrame(() => {
      timer = setTimeout(() => setIsFirstFrame(false), 0);
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
    };
  }, []);
  return isFirstFrame;
}
