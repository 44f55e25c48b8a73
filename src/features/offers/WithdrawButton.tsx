import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useAction } from '@/api';
import { Button, ConfirmDialog } from '@/components';
import { useToast } from '@/store';

export function WithdrawButton({ offerId }: { offerId: string }): ReactElement {
  const { t } = useTranslation('offers');
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawOffer] = api.useWithdrawOfferMutation();
  const [confirmWithdrawal, isWithdrawing] = useAction(async () => {
    await withdrawOffer({ offerId }).unwrap();
    setIsConfirming(false);
    showToast(t('withdraw.done'));
  });
  return (
    <>
      <Button
        variant="danger"
        label={t('withdraw.action')}
        onPress={() => setIsConfirming(true)}
        className="shrink"
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('withdraw.title')}
          message={t('withdraw.message')}
          confirmLabel={t('withdraw.confirm')}
          dismissLabel={t('withdraw.keep')}
          isLoading={isWithdrawing}
          onConfirm={confirmWithdrawal}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
