import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/i18n';
import { useAppSelector, useIsOnline } from '@/store';
import { SCREEN_GUTTER } from '@/theme';
import { getToday, TIME_ZONES, toWallClock } from '@/utils/time';

import { Icon } from './Icon';
import { CompactText, Text } from './Text';
import { useColumn } from './useColumn';

/** `updatedAt` is the `fulfilledTimeStamp` of the screen's main query. */
export function OfflineBanner({ updatedAt }: { updatedAt?: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const country = useAppSelector((state) => state.session.account?.country);
  const { inset } = useColumn();
  if (useIsOnline() || !country) return null;

  const timeZone = TIME_ZONES[country];
  const updated = updatedAt ? toWallClock(new Date(updatedAt), timeZone) : undefined;
  return (
    <View
      role="status"
      className="flex-row items-center gap-2 bg-warning-container py-2.5"
      style={{ paddingHorizontal: inset + SCREEN_GUTTER }}
    >
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <CompactText>
          <Text variant="label" color="warning">
            {t('offline.banner')}
          </Text>
          {updated && (
            <Text color="warning">
              {updated.date === getToday(timeZone)
                ? t('offline.updatedAt', { time: updated.time })
                : t('offline.updatedOn', { date: formatDate(updated.date) })}
            </Text>
          )}
        </CompactText>
      </View>
    </View>
  );
}
