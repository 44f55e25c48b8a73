import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOnlineGuard } from '@/api';

export function useOpenDirectRequestForm(): (professionalId: string) => void {
  const { t } = useTranslation('requests');
  const guardOnline = useOnlineGuard();
  return (professionalId) =>
    guardOnline(t('offline.post'), () => router.push(`/stylists/${professionalId}/book`));
}
