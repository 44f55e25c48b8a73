import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { AppointmentDetail, FileLink } from '@/api';
import { Avatar, CardButton, Icon, Rating, Text, type IconName } from '@/components';
import { formatPhone } from '@/utils/phone';

import { getEmailUrl, useOpenUrl } from './externalLinks';
import { usePartyRole } from './usePartyRole';

type IdentityProps = { label: string; name: string; image?: FileLink | null; children?: ReactNode };

function Identity({ label, name, image, children }: IdentityProps): ReactElement {
  return (
    <View className="shrink grow flex-row items-center gap-2.5 py-1">
      <Avatar name={name} image={image} />
      <View className="flex-1">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="subheading">{name}</Text>
        {children}
      </View>
    </View>
  );
}

type ContactRowProps = { icon: IconName; value: string; url: string; accessibilityLabel: string };

function ContactRow({ icon, value, url, accessibilityLabel }: ContactRowProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Pressable
      role="link"
      aria-label={accessibilityLabel}
      onPress={() => openUrl(url)}
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
    >
      <Icon name={icon} />
      <Text className="min-w-0 flex-1">{value}</Text>
      <Icon name="chevron-right" color="textSecondary" />
    </Pressable>
  );
}

function ProfessionalIdentity({
  professional,
}: Pick<AppointmentDetail, 'professional'>): ReactElement {
  const { t } = useTranslation('appointments');
  const { id, displayName, avatar, isActive, ratingAvg, ratingCount } = professional;
  const identity = (
    <Identity label={t('parties.professional')} name={displayName} image={avatar}>
      {isActive && <Rating average={ratingAvg} count={ratingCount} />}
    </Identity>
  );
  if (!isActive) return identity;
  return (
    <CardButton
      className="flex-row items-center"
      onPress={() => router.push(`/professionals/${id}`)}
    >
      {identity}
      <Icon name="chevron-right" color="textSecondary" />
    </CardButton>
  );
}

/** The other party, with the contact details that the server shares. */
export function PartyTile({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation('appointments');
  const isClient = usePartyRole() === 'client';
  const { client, professional, professionalPhone } = appointment;
  const { email } = client;
  const phone = isClient ? professionalPhone : client.phone;
  return (
    <View className="rounded-tile bg-surface-variant px-2.5 py-1.5">
      {isClient ? (
        <ProfessionalIdentity professional={professional} />
      ) : (
        <Identity label={t('parties.client')} name={client.displayName} />
      )}
      {phone && (
        <ContactRow
          icon="phone-outline"
          value={formatPhone(phone)}
          url={`tel:${phone}`}
          accessibilityLabel={t('call', { phone })}
        />
      )}
      {email && (
        <ContactRow
          icon="email-outline"
          value={email}
          url={getEmailUrl(email)}
          accessibilityLabel={t('email', { email })}
        />
      )}
      {!isClient && !email && (
        <Text variant="caption" color="textSecondary" className="py-1">
          {t('contactsWithdrawn')}
        </Text>
      )}
    </View>
  );
}
