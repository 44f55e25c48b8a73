import { useLinkingURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { Role } from '@/api';
import { HOME_PATHS } from '@/utils/navigation';

const DETAIL_PATH_PATTERN = /\/(requests|nearby|appointments|professionals)\/[0-9a-f-]{36}\b/;

/** Navigates after sign-in to the deep link that the route guards discarded while signed out. */
export function LinkAfterSignIn({ role }: { role: Role | undefined }): null {
  const url = useLinkingURL();
  const pathname = usePathname();
  const handledUrl = useRef<string | null>(null);
  const pendingPath = useRef<string | undefined>(undefined);

  useEffect(() => {
    if (url !== handledUrl.current && !role) {
      pendingPath.current = url?.match(DETAIL_PATH_PATTERN)?.[0] ?? pendingPath.current;
    }
    handledUrl.current = url;
    // Waits for the home route, so that it is below the linked screen in the stack.
    if (role && pathname === HOME_PATHS[role] && pendingPath.current) {
      router.push(pendingPath.current);
      pendingPath.current = undefined;
    }
  }, [pathname, role, url]);

  return null;
}
