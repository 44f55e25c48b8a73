import { useCallback } from 'react';

import { useAppDispatch } from '@/store';

import { requestPushPermission } from './pushRegistration';

/** Returns a function that requests the push permission, and that also works after an unmount. */
export function useNotificationPrompt(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(requestPushPermission()), [dispatch]);
}
