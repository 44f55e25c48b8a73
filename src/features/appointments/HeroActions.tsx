import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail } from '@/api';
import { Button } from '@/components';
import { openConversation } from '@/utils/navigation';

import { useOpenUrl } from './externalLinks';
import { useOpenRescheduleSheet } from './reschedule/useOpenRescheduleSheet';
import { usePartyRole } from './usePartyRole';

const BUTTON_CLASSES = 'grow pl-1.5 pr-1.5';

type HeroActionsProps = {
  appointment: AppointmentDetail;
  /** False while another button on the screen is the likeliest next step. */
  isMessagePrimary: boolean;
};

/** Message, Call and Move, each where it applies. */
export function HeroActions({
  appointment,
  isMessagePrimary,
}: HeroActionsProps): ReactElement | null {
  const { t } = useTranslation(['appointments', 'messages', 'reschedules']);
  const openUrl = useOpenUrl();
  const openRescheduleSheet = useOpenRescheduleSheet();
  const isClient = usePartyRole() === 'client';
  const { requestId, professionalId, client, professional } = appointment;
  const phone = isClient ? appointment.professionalPhone : client.phone;
  if (!(isClient ? professional : client).isActive) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        size="small"
        variant={isMessagePrimary ? 'primary' : 'onHero'}
        icon="message-text-outline"
        label={t('messages:actions.message')}
        className={BUTTON_CLASSES}
        onPress={() => openConversation({ requestId, professionalId })}
      />
      {phone && (
        <Button
          size="small"
          variant="onHero"
          icon="phone-outline"
          label={t('callAction')}
          className={BUTTON_CLASSES}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
      {appointment.actions.includes('reschedule') && !appointment.rescheduleProposal && (
        <Button
          size="small"
          variant="onHero"
          icon="calendar-clock-outline"
          label={t('reschedules:action')}
          className={BUTTON_CLASSES}
          onPress={() => openRescheduleSheet(appointment)}
        />
      )}
    </View>
  );
}
