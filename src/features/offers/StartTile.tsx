import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { StartSlot } from '@/api';
import { getSelectionClasses, Icon, Text } from '@/components';

import { getSlotErrorCode } from './slots';

type StartTileProps = {
  time: string;
  /** Undefined until the server has rated this start. */
  slot: StartSlot | undefined;
  isSelected: boolean;
  onPress: () => void;
};

export function StartTile({ time, slot, isSelected, onPress }: StartTileProps): ReactElement {
  const { t } = useTranslation('offers');
  const status = slot?.status ?? 'free';
  const isDisabled = getSlotErrorCode(slot) !== null;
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
