import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOnlineGuard } from '@/api';

export function useOpenOfferForm(requestId: string): () => void {
  const { t } = useTranslation('offers');
  const guardOnline = useOnlineGuard();
  return () => guardOnline(t('offline'), () => router.push(`/nearby/${requestId}/offer`));
}
