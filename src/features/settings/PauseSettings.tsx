import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { ListGroup, ListRow, SwitchRow } from '@/components';
import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';
import { addDays, getToday, TIME_ZONES } from '@/utils/time';

import type { PreferencesProps } from './useNotificationPreferences';

const DEFAULT_PAUSE_DAYS = 7;

export function PauseSettings({ preferences, onChange }: PreferencesProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();
  const { DateTimePicker } = useAdapters();
  const today = getToday(TIME_ZONES[useAccount().country]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { pausedUntil } = preferences;
  const resumeDate = pausedUntil !== null && pausedUntil > today ? pausedUntil : null;
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="pause-circle-outline"
          label={t('alerts.pause')}
          description={t('alerts.pauseHint')}
          isOn={resumeDate !== null}
          onChange={(isOn) =>
            onChange({ pausedUntil: isOn ? addDays(today, DEFAULT_PAUSE_DAYS) : null })
          }
        />
        {resumeDate && (
          <ListRow
            label={t('alerts.resumeDate')}
            value={formatDate(resumeDate)}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      {isPickerOpen && resumeDate && (
        <DateTimePicker
          mode="date"
          title={t('alerts.resumeDate')}
          value={resumeDate}
          minimumDate={addDays(today, 1)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange({ pausedUntil: date });
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
