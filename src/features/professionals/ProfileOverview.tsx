import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicProfile } from '@/api';
import {
  Avatar,
  Badge,
  Card,
  Grid,
  Icon,
  Rating,
  SERVICE_ICONS,
  Text,
  useHasLargeText,
  type IconName,
} from '@/components';
import { useFormatters } from '@/i18n';

function LocationRow({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} color="textSecondary" />
      <Text className="flex-1">{label}</Text>
    </View>
  );
}

function Statistic({ count, label }: { count: number; label: string }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View accessible className="flex-1 rounded-tile bg-surface-variant px-3 py-2">
      <Text variant="heading">{formatNumber(count)}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function ProfileOverview({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation(['professionals', 'common']);
  const hasLargeText = useHasLargeText();
  const { displayName, areaLocality, premisesLocality, completedCount, cancelledCount } = profile;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} image={profile.avatar} size={64} />
        <View className="flex-1 gap-1">
          <Text role="heading" variant="title">
            {displayName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {profile.isVerified && (
              <Badge tone="info" icon="check-decagram" label={t('common:verified')} />
            )}
            <Rating average={profile.ratingAvg} count={profile.ratingCount} isVerbose />
          </View>
        </View>
      </View>
      {profile.bio !== '' && <Text color="textSecondary">{profile.bio}</Text>}
      <Card>
        {profile.services.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {profile.services.map((service) => (
              <Badge
                key={service}
                icon={SERVICE_ICONS[service]}
                label={t(`common:services.${service}`)}
              />
            ))}
          </View>
        )}
        {areaLocality && (
          <LocationRow
            icon="map-marker-radius-outline"
            label={t('area', { locality: areaLocality })}
          />
        )}
        {premisesLocality && (
          <LocationRow
            icon="storefront-outline"
            label={t('premises', { locality: premisesLocality })}
          />
        )}
        <Grid columnCount={hasLargeText ? 1 : 2}>
          <Statistic count={completedCount} label={t('completed', { count: completedCount })} />
          <Statistic count={cancelledCount} label={t('cancelled', { count: cancelledCount })} />
        </Grid>
      </Card>
    </View>
  );
}
