import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OverlappingOffer } from '@/api';
import { ConfirmDialog, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { OverlapRow } from './OverlapRow';

type WithdrawalDialogProps = {
  offers: OverlappingOffer[];
  isLoading: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
};

/** Names the pending offers that saving a busy period withdraws. */
export function WithdrawalDialog({ offers, ...props }: WithdrawalDialogProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatPrice } = useFormatters();
  const count = offers.length;
  return (
    <ConfirmDialog
      {...props}
      title={t('withdrawal.title', { count })}
      message={t('withdrawal.message', { count })}
      confirmLabel={t('withdrawal.confirm')}
      dismissLabel={t('common:unsavedChanges.keepEditing')}
    >
      {offers.map(({ id, serviceType, locality, start, priceCents }) => (
        <OverlapRow
          key={id}
          title={`${t(`common:services.${serviceType}`)} · ${locality}`}
          start={start}
        >
          <Text variant="label">{formatPrice(priceCents)}</Text>
        </OverlapRow>
      ))}
    </ConfirmDialog>
  );
}
