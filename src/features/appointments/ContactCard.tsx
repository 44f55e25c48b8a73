import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { AppointmentClient } from '@/api';
import { Card, Divider, Icon, Text, type IconName } from '@/components';
import { formatPhone } from '@/utils/phone';

import { getEmailUrl, useOpenUrl } from './externalLinks';

type ContactRowProps = { icon: IconName; value: string; url: string; accessibilityLabel: string };

function ContactRow({ icon, value, url, accessibilityLabel }: ContactRowProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Pressable
      role="link"
      aria-label={accessibilityLabel}
      onPress={() => openUrl(url)}
      className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <Icon name={icon} />
      <Text className="min-w-0 flex-1">{value}</Text>
      <Icon name="chevron-right" color="textSecondary" />
    </Pressable>
  );
}

/** The client's phone number and email address, for as long as the server shares them. */
export function ContactCard({
  client: { phone, email },
}: {
  client: AppointmentClient;
}): ReactElement {
  const { t } = useTranslation('appointments');
  if (!phone || !email) {
    return (
      <Text variant="caption" color="textSecondary" className="px-3">
        {t('contactsWithdrawn')}
      </Text>
    );
  }
  return (
    <Card className="px-4">
      <ContactRow
        icon="phone-outline"
        value={formatPhone(phone)}
        url={`tel:${phone}`}
        accessibilityLabel={t('call', { phone })}
      />
      <Divider />
      <ContactRow
        icon="email-outline"
        value={email}
        url={getEmailUrl(email)}
        accessibilityLabel={t('email', { email })}
      />
    </Card>
  );
}
