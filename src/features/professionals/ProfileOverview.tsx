import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicProfile } from '@/api';
import { Avatar, Badge, SERVICE_ICONS, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { ProfileRecord } from './ProfileRecord';

function useWorkplaceLabel({ salonName, premisesLocality, areaLocality }: PublicProfile): string {
  const { t } = useTranslation('professionals');
  if (salonName) return [salonName, premisesLocality ?? areaLocality].filter(Boolean).join(' · ');
  if (premisesLocality) return t('premises', { locality: premisesLocality });
  return areaLocality ? t('area', { locality: areaLocality }) : '';
}

export function ProfileOverview({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation();
  const { formatLanguages } = useFormatters();
  const workplaceLabel = useWorkplaceLabel(profile);
  return (
    <View className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {profile.displayName}
          </Text>
          {workplaceLabel !== '' && <Text color="textSecondary">{workplaceLabel}</Text>}
        </View>
        <Avatar name={profile.displayName} image={profile.avatar} size={52} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {profile.isVerified && <Badge tone="info" icon="check-decagram" label={t('verified')} />}
        {profile.ratingAvg === null && <Badge label={t('newProfessional')} />}
        {profile.spokenLanguages.length > 0 && (
          <Badge icon="translate" label={formatLanguages(profile.spokenLanguages)} />
        )}
      </View>
      <ProfileRecord profile={profile} />
      {profile.bio !== '' && <Text variant="bodyLarge">{profile.bio}</Text>}
      <View className="flex-row flex-wrap gap-1.5">
        {profile.services.map((service) => (
          <Badge key={service} icon={SERVICE_ICONS[service]} label={t(`services.${service}`)} />
        ))}
      </View>
    </View>
  );
}
