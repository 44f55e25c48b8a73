import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { StartSlot } from '@/api';
import { getSelectionClasses, Icon, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { getSlotStatus, SLOT_ERROR_CODES } from './slots';

type StartTileProps = {
  start: number;
  timeZone: string;
  /** Undefined until the server has rated this start. */
  slot: StartSlot | undefined;
  isSelected: boolean;
  onPress: () => void;
};

export function StartTile({
  start,
  timeZone,
  slot,
  isSelected,
  onPress,
}: StartTileProps): ReactElement {
  const { t } = useTranslation('offers');
  const time = useFormatters().formatTime(new Date(start), timeZone);
  const status = getSlotStatus(start, slot, useNow());
  const isDisabled = SLOT_ERROR_CODES[status] !== null;
  const disabledClasses = isSelected ? 'border-error bg-error-container' : 'border-outline/60';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={status === 'free' ? time : t(`slot.labels.${status}`, { time })}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 flex-1 flex-row items-center justify-center gap-1 rounded-xl border active:opacity-70 ${isDisabled ? disabledClasses : getSelectionClasses(isSelected)}`}
    >
      {status === 'unreachable' && <Icon name="car-clock" size={15} color="warning" />}
      <Text
        variant={isDisabled ? 'body' : 'label'}
        color={isDisabled ? 'textSecondary' : 'text'}
        className={isDisabled ? 'line-through' : ''}
      >
        {time}
      </Text>
    </Pressable>
  );
}
