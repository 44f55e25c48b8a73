import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Card, IconButton, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { decreaseRadius, increaseRadius } from './radiusSteps';

/** `value`, `min` and `max` are whole kilometres. */
type RadiusFieldProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (radiusKm: number) => void;
};

export function RadiusField({ label, value, min, max, onChange }: RadiusFieldProps): ReactElement {
  const { t } = useTranslation('places');
  const { formatDistance } = useFormatters();

  function changeRadius(radiusKm: number): void {
    onChange(radiusKm);
    AccessibilityInfo.announceForAccessibility(formatDistance(radiusKm));
  }

  return (
    <Card>
      <View role="group" aria-label={label} className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="title">{formatDistance(value)}</Text>
        </View>
        <IconButton
          icon="minus"
          accessibilityLabel={t('radius.decrease')}
          isDisabled={value <= min}
          onPress={() => changeRadius(Math.max(min, decreaseRadius(value)))}
        />
        <IconButton
          icon="plus"
          accessibilityLabel={t('radius.increase')}
          isDisabled={value >= max}
          onPress={() => changeRadius(Math.min(max, increaseRadius(value)))}
        />
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-outline">
        <View className="h-full bg-primary" style={{ width: `${(100 * value) / max}%` }} />
      </View>
    </Card>
  );
}
