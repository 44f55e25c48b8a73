import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail, FileLink, ProfessionalSummary } from '@/api';
import { Avatar, CardButton, Icon, PersonName, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';

import { usePartyRole } from './usePartyRole';

type IdentityProps = { name: string; avatar?: FileLink | null; children: ReactNode };

/** Large text omits the avatar, so that a long surname fits on one line. */
function Identity({ name, avatar, children }: IdentityProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {!hasLargeText && <Avatar name={name} image={avatar} size={48} />}
      <View className="flex-1">
        <PersonName name={name} variant="heading" color="onSecondary" />
        {children}
      </View>
    </View>
  );
}

function ProfessionalCaption({
  professional,
}: {
  professional: ProfessionalSummary;
}): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const { formatRating } = useFormatters();
  const { isActive, ratingAvg, ratingCount } = professional;
  if (!isActive || ratingAvg === null) {
    return <Text color="onSecondaryMuted">{t('parties.professional')}</Text>;
  }
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star" size={16} color="star" />
      <Text color="onSecondaryMuted" className="shrink">
        {formatRating(ratingAvg)} · {t('common:reviewCount', { count: ratingCount })}
      </Text>
    </View>
  );
}

/** The other party, for a hero card. An active professional's row opens their profile. */
export function OtherPartyRow({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation('appointments');
  const { client, professional } = appointment;
  if (usePartyRole() === 'professional') {
    return (
      <Identity name={client.displayName}>
        <Text color="onSecondaryMuted">{t('parties.client')}</Text>
      </Identity>
    );
  }
  const identity = (
    <Identity name={professional.displayName} avatar={professional.avatar}>
      <ProfessionalCaption professional={professional} />
    </Identity>
  );
  if (!professional.isActive) return identity;
  return (
    <CardButton
      className="min-h-11 flex-row items-center"
      onPress={() => router.push(`/professionals/${professional.id}`)}
    >
      {identity}
      <Icon name="chevron-right" color="onSecondary" />
    </CardButton>
  );
}
