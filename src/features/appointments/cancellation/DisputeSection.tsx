import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnlineGuard, type AppointmentDetail, type AppointmentDispute } from '@/api';
import { Button, Divider, Icon, Text, useOpenSheet } from '@/components';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { usePartyRole } from '../usePartyRole';

import { DisputeSheet } from './DisputeSheet';

function DisputeStatus({ dispute }: { dispute: AppointmentDispute }): ReactElement {
  const { t } = useTranslation(['disputes', 'appointments']);
  const role = usePartyRole();
  const { outcome, openedBy, text } = dispute;
  return (
    <View className="flex-row gap-3">
      <Icon name="scale-balance" color={outcome ? 'text' : 'warning'} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="label">
          {outcome ? t('status.decided') : t(openedBy === role ? 'status.own' : 'status.received')}
        </Text>
        <Text color="textSecondary">
          {outcome ? t(`outcomes.${role}.${outcome}`) : t('status.pending')}
        </Text>
        {text && !outcome && <Text className="mt-1">{t('appointments:quote', { text })}</Text>}
      </View>
    </View>
  );
}

/** The dispute's status, or the way to open one while its deadline has not passed. */
export function DisputeSection({
  appointment,
}: {
  appointment: AppointmentDetail;
}): ReactElement | null {
  const { t } = useTranslation(['disputes', 'errors']);
  const { formatInstant } = useFormatters();
  const guardOnline = useOnlineGuard();
  const openSheet = useOpenSheet();
  const now = useNow();
  const { id, dispute, disputeDeadline, country, actions, status } = appointment;

  function openDisputeSheet(): void {
    openSheet((onClose) => <DisputeSheet appointmentId={id} onClose={onClose} />);
  }

  if (dispute) {
    return (
      <>
        {status === 'cancelled' && <Divider />}
        <DisputeStatus dispute={dispute} />
      </>
    );
  }
  if (!actions.includes('dispute') || !disputeDeadline || now > new Date(disputeDeadline))
    return null;
  return (
    <>
      <Divider />
      <Text color="textSecondary">
        {t('prompt', { deadline: formatInstant(disputeDeadline, country) })}
      </Text>
      <Button
        variant="tonal"
        size="small"
        icon="scale-balance"
        label={t('action')}
        onPress={() => guardOnline(t('errors:codes.offline'), openDisputeSheet)}
      />
    </>
  );
}
