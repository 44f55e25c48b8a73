import { useCallback, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Account } from '@/api/generated';

import type { AppDispatch, AppStore, RootState } from './store';
import { toastShown, type Toast } from './toast';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** For screens behind sign-in. Keeps the last account while the screen unmounts at sign-out. */
export function useAccount(): Account {
  const account = useAppSelector((state) => state.session.account);
  const [accountAtMount] = useState(account);
  const result = account ?? accountAtMount;
  if (!result) throw new Error('useAccount requires a signed-in session');
  return result;
}

export function useIsInForeground(): boolean {
  return useAppSelector((state) => state.api.config.focused);
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.api.config.online);
}

/** Options for a query of the first screen, which leave a cached one to the socket's refetch. */
export function useStartupQueryOptions(): { refetchOnMountOrArgChange: boolean } {
  const hasSocketSettled = useAppSelector((state) => state.session.hasSocketSettled === true);
  return { refetchOnMountOrArgChange: hasSocketSettled };
}

export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (message, tone = 'success') => {
      dispatch(toastShown({ message, tone }));
    },
    [dispatch],
  );
}
