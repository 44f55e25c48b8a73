import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOnlineGuard } from '@/api';

/** Returns a function that opens the request form, filled in from `duplicateOf` if given. */
export function useOpenRequestForm(): (duplicateOf?: string) => void {
  const { t } = useTranslation('requests');
  const guardOnline = useOnlineGuard();
  return (duplicateOf) =>
    guardOnline(t('offline.post'), () =>
      router.push({ pathname: '/new-request', params: duplicateOf ? { duplicateOf } : {} }),
    );
}
