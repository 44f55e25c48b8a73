import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import { Icon, Text } from '@/components';
import { useFormatters } from '@/i18n';

type StartChangeProps = { appointment: AppointmentDetail; newStart: string };

/** The appointment's start, struck through, and the start that would replace it. */
export function StartChange({
  appointment: { start, country },
  newStart,
}: StartChangeProps): ReactElement {
  const { t } = useTranslation('reschedules');
  const { formatInstant } = useFormatters();
  const from = formatInstant(start, country);
  const to = formatInstant(newStart, country);
  return (
    <View
      accessible
      role="group"
      aria-label={t('change', { from, to })}
      className="flex-row flex-wrap items-center gap-x-2.5 py-1"
    >
      <Text color="textSecondary" className="line-through">
        {from}
      </Text>
      <Icon name="arrow-right" />
      <Text variant="subheading">{to}</Text>
    </View>
  );
}
