import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOnlineGuard } from '@/api';

export function useOpenOfferForm(requestId: string): () => void {
  const { t } = useTranslation('offers');
  const runIfOnline = useOnlineGuard();
  return () => runIfOnline(t('offline'), () => router.push(`/nearby/${requestId}/offer`));
}
