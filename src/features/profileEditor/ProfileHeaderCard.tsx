import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnProfile } from '@/api';
import { Avatar, Badge, Button, HeroCard, Icon, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';

const BADGE_STYLES = {
  unsubmitted: { tone: 'neutral', icon: 'shield-outline' },
  pending: { tone: 'warning', icon: 'timer-sand' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
  verified: { tone: 'info', icon: 'check-decagram' },
} as const;

export function ProfileHeaderCard({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  const { formatRating } = useFormatters();
  const hasLargeText = useHasLargeText();
  return (
    <HeroCard>
      <View className={hasLargeText ? 'gap-3' : 'flex-row items-center gap-3'}>
        <Avatar name={profile.displayName} image={profile.avatar} size={56} />
        <View className="shrink gap-1">
          <Text variant="title" color="onSecondary">
            {profile.displayName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <Badge
              label={t(`badges.${profile.verification}`)}
              {...BADGE_STYLES[profile.verification]}
            />
            {profile.ratingAvg !== null && (
              <View accessible className="shrink flex-row items-center gap-1">
                <Icon isInline name="star" size={16} color="star" />
                <Text color="onSecondaryMuted" className="shrink">
                  {formatRating(profile.ratingAvg)} ·{' '}
                  {t('common:reviewCount', { count: profile.ratingCount })}
                </Text>
              </View>
            )}
          </View>
        </View>
      </View>
      {profile.isVerified && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="onHero"
            size="small"
            icon="eye-outline"
            label={t('viewAsClient')}
            onPress={() => router.push(`/professionals/${profile.id}`)}
            className="grow"
          />
          <Button
            variant="onHero"
            size="small"
            icon="star-outline"
            label={t('myReviews')}
            onPress={() => router.push(`/professionals/${profile.id}/reviews`)}
            className="grow"
          />
        </View>
      )}
    </HeroCard>
  );
}
