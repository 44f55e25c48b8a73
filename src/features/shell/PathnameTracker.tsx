import { usePathname } from 'expo-router';
import { useLayoutEffect } from 'react';

import { useAppDispatch } from '@/store';
import { pathnameChanged } from '@/store/route';

/** Copies the router's pathname to the store. */
export function PathnameTracker(): null {
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  useLayoutEffect(() => {
    dispatch(pathnameChanged(pathname));
  }, [dispatch, pathname]);
  return null;
}
