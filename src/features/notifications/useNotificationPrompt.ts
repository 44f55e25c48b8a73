import { useCallback } from 'react';

import { useAppDispatch } from '@/store';

import { requestPushPermission } from './pushRegistration';

/** Call the result after an action that the person expects an answer to. It outlives the screen. */
export function useNotificationPrompt(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(requestPushPermission()), [dispatch]);
}
