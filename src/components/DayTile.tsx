import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatters } from '@/i18n';

import { getSelectionClasses } from './OptionTile';
import { Text } from './Text';

type DayTileProps = { date: string; isSelected: boolean; onPress: () => void; hasDot?: boolean };

export function DayTile({ date, isSelected, onPress, hasDot = false }: DayTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatWeekday } = useFormatters();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatLongDate(date)}
      accessibilityHint={hasDot ? t('hasAppointments') : undefined}
      onPress={() => onPress()}
      className={`min-w-[50px] items-center rounded-xl border px-2 pb-1.5 pt-2 active:opacity-70 ${isSelected ? getSelectionClasses(true) : 'border-transparent'}`}
    >
      <Text variant="caption" color="textSecondary">
        {formatWeekday(date)}
      </Text>
      <Text variant="heading">{Number(date.slice(-2))}</Text>
      <View className={`h-1 w-1 rounded-full ${hasDot ? 'bg-text-secondary' : 'bg-transparent'}`} />
    </Pressable>
  );
}
