import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StartSlot } from '@/api';
import { Button, Grid, Sheet, useHasLargeText } from '@/components';

import { findSlot } from './slots';
import { StartTile } from './StartTile';

type AllTimesSheetProps = {
  starts: number[];
  slots: StartSlot[];
  selectedStart: number | null;
  timeZone: string;
  onSelect: (start: number) => void;
  onPickAnotherTime: () => void;
  onClose: () => void;
};

export function AllTimesSheet({
  starts,
  slots,
  selectedStart,
  timeZone,
  onSelect,
  onPickAnotherTime,
  onClose,
}: AllTimesSheetProps): ReactElement {
  const { t } = useTranslation('offers');
  const hasLargeText = useHasLargeText();
  return (
    <Sheet
      title={t('form.allTimes')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="clock-edit-outline"
          label={t('form.anotherTime')}
          onPress={onPickAnotherTime}
        />
      }
    >
      <View role="radiogroup" aria-label={t('form.allTimes')}>
        <Grid columnCount={hasLargeText ? 3 : 4}>
          {starts.map((start) => (
            <StartTile
              key={start}
              start={start}
              timeZone={timeZone}
              slot={findSlot(slots, start)}
              isSelected={start === selectedStart}
              onPress={() => onSelect(start)}
            />
          ))}
        </Grid>
      </View>
    </Sheet>
  );
}
