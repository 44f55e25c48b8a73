import { useEffect, useState } from 'react';

/**
 * Passes a fatal error from outside rendering, as from a press handler or a timer, to the error
 * boundary. React Native's own handler would terminate a release build.
 */
export function useUncaughtErrors(): void {
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      isFatal ? setFailure({ error }) : defaultHandler(error, isFatal),
    );
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, []);

  if (failure) throw failure.error;
}
