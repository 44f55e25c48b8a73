import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { StartSlot, SuggestionReason } from '@/api';
import { Badge, getSelectionClasses, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { getSlotStatus, SLOT_ERROR_CODES } from './slots';
import { useNeighborText } from './useNeighborText';

type StartRowProps = {
  start: number;
  timeZone: string;
  /** Undefined until the server has rated this start. */
  slot: StartSlot | undefined;
  /** Undefined for a start that the professional chose. */
  reason: SuggestionReason | undefined;
  isBest: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function StartRow({
  start,
  timeZone,
  slot,
  reason,
  isBest,
  isSelected,
  onPress,
}: StartRowProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatDistance, formatTime } = useFormatters();
  const describeNeighbor = useNeighborText(timeZone);
  const hasLargeText = useHasLargeText();
  const isInvalid = SLOT_ERROR_CODES[getSlotStatus(start, slot, useNow())] !== null;

  function describeReason(): string {
    const neighbor = reason === 'after_previous' ? slot?.previous : slot?.next;
    if (!neighbor || (reason !== 'after_previous' && reason !== 'before_next')) {
      return t(`slot.reasons.${reason ?? 'chosen'}`);
    }
    const text = t(`slot.reasons.${reason}`, { appointment: describeNeighbor(neighbor) });
    if (neighbor.distanceKm === 0) return text;
    return t('slot.withDistance', { text, distance: formatDistance(neighbor.distanceKm) });
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 flex-row flex-wrap items-center gap-x-2.5 rounded-card border px-3.5 py-1 active:opacity-70 ${isInvalid && isSelected ? 'border-error bg-error-container' : getSelectionClasses(isSelected)}`}
    >
      <Text variant="heading" className={`py-[5px] ${isInvalid ? 'line-through' : ''}`}>
        {formatTime(new Date(start), timeZone)}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        className={hasLargeText ? 'basis-full pb-1' : 'grow basis-24'}
      >
        {describeReason()}
      </Text>
      {isBest && reason !== 'outside_hours' && <Badge tone="success" label={t('slot.bestFit')} />}
    </Pressable>
  );
}
