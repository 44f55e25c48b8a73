import { router } from 'expo-router';
import { useLinkingURL } from 'expo-linking';
import { useEffect, useRef } from 'react';

const DETAIL_PATH_PATTERN = /\/(requests|nearby|appointments|professionals)\/[0-9a-f-]{36}\b/;

/** The route guards drop a link that opens the signed-out app. This follows it after sign-in. */
export function useLinkAfterSignIn(isSignedIn: boolean): void {
  const url = useLinkingURL();
  const handledUrl = useRef<string | null>(null);
  const pendingPath = useRef<string | undefined>(undefined);

  useEffect(() => {
    if (url !== handledUrl.current && !isSignedIn) {
      pendingPath.current = url?.match(DETAIL_PATH_PATTERN)?.[0];
    }
    handledUrl.current = url;
    if (isSignedIn && pendingPath.current) {
      router.push(pendingPath.current);
      pendingPath.current = undefined;
    }
  }, [isSignedIn, url]);
}
