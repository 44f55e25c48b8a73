/** Hooks that open the request forms, or show a toast while offline. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOnlineGuard, type ClientRequest, type ServiceType } from '@/api';
import { useOpenDirectRequestForm } from '@/features/favourites/useOpenDirectRequestForm';
import type { EditTarget } from '@/features/newRequest/EditRequestScreen';

type FormParams = { duplicateOf?: string; service?: ServiceType };

export function useOpenRequestForm(): (params?: FormParams) => void {
  const { t } = useTranslation('requests');
  const guardOnline = useOnlineGuard();
  return (params) =>
    guardOnline(t('offline.post'), () => router.push({ pathname: '/new-request', params }));
}

/** Opens a form that is filled in from `request`. A direct request stays direct. */
export function useOpenDuplicateForm({ id, invitedProfessionalId }: ClientRequest): () => void {
  const openRequestForm = useOpenRequestForm();
  const openDirectRequestForm = useOpenDirectRequestForm();
  return () =>
    invitedProfessionalId
      ? openDirectRequestForm(invitedProfessionalId)
      : openRequestForm({ duplicateOf: id });
}

export function useOpenRequestEditor(requestId: string): (target?: EditTarget) => void {
  const { t } = useTranslation('errors');
  const guardOnline = useOnlineGuard();
  return (target) =>
    guardOnline(t('codes.offline'), () =>
      router.push({ pathname: `/requests/${requestId}/edit`, params: target && { target } }),
    );
}
