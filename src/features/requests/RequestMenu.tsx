import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useOnlineGuard, useWrite, type ClientRequest } from '@/api';
import { ConfirmDialog, OverflowMenu } from '@/components';

import { useOpenDuplicateForm, useOpenRequestEditor } from './formNavigation';
import { findEditAction } from './requestStatus';

export function RequestMenu({ request }: { request: ClientRequest }): ReactElement {
  const { t } = useTranslation(['requests', 'common', 'rebooking']);
  const guardOnline = useOnlineGuard();
  const openDuplicateForm = useOpenDuplicateForm(request);
  const openEditor = useOpenRequestEditor(request.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelRequest] = api.useCancelRequestMutation();
  const cancellation = useWrite({
    id: `request:${request.id}`,
    label: t('cancel.action'),
    send: (_input: void, idempotencyKey) =>
      cancelRequest({ requestId: request.id, 'Idempotency-Key': idempotencyKey }).unwrap(),
    onSuccess: () => setIsConfirming(false),
  });
  const editAction = findEditAction(request);
  const canCancel = request.actions.includes('cancel');

  return (
    <>
      <OverflowMenu
        items={[
          editAction && {
            icon: 'pencil-outline',
            label: t(`rebooking:${editAction}.action`),
            onPress: openEditor,
          },
          request.actions.includes('duplicate') && {
            icon: 'refresh',
            label: t('common:postAgain'),
            onPress: openDuplicateForm,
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
          isLoading={cancellation.isRunning}
          onConfirm={cancellation.run}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
