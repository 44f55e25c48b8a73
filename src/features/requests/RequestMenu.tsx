import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useAction, useOnlineGuard, type ClientRequest } from '@/api';
import { ConfirmDialog, OverflowMenu } from '@/components';
import { useToast } from '@/store';

import { useOpenRequestForm } from './useOpenRequestForm';

export function RequestMenu({ request }: { request: ClientRequest }): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const showToast = useToast();
  const guardOnline = useOnlineGuard();
  const openRequestForm = useOpenRequestForm();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelRequest] = api.useCancelRequestMutation();
  const [confirmCancellation, isCancelling] = useAction(async () => {
    await cancelRequest({ requestId: request.id }).unwrap();
    setIsConfirming(false);
    showToast(t('cancel.done'));
  });
  const canCancel = request.actions.includes('cancel');

  return (
    <>
      <OverflowMenu
        items={[
          request.actions.includes('duplicate') && {
            icon: 'refresh',
            label: t('common:postAgain'),
            onPress: () => openRequestForm(request.id),
          },
          canCancel && {
            icon: 'close-circle-outline',
            label: t('cancel.action'),
            isDestructive: true,
            onPress: () => guardOnline(t('offline.cancel'), () => setIsConfirming(true)),
          },
        ]}
      />
      {isConfirming && canCancel && (
        <ConfirmDialog
          isDestructive
          title={t('cancel.title')}
          message={t(request.offerCount > 0 ? 'cancel.messageWithOffers' : 'cancel.message')}
          confirmLabel={t('cancel.action')}
          dismissLabel={t('cancel.keep')}
          isLoading={isCancelling}
          onConfirm={confirmCancellation}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
