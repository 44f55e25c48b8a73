import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import { Icon, Text, TONE_STYLES } from '@/components';
import { useFormatters } from '@/i18n';

import { formatCountdown, PHASE_STYLES, type Phase } from './phases';
import { usePartyRole } from './usePartyRole';

type StatusBannerProps = { appointment: AppointmentDetail; phase: Phase; now: Date };

function CancellationDetails({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation('appointments');
  const { cancellationReasonCode: reasonCode, cancellationReason: reason } = appointment;
  return (
    <View className="gap-0.5 pl-7">
      {reasonCode && <Text color="error">{t(`reasons.${reasonCode}`)}</Text>}
      {reason && <Text color="error">“{reason}”</Text>}
      {!reasonCode && !reason && <Text color="error">{t('noReason')}</Text>}
    </View>
  );
}

export function StatusBanner({ appointment, phase, now }: StatusBannerProps): ReactElement {
  const { t } = useTranslation('appointments');
  const formatters = useFormatters();
  const role = usePartyRole();
  const { tone, icon } = PHASE_STYLES[phase];
  const { background, color } = TONE_STYLES[tone];

  function getTitle(): string {
    const { cancelledBy } = appointment;
    if (cancelledBy === null || cancelledBy === 'moderator') return t(`phases.${phase}`);
    return t(`cancelledBy.${cancelledBy === role ? 'self' : cancelledBy}`);
  }

  return (
    <View className={`gap-0.5 rounded-tile px-2.5 py-2 ${background}`}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} color={color} />
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label" color={color} className="shrink">
            {getTitle()}
          </Text>
          {phase === 'scheduled' && (
            <Text color={color}>{formatCountdown(appointment, now, formatters)}</Text>
          )}
        </View>
      </View>
      {phase === 'cancelled' && <CancellationDetails appointment={appointment} />}
    </View>
  );
}
