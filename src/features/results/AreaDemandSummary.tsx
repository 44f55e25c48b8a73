import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, LIMITS } from '@/api';
import { Icon, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';
import { useDebouncedValue } from '@/utils/useDebouncedValue';

const QUERY_DEBOUNCE_MS = 400;

type AreaDemandSummaryProps = { lat: number; lng: number; radiusKm: number };

/** Roughly how many requests an area had, and that Koupé is free. A failed count is omitted. */
export function AreaDemandSummary({ lat, lng, radiusKm }: AreaDemandSummaryProps): ReactElement {
  const { t } = useTranslation('results');
  const { formatNumber } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { data, isError } = api.useEstimateAreaDemandQuery({
    lat: useDebouncedValue(lat, QUERY_DEBOUNCE_MS),
    lng: useDebouncedValue(lng, QUERY_DEBOUNCE_MS),
    radiusKm: useDebouncedValue(radiusKm, QUERY_DEBOUNCE_MS),
  });
  return (
    <View className="flex-row items-start gap-3">
      {!hasLargeText && (
        <View className="w-11 items-center">
          <Icon name="chart-bar" size={24} color="textSecondary" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        {data && !isError && (
          <Text variant="label">
            {data.requestCount > 0
              ? t('demand.count', { total: formatNumber(data.requestCount) })
              : t('demand.few', { total: LIMITS.estimateAreaDemand.countStep })}
          </Text>
        )}
        <Text color="textSecondary">{t('demand.free')}</Text>
      </View>
    </View>
  );
}
