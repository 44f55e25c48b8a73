import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import { Card, Text } from '@/components';

import { usePartyRole } from '../usePartyRole';

import { DisputeSection } from './DisputeSection';
import { isPostStartReason } from './reasonCodes';

function Statement({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation(['appointments', 'disputes']);
  const role = usePartyRole();
  const { cancellationReasonCode: reasonCode, cancellationReason: reason } = appointment;
  const author = appointment.cancelledBy === 'client' ? 'client' : 'professional';
  const isOwn = author === role;

  function getReasonText(): string | null {
    if (!reasonCode) return reason ? null : t('noReason');
    if (!isPostStartReason(reasonCode)) return t(`reasons.${reasonCode}`);
    return t(`disputes:${isOwn ? 'ownStatements' : 'receivedStatements'}.${author}.${reasonCode}`);
  }

  const reasonText = getReasonText();
  return (
    <View className="gap-0.5">
      <Text role="heading" variant="heading">
        {t(`cancelledBy.${isOwn ? 'self' : author}`)}
      </Text>
      {reasonText && <Text color="textSecondary">{reasonText}</Text>}
      {reason && (
        <Text variant="bodyLarge" className="mt-1">
          {t('quote', { text: reason })}
        </Text>
      )}
    </View>
  );
}

/** Who cancelled and why, and any dispute. A dispute can outlast the cancellation that it reverted. */
export function CancellationCard({
  appointment,
}: {
  appointment: AppointmentDetail;
}): ReactElement {
  return (
    <Card className="gap-3 px-4 py-3">
      {appointment.status === 'cancelled' && <Statement appointment={appointment} />}
      <DisputeSection appointment={appointment} />
    </Card>
  );
}
