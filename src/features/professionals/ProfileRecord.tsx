import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicProfile } from '@/api';
import { Divider, FigureRow, Text, type Figure } from '@/components';
import { useFormatters } from '@/i18n';

// Among fewer appointments, one cancellation would be a misleading share.
const MIN_APPOINTMENT_COUNT = 5;
const MAX_FIGURE_COUNT = 3;

/** The rating and the track record. Renders nothing for a professional without either. */
export function ProfileRecord({ profile }: { profile: PublicProfile }): ReactElement | null {
  const { t } = useTranslation(['professionals', 'common']);
  const { formatNumber, formatRating } = useFormatters();
  const { ratingAvg, priceRecord, returningClientCount, completedCount, cancelledCount } = profile;

  const candidates: (Figure | false)[] = [
    ratingAvg !== null && {
      icon: 'star',
      value: formatRating(ratingAvg),
      label: t('common:reviewCount', { count: profile.ratingCount }),
    },
    priceRecord !== null && {
      value: t('share', { part: priceRecord.keptCount, total: priceRecord.answerCount }),
      label: t('paidAsOffered'),
    },
    returningClientCount > 0 && {
      value: formatNumber(returningClientCount),
      label: t('bookedAgain', { count: returningClientCount }),
    },
    completedCount > 0 && {
      value: formatNumber(completedCount),
      label: t('completed', { count: completedCount }),
    },
  ];
  const figures = candidates.filter((figure) => figure !== false).slice(0, MAX_FIGURE_COUNT);
  const appointmentCount = completedCount + cancelledCount;
  const hasCancellationRecord = appointmentCount >= MIN_APPOINTMENT_COUNT;
  if (figures.length === 0 && !hasCancellationRecord) return null;

  return (
    <View className="gap-3">
      <Divider />
      {figures.length > 0 && <FigureRow figures={figures} />}
      {hasCancellationRecord && (
        <Text variant="caption" color="textSecondary" className="text-center">
          {t(cancelledCount === 0 ? 'noCancellations' : 'cancellations', {
            count: cancelledCount,
            total: appointmentCount,
          })}
        </Text>
      )}
      <Divider />
    </View>
  );
}
